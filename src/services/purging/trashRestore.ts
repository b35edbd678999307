import { splitEnding } from '../../formats/fileNames';
import type { TrashEntry } from '../../types/records';
import type { Track } from '../../types/track';
import { freeName } from '../../utils/wording';
import type { Catalog } from '../catalog';
import { compareFiles } from '../files/fileChecks';
import type { Workbench } from '../workbench';
import { settleMove, trashPlaceOf } from './trashMove';

/** Takes a recorded restore to its end, judging only by what is on disk. */
const settleRestore = async ({ catalog, files }: Workbench, entry: TrashEntry): Promise<void> => {
    const track: Track = { ...entry.track, ...entry.restoreTo, status: 'local' };
    const target = catalog.placeOf(track);
    if (target && !(await files.canRead(target.root))) return;

    const copy = trashPlaceOf(entry);
    // The trash's copy is removed only after the restored file was found whole.
    const copyRemoved = (await files.sizeOf(copy)) === null;
    const atTarget = copyRemoved ? 'all' : target && (await compareFiles(files, target, copy));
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

const settle = async (bench: Workbench, entry: TrashEntry | undefined): Promise<void> => {
    if (entry?.state === 'moving') await settleMove(bench, entry);
    if (entry?.state === 'restoring') await settleRestore(bench, entry);
};

export const unsettledEntries = (catalog: Catalog): TrashEntry[] =>
    catalog.all('trash').filter(({ state }) => state !== 'trashed');

/** Finishes what a kill or a failure left half done. An entry that still can't be settled waits for the next time. */
export const settleTrash = async (bench: Workbench): Promise<void> => {
    for (const entry of unsettledEntries(bench.catalog)) await settle(bench, entry).catch(() => undefined);
};

/** Brings back the record and the file, to its own folder unless given another. Never overwrites. */
export const restoreFromTrash = async (
    bench: Workbench,
    id: string,
    intoRootId?: string,
): Promise<'restored' | 'needsFolder'> => {
    const { catalog, files } = bench;
    await settle(bench, catalog.get('trash', id));
    const entry = catalog.get('trash', id);
    if (!entry) return 'restored';
    const rootId = intoRootId ?? entry.track.rootId;
    const home = catalog.placeOf({ rootId, filePath: entry.track.filePath });
    if (entry.state !== 'trashed' || !home || !(await files.canRead(home.root))) return 'needsFolder';
    if ((await files.sizeOf(trashPlaceOf(entry))) === null) throw new Error('Its file is no longer in the trash.');

    const [stem, ending] = splitEnding(home.path);
    const path = await freeName(stem, async (name) => (await files.sizeOf({ ...home, path: name })) !== null, ending);
    const restoring: TrashEntry = { ...entry, state: 'restoring', restoreTo: { rootId, filePath: path } };
    await catalog.commit(() => ({ put: { trash: [restoring] } }));

    let failure: unknown = new Error('The file could not be restored. It is still in the trash.');
    await files.copy(trashPlaceOf(entry), { ...home, path }).catch((error: unknown) => (failure = error));
    await settleRestore(bench, restoring);
    if (catalog.get('trash', id)) throw failure;
    return 'restored';
};
