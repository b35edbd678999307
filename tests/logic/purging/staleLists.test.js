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

describe('when a looser search gives their keeper up', () => {
    const purgeFor = async (library, successor) => {
        await library.importEntries(entry('NEW', { album: 'Best of', playCount: 9, ...successor }));
        await library.search({ criteria: ['title'] });
        const { counted } = await library.plan();
        await library.purge();
        return {
            leaving: counted.leavesList?.length ?? 0,
            queued: counted.queued.map(nameOf),
            listed: listed(library),
        };
    };

    test('its sure matches follow it', async () => {
        const library = await purgedForK();
        expect(await purgeFor(library)).toEqual({ leaving: 0, queued: ['C', 'D'], listed: ['C', 'D', 'Y', 'Z', 'K'] });
        expect(await library.musicPaths('keepers')).toEqual(['/Music/NEW.mp3', '/Music/E.mp3']);
    });

    test.each([
        ['are a sure match for neither', { durationMs: 4000 }, {}],
        ['the new keeper raises a doubt about', { advisory: 'clean' }, { advisory: 'explicit' }],
    ])('copies that %s leave, and the confirm counts them', async (_, fields, successor) => {
        const library = await purgedForK(fields);
        const { leaving, queued, listed: after } = await purgeFor(library, successor);
        expect([leaving, queued, after]).toEqual([2, ['D'], ['D', 'Z', 'K']]);
    });

    test('a queued track follows a file whose record is gone', async () => {
        const library = await TestLibrary.with({ 'a.mp3': mp3File(TAGS) });
        await library.importEntries(cloud('C'));
        await library.search();
        await library.purge();
        library.write('b.mp3', mp3File({ ...TAGS, album: 'Best of' }));
        await library.importFolder();
        await library.search({ criteria: ['title'] });
        await library.star('b.mp3');
        await library.purge({ trash: false });
        expect([library.remains.records, listed(library)]).toEqual([['C', 'b.mp3'], ['C']]);
    });
});

test("a cloud playlist's detailed list says which copies are not sure matches, waived ones too", async () => {
    const library = await TestLibrary.with([]);
    const copies = [{}, {}, { durationMs: 2100 }, { advisory: 'explicit' }, { advisory: 'clean' }];
    await library.importEntries(...copies.map((fields, at) => cloud(`C${at}`, fields)));
    await library.search();
    await library.turnRound('C3');
    await library.purge();
    await library.launch();
    const { tally } = await library.commands.exportPlaylist('details', library.all('playlists')[0].id);
    expect(
        tally.text
            .trim()
            .split('\n')
            .slice(1)
            .map((line) => /Not a sure match: ([^,"]*)/.exec(line)?.[1]),
    ).toEqual([undefined, undefined, '0.9 s shorter than the keeper', 'explicit and clean versions']);
});

test("Remove anyway for a keeper does not take the computer's other copy with it", async () => {
    const library = await purgedForK();
    await library.importEntries(cloud('STREAM', { playCount: 9 }));
    await library.turnRound('K');
    await library.purge();
    expect(listed(library)).toEqual(['C', 'D', 'Z', 'K']);
});

test('the next export says once what became of the cloud copies whose playlist was deleted here', async () => {
    const library = await TestLibrary.with([]);
    const importing = (ids, whole = true) =>
        library.importExport(
            [...ids].map((id) => cloud(id)),
            { libraryId: 'L', whole },
        );
    await importing('KABC');
    await library.search();
    await library.purge();
    await library.deletePlaylist(library.all('playlists')[0]);
    await library.launch();
    expect(await importing('KA', false)).toMatchObject({ returned: 1, gone: 0 });
    expect(await importing('KAB')).toMatchObject({ returned: 1, gone: 1 });
    expect(await importing('KAB')).toMatchObject({ returned: 0, gone: 0 });
});
