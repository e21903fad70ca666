import { AndroidConfig, XML } from 'expo/config-plugins';

import { MAX_LENGTH } from '../../../src/domain/limits';
import { LANGUAGES } from '../../../src/i18n/languages';
import { BACKUP_LIMITS } from '../../../src/services/backup/limits';
import { createScratchProject, linkedAndroidManifests } from './scratchProject';

const project = createScratchProject('android');
const manifestOf = (variant) => project.pathOf(`app/src/${variant}/AndroidManifest.xml`);
const readResource = (name) =>
  XML.readXMLAsync({ path: project.pathOf(`app/src/main/res/${name}`) });

let application, libraries;

beforeAll(async () => {
  project.prebuild();
  libraries = linkedAndroidManifests();
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestOf('main'));
  application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
});

afterAll(project.remove);

/** Merges manifests as Gradle does, given from the lowest priority to the highest. */
async function permissionsOf(manifests) {
  const held = new Set();
  for (const path of manifests) {
    const { manifest } = await XML.readXMLAsync({ path });
    const { 'uses-permission': always = [], 'uses-permission-sdk-23': newer = [] } = manifest;
    for (const { $ } of [...always, ...newer]) {
      const name = $['android:name'].replace('android.permission.', '');
      if ($['tools:node'] === 'remove') held.delete(name);
      else held.add(name);
    }
  }
  return [...held];
}

const permissionsOfBuild = (variant) =>
  permissionsOf([...libraries, manifestOf('main'), manifestOf(variant)]);

test('the release has no permission, though its libraries ask for several', async () => {
  expect(await permissionsOf(libraries)).toEqual(expect.arrayContaining(['INTERNET', 'CAMERA']));
  expect(await permissionsOfBuild('release')).toEqual([]);
});

test('a debug build can still reach Metro', async () => {
  expect(await permissionsOfBuild('debug')).toContain('INTERNET');
});

test('cloud backup is off for records and photos, and phone-to-phone transfer stays on', async () => {
  expect(application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  const { 'data-extraction-rules': rules } = await readResource('xml/data_extraction_rules.xml');
  expect(rules).toEqual({
    'cloud-backup': [
      {
        exclude: expect.arrayContaining(
          ['root', 'file', 'database'].map((domain) => ({ $: { domain, path: '.' } })),
        ),
      },
    ],
  });
});

test('the store has room for the largest journal twice over', () => {
  // The longest record is a memory, and JSON spends at most six bytes on a character.
  const recordBytes = 6 * (MAX_LENGTH.memoryTitle + MAX_LENGTH.memoryStory) + 600;
  const [, megabytes] = project
    .read('gradle.properties')
    .match(/^AsyncStorage_db_size_in_MB=(\d+)$/m);
  expect(megabytes * 2 ** 20).toBeGreaterThan(2 * BACKUP_LIMITS.records * recordBytes);
});

test('the back button reaches the app', () => {
  expect(application['android:enableOnBackInvokedCallback']).toBe('false');
});

test('no code is fetched over the air', () => {
  expect(project.read('app/src/main/AndroidManifest.xml')).toContain(
    '"expo.modules.updates.ENABLED" android:value="false"',
  );
});

test('the system offers each of the app’s languages', async () => {
  const { 'locale-config': config } = await readResource('xml/locales_config.xml');
  expect(config.locale.map(({ $ }) => $['android:name'])).toEqual(Object.keys(LANGUAGES));
});

test('the splash and the system’s dialogs follow light and dark', () => {
  const resource = (name) => project.read(`app/src/main/res/${name}.xml`);
  expect(resource('values/styles')).toContain('<item name="colorAccent">@color/accent</item>');
  expect(resource('values/styles')).not.toContain('.Light');
  for (const color of ['accent', 'splashscreen_background']) {
    expect(resource('values/colors')).toContain(`name="${color}"`);
    expect(resource('values-night/colors')).toContain(`name="${color}"`);
  }
});

test('the app has its own id, name and themed icon', () => {
  expect(project.read('app/build.gradle')).toContain("applicationId 'app.sunkept'");
  expect(project.read('app/src/main/res/values/strings.xml')).toContain('"app_name">Sunkept<');
  expect(project.read('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
    '<monochrome',
  );
});
