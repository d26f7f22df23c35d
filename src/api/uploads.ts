import {z} from 'zod';

import type {PickedFile} from '../platform/types';
import type {PendingUpload} from '../store/writeQueueSlice';
import {createId} from '../utils/ids';
import type {Schemas} from './client';

/**
 * A photo in a form: an image from the server, or a picked file under the ID
 * that its upload will have. Both render the same way.
 */
export type FormPhoto = Schemas['Image'] & {localFile?: PickedFile};

export const formPhotoSchema = z.custom<FormPhoto>(
  value => typeof value === 'object' && value !== null,
);

export function createFormPhoto(file: PickedFile): FormPhoto {
  return {
    id: createId(),
    small_url: file.uri,
    medium_url: file.uri,
    large_url: file.uri,
    localFile: file,
  };
}

export function getPendingUploads(
  photos: readonly FormPhoto[],
): PendingUpload[] {
  return photos.flatMap(({id, localFile}) =>
    localFile ? [{id, file: localFile}] : [],
  );
}
