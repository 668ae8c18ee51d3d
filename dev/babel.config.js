module.exports = (api) => {
  // A browser runs worklets as plain functions, so it needs no copy of their source.
  const omitNativeOnlyData = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData }]],
  };
};
