const path = require('node:path');

const projectRoot = path.resolve(__dirname, '../..');

// Metro indexes every file that is not blocked, which dominates a warm build.
const UNBUNDLED_DIRECTORIES = [
  '.cache',
  '.git',
  'android',
  'e2e',
  'ios',
  'screenshots',
  'server',
  'test-results',
  'node_modules/react-native',
];

function buildDirectoryPattern(directory) {
  const absolutePath = path.join(projectRoot, directory);
  return new RegExp(`^${absolutePath.replace(/\W/g, '\\$&')}(/|$)`);
}

/**
 * Builds the app for a browser. `transformer` holds no absolute path that is
 * part of a cache key, so checkouts share the cache in the temporary directory.
 *
 * @type {import('metro').MetroConfig}
 */
module.exports = {
  projectRoot,
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    blockList: [
      ...UNBUNDLED_DIRECTORIES.map(buildDirectoryPattern),
      /node_modules\/.*\/(android|apple|ios|cpp)(\/|$)/,
      /\.d\.ts$/,
    ],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  transformer: {
    allowOptionalDependencies: true,
    assetRegistryPath: 'react-native-web/asset-registry',
    babelTransformerPath:
      require.resolve('@react-native/metro-babel-transformer'),
    getTransformOptions: async () => ({transform: {inlineRequires: true}}),
  },
  reporter: {
    update(event) {
      if (event.type === 'bundling_error') {
        console.error(event.error.message);
      }
    },
  },
};
