import { queuedIds } from '../dedupe/marks';
import { planPurge } from '../dedupe/purging/purgePlan';
import { AppError } from '../types/errors';
import type { GroupView } from '../types/groupView';
import type { OperationName } from '../types/records';
import type { DupeGroup, SearchOptions } from '../types/search';
import type { Track } from '../types/track';
import { Pacer } from '../utils/steps';
import type { LibraryContext } from './catalog/libraryContext';
import { deleteTracks } from './catalog/removal';
import { checkFiles, deleteDeadTracks } from './checks/deadCheck';
import { checkLibrary } from './checks/launchChecks';
import { forgetFolder, relinkFolder, type PickedFolder } from './editing/folders';
import { markIntentional, putIntentionalSet, unmarkIntentional } from './editing/intentional';
import {
    createPlaylist,
    deleteUserPlaylist,
    removeFromPlaylist,
    renamePlaylist,
    returnToPlaylist,
} from './editing/playlists';
import { digestFiles } from './files/digests';
import { checkFolders } from './files/fileChecks';
import { importChosenFiles, importFolder } from './importing/importAudio';
import { importLibraryExport } from './importing/importExport';
import { clearFailures, storeFailures } from './importing/importFailures';
import { finishOlderCounts } from './importing/olderCounts';
import { emptyTally, type ImportTally } from './importing/trackWriter';
import { musicPlaylist } from './lists/musicLists';
import { duplicatesList, playlistList, purgedList, type ListFormat } from './lists/textLists';
import type { Job } from './operations/job';
import type { Operations, Outcome } from './operations/operations';
import { deleteCloudPlaylist, unqueue } from './purging/cloudQueue';
import { PurgeRun } from './purging/purgeRun';
import { emptySummary, type PreparedPurge } from './purging/purgeSummary';
import type { Searching } from './searching';
import { deleteEntries, emptyTrashTally } from './trash/emptyTrash';
import { measureLeftoverCopies, recoverKeptCopies, trashLeftoverCopies } from './trash/strayFiles';
import { restoreEntries } from './trash/trashRestore';

/** How an operation ended, with what it did up to then. */
export interface Result<T> extends Outcome {
    tally: T;
}

type Service<T, Args extends unknown[]> = (context: LibraryContext, job: Job, tally: T, ...args: Args) => Promise<void>;

export type Commands = ReturnType<typeof createCommands>;

/**
 * Everything that needs the library's lock, and the only place where it is taken. A service is handed no way to take it,
 * so services can call each other without a deadlock. Choices that change only the search go straight to `Searching`.
 */
export const createCommands = (
    context: LibraryContext,
    operations: Operations,
    searching: Searching,
    isNew: boolean,
) => {
    const { catalog } = context;

    /** A short change. It rejects if it fails. */
    const change =
        <T, Args extends unknown[]>(service: (context: LibraryContext, ...args: Args) => Promise<T>) =>
        (...args: Args): Promise<T> =>
            operations.exclusively(() => service(context, ...args));

    /** Long work, with progress and Cancel. It never rejects. */
    const operation =
        <T, Args extends unknown[]>(name: OperationName, newTally: () => T, service: Service<T, Args>) =>
        async (...args: Args): Promise<Result<T>> => {
            const tally = newTally();
            return { ...(await operations.run(name, (job) => service(context, job, tally, ...args))), tally };
        };

    /** New and refreshed files join the current search as they would a fresh one. */
    const digestForSearch = async (job: Job): Promise<void> => {
        const { search } = searching.state.getState();
        if (search) await digestFiles(context, job, search.criteria);
    };

    const importer = <Args extends unknown[]>(service: Service<ImportTally, Args>) =>
        operation('import', emptyTally, async (_, job, tally, ...args: Args) => {
            try {
                await service(context, job, tally, ...args);
            } finally {
                // The counts are shown either way, and a full disk must not hide why the import stopped.
                await storeFailures(catalog, tally).catch(() => undefined);
            }
            await digestForSearch(job);
        });

    const fileCheck = <Args extends unknown[]>(check: (job: Job, ...args: Args) => Promise<void>) =>
        operation(
            'deadCheck',
            () => null,
            async (_, job, __, ...args: Args) => {
                await check(job, ...args);
                await digestForSearch(job);
            },
        );

    const exporter = <Args extends unknown[]>(
        write: (context: LibraryContext, job: Job, ...args: Args) => Promise<string>,
    ) =>
        operation(
            'export',
            () => ({ text: '' }),
            async (_, job, tally, ...args: Args) => {
                tally.text = await write(context, job, ...args);
            },
        );

    const isQueued = ({ id }: Track): boolean => queuedIds(catalog.all('playlists')).has(id);
    const newDeleteTally = () => ({ deleted: 0 });

    return {
        runLaunchChecks: () =>
            operations.runInBackground('deadCheck', async (job) => {
                if (isNew || catalog.get('unfinishedWork', 'recoverKeptCopies')) await recoverKeptCopies(context, job);
                isNew = false;
                await checkLibrary(context, job);
                await digestForSearch(job);
            }),
        recheck: fileCheck((job) => checkFiles(context, job, 'full')),
        // On iOS no picked folder can be read at launch, so this is when its launch checks run.
        pickFolderAgain: fileCheck(async (job, id: string, picked: PickedFolder) => {
            if (!(await relinkFolder(context, id, picked))) {
                const name = catalog.get('folders', id)?.name;
                throw new AppError(
                    'That is another folder',
                    `None of the files of "${name}" is in it. Nothing was changed.`,
                );
            }
            await checkLibrary(context, job);
        }),
        forgetFolder: change(forgetFolder),

        importFolder: importer(importFolder),
        importChosenFiles: importer(importChosenFiles),
        importExport: importer(importLibraryExport),
        clearImportFailures: change(clearFailures),

        search: (options: SearchOptions) =>
            searching.whileRunning(options.caseSensitive, () =>
                operations.run('search', async (job) => {
                    await digestFiles(context, job, options.criteria);
                    await searching.run(job, options);
                }),
            ),
        async togglePick(group: DupeGroup, track: Track): Promise<void> {
            if (isQueued(track)) await change(unqueue)(track.id);
            await searching.togglePick(group, track);
        },
        async toggleKept(group: DupeGroup, track: Track): Promise<void> {
            await searching.toggleKept(group, track);
            if (isQueued(track)) await change(unqueue)(track.id);
        },
        markIntentional: change(markIntentional),
        unmarkIntentional: change(unmarkIntentional),
        putIntentionalSet: change(putIntentionalSet),

        /** Plans a purge of the groups that `view` shows. Null before the first search. */
        async planPurge(view?: GroupView): Promise<PreparedPurge | null> {
            await checkFolders(context);
            const results = await searching.results(view);
            if (!results) return null;
            const plan = await new Pacer().run(planPurge(results));
            return { ...plan, search: results.search, shownCount: results.groups.length };
        },
        purge: operation('purge', emptySummary, async (_, job, summary, plan: PreparedPurge, trashFiles: boolean) => {
            const { search } = searching.state.getState();
            if (search?.id !== plan.search.id || search.caseSensitive !== plan.search.caseSensitive) {
                throw new AppError('The search changed', 'Nothing was purged.');
            }
            // At launch a full disk may have stopped this.
            await finishOlderCounts(catalog);
            await new PurgeRun(context, job, summary, plan).run(trashFiles);
        }),
        deleteTracks: operation('deleteTracks', newDeleteTally, deleteTracks),
        deleteDeadTracks: operation('deleteDead', newDeleteTally, deleteDeadTracks),

        createPlaylist: change(createPlaylist),
        renamePlaylist: change(renamePlaylist),
        removeFromPlaylist: change(removeFromPlaylist),
        returnToPlaylist: change(returnToPlaylist),
        deleteUserPlaylist: change(deleteUserPlaylist),
        deleteCloudPlaylist: operation('deleteCloudPlaylist', () => ({ removed: 0, spared: 0 }), deleteCloudPlaylist),

        restore: operation(
            'restoreAll',
            () => ({ restored: 0, failed: 0, needFolder: [] as string[] }),
            restoreEntries,
        ),
        deleteTrashEntries: operation('emptyTrash', emptyTrashTally, deleteEntries),
        measureLeftoverCopies: operation('trashLeftovers', () => ({ count: 0, bytes: 0 }), measureLeftoverCopies),
        trashLeftoverCopies: operation('trashLeftovers', () => ({ trashed: 0 }), trashLeftoverCopies),

        exportDuplicates: exporter(async (_, job, format: ListFormat, view: GroupView) => {
            await checkFolders(context);
            const currentResults = () => {
                catalog.publish();
                return searching.results(view);
            };
            return duplicatesList(context, job, format, currentResults, view.order);
        }),
        exportPurged: exporter(purgedList),
        exportPlaylist: exporter(playlistList),
        exportMusicPlaylist: exporter(musicPlaylist),
    };
};
