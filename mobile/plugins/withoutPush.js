const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Reminders are local, but expo-notifications always asks for the push entitlement. Plugins apply
 * from last to first, so this one must stay first in app.json.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (plist) => {
    delete plist.modResults['aps-environment'];
    return plist;
  });
