/** Starts the development servers. `--server-only` leaves out the bundlers. */
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';

import {APP_BUNDLE_URL} from '../dev/bundler/pages';
import {DEMO_TABLE_CODE, TEST_LOGINS} from '../dev/device/defaults';
import {buildDjangoEnvironment, runManagementCommand} from './django';
import {PROJECT_ROOT, PYTHON_PATH, SERVER_DIRECTORY} from './paths';
import {isPortFree, LOOPBACK_HOST} from './ports';
import {checkServerPackages, exitWithMessage} from './prerequisites';
import {areProcessesRunning, startProcess} from './processGroup';

const POLL_INTERVAL_MS = 250;
const isServerOnly = process.argv.includes('--server-only');
const dataDirectory = path.resolve(
  process.env.DATA_DIRECTORY ?? path.join(SERVER_DIRECTORY, 'var'),
);

async function getFreePort(variable: string, defaultPort: number) {
  const port = Number(process.env[variable] ?? defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    exitWithMessage(`${variable} must be a number from 1 to 65535.`);
  }
  if (!(await isPortFree(port))) {
    exitWithMessage(
      `Port ${port} is in use. Stop its process or set ${variable}.`,
    );
  }
  return String(port);
}

function prepareDatabase(environment: NodeJS.ProcessEnv): void {
  console.log('Preparing the database and the demo city…');
  mkdirSync(dataDirectory, {recursive: true});
  runManagementCommand(['migrate', '--verbosity', '0'], environment);
  runManagementCommand(['seed_demo'], environment);
}

function startServer(port: string, environment: NodeJS.ProcessEnv): void {
  const options = {cwd: SERVER_DIRECTORY, env: environment};
  const uvicornArguments = `uvicorn config.asgi:application --host ${LOOPBACK_HOST} --port ${port} --reload --reload-dir apps --reload-dir config --reload-dir dev --log-level warning`;
  startProcess(
    'The API',
    [PYTHON_PATH, '-m', ...uvicornArguments.split(' ')],
    options,
  );
  const beatArguments = 'celery --quiet --app config beat --loglevel warning';
  const schedulePath = path.join(dataDirectory, 'beat-schedule');
  startProcess(
    'Celery beat',
    [
      PYTHON_PATH,
      '-m',
      ...beatArguments.split(' '),
      '--schedule',
      schedulePath,
    ],
    options,
  );
}

function startBundlers(
  ports: {metro: string; preview: string},
  apiBaseUrl: string,
): void {
  const metroArguments = `node_modules/react-native/cli.js start --no-interactive --host ${LOOPBACK_HOST} --port ${ports.metro}`;
  startProcess('Metro', [process.execPath, ...metroArguments.split(' ')], {
    cwd: PROJECT_ROOT,
  });
  startProcess(
    'The preview',
    [
      process.execPath,
      '--import',
      'tsx',
      'dev/bundler/serve.ts',
      ports.preview,
      apiBaseUrl,
    ],
    {cwd: PROJECT_ROOT},
  );
}

async function waitForResponse(url: string): Promise<void> {
  while (areProcessesRunning()) {
    try {
      await fetch(url, {method: 'HEAD'});
      return;
    } catch {
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}

function printSummary(rows: Record<string, string>): void {
  const lines = Object.entries(rows).map(
    ([label, value]) => `  ${label.padEnd(12)}${value}`,
  );
  console.log(`\nDamga is running. Ctrl-C stops it.\n\n${lines.join('\n')}\n`);
}

async function main(): Promise<void> {
  checkServerPackages();
  const apiPort = await getFreePort('API_PORT', 8000);
  const bundlerPorts = !isServerOnly && {
    metro: await getFreePort('METRO_PORT', 8081),
    preview: await getFreePort('PREVIEW_PORT', 8082),
  };
  const apiBaseUrl = `http://${LOOPBACK_HOST}:${apiPort}`;
  const environment = buildDjangoEnvironment({
    DATA_DIRECTORY: dataDirectory,
    PUBLIC_BASE_URL: process.env.PUBLIC_BASE_URL ?? apiBaseUrl,
  });

  prepareDatabase(environment);
  startServer(apiPort, environment);
  const addresses: Record<string, string> = {};
  if (bundlerPorts) {
    startBundlers(bundlerPorts, apiBaseUrl);
    addresses.Preview = `http://${LOOPBACK_HOST}:${bundlerPorts.preview}`;
    addresses.Metro = `http://${LOOPBACK_HOST}:${bundlerPorts.metro}`;
    console.log('Building the preview; the first build takes about a minute…');
    await waitForResponse(`${addresses.Preview}${APP_BUNDLE_URL}`);
  }
  await waitForResponse(`${apiBaseUrl}/api/v1/health`);

  if (areProcessesRunning()) {
    printSummary({
      ...addresses,
      API: `${apiBaseUrl}/api/v1`,
      Mailbox: `${apiBaseUrl}/dev/mailbox`,
      Logins: Object.values(TEST_LOGINS).join(', '),
      'Table code': DEMO_TABLE_CODE,
    });
  }
}

main();
