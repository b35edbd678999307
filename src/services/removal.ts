import type { Playlist } from '../types/records';
import type { Change } from '../types/storage';
import { inBatches } from './batches';
import type { Catalog } from './catalog';
import type { Job } from './operations';

/** Each track to remove, with the keeper that takes its places in user playlists, if any does. */
export type Heirs = ReadonlyMap<string, string | null>;

const without = (playlist: Playlist, heirs: Heirs): Playlist => {
    const inherit = (id: string) => (heirs.has(id) ? (playlist.kind === 'user' && heirs.get(id)) || [] : id);
    const keepers = Object.entries(playlist.keeperIds).filter((pair) => !pair.some((id) => heirs.has(id)));
    return { ...playlist, trackIds: playlist.trackIds.flatMap(inherit), keeperIds: Object.fromEntries(keepers) };
};

/** The one way a track leaves the library: its record goes, with every mention of it, in one change. */
export const removalOf = (catalog: Catalog, heirs: Heirs): Required<Change> => {
    const isGoing = (id: string) => heirs.has(id);
    const sets = catalog
        .all('intentionalSets')
        .filter((set) => set.trackIds.some(isGoing))
        .map((set) => ({ ...set, trackIds: set.trackIds.filter((id) => !isGoing(id)) }));
    return {
        delete: {
            tracks: [...heirs.keys()],
            intentionalSets: sets.filter(({ trackIds }) => trackIds.length < 2).map(({ id }) => id),
        },
        put: {
            intentionalSets: sets.filter(({ trackIds }) => trackIds.length >= 2),
            playlists: catalog
                .all('playlists')
                .filter(({ trackIds, keeperIds }) => trackIds.some((id) => isGoing(id) || isGoing(keeperIds[id])))
                .map((playlist) => without(playlist, heirs)),
        },
    };
};

/** Removes records only. No file is touched. */
export const deleteTracks = async (
    catalog: Catalog,
    job: Job,
    ids: readonly string[],
    tally: { deleted: number },
): Promise<void> => {
    await inBatches(job, 'Deleting tracks', ids, async (batch) => {
        await catalog.commit(() => removalOf(catalog, new Map(batch.map((id) => [id, null]))));
        tally.deleted += batch.length;
    });
};
