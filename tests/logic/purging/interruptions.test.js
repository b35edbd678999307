import * as fc from 'fast-check';
import fs from 'node:fs';
import path from 'node:path';
import { createPlaylist } from '../../../src/services/playlists';
import { restoreFromTrash } from '../../../src/services/purging/trashRestore';
import { SEED } from '../../support/arbitraries';
import { filesUnder } from '../../support/songs';
import { TestLibrary } from '../../support/testLibrary';

const LEAST_CASES = Number(process.env.INTERRUPTIONS ?? 1200);
const FAULTS = [
    'fail',
    'fail after the effect',
    'full disk',
    'cancel',
    'kill',
    'kill after the effect',
    'kill halfway',
];

/** Each file is its title and number, so that no two are alike. A link to an earlier file is one that a phone can't see. */
const scenarios = fc.record({
    files: fc.array(
        fc.record({ title: fc.constantFrom('A', 'A', 'B'), isLink: fc.constantFrom(false, false, false, true) }),
        {
            minLength: 3,
            maxLength: 5,
        },
    ),
    entries: fc.array(fc.record({ title: fc.constantFrom('A', 'B'), status: fc.constantFrom('cloud', 'dead') }), {
        maxLength: 2,
    }),
    star: fc.nat(),
    actions: fc
        .array(fc.constantFrom('purge', 'restore', 'restore'), { maxLength: 2 })
        .map((rest) => ['purge', ...rest]),
});

const withTitle = (title) => ({ title, artist: 'Band', album: 'First', durationMs: 2000, bitRateKbps: null });

const build = async ({ files, entries, star }) => {
    const library = await new TestLibrary().launch();
    library.engine.tags = { read: async (source) => withTitle(String.fromCharCode((await source.read(0, 1))[0])) };
    files.forEach(({ title }, index) => library.write(`${index}/01.mp3`, `${title} is file ${index}`));
    await library.importFolder();
    files.forEach(({ title, isLink }, index) => {
        const target = files.findIndex((other) => other.title === title);
        if (!isLink || target === index) return;
        fs.rmSync(library.at(`${index}`), { recursive: true });
        fs.symlinkSync(library.at(`${target}`), library.at(`${index}`));
    });
    await library.importEntries(
        ...entries.map((entry, index) => ({ ...withTitle(entry.title), ...entry, cloudId: `C${index}` })),
    );
    await createPlaylist(
        library.engine.catalog,
        'All',
        library.all('tracks').map(({ id }) => id),
    );
    const members = (await library.search()).groups.flatMap((group) => group.members);
    const { cloudId, filePath } = members[star % members.length];
    await library.star(cloudId ?? filePath);
    return library;
};

/** Counts every call to the files and the database once armed, and lets `fault` strike at call number `at`. */
const saboteur = (library, fault, at) => {
    const state = { armed: false, calls: 0, struck: false, killed: false };
    const strike = async (name, args, call) => {
        state.struck = true;
        if (fault === 'cancel') return (library.engine.operations.cancel(), call());
        if (fault.endsWith('effect') && args[0] !== 'COMMIT') await call();
        if (fault === 'kill after the effect' && args[0] === 'COMMIT') await call();
        if (name === 'copy' && (fault === 'kill halfway' || fault === 'full disk')) {
            await call();
            const { root, path: inRoot } = args[1];
            fs.truncateSync(root === 'trash' ? path.join(library.home, root, inRoot) : library.at(inRoot), 4);
        }
        state.killed = fault.startsWith('kill');
        throw new Error(fault === 'full disk' ? 'ENOSPC' : 'I/O error');
    };
    const wrapped =
        (name, method) =>
        async (...args) => {
            // After a kill nothing that the old process tries reaches the disk.
            if (state.killed) throw new Error('Killed');
            return state.armed && state.calls++ === at ? strike(name, args, () => method(...args)) : method(...args);
        };
    const wrap = (adapter) => {
        const methods = { ...adapter, ...(adapter.identify && { identify: async (place) => place.path }) };
        return Object.fromEntries(Object.entries(methods).map(([name, method]) => [name, wrapped(name, method)]));
    };
    return { state, wrap };
};

const contentOf = (file) => (fs.existsSync(file) ? fs.readFileSync(file, 'utf8') : 'missing');
const localTracks = (library) => library.all('tracks').filter(({ source }) => source === 'file');

/** Plays the scenario with one fault, relaunches and checks the promises. Returns how many calls it made. */
const play = async (scenario, fault, at) => {
    const library = await build(scenario);
    const contents = new Map(localTracks(library).map(({ id, filePath }) => [id, contentOf(library.at(filePath))]));
    const keepers = (await library.plan()).groups.map(({ keeper }) => keeper.id);
    const places = library.all('playlists')[0].trackIds.length;
    const { state, wrap } = saboteur(library, fault, at);
    await library.launch(wrap);
    await library.engine.searching.findings();

    state.armed = true;
    for (const action of scenario.actions) {
        const [entry] = library.all('trash');
        const work = action === 'purge' ? library.purge() : entry && restoreFromTrash(library.engine, entry.id);
        await work?.catch(() => undefined);
    }
    await library.engine.searching.findings();
    state.killed = true;
    // SQLite drops a transaction that its process left open.
    await library.sql.exec('ROLLBACK').catch(() => undefined);
    await library.launch();

    const { catalog } = library.engine;
    const everyTrackPlays = () => {
        for (const { id, filePath, status } of localTracks(library)) {
            expect([status, contentOf(library.at(filePath))]).toEqual(['local', contents.get(id)]);
        }
    };
    expect(keepers.filter((id) => !catalog.get('tracks', id))).toEqual([]);
    expect(catalog.tracksOf(library.all('playlists')[0].trackIds)).toHaveLength(places);
    expect(filesUnder(path.join(library.home, 'trash'))).toEqual(
        library
            .all('trash')
            .map(({ id }) => id)
            .sort(),
    );
    everyTrackPlays();

    for (const { id } of library.all('trash')) expect(await restoreFromTrash(library.engine, id)).toBe('restored');
    everyTrackPlays();
    const playable = localTracks(library).map(({ id }) => contents.get(id));
    const onDisk = filesUnder(library.at()).map((name) => contentOf(library.at(name)));
    expect(new Set(onDisk)).toEqual(new Set(contents.values()));
    if (!scenario.files.some(({ isLink }) => isLink)) expect(playable.sort()).toEqual(onDisk.sort());
    await library.sql.close();
    fs.rmSync(library.home, { recursive: true });
    return state;
};

test('after a failure, a cancel or a kill at any step, no keeper is lost and every file is in place or restorable', async () => {
    let cases = 0;
    for (const [number, scenario] of fc.sample(scenarios, { seed: SEED, numRuns: 100 }).entries()) {
        const { calls } = await play(scenario, 'none', -1);
        for (let at = 0; at < calls; at++) {
            // Every step meets three of the faults, and the next scenario's meet three others.
            for (const fault of [0, 1, 2].map((nth) => FAULTS[(3 * number + nth) % FAULTS.length])) {
                const { struck } = await play(scenario, fault, at).catch((error) => {
                    error.message = `${fault} at call ${at} of ${JSON.stringify(scenario)}\n${error.message}`;
                    throw error;
                });
                if (struck) cases++;
            }
        }
        if (cases >= LEAST_CASES) break;
    }
    expect(cases).toBeGreaterThanOrEqual(LEAST_CASES);
}, 600_000);
