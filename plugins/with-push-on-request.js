const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Left alone, Firebase registers the phone with Google before notifications are allowed. */
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(manifest.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return manifest;
  });
