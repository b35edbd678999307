const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications adds the push entitlement, which local notifications don't need and a free Apple ID can't sign.
 * List this plugin before it: the plugin that is listed first has the last word.
 */
module.exports = (config) =>
    withEntitlementsPlist(config, (mod) => {
        delete mod.modResults['aps-environment'];
        return mod;
    });
