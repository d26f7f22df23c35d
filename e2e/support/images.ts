import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {PROJECT_ROOT} from '../../scripts/paths';

/** Returns a JPEG file for `TestApp.pickFiles`. */
export async function createPhoto(name = 'photo.jpg') {
  const {default: sharp} = await import('sharp');
  const buffer = await sharp({
    create: {width: 800, height: 600, channels: 3, background: '#C98A52'},
  })
    .jpeg()
    .toBuffer();
  return {name, mimeType: 'image/jpeg', buffer};
}

/** Returns one of the demo city's covers for `TestApp.pickFiles`. */
export async function readDemoPhoto() {
  const name = 'cover_brown_hot-beverage_croissant_cookie.webp';
  const buffer = await readFile(
    path.join(PROJECT_ROOT, 'server/dev/imagery', name),
  );
  return {name, mimeType: 'image/webp', buffer};
}
