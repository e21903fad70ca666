const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

const accent = (value) => (mod) => {
  mod.modResults = Colors.assignColorValue(mod.modResults, { name: 'accent', value });
  return mod;
};

function themeWithAccent(mod) {
  mod.modResults = Styles.assignStylesValue(mod.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/accent',
  });
  return mod;
}

/** Colors the date dialog and text handles. The picker's own plugin would force a light dialog. */
module.exports = (config) =>
  withPlugins(config, [
    [withAndroidColors, accent('#A83A25')],
    [withAndroidColorsNight, accent('#F6A08E')],
    [withAndroidStyles, themeWithAccent],
  ]);
