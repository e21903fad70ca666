const { withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

/** Adds a file of our own under android/app/src. */
module.exports = (config, { name, contents }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', name);
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, contents);
      return mod;
    },
  ]);
