import { markIntentional } from '../../../src/services/intentional';
import { deleteTracks } from '../../../src/services/removal';
import { TestLibrary } from '../../support/testLibrary';
import fs from 'node:fs';

const cloud = (cloudId, title = 'Tide') => ({ cloudId, title, status: 'cloud' });

/** Cloud track B waits in a playlist, purged for A. */
const purgedForA = async () => {
    const library = await TestLibrary.with([]);
    await library.importEntries(cloud('A'), cloud('B'));
    await library.search();
    await library.purge();
    return library;
};

afterEach(() => jest.useRealTimers());

test.each([
    [0, 1],
    [1, 0],
])('B purged for A, then A for B: one remains when both playlists are deleted (%d, then %d)', async (...order) => {
    const library = await purgedForA();
    await library.star('B');
    await library.purge();
    await library.search({ criteria: ['album'], toleranceSec: 0 });
    await library.engine.searching.applyFilter([], true);
    for (const playlist of order.map((index) => library.all('playlists')[index]))
        await library.deletePlaylist(playlist);
    expect([library.remains.records, library.all('playlists')]).toEqual([['B'], []]);
});

test('two cloud purges in one minute make two playlists, and no track is queued twice', async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 6, 9, 5), doNotFake: ['setTimeout', 'performance', 'nextTick'] });
    const library = await purgedForA();
    await library.importEntries(cloud('C', 'Ebb'), cloud('D', 'Ebb'));
    expect(await library.purge()).toMatchObject({ queued: 1, spared: { alreadyQueued: 1 } });
    expect(library.all('playlists').map(({ name, trackIds }) => [name, trackIds])).toEqual([
        ['Cloud purge 2027-01-06 09:05', [library.track('B').id]],
        ['Cloud purge 2027-01-06 09:05 (2)', [library.track('D').id]],
    ]);
});

test.each([
    [
        'keeperGone',
        (library) =>
            library.run('purge', (job) =>
                deleteTracks(library.engine.catalog, job, [library.track('A').id], { deleted: 0 }),
            ),
    ],
    ['nowKeeper', (library) => library.star('B')],
    ['marked', (library) => markIntentional(library.engine.catalog, { members: library.all('tracks') })],
])('deleting the playlist spares a track: %s', async (reason, change) => {
    const library = await purgedForA();
    await change(library);
    expect(await library.deletePlaylist(library.all('playlists')[0])).toEqual({ removed: 0, spared: { [reason]: 1 } });
    expect(library.remains.records).toContain('B');
});

test("deleting the playlist spares a track whose keeper's file has gone since the last check", async () => {
    const library = await TestLibrary.with(['a.mp3']);
    await library.importEntries({ cloudId: 'B', status: 'cloud' });
    await library.search();
    await library.purge();
    fs.rmSync(library.at('a.mp3'));
    expect((await library.deletePlaylist(library.all('playlists')[0])).spared).toEqual({ keeperGone: 1 });
    expect(library.remains.records).toEqual(['a.mp3', 'B']);
});
