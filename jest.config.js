module.exports = {
    testTimeout: 120_000,
    testMatch: ['<rootDir>/tests/logic/**/*.test.js'],
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios', preserveEnvVars: true } }] },
    transformIgnorePatterns: ['/node_modules/(?!@exodus)'],
};
