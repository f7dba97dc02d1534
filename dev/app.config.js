const { expo } = require('../app.json');

const { name, slug, version, scheme, orientation, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single', favicon: '../assets/images/icon.png' },
  experiments: { reactCompiler: expo.experiments.reactCompiler },
};
