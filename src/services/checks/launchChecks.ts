import { isPartialEntry } from '../../types/track';
import { checkFiles } from './deadCheck';
import { countSharedFiles } from '../importing/sharedFiles';
import type { Job } from '../operations/job';
import { deleteExpiredEntries } from '../trash/emptyTrash';
import { recoverTrashFiles } from '../trash/strayFiles';
import type { LibraryContext } from '../catalog/libraryContext';

/** What is checked at launch, and when a folder is picked again. */
export const checkLibrary = async (context: LibraryContext, job: Job): Promise<void> => {
    // An import does this for the entries that it reads, unless it was killed or an older release ran it.
    // It comes first, and can't be cancelled, so that no purge gets ahead of it.
    const isUnfinished = context.catalog.all('musicLibraries').some(({ unfinished }) => unfinished);
    if (isUnfinished || context.catalog.all('tracks').some((track) => track.onComputer && isPartialEntry(track))) {
        await countSharedFiles(context.catalog);
    }
    await checkFiles(context, job, 'quick');
    await recoverTrashFiles(context, job);
    await deleteExpiredEntries(context, job);
};
