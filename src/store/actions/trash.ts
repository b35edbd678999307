import { chooseFolder } from '../../services/device/pickers';
import type { Engine } from '../../services/engine';
import { adoptFolder, relinkFolder } from '../../services/folders';
import { discardEntry } from '../../services/purging/trashMove';
import { restoreFromTrash } from '../../services/purging/trashRestore';
import { findLeftoverCopies, trashLeftoverCopies } from '../../services/purging/trashUpkeep';
import type { TrashEntry } from '../../types/records';
import { counted, shownTitle } from '../../utils/wording';
import { ask, choose } from '../dialogs';
import { showToast } from '../toast';
import { action, operate, refreshFolders } from './running';

/** The picked folder is taken for the track's own if it holds that folder's files, or else as a new place for it. */
const restoreIntoPickedFolder = async (engine: Engine, { id, track }: TrashEntry) => {
    const offer = {
        icon: 'folder-open-outline' as const,
        label: 'Pick a folder',
        detail: 'Its own folder, or another to restore it into.',
    };
    const picked = (await choose("Its folder can't be read", [offer])) && (await chooseFolder?.());
    if (!picked) return null;
    return engine.operations.exclusively(async () => {
        const own = engine.catalog.get('folders', track.rootId);
        const rootId =
            own && (await relinkFolder(engine, own.id, picked)) ? own.id : (await adoptFolder(engine, picked)).id;
        return restoreFromTrash(engine, id, rootId);
    });
};

export const restoreEntry = action(async (engine, entry: TrashEntry) => {
    const first = await engine.operations.exclusively(() => restoreFromTrash(engine, entry.id));
    const outcome = first === 'needsFolder' ? await restoreIntoPickedFolder(engine, entry) : first;
    await refreshFolders(engine);
    if (outcome === 'restored') showToast(`Restored "${shownTitle(entry.track)}"`);
    if (outcome === 'needsFolder') showToast('It stays in the trash until the folders of its purge can be read.');
});

export const deleteEntryForGood = action(async (engine, { id, track }: TrashEntry) => {
    const title = `Delete "${shownTitle(track)}" for good?`;
    if (
        !(await ask({
            icon: 'trash-outline',
            title,
            message: "The file can't be restored after this.",
            action: 'Delete',
        }))
    )
        return;
    await engine.operations.exclusively(async () => {
        const entry = engine.catalog.get('trash', id);
        if (entry?.state === 'trashed') await discardEntry(engine, entry);
    });
});

export const tidyLeftoverCopies = action(async (engine) => {
    const { length } = await engine.operations.exclusively(() => findLeftoverCopies(engine));
    if (length === 0) return showToast('There are no leftover copies.');
    const title = `Trash ${counted(length, 'leftover copy', 'leftover copies')}?`;
    const message = 'These are copies of chosen files whose tracks are no longer in the library. You can restore them.';
    if (!(await ask({ icon: 'trash-outline', title, message, action: 'Trash' }))) return;
    const tally = { trashed: 0 };
    await operate('purge', (job) => trashLeftoverCopies(engine, job, tally));
    showToast(`${counted(tally.trashed, 'file')} moved to the trash`);
});
