const expo = require('eslint-config-expo/flat');
const globals = require('globals');

module.exports = [
    { ignores: ['dist/', '.expo/', '.cache/'] },
    ...expo,
    { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
    { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
    {
        files: ['src/**'],
        rules: {
            'no-restricted-properties': [
                'error',
                ...['toSorted', 'groupBy'].map((property) => ({ property, message: 'Hermes lacks it.' })),
            ],
        },
    },
];
