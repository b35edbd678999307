import { tagReader } from '../formats/audioTags/tagReader';
import { groupsText } from '../formats/textExport';
import type { FileAccess, TagReader } from '../types/files';
import type { Operation } from '../types/records';
import type { LibraryStore } from '../types/storage';
import { Catalog } from './catalog';
import { checkFiles } from './deadCheck';
import { Operations, type Job } from './operations';
import { emptySummary, type PreparedPurge, type PurgeSummary } from './purging/purgeOutline';
import { PurgeRun } from './purging/purgeRun';
import { emptyOldTrash } from './purging/trashUpkeep';
import { Searching } from './searching';
import type { Workbench } from './workbench';

/** The whole app below its screens. The app, the report script, the benchmark and the tests all open one. */
export interface Engine extends Workbench {
    operations: Operations;
    searching: Searching;
    close(): Promise<void>;
}

export const openEngine = async (
    store: LibraryStore,
    files: FileAccess,
    tags: TagReader = tagReader,
): Promise<Engine> => {
    const catalog = await Catalog.open(store);
    const operations = new Operations(store, catalog);
    const searching = new Searching(store, catalog, operations);
    await operations.failInterrupted();
    await searching.restore();
    const close = async (): Promise<void> => {
        operations.cancel();
        await operations.exclusively(() => searching.findings());
        await store.close();
    };
    return { catalog, files, tags, operations, searching, close };
};

/** Old trash goes last, and only after a whole check, so that a keeper that has just died holds its duplicates. */
export const checkFilesAndTrash = async (engine: Engine, job: Job): Promise<void> => {
    await checkFiles(engine, job, 'changed');
    await emptyOldTrash(engine, job);
};

export const runLaunchChecks = (engine: Engine): Promise<Operation> =>
    engine.operations.runInBackground('deadCheck', (job) => checkFilesAndTrash(engine, job));

export const runPurge = async (engine: Engine, plan: PreparedPurge): Promise<[Operation, PurgeSummary]> => {
    const summary = emptySummary(plan);
    const outcome = await engine.operations.run('purge', async (job) => {
        const { search } = engine.searching.state.getState();
        if (search?.id !== plan.search.id || search.caseSensitive !== plan.search.caseSensitive) {
            throw new Error('The search changed, so nothing was purged.');
        }
        await new PurgeRun(engine, job, plan, summary).run();
    });
    return [outcome, summary];
};

export const duplicateListText = async (engine: Engine, job: Job): Promise<string> => {
    const findings = await engine.searching.findings();
    if (!findings) return '';
    const text = groupsText(findings.groups, (group) => ({
        members: group.members,
        keeper: findings.keeperOf(group).track,
    }));
    return job.inSteps('Writing the list', text);
};
