const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// Documents/mmkv is react-native-mmkv's default directory. The flag also covers its contents.
const EXCLUSION_SOURCE = `    do {
      var storageDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("mmkv", isDirectory: true)
      try FileManager.default.createDirectory(at: storageDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try storageDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude Documents/mmkv from backups: %@", error.localizedDescription)
    }`;

/**
 * Excludes the MMKV directory from iCloud and computer backups at each launch, before React Native
 * starts. Prebuild fails if the AppDelegate template no longer contains the anchor.
 */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'mmkv-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
