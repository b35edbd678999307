const expo = require('jest-expo/jest-preset');

/** The rendered app and its phone adapters, over stand-ins for the native modules of the preset's platform. */
const onPhone = (displayName, preset, files) => ({
    displayName,
    preset,
    testMatch: [`<rootDir>/tests/app/**/${files}`],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/phone/setup.js'],
    transformIgnorePatterns: expo.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(@exodus|saxen|@shopify|'),
    ),
});

module.exports = {
    testTimeout: 120_000,
    projects: [
        {
            // Rules, formats and services, on plain Node.
            displayName: 'logic',
            testMatch: ['<rootDir>/tests/logic/**/*.test.js'],
            transform: {
                '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios', preserveEnvVars: true } }],
            },
            transformIgnorePatterns: ['/node_modules/(?!@exodus|saxen)'],
        },
        // Every app test runs as iOS. Those named *.phone.test.js run as Android too, and with ANDROID=all every one does.
        onPhone('app', 'jest-expo', '*.test.js'),
        onPhone('android', 'jest-expo/android', process.env.ANDROID === 'all' ? '*.test.js' : '*.phone.test.js'),
    ],
};
