import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {FormPhoto} from '../api/uploads';
import {Button} from './Button';
import {Field, type FieldLabelProps} from './form/Field';
import {AddPhotoTile, PhotoTile} from './PhotoTile';
import {usePhotoPicker} from './usePhotoPicker';

const MAX_HEIGHT = 280;

interface PhotoFieldProps extends FieldLabelProps {
  value: FormPhoto | null;
  onChange: (photo: FormPhoto | null) => void;
  error?: string;
  /** The shape in which the photo is later shown, as width over height. */
  aspectRatio?: number;
}

/** Picks one photo. The write that carries it uploads it. */
export function PhotoField({
  value,
  onChange,
  aspectRatio = 16 / 9,
  ...fieldProps
}: PhotoFieldProps) {
  const {t} = useTranslation('app');
  const pickPhotos = usePhotoPicker();

  async function choosePhoto() {
    const [photo] = await pickPhotos(1);
    if (photo) {
      onChange(photo);
    }
  }

  return (
    <Field {...fieldProps}>
      {value ? (
        <>
          <PhotoTile
            photo={value}
            position={1}
            resolution="medium"
            onRemove={() => onChange(null)}
            style={[
              styles.tile,
              {aspectRatio, maxWidth: MAX_HEIGHT * aspectRatio},
            ]}
          />
          <Button
            variant="secondary"
            size="small"
            icon="image-edit-outline"
            label={t('photos.replace')}
            onPress={choosePhoto}
            style={styles.replaceButton}
          />
        </>
      ) : (
        <AddPhotoTile onPress={choosePhoto} style={styles.addTile} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {width: '100%'},
  addTile: {minHeight: 112},
  replaceButton: {alignSelf: 'flex-start'},
});
