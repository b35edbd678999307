// A list to delete must not outlive the evidence that it was made on.
import { mp3File } from '../../support/audioBytes';
import { entryMakers, TAGS } from '../../support/entries';
import { nameOf, TestLibrary } from '../../support/testLibrary';

const { entry, cloud } = entryMakers(3000);

const listed = (library) => {
    const queued = library
        .all('playlists')
        .filter(({ kind }) => kind === 'cloudPurge')
        .flatMap(({ trackIds }) => trackIds);
    return [...library.engine.catalog.tracksOf(queued), ...library.all('musicDeletions').map(({ track }) => track)].map(
        nameOf,
    );
};

/** C is queued and Y is listed for Music, both for K. D and Z are listed for another song. */
const purgedForK = async (fields, options) => {
    const library = await TestLibrary.with([]);
    const ebb = { title: 'Ebb' };
    await library.importEntries(
        entry('K'),
        cloud('C', fields),
        entry('Y', fields),
        entry('E', ebb),
        cloud('D', ebb),
        entry('Z', ebb),
    );
    await library.commands.createPlaylist('Mix', library.idsOf('C', 'K'));
    await library.search(options);
    await library.purge();
    expect(listed(library)).toEqual(['C', 'D', 'Y', 'Z']);
    return library;
};

test.each([
    { title: 'Flow' },
    { artist: 'Other' },
    { durationMs: 60_000 },
    { trackNumber: 4 },
    { discNumber: 2 },
    { advisory: 'clean' },
    { video: true },
    { ownership: 'appleMusic' },
])('tracks leave the lists when a newer export gives their keeper %j', async (fields) => {
    const library = await purgedForK({ trackNumber: 1, discNumber: 1, advisory: 'explicit' });
    await library.importEntries(entry('K', fields));
    expect(listed(library)).toEqual(['D', 'Z']);
    expect(library.all('playlists')[0].trackIds).toEqual(library.idsOf('C', 'K'));
});

test("a computer entry leaves its list when the keeper's file is no longer on that computer", async () => {
    const library = await purgedForK();
    await library.importEntries(cloud('K'));
    expect(listed(library)).toEqual(['C', 'D', 'Z']);
});

test.each([{ title: 'Flow' }, { musicPlaylistIds: ['P'] }])(
    'a queued track leaves when a newer export gives it %j',
    async (fields) => {
        const library = await purgedForK();
        await library.importEntries(cloud('C', fields));
        expect(listed(library)).toEqual(['D', 'Y', 'Z']);
    },
);

test('tracks stay listed through a change that raises no doubt', async () => {
    const library = await purgedForK();
    await library.importEntries(entry('K', { title: 'TIDE', trackNumber: 4 }));
    expect(listed(library)).toEqual(['C', 'D', 'Y', 'Z']);
});

test('tracks that the user purged in spite of a difference stay listed while only other things change', async () => {
    const library = await purgedForK({ durationMs: 60_000 }, { criteria: ['title'] });
    await library.importEntries(entry('K', { playCount: 5 }), entry('E', { title: 'EBB' }));
    expect(listed(library)).toEqual(['C', 'D', 'Y', 'Z']);
});

test.each([
    ['deleting the playlist', () => undefined],
    ['Recheck', (library) => library.commands.recheck()],
    ['importing again', (library) => library.importFolder()],
])("a queued track is spared when its keeper's file proves to be another song at %s", async (_, step) => {
    const library = await TestLibrary.with({ 'a.mp3': mp3File(TAGS) });
    await library.importEntries(cloud('C'));
    await library.search();
    await library.purge();
    library.write('a.mp3', mp3File({ ...TAGS, title: 'Flow' }));
    await step(library);
    await library.deletePlaylist(library.all('playlists')[0]);
    expect(library.remains.records).toEqual(['a.mp3', 'C']);
});

test('tracks do not follow their keeper to a different song that a loose search gave it up for', async () => {
    const library = await purgedForK();
    await library.importEntries(entry('LONG', { durationMs: 60_000, playCount: 9 }));
    await library.search({ criteria: ['title'] });
    await library.purge();
    expect(listed(library)).toEqual(['D', 'Z', 'K']);
});

test("Remove anyway for a keeper does not take the computer's other copy with it", async () => {
    const library = await purgedForK();
    await library.importEntries(cloud('STREAM', { playCount: 9 }));
    await library.turnRound('K');
    await library.purge();
    expect(listed(library)).toEqual(['C', 'D', 'Z', 'K']);
});
