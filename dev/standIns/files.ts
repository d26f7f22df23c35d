import type {
  DocumentPicker,
  ImagePicker,
  PickedFile,
} from '../../src/platform/types';

/** A `data:` URL outlives a reload, as a file path outlives an app restart. */
function readPickedFile(file: File): Promise<PickedFile> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () =>
      resolve({
        uri: String(reader.result),
        name: file.name,
        mimeType: file.type || 'application/octet-stream',
        sizeBytes: file.size,
      });
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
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
  const response = await fetch(file.uri);
  formData.append(fieldName, await response.blob(), file.name);
}
