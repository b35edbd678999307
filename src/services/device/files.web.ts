import { isOwnRoot, type ChosenFile, type FileAccess, type Place } from '../../types/files';
import { newId } from '../../utils/ids';
import { blobStore } from './blobStore';
import { chosenFile } from './chosenFile';
import { requireOwnRoots } from './fileErrors';

const chosen = new Map<string, Blob>();

const keyOf = ({ root, path }: Place): string => (path ? `${root}/${path}` : root);
const blobAt = async (place: Place): Promise<Blob> => chosen.get(keyOf(place)) ?? blobStore.read(keyOf(place));

/** Gives a file from the picker a place, which lasts until it is removed or the page closes. */
export const placeOfBlob = (blob: Blob): Place => {
    const root = `chosen:${newId()}`;
    chosen.set(root, blob);
    return { root, path: '' };
};

/** A page can't change a chosen file, so the file serves as its own temporary copy. */
export const chosenBlob = (name: string, blob: Blob): ChosenFile => {
    const place = placeOfBlob(blob);
    return chosenFile(
        name,
        async () => place,
        () => deviceFiles.remove(place),
    );
};

/** The browser has only the app's own two folders. */
export const deviceFiles: FileAccess = {
    canRead: async (root) => isOwnRoot(root),
    list: async (folder) => {
        const parts = (await blobStore.pathsUnder(keyOf(folder))).map((path) => path.split('/'));
        return [...new Map(parts.map(([name, ...rest]) => [name, { name, isFolder: rest.length > 0 }])).values()];
    },
    sizeOf: async (place) => chosen.get(keyOf(place))?.size ?? blobStore.sizeOf(keyOf(place)),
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
        await blobStore.add(keyOf(to), new Blob([await (await blobAt(from)).arrayBuffer()]));
        return to;
    },
    move: async (from, to) => {
        requireOwnRoots(from, to);
        await blobStore.move(keyOf(from), keyOf(to));
    },
    remove: async (place) => {
        if (!chosen.delete(keyOf(place))) await blobStore.remove(keyOf(place));
    },
    lend: async (place) => {
        const uri = URL.createObjectURL(await blobAt(place));
        return { uri, release: () => URL.revokeObjectURL(uri) };
    },
};
