import type {
  DocumentPicker,
  ImagePicker,
  PickedFile,
} from '../../src/platform/types';

const FILE_CACHE_NAME = 'picked-files';
const THUMBNAIL_WIDTH = 480;
const THUMBNAIL_QUALITY = 0.5;

/** Returns a `data:` URL, which is empty if the browser cannot decode `file`. */
async function renderThumbnail(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file).catch(() => null);
  if (!bitmap) {
    return 'data:,';
  }
  const canvas = document.createElement('canvas');
  canvas.width = THUMBNAIL_WIDTH;
  canvas.height = Math.ceil((THUMBNAIL_WIDTH * bitmap.height) / bitmap.width);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', THUMBNAIL_QUALITY);
}

/**
 * The `uri` must outlive a reload, as a file path outlives an app restart, and
 * fit in `localStorage` with the write queue. It is therefore a thumbnail whose
 * fragment is the key of the original in Cache Storage.
 */
async function readPickedFile(file: File): Promise<PickedFile> {
  const cacheKey = `/${crypto.randomUUID()}`;
  const cache = await caches.open(FILE_CACHE_NAME);
  await cache.put(cacheKey, new Response(file));
  return {
    uri: `${await renderThumbnail(file)}#${cacheKey}`,
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}

async function pickFiles(accept: string, limit: number): Promise<PickedFile[]> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', accept, multiple: limit > 1});
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const files = Array.from(input.files ?? []).slice(0, limit);
  return Promise.all(files.map(readPickedFile));
}

export const imagePicker: ImagePicker = {
  pickImages: ({selectionLimit}) => pickFiles('image/*', selectionLimit),
};

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const [file] = await pickFiles('.csv,.tsv,.txt,.xlsx', 1);
    return file ?? null;
  },
};

export async function appendFile(
  formData: FormData,
  fieldName: string,
  file: PickedFile,
): Promise<void> {
  const response = await caches.match(new URL(file.uri).hash.slice(1));
  if (!response) {
    throw new Error(`The picked file ${file.name} is not in Cache Storage.`);
  }
  formData.append(fieldName, await response.blob(), file.name);
}
