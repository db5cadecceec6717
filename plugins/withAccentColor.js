const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/**
 * Android's date dialog and text selection handles take `colorAccent`, which is teal by default.
 * Expo writes `primaryColor` to `colorPrimary` only.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return stylesConfig;
  });
