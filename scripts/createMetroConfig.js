const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults, with each module evaluated on first use, so that launch skips the other screens. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
