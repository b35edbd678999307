// Mutation testing of the purge: Stryker removes or inverts each guard in turn, and reports those that no test misses.
const os = require('node:os');
const path = require('node:path');
const { projects } = require('./jest.config');

module.exports = {
    mutate: [
        'src/dedupe/judging/{verdicts,fates,risks,doubts,secondKeepers,keepers,waivers}.ts',
        'src/dedupe/purging/{sureMatch,rivalCopies,pendingLists}.ts',
        'src/services/{purging,trash}/*.ts',
        'src/services/files/{fileChecks,fileRecords,fileUsers}.ts',
        'src/services/catalog/{recordRefresh,references,removal}.ts',
        'src/services/checks/deadCheck.ts',
        'src/services/importing/{importExport,exportRecords,safeguards,olderCounts,entryMatching,sharedFiles}.ts',
    ],
    // Texts are wording or names that the type check holds.
    mutator: { excludedMutations: ['StringLiteral'] },
    ignoreStatic: true,
    testRunner: 'jest',
    jest: {
        enableFindRelatedTests: false,
        config: {
            ...projects.find(({ displayName }) => displayName === 'logic'),
            projects: [],
            testMatch: ['<rootDir>/tests/support/guardSuite.js'],
            testEnvironment: './tests/support/bailEnvironment.js',
        },
    },
    disableTypeChecks: false,
    concurrency: 2,
    timeoutMS: 15_000,
    tempDirName: path.join(os.tmpdir(), 'stryker'),
    ignorePatterns: ['.cache', '.expo', 'dist', 'shots'],
    reporters: ['clear-text', 'progress-append-only', 'html'],
    clearTextReporter: { logTests: false, reportTests: false },
    htmlReporter: { fileName: '.cache/guards.html' },
    incrementalFile: '.cache/guards.json',
};
