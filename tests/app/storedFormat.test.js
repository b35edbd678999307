// Each folder tests/fixtures/format-N is an Android phone's disk and settings as a release wrote them. Every later release
// must open it whole, so a fixture is never changed: a new format gets a migration, and a fixture of its own.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import Database from 'better-sqlite3';
import fs from 'node:fs';
import { exportXml } from '../../bench/exportXml';
import { openDeviceSql } from '../../src/services/device/database';
import { CURRENT_FORMAT } from '../../src/services/storage/schema';
import { openSqliteStore } from '../../src/services/storage/sqliteStore';
import { openedEngine } from '../../src/store/session';
import { useSettings } from '../../src/store/settings';
import { COLLECTIONS_STORED } from '../../src/types/storage';
import { isFromOlderFormat } from '../../src/types/track';
import { onDisk, phone, writeOnDisk } from '../support/phone/phone';
import * as app from '../support/renderedApp';
import { filesUnder, SONG } from '../support/songs';

const jsonOf = (format, name) => JSON.parse(fs.readFileSync(`tests/fixtures/format-${format}/${name}.json`));

// Written out, so that a field which is added without a thought for old records fails here.
const TRACK_SINCE_1 = {
    ...{ format: null, discNumber: null, trackNumber: null, advisory: null, video: false, damaged: false },
    ...{ digest: null, exactPath: null, exportedAt: 0, musicPlaylistIds: [] },
};
const TRACK_SINCE_2 = {
    ...{ version: null, subtitle: null, speech: false, mayBeSilence: false },
    ...{ rated: false, aliasCount: 0, pathUsedBy: [] },
};
const TRACK_SINCE_3 = { stars: 0, variableBitRate: false, isrc: null, surround: false };
const RISKS_OF_FORMAT_2 = [
    ...['otherPlace', 'keeperOnlyInApp', 'keeperDamaged', 'keeperNotOwned', 'inMusicPlaylist'],
    ...['otherTrack', 'otherAdvisory', 'video', 'textCut', 'unnamed'],
];

const fromFormat3 = ({ rated, ...track }) => ({ ...track, ...TRACK_SINCE_3, loved: rated ? null : false });

const fromFormat2 = ({ titleMayBeCut = false, samePathIds = [], appleMusic, ...track }) => ({
    ...fromFormat3({ ...track, ...TRACK_SINCE_2 }),
    textMayBeCut: titleMayBeCut,
    samePathCount: samePathIds.length,
    ownership: appleMusic ? 'appleMusic' : 'owned',
    readByFormat: 2,
});

const fromFormat1 = (track) => ({
    ...fromFormat2({ ...track, ...TRACK_SINCE_1 }),
    onComputer: track.cloudId === 'D1',
    libraryId: track.source === 'export' ? '' : null,
    readByFormat: 1,
});

const ENTRY_SINCE_3 = { waivedDoubt: null, heldBesideId: null };

const withSetsRenamed = ({ waivedSetIds, ...record }) => ({ ...record, unskippedSetIds: waivedSetIds });

/** Adds what format 4 added to the records that are not tracks. */
const sinceFormat3 = ({ trash, musicDeletions, playlists, removals, searches, musicLibraries, ...unchanged }) => ({
    musicLibraries: musicLibraries.map((library) => ({ ...library, deletedCloudIds: [] })),
    ...unchanged,
    views: [],
    searches: searches.map((search) => ({ ...withSetsRenamed(search), preferredIds: [] })),
    trash: trash.map((entry) => ({ ...entry, ...ENTRY_SINCE_3 })),
    musicDeletions: musicDeletions.map((deletion) => ({ ...deletion, waivedDoubt: null })),
    playlists: playlists.map((playlist) => ({ ...withSetsRenamed(playlist), waivedDoubts: {} })),
    removals: removals.map((removal) => ({ ...removal, files: [] })),
});

const expectedOfFormat1 = () => {
    const { search, tracks, trash, ...unchanged } = jsonOf(1, 'expected');
    return {
        ...unchanged,
        tracks: tracks.map(fromFormat1),
        trash: trash.map((entry) => ({
            ...entry,
            track: fromFormat1(entry.track),
            purgeId: '2027-01-06',
            heldFor: null,
        })),
        searches: [{ ...search, keptIds: [], waivers: {} }],
        operations: expect.arrayContaining([expect.objectContaining({ id: 'purge', state: 'done' })]),
        ...{ removals: [], musicDeletions: [], musicLibraries: [], importFailures: [], unfinishedWork: [] },
    };
};

const expectedOfFormat2 = () => {
    const stored = jsonOf(2, 'expected');
    const [{ overrides, ...search }] = stored.searches;
    const [[trackId, keeperId]] = Object.entries(overrides);
    return {
        ...stored,
        tracks: stored.tracks.map(fromFormat2),
        trash: stored.trash.map((entry) => ({ ...entry, track: fromFormat2(entry.track), heldFor: null })),
        musicDeletions: stored.musicDeletions.map((deletion) => ({ ...deletion, track: fromFormat2(deletion.track) })),
        musicLibraries: stored.musicLibraries.map((library) => ({ ...library, unfinished: false, playlistNames: {} })),
        searches: [{ ...search, waivers: { [trackId]: { keeperId, risks: RISKS_OF_FORMAT_2 } } }],
        unfinishedWork: [],
    };
};

const expectedOfFormat3 = () => {
    const stored = jsonOf(3, 'expected');
    return {
        ...stored,
        tracks: stored.tracks.map(fromFormat3),
        trash: stored.trash.map((entry) => ({ ...entry, track: fromFormat3(entry.track) })),
        musicDeletions: stored.musicDeletions.map((deletion) => ({ ...deletion, track: fromFormat3(deletion.track) })),
    };
};

const expectedOfFormat4 = () => {
    const stored = jsonOf(4, 'expected');
    const [view] = stored.views;
    return { ...stored, views: [{ ...view, scope: { ...view.scope, trackIds: new Set(view.scope.trackIds) } }] };
};

const install = async (format) => {
    // The clock runs on from the day of the fixture, so that its trash is never old.
    const [now, shift] = [Date.now, Date.now() - Date.parse(jsonOf(format, 'expected').trash[0].trashedAt)];
    app.spyOn(Date, 'now').mockImplementation(() => now() - shift);
    fs.cpSync(`tests/fixtures/format-${format}/disk`, phone.disk, { recursive: true });
    await AsyncStorage.setItem('settings', JSON.stringify(jsonOf(format, 'settings')));
};

const readEverything = async (store) => {
    const records = {};
    for (const name of COLLECTIONS_STORED) records[name] = await store.query(name);
    return records;
};

const restoresAndFindsItsFiles = async () => {
    await app.goTo('Settings');
    await app.tap('1 file to restore');
    await app.tap('Restore Tête-à-tête');
    await app.sees('The trash is empty');
    const { catalog, files } = openedEngine();
    const local = app.stored('tracks').filter(({ rootId }) => rootId);
    expect(await Promise.all(local.map((track) => files.sizeOf(catalog.fileRefOf(track))))).toEqual(
        local.map(({ sizeBytes }) => sizeBytes),
    );
    expect(fs.readFileSync(onDisk('storage/Music/Copies/01 é.mp3'))).toEqual(SONG);
};

test.each([
    [1, sinceFormat3(expectedOfFormat1())],
    [2, sinceFormat3(expectedOfFormat2())],
    [3, sinceFormat3(expectedOfFormat3())],
    [4, expectedOfFormat4()],
])(
    'format %d opens with every key of every record and setting, before and after the first write',
    async (format, expected) => {
        await install(format);
        const store = await openSqliteStore(await openDeviceSql());
        expect(await readEverything(store)).toEqual(expected);
        await store.transaction({});
        expect(await readEverything(store)).toEqual(expected);
        expect(phone.database.pragma('user_version', { simple: true })).toBe(CURRENT_FORMAT);
        await store.close();
        await app.launch();
        expect(useSettings.getState()).toEqual({
            libraryOrder: { field: 'importOrder', descending: false },
            ...jsonOf(format, 'settings'),
        });
    },
);

test('format 1 keeps its search, its files are read again at launch, and its trash restores', async () => {
    await install(1);
    await app.launch();
    await waitFor(() => expect(app.stored('tracks').flatMap(({ format }) => format ?? [])).toEqual(['mp3', 'mp3']));
    await app.goTo('Duplicates');
    await app.sees(/keeper picked by hand/);
    await app.sees('Ignoring case finds 1 more copy');
    expect(app.stars()).toEqual([true, false, false, true]);
    await restoresAndFindsItsFiles();
});

test("format 1's entries stay until their export is imported again", async () => {
    await install(1);
    await app.launch();
    const { catalog, commands, searching } = openedEngine();
    await app.doing(() => searching.setCaseSensitive(false));
    const entry = app.stored('tracks').find(({ cloudId }) => cloudId === 'D1');
    const twin = { ...entry, id: 'twin', importOrder: 99, cloudId: 'D3', filePath: '/twin.m4a' };
    await app.doing(() => catalog.commit(() => ({ put: { tracks: [twin] } })));
    const going = async () => (await commands.planPurge()).going.kinds.computer;
    expect(await going()).toBeUndefined();
    phone.picked = [writeOnDisk('Library.xml', exportXml([entry, twin], { libraryId: 'L' }))];
    await app.startImport('Import library export');
    await app.sees('Import finished: 0 added, 2 skipped, 0 failed');
    expect(await going()).toBe(1);
});

test('format 1 opens on a full disk, where deleting its trash makes the room to migrate', async () => {
    await install(1);
    const isFull = () => filesUnder(onDisk('documents/trash')).length > 0;
    const { exec } = Database.prototype;
    app.spyOn(Database.prototype, 'exec').mockImplementation(function (sql) {
        if (sql === 'COMMIT' && isFull()) throw new Error('database or disk is full');
        return exec.call(this, sql);
    });
    await app.launch();
    await app.sees('8 tracks');
    await app.goTo('Settings');
    await app.tap('1 file to restore');
    await app.tap('Empty trash');
    await app.tap('Delete');
    await app.tap('Delete anyway');
    await app.sees('The trash is empty');
    expect([isFull(), phone.database.pragma('user_version', { simple: true })]).toEqual([false, CURRENT_FORMAT]);
});

test('format 2 keeps its choices and its list for Music, finishes a removal, and its trash restores', async () => {
    await install(2);
    await app.launch();
    await app.goTo('Duplicates');
    for (const text of ['Identical files', 'Your choice', /Import the export again/]) await app.sees(text);
    await waitFor(() => expect(openedEngine().catalog.localTracks().filter(isFromOlderFormat)).toEqual([]));
    await app.goTo('Playlists');
    await app.sees(/^1 track waiting/);
    await app.sees(/^1 copy on your computer/);
    await waitFor(() => expect([app.stored('removals'), app.stored('playlists')[0].trackIds.length]).toEqual([[], 2]));
    await restoresAndFindsItsFiles();
});

test('format 3 keeps its lists, its files are read again at launch, and its trash restores', async () => {
    await install(3);
    await app.launch();
    await waitFor(() => expect(openedEngine().catalog.localTracks().filter(isFromOlderFormat)).toEqual([]));
    await app.goTo('Playlists');
    for (const text of [/^1 copy on your computer/, /^1 track waiting/]) await app.sees(text);
    await restoresAndFindsItsFiles();
});

test('format 4 keeps its review, its preference and its lists, and its trash restores', async () => {
    await install(4);
    await app.launch();
    await app.goTo('Duplicates');
    for (const text of ['Nothing is left to review here.', /keeper by your choice/]) await app.sees(text);
    await app.goTo('Playlists');
    for (const text of [/^1 copy on your computer/, /^1 track waiting/]) await app.sees(text);
    await restoresAndFindsItsFiles();
});
