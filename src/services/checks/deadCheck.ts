import type { FileRef } from '../../types/files';
import { isFromOlderFormat, type Track } from '../../types/track';
import { memoize } from '../../utils/collections';
import { forEachInSteps } from '../../utils/steps';
import { baseName } from '../../utils/wording';
import type { LibraryContext } from '../catalog/libraryContext';
import { refreshOf } from '../catalog/recordRefresh';
import { deleteTracks, type DeleteTally } from '../catalog/removal';
import { withoutFolder } from '../editing/folders';
import { checkFolders } from '../files/fileChecks';
import { rereadRecord } from '../files/fileRecords';
import { inBatches } from '../operations/batches';
import type { Job } from '../operations/job';
import { recoverTrash } from '../trash/recoverTrash';

/** Tells whether a file is there from one listing of its folder, which on Android is far cheaper than asking for each. */
const listingsOf = ({ files }: LibraryContext): ((file: FileRef) => Promise<boolean>) => {
    const namesUnder = memoize((root: string) =>
        memoize(async (path: string) => {
            const entries = await files.list({ root, path }).catch(() => []);
            return new Set(entries.flatMap(({ name, isBroken }) => (isBroken ? [] : name)));
        }),
    );
    return async ({ root, path }) => {
        const name = baseName(path);
        return (await namesUnder(root)(path.slice(0, -name.length).replace(/\/$/, ''))).has(name);
    };
};

/**
 * Marks tracks dead or local by whether their files exist. Unreachable is not gone: a track keeps its status when its
 * folder can't be read. A `quick` check reads only a file that is back, or whose record is from an older format, and nearly
 * always writes nothing. A `full` one refreshes every record from its file.
 */
export const checkFiles = async (context: LibraryContext, job: Job, depth: 'quick' | 'full'): Promise<void> => {
    const { catalog } = context;
    await recoverTrash(context);
    const unreachable = await checkFolders(context);
    const tracks = catalog.all('tracks').filter(({ rootId }) => rootId && !unreachable.has(rootId));
    const isListed = listingsOf(context);
    const refreshed = { lastCheckedAt: new Date().toISOString(), digest: null };

    const check = async (track: Track, ref: FileRef): Promise<Track> => {
        const isComplete = track.status === 'local' && !isFromOlderFormat(track);
        if (depth === 'quick' && isComplete && (await isListed(ref))) return track;
        const read = await rereadRecord(context, track, ref);
        return depth === 'quick' && read === track ? track : { ...read, ...refreshed };
    };

    await inBatches(job, 'Checking files', tracks, async (batch, start) => {
        const checked: Track[] = [];
        for (const [index, track] of batch.entries()) {
            await job.reportProgress(start + index);
            const ref = catalog.fileRefOf(track);
            // It has none if its folder's record was damaged.
            const now = ref ? await check(track, ref).catch(() => track) : withoutFolder(track);
            if (now !== track) checked.push(now);
        }
        if (checked.length === 0) return;
        // A card pulled out just now would have made its files look missing.
        const gone = await checkFolders(context);
        const reachable = checked.filter(({ rootId }) => !gone.has(rootId ?? ''));
        await catalog.commit(() => refreshOf(catalog, reachable));
    });
};

/** Of the tracks that the user saw as dead, deletes those that a fresh check still finds dead. */
export const deleteDeadTracks = async (
    context: LibraryContext,
    job: Job,
    tally: DeleteTally,
    ids: readonly string[],
) => {
    await checkFiles(context, job, 'quick');
    const unreachable = await checkFolders(context);
    const isDead = (track?: Track) => track?.status === 'dead' && !unreachable.has(track.rootId ?? '');
    const deadIds: string[] = [];
    await job.run(forEachInSteps(ids, (id) => isDead(context.catalog.get('tracks', id)) && deadIds.push(id)));
    await deleteTracks(context, job, tally, deadIds);
};
