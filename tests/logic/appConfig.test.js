import { AndroidConfig, compileModsAsync } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import withInternetInDebug from '../../plugins/withInternetInDebug';
import { scratchFolder } from '../support/scratch';

/** Each permission of a manifest by its short name, with what the manifest merger is told to do with it. */
const permissionsOf = ({ manifest }) =>
    (manifest['uses-permission'] ?? [])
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

    test('start in a scene on iOS, without which a build by Xcode 27 stops at launch', () => {
        const { UISceneConfigurations } = config._internal.modResults.ios.infoPlist.UIApplicationSceneManifest;
        expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
            { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ]);
    });

    test("keep only the Android permissions that are used, of their own and of the packages' manifests", async () => {
        const files = fs
            .readdirSync('node_modules')
            .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
            .filter((file) => fs.existsSync(file));
        const manifests = await Promise.all(files.map(AndroidConfig.Manifest.readAndroidManifestAsync));
        const all = [config._internal.modResults.android.manifest, ...manifests].flatMap(permissionsOf);
        const kept = all.filter((one) => !all.includes(one.replace(/ \w+$/, ' remove')));
        expect(new Set(kept)).toEqual(new Set(['MODIFY_AUDIO_SETTINGS add', 'POST_NOTIFICATIONS add', 'VIBRATE add']));
    });

    // Gradle fetches this library, so its manifest can't be read here. Check the list against any other version's.
    test('block the 16 launcher permissions of ShortcutBadger 1.1.22, which expo-notifications brings', () => {
        const gradle = fs.readFileSync('node_modules/expo-notifications/android/build.gradle', 'utf8');
        expect(gradle).toContain('ShortcutBadger:1.1.22');
        expect(config.android.blockedPermissions.filter((name) => /badge|launcher/i.test(name))).toHaveLength(16);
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
