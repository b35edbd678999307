import { aliasKey, pathKey } from '../../dedupe/judging/computerPaths';
import { isLost } from '../../dedupe/trackKinds';
import type { LibraryExport } from '../../formats/libraryExport/readLibraryExport';
import type { Track } from '../../types/track';
import { forEachInSteps, type Steps } from '../../utils/steps';
import { inBatches } from '../operations/batches';
import type { Catalog } from '../catalog/catalog';
import type { Job } from '../operations/job';
import type { LibraryContext } from '../catalog/libraryContext';
import { pathUsersAfter, type EntryMatches } from './entryMatching';
import { asLost, isComplete, isSupersededBy, type ExportHeader } from './exportRecords';
import type { ImportTally } from './trackWriter';

/** The tracks that a newer whole export of their library no longer holds. */
function* findVanished(catalog: Catalog, library: LibraryExport, known: Iterable<Track>): Steps<Track[]> {
    const held = new Set(known);
    const failedIds = new Set(library.failures.map(({ cloudId }) => cloudId ?? ''));
    const vanished: Track[] = [];
    yield* forEachInSteps(catalog.all('tracks'), (track) => {
        if (track.rootId || isLost(track) || held.has(track) || !isSupersededBy(track, library)) return;
        if (!track.cloudId || !failedIds.has(track.cloudId)) vanished.push(track);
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
 * The ids of those that leave the list to delete in Music: `returned` are still in the export, and the `others` are shown
 * to be deleted, or may be the file of an entry that is new.
 */
function* findUnlisted(catalog: Catalog, library: LibraryExport, { known }: EntryMatches) {
    const unlisted = { returned: [] as string[], others: [] as string[] };
    if (catalog.all('musicDeletions').length === 0) return unlisted;
    const [ids, paths, newFiles] = [new Set<string | null>(), new Set<string>(), new Set<string>()];
    yield* forEachInSteps(library.entries, (entry) => {
        const { cloudId, location: filePath, sizeBytes } = entry;
        if (cloudId) ids.add(cloudId);
        paths.add(pathKey({ filePath }));
        if (known.get(entry)?.filePath !== filePath) newFiles.add(aliasKey({ filePath, sizeBytes }));
    });
    yield* forEachInSteps(catalog.all('musicDeletions'), ({ id, track }) => {
        if (ids.has(track.cloudId) || paths.has(pathKey(track))) unlisted.returned.push(id);
        else if ((isComplete(library) && isSupersededBy(track, library)) || newFiles.has(aliasKey(track)))
            unlisted.others.push(id);
    });
    return unlisted;
}

/** Writes what makes a purge more careful. That comes first, so an import that is cut short errs on the safe side. */
export const writeSafeguards = async (
    { catalog }: LibraryContext,
    job: Job,
    tally: ImportTally,
    library: LibraryExport,
    matches: EntryMatches,
): Promise<void> => {
    const { returned, others } = await job.run(findUnlisted(catalog, library, matches));
    await inBatches(job, 'Updating the list to delete', returned.concat(others), (musicDeletions) =>
        catalog.commit(() => ({ delete: { musicDeletions } })),
    );
    tally.returned = returned.length;
    const shared = await job.run(findPathChanges(catalog, library, matches));
    await inBatches(job, 'Noting shared files', shared, (tracks) => catalog.commit(() => ({ put: { tracks } })));
    const vanished = isComplete(library) ? await job.run(findVanished(catalog, library, matches.known.values())) : [];
    await inBatches(job, 'Noting deleted tracks', vanished, async (batch) => {
        await catalog.commit(() => ({ put: { tracks: batch.map(asLost) } }));
        tally.lost += batch.length;
    });
};
