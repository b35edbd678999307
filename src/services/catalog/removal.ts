import type { MusicDeletion, Replacement } from '../../types/records';
import type { Change } from '../../types/storage';
import { newId } from '../../utils/ids';
import { inBatches } from '../operations/batches';
import type { Catalog } from './catalog';
import type { Job } from '../operations/job';
import type { LibraryContext } from './libraryContext';

export interface DeleteTally {
    deleted: number;
}

/** A computer entry that goes in favour of a keeper. */
const musicDeletionOf = (catalog: Catalog, [id, keeperId]: Replacement): MusicDeletion | [] => {
    const track = catalog.get('tracks', id);
    return keeperId && track?.onComputer ? { id, track, keeperId } : [];
};

/**
 * The one way a track leaves the library. The same transaction records who takes its place, and `updateReferences`
 * later rewrites every mention of it, once for a whole operation.
 */
export const removalOf = (catalog: Catalog, replacements: readonly Replacement[]): Required<Change> => ({
    delete: { tracks: replacements.map(([id]) => id) },
    put: {
        removals: [{ id: newId(), replacements }],
        musicDeletions: replacements.flatMap((replacement) => musicDeletionOf(catalog, replacement)),
    },
});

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
                batch.map((id) => [id, null]),
            ),
        );
        tally.deleted += batch.length;
    });
