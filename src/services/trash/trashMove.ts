import { MUSIC_ROOT, TRASH_ROOT, type FileAccess, type FileRef } from '../../types/files';
import type { TrashEntry } from '../../types/records';
import { newId } from '../../utils/ids';
import type { LibraryContext } from '../catalog/libraryContext';
import { refreshOf } from '../catalog/recordRefresh';
import { removalOf } from '../catalog/removal';
import { copyWhole, hasRecordedSize } from '../files/fileChecks';
import { rereadRecord } from '../files/fileRecords';
import { compareFiles } from '../files/reading';

/** `stayed`: the file never left. `undone`: it was put back. `waiting`: a folder can't be read, so the copy is kept. */
type MoveOutcome = 'trashed' | 'stayed' | 'undone' | 'waiting';

export const trashRefOf = ({ id }: Pick<TrashEntry, 'id'>): FileRef => ({ root: TRASH_ROOT, path: id });

/**
 * Takes a file into or out of the trash, and gives its new place. One of the app's own copies is renamed, which needs no
 * free space. Any other is copied, and the caller removes the source.
 */
export const transfer = async (
    files: FileAccess,
    from: FileRef,
    to: FileRef,
    size: number | null,
): Promise<FileRef> => {
    if (from.root !== MUSIC_ROOT && to.root !== MUSIC_ROOT) return copyWhole(files, from, to, size);
    await files.move(from, to);
    return to;
};

/** The file goes first, which frees the space that the write may need. */
export const discardEntry = async ({ catalog, files }: LibraryContext, entry: TrashEntry): Promise<void> => {
    await files.remove(trashRefOf(entry));
    await catalog.commit(() => ({ delete: { trash: [entry.id] } }));
};

const witnessesSurvive = async (context: LibraryContext, entry: TrashEntry): Promise<boolean> => {
    if (entry.keeperId && !context.catalog.get('tracks', entry.keeperId)) return false;
    for (const witness of context.catalog.tracksOf(entry.witnessIds)) {
        if (!(await hasRecordedSize(context, witness))) return false;
    }
    return true;
};

const finished = (entry: TrashEntry): TrashEntry => ({
    ...entry,
    state: 'trashed',
    trashedAt: new Date().toISOString(),
    witnessIds: [],
});

const commitMove = ({ catalog }: LibraryContext, entry: TrashEntry): Promise<void> =>
    catalog.commit(() => {
        const removal = removalOf(catalog, [{ id: entry.track.id, keeperId: entry.keeperId }]);
        return { ...removal, put: { ...removal.put, trash: [finished(entry)] } };
    });

/**
 * For a copy that is not what the track's place now holds. The track stays, and follows its own file. The copy may hold
 * what that file no longer does, so it stays in the trash as a track of its own.
 */
const keepBoth = async (context: LibraryContext, entry: TrashEntry, home: FileRef): Promise<void> => {
    const known = context.catalog.get('tracks', entry.track.id);
    const tracks = known ? [await rereadRecord(context, known, home)] : [];
    const track = await rereadRecord(context, { ...entry.track, id: newId() }, trashRefOf(entry));
    await context.catalog.commit(() => {
        const refresh = refreshOf(context.catalog, tracks);
        return { ...refresh, put: { ...refresh.put, trash: [{ ...finished(entry), track }] } };
    });
};

/** The record is written again, since the disk may give another name, and a commit that failed may yet have landed. */
const putBack = async (context: LibraryContext, entry: TrashEntry, home: FileRef): Promise<void> => {
    const { catalog, files } = context;
    const { path } = await transfer(files, trashRefOf(entry), home, entry.track.sizeBytes);
    const tracks = catalog.tracksOf([entry.track.id]).map((track) => ({ ...track, filePath: path }));
    await catalog.commit(() => ({ put: { tracks } }));
    await discardEntry(context, entry);
};

/**
 * Takes a recorded move to its end, judging only by what is on disk. A move that has just run and one found at launch
 * both end here, so an interruption at any step leaves nothing that this doesn't handle.
 */
export const finishMove = async (context: LibraryContext, entry: TrashEntry): Promise<MoveOutcome> => {
    const { catalog, files } = context;
    const { track } = entry;
    for (const involved of [track, ...catalog.tracksOf(entry.witnessIds)]) {
        const root = catalog.fileRefOf(involved)?.root;
        if (root && !(await files.canRead(root))) return 'waiting';
    }

    const home = catalog.fileRefOf(track);
    const copySize = await files.sizeOf(trashRefOf(entry));
    const isComplete = copySize === track.sizeBytes;
    if (isComplete && !home) {
        // Its folder was forgotten, so the copy is all that can be reached.
        await commitMove(context, entry);
        return 'trashed';
    }
    const atHome = copySize !== null && home ? await compareFiles(files, home, trashRefOf(entry)) : 'all';
    if (!home || atHome === 'all' || (!isComplete && (await hasRecordedSize(context, track)))) {
        await discardEntry(context, entry);
        return 'stayed';
    }
    if (!isComplete || atHome === 'other') {
        await keepBoth(context, entry, home);
        return 'stayed';
    }

    // An interrupted undo leaves a beginning of the file, which holds nothing that the copy doesn't.
    if (atHome === 'start') await files.remove(home);
    try {
        if (await witnessesSurvive(context, entry)) return await commitMove(context, entry).then(() => 'trashed');
    } catch (error) {
        await putBack(context, entry, home);
        throw error;
    }
    await putBack(context, entry, home);
    return 'undone';
};

/** Records the intent, copies, checks the size, removes the source and commits. Throws if the move failed. */
export const moveToTrash = async (
    context: LibraryContext,
    move: Pick<TrashEntry, 'track' | 'purgeId' | 'keeperId' | 'waivedDoubt' | 'witnessIds'>,
): Promise<'trashed' | 'undone'> => {
    const { catalog, files } = context;
    const home = catalog.fileRefOf(move.track);
    if (!home) throw new Error('The file is not in a music folder.');
    const entry: TrashEntry = {
        ...move,
        id: newId(),
        state: 'moving',
        trashedAt: new Date().toISOString(),
        restoreTo: null,
        heldFor: null,
        heldBesideId: null,
    };
    await catalog.commit(() => ({ put: { trash: [entry] } }));

    let failure: unknown = new Error('The file could not be moved.');
    try {
        await transfer(files, home, trashRefOf(entry), move.track.sizeBytes);
        await files.remove(home);
    } catch (error) {
        failure = error;
    }
    const outcome = await finishMove(context, entry);
    if (outcome === 'stayed' || outcome === 'waiting') throw failure;
    return outcome;
};
