/** Renders the images that the demo seed names and deletes the rest. */
import {existsSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';

import {composeImage} from './composeImage';

const SEED_DIRECTORY = 'server/dev/seed';
const OUTPUT_DIRECTORY = 'server/dev/imagery';
const IMAGE_NAME_PATTERN =
  /(?<=[",])(?:cover|thumbnail|story)(?:_[a-z-]+){2,4}\b/g;

function listImageNames(): Set<string> {
  const sources = readdirSync(SEED_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(fileName => /\.(toml|csv|py)$/.test(fileName))
    .map(fileName => readFileSync(path.join(SEED_DIRECTORY, fileName), 'utf8'));
  return new Set(sources.join('\n').match(IMAGE_NAME_PATTERN));
}

async function generateImages(): Promise<void> {
  const imageNames = listImageNames();
  for (const fileName of readdirSync(OUTPUT_DIRECTORY)) {
    const {name, ext} = path.parse(fileName);
    if (ext === '.webp' && !imageNames.has(name)) {
      rmSync(path.join(OUTPUT_DIRECTORY, fileName));
    }
  }
  for (const imageName of imageNames) {
    const outputPath = path.join(OUTPUT_DIRECTORY, `${imageName}.webp`);
    if (!existsSync(outputPath)) {
      await writeFile(outputPath, await composeImage(imageName));
    }
  }
}

generateImages().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
