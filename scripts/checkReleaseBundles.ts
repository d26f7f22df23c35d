/** Builds each phone's release bundle and checks its modules and the size of its bytecode. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {PROJECT_ROOT} from './paths';
import {exitWithMessage} from './prerequisites';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, '.cache/release');
const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const MAX_BYTECODE_MEGABYTES = 7;
const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|e2e|scripts|test|node_modules\/(react-dom|react-native-web))\/|^src\/.*\.test\.tsx?$/;

function buildBundle(platform: string, bundlePath: string): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      // As in Gradle and Xcode builds: Hermes gains nothing from minification.
      '--minify=false',
      // As in Gradle and Xcode builds: Metro's cache key omits babel.config.js.
      '--reset-cache',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {cwd: PROJECT_ROOT, stdio: ['ignore', 'ignore', 'inherit']},
  );
}

function listModulePaths(bundlePath: string): string[] {
  const indexMap: {sections: {map: {sources: string[]}}[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return indexMap.sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative(PROJECT_ROOT, source));
}

function checkPlatform(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  buildBundle(platform, bundlePath);

  const modulePaths = listModulePaths(bundlePath);
  if (!modulePaths.includes('App.tsx')) {
    exitWithMessage(`The ${platform} source map does not list App.tsx.`);
  }
  const developmentPaths = modulePaths.filter(modulePath =>
    DEVELOPMENT_MODULE_PATTERN.test(modulePath),
  );
  if (developmentPaths.length > 0) {
    exitWithMessage(
      `The ${platform} bundle contains development modules:\n${developmentPaths.join('\n')}`,
    );
  }

  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  execFileSync(
    HERMESC_PATH,
    [
      '-emit-binary',
      '-O',
      // As in Gradle and Xcode builds: moves debug information out of the bytecode.
      '-output-source-map',
      '-w',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    {
      stdio: 'inherit',
    },
  );
  const megabyteCount = statSync(bytecodePath).size / 1e6;
  console.log(
    `${platform}: ${modulePaths.length} modules, ${megabyteCount.toFixed(2)} MB of bytecode`,
  );
  if (megabyteCount > MAX_BYTECODE_MEGABYTES) {
    exitWithMessage(
      `The ${platform} bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB. ${bundlePath}.map lists its modules.`,
    );
  }
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
checkPlatform('ios');
checkPlatform('android');
