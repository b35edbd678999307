import { shallow } from 'zustand/vanilla/shallow';
import { expiryOf } from '../../dedupe/purging/trashedCopies';
import type { TrashEntry } from '../../types/records';
import { isDiskFull } from '../../utils/errors';
import { idOf } from '../../utils/ids';
import type { LibraryContext } from '../catalog/libraryContext';
import type { Job } from '../operations/job';
import { recoverTrash } from './recoverTrash';
import { DeletionCheck, type Hold } from './safeToDelete';
import { trashRefOf } from './trashMove';

export interface EmptyTally {
    deleted: number;
    freedBytes: number;
    /** The entries that are not safe to delete. */
    held: (TrashEntry & Hold)[];
}

export const emptyTrashTally = (): EmptyTally => ({ deleted: 0, freedBytes: 0, held: [] });

const ignoreFullDisk = (error: unknown): void => {
    if (!isDiskFull(error)) throw error;
};

/** Deletes the entries for good: those that are safe to delete, or all once the user has seen why the rest are held. */
export const deleteEntries = async (
    context: LibraryContext,
    job: Job,
    tally: EmptyTally,
    ids: readonly string[],
    evenIfHeld = false,
): Promise<void> => {
    const { catalog, files } = context;
    await recoverTrash(context);
    const note = (trash: TrashEntry[]) => catalog.commit(() => ({ put: { trash } })).catch(ignoreFullDisk);
    const check = new DeletionCheck(context, job, note);
    // A full disk must not stop the deletions that would make room, so a record that can't be written waits.
    const removedIds: string[] = [];
    const dropRecords = async (): Promise<void> => {
        await catalog.commit(() => ({ delete: { trash: removedIds } }));
        removedIds.length = 0;
    };
    job.begin('Deleting files', ids.length);
    for (const id of ids) {
        await job.reportProgress(tally.deleted, ids.length - tally.held.length);
        const entry = catalog.get('trash', id);
        if (entry?.state !== 'trashed') continue;
        const isGone = (await files.sizeOf(trashRefOf(entry)).catch(() => undefined)) === null;
        const hold = evenIfHeld || isGone ? null : await check.whyHeld(entry);
        if (hold) {
            const held = { ...entry, ...hold };
            tally.held.push(held);
            if (!shallow(held, catalog.get('trash', id))) await note([held]);
        } else {
            if (!isGone) await files.remove(trashRefOf(entry));
            removedIds.push(id);
            tally.deleted++;
            tally.freedBytes += entry.track.sizeBytes ?? 0;
            await dropRecords().catch(ignoreFullDisk);
        }
    }
    await dropRecords();
};

/** The only deletion that the user doesn't ask for. */
export const deleteExpiredEntries = async (context: LibraryContext, job: Job): Promise<void> => {
    const expired = context.catalog.all('trash').filter((entry) => expiryOf(entry) < Date.now());
    if (expired.length > 0) await deleteEntries(context, job, emptyTrashTally(), expired.map(idOf));
};
