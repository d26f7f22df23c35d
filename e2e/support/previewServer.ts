import {once} from 'node:events';
import {createReadStream, existsSync} from 'node:fs';
import {createServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';

import {listFontFiles, renderAppPage} from '../../dev/bundler/pages';
import {PROJECT_ROOT} from '../../scripts/paths';
import {LOOPBACK_HOST} from '../../scripts/ports';
import {BUNDLE_PATH} from './bundle';

const BUNDLE_URL = '/preview.js';
const ASSET_PREFIX = '/assets/';

/** Serves the built bundle, and the app's page at every link path. */
export async function startPreviewServer(
  apiBaseUrl: string,
): Promise<{server: Server; baseUrl: string}> {
  const page = renderAppPage({apiBaseUrl, bundleUrl: BUNDLE_URL});
  const staticFiles = listFontFiles().set(BUNDLE_URL, BUNDLE_PATH);

  const server = createServer((request, response) => {
    const {pathname} = new URL(request.url ?? '/', apiBaseUrl);
    const filePath = pathname.startsWith(ASSET_PREFIX)
      ? path.join(PROJECT_ROOT, pathname.slice(ASSET_PREFIX.length))
      : staticFiles.get(pathname);
    if (!filePath) {
      response.writeHead(200, {'Content-Type': 'text/html'}).end(page);
    } else if (existsSync(filePath)) {
      response.writeHead(200, {'Cache-Control': 'max-age=3600'});
      createReadStream(filePath).pipe(response);
    } else {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const {port} = server.address() as AddressInfo;
  return {server, baseUrl: `http://${LOOPBACK_HOST}:${port}`};
}
