import { audioTypeOf, isInBin } from '../../formats/fileNames';
import { plainLocation, type ExportEntry } from '../../formats/libraryExport/exportEntry';
import { readLibraryExport, type LibraryExport } from '../../formats/libraryExport/readLibraryExport';
import type { ChosenFile, FileRef } from '../../types/files';
import type { MusicLibrary } from '../../types/records';
import type { Track } from '../../types/track';
import { forEachInSteps } from '../../utils/steps';
import type { Catalog } from '../catalog/catalog';
import type { LibraryContext } from '../catalog/libraryContext';
import { readFileFacts, withFacts } from '../files/fileRecords';
import { indexFileUsers } from '../files/fileUsers';
import { BATCH_SIZE } from '../operations/batches';
import type { Job } from '../operations/job';
import { matchEntries, otherPathUsers, pathUsersAfter, type EntryMatches } from './entryMatching';
import { draftOf, isComplete, isNewerThan, nowInSeconds, refreshedFrom, trustedDate } from './exportRecords';
import { chosenFileIds, failedEntryIds, noteFailed, noteLibraryRead, noteTaken, takenEntryIds } from './importFailures';
import { settleDeletedCloud, writeSafeguards } from './safeguards';
import { lowerCounts, raiseCounts, type CountsOf } from './sharedFiles';
import { withBatchedInsert, type TrackDraft, type ImportTally } from './trackWriter';

/** An export's path is trusted only when it leads to an audio file that really lies inside a picked music folder. */
const findInFolders = async ({ catalog, files }: LibraryContext, location: string) => {
    for (const { id, uri } of catalog.all('folders')) {
        const prefix = plainLocation(uri).replace(/\/?$/, '/');
        const path = location.slice(prefix.length);
        // A phone can't resolve links or `..`, so a path with a dot or an empty name in it is refused by its form.
        if (!location.startsWith(prefix) || !audioTypeOf(path) || isInBin(path) || /(^|\/)[./]|[\\\0]/.test(path))
            continue;
        const ref = { root: uri, path };
        const inside = (await files.identify(ref)).startsWith(`${await files.identify({ root: uri, path: '' })}/`);
        if (inside) return { rootId: id, ref };
    }
    return null;
};

/** An entry whose path is in a picked folder is a track of that folder, and its record follows the file. */
const asFolderTrack = async (
    context: LibraryContext,
    draft: TrackDraft,
    rootId: string,
    ref: FileRef,
): Promise<TrackDraft> => {
    const inFolder = { ...draft, rootId, filePath: ref.path, exactPath: null, onComputer: false };
    const facts = await readFileFacts(context, ref).catch(() => null);
    return facts ? { ...withFacts(inFolder, facts), status: 'local' } : inFolder;
};

const addAndRefresh = async (
    context: LibraryContext,
    job: Job,
    tally: ImportTally,
    { entries, ...header }: LibraryExport,
    { known, skipped, neededPaths }: EntryMatches,
    countsOf: CountsOf,
): Promise<void> => {
    const { catalog } = context;
    job.begin('Adding tracks', entries.length);
    const usersOf = await indexFileUsers(context, job);
    const [hasFolders, hasFailures] = [catalog.all('folders').length > 0, catalog.all('importFailures').length > 0];

    await withBatchedInsert(catalog, tally, BATCH_SIZE, async ({ add, refresh }) => {
        // Each entry is let go as it becomes a track, so the library is never in memory twice.
        entries.reverse();
        for (let index = 0, entry: ExportEntry | undefined; (entry = entries.pop()); index++) {
            await job.reportProgress(index);
            const { location, inCloud } = entry;
            if (hasFailures) noteTaken(catalog, tally, takenEntryIds(header.libraryId, entry));
            const track = catalog.get('tracks', known.get(entry)?.id);
            const found = hasFolders && location && !inCloud ? await findInFolders(context, location) : null;
            if (skipped.has(entry) || (!track && found && (await usersOf(found.ref)).certain.length > 0)) {
                tally.skipped++;
                continue;
            }
            const usedBy = track?.filePath === location ? otherPathUsers(track, header) : undefined;
            let draft = draftOf(entry, header, pathUsersAfter(header, neededPaths.has(location), usedBy), countsOf);
            if (found && (!track || track.rootId)) draft = await asFolderTrack(context, draft, found.rootId, found.ref);
            if (!track) {
                await add(draft);
                continue;
            }
            tally.skipped++;
            known.delete(entry);
            // A file in a picked folder stays that folder's track, wherever the computer now has it.
            if (isNewerThan(track, header) || (track.rootId && !found)) continue;
            const refreshed = refreshedFrom(track, draft, header);
            if (refreshed !== track) await refresh(refreshed);
        }
    });
};

/** Whether any track, or any copy on the list to delete, rests on what an export of that library said. */
const holdsAnyOf = (catalog: Catalog, id: string): boolean => {
    const isOfIt = ({ libraryId, pathUsedBy }: Track) => libraryId === id || pathUsedBy.includes(id);
    return catalog.all('tracks').some(isOfIt) || catalog.all('musicDeletions').some(({ track }) => isOfIt(track));
};

export const importLibraryExport = async (
    context: LibraryContext,
    job: Job,
    tally: ImportTally,
    { open, name = '' }: Pick<ChosenFile, 'open'> & { name?: string },
): Promise<void> => {
    const { catalog, files } = context;
    job.begin('Opening the export', 0);
    const library = await files.reading(await open(), (source) => {
        job.begin('Reading the export', source.size, 'bytes');
        return readLibraryExport(source, (bytesRead) => job.reportProgress(bytesRead));
    });
    library.exportedAt = Math.min(library.exportedAt, nowInSeconds());
    const { libraryId: id, exportedAt } = library;
    const unknown = { id, exportedAt: 0, unfinished: false, playlistNames: {}, deletedCloudIds: [] };
    const stored = catalog.get('musicLibraries', id) ?? unknown;
    const isOlder = exportedAt < trustedDate(stored);
    if (isOlder && holdsAnyOf(catalog, id)) {
        tally.newerExport = stored.unfinished ? 'unfinished' : 'imported';
        return;
    }
    const earlier = isOlder ? unknown : stored;
    // The export may have been chosen as audio before.
    if (catalog.all('importFailures').some((failure) => failure.name === name))
        noteTaken(catalog, tally, await chosenFileIds(context, job, { name, open }));
    await job.run(
        forEachInSteps(library.failures, (failure) => noteFailed(catalog, tally, failedEntryIds(id, failure), failure)),
    );

    const matches = await job.run(matchEntries(catalog.all('tracks'), library));
    const countsOf = await raiseCounts(catalog, job, library, matches);
    await writeSafeguards(context, job, tally, library, matches);
    const deletedCloudIds = await job.run(settleDeletedCloud(earlier.deletedCloudIds, library, tally));
    const record = (fields: Partial<MusicLibrary>) =>
        catalog.commit(() => ({ put: { musicLibraries: [{ ...earlier, deletedCloudIds, ...fields }] } }));
    const playlistNames = { ...earlier.playlistNames, ...library.playlistNames };
    await record(isComplete(library) ? { playlistNames, exportedAt, unfinished: true } : { playlistNames });
    await addAndRefresh(context, job, tally, library, matches, countsOf);
    await lowerCounts(catalog, job);
    if (!isComplete(library)) return;
    await record({ playlistNames: library.playlistNames, exportedAt, unfinished: false });
    await job.run(noteLibraryRead(catalog, tally, id));
};
