// What counts as proof before a record or a file is given up, and what doesn't.
import fs from 'node:fs';
import path from 'node:path';
import { openNodeSql } from '../../../scripts/node/nodeSql';
import { mp3File } from '../../support/audioBytes';
import { TAGS } from '../../support/entries';
import { filesUnder, SONG } from '../../support/songs';
import { tallyOf, TestLibrary } from '../../support/testLibrary';

const [A, B] = ['a.mp3', 'b.mp3'];
const LONG = mp3File({ ...TAGS, seconds: 300 });
/** Damage that only a reading of the whole file finds. */
const LONG_WITH_GAP = Buffer.from(LONG).fill(0, 1_000_000, 1_017_000);

const purged = async (files, ...entries) => {
    const library = await TestLibrary.with(files);
    if (entries.length > 0) await library.importEntries(...entries);
    await library.search();
    await library.purge();
    return library;
};

const failToRead = ({ engine: { files } }, name, allowed = 0) => {
    const { reading } = files;
    files.reading = (place, work) =>
        place.path === name && allowed-- <= 0 ? Promise.reject(new Error('I/O error')) : reading(place, work);
};

const editRecords = (library, fields) =>
    library.engine.catalog.commit(() => ({
        put: { tracks: library.all('tracks').map((track) => ({ ...track, ...fields })) },
    }));

describe('at the purge', () => {
    test.each([
        ['the keeper', A, 0],
        ['a duplicate', B, 0],
        ['a duplicate, when it is compared in full,', B, 1],
    ])('a group is skipped if %s cannot be read, and no record changes', async (_, name, allowed) => {
        const library = await TestLibrary.with({ [A]: mp3File(), [B]: mp3File() });
        await library.search();
        const before = library.all('tracks');
        failToRead(library, name, allowed);
        expect(await library.purge()).toMatchObject({ removed: 0, skipped: ['unreadable'] });
        expect(library.all('tracks')).toBe(before);
    });

    test.each([
        ['the keeper', []],
        ['a lost duplicate', [{ cloudId: 'C', status: 'cloud', playCount: 9 }]],
    ])('a group is skipped if the card of %s is pulled out after the plan', async (_, entries) => {
        const library = await TestLibrary.with([A, B]);
        fs.rmSync(library.at(B));
        if (entries.length > 0) fs.rmSync(library.at(A));
        await library.importEntries(...entries, { title: 'Other' });
        await library.launch();
        await library.search();
        const [plan, before] = [await library.plan(), library.all('tracks')];
        fs.renameSync(library.at(), library.at('../away'));
        expect(await library.purge({ plan })).toMatchObject({ removed: 0, skipped: ['unreadable'] });
        expect(library.all('tracks')).toBe(before);
    });

    test('a keeper that was retagged skips its group as changed', async () => {
        const library = await TestLibrary.with([A, B]);
        await library.search();
        library.write(A, mp3File(TAGS));
        expect(await library.purge()).toMatchObject({ removed: 0, skipped: ['fileChanged'] });
    });

    test('a group is blocked, and an older plan of it skipped, if only some of its members are marked', async () => {
        const library = await TestLibrary.with([A, B, 'c.mp3']);
        await library.search({ skipIntentional: false });
        const plan = await library.plan();
        await library.commands.markIntentional({ members: library.all('tracks').slice(1) });
        expect(await library.plan()).toMatchObject({ groups: [] });
        expect(await library.purge({ plan })).toMatchObject({ removed: 0, skipped: ['marked'] });
    });
});

describe('before something is deleted for good', () => {
    test('the keeper of a trash entry and of a queued track is read through', async () => {
        const cloud = { ...TAGS, durationMs: 300_000, cloudId: 'C', status: 'cloud' };
        const [emptying, deleting] = [await purged({ [A]: LONG, [B]: LONG }), await purged({ [A]: LONG }, cloud)];
        for (const library of [emptying, deleting]) library.write(A, LONG_WITH_GAP);
        expect(await emptying.emptyTrash()).toMatchObject({ deleted: 0 });
        expect(await deleting.deletePlaylist(deleting.all('playlists')[0])).toEqual({ removed: 0, spared: 1 });
    });

    test.each([
        ['have no title', { title: '' }, {}],
        ['have no known length', {}, { durationMs: 0 }],
    ])('two files that %s are not taken for one recording', async (_, tags, fields) => {
        const library = await TestLibrary.with({
            [A]: mp3File({ ...TAGS, ...tags }),
            [B]: mp3File({ ...TAGS, ...tags, recording: 1 }),
        });
        const { tags: reader } = library.engine;
        const { read } = reader;
        const reading = jest
            .spyOn(reader, 'read')
            .mockImplementation(async (...args) => ({ ...(await read(...args)), ...fields }));
        await library.commands.recheck();
        await library.search({ criteria: ['artist'] });
        await library.purge();
        const { held } = await library.emptyTrash().finally(() => reading.mockRestore());
        expect(Object.keys(held)).toEqual(['b.mp3']);
    });

    test.each([
        ['the same recording in a file of another size', mp3File(TAGS), mp3File({ ...TAGS, kbps: 320 })],
        ['an identical file without tags', mp3File(), mp3File()],
    ])('a leftover copy is replaced by %s', async (_, chosen, kept) => {
        const library = await TestLibrary.with({ [A]: kept });
        library.write(B, chosen);
        await library.importChosen(B);
        await library.commands.deleteTracks([library.all('tracks')[1].id]);
        expect(await tallyOf(library.commands.trashLeftoverCopies())).toEqual({ trashed: 1 });
        expect(await library.emptyTrash()).toMatchObject({ deleted: 1 });
    });
});

describe("the app's own files", () => {
    test('a copy that the disk lists in another Unicode form is no leftover', async () => {
        const library = await TestLibrary.with([]);
        library.write('Café.mp3');
        await library.importChosen('Café.mp3');
        const file = path.join(library.home, 'music', library.all('tracks')[0].filePath);
        fs.renameSync(file, file.normalize('NFD'));
        expect((await library.commands.measureLeftoverCopies()).tally).toEqual({ count: 0, bytes: 0 });
    });

    test('a trash entry whose file was deleted is dropped at launch, but not one that a listing missed', async () => {
        const library = await purged([A, B, 'c.mp3']);
        const [deleted, missed] = library.trashIds();
        fs.rmSync(path.join(library.home, 'trash', deleted));
        await library.launch((adapter) => ({ ...adapter, list: async () => [] }));
        expect(library.trashIds()).toEqual([missed]);
    });

    test('all come back after the database is lost', async () => {
        const library = await purged([A, B]);
        await library.importChosen(A);
        fs.writeFileSync(path.join(library.home, 'trash', '.hidden'), '');
        library.sql = openNodeSql(':memory:');
        await library.launch();
        expect([library.all('tracks').length, await library.restoreAll()]).toEqual([
            1,
            { restored: 1, failed: 0, needFolder: [] },
        ]);
        const music = path.join(library.home, 'music');
        expect(filesUnder(music).map((name) => fs.readFileSync(path.join(music, name)))).toEqual([SONG, SONG]);
        expect(library.remains.records.sort()).toEqual(filesUnder(music));
    });
});

describe('the check at launch', () => {
    test('reads only a file whose record is from an older format', async () => {
        const library = await TestLibrary.with({ 'deep/er/a.mp3': mp3File({ ...TAGS, track: 4 }) });
        const reading = jest.spyOn(library.engine.files, 'reading');
        await library.commands.runLaunchChecks();
        expect(reading).not.toHaveBeenCalled();
        await editRecords(library, { format: null, trackNumber: null, readByFormat: 2 });
        await library.commands.runLaunchChecks();
        expect(library.all('tracks')).toMatchObject([{ format: 'mp3', trackNumber: 4 }]);
    });

    test('Delete all keeps a lost track whose folder cannot be read', async () => {
        const library = await TestLibrary.with([A]);
        fs.rmSync(library.at(A));
        await library.launch();
        fs.renameSync(library.at(), library.at('../away'));
        expect(await tallyOf(library.commands.deleteDeadTracks(library.idsOf(A)))).toEqual({ deleted: 0 });
    });
});

test('an intentional set loses its deleted tracks, and goes when fewer than two are left', async () => {
    const library = await TestLibrary.with([A, B, 'c.mp3']);
    await library.commands.markIntentional({ members: library.all('tracks') });
    const members = () => library.all('intentionalSets').map(({ trackIds }) => trackIds);
    expect(await tallyOf(library.commands.deleteTracks(library.idsOf(A)))).toEqual({ deleted: 1 });
    expect(members()).toEqual([library.idsOf(B, 'c.mp3')]);
    await library.commands.deleteTracks(library.idsOf(B));
    expect([members(), library.all('removals')]).toEqual([[], []]);
});

test('a deleted track leaves its playlists, and a star takes a track out of none but the cloud purge', async () => {
    const library = await purged([A], { cloudId: 'C', status: 'cloud' }, { cloudId: 'X', title: 'Other' });
    await library.commands.createPlaylist('Mix', library.idsOf(A, 'C', 'X'));
    await library.star('C');
    await library.commands.deleteTracks(library.idsOf('X'));
    expect(library.all('playlists').map(({ trackIds }) => trackIds)).toEqual([[], library.idsOf(A, 'C')]);
});

test('two tracks that are each queued for the other both leave their playlists', async () => {
    const library = await purged([], { cloudId: 'C', status: 'cloud' }, { cloudId: 'D', status: 'cloud' });
    const [{ id }] = library.all('playlists');
    const [keeperId, trackId] = library.idsOf('C', 'D');
    await library.star('D');
    await library.purge();
    await library.engine.searching.applyFilter([], true);
    await library.commands.returnToPlaylist(id, { position: 0, trackId, keeperId });
    expect(library.all('playlists').flatMap(({ trackIds }) => trackIds)).toEqual([]);
});

test("an export's entry in a picked folder takes its file's tags, and keeps its own where the file has none", async () => {
    const library = await TestLibrary.with([A]);
    library.write(B, mp3File({ title: 'Tide', disc: 2 }));
    const own = { title: 'Old', artist: 'Band', discNumber: 1, trackNumber: 4, advisory: 'clean' };
    await library.importEntries({ ...own, cloudId: 'B', filePath: library.at(B) });
    expect(library.track('B')).toMatchObject({ ...own, title: 'Tide', discNumber: 2, status: 'local' });
    library.write(A, mp3File());
    await library.commands.recheck();
    expect(library.track(A).title).toBe('');
});

test('Recheck stops taking two files for identical once one has changed, and passes over one it cannot read', async () => {
    const library = await TestLibrary.with({ [A]: mp3File(), [B]: mp3File(), 'c.mp3': SONG });
    await library.search();
    library.write(B, mp3File({ recording: 1 }));
    failToRead(library, 'c.mp3');
    await tallyOf(library.commands.recheck());
    expect([await library.fates(), library.track('c.mp3').status]).toEqual([{}, 'local']);
});

test('a queued track leaves its playlist when a newer export lacks it', async () => {
    const library = await TestLibrary.with([A]);
    const exportOf = (day) => ({ libraryId: 'L', whole: true, date: `2026-03-0${day}T10:00:00Z` });
    await library.importExport([{ cloudId: 'C', status: 'cloud' }], exportOf(1));
    await library.search();
    expect(await library.purge()).toMatchObject({ queued: 1 });
    await library.importExport([{ cloudId: 'X', title: 'Other' }], exportOf(2));
    expect(library.all('playlists')[0].trackIds).toEqual([]);
});
