import {View} from 'react-native';

import type {FormPhoto} from '../api/uploads';
import {createStyles} from '../theme/createStyles';
import {Field, type FieldLabelProps} from './form/Field';
import {AddPhotoTile, PhotoTile} from './PhotoTile';
import {usePhotoPicker} from './usePhotoPicker';

interface PhotoListFieldProps extends FieldLabelProps {
  value: FormPhoto[];
  onChange: (photos: FormPhoto[]) => void;
  maxCount: number;
  error?: string;
  /** Lets the user move a photo to the front, for a gallery whose first photo is its cover. */
  isReorderable?: boolean;
}

/** Picks several photos. The write that carries them uploads them. */
export function PhotoListField({
  value,
  onChange,
  maxCount,
  isReorderable = false,
  ...fieldProps
}: PhotoListFieldProps) {
  const styles = useStyles();
  const pickPhotos = usePhotoPicker();
  const getOtherPhotos = (photo: FormPhoto) =>
    value.filter(({id}) => id !== photo.id);

  async function addPhotos() {
    const photos = await pickPhotos(maxCount - value.length);
    if (photos.length > 0) {
      onChange([...value, ...photos]);
    }
  }

  return (
    <Field {...fieldProps} detail={`${value.length}/${maxCount}`}>
      <View style={styles.grid}>
        {value.map((photo, index) => (
          <View key={photo.id} style={styles.cell}>
            <PhotoTile
              photo={photo}
              position={index + 1}
              resolution="small"
              onRemove={() => onChange(getOtherPhotos(photo))}
              onMoveToFront={
                isReorderable && index > 0
                  ? () => onChange([photo, ...getOtherPhotos(photo)])
                  : undefined
              }
              style={styles.tile}
            />
          </View>
        ))}
        {value.length < maxCount && (
          <View style={styles.cell}>
            <AddPhotoTile onPress={addPhotos} style={styles.tile} />
          </View>
        )}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({spacing}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {width: '33.33%', padding: spacing.xs},
  tile: {width: '100%', aspectRatio: 1},
}));
