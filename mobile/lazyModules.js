/** Turns on Metro's inline requires, so that launch runs only the modules that Home uses. */
module.exports = (config) => {
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
