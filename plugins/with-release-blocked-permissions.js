const { AndroidConfig, withDangerousMod, XML } = require('expo/config-plugins');
const { join } = require('node:path');

/**
 * Removes `permissions` from Android release builds only. `android.blockedPermissions` edits the main manifest, so it
 * would also cut a development build off from Metro.
 */
module.exports = function withReleaseBlockedPermissions(config, permissions) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const emptyManifest = { manifest: { $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' } } };
      await XML.writeXMLAsync({
        path: join(modConfig.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: AndroidConfig.Permissions.addBlockedPermissions(
          AndroidConfig.Manifest.ensureToolsAvailable(emptyManifest),
          permissions,
        ),
      });
      return modConfig;
    },
  ]);
};
