/** Usage: `screenshots.ts [FILE_FILTER…] [--grep TITLE] [--variants A,B|all]`. */
import {spawnSync} from 'node:child_process';
import {mkdirSync, readdirSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {
  DEFAULT_VARIANTS,
  SCREENSHOT_DIRECTORY,
  VARIANTS,
} from '../e2e/support/screenshotVariants';
import {writeContactSheets} from './contactSheets';
import {PROJECT_ROOT} from './paths';
import {exitWithMessage} from './prerequisites';

const SHEET_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, 'sheets');

function parseVariantNames(option: string): string[] {
  const knownNames = Object.keys(VARIANTS);
  const names = option === 'all' ? knownNames : option.split(',');
  if (names.some(name => !knownNames.includes(name))) {
    exitWithMessage(
      `--variants takes "all" or any of: ${knownNames.join(',')}`,
    );
  }
  return names;
}

/** Returns the files of `directory` written since `startTime`, oldest first. */
function listNewFiles(directory: string, startTime: number): string[] {
  return readdirSync(directory)
    .map(name => path.join(directory, name))
    .map(filePath => ({filePath, time: statSync(filePath).mtimeMs}))
    .filter(file => file.time >= startTime)
    .sort((first, second) => first.time - second.time)
    .map(file => file.filePath);
}

async function main(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      grep: {type: 'string', default: '.'},
      variants: {type: 'string', default: DEFAULT_VARIANTS.join(',')},
      workers: {type: 'string', default: '1'},
    },
  });
  const variantNames = parseVariantNames(values.variants);
  const startTime = Date.now();
  rmSync(SHEET_DIRECTORY, {recursive: true, force: true});
  mkdirSync(SHEET_DIRECTORY, {recursive: true});

  const {status} = spawnSync(
    path.join(PROJECT_ROOT, 'node_modules/.bin/playwright'),
    [
      'test',
      '--project=screenshots',
      `--grep=${values.grep}`,
      `--workers=${values.workers}`,
      ...positionals,
    ],
    {
      cwd: PROJECT_ROOT,
      stdio: 'inherit',
      env: {...process.env, SCREENSHOT_VARIANTS: variantNames.join(',')},
    },
  );

  const features = readdirSync(SCREENSHOT_DIRECTORY, {withFileTypes: true})
    .filter(entry => entry.isDirectory() && entry.name !== 'sheets')
    .map(entry => entry.name);
  for (const feature of features) {
    const sheetPaths = await writeContactSheets(
      listNewFiles(path.join(SCREENSHOT_DIRECTORY, feature), startTime),
      path.join(SHEET_DIRECTORY, feature),
    );
    sheetPaths.forEach(sheetPath => console.log(sheetPath));
  }
  process.exitCode = status ?? 1;
}

main();
