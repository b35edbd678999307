// Plays a scenario with each kind of fault at each of its file and database calls, and checks the purge's promises.
import fs from 'node:fs';
import path from 'node:path';
import { mp3File } from './audioBytes';
import { FaultInjector, FAULTS } from './faults';
import { readDisk, saveLibrary } from './savedLibrary';
import { SONG_TAGS } from './songs';
import { nameOf, TestLibrary } from './testLibrary';

/** Copies of one song with one size, which the test can tell apart by a tag that doesn't matter. */
export const copyOfSong = (digit) => mp3File({ ...SONG_TAGS, seconds: 2, kbps: 32, genre: `Folk ${digit}` });

export const libraryOf = (...names) =>
    TestLibrary.with(Object.fromEntries(names.map((name, index) => [name, copyOfSong(index)])));

/** Without the folder of its own that each of the app's copies has. */
const shortNameOf = (track) => (track.rootId === 'music' ? `app/${path.basename(track.filePath)}` : nameOf(track));

const bytesAt = (file) => (fs.existsSync(file) ? fs.readFileSync(file, 'latin1') : null);

const fileOf = (library, { rootId, filePath }) =>
    rootId === 'music' ? path.join(library.home, 'music', filePath) : library.at(filePath);

/** The bytes that each local track and each trash entry has now, by track id. */
const bytesByTrack = (library) =>
    new Map([
        ...library.engine.catalog.localTracks().map((track) => [track.id, bytesAt(fileOf(library, track))]),
        ...library.all('trash').map(({ id, track }) => [track.id, bytesAt(path.join(library.home, 'trash', id))]),
    ]);

const queuedIn = (library) =>
    library
        .all('playlists')
        .flatMap(({ kind, trackIds, keeperIds }) =>
            kind === 'cloudPurge'
                ? trackIds.map((id) => ({ track: library.engine.catalog.get('tracks', id), keeperId: keeperIds[id] }))
                : [],
        );

/** What the user could see, with its empty lists left out. */
const stateOf = (library) => {
    const names = (holders) => holders.map(({ track }) => shortNameOf(track)).sort();
    const tracks = library.all('tracks');
    const paths = [...readDisk(library.home, ['songs', 'music']).keys()];
    const state = {
        records: tracks.map(shortNameOf).sort(),
        lost: tracks.filter(({ status, onComputer }) => status === 'dead' && !onComputer).map(shortNameOf),
        files: paths.map((name) => name.replace(/^songs\//, '').replace(/^music\/\w+/, 'app')).sort(),
        trash: names(library.all('trash')),
        queued: names(queuedIn(library)),
        toDelete: names(library.all('musicDeletions')),
    };
    return Object.fromEntries(Object.entries(state).filter(([, list]) => list.length > 0));
};

const observe = (library) => ({
    bytes: bytesByTrack(library),
    tracks: library.all('tracks'),
    onDisk: new Set([...readDisk(library.home).values()].map((content) => content.toString('latin1'))),
    places: library.all('playlists').flatMap(({ kind, trackIds }) => (kind === 'user' ? trackIds : [])),
    listedIds: library.all('musicDeletions').map(({ id }) => id),
});

/** The promises that the library breaks, given how it was before the scenario and after a run without a fault. */
const brokenPromises = (library, before, after) => {
    const { catalog } = library.engine;
    const now = observe(library);
    const broken = [];
    const promise = (holds, text) => holds || broken.push(text);

    for (const bytes of before.onDisk) promise(now.onDisk.has(bytes) || !after.onDisk.has(bytes), 'No file is lost');
    for (const bytes of now.onDisk) promise(before.onDisk.has(bytes), 'No part of a file is left behind');
    for (const [id, bytes] of now.bytes) {
        promise(bytes !== null && bytes === (before.bytes.get(id) ?? bytes), 'Each track and entry has its own file');
    }
    for (const id of before.bytes.keys()) {
        promise(now.bytes.has(id) || !after.bytes.has(id), 'A file is in the library or in the trash');
    }
    for (const { id } of before.tracks) {
        const remains = after.tracks.some((track) => track.id === id);
        promise(catalog.get('tracks', id) || !remains, 'A track that stays is still there');
        if (after.listedIds.includes(id)) {
            promise(!catalog.get('tracks', id) === now.listedIds.includes(id), 'A removed entry is listed for Music');
        }
    }
    for (const { state, track } of library.all('trash')) {
        promise(state === 'trashed' && !catalog.get('tracks', track.id), 'Every move is finished');
    }
    promise(readDisk(library.home, ['trash']).size === library.all('trash').length, 'The trash shows all its files');
    promise(catalog.tracksOf(now.places).length === before.places.length, 'A playlist keeps all its places');
    const listed = [...queuedIn(library), ...library.all('musicDeletions')];
    for (const { keeperId } of listed) {
        const keeper = catalog.get('tracks', keeperId);
        const plays = keeper && (keeper.status !== 'dead' || keeper.onComputer);
        promise(plays && !listed.some(({ track }) => track.id === keeperId), 'A list to delete spares a keeper');
    }
    return broken;
};

/**
 * A scenario has:
 * - `build`, which gives the library as it is at the start;
 * - `act`, what the user does. Without it, the launch itself meets the faults;
 * - `retry`, what the user does after the relaunch, if it is not the same again;
 * - `ends`, the state that it leaves, with or without a fault on the way;
 * - `adapt`, if the files behave otherwise than Node's.
 */
const meetEveryFault = async ({ build, act, retry = act, ends, adapt = (adapter) => adapter }) => {
    const library = await build();
    await library.engine.searching.regrouped();
    const rewind = await saveLibrary(library);
    await library.open();
    const before = observe(library);

    const play = async (fault, at) => {
        await library.engine.searching.regrouped();
        await rewind();
        const injector = new FaultInjector(library, fault, at);
        injector.armed = !act;
        const session = async () => {
            await library.open((adapter) => injector.wrap(adapt(adapter)));
            if (!act) return library.commands.runLaunchChecks();
            await library.engine.searching.regrouped();
            injector.armed = true;
            await act(library);
        };
        await session().catch((error) => {
            if (!injector.struck) throw error;
        });
        await library.engine.searching.regrouped();
        injector.killed = true;
        // SQLite drops a transaction that its process left open.
        await library.sql.exec('ROLLBACK').catch(() => undefined);
        await library.launch(adapt);
        return injector;
    };

    const { calls } = await play();
    expect(stateOf(library)).toEqual(ends);
    const after = observe(library);
    let cases = 0;
    for (const [at, call] of calls.entries()) {
        for (const fault of FAULTS) {
            const where = `${fault} at call ${at} (${call})`;
            const { struck } = await play(fault, at);
            const broken = brokenPromises(library, before, after);
            await retry?.(library);
            expect({ where, struck, broken, ends: stateOf(library) }).toEqual({
                where,
                struck: true,
                broken: [],
                ends,
            });
            cases++;
        }
    }
    return cases;
};

/** Makes a test of each scenario. With COUNT_CASES set, each prints how many interrupted runs it made. */
export const testInterruptions = (scenarios) =>
    test.each(Object.entries(scenarios))('%s survives every fault at every step', async (name, scenario) => {
        const cases = await meetEveryFault(scenario);
        expect(cases).toBeGreaterThan(0);
        if (process.env.COUNT_CASES) process.stdout.write(`${cases} cases: ${name}\n`);
    });
