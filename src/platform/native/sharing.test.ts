import Share from 'react-native-share';

import {sharing} from './sharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const file = {
  url: 'https://damga.test/file',
  fileName: 'masalar.pdf',
  mimeType: 'application/pdf',
};

beforeEach(() => {
  global.FileReader = class {
    readAsDataURL(blob) {
      this.result = `data:application/octet-stream;base64,${btoa(blob)}`;
      this.onload();
    }
  };
  Share.open.mockImplementation(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  });
});

test('a cancelled share sheet resolves', async () => {
  await expect(sharing.shareText('Merhaba')).resolves.toBeUndefined();
});

test('a file is shared as its content under its name', async () => {
  global.fetch = async () => ({ok: true, blob: async () => '%PDF'});

  await sharing.shareFile(file);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      urls: ['data:application/pdf;base64,JVBERg=='],
      filenames: ['masalar.pdf'],
    }),
  );
});

test('an expired link rejects', async () => {
  global.fetch = async () => ({ok: false, status: 410});

  await expect(sharing.shareFile(file)).rejects.toThrow('410');
});
