// The tests that `npm run guards` runs for each mutant, the quickest first. As one file, they load the app only once.
const SUITES = [
    'dedupe/verdicts',
    'dedupe/keepers',
    'purging/purge',
    'purging/trash',
    'purging/cloud',
    'purging/musicLibrary',
    'purging/staleLists',
    'purging/unfinishedMoves',
    'purging/choices',
    'services/importing',
    'purging/verification',
    'purging/evidence',
    'purging/sureMatch',
    'purging/staying',
    'purging/roundTrip',
    'purging/interruptedImport',
];

for (const suite of SUITES) describe(suite, () => void require(`../logic/${suite}.test.js`));
