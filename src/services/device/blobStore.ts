import { createStore, get, getMany, promisifyRequest } from 'idb-keyval';
import { newId } from '../../utils/ids';
import { createQueue } from '../../utils/queue';
import { fileIsMissing, nameIsTaken } from './fileErrors';

/*
 * The browser's files, in IndexedDB. Storing a blob under another key needs room for a second copy, so a blob keeps
 * its key for life and a move rewrites only a small entry:
 *
 *     entry:<path>    an Entry
 *     blob:<id>       a blob
 *     <path>          a blob that version 0.1.0 stored, which is the file at that path unless it has moved
 *     moved:<key>     true once the blob under that key has moved
 */
interface Entry {
    blobKey: string;
    /** Chromium frees a deleted blob only when every Blob read from it is collected, so a size is read without one. */
    size: number;
}

const store = createStore('audio-files', 'files');
const oneAtATime = createQueue();

const entryKey = (path: string): string => `entry:${path}`;
const movedKey = (blobKey: string): string => `moved:${blobKey}`;

const transact = (write: (files: IDBObjectStore) => void): Promise<void> =>
    store('readwrite', (files) => {
        write(files);
        return promisifyRequest(files.transaction);
    });

/** What follows `prefix` in each key that starts with it. */
const keysAfter = async (prefix: string): Promise<string[]> => {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    const keys = await store('readonly', (files) => promisifyRequest(files.getAllKeys(range)));
    return keys.map((key) => String(key).slice(prefix.length));
};

const entryAt = async (path: string): Promise<Entry | undefined> => {
    const [entry, hasMoved] = await getMany<Entry | true | undefined>([entryKey(path), movedKey(path)], store);
    if (typeof entry === 'object') return entry;
    const blob = hasMoved ? undefined : await get<Blob>(path, store);
    return blob && { blobKey: path, size: blob.size };
};

const requireFree = async (path: string): Promise<void> => {
    if (await entryAt(path)) throw nameIsTaken();
};

export const blobStore = {
    /** The paths under a folder, at any depth, relative to it. */
    pathsUnder: async (folder: string): Promise<string[]> => {
        const prefix = `${folder}/`;
        const moved = new Set(await keysAfter(movedKey(prefix)));
        const unmoved = (await keysAfter(prefix)).filter((path) => !moved.has(path));
        return unmoved.concat(await keysAfter(entryKey(prefix)));
    },
    sizeOf: async (path: string): Promise<number | null> => (await entryAt(path))?.size ?? null,
    read: async (path: string): Promise<Blob> => {
        const entry = await entryAt(path);
        const blob = entry && (await get<Blob>(entry.blobKey, store));
        if (!blob) throw fileIsMissing();
        return blob;
    },
    add: (path: string, blob: Blob): Promise<void> =>
        oneAtATime(async () => {
            await requireFree(path);
            const entry: Entry = { blobKey: `blob:${newId()}`, size: blob.size };
            await transact((files) => {
                files.add(blob, entry.blobKey);
                files.add(entry, entryKey(path));
            });
        }),
    move: (from: string, to: string): Promise<void> =>
        oneAtATime(async () => {
            const entry = await entryAt(from);
            if (!entry) throw fileIsMissing();
            await requireFree(to);
            await transact((files) => {
                files.delete(entryKey(from));
                files.add(entry, entryKey(to));
                files.put(true, movedKey(entry.blobKey));
            });
        }),
    /** Writes nothing, so it works when the quota is exceeded too. */
    remove: (path: string): Promise<void> =>
        oneAtATime(async () => {
            const entry = await entryAt(path);
            if (!entry) return;
            await transact((files) => {
                for (const key of [entryKey(path), entry.blobKey, movedKey(entry.blobKey)]) files.delete(key);
            });
        }),
};
