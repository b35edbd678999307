// Newer exports, and the lists that tell the user what to delete in Music.
import { Parser } from 'm3u8-parser';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { fileRefAt } from '../../../scripts/node/nodeFiles';
import { tallyOf, TestLibrary } from '../../support/testLibrary';

const entry = (cloudId, fields) => ({ cloudId, filePath: `/Music/${cloudId}.mp3`, ...fields });
const [X, Y] = [entry('X', { playCount: 9 }), entry('Y')];
const on = (day, fields) => ({ libraryId: 'L', whole: true, date: `2026-03-0${day}T10:00:00Z`, ...fields });

const imported = async (...entries) => {
    const library = await TestLibrary.with([]);
    await library.importExport(entries, on(2));
    await library.search();
    return library;
};
const purged = async (...entries) => {
    const library = await imported(...entries);
    await library.purge();
    return library;
};
const lists = async (library) => [await library.musicPaths('toDelete', 'L'), await library.musicPaths('keepers', 'L')];

describe('a newer export', () => {
    test('that lacks X makes X lost, and Y the keeper', async () => {
        const library = await imported(X, Y);
        expect(await library.importExport([Y], on(3))).toMatchObject({ added: 0, skipped: 1, lost: 1 });
        expect(await library.fates()).toEqual({ X: 'goes', Y: 'keeper' });
        await library.purge();
        expect([library.remains.records, await lists(library)]).toEqual([['Y'], [[], []]]);
    });

    test.each([
        ['of one playlist', on(3, { whole: false })],
        ['of another library', on(3, { libraryId: 'M' })],
        ['without a library id', on(3, { libraryId: undefined })],
    ])('%s makes nothing lost', async (_, options) => {
        const library = await imported(X, Y);
        await library.importExport([entry('Z', { title: 'Other' })], options);
        expect(library.all('tracks').map(({ onComputer }) => onComputer)).toEqual([true, true, true]);
    });

    test.each([
        ['is older than the playlist that gave the entry', on(3, { whole: false }), on(2), false],
        ['is undated, as the entry was', on(2, { date: undefined }), on(2, { date: undefined }), true],
        [
            'has no library id, as the entry had none',
            on(2, { libraryId: undefined }),
            on(3, { libraryId: undefined }),
            false,
        ],
    ])(
        'that lacks an entry makes it lost only if it is known to be newer or neither is dated: one that %s',
        async (_, first, second, isLost) => {
            const library = await TestLibrary.with([]);
            await library.importExport([X, Y], first);
            await library.importExport([Y], second);
            expect(library.track('X').onComputer).toBe(!isLost);
        },
    );

    test('makes no entry lost that it holds but that fails to be read', async () => {
        const library = await imported(X, Y);
        const file = path.join(library.home, 'Library.xml');
        const newer = fs.readFileSync(file, 'utf8').replace('03-02', '03-03').replace('Tête', 'T\0');
        fs.writeFileSync(
            file,
            Buffer.from(newer).map((byte) => byte || 0xff),
        );
        const tally = await tallyOf(library.commands.importExport({ open: async () => fileRefAt(file) }));
        expect([tally.failures.length, tally.lost]).toEqual([1, 0]);
    });

    test('leaves a file in a picked folder to that folder, wherever the computer has it and if it has none', async () => {
        const library = await TestLibrary.with(['a.mp3']);
        library.write('b.mp3');
        await library.importExport([{ ...X, filePath: library.at('b.mp3') }], on(2));
        await library.importExport([X], on(3));
        await library.importExport([Y], on(4));
        expect(library.track('X')).toMatchObject({ status: 'local', filePath: 'b.mp3' });
    });

    test('of one playlist is not undone by an older one, and the same one again writes nothing', async () => {
        const library = await imported(X);
        const newer = [{ ...X, title: 'New', musicPlaylistIds: ['P'], dateAdded: '2001-01-01T00:00:00.000Z' }];
        await library.importExport(newer, on(4, { whole: false }));
        const before = library.all('tracks');
        await library.importExport([X], on(3, { whole: false }));
        await library.importExport(newer, on(4, { whole: false }));
        expect(library.all('tracks')).toBe(before);
        expect(before).toMatchObject(newer);
    });

    test.each([[['Q', 'R']], [['P', 'R']], [['P']]])(
        'follows an entry from playlists P and Q to %j',
        async (musicPlaylistIds) => {
            const library = await imported({ ...X, musicPlaylistIds: ['P', 'Q'] });
            await library.importExport([{ ...X, musicPlaylistIds }], on(2));
            expect(library.track('X').musicPlaylistIds).toEqual(musicPlaylistIds);
        },
    );

    test('refreshes a known entry, also under a new id, and keeps its place in the library', async () => {
        const library = await imported(X, Y);
        const ids = library.idsOf('X', 'Y');
        await library.importExport(
            [
                { ...X, title: 'New', playCount: 12 },
                { ...Y, cloudId: 'Y2' },
            ],
            on(3),
        );
        expect(library.idsOf('X', 'Y2')).toEqual(ids);
        expect(library.all('tracks')).toMatchObject([{ title: 'New', playCount: 12 }, { onComputer: true }]);
    });

    test.each([on(1), on(1, { date: undefined }), on(1, { whole: false })])(
        'makes an older one add and change nothing (%j)',
        async (options) => {
            const library = await imported(X);
            const before = library.all('tracks');
            expect(await library.importExport([{ ...X, title: 'Old' }, Y], options)).toMatchObject({
                newerExport: 'imported',
                added: 0,
            });
            expect(library.all('tracks')).toBe(before);
        },
    );

    test.each([on(1), on(1, { whole: false })])(
        'blocks no older one once its tracks are deleted (%j)',
        async (older) => {
            const library = await imported(X, Y);
            await library.importExport([entry('Z')], on(2, { libraryId: 'M' }));
            await library.commands.deleteTracks(library.idsOf('X', 'Y'));
            expect(await library.importExport([X], older)).toMatchObject({ newerExport: null, added: 1 });
            expect(await library.importExport([X], older)).toMatchObject({ newerExport: null, skipped: 1 });
        },
    );

    test('still blocks an older one while only its list to delete remains', async () => {
        const library = await imported(Y);
        await library.importExport([X], on(2, { libraryId: 'M' }));
        await library.turnRound('Y');
        await library.purge();
        expect(library.remains.records).toEqual(['X']);
        expect(await library.importExport([Y], on(1))).toMatchObject({ newerExport: 'imported' });
    });

    test('of one playlist leaves an entry in its other playlists, and a whole one does not', async () => {
        const library = await imported(X, { ...Y, musicPlaylistIds: ['P'] });
        await library.importExport([Y], on(3, { whole: false }));
        expect((await library.fates()).Y).toBe('inMusicPlaylist');
        await library.importExport([X, Y], on(4));
        expect((await library.fates()).Y).toBe('goes');
    });
});

test('an entry whose path is that of a remaining one, but for case, always stays', async () => {
    const library = await imported(
        X,
        Y,
        entry('OTHER', { title: 'Other', filePath: '/music/y.MP3' }),
        entry('Z'),
        entry('z'),
    );
    await library.turnRound('Y');
    expect(await library.fates()).toEqual({ X: 'keeper', Y: 'samePath', Z: 'goes', z: 'goes' });
    await library.turnRound('Z');
    expect(await library.fates()).toMatchObject({ Z: 'keptToo', z: 'samePath' });
});

test('an entry can go again once a newer export lacks the one that shared its path', async () => {
    const library = await imported(X, Y, entry('OTHER', { title: 'Other', filePath: '/music/y.MP3' }));
    await library.importExport([X, Y], on(3));
    expect(await library.fates()).toEqual({ X: 'keeper', Y: 'goes' });
});

describe('the list to delete in Music', () => {
    test("holds what was purged, and the keepers, a queued cloud track's too", async () => {
        const ebb = [entry('E', { title: 'Ebb' }), { cloudId: 'C', title: 'Ebb', status: 'cloud' }];
        const library = await purged(X, Y, ...ebb);
        await library.launch();
        expect(await lists(library)).toEqual([['/Music/Y.mp3'], ['/Music/X.mp3', '/Music/E.mp3']]);
    });

    test('follows a keeper that is purged in its turn', async () => {
        const library = await purged(X, Y);
        await library.importExport([entry('Z', { playCount: 20 })], on(3, { whole: false }));
        await library.purge();
        expect(await lists(library)).toEqual([['/Music/Y.mp3', '/Music/X.mp3'], ['/Music/Z.mp3']]);
    });

    test.each([
        ['an import brings it back', (library) => library.importExport([X, Y], on(2))],
        [
            'it is back at another path',
            (library) => library.importExport([{ ...Y, filePath: '/Y.mp3' }], on(3, { whole: false })),
        ],
        ['another entry has its path', (library) => library.importExport([entry('y')], on(3, { whole: false }))],
        ['a newer export lacks it', (library) => library.importExport([X], on(3))],
        ['its keeper is lost', (library) => library.importExport([entry('Z', { title: 'Other' })], on(3))],
        ['its keeper is deleted', (library) => library.commands.deleteTracks(library.idsOf('X'))],
    ])('loses an entry when %s', async (_, change) => {
        const library = await purged(X, Y);
        await change(library);
        expect(await lists(library)).toEqual([[], []]);
    });

    test.each([
        ['lacks them', [X], on(3), { gone: 2, lost: 1 }],
        ['is of one playlist', [X], on(3, { whole: false }), {}],
        ['is of another library', [entry('Z')], on(3, { libraryId: 'M' }), {}],
        ['has them, but they fail', [X, { ...Y, playCount: -1 }, { cloudId: 'C', playCount: -1 }], on(3), { lost: 1 }],
    ])('counts each copy as gone only once, and only if it is: the export %s', async (_, entries, options, counts) => {
        const library = await purged(X, Y, { cloudId: 'C', status: 'cloud' }, entry('E', { title: 'Ebb' }));
        const none = { gone: 0, lost: 0, returned: 0, stillInCloud: 0 };
        expect(await library.importExport(entries, options)).toMatchObject({ ...none, ...counts });
    });

    test('gains nothing from Delete all', async () => {
        const library = await imported(X, Y);
        await library.commands.deleteDeadTracks(library.idsOf('Y'));
        expect([library.remains.records, await lists(library)]).toEqual([['X'], [[], []]]);
    });

    test('is read by an independent M3U parser, with each path as its computer spells it', async () => {
        const paths = {
            '/Users/sam/Cafe\u0301 #1 + 2.m4a': '/Users/sam/Cafe\u0301 #1 + 2.m4a',
            '/C:/Users/Sam/Été 100%.mp3': 'C:\\Users\\Sam\\Été 100%.mp3',
            '//nas/music/a+b.mp3': '\\\\nas\\music\\a+b.mp3',
            '/Users/sam/two\nlines #2.mp3': 'file:///Users/sam/two%0Alines%20%232.mp3',
        };
        const title = 'Tide\n/Music/X.mp3';
        const library = await purged(
            { ...X, title },
            ...Object.keys(paths).map((filePath, n) => entry(`D${n}`, { title, filePath })),
        );
        const parser = new Parser();
        parser.push((await tallyOf(library.commands.exportMusicPlaylist('L', 'toDelete'))).text);
        parser.end();
        const read = parser.manifest.segments.map(({ uri }) => uri);
        expect(read).toEqual(Object.values(paths));
        expect(fileURLToPath(read[3])).toBe(Object.keys(paths)[3]);
    });
});
