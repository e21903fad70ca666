const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

// A ceiling, not a reservation. The largest journal that the limits allow, held twice during a
// commit, takes about 1,250 MB.
const MEGABYTES = 2048;

/** Raises async-storage's 6 MB cap on Android. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((line) => line.key !== KEY),
      { type: 'property', key: KEY, value: String(MEGABYTES) },
    ];
    return mod;
  });
