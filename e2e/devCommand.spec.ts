import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';

import {expect, test} from '@playwright/test';

function runDevServer(apiPort) {
  return spawnSync('npm', ['run', '--silent', 'dev:server'], {
    env: {...process.env, API_PORT: apiPort, FORCE_COLOR: undefined},
    encoding: 'utf8',
  });
}

test('a busy port stops the start with one line', async () => {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address() as AddressInfo;

  const result = runDevServer(String(port));
  listener.close();

  expect(result).toMatchObject({
    status: 1,
    stderr: `Port ${port} is in use. Stop its process or set API_PORT.\n`,
  });
});

test('a port that is not a number stops the start with one line', () => {
  expect(runDevServer('eighty')).toMatchObject({
    status: 1,
    stderr: 'API_PORT must be a number from 1 to 65535.\n',
  });
});
