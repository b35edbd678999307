import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync, StorageAccessFramework } from 'expo-file-system/legacy';
import { isOwnRoot, type FileAccess, type FolderEntry, type FileRef } from '../../types/files';
import { documentIn, isContentUri, nameIn } from './androidTree';
import { copyIntoTree } from './copyIntoTree';
import { fileIsMissing, fileIsUnreadable, nameIsTaken, requireOwnRoots } from './fileErrors';
import { childOf, parentOf, uriOf } from './fileUris';
import { realNames, refuseEvicted } from './iCloud';
import { readFile } from './readFile';

/** `Directory.list` would hold the JS thread while it queries each child. */
const namesIn = async (folder: FileRef): Promise<string[]> =>
    isContentUri(folder.root)
        ? (await StorageAccessFramework.readDirectoryAsync(uriOf(folder))).map(nameIn)
        : realNames(folder, await readDirectoryAsync(uriOf(folder)));

/** A listing gives only names, and a folder can be named like a song, so the kind is asked for when it is first read. */
const entryOf = (folder: FileRef, name: string): FolderEntry => {
    let isFolder: boolean | undefined;
    return {
        name,
        get isFolder() {
            return (isFolder ??= new Directory(uriOf(childOf(folder, name))).exists);
        },
    };
};

const fileAt = (ref: FileRef): File | null => {
    const file = new File(uriOf(ref));
    if (file.exists) return file;
    refuseEvicted(ref);
    return null;
};

/** The file to copy or move, once it is known to be there and `to` is known to be free. */
const sourceFor = (from: FileRef, to: FileRef): File => {
    const source = fileAt(from);
    if (!source) throw fileIsMissing();
    if (fileAt(to)) throw nameIsTaken();
    return source;
};

const makeFoldersFor = (ref: FileRef): File => {
    new Directory(uriOf(parentOf(ref))).create({ intermediates: true, idempotent: true });
    return new File(uriOf(ref));
};

export const deviceFiles: FileAccess = {
    canRead: async (root) => {
        if (isOwnRoot(root)) return true;
        const folder = { root, path: '' };
        try {
            if (isContentUri(root)) return new Directory(uriOf(folder)).exists;
            // iOS can say that a folder exists after access to it has lapsed, so it must be listed.
            await readDirectoryAsync(uriOf(folder));
            return true;
        } catch {
            return false;
        }
    },
    list: async (folder) => {
        try {
            return (await namesIn(folder)).map((name) => entryOf(folder, name));
        } catch (error) {
            // Where access has lapsed, every folder looks absent.
            if (new Directory(uriOf(folder)).exists || !(await deviceFiles.canRead(folder.root))) throw error;
            refuseEvicted(folder);
            return [];
        }
    },
    sizeOf: async (ref) => {
        const file = fileAt(ref);
        if (!file) return null;
        // The native side gives null for a size that it doesn't know, or 0 for an Android document.
        const size: number | null = file.size;
        if (size === null) throw fileIsUnreadable();
        return size || readFile(file, async (source) => source.size);
    },
    identify: async (ref) =>
        documentIn(ref.root, ref.path)?.id ?? decodeURIComponent(Paths.join(uriOf(ref))).replace(/\/$/, ''),
    reading: async (ref, work) => {
        const file = fileAt(ref);
        if (!file) throw fileIsMissing();
        return readFile(file, work);
    },
    copy: async (from, to) => {
        const source = sourceFor(from, to);
        if (isContentUri(to.root)) return copyIntoTree(source, to);
        await source.copy(makeFoldersFor(to));
        return to;
    },
    move: async (from, to) => {
        requireOwnRoots(from, to);
        await sourceFor(from, to).move(makeFoldersFor(to));
    },
    remove: async (ref) => fileAt(ref)?.delete(),
    openUri: async (ref) => ({ uri: uriOf(ref), release: () => undefined }),
};
