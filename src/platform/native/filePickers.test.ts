import {pick} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';

import {documentPicker, imagePicker} from './filePickers';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));

const asset = {
  uri: 'file:///a.jpg',
  fileName: 'a.jpg',
  type: 'image/jpeg',
  fileSize: 12,
};

test('picked images stay within the selection limit', async () => {
  launchImageLibrary.mockResolvedValue({assets: [asset, asset]});

  expect(await imagePicker.pickImages({selectionLimit: 1})).toEqual([
    {
      uri: 'file:///a.jpg',
      name: 'a.jpg',
      mimeType: 'image/jpeg',
      sizeBytes: 12,
    },
  ]);
});

test('a cancelled image picker gives no images', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  expect(await imagePicker.pickImages({selectionLimit: 4})).toEqual([]);
});

test('a denied photo library rejects', async () => {
  launchImageLibrary.mockResolvedValue({errorCode: 'permission'});

  await expect(imagePicker.pickImages({selectionLimit: 4})).rejects.toThrow(
    'permission',
  );
});

test('a document without a type is sent as bytes', async () => {
  pick.mockResolvedValue([
    {uri: 'content://1', name: 'menu.csv', type: null, size: null},
  ]);

  expect((await documentPicker.pickSpreadsheet()).mimeType).toBe(
    'application/octet-stream',
  );
});

test('a cancelled document picker gives null', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await documentPicker.pickSpreadsheet()).toBeNull();
});

test('a failed document picker rejects', async () => {
  pick.mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

  await expect(documentPicker.pickSpreadsheet()).rejects.toEqual({
    code: 'UNABLE_TO_OPEN_FILE_TYPE',
  });
});
