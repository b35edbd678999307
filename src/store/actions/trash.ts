import { heldItem } from '../../content/trashWording';
import { shownTitle } from '../../dedupe/trackKinds';
import { chooseFolder } from '../../services/device/pickers';
import type { Engine } from '../../services/engine';
import type { TrashEntry } from '../../types/records';
import { appendTo } from '../../utils/collections';
import { idOf } from '../../utils/ids';
import { pluralize, formatBytes, formatCount } from '../../utils/wording';
import { ask, choose } from '../dialogs';
import { showToast } from '../toast';
import { action, operate } from './running';

const nameOf = (entries: readonly TrashEntry[]): string =>
    entries.length === 1 ? `"${shownTitle(entries[0].track)}"` : pluralize(entries.length, 'file');

/** Asks for a folder in place of each one that can't be read. Gives how many of the entries that restored. */
const restoreIntoPickedFolders = async ({ catalog, commands }: Engine, ids: readonly string[]): Promise<number> => {
    const byRoot = new Map<string | null | undefined, string[]>();
    for (const id of ids) appendTo(byRoot, catalog.get('trash', id)?.track.rootId, id);
    const offer = {
        icon: 'folder-open-outline' as const,
        label: 'Pick a folder',
        detail: 'That folder, or another to restore into.',
    };
    let restored = 0;
    for (const [rootId, sameRoot] of byRoot) {
        const name = catalog.get('folders', rootId)?.name;
        const picked =
            (await choose(`${name ? `"${name}"` : 'The folder'} can't be read`, [offer])) && (await chooseFolder?.());
        if (picked) restored += (await operate(() => commands.restore(sameRoot, picked)))?.tally.restored ?? 0;
    }
    return restored;
};

export const restoreEntries = action(async (engine, entries: readonly TrashEntry[]) => {
    const result = await operate(() => engine.commands.restore(entries.map(idOf)));
    if (!result) return;
    let { restored } = result.tally;
    if (result.state === 'done') restored += await restoreIntoPickedFolders(engine, result.tally.needFolder);
    const left = entries.length - restored;
    if (left === 0) showToast(`Restored ${nameOf(entries)}`);
    else showToast(`${pluralize(restored, 'file')} restored, ${formatCount(left)} still in the trash`);
});

/** Deletes the entries that are safe to delete, and then asks separately about the rest. */
export const deleteEntriesForGood = action(async ({ commands }, entries: readonly TrashEntry[]) => {
    const icon = 'trash-outline';
    const message = "This can't be undone. You are asked again about any file that may be the last copy of its song.";
    if (!(await ask({ icon, title: `Delete ${nameOf(entries)} for good?`, message, action: 'Delete' }))) return;
    const result = await operate(() => commands.deleteTrashEntries(entries.map(idOf)));
    if (!result) return;
    let { deleted, freedBytes } = result.tally;

    const held = result.state === 'done' ? result.tally.held : [];
    const warning = {
        title: `${nameOf(held)} may be the last ${held.length === 1 ? 'copy' : 'copies'}`,
        message: "Restore and audition any that you are not sure of. Deleting can't be undone.",
        items: held.map(({ track, heldFor }) => heldItem(track, heldFor)),
    };
    if (held.length > 0 && (await ask({ icon, ...warning, action: 'Delete anyway', refusal: 'Keep' }))) {
        const second = await operate(() => commands.deleteTrashEntries(held.map(idOf), true));
        deleted += second?.tally.deleted ?? 0;
        freedBytes += second?.tally.freedBytes ?? 0;
    }
    showToast(`${pluralize(deleted, 'file')} deleted, ${formatBytes(freedBytes)} freed`);
});

export const confirmTrashLeftovers = action(async ({ commands }) => {
    const found = await operate(commands.measureLeftoverCopies);
    if (found?.state !== 'done') return;
    const { count, bytes } = found.tally;
    if (count === 0) return showToast('There are no leftover copies.');
    const title = `Trash ${pluralize(count, 'leftover copy', 'leftover copies')}?`;
    const message = `These copies of chosen files take ${formatBytes(bytes)}, and their tracks are no longer in the library. You can restore them.`;
    if (!(await ask({ icon: 'trash-outline', title, message, action: 'Trash' }))) return;
    const result = await operate(commands.trashLeftoverCopies);
    if (result) showToast(`${pluralize(result.tally.trashed, 'file')} moved to the trash`);
});
