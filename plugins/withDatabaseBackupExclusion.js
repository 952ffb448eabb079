const { CodeGenerator, createRunOncePlugin, withAppDelegate } = require('expo/config-plugins');

const PLUGIN_NAME = 'database-backup-exclusion';

// expo-sqlite keeps its files in Documents/SQLite. Excluding the directory covers the WAL too.
const SWIFT_SOURCE = `    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude Documents/SQLite from backups: %@", error.localizedDescription)
    }`;

/** Keeps the database out of iCloud backups. No Expo module exposes this attribute. */
function withDatabaseBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    // mergeContents throws if the anchor is missing, which fails the prebuild.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: PLUGIN_NAME,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}

module.exports = createRunOncePlugin(withDatabaseBackupExclusion, PLUGIN_NAME);
