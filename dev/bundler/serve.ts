/** Serves the preview. Usage: `serve.ts PORT API_BASE_URL`. */
import {createReadStream} from 'node:fs';
import type {IncomingMessage, ServerResponse} from 'node:http';
import path from 'node:path';

import {loadConfig, runServer} from 'metro';

import {LOOPBACK_HOST} from '../../scripts/ports';
import {
  APP_BUNDLE_URL,
  listFontFiles,
  PANEL_BUNDLE_URL,
  renderAppPage,
  renderPanelPage,
} from './pages';

const [port, apiBaseUrl = ''] = process.argv.slice(2);

/** The panel and the app in its iframe share every URL, so links open in both. */
function renderRequestedPage(request: IncomingMessage, url: URL): string {
  const isAppPage =
    request.headers['sec-fetch-dest'] === 'iframe' ||
    url.searchParams.get('frame') === 'off';
  return isAppPage
    ? renderAppPage({apiBaseUrl, bundleUrl: APP_BUNDLE_URL})
    : renderPanelPage({
        apiBaseUrl,
        bundleUrl: PANEL_BUNDLE_URL,
      });
}

function servePagesAndFonts(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  const url = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`);
  const fontPath = listFontFiles().get(url.pathname);
  if (fontPath) {
    createReadStream(fontPath).pipe(response);
  } else if (url.pathname.includes('.')) {
    next();
  } else {
    response.writeHead(200, {
      'Content-Type': 'text/html',
      'Cache-Control': 'no-store',
    });
    response.end(renderRequestedPage(request, url));
  }
}

async function main(): Promise<void> {
  const config = await loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
    port,
  });
  await runServer(config, {
    host: LOOPBACK_HOST,
    unstable_extraMiddleware: [servePagesAndFonts],
  });
}

main();
