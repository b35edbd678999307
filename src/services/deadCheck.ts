import type { Track, TrackStatus } from '../types/track';
import { inBatches } from './batches';
import { unreachableRootIds } from './files/fileChecks';
import type { Job } from './operations';
import { settleTrash } from './purging/trashRestore';
import { deleteTracks } from './removal';
import type { Workbench } from './workbench';

/**
 * Marks tracks dead or local by whether their files exist. Unreachable is not gone: a track keeps its status when its
 * folder can't be read. The check at launch writes only the tracks that changed, which is nearly always none.
 */
export const checkFiles = async (bench: Workbench, job: Job, write: 'all' | 'changed'): Promise<void> => {
    const { catalog, files } = bench;
    await settleTrash(bench);
    const unreachable = await unreachableRootIds(bench);
    const tracks = catalog.all('tracks').filter(({ rootId }) => rootId && !unreachable.has(rootId));
    const lastCheckedAt = new Date().toISOString();
    await inBatches(job, 'Checking files', tracks, async (batch, start) => {
        const checked: Track[] = [];
        for (const [index, track] of batch.entries()) {
            await job.reach(start + index);
            const place = catalog.placeOf(track);
            const size = place && (await files.sizeOf(place).catch(() => undefined));
            if (size === undefined) continue;
            const status: TrackStatus = size === null ? 'dead' : 'local';
            if (write === 'all' || status !== track.status) checked.push({ ...track, status, lastCheckedAt });
        }
        if (checked.length === 0) return;
        // A card pulled out just now would have made its files look missing.
        const lost = await unreachableRootIds(bench);
        await catalog.commit(() => ({ put: { tracks: checked.filter(({ rootId }) => !lost.has(rootId ?? '')) } }));
    });
};

/** Of the tracks that the user saw as dead, deletes those that a fresh check still finds dead. */
export const deleteDeadTracks = async (
    bench: Workbench,
    job: Job,
    ids: readonly string[],
    tally: { deleted: number },
): Promise<void> => {
    await checkFiles(bench, job, 'changed');
    const unreachable = await unreachableRootIds(bench);
    const dead = bench.catalog
        .tracksOf(ids)
        .filter(({ status, rootId }) => status === 'dead' && !unreachable.has(rootId ?? ''));
    await deleteTracks(
        bench.catalog,
        job,
        dead.map(({ id }) => id),
        tally,
    );
};
