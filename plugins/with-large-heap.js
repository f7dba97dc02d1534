const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A backup passes through the Java heap as one string when it is read, hashed or written.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLargeHeap(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$['android:largeHeap'] = 'true';
    return modConfig;
  });
};
