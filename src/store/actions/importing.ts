import { DEAD_EXPLAINED } from '../../content/purgeWording';
import { chooseFiles, chooseFolder } from '../../services/device/pickers';
import type { Engine } from '../../services/engine';
import { importChosenFiles, importFolder } from '../../services/importing/importAudio';
import { importLibraryExport } from '../../services/importing/importExport';
import { emptyTally, type ImportTally } from '../../services/importing/intake';
import type { Job } from '../../services/operations';
import type { ChosenFile } from '../../types/files';
import { counted, withCommas } from '../../utils/wording';
import { ask, choose } from '../dialogs';
import { action, announce, operate } from './running';

const runImport = async (work: (job: Job, tally: ImportTally) => Promise<void>): Promise<void> => {
    const tally = emptyTally();
    const outcome = await operate('import', (job) => work(job, tally));
    if (!outcome || (outcome.error && tally.added === 0)) return;
    const { added, skipped, failed, dead } = tally;
    announce(
        'Import',
        outcome,
        `${withCommas(added)} added, ${withCommas(skipped)} skipped, ${withCommas(failed)} failed`,
    );
    if (dead > 0 && !outcome.error) {
        void ask({
            icon: 'information-circle-outline',
            title: `${counted(dead, 'track')} marked dead`,
            message: DEAD_EXPLAINED,
        });
    }
};

const importChosen = async (
    { files }: Engine,
    multiple: boolean,
    work: (job: Job, chosen: ChosenFile[], tally: ImportTally) => Promise<void>,
): Promise<void> => {
    const chosen = await chooseFiles(multiple);
    if (chosen.length === 0) return;
    await runImport((job, tally) => work(job, chosen, tally));
    // The system clears its cache in time, so a temporary copy that won't go is no loss.
    for (const { place } of chosen) await files.remove(place).catch(() => undefined);
};

const importExportFile = action((engine) =>
    importChosen(engine, false, (job, [{ place }], tally) => importLibraryExport(engine, job, place, tally)),
);

const importAudioFiles = action(async (engine) => {
    const pickFolder = chooseFolder;
    const folderWay = pickFolder && {
        icon: 'folder-open-outline' as const,
        label: 'A folder',
        detail: 'Used in place, with its subfolders. A purge cleans your real files.',
        start: async () => {
            const folder = await pickFolder();
            if (folder) await runImport((job, tally) => importFolder(engine, job, folder, tally));
        },
    };
    const filesWay = {
        icon: 'documents-outline' as const,
        label: 'Chosen files',
        detail: 'Copied into the app. Your originals are never touched.',
        start: () => importChosen(engine, true, (job, chosen, tally) => importChosenFiles(engine, job, chosen, tally)),
    };
    await (await choose('Import audio files', folderWay ? [folderWay, filesWay] : [filesWay]))?.start();
});

export const IMPORT_KINDS = [
    { icon: 'musical-notes-outline' as const, label: 'Import audio files', start: importAudioFiles },
    { icon: 'document-text-outline' as const, label: 'Import library export', start: importExportFile },
];

export const chooseImport = action(async () => (await choose('Add to the library', IMPORT_KINDS))?.start());
