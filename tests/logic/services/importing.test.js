import fs from 'node:fs';
import path from 'node:path';
import { openNodeSql } from '../../../scripts/node/nodeSql';
import { filesUnder, SONG } from '../../support/songs';
import { TestLibrary } from '../../support/testLibrary';

const statuses = (library) => library.all('tracks').map(({ status }) => status);

test('a folder import ignores hidden files, fails what it cannot read, goes on, and skips known paths', async () => {
    const library = await TestLibrary.with([]);
    for (const name of ['._a.mp3', '.hidden/a.mp3', 'cover.jpg', 'deep/er/B.MP3', 'z.mp3']) library.write(name);
    library.write('broken.mp3', 'not audio');
    fs.symlinkSync(library.at(), library.at('deep/loop'));
    expect(await library.importFolder()).toMatchObject({
        added: 2,
        skipped: 0,
        failures: [{ name: 'broken.mp3' }, { name: 'cover.jpg' }],
    });
    expect(await library.importFolder()).toMatchObject({
        added: 0,
        skipped: 2,
        failures: [{ name: 'broken.mp3' }, { name: 'cover.jpg' }],
    });
    expect(library.all('tracks').map(({ filePath }) => filePath)).toEqual(['deep/er/B.MP3', 'z.mp3']);
});

test('a chosen file is skipped only if an earlier import kept its name and bytes', async () => {
    const library = await TestLibrary.with([]);
    for (const name of ['a/1.mp3', 'b/1.mp3', 'a/2.mp3']) library.write(name);
    library.write('c/1.mp3', Buffer.concat([SONG.subarray(0, -1), Buffer.of(7)]));
    expect(await library.importChosen('a/1.mp3', 'b/1.mp3')).toMatchObject({ added: 2 });
    expect(await library.importChosen('a/1.mp3', 'a/2.mp3', 'c/1.mp3')).toMatchObject({ added: 2, skipped: 1 });
    expect([filesUnder(path.join(library.home, 'music')).length, library.remains.files.length]).toEqual([4, 4]);
});

test('when the disk fills while chosen files are copied, the import says so and earlier ones stay', async () => {
    const library = await TestLibrary.with([]);
    const names = ['1.mp3', '2.mp3', '3.mp3', '4.mp3'];
    for (const name of names) library.write(name);
    const { copy } = library.engine.files;
    library.engine.files.copy = async (from, to) => {
        await copy(from, to);
        if (to.path.endsWith('3.mp3')) throw new Error('ENOSPC: no space left on device');
        return to;
    };
    await expect(library.importChosen(...names)).rejects.toMatchObject({ title: 'Storage is full' });
    await library.launch();
    expect(statuses(library)).toEqual(['local', 'local']);
    expect(library.remains.records).toEqual(filesUnder(path.join(library.home, 'music')));
});

test('an export skips a known cloud id or path, however the path is written', async () => {
    const library = await TestLibrary.with(['a.mp3']);
    await library.importEntries({ cloudId: 'A', filePath: '/Café.mp3' });
    const again = [
        { cloudId: 'A', filePath: '/Café.mp3' },
        { cloudId: 'B', filePath: '/Cafe\u0301.mp3' },
        { filePath: library.at('a.mp3') },
    ];
    expect(await library.importEntries(...again, { cloudId: 'C' }, { cloudId: 'C' })).toMatchObject({
        added: 1,
        skipped: 4,
    });
});

test("an export's Location never gives access to a file outside the music folders, such as the database", async () => {
    const library = await TestLibrary.with(['a.mp3']);
    const outside = ['library.db', 'secret.mp3'].map((name) => path.join(library.home, name));
    for (const file of outside) fs.writeFileSync(file, SONG);
    fs.symlinkSync(library.home, library.at('out'));
    library.write('notes.db');
    library.write('inside.mp3');
    const locations = [
        ...outside,
        `${library.at()}/../secret.mp3`,
        library.at('out/secret.mp3'),
        library.at('notes.db'),
    ];
    await library.importEntries(...[...locations, library.at('inside.mp3')].map((filePath) => ({ filePath })));
    const places = library.all('tracks').map((track) => library.engine.catalog.fileRefOf(track)?.path);
    expect(places).toEqual(['a.mp3', ...locations.map(() => undefined), 'inside.mp3']);
    await library.search();
    expect(await library.purge()).toMatchObject({ removed: 5, trashed: 1 });
    for (const file of [...outside, library.at('notes.db')]) expect(fs.readFileSync(file)).toEqual(SONG);
});

test("where links can't be resolved, as on a phone, a Location with .. in it still gives no access", async () => {
    const library = await TestLibrary.with(['a.mp3']);
    fs.writeFileSync(path.join(library.home, 'secret.mp3'), SONG);
    library.engine.files.identify = async (place) => `${place.root}/${place.path}`.replace(/\/$/, '');
    await library.importEntries({ cloudId: 'S', filePath: `${library.at()}/../secret.mp3` });
    expect(library.track('S')).toMatchObject({ rootId: null, status: 'dead' });
});

test('a file named like a storage error fails alone', async () => {
    const library = await TestLibrary.with([]);
    for (const name of ['No Space Left.mp3', 'Quotations.mp3'])
        fs.symlinkSync('nowhere', (library.write('z.mp3'), library.at(name)));
    expect(await library.importFolder()).toMatchObject({
        added: 1,
        failures: [{ name: 'No Space Left.mp3' }, { name: 'Quotations.mp3' }],
    });
});

test('chosen files keep their whole names, and come in the order of those without the extension', async () => {
    const library = await TestLibrary.with([]);
    const names = ['Song.mp3', 'Song (1).mp3', `${'x'.repeat(200)}a.mp3`, `${'x'.repeat(200)}b.mp3`];
    for (const name of names) library.write(name);
    await library.importChosen(...[...names].reverse());
    expect(library.remains.records.map((name) => path.basename(name))).toEqual(names);
});

describe('the dead check', () => {
    test('a folder that is unreadable at launch, then back, turns nothing dead and loses nothing', async () => {
        const library = await TestLibrary.with(['a.mp3']);
        library.write('b.mp3');
        await library.importEntries({ filePath: library.at('b.mp3'), playCount: 9 });
        await library.commands.createPlaylist(
            'Mix',
            library.all('tracks').map(({ id }) => id),
        );
        const everything = () => [library.all('tracks'), library.all('playlists')];
        const before = everything();
        for (const [from, to] of [
            ['', '../away'],
            ['../away', ''],
        ]) {
            fs.renameSync(library.at(from), library.at(to));
            await library.launch();
            expect(everything()).toEqual(before);
        }
        expect(before[0]).toMatchObject([{ status: 'local' }, { status: 'local', playCount: 9 }]);
    });

    test('a card pulled out during the check turns nothing dead', async () => {
        const library = await TestLibrary.with(['a.mp3']);
        const { sizeOf } = library.engine.files;
        library.engine.files.sizeOf = (place) => (fs.renameSync(library.at(), library.at('../away')), sizeOf(place));
        await library.commands.recheck();
        expect(statuses(library)).toEqual(['local']);
    });

    test('Delete all checks again first, and keeps a track whose file is back', async () => {
        const library = await TestLibrary.with(['a.mp3', 'b.mp3']);
        for (const name of ['a.mp3', 'b.mp3']) fs.rmSync(library.at(name));
        await library.launch();
        expect(statuses(library)).toEqual(['dead', 'dead']);
        library.write('b.mp3');
        const ids = library.all('tracks').map(({ id }) => id);
        await library.commands.deleteDeadTracks(ids);
        expect([library.remains.records, statuses(library)]).toEqual([['b.mp3'], ['local']]);
    });
});

test('when the disk fills as a record is written, the earlier files have theirs and no copy is left without', async () => {
    const library = await TestLibrary.with([]);
    const names = ['1.mp3', '2.mp3', '3.mp3', '4.mp3'];
    for (const name of names) library.write(name);
    const copies = () => filesUnder(path.join(library.home, 'music'));
    const { exec } = library.sql;
    library.sql.exec = (sql) =>
        sql === 'COMMIT' && copies().length > 2 ? Promise.reject(new Error('ENOSPC')) : exec(sql);
    await expect(library.importChosen(...names)).rejects.toMatchObject({ title: 'Storage is full' });
    await library.launch();
    expect([statuses(library), library.remains.records]).toEqual([['local', 'local'], copies()]);
});

test('a chosen file whose kept copy has gone makes its track local again', async () => {
    const library = await TestLibrary.with([]);
    library.write('a.mp3');
    await library.importChosen('a.mp3');
    fs.rmSync(path.join(library.home, 'music', library.all('tracks')[0].filePath));
    await library.commands.recheck();
    expect(statuses(library)).toEqual(['dead']);
    await library.importChosen('a.mp3');
    await library.commands.recheck();
    expect(statuses(library)).toEqual(['local']);
});

test('failures last through other imports and a refused export, until they are mended or dismissed', async () => {
    const library = await TestLibrary.with({ 'in/a.mp3': 'junk', 'in/b.mp3': 'junk' });
    const failed = () => library.all('importFailures').map(({ name }) => name);
    await library.importChosen('in/a.mp3');
    await library.importEntries({ cloudId: 'X', playCount: -1 });
    await library.commands.importExport({ open: async () => ({ root: 'music', path: 'none.xml' }) });
    await library.importFolder();
    expect(failed()).toEqual(['in/a.mp3', 'in/b.mp3', 'a.mp3', 'Tête-à-tête • Оркестр']);
    library.write('in/a.mp3');
    await library.importFolder();
    await library.importChosen('in/a.mp3');
    await library.importEntries({ cloudId: 'X' });
    expect(failed()).toEqual(['in/b.mp3', 'a.mp3']);
    await library.commands.clearImportFailures();
    expect(failed()).toEqual([]);
});

test('starting afresh goes on after a kill, and then leaves leftover copies alone', async () => {
    const library = await TestLibrary.with([]);
    const names = Array.from({ length: 60 }, (_, index) => `${index}.mp3`);
    for (const name of names) library.write(name);
    await library.importChosen(...names);
    library.sql = openNodeSql(':memory:');
    await library.open();
    const { files } = library.engine;
    const { sizeOf } = files;
    files.sizeOf = (file) => (library.all('tracks').length > 0 ? Promise.reject(new Error('Killed')) : sizeOf(file));
    await library.commands.runLaunchChecks();
    expect(library.all('tracks')).toHaveLength(25);
    await library.launch();
    expect(library.all('tracks')).toHaveLength(60);
    await library.commands.deleteTracks([library.all('tracks')[0].id]);
    await library.launch();
    expect((await library.commands.measureLeftoverCopies()).tally).toEqual({ count: 1, bytes: SONG.length });
});
