import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';

import {buildDjangoEnvironment} from '../../scripts/django';
import {PYTHON_PATH, SERVER_DIRECTORY} from '../../scripts/paths';

export type CityName = 'demo' | 'empty';

export interface DjangoProcess {
  baseUrl: string;
  /** The variables with which a management command reaches this server's data. */
  environment: NodeJS.ProcessEnv;
  /** Restores the city's data and empties the server's memory. */
  reset(city: CityName): Promise<void>;
  /** Returns the server's output since the last reset. */
  readLog(): string;
  stop(): Promise<void>;
}

/** Starts `server/dev/e2e` on a free port with a data directory of its own. */
export async function startDjangoProcess(
  variables: NodeJS.ProcessEnv = {},
): Promise<DjangoProcess> {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'damga-e2e-'));
  const environment = buildDjangoEnvironment({
    ...variables,
    DATA_DIRECTORY: dataDirectory,
    // Without cached bytecode, compiling Django is most of each start.
    PYTHONDONTWRITEBYTECODE: '',
    PYTHONPYCACHEPREFIX: path.join(tmpdir(), 'damga-pycache'),
  });
  environment.DATABASE_URL = variables.DATABASE_URL;
  delete environment.REDIS_URL;

  const child = spawn(PYTHON_PATH, ['-m', 'dev.e2e'], {
    cwd: SERVER_DIRECTORY,
    env: environment,
  });
  const exitEvent = once(child, 'close');
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
  let log = '';
  child.stderr.on('data', chunk => (log += chunk));

  async function readLine(): Promise<string> {
    const {done, value} = await lines.next();
    if (done) {
      await exitEvent;
      throw new Error(`The Django process exited:\n${log}`);
    }
    return value;
  }

  const baseUrl = await readLine();
  return {
    baseUrl,
    environment: {...environment, PUBLIC_BASE_URL: baseUrl},
    async reset(city) {
      log = '';
      child.stdin.write(`${city}\n`);
      await readLine();
    },
    readLog: () => log,
    async stop() {
      child.stdin.end();
      await exitEvent;
      rmSync(dataDirectory, {recursive: true, force: true});
    },
  };
}
