import {spawnSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import {PROJECT_ROOT} from '../../scripts/paths';

const BUNDLE_MODE = process.env.E2E_BUNDLE_MODE ?? 'development';
const SOURCE_DIRECTORIES = ['src', 'dev'];
const SOURCE_FILES = ['App.tsx', 'babel.config.js', 'package-lock.json'];

export const BUNDLE_PATH = path.join(PROJECT_ROOT, '.cache/preview.js');

function computeSourceHash(): string {
  const filePaths = SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(path.join(PROJECT_ROOT, directory), {recursive: true}).map(
      name => path.join(directory, String(name)),
    ),
  );
  const hash = createHash('sha1').update(BUNDLE_MODE);
  for (const filePath of [...SOURCE_FILES, ...filePaths]) {
    const absolutePath = path.join(PROJECT_ROOT, filePath);
    if (statSync(absolutePath).isFile()) {
      hash.update(filePath).update(readFileSync(absolutePath));
    }
  }
  return hash.digest('hex');
}

/** Builds the preview's bundle unless its sources are unchanged. */
export function buildBundle(): void {
  const hashPath = `${BUNDLE_PATH}.sha1`;
  const sourceHash = computeSourceHash();
  if (existsSync(hashPath) && readFileSync(hashPath, 'utf8') === sourceHash) {
    return;
  }
  mkdirSync(path.dirname(BUNDLE_PATH), {recursive: true});
  const stagingPath = `${BUNDLE_PATH}.${process.pid}.js`;
  const {status} = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/bundler/build.ts', stagingPath, BUNDLE_MODE],
    {cwd: PROJECT_ROOT, stdio: 'inherit'},
  );
  if (status !== 0) {
    throw new Error('The preview bundle failed to build.');
  }
  renameSync(stagingPath, BUNDLE_PATH);
  writeFileSync(hashPath, sourceHash);
}
