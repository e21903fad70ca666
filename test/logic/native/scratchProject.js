import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins', 'src/i18n/system'];

function runExpoTool(name, args, cwd) {
  const expo = path.dirname(require.resolve('expo/package.json'));
  const tool = path.join(expo, require('expo/package.json').bin[name]);
  return execFileSync(process.execPath, [tool, ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** A temporary copy of the app, in which Expo generates the native project. It needs no SDK. */
export function createScratchProject(platform) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'sunkept-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT, input), path.join(folder, input), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');

  const pathOf = (name) => path.join(folder, platform, name);
  return {
    prebuild: (...flags) =>
      runExpoTool('expo', ['prebuild', '--no-install', '--platform', platform, ...flags], folder),
    pathOf,
    read: (name) => fs.readFileSync(pathOf(name), 'utf8'),
    write: (name, text) => fs.writeFileSync(pathOf(name), text),
    remove: () => fs.rmSync(folder, { recursive: true }),
  };
}

/** The manifests of the libraries that Gradle would link, and merge into the app's. */
export function linkedAndroidManifests() {
  const ask = (command) =>
    JSON.parse(runExpoTool('expo-modules-autolinking', [command, '-p', 'android', '--json'], ROOT));
  const { dependencies, reactNativePath } = ask('react-native-config');
  return [
    path.join(reactNativePath, 'ReactAndroid'),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
    ...ask('resolve').modules.flatMap(({ projects }) => projects.map((one) => one.sourceDir)),
  ]
    .map((library) => path.join(library, 'src/main/AndroidManifest.xml'))
    .filter((manifest) => fs.existsSync(manifest));
}
