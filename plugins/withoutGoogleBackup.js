const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidSourceFile = require('./withAndroidSourceFile');

// With no <device-transfer> section, a direct move to a new phone still carries everything.
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="."/>
    <exclude domain="file" path="."/>
    <exclude domain="database" path="."/>
    <exclude domain="sharedpref" path="."/>
    <exclude domain="external" path="."/>
  </cloud-backup>
</data-extraction-rules>
`;

/** Turns cloud backup off on Android 12 and later. `allowBackup` in app.json covers the rest. */
module.exports = (config) =>
  withAndroidManifest(
    withAndroidSourceFile(config, {
      name: 'main/res/xml/data_extraction_rules.xml',
      contents: RULES,
    }),
    (mod) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
      application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
      return mod;
    },
  );
