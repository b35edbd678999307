import { chooseFolder } from '../../services/device/pickers';
import { checkFilesAndTrash } from '../../services/engine';
import { forgetFolder, relinkFolder } from '../../services/folders';
import type { Folder } from '../../types/records';
import { ask } from '../dialogs';
import { action, operate, refreshFolders } from './running';

export const pickFolderAgain = action(async (engine, folder: Folder) => {
    const picked = await chooseFolder?.();
    if (!picked) return;
    await operate('deadCheck', async (job) => {
        if (!(await relinkFolder(engine, folder.id, picked))) {
            throw new Error(
                `That is another folder\nNone of the files of "${folder.name}" is in it. Nothing was changed.`,
            );
        }
        // On iOS no picked folder can be read at launch, so this is when its launch checks run.
        await checkFilesAndTrash(engine, job);
    });
});

export const forgetUnreachable = action(async (engine, folder: Folder) => {
    const message = 'Its tracks become dead. No file is deleted.';
    if (!(await ask({ icon: 'folder-outline', title: `Forget "${folder.name}"?`, message, action: 'Forget' }))) return;
    await engine.operations.exclusively(() => forgetFolder(engine.catalog, folder.id));
    await refreshFolders(engine);
});
