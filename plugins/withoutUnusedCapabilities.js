const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement of expo-notifications and the background fetch mode of
 * expo-task-manager, since local reminders need neither. Mods run in reverse order of
 * registration, so app.json lists this plugin first.
 */
module.exports = function withoutUnusedCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    delete modConfig.modResults.UIBackgroundModes;
    return modConfig;
  });
};
