import type { Doubt } from '../../types/reasons';
import type { MusicDeletion, Replacement } from '../../types/records';
import type { Change } from '../../types/storage';
import type { Track } from '../../types/track';
import { idOf, newId } from '../../utils/ids';
import { inBatches } from '../operations/batches';
import type { Job } from '../operations/job';
import type { Catalog } from './catalog';
import type { LibraryContext } from './libraryContext';

export interface DeleteTally {
    deleted: number;
}

/** A track that leaves the library, with the keeper that takes its place, if any does. */
interface Leaving {
    id: string;
    keeperId: string | null;
    waivedDoubt?: Doubt | null;
}

/**
 * The one way a track leaves the library. The same transaction records who takes its place, and `updateReferences`
 * later rewrites every mention of it, once for a whole operation.
 */
export const removalOf = (catalog: Catalog, leaving: readonly Leaving[]): Required<Change> => {
    const [files, musicDeletions]: [Track[], MusicDeletion[]] = [[], []];
    for (const { id, keeperId, waivedDoubt = null } of leaving) {
        const track = catalog.get('tracks', id);
        if (!keeperId || !track) continue;
        if (track.onComputer) musicDeletions.push({ id, track, keeperId, waivedDoubt });
        else if (track.status === 'local' && !track.damaged) files.push(track);
    }
    const replacements = leaving.map(({ id, keeperId }): Replacement => [id, keeperId]);
    return {
        delete: { tracks: leaving.map(idOf) },
        put: { removals: [{ id: newId(), replacements, files }], musicDeletions },
    };
};

/** Removes records only. No file is touched. */
export const deleteTracks = (
    { catalog }: LibraryContext,
    job: Job,
    tally: DeleteTally,
    ids: readonly string[],
): Promise<void> =>
    inBatches(job, 'Deleting tracks', ids, async (batch) => {
        await catalog.commit(() =>
            removalOf(
                catalog,
                batch.map((id) => ({ id, keeperId: null })),
            ),
        );
        tally.deleted += batch.length;
    });
