const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The development project shares this, so that tests run on a bundle made like the release. */
exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    // Each module then runs when it is first used, and not at start-up.
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: require.resolve('./src/global.css'),
    inlineRem: 16,
  });
};
