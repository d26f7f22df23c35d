import {spawnSync} from 'node:child_process';

import {PYTHON_PATH, SERVER_DIRECTORY} from './paths';

export function buildDjangoEnvironment(
  variables: Record<string, string>,
): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    PYTHONUNBUFFERED: '1',
    ...variables,
  };
}

/** Runs `manage.py` with its output on the terminal and exits if it fails. */
export function runManagementCommand(
  commandArguments: string[],
  environment: NodeJS.ProcessEnv,
): void {
  const {status} = spawnSync(PYTHON_PATH, ['manage.py', ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
