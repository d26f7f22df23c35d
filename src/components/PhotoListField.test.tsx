import {screen, userEvent} from '@testing-library/react-native';
import {useState} from 'react';

import {renderWithProviders} from '../../test/renderWithProviders';
import type {FormPhoto} from '../api/uploads';
import {PhotoListField} from './PhotoListField';

const MEGABYTE = 1024 * 1024;

function PhotoForm() {
  const [photos, setPhotos] = useState<FormPhoto[]>([]);
  return (
    <PhotoListField
      label="Photos"
      maxCount={2}
      value={photos}
      onChange={setPhotos}
    />
  );
}

async function pickPhotos(...sizesInMegabytes: number[]) {
  const files = sizesInMegabytes.map((size, index) => ({
    uri: `file:///${index}.jpg`,
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    sizeBytes: size * MEGABYTE,
  }));
  await renderWithProviders(<PhotoForm />, {
    platform: {imagePicker: {pickImages: async () => files}},
  });
  await userEvent.press(screen.getByRole('button', {name: 'Add photo'}));
}

test('no photo can be added past maxCount', async () => {
  await pickPhotos(1, 1, 1);

  expect(await screen.findByText('2/2')).toBeOnTheScreen();
  expect(screen.queryByText('Add photo')).not.toBeOnTheScreen();
});

test('a photo over 20 MB is refused and the others are kept', async () => {
  await pickPhotos(21, 20);

  expect(await screen.findByText(/at most 20 MB/)).toBeOnTheScreen();
  expect(screen.getByText('1/2')).toBeOnTheScreen();
});
