import { isOwnRoot, type ChosenFile, type FileAccess, type FileRef } from '../../types/files';
import { newId } from '../../utils/ids';
import { blobStore } from './blobStore';
import { chosenFile } from './chosenFile';
import { requireOwnRoots } from './fileErrors';

const chosen = new Map<string, Blob>();

const keyOf = ({ root, path }: FileRef): string => (path ? `${root}/${path}` : root);
const blobAt = async (ref: FileRef): Promise<Blob> => chosen.get(keyOf(ref)) ?? blobStore.read(keyOf(ref));

/** Gives a file from the picker a place, which lasts until it is removed or the page closes. */
export const fileRefOfBlob = (blob: Blob): FileRef => {
    const root = `chosen:${newId()}`;
    chosen.set(root, blob);
    return { root, path: '' };
};

/** A page can't change a chosen file, so the file serves as its own temporary copy. */
export const chosenBlob = (name: string, blob: Blob): ChosenFile => {
    const ref = fileRefOfBlob(blob);
    return chosenFile(
        name,
        async () => ref,
        () => deviceFiles.remove(ref),
    );
};

/** The browser has only the app's own two folders. */
export const deviceFiles: FileAccess = {
    canRead: async (root) => isOwnRoot(root),
    list: async (folder) => {
        const parts = (await blobStore.pathsUnder(keyOf(folder))).map((path) => path.split('/'));
        return [...new Map(parts.map(([name, ...rest]) => [name, { name, isFolder: rest.length > 0 }])).values()];
    },
    sizeOf: async (ref) => chosen.get(keyOf(ref))?.size ?? blobStore.sizeOf(keyOf(ref)),
    identify: async (ref) => keyOf(ref),
    reading: async (ref, work) => {
        const blob = await blobAt(ref);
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
    remove: async (ref) => {
        if (!chosen.delete(keyOf(ref))) await blobStore.remove(keyOf(ref));
    },
    openUri: async (ref) => {
        const uri = URL.createObjectURL(await blobAt(ref));
        return { uri, release: () => URL.revokeObjectURL(uri) };
    },
};
