const typescriptPlugin = require('@typescript-eslint/eslint-plugin');
const typescriptParser = require('@typescript-eslint/parser');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Top down. A folder may import from the layers below its own. */
const LAYERS = [
    ['navigation'],
    ['screens'],
    ['components'],
    ['hooks'],
    ['store'],
    ['services'],
    ['content'],
    ['dedupe', 'formats'],
    ['theme', 'utils'],
    ['types'],
];

const inSource = (folders) => folders.map((folder) => `./src/${folder}`);
const zones = LAYERS.map((layer, depth) => ({
    target: inSource(layer),
    from: [...inSource(LAYERS.slice(0, depth).flat()), './App.tsx', './scripts', './bench', './tests'],
    message: 'Imports point down the layers.',
}));

const THE_ENGINE = {
    regex: 'store/session$',
    importNames: ['openedEngine', 'useSession'],
    message: 'Use a hook or an action.',
};
const SERVICES = { regex: '/services/', allowTypeImports: true, message: 'Use a hook, an action or a pure rule.' };

module.exports = [
    { ignores: ['dist/', '.expo/', '.cache/'] },
    ...expo,
    { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
    {
        files: ['**/*.ts', '**/*.tsx'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            'import/no-cycle': ['error', { ignoreExternal: true }],
        },
    },
    {
        rules: {
            'import/order': [
                'error',
                {
                    alphabetize: { order: 'asc', caseInsensitive: true },
                    groups: [['builtin', 'external'], 'parent', 'sibling'],
                },
            ],
        },
    },
    {
        // Types are inferred for the tests too, where a missing `await` makes an assertion check nothing.
        files: ['**/*.ts', '**/*.tsx', '{tests,e2e}/**/*.js'],
        ignores: ['**/*.d.ts'],
        languageOptions: {
            parser: typescriptParser,
            parserOptions: { project: './tsconfig.eslint.json', tsconfigRootDir: __dirname },
        },
        plugins: { '@typescript-eslint': typescriptPlugin },
        rules: { '@typescript-eslint/no-floating-promises': 'error' },
    },
    {
        files: ['src/**'],
        rules: {
            'import/no-restricted-paths': ['error', { zones }],
            'no-restricted-properties': [
                'error',
                ...['toSorted', 'groupBy'].map((property) => ({ property, message: 'Hermes lacks it.' })),
            ],
        },
    },
    {
        files: ['src/{navigation,screens,components,hooks}/**'],
        rules: { 'no-restricted-imports': ['error', { patterns: [THE_ENGINE] }] },
    },
    {
        files: ['src/{navigation,screens,components}/**'],
        rules: { 'no-restricted-imports': ['error', { patterns: [THE_ENGINE, SERVICES] }] },
    },
    {
        files: ['src/dedupe/**', 'src/formats/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: [{ regex: '^@?(react|expo)', message: 'This layer is pure.' }] },
            ],
        },
    },
];
