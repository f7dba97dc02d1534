const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_METHOD_START = /didFinishLaunchingWithOptions launchOptions:[^{]*\{\n/;

const EXCLUSION_CODE = `    // Documents holds the database, the restore points and queued screenshots. None of it may reach iCloud.
    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupExclusion = URLResourceValues()
    backupExclusion.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(backupExclusion)

`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withNoICloudBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    const { modResults } = modConfig;
    if (!LAUNCH_METHOD_START.test(modResults.contents)) {
      throw new Error(`${modResults.path} has no didFinishLaunchingWithOptions method for the backup exclusion`);
    }
    if (!modResults.contents.includes(EXCLUSION_CODE)) {
      modResults.contents = modResults.contents.replace(LAUNCH_METHOD_START, (start) => start + EXCLUSION_CODE);
    }
    return modConfig;
  });
};
