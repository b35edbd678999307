import fs from 'node:fs';
import path from 'node:path';
import { SONG } from '../../support/songs';
import { TestLibrary } from '../../support/testLibrary';

const [A, B, C, D] = ['a/01.mp3', 'b/01.mp3', 'c/01.mp3', 'd/01.mp3'];
const cloud = (cloudId, playCount) => ({ cloudId, playCount, status: 'cloud' });
const lost = (cloudId, playCount) => ({ cloudId, playCount });

const searched = async (...names) => {
    const library = await TestLibrary.with(names);
    await library.search();
    return library;
};

describe('choosing what goes', () => {
    test('with trash off, only records go', async () => {
        const library = await searched(A, B);
        expect(await library.purge({ trash: false })).toMatchObject({ removed: 1, trashed: 0 });
        expect(library.remains).toEqual({ records: [A], files: [A, B], trash: 0 });
    });

    test('a lost track loses its record, though it has more plays than the only file', async () => {
        const library = await TestLibrary.with([A]);
        await library.importEntries(lost('LOST', 9));
        await library.search();
        expect(await library.purge()).toMatchObject({ removed: 1, trashed: 0 });
        expect(library.remains).toEqual({ records: [A], files: [A], trash: 0 });
    });

    test('a lost keeper picked by hand displaces only lost tracks', async () => {
        const library = await searched(A);
        await library.importEntries(lost('LOST', 9), lost('OTHER', 0));
        await library.star('LOST');
        await library.purge();
        expect(library.remains).toEqual({ records: [A, 'LOST'], files: [A], trash: 0 });
    });

    test('the only file stays for a cloud keeper, starred or not, until Remove anyway', async () => {
        const library = await searched(A);
        await library.importEntries(cloud('CLOUD', 9));
        await library.star('CLOUD');
        await library.purge();
        expect(library.remains).toEqual({ records: [A, 'CLOUD'], files: [A], trash: 0 });
        await library.turnRound(A);
        await library.purge();
        await library.launchAfter(31);
        expect(library.remains).toEqual({ records: ['CLOUD'], files: [], trash: 1 });
    });

    test("the owner's file stays when a rule stars a copy that only the app holds", async () => {
        const library = await searched();
        library.write(A);
        await library.importChosen(A);
        await library.importFolder();
        expect(await library.purge()).toMatchObject({ removed: 0 });
        expect(library.remains).toEqual({ records: [expect.any(String), A], files: [A], trash: 0 });
    });

    test.each([
        ['a', 'keeperUnreachable'],
        ['b', 'unreachable'],
    ])('nothing is purged for or from a folder that cannot be read (%s)', async (folder, reason) => {
        const library = await searched();
        for (const name of [A, B]) library.write(name);
        for (const name of ['a', 'b']) await library.importFolder(name);
        fs.renameSync(library.at(folder), library.at('away'));
        expect([(await library.plan()).groups, (await library.fates())['01.mp3']]).toEqual([[], reason]);
        await library.purge({ trash: false });
        expect(library.all('tracks')).toHaveLength(2);
    });

    test('playlist [X, duplicate, Y] becomes [X, keeper, Y]', async () => {
        const library = await searched(A, B);
        await library.importEntries({ ...cloud('X'), title: 'X' }, { ...cloud('Y'), title: 'Y' });
        const { idsOf } = library;
        await library.commands.createPlaylist('Mix', idsOf('X', B, 'Y'));
        await library.purge();
        await library.launch();
        expect(library.all('playlists')[0].trackIds).toEqual(idsOf('X', A, 'Y'));
    });
});

describe('a plan that has grown old', () => {
    test.each([
        ["the keeper's file is deleted", (file) => fs.rmSync(file(A)), 'keeperMissing', [B, C]],
        ["the keeper's file is cut short", (file) => fs.truncateSync(file(A), 100), 'keeperDamaged', [`${A}*`, B, C]],
        ["a duplicate's file is replaced", (file) => fs.writeFileSync(file(C), 'new'), 'fileChanged', [A, B, `${C}*`]],
    ])('the group is skipped and nothing moves when %s', async (_, damage, reason, files) => {
        const library = await searched(A, B, C);
        damage(library.at);
        expect(await library.purge()).toMatchObject({ removed: 0, failed: 0, skipped: [reason] });
        expect(library.remains).toEqual({ records: [A, B, C], files, trash: 0 });
    });

    test("the group is skipped when the keeper's record has gone", async () => {
        const library = await searched(A, B);
        const plan = await library.plan();
        await library.commands.deleteTracks(library.idsOf(A));
        expect(await library.purge({ plan })).toMatchObject({ removed: 0, skipped: ['libraryChanged'] });
        expect(library.remains).toEqual({ records: [B], files: [A, B], trash: 0 });
    });

    test('the group is skipped when it has since been marked intentional', async () => {
        const library = await searched(A, B);
        const plan = await library.plan();
        await library.commands.markIntentional(plan.groups[0].group);
        expect(await library.purge({ plan })).toMatchObject({ removed: 0, skipped: ['marked'] });
        expect(library.remains).toEqual({ records: [A, B], files: [A, B], trash: 0 });
    });

    test('a plan for the other case setting is refused', async () => {
        const library = await searched(A, B);
        const plan = await library.plan();
        await library.engine.searching.setCaseSensitive(true);
        expect((await library.purge({ plan })).failure.title).toBe('The search changed');
        expect(library.remains).toEqual({ records: [A, B], files: [A, B], trash: 0 });
    });
});

describe('one file reached by two paths', () => {
    const withLink = async (link, target) => {
        const library = await searched(A, B, C);
        fs.rmSync(library.at(link));
        fs.symlinkSync(library.at(target), library.at(link));
        return library;
    };

    test('a file that the keeper links to is never moved', async () => {
        const library = await withLink(A, B);
        const remove = jest.spyOn(library.engine.files, 'remove');
        expect(await library.purge()).toMatchObject({ removed: 2, trashed: 1, sharedFiles: 1 });
        expect(library.remains).toEqual({ records: [A], files: [A, B], trash: 1 });
        expect(remove.mock.calls.map(([{ path }]) => path)).toEqual([C]);
    });

    test('where the link cannot be seen, the move is undone and the keeper still plays', async () => {
        const library = await withLink(A, B);
        library.engine.files.identify = async (place) => place.path;
        expect(await library.purge()).toMatchObject({ removed: 2, trashed: 1, sharedFiles: 1 });
        expect(library.remains).toEqual({ records: [A], files: [A, B], trash: 1 });
    });

    test('on a disk that ignores case, a file that a track outside the group uses is put back', async () => {
        const library = await searched(A, B, 'B/01.mp3');
        await library.star(A);
        await library.engine.catalog.commit(() => ({
            put: { tracks: [{ ...library.track('B/01.mp3'), title: 'Other' }] },
        }));
        fs.rmSync(library.at('B'), { recursive: true });
        fs.symlinkSync(library.at('b'), library.at('B'));
        library.engine.files.identify = async (place) => place.path;
        expect(await library.purge()).toMatchObject({ removed: 1, trashed: 0, sharedFiles: 1 });
        expect(fs.readFileSync(library.at('B/01.mp3'))).toEqual(SONG);
    });

    test('a folder and its subfolder give one track, or else the keeper still plays', async () => {
        const library = await searched(A);
        expect(await library.importFolder('a')).toMatchObject({ added: 0, skipped: 1 });
        library.engine.files.identify = async ({ root, path }) => `${root} ${path}`;
        expect(await library.importFolder('a')).toMatchObject({ added: 1 });
        expect(await library.purge()).toMatchObject({ removed: 1, trashed: 0, sharedFiles: 1 });
        expect(library.remains).toEqual({ records: [A], files: [A], trash: 0 });
    });
});

describe('a move that goes wrong', () => {
    test.each([
        ['fails', () => Promise.reject(new Error('I/O error'))],
        ['comes out empty', (file) => fs.promises.writeFile(file, '')],
        ['comes out short', (file) => fs.promises.writeFile(file, SONG.subarray(1))],
    ])('when the second of three copies %s, its record and file stay', async (_, misbehave) => {
        const library = await searched(A, B, C, D);
        const { copy } = library.engine.files;
        library.engine.files.copy = (from, to) =>
            from.path === C ? misbehave(path.join(library.home, to.root, to.path)).then(() => to) : copy(from, to);
        expect(await library.purge()).toMatchObject({ removed: 2, trashed: 2, failed: 1 });
        expect(library.remains).toEqual({ records: [A, C], files: [A, C], trash: 2 });
    });

    test('a source that cannot be removed keeps its record, and leaves no copy', async () => {
        const library = await searched(A, B);
        const { remove } = library.engine.files;
        library.engine.files.remove = (place) =>
            place.path === B ? Promise.reject(new Error('Read-only')) : remove(place);
        expect(await library.purge()).toMatchObject({ removed: 0, failed: 1 });
        expect(library.remains).toEqual({ records: [A, B], files: [A, B], trash: 0 });
    });

    test('a card pulled out after a move keeps the copy until it is back', async () => {
        const library = await searched(A, B);
        const { remove } = library.engine.files;
        library.engine.files.remove = (place) =>
            remove(place).then(() => fs.renameSync(library.at(), library.at('../away')));
        expect(await library.purge()).toMatchObject({ removed: 0, failed: 1 });
        await library.launch();
        expect(library.remains).toEqual({ records: [A, B], files: [], trash: 1 });
        fs.renameSync(library.at('../away'), library.at());
        await library.launch();
        expect(library.remains).toEqual({ records: [A], files: [A], trash: 1 });
    });
});

describe('Cancel keeps what is done, and the summary counts just that', () => {
    const cancelAfter = (library, adapter, method, matches) => {
        const original = adapter[method].bind(adapter);
        adapter[method] = async (argument) => {
            await original(argument);
            if (matches(argument)) library.engine.operations.cancel();
        };
    };

    test('among files', async () => {
        const library = await searched(A, B, C, D);
        cancelAfter(library, library.engine.files, 'remove', ({ path }) => path === B);
        expect(await library.purge()).toMatchObject({ state: 'cancelled', removed: 1, trashed: 1, failed: 0 });
        expect(library.remains).toEqual({ records: [A, C, D], files: [A, C, D], trash: 1 });
    });

    test('among records', async () => {
        const library = await searched(A);
        await library.importEntries(...Array.from({ length: 1200 }, (_, n) => lost(`D${n}`, 0)));
        cancelAfter(library, library.engine.catalog, 'commit', () => !library.track('D0'));
        expect(await library.purge()).toMatchObject({ state: 'cancelled', removed: 500 });
        await library.launch();
        expect([library.all('tracks').length, library.remains.files]).toEqual([701, [A]]);
    });
});
