import {useTranslation} from 'react-i18next';

import {createFormPhoto, type FormPhoto} from '../api/uploads';
import {usePlatform} from '../platform/PlatformContext';
import {useToast} from './Toast';

/** The server's limit for one upload. */
const MAX_FILE_MEGABYTES = 20;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** Returns a function that opens the photo library. It reports its own failures. */
export function usePhotoPicker(): (
  selectionLimit: number,
) => Promise<FormPhoto[]> {
  const {t} = useTranslation('app');
  const {imagePicker} = usePlatform();
  const showToast = useToast();

  return async selectionLimit => {
    const files = await imagePicker.pickImages({selectionLimit}).catch(() => {
      showToast({tone: 'warning', message: t('photos.pickerFailed')});
      return [];
    });
    const acceptedFiles = files.filter(
      file => (file.sizeBytes ?? 0) <= MAX_FILE_BYTES,
    );
    if (acceptedFiles.length < files.length) {
      showToast({
        tone: 'warning',
        message: t('photos.tooLarge', {limit: MAX_FILE_MEGABYTES}),
      });
    }
    return acceptedFiles.slice(0, selectionLimit).map(createFormPhoto);
  };
}
