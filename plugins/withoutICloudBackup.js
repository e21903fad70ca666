const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const LAUNCH_LINE = /let delegate = ReactNativeDelegate\(\)/;

// The folder is the one that src/device/files.js keeps photos and the safety copy in.
const EXCLUDE_FOLDER = `    do {
      var journalFolder = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("sunkept", isDirectory: true)
      try FileManager.default.createDirectory(at: journalFolder, withIntermediateDirectories: true)
      var folderValues = URLResourceValues()
      folderValues.isExcludedFromBackup = true
      try journalFolder.setResourceValues(folderValues)
    } catch {
      NSLog("Could not exclude the journal from backups: %@", error.localizedDescription)
    }`;

/** Marks the journal's folder as excluded from backups at every launch. No JavaScript API can. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { language, contents } = mod.modResults;
    if (language !== 'swift' || !LAUNCH_LINE.test(contents)) {
      throw new Error(
        'The AppDelegate template has changed, so photos would go to iCloud. Update plugins/withoutICloudBackup.js.',
      );
    }
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: contents,
      newSrc: EXCLUDE_FOLDER,
      anchor: LAUNCH_LINE,
      offset: 0,
      tag: 'sunkept-without-icloud-backup',
      comment: '//',
    }).contents;
    return mod;
  });
