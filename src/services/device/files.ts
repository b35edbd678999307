import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { MUSIC_ROOT, TRASH_ROOT, type FileAccess, type Place } from '../../types/files';
import { Pacer } from '../../utils/steps';
import { baseName } from '../../utils/wording';
import { documentIn, isContentUri, nameIn } from './androidTree';

const COPY_BYTES = 1024 * 1024;

const isOwn = (root: string): boolean => root === MUSIC_ROOT || root === TRASH_ROOT;

/** Worked out at each use, since iOS moves the app's container with updates. */
const uriOf = ({ root, path }: Place): string => {
    const base = isOwn(root) ? Paths.join(Paths.document, root) : root;
    return documentIn(root, path)?.uri ?? (path ? Paths.join(base, path) : base);
};

const parentOf = ({ root, path }: Place): Place => ({ root, path: path.slice(0, Math.max(0, path.lastIndexOf('/'))) });

const makeTreeFolder = (place: Place): Directory => {
    const folder = new Directory(uriOf(place));
    if (!folder.exists && place.path) makeTreeFolder(parentOf(place)).createDirectory(baseName(place.path));
    return folder;
};

/** In an Android tree a file can only be made through its folder, and `File.copy` would use the source's name. */
const copyIntoTree = async (from: Place, to: Place): Promise<void> => {
    // Any other type lets Android add an extension of its own.
    const target = makeTreeFolder(parentOf(to)).createFile(baseName(to.path), 'application/octet-stream');
    const handle = target.open(FileMode.WriteOnly);
    const pacer = new Pacer();
    try {
        await deviceFiles.reading(from, async (source) => {
            for (let offset = 0; offset < source.size; offset += COPY_BYTES) {
                handle.writeBytes(await source.read(offset, COPY_BYTES));
                await pacer.breathe();
            }
        });
    } finally {
        handle.close();
    }
};

export const deviceFiles: FileAccess = {
    canRead: async (root) => {
        try {
            // iOS can say that a folder exists after access to it has lapsed, so it must also be listed.
            const folder = isOwn(root) ? null : new Directory(uriOf({ root, path: '' }));
            return !folder || (folder.exists && (isContentUri(root) || Array.isArray(folder.listAsRecords())));
        } catch {
            return false;
        }
    },
    list: async (place) => {
        const folder = new Directory(uriOf(place));
        if (!folder.exists) return [];
        return folder.list().map((entry) => ({ name: nameIn(entry.uri), isFolder: entry instanceof Directory }));
    },
    sizeOf: async (place) => {
        const file = new File(uriOf(place));
        return file.exists ? file.size : null;
    },
    identify: async (place) =>
        documentIn(place.root, place.path)?.id ?? decodeURIComponent(uriOf(place)).replace(/\/$/, ''),
    reading: async (place, work) => {
        const handle = new File(uriOf(place)).open(FileMode.ReadOnly);
        try {
            const size = handle.size ?? 0;
            const read = async (offset: number, length: number): Promise<Uint8Array> => {
                if (offset >= size) return new Uint8Array(0);
                handle.offset = offset;
                return handle.readBytes(Math.min(length, size - offset));
            };
            return await work({ size, read });
        } finally {
            handle.close();
        }
    },
    copy: async (from, to) => {
        const [source, target] = [new File(uriOf(from)), new File(uriOf(to))];
        if (!source.exists) throw new Error('The file is missing.');
        if (target.exists) throw new Error('A file of that name is already there.');
        if (isContentUri(to.root)) return copyIntoTree(from, to);
        new Directory(uriOf(parentOf(to))).create({ intermediates: true, idempotent: true });
        await source.copy(target);
    },
    remove: async (place) => {
        const file = new File(uriOf(place));
        if (file.exists) file.delete();
    },
    lend: async (place) => ({ uri: uriOf(place), release: () => undefined }),
};
