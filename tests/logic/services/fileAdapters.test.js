import 'fake-indexeddb/auto';
import { clear, createStore, keys, set, values } from 'idb-keyval';
import fs from 'node:fs';
import path from 'node:path';
import { chosenFileAt, createNodeFiles, folderAt, fileRefAt } from '../../../scripts/node/nodeFiles';
import { chosenBlob, deviceFiles, fileRefOfBlob } from '../../../src/services/device/files.web';
import { MUSIC_ROOT, TRASH_ROOT } from '../../../src/types/files';
import { chosenFileContract } from '../../support/chosenFileContract';
import { fileContract } from '../../support/fileContract';
import { scratchFolder } from '../../support/scratch';

const browserStore = createStore('audio-files', 'files');

beforeEach(() => clear(browserStore));

fileContract('Node', () => {
    const home = scratchFolder();
    const bring = (bytes) => {
        fs.writeFileSync(path.join(home, 'chosen'), bytes);
        return fileRefAt(path.join(home, 'chosen'));
    };
    return { files: createNodeFiles(home), root: folderAt(scratchFolder()).uri, bring };
});

fileContract('the browser', () => ({
    files: deviceFiles,
    root: MUSIC_ROOT,
    bring: (bytes) => fileRefOfBlob(new Blob([bytes])),
}));

chosenFileContract('Node', (file) => ({ chosen: chosenFileAt(file), files: createNodeFiles(scratchFolder()) }));

chosenFileContract('the browser', (file) => ({
    chosen: chosenBlob(path.basename(file), new Blob([fs.readFileSync(file)])),
    files: deviceFiles,
}));

test('Node lists a broken link as broken, and throws for a folder that it cannot list', async () => {
    const folder = scratchFolder();
    const files = createNodeFiles(folder);
    const root = folderAt(folder).uri;
    fs.symlinkSync('nowhere', path.join(folder, 'a.mp3'));
    expect(await files.list({ root, path: '' })).toEqual([{ name: 'a.mp3', isFolder: false, isBroken: true }]);
    fs.symlinkSync('loop', path.join(folder, 'loop'));
    await expect(files.list({ root, path: 'loop' })).rejects.toThrow('ELOOP');
});

describe('a file that version 0.1.0 stored in the browser under its path', () => {
    const old = { root: MUSIC_ROOT, path: 'id/a.mp3' };
    const trashed = { root: TRASH_ROOT, path: 'x' };
    const textOf = (place) =>
        deviceFiles.reading(place, async ({ size, read }) => Buffer.from(await read(0, size)).toString());
    beforeEach(() => set('music/id/a.mp3', new Blob(['old']), browserStore));

    test('is listed, read, never overwritten, and removed', async () => {
        expect(await deviceFiles.list({ ...old, path: '' })).toEqual([{ name: 'id', isFolder: true }]);
        await expect(deviceFiles.copy(fileRefOfBlob(new Blob(['new'])), old)).rejects.toBeDefined();
        expect([await deviceFiles.sizeOf(old), await textOf(old)]).toEqual([3, 'old']);
        await deviceFiles.remove(old);
        expect(await keys(browserStore)).toEqual([]);
    });

    test('moves without its bytes being written again, and its old path is free', async () => {
        await deviceFiles.move(old, trashed);
        expect(await keys(browserStore)).toContain('music/id/a.mp3');
        expect((await values(browserStore)).filter((value) => value instanceof Blob)).toHaveLength(1);
        expect([await deviceFiles.sizeOf(old), await deviceFiles.list({ ...old, path: '' })]).toEqual([null, []]);
        await deviceFiles.remove(old);
        await deviceFiles.copy(fileRefOfBlob(new Blob(['new'])), old);
        expect([await textOf(old), await textOf(trashed)]).toEqual(['new', 'old']);
        await deviceFiles.remove(old);
        await deviceFiles.move(trashed, old);
        expect([await textOf(old), await deviceFiles.list({ ...old, path: 'id' })]).toEqual([
            'old',
            [{ name: 'a.mp3', isFolder: false }],
        ]);
        await deviceFiles.remove(old);
        expect(await keys(browserStore)).toEqual([]);
    });
});
