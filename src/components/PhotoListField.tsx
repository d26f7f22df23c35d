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
  /** Shows the first photo at full width as the cover, and lets the user move another to the front. */
  hasCover?: boolean;
}

/** Picks several photos. The write that carries them uploads them. */
export function PhotoListField({
  value,
  onChange,
  maxCount,
  hasCover = false,
  ...fieldProps
}: PhotoListFieldProps) {
  const styles = useStyles();
  const pickPhotos = usePhotoPicker();
  const isCoverMissing = hasCover && value.length === 0;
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
        {value.map((photo, index) => {
          const isCover = hasCover && index === 0;
          return (
            <View
              key={photo.id}
              style={isCover ? styles.coverCell : styles.cell}>
              <PhotoTile
                photo={photo}
                position={index + 1}
                resolution={isCover ? 'medium' : 'small'}
                isCover={isCover}
                onRemove={() => onChange(getOtherPhotos(photo))}
                onMoveToFront={
                  hasCover && !isCover
                    ? () => onChange([photo, ...getOtherPhotos(photo)])
                    : undefined
                }
                style={isCover ? styles.coverTile : styles.tile}
              />
            </View>
          );
        })}
        {value.length < maxCount && (
          <View style={isCoverMissing ? styles.coverCell : styles.cell}>
            <AddPhotoTile
              isLarge={isCoverMissing}
              onPress={addPhotos}
              style={isCoverMissing ? styles.coverTile : styles.tile}
            />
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
  coverCell: {width: '100%', padding: spacing.xs},
  coverTile: {width: '100%', aspectRatio: 16 / 9},
}));
