const expoPreset = require('jest-expo/jest-preset');

const esmPackages = '@exodus|@shopify';

module.exports = {
    testTimeout: 120_000,
    projects: [
        {
            displayName: 'logic',
            testMatch: ['<rootDir>/tests/logic/**/*.test.js'],
            transform: {
                '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios', preserveEnvVars: true } }],
            },
            transformIgnorePatterns: [`/node_modules/(?!${esmPackages})`],
        },
        {
            displayName: 'app',
            preset: 'jest-expo',
            testMatch: ['<rootDir>/tests/app/**/*.test.js'],
            resolver: 'react-native-worklets/jest/resolver.js',
            setupFiles: ['react-native-gesture-handler/jestSetup'],
            setupFilesAfterEnv: ['<rootDir>/tests/support/nativeStandIns.js'],
            transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
                pattern.replace('(?!(', `(?!(${esmPackages}|`),
            ),
        },
    ],
};
