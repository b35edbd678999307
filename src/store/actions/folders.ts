import { forgetQuestion } from '../../content/libraryWording';
import { chooseFolder } from '../../services/device/pickers';
import type { Folder } from '../../types/records';
import { ask } from '../dialogs';
import { action, operate } from './running';

export const pickFolderAgain = action(async ({ commands }, folder: Folder) => {
    const picked = await chooseFolder?.();
    if (picked) await operate(() => commands.pickFolderAgain(folder.id, picked));
});

export const forgetUnreachable = action(async ({ commands }, folder: Folder) => {
    if (await ask({ icon: 'folder-outline', ...forgetQuestion(folder) })) await commands.forgetFolder(folder.id);
});
