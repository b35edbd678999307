// Shows that the tests would notice the loss of each guard: takes one out at a time, in a copy of the project, and
// expects a failure. Run with `npm run guards`.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

/** For each file: what a guard does, its text, and the text without it. */
const GUARDS = {
    'dedupe/keepers.ts': [
        ['dead tracks compete only among themselves', 'living.length > 0 ? living : members', 'members'],
    ],
    'dedupe/purgePlan.ts': [
        ['a dead keeper skips its group', "? 'deadKeeper' : null", '? null : null'],
        ['an unreachable track is left alone', "if (isUnreachable(track, context)) return 'unreachable';", ''],
        ['no file goes for a cloud keeper', "if (keeper.status === 'cloud') return 'keeperInCloud';", ''],
        ["no file goes for the app's copy", "? 'keeperOnlyInApp' : 'trash'", "? 'trash' : 'trash'"],
    ],
    'services/engine.ts': [
        ['a stale plan is refused', "throw new Error('The search changed, so nothing was purged.');", ''],
    ],
    'services/purging/purgeRun.ts': [
        ['members are still there', "return 'libraryChanged';", ';'],
        ['a new mark protects', "return 'marked';", ';'],
        ["the keeper's file is whole", "return 'keeperFileMissing';", ';'],
        ["each member's file is whole", "return 'fileChanged';", ';'],
        ['a file in use is not moved', '!shared && ', ''],
        ['the keeper watches the move', "keeper.status === 'local' ? [keeper.id] : []", '[]'],
        ['look-alike paths watch the move', '...users.possible, ', ''],
        ['members of the same size watch the move', ', ...twins]', ']'],
        ['a queued track that becomes a keeper is noted', 'await noteNewKeepers(', 'void ('],
    ],
    'services/files/fileChecks.ts': [
        ["a copy's size is checked", "throw new Error('The copy came out incomplete.');", ';'],
    ],
    'services/purging/trashMove.ts': [
        ['the intent is recorded first', 'await catalog.commit(() => ({ put: { trash: [entry] } }));', ''],
        ['an unreadable root keeps the copy', "return 'waiting';", ';'],
        ['a source that is still there keeps its record', " || atHome === 'all'", ''],
        ['trash names are unique', 'id: newId(),', "id: home.path.split('/').pop(),"],
    ],
    'services/purging/trashRestore.ts': [
        ['a restore takes a free name', '(await files.sizeOf({ ...home, path: name })) !== null', 'false'],
        ['a restored file is compared', 'await compareFiles(files, target, copy)', "'all'"],
    ],
    'services/deadCheck.ts': [
        ['intents are settled at launch', 'await settleTrash(bench);', ''],
        ['unreachable is not gone', "!lost.has(rootId ?? '')", 'true'],
        ['Delete all checks again', "await checkFiles(bench, job, 'changed');", ''],
    ],
    'services/purging/trashUpkeep.ts': [
        ['trash is kept for 30 days', ' && expiryOf(entry) < Date.now()', ''],
        ['trash is held unless another copy is whole', "survivor.status === 'local' && ", 'false && '],
    ],
    'services/purging/cloudQueue.ts': [
        ['a starred cloud track is spared', ' || starred.has(trackId)', ''],
        ['a marked cloud track is spared', 'marked.has(trackId)', 'false'],
        ['a cloud track whose keeper died is spared', ' || !(await isLiving(keeper))', ''],
        ['a cloud playlist takes a free name', 'playlistNameProblem(catalog, wanted) !== null', 'false'],
    ],
    'services/removal.ts': [
        ['the keeper inherits playlist places', "playlist.kind === 'user' && heirs.get(id)", 'false'],
    ],
    'services/importing/importExport.ts': [
        ["an export's path must be audio", ' || !audioTypeOf(path)', ''],
        ["an export's path must lie inside a folder", 'if (inside) return', 'return'],
    ],
};

const copy = fs.mkdtempSync(path.join(os.tmpdir(), 'guards-'));
for (const name of ['src', 'tests', 'scripts', 'bench', 'package.json', 'jest.config.js', 'babel.config.js']) {
    fs.cpSync(name, path.join(copy, name), { recursive: true });
}
fs.symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'));

/** The name of a test that fails, if one does. */
const failureIn = (...patterns) => {
    const { stdout } = spawnSync('npx', ['jest', '--json', ...patterns], {
        cwd: copy,
        encoding: 'utf8',
        maxBuffer: 2 ** 28,
    });
    const { testResults, numRuntimeErrorTestSuites } = JSON.parse(stdout);
    if (numRuntimeErrorTestSuites > 0) throw new Error('The tests did not load.');
    return testResults.flatMap((suite) => suite.assertionResults).find(({ status }) => status === 'failed')?.title;
};
const failure = () =>
    failureIn('logic/purging/(purge|trash|cloud)', 'logic/services/importing') ??
    failureIn('logic/purging/interruptions');

if (failure()) throw new Error('The tests fail with every guard in place.');
for (const [name, guards] of Object.entries(GUARDS)) {
    const file = path.join(copy, 'src', name);
    const source = fs.readFileSync(file, 'utf8');
    for (const [guard, text, without] of guards) {
        if (source.split(text).length !== 2) throw new Error(`${name} must hold this once: ${text}`);
        fs.writeFileSync(file, source.replace(text, without));
        const noticedBy = failure();
        console.log(noticedBy ? `ok  ${guard}: "${noticedBy}"` : `UNTESTED  ${guard}`);
        if (!noticedBy) process.exitCode = 1;
    }
    fs.writeFileSync(file, source);
}
fs.rmSync(copy, { recursive: true });
