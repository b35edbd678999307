const expo = require('jest-expo/jest-preset');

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
            transformIgnorePatterns: ['/node_modules/(?!@exodus)'],
        },
        {
            // The rendered app and its phone adapters, over stand-ins for the native modules.
            displayName: 'app',
            preset: 'jest-expo',
            testMatch: ['<rootDir>/tests/app/**/*.test.js'],
            resolver: 'react-native-worklets/jest/resolver.js',
            setupFiles: ['react-native-gesture-handler/jestSetup'],
            setupFilesAfterEnv: ['<rootDir>/tests/support/phone/setup.js'],
            transformIgnorePatterns: expo.transformIgnorePatterns.map((pattern) =>
                pattern.replace('(?!(', '(?!(@exodus|@shopify|'),
            ),
        },
    ],
};
