import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createNodeFiles, folderAt } from '../../../scripts/node/nodeFiles';
import { openNodeSql } from '../../../scripts/node/nodeSql';
import { openEngine, runPurge } from '../../../src/services/engine';
import { importFolder } from '../../../src/services/importing/importAudio';
import { emptyTally } from '../../../src/services/importing/intake';
import { createPlaylist } from '../../../src/services/playlists';
import { preparePurge } from '../../../src/services/purging/purge';
import { restoreFromTrash } from '../../../src/services/purging/trashRestore';
import { openSqliteStore } from '../../../src/services/storage/sqliteStore';
import { DEFAULT_SEARCH } from '../../../src/types/search';

const SONG = fs.readFileSync('tests/fixtures/audio/cbr-id3v23.mp3');
const ALL = ['a/01.mp3', 'b/01.mp3', 'c/01.mp3', 'd/01.mp3'];
let home, engine;

const at = (name) => path.join(home, 'songs', name);
const records = () => engine.catalog.all('tracks').map(({ filePath }) => filePath);
const wholeFiles = () => ALL.filter((name) => fs.existsSync(at(name)) && fs.readFileSync(at(name)).equals(SONG));
const trashFiles = () => (fs.existsSync(`${home}/trash`) ? fs.readdirSync(`${home}/trash`) : []);
const purge = async () =>
    (await runPurge(engine, await preparePurge(engine, await engine.searching.findings(), true)))[1];

// Four copies of one song, of which the first is the keeper.
beforeEach(async () => {
    home = fs.mkdtempSync(path.join(os.tmpdir(), 'purge-'));
    for (const name of ALL) {
        fs.mkdirSync(path.dirname(at(name)), { recursive: true });
        fs.writeFileSync(at(name), SONG);
    }
    engine = await openEngine(await openSqliteStore(openNodeSql(':memory:')), createNodeFiles(home));
    await engine.operations.run('import', (job) => importFolder(engine, job, folderAt(at('')), emptyTally()));
    await engine.searching.run(DEFAULT_SEARCH);
    await engine.searching.applyFilter([{ position: 1, field: 'playCount', direction: 'max' }], false);
});

afterEach(async () => {
    await engine.close();
    fs.rmSync(home, { recursive: true });
});

test('files of one name are all trashed and all restored, and nothing is overwritten', async () => {
    expect(await purge()).toMatchObject({ removed: 3, trashed: 3, failed: 0 });
    expect([records(), wholeFiles(), trashFiles().length]).toEqual([[ALL[0]], [ALL[0]], 3]);
    fs.writeFileSync(at(ALL[1]), 'new');
    for (const { id } of engine.catalog.all('trash')) await restoreFromTrash(engine, id);
    expect([records(), trashFiles()]).toEqual([[ALL[0], 'b/01 (2).mp3', ALL[2], ALL[3]], []]);
    expect(fs.readFileSync(at(ALL[1]), 'utf8')).toBe('new');
    for (const name of records()) expect(fs.readFileSync(at(name))).toEqual(SONG);
});

test.each([
    ['deleted', (file) => fs.rmSync(file)],
    ['cut short', (file) => fs.truncateSync(file, 100)],
])("nothing moves when the keeper's file is %s", async (_, damage) => {
    damage(at(ALL[0]));
    expect(await purge()).toMatchObject({ removed: 0, skipped: { keeperFileMissing: 1 } });
    expect([records(), wholeFiles(), trashFiles()]).toEqual([ALL, ALL.slice(1), []]);
});

test.each([true, false])('a keeper that is a link to a duplicate still plays (link detected: %s)', async (detected) => {
    fs.rmSync(at(ALL[0]));
    fs.symlinkSync(at(ALL[1]), at(ALL[0]));
    if (!detected) engine.files.identify = async (place) => place.path;
    expect(await purge()).toMatchObject({ removed: 3, trashed: 2, sharedFiles: 1 });
    expect([records(), wholeFiles(), trashFiles().length]).toEqual([[ALL[0]], ALL.slice(0, 2), 2]);
});

test.each([
    ['fails', () => Promise.reject(new Error('I/O error'))],
    ['comes out empty', async (to) => fs.writeFileSync(path.join(home, to.root, to.path), '')],
])('when the second of three copies %s, its record and file stay', async (_, misbehave) => {
    const { copy } = engine.files;
    engine.files.copy = (from, to) => (from.path === ALL[2] ? misbehave(to) : copy(from, to));
    expect(await purge()).toMatchObject({ removed: 2, trashed: 2, failed: 1 });
    expect([records(), wholeFiles(), trashFiles().length]).toEqual([[ALL[0], ALL[2]], [ALL[0], ALL[2]], 2]);
});

test("a purged track's place in a playlist goes to its keeper", async () => {
    const [keeper, duplicate] = engine.catalog.all('tracks');
    await createPlaylist(engine.catalog, 'Mix', [duplicate.id]);
    await purge();
    expect(engine.catalog.all('playlists')[0].trackIds).toEqual([keeper.id]);
});
