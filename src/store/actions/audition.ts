import type { Loan } from '../../types/files';
import type { Track } from '../../types/track';
import { openedEngine } from '../session';

/** A URI that the player can open. Null if the track has no file here. */
export const openTrackUri = async (track: Track): Promise<Loan | null> => {
    const { catalog, files } = openedEngine();
    const place = catalog.placeOf(track);
    return place && (await files.sizeOf(place)) !== null ? files.lend(place) : null;
};
