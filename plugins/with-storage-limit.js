const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Raises AsyncStorage's database size limit on Android, which defaults to 6 MB.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeInMegabytes: number }>}
 */
const withStorageLimit = (config, { sizeInMegabytes }) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return modConfig;
  });

module.exports = withStorageLimit;
