import { pathKey } from '../../dedupe/judging/computerPaths';
import { shownTitle } from '../../dedupe/trackKinds';
import { extensionOf, safeFileName } from '../../formats/fileNames';
import { MUSIC_ROOT, TRASH_ROOT, type FileRef } from '../../types/files';
import type { TrashEntry } from '../../types/records';
import type { Track } from '../../types/track';
import { newId } from '../../utils/ids';
import type { Pacer } from '../../utils/steps';
import type { LibraryContext } from '../catalog/libraryContext';
import { rereadRecord } from '../files/fileRecords';
import { listFiles } from '../files/listFiles';
import { fileDraft, trackFactory } from '../importing/trackWriter';
import { FILE_BATCH_SIZE, withBatchedWrites } from '../operations/batches';
import type { Job } from '../operations/job';
import { recoverTrash, unfinishedEntries } from './recoverTrash';
import { discardEntry, moveToTrash, trashRefOf } from './trashMove';

/** Makes the record of a file in one of the app's own folders that has none, even if it doesn't read as audio. */
const recordMaker = (context: LibraryContext): ((ref: FileRef) => Promise<Track>) => {
    const makeTrack = trackFactory(context.catalog);
    return (ref) => rereadRecord(context, makeTrack(fileDraft({}, MUSIC_ROOT, ref.path)), ref);
};

/** The paths of the copies in the app's music folder whose records are gone. */
const findLeftoverCopies = async ({ catalog, files }: LibraryContext, pacer: Pacer): Promise<string[]> => {
    const { paths } = await listFiles(files, MUSIC_ROOT, pacer);
    const unfinished = unfinishedEntries(catalog);
    const users = [...catalog.all('tracks'), ...unfinished.map(({ track, restoreTo }) => restoreTo ?? track)];
    // A disk may list a name in another Unicode form than it was given.
    const used = new Set(users.filter(({ rootId }) => rootId === MUSIC_ROOT).map(pathKey));
    return paths.filter((filePath) => !used.has(pathKey({ filePath })));
};

export const measureLeftoverCopies = async (
    context: LibraryContext,
    job: Job,
    tally: { count: number; bytes: number },
): Promise<void> => {
    job.begin('Looking for leftover copies', 0);
    const paths = await findLeftoverCopies(context, job);
    for (const path of paths) {
        await job.reportProgress(tally.count++, paths.length);
        tally.bytes += (await context.files.sizeOf({ root: MUSIC_ROOT, path })) ?? 0;
    }
};

export const trashLeftoverCopies = async (
    context: LibraryContext,
    job: Job,
    tally: { trashed: number },
): Promise<void> => {
    await recoverTrash(context);
    const paths = await findLeftoverCopies(context, job);
    const [recordOf, purgeId] = [recordMaker(context), newId()];
    job.begin('Moving copies to the trash', paths.length);
    for (const path of paths) {
        await job.reportProgress(tally.trashed);
        await moveToTrash(context, {
            track: await recordOf({ root: MUSIC_ROOT, path }),
            purgeId,
            keeperId: null,
            waivedDoubt: null,
            witnessIds: [],
        });
        tally.trashed++;
    }
};

/** For a database that has started afresh: brings the app's copies of chosen files back into the library. */
export const recoverKeptCopies = async (context: LibraryContext, job: Job): Promise<void> => {
    const paths = await findLeftoverCopies(context, job);
    const recordOf = recordMaker(context);
    const write = (tracks: Track[]) => context.catalog.commit(() => ({ put: { tracks } }));
    await withBatchedWrites(FILE_BATCH_SIZE, write, async (put) => {
        for (const path of paths) {
            await job.checkpoint();
            await put(await recordOf({ root: MUSIC_ROOT, path }));
        }
    });
    await context.catalog.commit(() => ({ delete: { unfinishedWork: ['recoverKeptCopies'] } }));
};

/**
 * Gives an entry to each file in the trash that has lost its own. Its old place is unknown, so it restores into the app.
 * An entry that has lost its file, as when a deletion was cut short, is dropped.
 */
export const recoverTrashFiles = async (context: LibraryContext, job: Job): Promise<void> => {
    const { catalog, files } = context;
    const [recordOf, purgeId] = [recordMaker(context), newId()];
    const listed = await files.list({ root: TRASH_ROOT, path: '' });
    const names = new Set(listed.map(({ name }) => name));
    for (const entry of catalog.all('trash')) {
        if (entry.state !== 'trashed' || names.has(entry.id)) continue;
        if ((await files.sizeOf(trashRefOf(entry))) === null) await discardEntry(context, entry);
    }
    for (const file of listed) {
        const id = file.name;
        if (catalog.get('trash', id) || id.startsWith('.') || file.isFolder) continue;
        await job.checkpoint();
        const read = await recordOf(trashRefOf({ id }));
        const track = { ...read, filePath: `${id}/${safeFileName(`${shownTitle(read)}.${extensionOf(read.format)}`)}` };
        const trashedAt = new Date().toISOString();
        const entry: TrashEntry = {
            id,
            track,
            state: 'trashed',
            trashedAt,
            purgeId,
            keeperId: null,
            waivedDoubt: null,
            witnessIds: [],
            restoreTo: null,
            heldFor: null,
            heldBesideId: null,
        };
        await catalog.commit(() => ({ put: { trash: [entry] } }));
    }
};
