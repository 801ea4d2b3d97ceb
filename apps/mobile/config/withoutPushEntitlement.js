const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * expo-notifications always adds the remote push entitlement, which local notifications do not need.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults["aps-environment"];
    return entitlementsConfig;
  });
};
