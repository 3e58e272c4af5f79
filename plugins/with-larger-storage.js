const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Async storage stops at 6 MB on Android, which years of results would fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(gradle.modResults, 'AsyncStorage_db_size_in_MB', '64');
    return gradle;
  });
