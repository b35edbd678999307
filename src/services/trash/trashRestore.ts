import { splitEnding } from '../../formats/fileNames';
import { AppError } from '../../types/errors';
import { isDiskFull } from '../../utils/errors';
import { freeName } from '../../utils/wording';
import { adoptFolder, relinkFolder, type PickedFolder } from '../folders';
import type { Job } from '../job';
import type { Workbench } from '../workbench';
import { settleEntry } from './settleTrash';
import { transfer, trashPlaceOf } from './trashMove';

export interface RestoreTally {
    restored: number;
    failed: number;
    /** The entries whose folder can't be read. */
    needFolder: string[];
}

const notRestored = (cause: string) => new AppError("The file wasn't restored", cause);

/** Brings back the record and the file, to its own folder unless given another. Never overwrites. */
export const restoreFromTrash = async (
    bench: Workbench,
    id: string,
    intoRootId?: string,
): Promise<'restored' | 'needsFolder'> => {
    const { catalog, files } = bench;
    await settleEntry(bench, id);
    const entry = catalog.get('trash', id);
    if (!entry) return 'restored';
    const rootId = intoRootId ?? entry.track.rootId;
    const home = catalog.placeOf({ rootId, filePath: entry.track.filePath });
    if (entry.state !== 'trashed' || !home || !(await files.canRead(home.root))) return 'needsFolder';
    const size = await files.sizeOf(trashPlaceOf(entry));
    if (size === null) throw notRestored('It is no longer in the trash.');

    const [stem, ending] = splitEnding(home.path);
    const path = await freeName(stem, async (name) => (await files.sizeOf({ ...home, path: name })) !== null, ending);
    const recordIntent = (filePath: string) =>
        catalog.commit(() => ({ put: { trash: [{ ...entry, state: 'restoring', restoreTo: { rootId, filePath } }] } }));
    await recordIntent(path);

    let failure: unknown = null;
    try {
        const made = await transfer(files, trashPlaceOf(entry), { ...home, path }, size);
        if (made.path !== path) await recordIntent(made.path);
    } catch (error) {
        failure = error;
    }
    await settleEntry(bench, id);
    if (!catalog.get('trash', id)) return 'restored';
    throw isDiskFull(failure)
        ? failure
        : notRestored('It could not be written to its folder, and is still in the trash.');
};

/** The picked folder is taken for the entry's own if it holds that folder's files, or else as a new place for it. */
const rootIdFor = async (bench: Workbench, id: string, picked: PickedFolder): Promise<string> => {
    const own = bench.catalog.get('folders', bench.catalog.get('trash', id)?.track.rootId);
    return own && (await relinkFolder(bench, own.id, picked)) ? own.id : (await adoptFolder(bench, picked)).id;
};

/** With `picked`, restores into that folder. One entry's failure is thrown; among several, only a full disk stops it. */
export const restoreEntries = async (
    bench: Workbench,
    job: Job,
    tally: RestoreTally,
    ids: readonly string[],
    picked?: PickedFolder,
): Promise<void> => {
    job.begin('Restoring files', ids.length);
    const intoRootId = picked && (await rootIdFor(bench, ids[0], picked));
    for (const id of ids) {
        await job.reach(tally.restored, ids.length - tally.failed - tally.needFolder.length);
        try {
            if ((await restoreFromTrash(bench, id, intoRootId)) === 'restored') tally.restored++;
            else tally.needFolder.push(id);
        } catch (error) {
            tally.failed++;
            if (ids.length === 1 || isDiskFull(error)) throw error;
        }
    }
};
