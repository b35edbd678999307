import { TRASH_ROOT, type Place } from '../../types/files';
import type { TrashEntry } from '../../types/records';
import type { Track } from '../../types/track';
import { newId } from '../../utils/ids';
import { compareFiles, copyWhole, hasRecordedSize } from '../files/fileChecks';
import { removalOf } from '../removal';
import type { Workbench } from '../workbench';

/** `stayed`: the file never left. `undone`: it was put back. `waiting`: a folder can't be read, so the copy is kept. */
type MoveOutcome = 'trashed' | 'stayed' | 'undone' | 'waiting';

export const trashPlaceOf = (entry: TrashEntry): Place => ({ root: TRASH_ROOT, path: entry.id });

/** The file goes first: an entry without a file is cleared later, but a file without an entry never would be. */
export const discardEntry = async ({ catalog, files }: Workbench, entry: TrashEntry): Promise<void> => {
    await files.remove(trashPlaceOf(entry));
    await catalog.commit(() => ({ delete: { trash: [entry.id] } }));
};

const witnessesSurvive = async (bench: Workbench, entry: TrashEntry): Promise<boolean> => {
    if (entry.keeperId && !bench.catalog.get('tracks', entry.keeperId)) return false;
    for (const witness of bench.catalog.tracksOf(entry.witnessIds))
        if (!(await hasRecordedSize(bench, witness))) return false;
    return true;
};

const commitMove = ({ catalog }: Workbench, entry: TrashEntry): Promise<void> =>
    catalog.commit(() => {
        const heir = catalog.get('tracks', entry.keeperId)?.id ?? null;
        const { put, delete: gone } = removalOf(catalog, new Map([[entry.track.id, heir]]));
        const trashed: TrashEntry = { ...entry, state: 'trashed', trashedAt: new Date().toISOString(), witnessIds: [] };
        return { delete: gone, put: { ...put, trash: [trashed] } };
    });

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
    const copy = trashPlaceOf(entry);
    const copied = (await files.sizeOf(copy)) === track.sizeBytes;
    const atHome = copied && home ? await compareFiles(files, home, copy) : 'other';
    if (!copied || atHome === 'all') {
        await discardEntry(bench, entry);
        return 'stayed';
    }
    if (!home || atHome === 'other') {
        await commitMove(bench, entry);
        return 'trashed';
    }

    // An interrupted undo leaves a beginning of the file, which holds nothing that the copy doesn't.
    if (atHome === 'start') await files.remove(home);
    const putBack = async (): Promise<void> => {
        await copyWhole(files, copy, home, track.sizeBytes);
        await discardEntry(bench, entry);
    };
    try {
        if (await witnessesSurvive(bench, entry)) return await commitMove(bench, entry).then(() => 'trashed');
    } catch (error) {
        await putBack();
        throw error;
    }
    await putBack();
    return 'undone';
};

/** Records the intent, copies, checks the size, removes the source and commits. Throws if the move failed. */
export const moveToTrash = async (
    bench: Workbench,
    track: Track,
    keeperId: string | null,
    witnessIds: string[],
): Promise<'trashed' | 'undone'> => {
    const { catalog, files } = bench;
    const home = catalog.placeOf(track);
    if (!home) throw new Error('The file is not in a music folder.');
    const trashedAt = new Date().toISOString();
    const entry: TrashEntry = { id: newId(), track, state: 'moving', trashedAt, keeperId, witnessIds, restoreTo: null };
    await catalog.commit(() => ({ put: { trash: [entry] } }));

    let failure: unknown = new Error('The file could not be moved.');
    try {
        await copyWhole(files, home, trashPlaceOf(entry), track.sizeBytes);
        await files.remove(home);
    } catch (error) {
        failure = error;
    }
    const outcome = await settleMove(bench, entry);
    if (outcome === 'stayed' || outcome === 'waiting') throw failure;
    return outcome;
};
