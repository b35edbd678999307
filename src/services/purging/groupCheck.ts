import { markedIds, queuedIds } from '../../dedupe/marks';
import type { GroupPlan } from '../../dedupe/purging/purgePlan';
import type { SkipReason } from '../../types/reasons';
import type { LibraryContext } from '../catalog/libraryContext';
import { verifyDigests, verifyRecord, type FileState } from '../files/fileRecords';
import type { Job } from '../operations/job';
import { unfinishedEntries } from '../trash/recoverTrash';

const KEEPER_PROBLEMS: Record<Exclude<FileState, 'asRecorded'>, SkipReason> = {
    missing: 'keeperMissing',
    damaged: 'keeperDamaged',
    changed: 'fileChanged',
    unreadable: 'unreadable',
};

/** A plan may be old by the time a group's turn comes. The check says why the group must be skipped, if it must. */
export const groupChecker = (
    context: LibraryContext,
    job: Job,
    unskippedSetIds: readonly string[],
): ((plan: GroupPlan) => Promise<SkipReason | null>) => {
    const { catalog } = context;
    const marked = markedIds(catalog.all('intentionalSets'), unskippedSetIds);
    const queued = queuedIds(catalog.all('playlists'));
    const unfinished = new Set(unfinishedEntries(catalog).map(({ track }) => track.id));
    const onChunk = () => job.checkpoint();

    return async ({ group: { members }, going }) => {
        // A record is replaced, never edited, so one that has changed is another object.
        if (members.some((track) => catalog.get('tracks', track.id) !== track)) return 'libraryChanged';
        if (going.some(({ track, keeper }) => queued.has(track.id) || queued.has(keeper.id))) return 'libraryChanged';
        if (members.some(({ id }) => marked.has(id))) return 'marked';
        if (members.some(({ id }) => unfinished.has(id))) return 'unfinishedMove';

        for (const keeper of new Set(going.map((purged) => purged.keeper))) {
            if (keeper.status !== 'local') continue;
            const state = await verifyRecord(context, keeper, { thorough: true, onChunk });
            if (state !== 'asRecorded') return KEEPER_PROBLEMS[state];
        }
        // Every file is read, even after one has failed, so that the next plan knows of them all.
        let reason: SkipReason | null = null;
        for (const { track, keeper } of going) {
            if (track.rootId === null) continue;
            let state = await verifyRecord(context, track, { onChunk });
            if (state === 'asRecorded') state = await verifyDigests(context, track, keeper, onChunk);
            if (state !== 'asRecorded') reason ??= state === 'unreadable' ? state : 'fileChanged';
        }
        return reason;
    };
};
