import { aliasKey, pathKey } from '../../dedupe/judging/computerPaths';
import { queuedIds } from '../../dedupe/marks';
import { isLost } from '../../dedupe/trackKinds';
import type { LibraryExport } from '../../formats/libraryExport/readLibraryExport';
import type { Track } from '../../types/track';
import { forEachInSteps, type Steps } from '../../utils/steps';
import type { Catalog } from '../catalog/catalog';
import type { LibraryContext } from '../catalog/libraryContext';
import { inBatches } from '../operations/batches';
import type { Job } from '../operations/job';
import { pathUsersAfter, type EntryMatches } from './entryMatching';
import { asLost, isComplete, isSupersededBy, type ExportHeader } from './exportRecords';
import type { ImportTally } from './trackWriter';

/** The export still holds these entries, though it can't be told what they say. */
const failedIdsOf = ({ failures }: LibraryExport) =>
    new Set<string | null>(failures.flatMap(({ cloudId }) => cloudId ?? []));

/** The tracks that a newer whole export of their library no longer holds. */
function* findVanished(catalog: Catalog, library: LibraryExport, known: Iterable<Track>): Steps<Track[]> {
    const held = new Set(known);
    const failedIds = failedIdsOf(library);
    const vanished: Track[] = [];
    yield* forEachInSteps(catalog.all('tracks'), (track) => {
        if (track.rootId || isLost(track) || held.has(track) || !isSupersededBy(track, library)) return;
        if (!failedIds.has(track.cloudId)) vanished.push(track);
    });
    return vanished;
}

/** The records whose files this export has come to need, or needs no more. */
function* findPathChanges(catalog: Catalog, header: ExportHeader, { neededPaths }: EntryMatches): Steps<Track[]> {
    const changed: Track[] = [];
    yield* forEachInSteps(catalog.all('tracks'), (track) => {
        const pathUsedBy = pathUsersAfter(header, neededPaths.has(track.filePath), track.pathUsedBy);
        if (pathUsedBy !== track.pathUsedBy) changed.push({ ...track, pathUsedBy });
    });
    return changed;
}

/**
 * The ids of those that leave the list to delete in Music: `returned` are still in the export, and `gone` are shown to be
 * deleted. The `unsure` failed to be read, or may be the file of an entry that is new.
 */
function* findUnlisted(catalog: Catalog, library: LibraryExport, { known }: EntryMatches) {
    const unlisted = { returned: [] as string[], gone: [] as string[], unsure: [] as string[] };
    if (catalog.all('musicDeletions').length === 0) return unlisted;
    const [ids, paths, newFiles] = [new Set<string | null>(), new Set<string>(), new Set<string>()];
    yield* forEachInSteps(library.entries, (entry) => {
        const { cloudId, location: filePath, sizeBytes } = entry;
        if (cloudId) ids.add(cloudId);
        paths.add(pathKey({ filePath }));
        if (known.get(entry)?.filePath !== filePath) newFiles.add(aliasKey({ filePath, sizeBytes }));
    });
    const failedIds = failedIdsOf(library);
    yield* forEachInSteps(catalog.all('musicDeletions'), ({ id, track }) => {
        if (ids.has(track.cloudId) || paths.has(pathKey(track))) unlisted.returned.push(id);
        else if (failedIds.has(track.cloudId) || newFiles.has(aliasKey(track))) unlisted.unsure.push(id);
        else if (isComplete(library) && isSupersededBy(track, library)) unlisted.gone.push(id);
    });
    return unlisted;
}

/** Counts what became of the cloud copies that were deleted here, and gives those of which the export shows nothing. */
export function* settleDeletedCloud(
    cloudIds: readonly string[],
    library: LibraryExport,
    tally: ImportTally,
): Steps<string[]> {
    if (cloudIds.length === 0) return [];
    const unseen = new Set<string | null>(cloudIds);
    yield* forEachInSteps(library.entries, ({ cloudId }) => (tally.returned += Number(unseen.delete(cloudId))));
    const failedIds = failedIdsOf(library);
    const unsettled = cloudIds.filter((id) => unseen.has(id) && (failedIds.has(id) || !isComplete(library)));
    tally.gone += unseen.size - unsettled.length;
    return unsettled;
}

/** Writes what makes a purge more careful. That comes first, so an import that is cut short errs on the safe side. */
export const writeSafeguards = async (
    { catalog }: LibraryContext,
    job: Job,
    tally: ImportTally,
    library: LibraryExport,
    matches: EntryMatches,
): Promise<void> => {
    const { returned, gone, unsure } = await job.run(findUnlisted(catalog, library, matches));
    await inBatches(job, 'Updating the list to delete', returned.concat(gone, unsure), (musicDeletions) =>
        catalog.commit(() => ({ delete: { musicDeletions } })),
    );
    tally.returned = returned.length;
    tally.gone = gone.length;
    const queued = queuedIds(catalog.all('playlists'));
    const held = [...matches.known.values()];
    await job.run(forEachInSteps(held, ({ id }) => (tally.stillInCloud += Number(queued.has(id)))));
    const shared = await job.run(findPathChanges(catalog, library, matches));
    await inBatches(job, 'Noting shared files', shared, (tracks) => catalog.commit(() => ({ put: { tracks } })));
    const vanished = isComplete(library) ? await job.run(findVanished(catalog, library, held)) : [];
    await inBatches(job, 'Noting deleted tracks', vanished, async (batch) => {
        await catalog.commit(() => ({ put: { tracks: batch.map(asLost) } }));
        for (const { id } of batch) tally[queued.has(id) ? 'gone' : 'lost']++;
    });
};
