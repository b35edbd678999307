import type { TrashEntry } from '../../types/records';
import type { Track } from '../../types/track';
import type { Catalog } from '../catalog/catalog';
import type { LibraryContext } from '../catalog/libraryContext';
import { compareFiles } from '../files/reading';
import { finishMove, trashRefOf } from './trashMove';

/** Takes a recorded restore to its end, judging only by what is on disk. */
const finishRestore = async ({ catalog, files }: LibraryContext, entry: TrashEntry): Promise<void> => {
    const track: Track = { ...entry.track, ...entry.restoreTo, status: 'local' };
    const target = catalog.fileRefOf(track);
    if (target && !(await files.canRead(target.root))) return;

    const copy = trashRefOf(entry);
    // The trash's copy is gone only once it was renamed, or the restored file was found whole.
    const copyGone = (await files.sizeOf(copy)) === null;
    const atTarget = copyGone ? 'all' : target && (await compareFiles(files, target, copy));
    if (atTarget === 'all') {
        await files.remove(copy);
        await catalog.commit(() => ({
            delete: { trash: [entry.id] },
            put: { tracks: [target ? track : { ...track, status: 'dead', rootId: null }] },
        }));
        return;
    }
    if (target && atTarget === 'start') await files.remove(target);
    await catalog.commit(() => ({ put: { trash: [{ ...entry, state: 'trashed', restoreTo: null }] } }));
};

export const finishEntry = async (context: LibraryContext, id: string): Promise<void> => {
    const entry = context.catalog.get('trash', id);
    if (entry?.state === 'moving') await finishMove(context, entry);
    if (entry?.state === 'restoring') await finishRestore(context, entry);
};

export const unfinishedEntries = (catalog: Catalog): TrashEntry[] =>
    catalog.all('trash').filter(({ state }) => state !== 'trashed');

/** Finishes what a kill or a failure left half done. An entry that still can't be finished waits for the next time. */
export const recoverTrash = async (context: LibraryContext): Promise<void> => {
    for (const { id } of unfinishedEntries(context.catalog)) await finishEntry(context, id).catch(() => undefined);
};
