const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // With the version, Babel imports its newer helpers instead of copying them into each module.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: babelRuntimeVersion }]],
  plugins: ['react-native-worklets/plugin'],
};
