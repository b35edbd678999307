import { randomUUID } from 'node:crypto';
import { constants } from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { byteSource } from '../../src/services/device/byteSource';
import { chosenFile } from '../../src/services/device/chosenFile';
import { nameIsTaken, requireOwnRoots } from '../../src/services/device/fileErrors';
import { isOwnRoot, type ChosenFile, type FileAccess, type FileRef } from '../../src/types/files';

const orNullIfMissing = (error: NodeJS.ErrnoException): null => {
    if (error.code === 'ENOENT' || error.code === 'ENOTDIR') return null;
    throw error;
};

export const fileRefAt = (file: string): FileRef => ({ root: pathToFileURL(file).href, path: '' });

export const folderAt = (folder: string) => ({ name: path.basename(folder), uri: pathToFileURL(folder).href });

/** A file as a picker would give it. */
export const chosenFileAt = (file: string): ChosenFile => {
    const copy = path.join(os.tmpdir(), `chosen-${randomUUID()}`);
    return chosenFile(
        path.basename(file),
        () => fs.copyFile(file, copy).then(() => fileRefAt(copy)),
        () => fs.rm(copy, { force: true }),
    );
};

/** File access for the scripts and tests. The app's own two folders are made under `home` when first written to. */
export const createNodeFiles = (home: string): FileAccess => {
    const locate = (ref: FileRef): string =>
        path.resolve(isOwnRoot(ref.root) ? path.join(home, ref.root) : fileURLToPath(ref.root), ref.path);

    return {
        canRead: async (root) => {
            if (isOwnRoot(root)) return true;
            const folder = await fs.opendir(fileURLToPath(root)).catch(() => null);
            await folder?.close();
            return folder !== null;
        },
        list: async (folder) => {
            const names = (await fs.readdir(locate(folder)).catch(orNullIfMissing)) ?? [];
            return Promise.all(
                names.map(async (name) => {
                    const stats = await fs.stat(path.join(locate(folder), name)).catch(() => null);
                    return stats ? { name, isFolder: stats.isDirectory() } : { name, isFolder: false, isBroken: true };
                }),
            );
        },
        sizeOf: async (file) => {
            const stats = await fs.stat(locate(file)).catch(orNullIfMissing);
            return stats?.isFile() ? stats.size : null;
        },
        identify: (ref) => fs.realpath(locate(ref)).catch(() => locate(ref)),
        reading: async (file, work) => {
            const handle = await fs.open(locate(file), constants.O_RDONLY | constants.O_NONBLOCK);
            try {
                const { size } = await handle.stat();
                const readSome = async (offset: number, length: number) => {
                    const bytes = new Uint8Array(length);
                    return bytes.subarray(0, (await handle.read(bytes, 0, bytes.length, offset)).bytesRead);
                };
                return await work(byteSource(size, readSome));
            } finally {
                await handle.close();
            }
        },
        copy: async (from, to) => {
            await fs.mkdir(path.dirname(locate(to)), { recursive: true });
            await fs.copyFile(locate(from), locate(to), constants.COPYFILE_EXCL);
            return to;
        },
        move: async (from, to) => {
            requireOwnRoots(from, to);
            if (await fs.lstat(locate(to)).catch(orNullIfMissing)) throw nameIsTaken();
            await fs.mkdir(path.dirname(locate(to)), { recursive: true });
            await fs.rename(locate(from), locate(to));
        },
        remove: (file) => fs.rm(locate(file), { force: true }),
        openUri: async (file) => ({ uri: pathToFileURL(locate(file)).href, release: () => undefined }),
    };
};
