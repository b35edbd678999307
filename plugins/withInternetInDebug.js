const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const path = require('node:path');

const INTERNET = 'android.permission.INTERNET';
const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

const allowInternet = async (file) => {
    const xml = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
    const others = (xml.manifest['uses-permission'] ?? []).filter(({ $ }) => $['android:name'] !== INTERNET);
    xml.manifest['uses-permission'] = [...others, { $: { 'android:name': INTERNET, 'tools:node': 'replace' } }];
    await AndroidConfig.Manifest.writeAndroidManifestAsync(file, xml);
};

/**
 * app.json blocks INTERNET in the main manifest. A debug build loads its code from Metro, so its own manifest, which
 * outranks the main one, gives the permission back.
 */
module.exports = (config) =>
    withDangerousMod(config, [
        'android',
        async (mod) => {
            for (const type of DEBUG_BUILD_TYPES)
                await allowInternet(
                    path.join(mod.modRequest.platformProjectRoot, 'app/src', type, 'AndroidManifest.xml'),
                );
            return mod;
        },
    ]);
