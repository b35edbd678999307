import type { OpenedUri } from '../../types/files';
import type { Track } from '../../types/track';
import { openedEngine } from '../session';

/** A URI that the player can open. Null if the track has no file here. */
export const openTrackUri = async (track: Track): Promise<OpenedUri | null> => {
    const { catalog, files } = openedEngine();
    const ref = catalog.fileRefOf(track);
    return ref && (await files.sizeOf(ref)) !== null ? files.openUri(ref) : null;
};
