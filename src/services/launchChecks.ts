import { checkFiles } from './deadCheck';
import { linkSamePaths } from './importing/samePaths';
import type { Job } from './job';
import { deleteExpiredEntries } from './trash/emptyTrash';
import { recoverTrashFiles } from './trash/strayFiles';
import type { LibraryContext } from './libraryContext';

/** What is checked at launch, and when a folder is picked again. */
export const checkLibrary = async (context: LibraryContext, job: Job): Promise<void> => {
    await checkFiles(context, job, 'quick');
    await recoverTrashFiles(context, job);
    await deleteExpiredEntries(context, job);
    // An import links the entries that it reads, which leaves those of format 1.
    if (context.catalog.all('tracks').some(({ onComputer, libraryId }) => onComputer && libraryId === null)) {
        await linkSamePaths(context.catalog);
    }
};
