import type { TrashEntry } from '../../types/records';
import { idOf } from '../../utils/ids';
import type { Job } from '../job';
import type { LibraryContext } from '../libraryContext';
import { replacementChecker } from './replaced';
import { settleTrash } from './settleTrash';
import { discardEntry } from './trashMove';

const KEEP_MS = 30 * 24 * 60 * 60 * 1000;

export interface EmptyTally {
    deleted: number;
    freedBytes: number;
    /** The entries that are not replaced, and so were not deleted. */
    held: string[];
}

export const emptyTrashTally = (): EmptyTally => ({ deleted: 0, freedBytes: 0, held: [] });

export const expiryOf = (entry: TrashEntry): number => Date.parse(entry.trashedAt) + KEEP_MS;

/** Deletes the entries for good. Unless the user has agreed to lose a last copy, it holds those that are not replaced. */
export const deleteEntries = async (
    context: LibraryContext,
    job: Job,
    tally: EmptyTally,
    ids: readonly string[],
    evenLastCopies = false,
): Promise<void> => {
    await settleTrash(context);
    const isReplaced = replacementChecker(context, job);
    job.begin('Deleting files', ids.length);
    for (const id of ids) {
        await job.reportProgress(tally.deleted, ids.length - tally.held.length);
        const entry = context.catalog.get('trash', id);
        if (entry?.state !== 'trashed') continue;
        if (evenLastCopies || (await isReplaced(entry))) {
            await discardEntry(context, entry);
            tally.deleted++;
            tally.freedBytes += entry.track.sizeBytes ?? 0;
        } else {
            tally.held.push(id);
        }
    }
};

/** The only deletion that the user doesn't ask for. */
export const deleteExpiredEntries = async (context: LibraryContext, job: Job): Promise<void> => {
    const expired = context.catalog.all('trash').filter((entry) => expiryOf(entry) < Date.now());
    if (expired.length > 0) await deleteEntries(context, job, emptyTrashTally(), expired.map(idOf));
};
