import { ALL_GROUPS } from '../../../src/dedupe/views/groupView';
import { COLLECTIONS_STORED } from '../../../src/types/storage';
import { TestLibrary } from '../../support/testLibrary';

/** A library with a row in every table. */
const filled = async () => {
    const library = await TestLibrary.with(['a.mp3', 'b.mp3', 'cover.jpg']);
    const entries = ['X', 'Y'].map((cloudId) => ({ cloudId, title: 'Ebbs', filePath: `/${cloudId}.mp3` }));
    await library.importExport(entries, { libraryId: 'L' });
    await library.search();
    await library.purge();
    await library.commands.createPlaylist('Mix', library.idsOf('X'));
    await library.commands.markIntentional({ members: library.all('tracks') });
    await library.engine.catalog.commit(() => ({
        put: { removals: [{ id: 'r', replacements: [], files: [] }], unfinishedWork: [{ id: 'purgeToTrash' }] },
    }));
    await library.engine.searching.storeView(ALL_GROUPS);
    await library.engine.searching.regrouped();
    return library;
};

/** Each leaves the row valid as JSON. */
const BAD_BYTES = [
    ['tracks', '2020-01-01T', '2020-0x-01T'],
    ['tracks', '"dead"', '"deaf"'],
    ['searches', '"picks"', '"pickz"'],
    ['searches', '"waivers"', '"waiverz"'],
    ['views', '"all"', '"alk"'],
    ['playlists', '"trackIds"', '"trackIdz"'],
    ['intentionalSets', '"trackIds"', '"trackIdz"'],
    ['operations', '"kind":"search"', '"kind":"seardh"'],
    ['folders', '"uri"', '"urj"'],
    ['trash', '"trashedAt":"2', '"trashedAt":"x'],
    ['removals', '"replacements"', '"replacementz"'],
    ['musicDeletions', '2020-01-01T', '2020-0x-01T'],
    ['musicLibraries', '"playlistNames"', '"playlistNamez"'],
    ['importFailures', '"cause"', '"causf"'],
    ['unfinishedWork', 'purgeToTrash', 'purgeToTrasi'],
];

const spoiled = async (table, good, bad) => {
    const library = await filled();
    await library.sql.run(`UPDATE ${table} SET data = replace(data, ?, ?)`, [good, bad]);
    return library.launch();
};

test('every table is tried', () =>
    expect(new Set(BAD_BYTES.map(([table]) => table))).toEqual(new Set(COLLECTIONS_STORED)));

test.each(BAD_BYTES)('a row of %s in which %s has become %s is set aside', async (table, good, bad) => {
    const library = await spoiled(table, good, bad);
    expect([...library.engine.damagedCollections]).toEqual([table]);
    expect(await library.sql.run('SELECT data FROM damagedRows', [])).toEqual([{ data: expect.stringContaining(bad) }]);
});

test("a damaged folder's tracks become lost, its trash is held, and importing it brings its files back", async () => {
    const library = await spoiled('folders', '"uri"', '"urj"');
    expect(library.track('a.mp3')).toMatchObject({ status: 'dead', rootId: null });
    expect((await library.emptyTrash()).held).toEqual({ 'b.mp3': 'noCopy' });
    expect(await library.importFolder()).toMatchObject({ added: 1 });
});
