const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const EXCLUSION_SOURCE = `    var backupsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("backups", isDirectory: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: backupsUrl, withIntermediateDirectories: true)
    try? backupsUrl.setResourceValues(resourceValues)`;

/** Keeps the directory of src/services/backupStore.ts out of iCloud backups. expo-file-system has no such option. */
module.exports = function withoutSystemBackup(config) {
  return withAppDelegate(config, (iosConfig) => {
    iosConfig.modResults.contents = CodeGenerator.mergeContents({
      src: iosConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: "classcourt-backup-exclusion",
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "//"
    }).contents;
    return iosConfig;
  });
};
