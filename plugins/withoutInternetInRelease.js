const withAndroidSourceFile = require('./withAndroidSourceFile');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/** Only the release loses the permission, because a debug build loads its code from Metro. */
module.exports = (config) =>
  withAndroidSourceFile(config, {
    name: 'release/AndroidManifest.xml',
    contents: RELEASE_MANIFEST,
  });
