import fs from 'node:fs';
import { deviceFiles as files } from '../../src/services/device/files';
import { AppError } from '../../src/types/errors';
import { MUSIC_ROOT, TRASH_ROOT } from '../../src/types/files';
import { fileContract } from '../support/fileContract';
import { collectGarbage } from '../support/phone/fileHandle';
import { countNativeCalls, evictToICloud, isAndroid, onDisk, phone, writeOnDisk } from '../support/phone/phone';
import { fileUri, folderUri, loseAccess, regainAccess } from '../support/phone/uris';
import { filesUnder } from '../support/songs';

const FOLDER = 'storage/My Music [2024]';
const LARGE = Buffer.alloc(3_500_000, 'not a power of two.');

const at = (path) => ({ root: folderUri(FOLDER), path });
const bring = (bytes) => ({ root: fileUri(writeOnDisk('cache/chosen', bytes)), path: '' });
const write = (path, content = 'song') => writeOnDisk(`${FOLDER}/${path}`, content);
const readAll = (place) => files.reading(place, async ({ size, read }) => Buffer.from(await read(0, size)));

/** Runs `work` just before the nth native call of that name. */
const atCall = (wanted, nth, work) => {
    phone.beforeNativeCall = (name) => name === wanted && --nth === 0 && work();
};

beforeEach(() => void fs.mkdirSync(onDisk(FOLDER), { recursive: true }));
afterEach(() => expect(phone.openHandles.size).toBe(0));

fileContract("the app's own folder", () => ({ files, root: MUSIC_ROOT, bring }));
fileContract('a picked folder', () => ({ files, root: at('').root, bring, refused: isAndroid ? '"*:<>?\\|' : '' }));

test('a file is the same from a folder and from its subfolder', async () => {
    expect(await files.identify({ root: folderUri(`${FOLDER}/É b`), path: 'c.mp3' })).toBe(
        await files.identify(at('É b/c.mp3')),
    );
});

test('the names in a folder take one native call, and telling what they are takes one more each', async () => {
    for (let number = 0; number < 30; number++) write(`Album/${number}.mp3`);
    let entries;
    const listing = await countNativeCalls(async () =>
        (entries = await files.list(at('Album'))).map(({ name }) => name),
    );
    expect([entries.length, listing]).toEqual([30, { readDirectory: 1 }]);
    const kinds = await countNativeCalls(() => [...entries, ...entries].map(({ isFolder }) => isFolder));
    expect(kinds).toEqual({ exists: 30 });
});

test('a folder whose access has lapsed is not taken for an empty one', async () => {
    write('Album/a.mp3');
    loseAccess(FOLDER);
    expect(await files.canRead(at('').root)).toBe(false);
    await expect(files.list(at('Album'))).rejects.toThrow('permission');
    regainAccess(FOLDER);
    expect([await files.canRead(at('').root), await files.sizeOf(at('Album/a.mp3'))]).toEqual([true, 4]);
});

test('a folder that is there but fails to be listed throws', async () => {
    write('Album/a.mp3');
    atCall('readDirectory', 1, () => fs.readdirSync(onDisk('no such folder')));
    await expect(files.list(at('Album'))).rejects.toThrow('ENOENT');
});

test('a large file goes to the trash and back whole', async () => {
    write('a.mp3', LARGE);
    const trashed = { root: TRASH_ROOT, path: 'x' };
    await files.copy(at('a.mp3'), trashed);
    await files.copy(trashed, at('b.mp3'));
    expect(fs.readFileSync(onDisk(FOLDER, 'b.mp3')).equals(LARGE)).toBe(true);
});

test('short native reads are completed', async () => {
    write('a.mp3', LARGE);
    phone.longestRead = 300_001;
    expect((await readAll(at('a.mp3'))).equals(LARGE)).toBe(true);
});

test('a file that is cut while it is read gives an error, not a short read', async () => {
    atCall('handle.readBytes', 1, () => fs.truncateSync(write('a.mp3'), 2));
    write('a.mp3');
    await expect(readAll(at('a.mp3'))).rejects.toBeInstanceOf(AppError);
});

test('a size that the system fails to give is an error, never 0', async () => {
    writeOnDisk('documents/trash/x', 'song');
    phone.sizesUnknown = true;
    await expect(files.sizeOf({ root: TRASH_ROOT, path: 'x' })).rejects.toBeInstanceOf(AppError);
});

test('a move is one rename, with no copy', async () => {
    writeOnDisk('documents/music/a', 'song');
    const calls = await countNativeCalls(() =>
        files.move({ root: MUSIC_ROOT, path: 'a' }, { root: TRASH_ROOT, path: 'x' }),
    );
    expect([calls.move, calls.copy, calls.write]).toEqual([1, undefined, undefined]);
});

if (isAndroid) {
    describe('an Android document', () => {
        test.each(['handle.size', 'handle.readBytes'])('is read though its handle dies before %s', async (call) => {
            write('a.mp3');
            atCall(call, 1, collectGarbage);
            expect(String(await readAll(at('a.mp3')))).toBe('song');
        });

        test('whose handles all die gives an error, not size 0', async () => {
            write('a.mp3');
            phone.beforeNativeCall = collectGarbage;
            await expect(readAll(at('a.mp3'))).rejects.toBeInstanceOf(AppError);
        });

        test('is not taken for empty when the query for its size fails', async () => {
            write('a.mp3');
            phone.sizesUnknown = true;
            expect(await files.sizeOf(at('a.mp3'))).toBe(4);
        });

        test('gets another name when its own is taken meanwhile', async () => {
            atCall('createFile', 1, () => write('a.mp3', 'theirs'));
            expect(await files.copy(bring('ours'), at('a.mp3'))).toEqual(at('a.mp3 (1)'));
            expect(fs.readFileSync(onDisk(FOLDER, 'a.mp3'), 'utf8')).toBe('theirs');
        });

        test.each(['new.mp3', 'Why?.mp3'])('is removed, and nothing else is, when a copy to %s fails', async (name) => {
            write('Why_.mp3');
            atCall('write', 2, () => {
                throw new Error('ENOSPC');
            });
            await expect(files.copy(bring(LARGE), at(name))).rejects.toThrow('ENOSPC');
            expect(filesUnder(onDisk(FOLDER))).toEqual(['Why_.mp3']);
        });
    });
} else {
    describe('what iCloud has evicted', () => {
        const inICloud = (work) => expect(work).rejects.toMatchObject({ title: expect.stringContaining('iCloud') });

        test('is listed under its real name, once', async () => {
            evictToICloud(`${FOLDER}/a [1].mp3`);
            const listed = [{ name: 'a [1].mp3', isFolder: false }];
            expect(await files.list(at(''))).toEqual(listed);
            write('a [1].mp3');
            expect([await files.list(at('')), await files.sizeOf(at('a [1].mp3'))]).toEqual([listed, 4]);
        });

        test.each(['Album/a.mp3', 'Album'])('is unreachable, not gone or free: %s', async (evicted) => {
            evictToICloud(`${FOLDER}/${evicted}`);
            const file = at('Album/a.mp3');
            await inICloud(files.sizeOf(file));
            await inICloud(readAll(file));
            await inICloud(files.remove(file));
            await inICloud(files.copy(file, at('b.mp3')));
            await inICloud(files.copy(bring('other'), file));
        });

        test('is not taken for an absent folder', async () => {
            evictToICloud(`${FOLDER}/Album`);
            await inICloud(files.list(at('Album')));
        });
    });
}
