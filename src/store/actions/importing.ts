import { IMPORT_WORDING, importSummary, OUTDATED_EXPORT, returnedMessage } from '../../content/importWording';
import type { Result } from '../../services/commands';
import { chooseFiles, chooseFolder } from '../../services/device/pickers';
import type { ImportTally } from '../../services/importing/trackWriter';
import type { ChosenFile } from '../../types/files';
import { choose, inform } from '../dialogs';
import { action, announce, operate } from './running';

const runImport = async (start: () => Promise<Result<ImportTally>>): Promise<void> => {
    const result = await operate(start);
    if (!result || (result.failure && result.tally.added === 0)) return;
    const { returned, newerExport } = result.tally;
    if (newerExport) return inform(IMPORT_WORDING.outdated, OUTDATED_EXPORT[newerExport]);
    if (returned > 0) inform(IMPORT_WORDING.returned, returnedMessage(returned));
    announce(result, importSummary(result.tally));
};

const importChosen = async (multiple: boolean, start: (chosen: ChosenFile[]) => Promise<Result<ImportTally>>) => {
    const chosen = await chooseFiles(multiple);
    if (chosen.length > 0) await runImport(() => start(chosen));
    for (const file of chosen) await file.release();
};

const importExportFile = action(({ commands }) => importChosen(false, ([file]) => commands.importExport(file)));

const importAudioFiles = action(async ({ commands }) => {
    const pickFolder = chooseFolder;
    const folderWay = pickFolder && {
        icon: 'folder-open-outline' as const,
        ...IMPORT_WORDING.folder,
        start: async () => {
            const folder = await pickFolder();
            if (folder) await runImport(() => commands.importFolder(folder));
        },
    };
    const filesWay = {
        icon: 'documents-outline' as const,
        ...IMPORT_WORDING.chosenFiles,
        start: () => importChosen(true, commands.importChosenFiles),
    };
    await (await choose(IMPORT_WORDING.audio, folderWay ? [folderWay, filesWay] : [filesWay]))?.start();
});

export const IMPORT_KINDS = [
    { icon: 'musical-notes-outline' as const, label: IMPORT_WORDING.audio, start: importAudioFiles },
    { icon: 'document-text-outline' as const, label: IMPORT_WORDING.libraryExport, start: importExportFile },
];

export const chooseImport = action(async () => (await choose(IMPORT_WORDING.title, IMPORT_KINDS))?.start());

export const clearImportFailures = action(({ commands }) => commands.clearImportFailures());
