import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {PROJECT_ROOT} from '../../scripts/paths';

const BUNDLE_QUERY = 'platform=web&dev=true&minify=false';
export const APP_BUNDLE_URL = `/dev/index.bundle?${BUNDLE_QUERY}`;
export const PANEL_BUNDLE_URL = `/dev/panel/index.bundle?${BUNDLE_QUERY}`;

const FONT_DIRECTORIES = [
  'assets/fonts',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
];

/** Maps the URL path of each font that the phone app ships to its file. */
export function listFontFiles(): Map<string, string> {
  return new Map(
    FONT_DIRECTORIES.flatMap(directory =>
      readdirSync(path.join(PROJECT_ROOT, directory))
        .filter(fileName => fileName.endsWith('.ttf'))
        .map(fileName => [
          `/fonts/${fileName}`,
          path.join(PROJECT_ROOT, directory, fileName),
        ]),
    ),
  );
}

function renderFontFace(urlPath: string): string {
  const family = path.basename(urlPath, '.ttf');
  return `@font-face {font-family: '${family}'; font-weight: 100 900; src: url('${urlPath}');}`;
}

interface PageOptions {
  apiBaseUrl: string;
  bundleUrl: string;
}

function renderPage(
  {apiBaseUrl, bundleUrl}: PageOptions,
  stylesheetPath: string,
  body: string,
): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Damga</title>
<link rel="icon" href="data:,">
<style>
${[...listFontFiles().keys()].map(renderFontFace).join('\n')}
${readFileSync(path.join(PROJECT_ROOT, stylesheetPath), 'utf8')}
</style>
<div id="root"></div>
${body}
<script>window.previewApiBaseUrl = ${JSON.stringify(apiBaseUrl)};</script>
<script src="${bundleUrl}"></script>
</html>`;
}

export function renderAppPage(options: PageOptions): string {
  return renderPage(
    options,
    'dev/app.css',
    '<div aria-hidden="true" class="system-bar status-bar"></div><div class="system-bar home-bar"></div>',
  );
}

export function renderPanelPage(options: PageOptions): string {
  return renderPage(options, 'dev/panel/panel.css', '');
}
