import fs from 'node:fs';
import { nameOf, rulesOf, tallyOf, TestLibrary } from '../../support/testLibrary';

const cloud = (cloudId, fields) => ({ cloudId, title: 'Tide', status: 'cloud', ...fields });

/** Cloud track B waits in a playlist, purged for A. */
const purgedForA = async (...more) => {
    const library = await TestLibrary.with([]);
    await library.importEntries(
        cloud('A', { playCount: 9, bitRateKbps: 128 }),
        cloud('B', { bitRateKbps: 320 }),
        ...more,
    );
    await library.search();
    await library.purge();
    return library;
};

const queued = (library) =>
    library.all('playlists').map(({ trackIds }) => library.engine.catalog.tracksOf(trackIds).map(nameOf));

afterEach(() => jest.useRealTimers());

test('purging by most played and then by highest bit rate never lists the keeper', async () => {
    const library = await purgedForA();
    await library.search({}, rulesOf('bitRateKbps:max'));
    expect(await library.fates()).toEqual({ A: 'keeper', B: 'queued' });
    expect(await library.purge()).toMatchObject({ queued: 0 });
    expect([queued(library), await library.marks()]).toEqual([[['B']], ['KEEP', 'DUP']]);
});

test.each([
    [0, 1],
    [1, 0],
])(
    'of three copies purged twice, only the last keeper remains once both playlists are deleted (%d, %d)',
    async (...order) => {
        const library = await purgedForA(cloud('C'));
        await library.star('B');
        await library.purge();
        expect(queued(library)).toEqual([['C'], ['A']]);
        const playlists = order.map((index) => library.all('playlists')[index]);
        const texts = [];
        for (const { id } of playlists)
            texts.push((await tallyOf(library.commands.exportPlaylist('details', id))).text);
        expect(texts.map((text) => text.match(/^1,KEEP,.*,B$/m) !== null)).toEqual([true, true]);
        for (const playlist of playlists) await library.deletePlaylist(playlist);
        expect([library.remains.records, library.all('playlists')]).toEqual([['B'], []]);
    },
);

test('a track does not follow its keeper to one that may be another recording', async () => {
    const library = await purgedForA();
    await library.importEntries(cloud('B', { trackNumber: 1 }), cloud('C', { trackNumber: 4, playCount: 20 }));
    await library.purge();
    expect(queued(library)).toEqual([[], ['A']]);
});

test('two cloud purges in one minute make two playlists, and no track is queued twice', async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 6, 9, 5), doNotFake: ['setTimeout', 'performance', 'nextTick'] });
    const library = await purgedForA();
    await library.importEntries(cloud('C', { title: 'Ebb' }), cloud('D', { title: 'Ebb' }));
    expect(await library.purge()).toMatchObject({ queued: 1 });
    expect(library.all('playlists').map(({ name }) => name)).toEqual([
        'Cloud purge 2027-01-06 09:05',
        'Cloud purge 2027-01-06 09:05 (2)',
    ]);
    expect(queued(library)).toEqual([['B'], ['D']]);
});

test.each([
    ['its keeper is deleted', (library) => library.commands.deleteTracks(library.idsOf('A'))],
    ['it is starred', (library) => library.star('B')],
    ['it is kept too', (library) => library.turnRound('B')],
    ['it is marked intentional', (library) => library.commands.markIntentional({ members: library.all('tracks') })],
    ['it has become a file', (library) => library.importEntries({ cloudId: 'B', filePath: '/B.mp3' })],
])('a track leaves the playlist when %s', async (_, change) => {
    const library = await purgedForA();
    await change(library);
    expect(queued(library)).toEqual([[]]);
    expect(await library.deletePlaylist(library.all('playlists')[0])).toEqual({ removed: 0, spared: 0 });
    expect(library.remains.records).toContain('B');
});

describe.each([
    ['gone', (file) => fs.rmSync(file)],
    ['turned to zeros', (file) => fs.writeFileSync(file, Buffer.alloc(fs.statSync(file).size))],
])("when the keeper's file has %s since the last check", (_, damage) => {
    let library;
    beforeEach(async () => {
        library = await TestLibrary.with(['a.mp3']);
        await library.importEntries({ cloudId: 'B', status: 'cloud' });
        await library.search();
        await library.purge();
        damage(library.at('a.mp3'));
    });

    test('deleting the playlist spares the track', async () => {
        expect(await library.deletePlaylist(library.all('playlists')[0])).toEqual({ removed: 0, spared: 1 });
        expect(library.remains.records).toEqual(['a.mp3', 'B']);
    });

    test('exporting it lists nothing', async () => {
        expect(await tallyOf(library.commands.exportPlaylist('text', library.all('playlists')[0].id))).toEqual({
            text: '',
        });
    });
});

test('of two plans that each keep what the other queues, the second is skipped', async () => {
    const library = await TestLibrary.with([]);
    await library.importEntries(cloud('A'), cloud('B'));
    await library.search();
    const forA = await library.plan();
    await library.star('B');
    await library.purge();
    expect(await library.purge({ plan: forA })).toMatchObject({ queued: 0, skipped: ['libraryChanged'] });
    expect(queued(library)).toEqual([['A']]);
});
