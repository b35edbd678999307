// Two entries can name one file. However far an import got, no plan or list may give that file up.
import { removalOf } from '../../../src/services/catalog/removal';
import { FaultInjector, FAULTS } from '../../support/faults';
import { saveLibrary } from '../../support/savedLibrary';
import { TestLibrary } from '../../support/testLibrary';

const KEEPER = { cloudId: 'K', filePath: '/Music/Band/First/Song.mp3', sizeBytes: 5000, playCount: 9 };
const copyAt = (filePath) => ({ cloudId: 'C', filePath, sizeBytes: 5000 });
const ELSEWHERE = copyAt('/Music/Copy.mp3');
const SHARERS = {
    samePath: copyAt('/music/band/first/song.mp3'),
    otherVolume: copyAt('/Volumes/Disk/Band/First/Song.mp3'),
};
const on = (day, fields) => ({ libraryId: 'L', whole: true, date: `2026-03-0${day}T10:00:00Z`, ...fields });
const KINDS = {
    'a whole export': {},
    "a playlist's export": { whole: false },
    'an export without a library id': { libraryId: undefined },
};

const goingPaths = async (library) =>
    (await library.plan()).groups.flatMap(({ going }) => going.map(({ track }) => track.filePath));

/** Calls `check` after each kind of fault at each database write of `act`, before and after a relaunch. */
const afterEveryFault = async (library, act, check) => {
    await library.search();
    const rewind = await saveLibrary(library);
    const play = async (fault, at) => {
        await library.engine.searching.regrouped();
        await rewind();
        const injector = new FaultInjector(library, fault, at);
        await library.open(injector.wrap);
        await library.engine.searching.regrouped();
        injector.armed = true;
        await act().catch((error) => {
            if (!injector.struck) throw error;
        });
        await library.engine.searching.regrouped();
        injector.armed = false;
        if (!injector.killed) await check(`${fault} at call ${at}`);
        injector.killed = true;
        await library.sql.exec('ROLLBACK').catch(() => undefined);
        await library.open();
        await check(`${fault} at call ${at}, before the launch checks`);
        await library.commands.runLaunchChecks();
        await check(`${fault} at call ${at}, after the launch checks`);
        return injector.calls;
    };
    for (const [at, call] of (await play()).entries()) {
        if (call === 'exec' || call === 'run') for (const fault of FAULTS) await play(fault, at);
    }
};

describe.each(Object.entries(SHARERS))('a copy that stays for %s', (reason, copy) => {
    test.each([
        ...Object.entries(KINDS).map(([kind, fields]) => [`${kind} adds both`, [], fields]),
        ['an export adds it', [KEEPER], { whole: false }],
        ['an export adds its keeper', [copy], { whole: false }],
        ['an export moves it there', [KEEPER, ELSEWHERE], {}],
        ['an export moves its keeper there', [{ ...KEEPER, filePath: '/Music/Old.mp3' }, copy], {}],
    ])('is in no plan after any fault, when %s', async (_, before, fields) => {
        const library = await TestLibrary.with([]);
        await library.importExport(before, on(1, fields));
        const act = () => library.importExport([KEEPER, copy], on(2, fields));
        await afterEveryFault(library, act, async (where) => {
            const isShared = library.track('K')?.filePath === KEEPER.filePath;
            const wrong = isShared ? (await goingPaths(library)).filter((path) => path === copy.filePath) : [];
            expect({ where, wrong }).toEqual({ where, wrong: [] });
        });
        await act();
        expect(await library.fates()).toEqual({ K: 'keeper', C: reason });
    });

    test('can go once an export has moved it away, and a path that only changes case shares nothing', async () => {
        const library = await TestLibrary.with([]);
        await library.importExport([KEEPER, copy], on(1));
        await library.search();
        for (const filePath of [ELSEWHERE.filePath, ELSEWHERE.filePath.toUpperCase()]) {
            await library.importExport([KEEPER, copyAt(filePath)], on(2));
            expect(await goingPaths(library)).toEqual([filePath]);
        }
    });

    describe('whose count format 3 left undone', () => {
        const uncounted = async (fields, unfinished) => {
            const library = await TestLibrary.with([]);
            await library.importExport([KEEPER, copy], on(1, fields));
            const edited = (collection, edit) => library.all(collection).map((record) => ({ ...record, ...edit }));
            await library.engine.catalog.commit(() => ({
                put: {
                    tracks: edited('tracks', { samePathCount: 0, aliasCount: 0, readByFormat: 3 }),
                    musicLibraries: edited('musicLibraries', { unfinished }),
                },
            }));
            await library.search();
            return library;
        };

        test.each([
            ['a whole export', {}, true],
            ["a playlist's export", { whole: false }, false],
            ['an undated export without a library id', { libraryId: undefined, date: undefined }, false],
        ])('stays after a launch, for %s', async (_, fields, unfinished) => {
            const library = await uncounted(fields, unfinished);
            await library.launch();
            expect(await library.fates()).toEqual({ K: 'keeper', C: reason });
        });

        test('is not purged if the launch could not finish the count', async () => {
            const library = await uncounted({ whole: false }, false);
            expect(await library.purge()).toMatchObject({ removed: 0, skipped: ['libraryChanged'] });
        });

        test('leaves the list to delete, which keeps its other copies', async () => {
            const library = await uncounted({ whole: false }, false);
            const other = { ...library.track('C'), id: 'other', importOrder: 9, filePath: '/Music/Other.mp3' };
            await library.engine.catalog.commit(() => ({ put: { tracks: [other] } }));
            const { catalog } = library.engine;
            const purged = [library.track('C').id, other.id].map((id) => ({ id, keeperId: library.track('K').id }));
            await catalog.commit(() => removalOf(catalog, purged));
            expect(await library.musicPaths('toDelete', 'L')).toEqual([copy.filePath, other.filePath]);
            await library.launch();
            expect(await library.musicPaths('toDelete', 'L')).toEqual([other.filePath]);
        });

        test('is not looked for where a whole export was imported to its end', async () => {
            const library = await uncounted({}, false);
            await library.launch();
            expect(library.track('C')).toMatchObject({ samePathCount: 0, aliasCount: 0 });
        });
    });
});
