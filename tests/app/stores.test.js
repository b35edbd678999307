import { openDeviceSql } from '../../src/services/device/database';
import { createMemoryStore } from '../../src/services/storage/memoryStore';
import { openSqliteStore } from '../../src/services/storage/sqliteStore';
import { StorageFull } from '../../src/types/errors';
import { TRACK_DEFAULTS } from '../../src/types/track';
import { phone } from '../support/phone/phone';
import { makeTrack, makeTracks } from '../support/tracks';

const openOnSqlite = async () => openSqliteStore(await openDeviceSql());
const many = (length) => makeTracks(Array(length).fill({}));
const SET = { id: 's', trackIds: ['t0', 't1'], note: null };

describe.each([
    ['SQLite', openOnSqlite],
    ['memory', createMemoryStore],
])('the LibraryStore contract: %s', (_, open) => {
    let store;
    beforeEach(async () => (store = await open()));
    afterEach(() => store.close());

    test('puts, gets, replaces in place and deletes by id, each collection on its own', async () => {
        const [a, b, c] = many(3);
        await store.put('tracks', [c, a, b]);
        await store.put('tracks', [{ ...c, playCount: 4 }]);
        await store.delete('tracks', [a.id, 'unknown']);
        expect(await store.query('tracks')).toEqual([{ ...c, playCount: 4 }, b]);
        expect(await store.get('tracks', b.id)).toEqual(b);
        expect([await store.get('tracks', a.id), await store.get('trash', b.id)]).toEqual([null, null]);
    });

    test('text stays text, and numbers stay whole', async () => {
        const title = `'); DROP TABLE tracks; -- "\\ \0 \n 🎵 \ud800 é e\u0301`;
        const track = makeTrack({ id: "it's ?", title, artist: '007', album: '[1]', sizeBytes: 2 ** 53 - 1 });
        await store.put('tracks', [track]);
        expect([await store.get('tracks', track.id), await store.query('tracks')]).toEqual([track, [track]]);
    });

    test('a transaction deletes and then puts, across collections', async () => {
        const [a, b] = many(2);
        await store.put('tracks', [a, b]);
        await store.transaction({ delete: { tracks: [a.id, b.id] }, put: { tracks: [b], intentionalSets: [SET] } });
        expect([await store.query('tracks'), await store.query('intentionalSets')]).toEqual([[b], [SET]]);
    });

    test("takes more records at once than SQLite's limit on variables, and writes that overlap", async () => {
        const tracks = many(40_000);
        const gone = tracks.slice(2, 35_000).map(({ id }) => id);
        await Promise.all([store.put('tracks', tracks), store.delete('tracks', gone)]);
        const left = await store.query('tracks');
        expect(left).toEqual([...tracks.slice(0, 2), ...tracks.slice(35_000)]);
    });
});

test('on a full disk a write throws StorageFull, changes nothing, and works again once there is room', async () => {
    const store = await openOnSqlite();
    await store.put('intentionalSets', [SET]);
    phone.database.pragma('max_page_count = 1');
    const change = { delete: { intentionalSets: [SET.id] }, put: { tracks: many(5000) } };
    await expect(store.transaction(change)).rejects.toBeInstanceOf(StorageFull);
    expect([await store.query('tracks'), await store.query('intentionalSets')]).toEqual([[], [SET]]);
    phone.database.pragma('max_page_count = 100000');
    await store.transaction(change);
    expect(await store.query('tracks')).toHaveLength(5000);
    await store.close();
});

test('every field of a track is stored', async () => {
    const track = makeTrack({
        ...{
            bitRateKbps: 1,
            format: 'alac',
            discNumber: 2,
            trackNumber: 'A3',
            advisory: 'clean',
            video: true,
            textMayBeCut: true,
            damaged: true,
            mayBeSilence: true,
            version: 'v',
            subtitle: 's',
            speech: true,
        },
        ...{
            sizeBytes: 4,
            playCount: 5,
            rootId: 'r',
            filePath: 'p',
            cloudId: 'c',
            lastCheckedAt: '2021-01-01T00:00:00.000Z',
            digest: 'd',
            onComputer: true,
        },
        ...{
            exactPath: 'e',
            samePathCount: 7,
            aliasCount: 8,
            pathUsedBy: ['M'],
            loved: true,
            stars: 3.5,
            variableBitRate: true,
            isrc: 'GBAYE0000351',
            surround: true,
            readByFormat: 2,
            ownership: 'appleMusic',
            libraryId: 'L',
            exportedAt: 6,
            musicPlaylistIds: ['m'],
        },
    });
    expect(Object.keys(TRACK_DEFAULTS).filter((key) => track[key] === TRACK_DEFAULTS[key])).toEqual([]);
    const store = await openOnSqlite();
    const deletion = { id: track.id, track, keeperId: 'k', waivedDoubt: 'video' };
    await store.transaction({ put: { tracks: [track], musicDeletions: [deletion] } });
    expect([await store.query('tracks'), await store.query('musicDeletions')]).toEqual([[track], [deletion]]);
    await store.close();
});
