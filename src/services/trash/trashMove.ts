import { MUSIC_ROOT, TRASH_ROOT, type FileAccess, type Place } from '../../types/files';
import type { TrashEntry } from '../../types/records';
import { newId } from '../../utils/ids';
import { copyWhole, hasRecordedSize } from '../files/fileChecks';
import { rereadRecord } from '../files/fileRecords';
import { compareFiles } from '../files/reading';
import { refreshOf } from '../purging/recordRefresh';
import { removalOf } from '../removal';
import type { Workbench } from '../workbench';

/** `stayed`: the file never left. `undone`: it was put back. `waiting`: a folder can't be read, so the copy is kept. */
type MoveOutcome = 'trashed' | 'stayed' | 'undone' | 'waiting';

export const trashPlaceOf = ({ id }: Pick<TrashEntry, 'id'>): Place => ({ root: TRASH_ROOT, path: id });

/**
 * Takes a file into or out of the trash, and gives its new place. One of the app's own copies is renamed, which needs no
 * free space. Any other is copied, and the caller removes the source.
 */
export const transfer = async (files: FileAccess, from: Place, to: Place, size: number | null): Promise<Place> => {
    if (from.root !== MUSIC_ROOT && to.root !== MUSIC_ROOT) return copyWhole(files, from, to, size);
    await files.move(from, to);
    return to;
};

/** The file goes first, which frees the space that the write may need. */
export const discardEntry = async ({ catalog, files }: Workbench, entry: TrashEntry): Promise<void> => {
    await files.remove(trashPlaceOf(entry));
    await catalog.commit(() => ({ delete: { trash: [entry.id] } }));
};

const witnessesSurvive = async (bench: Workbench, entry: TrashEntry): Promise<boolean> => {
    if (entry.keeperId && !bench.catalog.get('tracks', entry.keeperId)) return false;
    for (const witness of bench.catalog.tracksOf(entry.witnessIds)) {
        if (!(await hasRecordedSize(bench, witness))) return false;
    }
    return true;
};

const finished = (entry: TrashEntry): TrashEntry => ({
    ...entry,
    state: 'trashed',
    trashedAt: new Date().toISOString(),
    witnessIds: [],
});

const commitMove = ({ catalog }: Workbench, entry: TrashEntry): Promise<void> =>
    catalog.commit(() => {
        const removal = removalOf(catalog, [[entry.track.id, entry.keeperId]]);
        return { ...removal, put: { ...removal.put, trash: [finished(entry)] } };
    });

/**
 * For a copy that is not what the track's place now holds. The track stays, and follows its own file. The copy may hold
 * what that file no longer does, so it stays in the trash as a track of its own.
 */
const keepBoth = async (bench: Workbench, entry: TrashEntry, home: Place): Promise<void> => {
    const known = bench.catalog.get('tracks', entry.track.id);
    const tracks = known ? [await rereadRecord(bench, known, home)] : [];
    const track = await rereadRecord(bench, { ...entry.track, id: newId() }, trashPlaceOf(entry));
    await bench.catalog.commit(() => {
        const refresh = refreshOf(bench.catalog, tracks);
        return { ...refresh, put: { ...refresh.put, trash: [{ ...finished(entry), track }] } };
    });
};

/** The record is written again, since the disk may give another name, and a commit that failed may yet have landed. */
const putBack = async (bench: Workbench, entry: TrashEntry, home: Place): Promise<void> => {
    const { catalog, files } = bench;
    const { path } = await transfer(files, trashPlaceOf(entry), home, entry.track.sizeBytes);
    const tracks = catalog.tracksOf([entry.track.id]).map((track) => ({ ...track, filePath: path }));
    await catalog.commit(() => ({ put: { tracks } }));
    await discardEntry(bench, entry);
};

/**
 * Takes a recorded move to its end, judging only by what is on disk. A move that has just run and one found at launch
 * both end here, so an interruption at any step leaves nothing that this doesn't handle.
 */
export const settleMove = async (bench: Workbench, entry: TrashEntry): Promise<MoveOutcome> => {
    const { catalog, files } = bench;
    const { track } = entry;
    for (const involved of [track, ...catalog.tracksOf(entry.witnessIds)]) {
        const root = catalog.placeOf(involved)?.root;
        if (root && !(await files.canRead(root))) return 'waiting';
    }

    const home = catalog.placeOf(track);
    const copySize = await files.sizeOf(trashPlaceOf(entry));
    const isComplete = copySize === track.sizeBytes;
    if (isComplete && !home) {
        // Its folder was forgotten, so the copy is all that can be reached.
        await commitMove(bench, entry);
        return 'trashed';
    }
    const atHome = copySize !== null && home ? await compareFiles(files, home, trashPlaceOf(entry)) : 'all';
    if (!home || atHome === 'all' || (!isComplete && (await hasRecordedSize(bench, track)))) {
        await discardEntry(bench, entry);
        return 'stayed';
    }
    if (!isComplete || atHome === 'other') {
        await keepBoth(bench, entry, home);
        return 'stayed';
    }

    // An interrupted undo leaves a beginning of the file, which holds nothing that the copy doesn't.
    if (atHome === 'start') await files.remove(home);
    try {
        if (await witnessesSurvive(bench, entry)) return await commitMove(bench, entry).then(() => 'trashed');
    } catch (error) {
        await putBack(bench, entry, home);
        throw error;
    }
    await putBack(bench, entry, home);
    return 'undone';
};

/** Records the intent, copies, checks the size, removes the source and commits. Throws if the move failed. */
export const moveToTrash = async (
    bench: Workbench,
    move: Pick<TrashEntry, 'track' | 'purgeId' | 'keeperId' | 'witnessIds'>,
): Promise<'trashed' | 'undone'> => {
    const { catalog, files } = bench;
    const home = catalog.placeOf(move.track);
    if (!home) throw new Error('The file is not in a music folder.');
    const entry: TrashEntry = {
        ...move,
        id: newId(),
        state: 'moving',
        trashedAt: new Date().toISOString(),
        restoreTo: null,
    };
    await catalog.commit(() => ({ put: { trash: [entry] } }));

    let failure: unknown = new Error('The file could not be moved.');
    try {
        await transfer(files, home, trashPlaceOf(entry), move.track.sizeBytes);
        await files.remove(home);
    } catch (error) {
        failure = error;
    }
    const outcome = await settleMove(bench, entry);
    if (outcome === 'stayed' || outcome === 'waiting') throw failure;
    return outcome;
};
