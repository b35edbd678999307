// Moves into and out of the trash during which the disk changes, or that have to wait.
import fs from 'node:fs';
import path from 'node:path';
import { folderAt } from '../../../scripts/node/nodeFiles';
import { mp3File } from '../../support/audioBytes';
import { SONG, SONG_TAGS } from '../../support/songs';
import { hidingLinks, tallyOf, TestLibrary } from '../../support/testLibrary';

const [A, B, C] = ['a/01.mp3', 'b/01.mp3', 'c/01.mp3'];
const OF_ANOTHER_SIZE = mp3File({ ...SONG_TAGS, seconds: 2 });
const failing = (message) => () => Promise.reject(new Error(message));

const searched = async (files) => {
    const library = await TestLibrary.with(files);
    await library.search();
    return library;
};

/** Lets `event` happen once, just after the file at `name` has been removed. */
const afterRemoving = (library, name, event) => {
    const { files } = library.engine;
    const { remove } = files;
    files.remove = async (place) => {
        await remove(place);
        if (place.path !== name) return;
        files.remove = remove;
        event();
    };
};

const pullCard = (library) => fs.renameSync(library.at(), library.at('../away'));
const returnCard = (library) => fs.renameSync(library.at('../away'), library.at());
const statesOf = (library) => library.all('trash').map(({ state }) => state);

/** B has been copied and removed, but its card was pulled out before the move was committed. */
const withWaitingMove = async () => {
    const library = await searched([A, B]);
    afterRemoving(library, B, () => pullCard(library));
    expect(await library.purge()).toMatchObject({ failed: 1, sharedFiles: 0 });
    return library;
};

/** The restore of B was recorded, and then cut short before any file was touched. */
const withRecordedRestore = async () => {
    const library = await searched([A, B]);
    await library.purge();
    const [entry] = library.all('trash');
    const restoring = { ...entry, state: 'restoring', restoreTo: { rootId: entry.track.rootId, filePath: B } };
    await library.engine.catalog.commit(() => ({ put: { trash: [restoring] } }));
    return library;
};

describe('during a move', () => {
    test.each([
        ['is deleted', (file) => fs.rmSync(file), [B]],
        ['is cut short', (file) => fs.truncateSync(file, 100), [`${A}*`, B]],
    ])("if the keeper's file %s, the copy is put back and keeps its record", async (_, damage, files) => {
        const library = await searched({ [A]: OF_ANOTHER_SIZE, [B]: SONG });
        afterRemoving(library, B, () => damage(library.at(A)));
        expect(await library.purge()).toMatchObject({ removed: 0, failed: 1, sharedFiles: 0 });
        expect(library.remains).toEqual({ records: [A, B], files, trash: 0 });
    });

    test('a file that is put back under another name keeps its track', async () => {
        const library = await searched([A, B]);
        const { files } = library.engine;
        const { copy } = files;
        afterRemoving(library, B, () => fs.rmSync(library.at(A)));
        files.copy = (from, to) => copy(from, to.path === B ? { ...to, path: 'b/01 (1).mp3' } : to);
        await library.purge();
        expect(library.remains).toEqual({ records: [A, 'b/01 (1).mp3'], files: ['b/01 (1).mp3'], trash: 0 });
    });

    test('a file that a member kept too uses, behind an unseen link, is put back', async () => {
        const library = await searched({ [A]: OF_ANOTHER_SIZE, [B]: SONG, [C]: SONG });
        library.link('c', 'b');
        await library.launch(hidingLinks);
        await library.turnRound(C);
        expect(await library.purge()).toMatchObject({ trashed: 0, sharedFiles: 1 });
        expect([library.remains.records, fs.readFileSync(library.at(C))]).toEqual([[A, C], SONG]);
    });

    test('a file whose path differs only in case from that of another file is trashed', async () => {
        const library = await searched({ [A]: SONG, [B]: SONG, 'B/01.mp3': mp3File({ title: 'Other' }) });
        await library.importEntries({ cloudId: 'C', status: 'cloud' }, { cloudId: 'LOST' });
        await library.star(A);
        expect(await library.purge()).toMatchObject({ removed: 2, queued: 1, failed: 0, trashedBytes: SONG.length });
        expect(library.remains).toEqual({
            records: expect.arrayContaining([A, 'C']),
            files: ['B/01.mp3', A],
            trash: 1,
        });
    });

    test('a full disk stops the purge at the first file', async () => {
        const library = await searched([A, B, C]);
        library.engine.files.copy = failing('ENOSPC');
        expect(await library.purge()).toMatchObject({ failed: 1, failure: { title: 'Storage is full' } });
        expect(library.remains).toEqual({ records: [A, B, C], files: [A, B, C], trash: 0 });
    });

    test('a commit that fails puts the file back at once', async () => {
        const library = await searched([A, B]);
        afterRemoving(library, B, () => jest.spyOn(library.sql, 'run').mockImplementationOnce(failing('I/O error')));
        expect(await library.purge()).toMatchObject({ removed: 0, failed: 1 });
        expect(library.remains).toEqual({ records: [A, B], files: [A, B], trash: 0 });
    });
});

describe('a move that waits for its folder', () => {
    test("is undone if the keeper's record has been deleted meanwhile", async () => {
        const library = await withWaitingMove();
        await library.commands.deleteTracks(library.idsOf(A));
        returnCard(library);
        await library.launch();
        expect(library.remains).toEqual({ records: [B], files: [A, B], trash: 0 });
    });

    test('replaces the beginning of the file that an interrupted undo left', async () => {
        const library = await withWaitingMove();
        returnCard(library);
        fs.rmSync(library.at(A));
        fs.writeFileSync(library.at(B), SONG.subarray(0, 100));
        await library.launch();
        expect(library.remains).toEqual({ records: [A, B], files: [B], trash: 0 });
    });

    test('keeps its copy in the trash, under an id of its own, if another file has taken its place', async () => {
        const library = await withWaitingMove();
        returnCard(library);
        library.write(B, OF_ANOTHER_SIZE);
        await library.launch();
        await library.restoreAll();
        expect(library.remains).toEqual({
            records: [A, B, 'b/01 (2).mp3'],
            files: [A, 'b/01 (2).mp3', `${B}*`],
            trash: 0,
        });
    });

    test('ends in the trash if the folder is forgotten', async () => {
        const library = await withWaitingMove();
        await library.commands.forgetFolder(library.all('folders')[0].id);
        await library.launch();
        expect([library.remains, statesOf(library)]).toEqual([{ records: [A], files: [], trash: 1 }, ['trashed']]);
    });

    test('is neither deleted nor restored', async () => {
        const library = await withWaitingMove();
        expect(await tallyOf(library.commands.deleteTrashEntries(library.trashIds(), true))).toMatchObject({
            deleted: 0,
        });
        fs.mkdirSync(library.at('../other'));
        const restore = library.commands.restore(library.trashIds(), folderAt(library.at('../other')));
        expect(await tallyOf(restore)).toMatchObject({ restored: 0, needFolder: library.trashIds() });
        expect([library.remains.trash, statesOf(library)]).toEqual([1, ['moving']]);
    });
});

test('a group is skipped while a move of one of its members is unfinished', async () => {
    const library = await searched([A, B]);
    library.engine.files.remove = failing('Read-only');
    await library.purge();
    expect(await library.purge({ trash: false })).toMatchObject({ removed: 0, skipped: ['unfinishedMove'] });
    expect([library.remains.records, statesOf(library)]).toEqual([[A, B], ['moving']]);
});

describe('a restore that was cut short', () => {
    test('waits while its folder cannot be read', async () => {
        const library = await withRecordedRestore();
        library.write(B);
        pullCard(library);
        await library.launch();
        expect(statesOf(library)).toEqual(['restoring']);
        returnCard(library);
        await library.launch();
        expect(library.remains).toEqual({ records: [A, B], files: [A, B], trash: 0 });
    });

    test('leaves alone another file that has since taken its name', async () => {
        const library = await withRecordedRestore();
        library.write(B, OF_ANOTHER_SIZE);
        await library.launch();
        expect([library.remains, statesOf(library)]).toEqual([
            { records: [A], files: [A, `${B}*`], trash: 1 },
            ['trashed'],
        ]);
    });
});

describe('Restore all', () => {
    test('goes on after one file fails, and stops on a full disk', async () => {
        const library = await searched([A, B, C]);
        await library.purge();
        const copy = jest.spyOn(library.engine.files, 'copy').mockImplementationOnce(failing('ENOSPC'));
        await expect(library.restoreAll()).rejects.toMatchObject({ title: 'Storage is full' });
        copy.mockImplementationOnce(failing('I/O error'));
        expect(await library.restoreAll()).toEqual({ restored: 1, failed: 1, needFolder: [] });
        expect(library.remains).toEqual({ records: [A, C], files: [A, C], trash: 1 });
    });

    test.each([
        ['the same folder in a new place', 'away', 1],
        ['another folder', 'other', 2],
    ])('asks for a folder that cannot be read, and takes %s', async (_, name, folders) => {
        const library = await searched([A, B]);
        await library.purge();
        pullCard(library);
        fs.mkdirSync(library.at('../other'));
        expect(await library.restoreAll()).toMatchObject({ restored: 0, needFolder: library.trashIds() });
        await tallyOf(library.commands.restore(library.trashIds(), folderAt(path.join(library.home, name))));
        expect(fs.readFileSync(path.join(library.home, name, B))).toEqual(SONG);
        expect([library.remains.records, library.all('folders').length]).toEqual([[A, B], folders]);
    });
});

test("a copy whose restore into the app can't be settled yet is no leftover, and keeps its entry at launch", async () => {
    const library = await searched([A]);
    await library.importChosen(A);
    await library.purge();
    const stuck = (adapter) => ({
        ...adapter,
        remove: (place) => (place.root === 'trash' ? failing('Busy')() : adapter.remove(place)),
    });
    await library.launch(stuck);
    await expect(library.restoreAll()).rejects.toThrow('Busy');
    expect((await library.commands.measureLeftoverCopies()).tally).toEqual({ count: 0, bytes: 0 });
    await library.launch((adapter) => ({ ...adapter, canRead: async (root) => root !== 'music' }));
    await library.launch();
    expect(library.remains).toMatchObject({ records: [A, expect.stringContaining('01.mp3')], trash: 0 });
});
