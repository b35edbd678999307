import {
    deletedLine,
    deleteQuestion,
    heldQuestion,
    leftoversQuestion,
    NO_LEFTOVERS,
    PICK_FOLDER,
    restoredLine,
    trashedLine,
    unreadableFolderTitle,
} from '../../content/trashWording';
import { chooseFolder } from '../../services/device/pickers';
import type { Engine } from '../../services/engine';
import type { TrashEntry } from '../../types/records';
import { appendTo } from '../../utils/collections';
import { idOf } from '../../utils/ids';
import { ask, choose } from '../dialogs';
import { showToast } from '../toast';
import { action, operate } from './running';

const icon = 'trash-outline';

/** Asks for a folder in place of each one that can't be read. Gives how many of the entries that restored. */
const restoreIntoPickedFolders = async ({ catalog, commands }: Engine, ids: readonly string[]): Promise<number> => {
    const byRoot = new Map<string | null | undefined, string[]>();
    for (const id of ids) appendTo(byRoot, catalog.get('trash', id)?.track.rootId, id);
    const offer = { icon: 'folder-open-outline' as const, ...PICK_FOLDER };
    let restored = 0;
    for (const [rootId, sameRoot] of byRoot) {
        const name = catalog.get('folders', rootId)?.name;
        const picked = (await choose(unreadableFolderTitle(name), [offer])) && (await chooseFolder?.());
        if (picked) restored += (await operate(() => commands.restore(sameRoot, picked)))?.tally.restored ?? 0;
    }
    return restored;
};

export const restoreEntries = action(async (engine, entries: readonly TrashEntry[]) => {
    const result = await operate(() => engine.commands.restore(entries.map(idOf)));
    if (!result) return;
    let { restored } = result.tally;
    if (result.state === 'done') restored += await restoreIntoPickedFolders(engine, result.tally.needFolder);
    showToast(restoredLine(entries, restored));
});

/** Deletes the entries that are safe to delete, and then asks separately about the rest. */
export const deleteEntriesForGood = action(async ({ catalog, commands }, entries: readonly TrashEntry[]) => {
    if (!(await ask({ icon, ...deleteQuestion(entries) }))) return;
    const result = await operate(() => commands.deleteTrashEntries(entries.map(idOf)));
    if (!result) return;
    let { deleted, freedBytes } = result.tally;

    const held = result.state === 'done' ? result.tally.held : [];
    if (held.length > 0 && (await ask({ icon, ...heldQuestion(held, (id) => catalog.get('tracks', id)) }))) {
        const second = await operate(() => commands.deleteTrashEntries(held.map(idOf), true));
        deleted += second?.tally.deleted ?? 0;
        freedBytes += second?.tally.freedBytes ?? 0;
    }
    showToast(deletedLine(deleted, freedBytes));
});

export const confirmTrashLeftovers = action(async ({ commands }) => {
    const found = await operate(commands.measureLeftoverCopies);
    if (found?.state !== 'done') return;
    const { count, bytes } = found.tally;
    if (count === 0) return showToast(NO_LEFTOVERS);
    if (!(await ask({ icon, ...leftoversQuestion(count, bytes) }))) return;
    const result = await operate(commands.trashLeftoverCopies);
    if (result) showToast(trashedLine(result.tally.trashed));
});
