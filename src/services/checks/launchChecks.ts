import type { LibraryContext } from '../catalog/libraryContext';
import { finishOlderCounts } from '../importing/olderCounts';
import type { Job } from '../operations/job';
import { deleteExpiredEntries } from '../trash/emptyTrash';
import { recoverTrashFiles } from '../trash/strayFiles';
import { checkFiles } from './deadCheck';

/** What is checked at launch, and when a folder is picked again. */
export const checkLibrary = async (context: LibraryContext, job: Job): Promise<void> => {
    // It comes first, so that no purge gets ahead of it.
    await finishOlderCounts(context.catalog);
    await checkFiles(context, job, 'quick');
    await recoverTrashFiles(context, job);
    await deleteExpiredEntries(context, job);
};
