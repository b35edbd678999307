import { splitExtension } from '../../formats/fileNames';
import { AppError } from '../../types/errors';
import { isDiskFull } from '../../utils/errors';
import { freeName } from '../../utils/wording';
import type { LibraryContext } from '../catalog/libraryContext';
import { adoptFolder, relinkFolder, type PickedFolder } from '../editing/folders';
import type { Job } from '../operations/job';
import { finishEntry } from './recoverTrash';
import { transfer, trashRefOf } from './trashMove';

export interface RestoreTally {
    restored: number;
    failed: number;
    /** The entries whose folder can't be read. */
    needFolder: string[];
}

const notRestored = (cause: string) => new AppError("The file wasn't restored", cause);

/** Brings back the record and the file, to its own folder unless given another. Never overwrites. */
const restoreFromTrash = async (
    context: LibraryContext,
    id: string,
    intoRootId?: string,
): Promise<'restored' | 'needsFolder'> => {
    const { catalog, files } = context;
    await finishEntry(context, id);
    const entry = catalog.get('trash', id);
    if (!entry) return 'restored';
    const rootId = intoRootId ?? entry.track.rootId;
    const home = catalog.fileRefOf({ rootId, filePath: entry.track.filePath });
    if (entry.state !== 'trashed' || !home || !(await files.canRead(home.root))) return 'needsFolder';
    const size = await files.sizeOf(trashRefOf(entry));
    if (size === null) throw notRestored('It is no longer in the trash.');

    const [stem, extension] = splitExtension(home.path);
    const path = await freeName(
        stem,
        async (name) => (await files.sizeOf({ ...home, path: name })) !== null,
        extension,
    );
    const recordIntent = (filePath: string) =>
        catalog.commit(() => ({ put: { trash: [{ ...entry, state: 'restoring', restoreTo: { rootId, filePath } }] } }));
    await recordIntent(path);

    let failure: unknown = null;
    try {
        const made = await transfer(files, trashRefOf(entry), { ...home, path }, size);
        if (made.path !== path) await recordIntent(made.path);
    } catch (error) {
        failure = error;
    }
    await finishEntry(context, id);
    if (!catalog.get('trash', id)) return 'restored';
    throw isDiskFull(failure)
        ? failure
        : notRestored('It could not be written to its folder, and is still in the trash.');
};

/** The picked folder is taken for the entry's own if it holds that folder's files, or else as a new place for it. */
const rootIdFor = async (context: LibraryContext, id: string, picked: PickedFolder): Promise<string> => {
    const own = context.catalog.get('folders', context.catalog.get('trash', id)?.track.rootId);
    return own && (await relinkFolder(context, own.id, picked)) ? own.id : (await adoptFolder(context, picked)).id;
};

/** With `picked`, restores into that folder. One entry's failure is thrown; among several, only a full disk stops it. */
export const restoreEntries = async (
    context: LibraryContext,
    job: Job,
    tally: RestoreTally,
    ids: readonly string[],
    picked?: PickedFolder,
): Promise<void> => {
    job.begin('Restoring files', ids.length);
    const intoRootId = picked && (await rootIdFor(context, ids[0], picked));
    for (const id of ids) {
        await job.reportProgress(tally.restored, ids.length - tally.failed - tally.needFolder.length);
        try {
            if ((await restoreFromTrash(context, id, intoRootId)) === 'restored') tally.restored++;
            else tally.needFolder.push(id);
        } catch (error) {
            tally.failed++;
            if (ids.length === 1 || isDiskFull(error)) throw error;
        }
    }
};
