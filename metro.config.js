const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Loads each module on first use, so that a launch does not evaluate the planner, the importers and every form.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
