import fs from 'node:fs';
import { restoreFromTrash } from '../../../src/services/purging/trashRestore';
import { TestLibrary } from '../../support/testLibrary';

const [A, B, C] = ['a/01.mp3', 'b/01.mp3', 'c/01.mp3'];
const DAY_MS = 24 * 60 * 60 * 1000;

let library;
const restoreAll = async () => {
    for (const { id } of library.all('trash')) await restoreFromTrash(library.engine, id);
};
const launchAfter = async (days) => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + days * DAY_MS);
    await library.launch();
    clock.mockRestore();
};

beforeEach(async () => {
    library = await TestLibrary.with([A, B, C]);
    await library.search();
    await library.purge();
});

test('two files named 01.mp3 are both in the trash, and both come back with their records', async () => {
    const records = library.all('trash').map(({ track }) => track);
    expect(library.remains).toEqual({ records: [A], files: [A], trash: 2 });
    await restoreAll();
    expect(library.remains).toEqual({ records: [A, B, C], files: [A, B, C], trash: 0 });
    expect(library.all('tracks').slice(1)).toEqual(records);
});

test.each(['new', ''])('a restore never overwrites a new file of the old name (%j)', async (content) => {
    library.write(B, content);
    await restoreAll();
    expect(library.remains).toEqual({
        records: [A, 'b/01 (2).mp3', C],
        files: [A, 'b/01 (2).mp3', `${B}*`, C],
        trash: 0,
    });
});

test('a restore that comes out short leaves the file in the trash', async () => {
    library.engine.files.copy = async (_, to) => library.write(to.path, '');
    await expect(restoreAll()).rejects.toThrow('still in the trash');
    expect(library.remains).toEqual({ records: [A], files: [A], trash: 2 });
});

test('the trash is emptied at a launch after 30 days from the trashing, and no sooner', async () => {
    await launchAfter(29.9);
    expect(library.remains.trash).toBe(2);
    await launchAfter(30.1);
    expect([library.remains, library.all('trash')]).toEqual([{ records: [A], files: [A], trash: 0 }, []]);
});

test('an entry whose song has no living track left is held past 30 days', async () => {
    fs.rmSync(library.at(A));
    await launchAfter(400);
    await restoreAll();
    expect(library.remains).toEqual({ records: [A, B, C], files: [B, C], trash: 0 });
});

test.each([
    ['is in a folder that cannot be read', () => fs.rmSync(library.at(), { recursive: true })],
    ['has been cut short', () => fs.truncateSync(library.at(A), 100)],
])('old entries are held while their keeper %s', async (_, damage) => {
    damage();
    await launchAfter(400);
    expect(library.remains.trash).toBe(2);
});
