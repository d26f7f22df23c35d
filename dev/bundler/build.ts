/** Writes the preview's bundle. Usage: `build.ts OUTPUT_PATH development|production`. */
import path from 'node:path';

import {loadConfig, runBuild} from 'metro';

async function main(): Promise<void> {
  const [outputPath, mode] = process.argv.slice(2);
  const config = await loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
  });
  await runBuild(config, {
    entry: 'dev/index.tsx',
    platform: 'web',
    dev: mode === 'development',
    minify: false,
    bundleOut: outputPath,
  });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
