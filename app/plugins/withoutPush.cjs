/* eslint-disable @typescript-eslint/no-require-imports -- Expo loads plugins as CommonJS. */
const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

/**
 * Reminders are local, but expo-notifications also prepares for push. Listed
 * first, this runs last and undoes that.
 */
module.exports = function withoutPush(config) {
  config = withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    for (const name of [
      'firebase_messaging_auto_init_enabled',
      'firebase_analytics_collection_enabled',
    ]) {
      addMetaDataItemToMainApplication(application, name, 'false');
    }
    return mod;
  });
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
