import { createStore, del, get, promisifyRequest } from 'idb-keyval';
import type { FileAccess, Place } from '../../types/files';
import { MUSIC_ROOT, TRASH_ROOT } from '../../types/files';
import { newId } from '../../utils/ids';

const kept = createStore('audio-files', 'files');
const chosen = new Map<string, Blob>();

const keyOf = ({ root, path }: Place): string => (path ? `${root}/${path}` : root);
const find = async (place: Place): Promise<Blob | undefined> =>
    chosen.get(keyOf(place)) ?? get<Blob>(keyOf(place), kept);

const blobAt = async (place: Place): Promise<Blob> => {
    const blob = await find(place);
    if (!blob) throw new Error('The file is missing.');
    return blob;
};

/** Gives a file from the picker a place, which lasts until it is removed or the page closes. */
export const placeOfBlob = (blob: Blob): Place => {
    const root = `chosen:${newId()}`;
    chosen.set(root, blob);
    return { root, path: '' };
};

/** The browser has only the app's own two folders, kept in IndexedDB under their paths. */
export const deviceFiles: FileAccess = {
    canRead: async (root) => root === MUSIC_ROOT || root === TRASH_ROOT,
    list: async (folder) => {
        const prefix = `${keyOf(folder)}/`;
        const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
        const keys = await kept('readonly', (store) => promisifyRequest(store.getAllKeys(range)));
        const parts = keys.map((key) => (key as string).slice(prefix.length).split('/'));
        return [...new Map(parts.map(([name, ...rest]) => [name, { name, isFolder: rest.length > 0 }])).values()];
    },
    sizeOf: async (place) => (await find(place))?.size ?? null,
    identify: async (place) => keyOf(place),
    reading: async (place, work) => {
        const blob = await blobAt(place);
        return work({
            size: blob.size,
            read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
        });
    },
    copy: async (from, to) => {
        // A stored File may be only a reference to the original, so the bytes themselves are stored.
        const copy = new Blob([await (await blobAt(from)).arrayBuffer()]);
        await kept('readwrite', (store) => {
            store.add(copy, keyOf(to));
            return promisifyRequest(store.transaction);
        });
    },
    remove: async (place) => {
        if (!chosen.delete(keyOf(place))) await del(keyOf(place), kept);
    },
    lend: async (place) => {
        const uri = URL.createObjectURL(await blobAt(place));
        return { uri, release: () => URL.revokeObjectURL(uri) };
    },
};
