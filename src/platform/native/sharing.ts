import Share from 'react-native-share';

import type {Sharing} from '../types';

/** The share sheet would treat an HTTP URL as a link, not as a file. */
async function downloadAsBase64(url: string): Promise<string> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`The download failed with status ${response.status}.`);
  }
  const blob = await response.blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const sharing: Sharing = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
  async shareFile({url, fileName, mimeType}) {
    await Share.open({
      // The plural options keep the file's extension on both platforms.
      urls: [`data:${mimeType};base64,${await downloadAsBase64(url)}`],
      filenames: [fileName],
      type: mimeType,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
