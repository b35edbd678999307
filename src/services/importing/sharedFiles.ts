import { aliasKey, pathKey, volumeOf } from '../../dedupe/judging/computerPaths';
import type { LibraryExport } from '../../formats/libraryExport/readLibraryExport';
import type { Track } from '../../types/track';
import { appendTo } from '../../utils/collections';
import { forEachInSteps, type Steps } from '../../utils/steps';
import type { Catalog } from '../catalog/catalog';
import { inBatches } from '../operations/batches';
import type { Job } from '../operations/job';
import type { EntryMatches } from './entryMatching';
import { isOnComputer, type SharerCounts } from './exportRecords';

/** A file on a computer, with the id of the record that names it or is about to. */
type NamedFile = Pick<Track, 'filePath' | 'sizeBytes'> & { id?: string };

export type CountsOf = (file: NamedFile) => SharerCounts;

/** Counts the other entries that have a file's key, in the sets that `isShared` accepts. */
function* counterBy(
    files: readonly NamedFile[],
    keyOf: (file: NamedFile) => string,
    isShared: (set: NamedFile[]) => boolean = () => true,
): Steps<(file: NamedFile) => number> {
    const firstWith = new Map<string, NamedFile>();
    const sets = new Map<string, NamedFile[]>();
    yield* forEachInSteps(files, (file) => {
        const key = keyOf(file);
        const first = firstWith.get(key);
        if (!first) firstWith.set(key, file);
        else if (sets.has(key)) appendTo(sets, key, file);
        else sets.set(key, [first, file]);
    });
    const counts = new Map<string, number>();
    yield* forEachInSteps([...sets], ([key, set]) => {
        // A record that is about to change is here twice, and is no other entry to itself.
        const others = new Set(set.map((file) => file.id ?? file)).size - 1;
        if (others > 0 && isShared(set)) counts.set(key, others);
    });
    firstWith.clear();
    sets.clear();
    return (file) => (counts.size > 0 ? (counts.get(keyOf(file)) ?? 0) : 0);
}

/** For each of the files, how many of the others may be the same one. */
export function* countAmong(files: readonly NamedFile[]): Steps<CountsOf> {
    const volumes = new Set<string>();
    yield* forEachInSteps(files, (file) => volumes.size > 1 || volumes.add(volumeOf(file)));
    const onPath = yield* counterBy(files, pathKey);
    const aliases = yield* counterBy(volumes.size > 1 ? files : [], aliasKey, (set) =>
        set.some((file) => volumeOf(file) !== volumeOf(set[0])),
    );
    return (file) => ({ samePathCount: onPath(file), aliasCount: aliases(file) });
}

export function* computerEntriesIn(catalog: Catalog): Steps<Track[]> {
    const entries: Track[] = [];
    yield* forEachInSteps(catalog.all('tracks'), (track) => track.onComputer && entries.push(track));
    return entries;
}

/** The records whose counts change, as they will be. */
function* recounted(entries: readonly Track[], countsOf: (track: Track) => SharerCounts): Steps<Track[]> {
    const changed: Track[] = [];
    yield* forEachInSteps(entries, (track) => {
        const counts = countsOf(track);
        if (counts.samePathCount !== track.samePathCount || counts.aliasCount !== track.aliasCount)
            changed.push({ ...track, ...counts });
    });
    return changed;
}

/** The records whose counts are too low, as they will be. */
export const raised = (entries: readonly Track[], countsOf: CountsOf): Steps<Track[]> =>
    recounted(entries, (track) => {
        const { samePathCount, aliasCount } = countsOf(track);
        return {
            samePathCount: Math.max(samePathCount, track.samePathCount),
            aliasCount: Math.max(aliasCount, track.aliasCount),
        };
    });

function* incomingFiles({ entries }: LibraryExport, { known, skipped }: EntryMatches): Steps<NamedFile[]> {
    const files: NamedFile[] = [];
    yield* forEachInSteps(entries, (entry) => {
        const [{ location: filePath, sizeBytes }, track] = [entry, known.get(entry)];
        const isRecorded = track?.onComputer && track.filePath === filePath && track.sizeBytes === sizeBytes;
        if (!isRecorded && !skipped.has(entry) && isOnComputer(entry))
            files.push({ id: track?.id, filePath, sizeBytes });
    });
    return files;
}

const store = (catalog: Catalog, job: Job, changed: Track[]): Promise<void> =>
    inBatches(job, 'Noting shared files', changed, (tracks) => catalog.commit(() => ({ put: { tracks } })));

/**
 * Call before an import writes any record, and write each with the counts that this gives. They take in both the
 * library and the export, so wherever the import stops, none is too low. One that is too high only makes a copy stay.
 */
export const raiseCounts = async (
    catalog: Catalog,
    job: Job,
    library: LibraryExport,
    matches: EntryMatches,
): Promise<CountsOf> => {
    const entries = await job.run(computerEntriesIn(catalog));
    const incoming = await job.run(incomingFiles(library, matches));
    const countsOf = await job.run(countAmong(incoming.concat(entries)));
    await store(catalog, job, await job.run(raised(entries, countsOf)));
    return countsOf;
};

/** Makes the counts exact once an import has run to its end. None is too low, so only those above 0 need a look. */
export const lowerCounts = async (catalog: Catalog, job: Job): Promise<void> => {
    const entries = await job.run(computerEntriesIn(catalog));
    const sharing = entries.filter(({ samePathCount, aliasCount }) => samePathCount + aliasCount > 0);
    await store(catalog, job, await job.run(recounted(sharing, await job.run(countAmong(sharing)))));
};
