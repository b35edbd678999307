import { AndroidConfig, compileModsAsync } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import withInternetInDebug from '../../plugins/withInternetInDebug';
import { scratchFolder } from '../support/scratch';

/** Each permission of a manifest by its short name, with what the manifest merger is told to do with it. */
const permissionsOf = ({ manifest }) =>
    manifest['uses-permission']
        .map(({ $ }) => `${$['android:name'].split('.').pop()} ${$['tools:node'] ?? 'add'}`)
        .sort();

describe('the native projects that app.json gives', () => {
    let config;

    beforeAll(() => {
        const command = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
        const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
        config = JSON.parse(execFileSync(process.execPath, command, { env, encoding: 'utf8' }));
    });

    test('ask for no entitlement on iOS', () => {
        expect(config._internal.modResults.ios.entitlements).toEqual({});
    });

    test('block the network, overlays and legacy storage on Android', () => {
        expect(permissionsOf(config._internal.modResults.android.manifest)).toEqual([
            'INTERNET remove',
            'MODIFY_AUDIO_SETTINGS add',
            'READ_EXTERNAL_STORAGE remove',
            'SYSTEM_ALERT_WINDOW remove',
            'VIBRATE add',
            'WRITE_EXTERNAL_STORAGE remove',
        ]);
    });

    // Introspection leaves out the manifests of build types, so the plugin is run on Expo's own template.
    test('let a debug build reach Metro, however often they are generated', async () => {
        expect(config.plugins).toContain('./plugins/withInternetInDebug');
        const projectRoot = scratchFolder();
        execFileSync('tar', [
            'xzf',
            'node_modules/expo/template.tgz',
            '--strip-components=1',
            '-C',
            projectRoot,
            'package/android/app/src',
        ]);
        for (let run = 0; run < 2; run++)
            await compileModsAsync(withInternetInDebug({}), { projectRoot, platforms: ['android'] });
        for (const type of ['debug', 'debugOptimized']) {
            const file = path.join(projectRoot, 'android/app/src', type, 'AndroidManifest.xml');
            expect(permissionsOf(await AndroidConfig.Manifest.readAndroidManifestAsync(file))).toEqual([
                'INTERNET replace',
                'SYSTEM_ALERT_WINDOW add',
            ]);
        }
    });
});
