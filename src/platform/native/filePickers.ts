import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';

import type {DocumentPicker, ImagePicker} from '../types';

/** The server keeps 1,600 pixels, so a larger upload only costs mobile data. */
const MAX_PHOTO_EDGE_LENGTH = 2048;

export const imagePicker: ImagePicker = {
  async pickImages({selectionLimit}) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
      maxWidth: MAX_PHOTO_EDGE_LENGTH,
      maxHeight: MAX_PHOTO_EDGE_LENGTH,
      quality: 0.9,
    });
    if (response.errorCode) {
      throw new Error(
        `Image picker error ${response.errorCode}: ${response.errorMessage}`,
      );
    }
    // Android before version 13 ignores `selectionLimit`.
    const assets = (response.assets ?? []).slice(0, selectionLimit);
    return assets.flatMap(({uri, fileName, type, fileSize}) =>
      uri
        ? {
            uri,
            name: fileName ?? 'photo.jpg',
            mimeType: type ?? 'image/jpeg',
            sizeBytes: fileSize ?? null,
          }
        : [],
    );
  },
};

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    try {
      // Android's file providers often label a CSV file as XLS.
      const [file] = await pick({
        type: [types.csv, types.plainText, types.xls, types.xlsx].flat(),
      });
      return {
        uri: file.uri,
        name: file.name ?? 'menu',
        mimeType: file.type ?? 'application/octet-stream',
        sizeBytes: file.size,
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
