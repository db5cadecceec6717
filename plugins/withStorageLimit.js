const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage's default on Android is 6 MB, and one 20,000-row import takes about 10 MB. */
const STORAGE_LIMIT_MEGABYTES = 1024;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MEGABYTES),
    );
    return gradleConfig;
  });
