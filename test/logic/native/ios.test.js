import { LANGUAGES } from '../../../src/i18n/languages';
import { createScratchProject } from './scratchProject';

const DELEGATE = 'Sunkept/AppDelegate.swift';

const project = createScratchProject('ios');
const readPlist = (name) => project.read(`Sunkept/${name}`).replace(/>\s+</g, '><');
const systemTexts = (language) => require(`../../../src/i18n/system/${language}.json`).ios;

let info;

beforeAll(() => {
  project.prebuild();
  info = readPlist('Info.plist');
});

afterAll(project.remove);

test('the folder of photos is excluded from backups before any JavaScript runs', () => {
  expect(project.read(DELEGATE)).toMatch(
    /didFinishLaunching.*\.documentDirectory.*"sunkept".*createDirectory.*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
  );
});

test('the records are excluded from backups', () => {
  expect(info).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
});

test('the documents stay out of the Files app and iCloud, with the default file protection', () => {
  expect(info).not.toMatch(/UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/);
  expect(readPlist('Sunkept.entitlements')).not.toContain('<key>');
});

test('the app declares no tracking and no collected data, and fetches no code', () => {
  const privacy = readPlist('PrivacyInfo.xcprivacy');
  expect(privacy).toContain('<key>NSPrivacyTracking</key><false/>');
  expect(privacy).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  expect(readPlist('Supporting/Expo.plist')).toContain('<key>EXUpdatesEnabled</key><false/>');
});

test('only the photo picker’s two permissions are described', () => {
  const described = [...info.matchAll(/<key>(\w+UsageDescription)<\/key><string>(.*?)</g)];
  expect(Object.fromEntries(described.map((match) => match.slice(1)))).toEqual(systemTexts('en'));
  expect(described).toHaveLength(2);
});

test.each(Object.keys(LANGUAGES))('the system asks for permissions in %s', (language) => {
  expect(info.match(/CFBundleLocalizations.*?<\/array>/)[0]).toContain(`>${language}<`);
  const strings = project.read(`Sunkept/Supporting/${language}.lproj/InfoPlist.strings`);
  for (const key of Object.keys(systemTexts('en'))) {
    expect(strings).toContain(`${key} = "${systemTexts(language)[key]}";`);
  }
  // Expo does not escape them, and one would break the whole file.
  expect(Object.values(systemTexts(language)).join()).not.toMatch(/["\\]/);
});

test('the app has its own id and name, runs on tablets, and follows light and dark', () => {
  const settings = project.read('Sunkept.xcodeproj/project.pbxproj');
  expect(settings).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.sunkept"?;/);
  expect(settings).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  expect(info).toContain('<key>CFBundleDisplayName</key><string>Sunkept</string>');
  expect(info).toContain('<key>UIUserInterfaceStyle</key><string>Automatic</string>');
});

describe('generating over an existing project', () => {
  let generated;
  beforeEach(() => {
    generated = project.read(DELEGATE);
  });
  afterEach(() => project.write(DELEGATE, generated));

  test('adds the exclusion only once', () => {
    project.prebuild('--no-clean');
    expect(project.read(DELEGATE)).toBe(generated);
  });

  test('fails when the template has no place for the exclusion', () => {
    project.write(DELEGATE, generated.replace('let delegate =', 'let factoryDelegate ='));
    expect(() => project.prebuild('--no-clean')).toThrow('photos would go to iCloud');
  });
});
