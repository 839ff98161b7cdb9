const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-notifications and expo-widgets declare APNs and Live Activities. The app uses neither. */
module.exports = function withoutUnusedCapabilities(config) {
  const configWithoutApns = withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
  return withInfoPlist(configWithoutApns, (plistConfig) => {
    delete plistConfig.modResults.NSSupportsLiveActivities;
    delete plistConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return plistConfig;
  });
};
