const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications adds the APNs entitlement, but the app posts only local notifications. */
module.exports = function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
