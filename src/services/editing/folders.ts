import type { Folder } from '../../types/records';
import type { Track } from '../../types/track';
import { newId } from '../../utils/ids';
import { Pacer } from '../../utils/steps';
import type { LibraryContext } from '../catalog/libraryContext';

export type PickedFolder = Omit<Folder, 'id'>;

export const adoptFolder = async ({ catalog }: LibraryContext, picked: PickedFolder): Promise<Folder> => {
    const known = catalog.all('folders').find(({ uri }) => uri === picked.uri);
    if (known) return known;
    const folder = { id: newId(), ...picked };
    await catalog.commit(() => ({ put: { folders: [folder] } }));
    return folder;
};

/** Points a folder that couldn't be read at a new pick, if one of its files is found there. Returns whether it did. */
export const relinkFolder = async ({ catalog, files }: LibraryContext, id: string, picked: PickedFolder) => {
    const pacer = new Pacer();
    let found = catalog.get('folders', id)?.uri === picked.uri;
    for (const { rootId, filePath, sizeBytes } of catalog.all('tracks')) {
        if (found) break;
        if (rootId !== id || !filePath || sizeBytes === null) continue;
        found = (await files.sizeOf({ root: picked.uri, path: filePath }).catch(() => null)) === sizeBytes;
        await pacer.checkpoint();
    }
    if (found) await catalog.commit(() => ({ put: { folders: [{ id, ...picked }] } }));
    return found;
};

export const withoutFolder = (track: Track): Track => ({ ...track, status: 'dead', rootId: null });

export const forgetFolder = ({ catalog }: LibraryContext, id: string): Promise<void> =>
    catalog.commit(() => ({
        delete: { folders: [id] },
        put: {
            tracks: catalog
                .all('tracks')
                .filter(({ rootId }) => rootId === id)
                .map(withoutFolder),
        },
    }));
