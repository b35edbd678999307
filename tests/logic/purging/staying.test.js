// Copies that a search groups, but that must not be purged or listed.
import fs from 'node:fs';
import path from 'node:path';
import { fileRefAt, folderAt } from '../../../scripts/node/nodeFiles';
import { ALL_GROUPS } from '../../../src/dedupe/views/groupView';
import { DEFAULT_RULES } from '../../../src/types/search';
import { mp3File } from '../../support/audioBytes';
import { entryMakers, TAGS } from '../../support/entries';
import { tallyOf, TestLibrary } from '../../support/testLibrary';

const SAMPLES = path.resolve('../shared/samples');
const { entry, cloud } = entryMakers(3000);
const song = (fields) => mp3File({ ...TAGS, kbps: 32, ...fields });

const detailsOf = async (library) => (await tallyOf(library.commands.exportDuplicates('details', ALL_GROUPS))).text;

const searchedSample = async (name) => {
    const library = await TestLibrary.with([]);
    const [{ commands }, file] = [library, path.join(SAMPLES, name)];
    await tallyOf(
        name.endsWith('.xml')
            ? commands.importExport({ open: async () => fileRefAt(file) })
            : commands.importFolder(folderAt(file)),
    );
    await library.search({}, DEFAULT_RULES);
    return library;
};

(fs.existsSync(`${SAMPLES}/must-stay`) ? describe : describe.skip)('the samples', () => {
    test('each that must stay is imported, and does not go', async () => {
        const expected = JSON.parse(fs.readFileSync(`${SAMPLES}/must-stay/expected.json`));
        for (const [name, { mustStay }] of Object.entries(expected)) {
            const library = await searchedSample(`must-stay/${name}`);
            const fates = await library.fates();
            const stays = (one) =>
                library.remains.records.some((record) => `/${record}`.endsWith(one) && fates[record] !== 'goes');
            expect([name, mustStay.filter(stays)]).toEqual([name, mustStay]);
        }
    });

    test('a 3-star copy stays beside an unrated keeper', async () => {
        const library = await searchedSample('exports/win-itunes11-large.xml');
        expect(Object.values(await library.fates())).toEqual(['rated', 'keeper']);
    });

    test('real copies of a podcast go', async () => {
        const library = await searchedSample('exports/mac-itunes12-py4e.xml');
        expect(await library.purge()).toMatchObject({ removed: 23 });
    });
});

test.each([1, 2])(
    'a book on 10 CDs without disc tags, with %d copies of each, ends with its 200 tracks',
    async (copies) => {
        const files = {};
        for (let index = 0; index < 200 * copies; index++) {
            const recording = index % 200;
            const title = `Track ${String(1 + (recording % 20)).padStart(2, '0')}`;
            files[`CD${Math.floor(index / 20)}/${title}.mp3`] = song({ title, recording, seconds: 0.5 });
        }
        const library = await TestLibrary.with(files);
        await library.search({}, DEFAULT_RULES);
        await library.purge();
        await library.emptyTrash();
        const { files: left, trash } = library.remains;
        expect([left.length, new Set(left.map((name) => files[name].toString('latin1'))).size, trash]).toEqual([
            200, 200, 0,
        ]);
    },
);

describe('two identical files beside an entry that is the keeper', () => {
    const searched = async () => {
        const library = await TestLibrary.with({ 'a.mp3': song(), 'b.mp3': song() });
        await library.importEntries(entry('E', { bitRateKbps: 320 }));
        await library.commands.createPlaylist('Mix', library.idsOf('b.mp3'));
        await library.search({}, DEFAULT_RULES);
        return library;
    };

    test('end as one, which is named and takes the place of the other', async () => {
        const library = await searched();
        expect(await detailsOf(library)).toMatch(/DUP,"?Goes for [^,]*a\.mp3/);
        await library.purge();
        await library.emptyTrash();
        expect(library.remains).toEqual({ records: ['a.mp3', 'E'], files: ['a.mp3'], trash: 0 });
        expect(library.all('playlists')[0].trackIds).toEqual(library.idsOf('a.mp3'));
    });

    test('are skipped if the one that stays has gone since the plan', async () => {
        const library = await searched();
        fs.rmSync(library.at('a.mp3'));
        expect(await library.purge()).toMatchObject({ removed: 0, skipped: ['keeperMissing'] });
    });
});

describe('bins', () => {
    test.each(['$RECYCLE.BIN/S-1', '$Recycle.Bin', 'deep/#recycle', '@eaDir', 'LOST.DIR'])(
        '%s is not imported',
        async (bin) => {
            const library = await TestLibrary.with([`${bin}/a.mp3`, 'Recycled/a.mp3']);
            await library.importEntries({ cloudId: 'E', filePath: library.at(`${bin}/a.mp3`) });
            expect(library.all('tracks')).toMatchObject([
                { filePath: 'Recycled/a.mp3' },
                { status: 'dead', onComputer: false },
            ]);
        },
    );

    test('a file that an older release imported from one is lost, so its twin in the trash is held', async () => {
        const library = await TestLibrary.with(['a.mp3', 'b.mp3']);
        await library.search();
        await library.purge();
        library.write('#recycle/a.mp3');
        const known = { ...library.track('a.mp3'), filePath: '#recycle/a.mp3', readByFormat: 2 };
        await library.engine.catalog.commit(() => ({ put: { tracks: [known] } }));
        await library.launchAfter(31);
        expect([library.all('tracks')[0].status, library.remains.trash]).toEqual(['dead', 1]);
    });
});

describe('a file on a computer that something else needs', () => {
    const [X, Y] = [entry('X', { playCount: 9 }), entry('Y')];
    const whole = (libraryId) => ({ libraryId, whole: true });
    const fateOfY = async (library) => {
        await library.search();
        return Object.values(await library.fates()).find((fate) => fate !== 'keeper');
    };

    test.each([
        ['L', 'M', 'Z'],
        ['M', 'L', 'Z'],
        ['L', 'M', 'Y'],
        ['M', 'L', 'Y'],
    ])('stays when %s and then %s use it, and M calls it %s', async (first, second, cloudId) => {
        const library = await TestLibrary.with([]);
        const entries = { L: [X, Y], M: [{ ...Y, cloudId }] };
        for (const id of [first, second, first]) await library.importExport(entries[id], whole(id));
        expect(await fateOfY(library)).toBe('samePath');
    });

    test('stays after a killed import, even from a purge that starts during the launch checks', async () => {
        const library = await TestLibrary.with({ 'other.mp3': song({ title: 'Unrelated' }) });
        await library.importExport([X, Y], whole('L'));
        await library.importExport(
            [{ ...Y, cloudId: 'Z', title: 'Other', filePath: Y.filePath.toUpperCase() }],
            whole('M'),
        );
        await library.search();
        await library.engine.catalog.commit(() => ({
            put: {
                tracks: library.all('tracks').map((track) => ({ ...track, samePathCount: 0 })),
                musicLibraries: library.all('musicLibraries').map((record) => ({ ...record, unfinished: true })),
            },
        }));
        expect((await library.fates()).Y).toBe('goes');

        let [plan, purging] = [null, null];
        const purgeMeanwhile = (files) => ({
            ...files,
            canRead: (uri) => {
                if (plan) purging ??= library.purge({ plan });
                return files.canRead(uri);
            },
        });
        await library.open((adapter) => (adapter.canRead ? purgeMeanwhile(adapter) : adapter));
        plan = await library.plan();
        await library.commands.runLaunchChecks();
        expect(await purging).toMatchObject({ state: 'done', removed: 0 });
        expect(library.all('musicDeletions')).toEqual([]);
    });

    test.each([
        ['/Volumes/NAS/Band/First/Tide.mp3', 9, 'otherVolume'],
        ['/Volumes/NAS/Band/First/Tide.mp3', 10, 'goes'],
        ['/Volumes/Disk/Old/Band/First/Tide.mp3', 9, 'goes'],
    ])('beside an entry at %s of %s bytes: %s', async (filePath, sizeBytes, fate) => {
        const library = await TestLibrary.with([]);
        const copy = { ...Y, filePath: '/Volumes/Disk/Band/First/Tide.mp3', sizeBytes: 9 };
        await library.importEntries(X, copy, entry('Z', { title: 'Other', filePath, sizeBytes }));
        expect(await fateOfY(library)).toBe(fate);
    });

    test('stays while one of two other libraries still uses it', async () => {
        const library = await TestLibrary.with([]);
        await library.importExport([X, Y], whole('L'));
        for (const id of ['M', 'N']) await library.importExport([{ ...Y, cloudId: id }], whole(id));
        await library.importExport([], whole('M'));
        expect(await fateOfY(library)).toBe('samePath');
    });

    test('leaves the list to delete when a new entry has its path, even at another size', async () => {
        const library = await TestLibrary.with([]);
        await library.importEntries(X, Y);
        await library.search();
        await library.purge();
        expect(await library.musicPaths('toDelete')).toEqual([Y.filePath]);
        await library.importEntries({ ...Y, cloudId: 'Z', title: 'Other', sizeBytes: 77 });
        expect(await library.musicPaths('toDelete')).toEqual([]);
    });

    test('can go once the other library no longer uses it', async () => {
        const library = await TestLibrary.with([]);
        await library.importExport([X, Y], whole('L'));
        await library.importExport([{ ...Y, cloudId: 'Z' }], whole('M'));
        await library.importExport([], { libraryId: 'M' });
        expect(await fateOfY(library)).toBe('samePath');
        await library.importExport([], whole('M'));
        expect(await fateOfY(library)).toBe('goes');
    });

    test.each([
        [{ title: 'Hidden track' }, 'samePath'],
        [{ musicPlaylistIds: ['P'] }, 'inMusicPlaylist'],
        [{ loved: true }, 'rated'],
        [{ title: 'TIDE' }, 'goes'],
    ])('with a second entry for its path that has %j: %s', async (fields, fate) => {
        const library = await TestLibrary.with([]);
        for (let imports = 0; imports < 2; imports++) {
            await library.importExport([X, Y, { ...Y, cloudId: 'Z', ...fields }], whole('L'));
            expect(await fateOfY(library)).toBe(fate);
        }
    });

    test('leaves the list when an entry on another volume may be the same file', async () => {
        const at = (cloudId, root) => entry(cloudId, { filePath: `${root}/Band/First/Tide.mp3`, sizeBytes: 9 });
        const library = await TestLibrary.with([]);
        await library.importExport([X, at('Y', '/M:')], whole('L'));
        await library.search();
        await library.purge();
        expect(library.all('musicDeletions')).toHaveLength(1);
        await library.importExport([at('Z', '//nas/music')], whole('M'));
        expect(library.all('musicDeletions')).toEqual([]);
    });
});

test('the default rules keep the twin that is in a playlist, and a reason names the playlist', async () => {
    const library = await TestLibrary.with([]);
    await library.importEntries(entry('X', { playCount: 9 }), entry('Y', { musicPlaylistIds: ['P'] }));
    await library.search({}, DEFAULT_RULES);
    expect(await library.fates()).toEqual({ X: 'goes', Y: 'keeper' });
    await library.star('X');
    await library.launch();
    expect(await detailsOf(library)).toContain('Playlist P');
});

test('Keep too lasts through a new search, until it is tapped again', async () => {
    const library = await TestLibrary.with(['a.mp3', 'b.mp3']);
    await library.search();
    await library.turnRound('b.mp3');
    await library.search({ criteria: ['title'] });
    expect((await library.fates())['b.mp3']).toBe('keptToo');
    await library.turnRound('b.mp3');
    expect((await library.fates())['b.mp3']).toBe('goes');
});

describe.each([
    ['deleted', (file) => fs.rmSync(file)],
    ['zeroed', (file) => fs.writeFileSync(file, Buffer.from(song()).fill(0, 500))],
])("once a keeper's file is %s, the copy in the cloud is not DUP", (_, spoil) => {
    const searched = async (...names) => {
        const library = await TestLibrary.with(Object.fromEntries(names.map((name) => [name, song()])));
        await library.importEntries(cloud('C'));
        await library.search();
        return library;
    };

    test('in the list of duplicates, where the next keeper is checked too', async () => {
        const library = await searched('a.mp3', 'b.mp3');
        for (const name of ['a.mp3', 'b.mp3']) spoil(library.at(name));
        expect((await library.marks()).at(-1)).toBe('KEEP');
    });

    test('there, although it was queued', async () => {
        const library = await searched('a.mp3');
        await library.purge();
        spoil(library.at('a.mp3'));
        expect((await library.marks()).at(-1)).toBe('KEEP');
    });

    test("in the purge summary's list", async () => {
        const library = await searched('a.mp3');
        const plan = await library.plan();
        const summary = await tallyOf(library.commands.purge(plan, true));
        const marks = async () =>
            (await tallyOf(library.commands.exportPurged('text', plan, summary))).text.match(/KEEP|DUP/g);
        expect(await marks()).toEqual(['KEEP', 'DUP']);
        spoil(library.at('a.mp3'));
        expect(await marks()).toEqual(['KEEP', 'KEEP']);
    });
});

describe('a cloud copy that was queued despite a playlist', () => {
    const [K, C] = [cloud('K', { playCount: 9 }), cloud('C', { musicPlaylistIds: ['P'] })];

    test.each([
        [1, { trackNumber: 4 }, 3],
        [1, { title: 'TIDE' }, 3],
        [0, { durationMs: 4000 }, 3],
        [0, { loved: true }, 3],
        [0, { musicPlaylistIds: ['P', 'Q'] }, 3],
        [0, {}, 2],
    ])(
        'leaves %d queued after an export gives it %j, if format %d had read it',
        async (count, fields, readByFormat) => {
            const library = await TestLibrary.with([]);
            await library.importEntries(K, C);
            await library.search();
            await library.turnRound('C');
            await library.purge();
            await library.engine.catalog.commit(() => ({ put: { tracks: [{ ...library.track('C'), readByFormat }] } }));
            await library.importEntries(K, { ...C, ...fields });
            expect(library.all('playlists')[0].trackIds).toHaveLength(count);
        },
    );
});
