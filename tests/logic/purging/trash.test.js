import fs from 'node:fs';
import { filesUnder, SONG } from '../../support/songs';
import { tallyOf, TestLibrary } from '../../support/testLibrary';

const [A, B, C] = ['a/01.mp3', 'b/01.mp3', 'c/01.mp3'];

let library;

beforeEach(async () => {
    library = await TestLibrary.with([A, B, C]);
    await library.search();
    await library.purge();
});

test('two files named 01.mp3 are both in the trash, and both come back with their records', async () => {
    const records = library.all('trash').map(({ track }) => track);
    expect(library.remains).toEqual({ records: [A], files: [A], trash: 2 });
    await library.restoreAll();
    expect(library.remains).toEqual({ records: [A, B, C], files: [A, B, C], trash: 0 });
    expect(library.all('tracks').slice(1)).toEqual(records);
});

test.each(['new', ''])('a restore never overwrites a new file of the old name (%j)', async (content) => {
    library.write(B, content);
    await library.restoreAll();
    expect(library.remains).toEqual({
        records: [A, 'b/01 (2).mp3', C],
        files: [A, 'b/01 (2).mp3', `${B}*`, C],
        trash: 0,
    });
});

test('a restore that comes out short leaves the file in the trash', async () => {
    library.engine.files.copy = async (_, to) => (library.write(to.path, ''), to);
    await expect(tallyOf(library.commands.restore(library.trashIds().slice(0, 1)))).rejects.toThrow(
        'still in the trash',
    );
    expect(library.remains).toEqual({ records: [A], files: [A], trash: 2 });
});

test('the trash is emptied at a launch after 30 days from the trashing, and no sooner', async () => {
    await library.launchAfter(29.9);
    expect(library.remains.trash).toBe(2);
    await library.launchAfter(30.1);
    expect([library.remains, library.all('trash')]).toEqual([{ records: [A], files: [A], trash: 0 }, []]);
});

test("an entry whose keeper's file is gone is held past 30 days", async () => {
    fs.rmSync(library.at(A));
    await library.launchAfter(400);
    await library.restoreAll();
    expect(library.remains).toEqual({ records: [A, B, C], files: [B, C], trash: 0 });
});

test.each([
    ['is in a folder that cannot be read', () => fs.rmSync(library.at(), { recursive: true })],
    ['has been cut short', () => fs.truncateSync(library.at(A), 100)],
])('old entries are held while their keeper %s', async (_, damage) => {
    damage();
    await library.launchAfter(400);
    expect(library.remains.trash).toBe(2);
});

test('an entry whose file has left the trash restores no record', async () => {
    const [id] = library.trashIds();
    fs.rmSync(`${library.home}/trash/${id}`);
    await expect(tallyOf(library.commands.restore([id]))).rejects.toThrow('no longer in the trash');
    expect(library.remains).toEqual({ records: [A], files: [A], trash: 1 });
});

test('a restore records the name that the disk gave', async () => {
    const { copy } = library.engine.files;
    library.engine.files.copy = (from, to) => copy(from, { ...to, path: to.path.replace('01', '01 (1)') });
    await library.restoreAll();
    const names = [A, 'b/01 (1).mp3', 'c/01 (1).mp3'];
    expect(library.remains).toEqual({ records: names, files: names, trash: 0 });
});

test('Empty trash deletes what is safe to delete, and an entry follows a keeper that is purged in its turn', async () => {
    library.write('d.mp3');
    await library.importFolder();
    await library.star('d.mp3');
    await library.purge();
    expect(await library.emptyTrash()).toEqual({ deleted: 3, freedBytes: 3 * SONG.length, held: {} });
    expect(library.remains).toEqual({ records: ['d.mp3'], files: ['d.mp3'], trash: 0 });
});

test('entries whose keeper was deleted are held until the user insists', async () => {
    await library.commands.deleteTracks(library.idsOf(A));
    expect(await library.emptyTrash()).toMatchObject({ deleted: 0, held: { [B]: 'noCopy', [C]: 'noCopy' } });
    await library.commands.deleteTrashEntries(library.trashIds(), true);
    expect(library.remains).toEqual({ records: [], files: [A], trash: 0 });
});

test("once the keeper's file is gone, a restored twin makes the other entry safe to delete", async () => {
    fs.rmSync(library.at(A));
    await library.commands.restore(library.trashIds().slice(0, 1));
    expect(await library.emptyTrash()).toMatchObject({ deleted: 1 });
    expect(library.remains).toEqual({ records: [A, B], files: [B], trash: 0 });
});

test("the app's own copies go to the trash and come back without being copied", async () => {
    await library.importChosen(A, A);
    library.engine.files.copy = () => Promise.reject(new Error('ENOSPC'));
    expect(await library.purge()).toMatchObject({ trashed: 2, failed: 0 });
    expect(await tallyOf(library.commands.restore(library.trashIds().slice(2)))).toMatchObject({ restored: 2 });
    expect(filesUnder(`${library.home}/music`)).toEqual(library.remains.records.slice(1));
});

test('on a disk that is slow to give the space back, Empty trash deletes every file, and a second try their entries', async () => {
    const { exec } = library.sql;
    library.sql.exec = (sql) => (sql === 'COMMIT' ? Promise.reject(new Error('ENOSPC')) : exec(sql));
    await expect(library.emptyTrash()).rejects.toMatchObject({ title: 'Storage is full' });
    expect(library.remains.trash).toBe(0);
    library.sql.exec = exec;
    expect([(await library.emptyTrash()).held, library.all('trash')]).toEqual([{}, []]);
});
