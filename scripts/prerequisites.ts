import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';

import {PYTHON_PATH} from './paths';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function findExecutable(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(directory => path.join(directory, name))
    .find(candidatePath => existsSync(candidatePath));
}

export function checkServerPackages(): void {
  const {status} = spawnSync(PYTHON_PATH, ['-c', 'import django']);
  if (status !== 0) {
    exitWithMessage(
      findExecutable('poetry')
        ? "The server's packages are missing. Run: poetry -C server install"
        : 'Poetry is missing. Install Python 3.11 or later and Poetry, then run: poetry -C server install',
    );
  }
}

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map(findExecutable).find(Boolean) ??
    exitWithMessage(
      'Chromium is missing. Put chromium on PATH or set CHROMIUM_PATH.',
    )
  );
}
