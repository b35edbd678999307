// The whole trip through a small model of Music: import both playlists, delete, export, import here, purge again.
import { ourPlaylistName } from '../../../src/formats/m3u';
import { DEFAULT_RULES } from '../../../src/types/search';
import { TestLibrary } from '../../support/testLibrary';

const TITLES = ['Tide', 'Ebbs', 'Salt'];
const entry = (title, copy) => ({ title, cloudId: title + copy, filePath: `/Music/${title}${copy}.mp3` });
const on = (date) => ({ libraryId: 'L', whole: true, date: `${date}T10:00:00Z` });

class Music {
    entries = TITLES.flatMap((title) => [entry(title, ''), entry(title, ' 1')]);
    /** Each playlist's paths, by its name. */
    playlists = {};
    exports = 0;

    deleteFromLibrary(paths) {
        this.entries = this.entries.filter(({ filePath }) => !paths.includes(filePath));
    }

    exportTo(library) {
        const listsWith = (file) => Object.keys(this.playlists).filter((name) => this.playlists[name].includes(file));
        const entries = this.entries.map((one) => ({ ...one, musicPlaylistIds: listsWith(one.filePath) }));
        return library.importExport(entries, { ...on(`2026-03-0${++this.exports}`), playlistName: (name) => name });
    }
}

/** Purges, and imports both playlists into Music, which names each after its file. Gives the paths to delete. */
const purgeAndSend = async (library, music, rename) => {
    await library.purge();
    for (const kind of ['keepers', 'toDelete']) {
        music.playlists[rename(ourPlaylistName(kind, new Date(2026, 2, music.exports)))] = await library.musicPaths(
            kind,
            'L',
        );
    }
    return library.musicPaths('toDelete', 'L');
};

test.each([
    [0, (name) => name],
    [1, (name) => `${name} 1`],
    [2, (name) => `${name.replaceAll(' ', '_')}.m3u8`],
    [3, (name) => name],
])(
    'after %d of 3 copies are deleted in Music, the rest come back and a second trip ends the job',
    async (count, rename) => {
        const [library, music] = [await TestLibrary.with([]), new Music()];
        await music.exportTo(library);
        await library.search({}, DEFAULT_RULES);
        const listed = await purgeAndSend(library, music, rename);
        music.deleteFromLibrary(listed.slice(0, count));
        expect(await music.exportTo(library)).toMatchObject({
            gone: count,
            returned: 3 - count,
            added: 3 - count,
            lost: 0,
        });
        expect(library.all('musicDeletions')).toEqual([]);

        const rest = await purgeAndSend(library, music, rename);
        expect(rest).toEqual(listed.slice(count));
        music.deleteFromLibrary(rest);
        await music.exportTo(library);
        expect([music.entries.map(({ cloudId }) => cloudId), library.remains.records]).toEqual([TITLES, TITLES]);
        expect(library.all('musicDeletions')).toEqual([]);
    },
);

test('a playlist that the owner called "Keepers" is their own', async () => {
    const [library, music] = [await TestLibrary.with([]), new Music()];
    music.playlists.Keepers = ['/Music/Tide 1.mp3'];
    await music.exportTo(library);
    await library.search();
    expect((await library.fates())['Tide 1']).toBe('inMusicPlaylist');
});

describe('a Date in the future', () => {
    const [A, B] = [entry('A', ''), entry('B', '')];
    const now = () => ({ ...on(''), date: new Date().toISOString() });

    test('counts as the time of its import', async () => {
        const library = await TestLibrary.with([]);
        await library.importExport([A], on('2999-01-01'));
        expect(await library.importExport([B], on('2020-01-01'))).toMatchObject({ newerExport: 'imported' });
        expect(await library.importExport([B], now())).toMatchObject({ added: 1, lost: 1 });
    });

    test('that an older release stored blocks nothing', async () => {
        const library = await TestLibrary.with([]);
        await library.importExport([A], on('2020-01-01'));
        const future = (collection) => library.all(collection).map((record) => ({ ...record, exportedAt: 9e10 }));
        await library.engine.catalog.commit(() => ({
            put: { tracks: future('tracks'), musicLibraries: future('musicLibraries') },
        }));
        expect(await library.importExport([B], on('2021-01-01'))).toMatchObject({ added: 1, lost: 1 });
    });
});

test('after a cancelled import, an older export is refused because the newer one is unfinished', async () => {
    const library = await TestLibrary.with([]);
    await library.importExport([entry('B', '')], on('2026-02-01'));
    const { operations } = library.engine;
    const stop = operations.state.subscribe(
        ({ current }) => current.label === 'Adding tracks' && current.state === 'running' && operations.cancel(),
    );
    expect(await library.importExport([entry('A', '')], on('2026-03-02'))).toMatchObject({ added: 0 });
    stop();
    const older = () => library.importExport([entry('A', '')], on('2026-03-01'));
    expect(await older()).toMatchObject({ newerExport: 'unfinished' });
    await library.importExport([entry('A', '')], on('2026-03-02'));
    expect(await older()).toMatchObject({ newerExport: 'imported' });
});
