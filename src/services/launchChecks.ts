import { checkFiles } from './deadCheck';
import { linkSamePaths } from './importing/samePaths';
import type { Job } from './job';
import { deleteExpiredEntries } from './trash/emptyTrash';
import { recoverTrashFiles } from './trash/strayFiles';
import type { Workbench } from './workbench';

/** What is checked at launch, and when a folder is picked again. */
export const checkLibrary = async (bench: Workbench, job: Job): Promise<void> => {
    await checkFiles(bench, job, 'quick');
    await recoverTrashFiles(bench, job);
    await deleteExpiredEntries(bench, job);
    // An import links the entries that it reads, which leaves those of format 1.
    if (bench.catalog.all('tracks').some(({ onComputer, libraryId }) => onComputer && libraryId === null)) {
        await linkSamePaths(bench.catalog);
    }
};
