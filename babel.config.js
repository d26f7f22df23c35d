const {version: babelRuntimeVersion} = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without a version, Babel assumes 7.0 and copies later helpers into every module.
      {enableBabelRuntime: babelRuntimeVersion},
    ],
  ],
  plugins: [
    // zod uses `export * as`, which React Native's preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
