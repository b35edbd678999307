import { OUTDATED_EXPORT, returnedMessage } from '../../content/importWording';
import type { Result } from '../../services/commands';
import { chooseFiles, chooseFolder } from '../../services/device/pickers';
import type { ImportTally } from '../../services/importing/trackWriter';
import type { ChosenFile } from '../../types/files';
import { pluralize, formatCount } from '../../utils/wording';
import { choose, inform } from '../dialogs';
import { action, announce, operate } from './running';

const runImport = async (start: () => Promise<Result<ImportTally>>): Promise<void> => {
    const result = await operate(start);
    if (!result || (result.failure && result.tally.added === 0)) return;
    const { added, skipped, failures, lost, returned, newerExport } = result.tally;
    if (newerExport) return inform('This export is out of date', OUTDATED_EXPORT[newerExport]);
    if (returned > 0) inform('Not yet deleted in Music', returnedMessage(returned));
    const counts = `${formatCount(added)} added, ${formatCount(skipped)} skipped, ${formatCount(failures.length)} failed`;
    announce(
        result,
        lost > 0 ? `${counts}. ${pluralize(lost, 'track is', 'tracks are')} no longer in the export` : counts,
    );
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
        label: 'A folder',
        detail: 'Used in place, with its subfolders. A purge cleans your real files.',
        start: async () => {
            const folder = await pickFolder();
            if (folder) await runImport(() => commands.importFolder(folder));
        },
    };
    const filesWay = {
        icon: 'documents-outline' as const,
        label: 'Chosen files',
        detail: 'Copied into the app. Your originals are never touched.',
        start: () => importChosen(true, commands.importChosenFiles),
    };
    await (await choose('Import audio files', folderWay ? [folderWay, filesWay] : [filesWay]))?.start();
});

export const IMPORT_KINDS = [
    { icon: 'musical-notes-outline' as const, label: 'Import audio files', start: importAudioFiles },
    { icon: 'document-text-outline' as const, label: 'Import library export', start: importExportFile },
];

export const chooseImport = action(async () => (await choose('Add to the library', IMPORT_KINDS))?.start());

export const clearImportFailures = action(({ commands }) => commands.clearImportFailures());
