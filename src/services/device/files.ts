import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync, StorageAccessFramework } from 'expo-file-system/legacy';
import { isOwnRoot, type FileAccess, type FolderEntry, type Place } from '../../types/files';
import { documentIn, isContentUri, nameIn } from './androidTree';
import { copyIntoTree } from './copyIntoTree';
import { fileIsMissing, fileIsUnreadable, nameIsTaken, requireOwnRoots } from './fileErrors';
import { childOf, parentOf, uriOf } from './fileUris';
import { realNames, refuseEvicted } from './iCloud';
import { readFile } from './readFile';

/** `Directory.list` would hold the JS thread while it queries each child. */
const namesIn = async (folder: Place): Promise<string[]> =>
    isContentUri(folder.root)
        ? (await StorageAccessFramework.readDirectoryAsync(uriOf(folder))).map(nameIn)
        : realNames(folder, await readDirectoryAsync(uriOf(folder)));

/** A listing gives only names, and a folder can be named like a song, so the kind is asked for when it is first read. */
const entryOf = (folder: Place, name: string): FolderEntry => {
    let isFolder: boolean | undefined;
    return {
        name,
        get isFolder() {
            return (isFolder ??= new Directory(uriOf(childOf(folder, name))).exists);
        },
    };
};

const fileAt = (place: Place): File | null => {
    const file = new File(uriOf(place));
    if (file.exists) return file;
    refuseEvicted(place);
    return null;
};

/** The file to copy or move, once it is known to be there and `to` is known to be free. */
const sourceFor = (from: Place, to: Place): File => {
    const source = fileAt(from);
    if (!source) throw fileIsMissing();
    if (fileAt(to)) throw nameIsTaken();
    return source;
};

const makeFoldersFor = (place: Place): File => {
    new Directory(uriOf(parentOf(place))).create({ intermediates: true, idempotent: true });
    return new File(uriOf(place));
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
    sizeOf: async (place) => {
        const file = fileAt(place);
        if (!file) return null;
        // The native side gives null for a size that it doesn't know, or 0 for an Android document.
        const size: number | null = file.size;
        if (size === null) throw fileIsUnreadable();
        return size || readFile(file, async (source) => source.size);
    },
    identify: async (place) =>
        documentIn(place.root, place.path)?.id ?? decodeURIComponent(Paths.join(uriOf(place))).replace(/\/$/, ''),
    reading: async (place, work) => {
        const file = fileAt(place);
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
    remove: async (place) => fileAt(place)?.delete(),
    lend: async (place) => ({ uri: uriOf(place), release: () => undefined }),
};
