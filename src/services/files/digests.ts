import { doubtsBetween } from '../../dedupe/judging/doubts';
import { textFieldsOf, whyLeftOut } from '../../dedupe/matching/candidates';
import type { Criterion } from '../../types/search';
import type { Track } from '../../types/track';
import { appendTo } from '../../utils/collections';
import { forEachInSteps, nullUnlessCancelled, type Steps } from '../../utils/steps';
import type { LibraryContext } from '../catalog/libraryContext';
import { withBatchedWrites, FILE_BATCH_SIZE } from '../operations/batches';
import type { Job } from '../operations/job';
import { digestOf } from './reading';

/** The files that share their size with another, and of which a search by `criteria` can't trust the tags. */
function* filesToDigest(files: readonly Track[], criteria: readonly Criterion[]): Steps<Track[]> {
    const bySize = new Map<number | null, Track[]>();
    yield* forEachInSteps(files, (track) => appendTo(bySize, track.sizeBytes, track));
    const [fields, timed] = [textFieldsOf(criteria), criteria.includes('duration')];
    const isDoubtful = (track: Track) =>
        track.damaged || whyLeftOut(track, fields, timed) || doubtsBetween(track, track).length > 0;
    const wanted: Track[] = [];
    yield* forEachInSteps([...bySize.values()], (sameSize) => {
        const doubtful = sameSize.length > 1 ? sameSize.filter(isDoubtful) : [];
        if (doubtful.length > 1) for (const track of doubtful) if (track.digest === null) wanted.push(track);
    });
    return wanted;
}

/** Gives a digest to each file that needs one and has none. A file that can't be read now is passed over. */
export const digestFiles = async (context: LibraryContext, job: Job, criteria: readonly Criterion[]): Promise<void> => {
    const { catalog, files } = context;
    const wanted = await job.run(filesToDigest(catalog.localTracks(), criteria));
    if (wanted.length === 0) return;
    const total = wanted.reduce((sum, { sizeBytes }) => sum + (sizeBytes ?? 0), 0);
    job.begin('Comparing files of equal size', total, 'bytes');
    let done = 0;
    const write = (tracks: Track[]) => catalog.commit(() => ({ put: { tracks } }));
    await withBatchedWrites(FILE_BATCH_SIZE, write, async (put) => {
        for (const track of wanted) {
            const ref = catalog.fileRefOf(track);
            const digest =
                ref &&
                (await digestOf(files, ref, (bytes) => job.reportProgress((done += bytes))).catch(nullUnlessCancelled));
            if (digest) await put({ ...track, digest });
        }
    });
};
