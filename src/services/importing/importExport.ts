import { isLost } from '../../dedupe/trackKinds';
import { audioTypeOf } from '../../formats/fileNames';
import { plainLocation, type ExportEntry } from '../../formats/libraryExport/exportEntry';
import { readLibraryExport, type LibraryExport } from '../../formats/libraryExport/readLibraryExport';
import type { ChosenFile, FileRef } from '../../types/files';
import type { Track } from '../../types/track';
import { forEachInSteps, type Steps } from '../../utils/steps';
import { BATCH_SIZE, inBatches } from '../batches';
import type { Catalog } from '../catalog';
import { readFileFacts, withFacts } from '../files/fileRecords';
import { indexFileUsers } from '../files/fileUsers';
import type { Job } from '../job';
import type { LibraryContext } from '../libraryContext';
import { asLost, draftOf, isSupersededBy, refreshedFrom } from './exportRecords';
import { withBatchedInsert, type TrackDraft, type ImportTally } from './trackWriter';
import { linkSamePaths, pathKey } from './samePaths';

/** An export's path is trusted only when it leads to an audio file that really lies inside a picked music folder. */
const findInFolders = async ({ catalog, files }: LibraryContext, location: string) => {
    for (const { id, uri } of catalog.all('folders')) {
        const prefix = plainLocation(uri).replace(/\/?$/, '/');
        const path = location.slice(prefix.length);
        // A phone can't resolve links or `..`, so a path with a dot or an empty name in it is refused by its form.
        if (!location.startsWith(prefix) || !audioTypeOf(path) || /(^|\/)[./]|[\\\0]/.test(path)) continue;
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

/** The record that each entry already has, by Persistent ID or else by path. A record belongs to one entry only. */
function* findKnownTracks(catalog: Catalog, entries: readonly ExportEntry[]): Steps<Map<ExportEntry, Track>> {
    const known = new Map<ExportEntry, Track>();
    const byId = new Map<string | null, Track>();
    const byPath = new Map<string | null, Track>();
    yield* forEachInSteps(catalog.all('tracks'), (track) => {
        if (track.cloudId) byId.set(track.cloudId, track);
        if (track.filePath && !track.rootId && track.source === 'export') byPath.set(track.filePath, track);
    });
    const claimed = new Set<Track>();
    const claim = (entry: ExportEntry, track: Track | undefined): void => {
        if (!track || known.has(entry) || claimed.has(track)) return;
        known.set(entry, track);
        claimed.add(track);
    };
    yield* forEachInSteps(entries, (entry) => claim(entry, byId.get(entry.cloudId)));
    yield* forEachInSteps(entries, (entry) => claim(entry, byPath.get(entry.location)));
    return known;
}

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

/** The ids of those on the list to delete in Music that this export brings back, or shows to be deleted. */
function* findSettledDeletions(catalog: Catalog, library: LibraryExport, isComplete: boolean): Steps<string[]> {
    const settled: string[] = [];
    if (catalog.all('musicDeletions').length === 0) return settled;
    const [ids, paths] = [new Set<string | null>(), new Set<string>()];
    yield* forEachInSteps(library.entries, ({ cloudId, location }) => {
        if (cloudId) ids.add(cloudId);
        paths.add(pathKey({ filePath: location }));
    });
    yield* forEachInSteps(catalog.all('musicDeletions'), ({ id, track }) => {
        const isBack = ids.has(track.cloudId) || paths.has(pathKey(track));
        if (isBack || (isComplete && isSupersededBy(track, library))) settled.push(id);
    });
    return settled;
}

const addAndRefresh = async (
    context: LibraryContext,
    job: Job,
    tally: ImportTally,
    { entries, ...header }: LibraryExport,
    known: Map<ExportEntry, Track>,
): Promise<void> => {
    const { catalog } = context;
    job.begin('Adding tracks', entries.length);
    const usersOf = await indexFileUsers(context, job);
    const hasFolders = catalog.all('folders').length > 0;
    // Two entries with one id or one path make one track.
    const [ids, paths] = [new Set<string | null>(), new Set<string | null>()];
    const take = ({ cloudId, location }: ExportEntry): void => {
        if (cloudId) ids.add(cloudId);
        if (location) paths.add(location);
    };
    await job.run(forEachInSteps([...known.keys()], take));

    await withBatchedInsert(catalog, tally, BATCH_SIZE, async ({ add, refresh }) => {
        // Each entry is let go as it becomes a track, so the library is never in memory twice.
        entries.reverse();
        for (let index = 0, entry: ExportEntry | undefined; (entry = entries.pop()); index++) {
            await job.reportProgress(index);
            const { cloudId, location, inCloud } = entry;
            const track = known.get(entry);
            const found = hasFolders && location && !inCloud ? await findInFolders(context, location) : null;
            const isTaken = ids.has(cloudId) || paths.has(location);
            if (!track && (isTaken || (found && (await usersOf(found.ref)).certain.length > 0))) {
                tally.skipped++;
                continue;
            }
            let draft = draftOf(entry, header);
            if (found && (!track || track.rootId)) draft = await asFolderTrack(context, draft, found.rootId, found.ref);
            if (!track) {
                take(entry);
                await add(draft);
                continue;
            }
            tally.skipped++;
            known.delete(entry);
            const isNewer = track.libraryId !== header.libraryId || track.exportedAt <= header.exportedAt;
            // A file in a picked folder stays that folder's track, wherever the computer now has it.
            const refreshed = isNewer && (!track.rootId || found) ? refreshedFrom(track, draft, header) : track;
            if (refreshed !== track) await refresh(refreshed);
        }
    });
};

export const importLibraryExport = async (
    context: LibraryContext,
    job: Job,
    tally: ImportTally,
    file: Pick<ChosenFile, 'open'>,
): Promise<void> => {
    const { catalog, files } = context;
    job.begin('Opening the export', 0);
    const library = await files.reading(await file.open(), (source) => {
        job.begin('Reading the export', source.size, 'bytes');
        return readLibraryExport(source, (bytesRead) => job.reportProgress(bytesRead));
    });
    const { libraryId: id, exportedAt } = library;
    tally.outdated = exportedAt < (catalog.get('musicLibraries', id)?.exportedAt ?? 0);
    if (tally.outdated) return;
    tally.failures = library.failures;

    // What makes a purge more careful is written first, so an import that is cut short errs on the safe side.
    const isComplete = library.isWhole && id !== '';
    const known = await job.run(findKnownTracks(catalog, library.entries));
    const settled = await job.run(findSettledDeletions(catalog, library, isComplete));
    await inBatches(job, 'Updating the list to delete', settled, (musicDeletions) =>
        catalog.commit(() => ({ delete: { musicDeletions } })),
    );
    if (isComplete) {
        const vanished = await job.run(findVanished(catalog, library, known.values()));
        await inBatches(job, 'Noting deleted tracks', vanished, async (batch) => {
            await catalog.commit(() => ({ put: { tracks: batch.map(asLost) } }));
            tally.lost += batch.length;
        });
        await catalog.commit(() => ({ put: { musicLibraries: [{ id, exportedAt }] } }));
    }
    await addAndRefresh(context, job, tally, library, known).finally(() => linkSamePaths(catalog));
};
