import type { GroupPlan, SkipReason } from '../../dedupe/purgePlan';
import { markedIds } from '../intentional';
import { proveDigests, proveRecord, type Proof } from '../files/fileRecords';
import type { Job } from '../job';
import { unsettledEntries } from '../trash/settleTrash';
import type { LibraryContext } from '../libraryContext';
import { queuedIds } from './cloudQueue';

const KEEPER_PROBLEMS: Record<Exclude<Proof, 'asRecorded'>, SkipReason> = {
    missing: 'keeperMissing',
    damaged: 'keeperDamaged',
    changed: 'fileChanged',
    unreadable: 'unreadable',
};

/** A plan may be old by the time a group's turn comes. The check says why the group must be skipped, if it must. */
export const groupChecker = (
    context: LibraryContext,
    job: Job,
    waivedSetIds: readonly string[],
): ((plan: GroupPlan) => Promise<SkipReason | null>) => {
    const { catalog } = context;
    const marked = markedIds(catalog.all('intentionalSets'), waivedSetIds);
    const queued = queuedIds(catalog.all('playlists'));
    const unsettled = new Set(unsettledEntries(catalog).map(({ track }) => track.id));
    const onBlock = () => job.checkpoint();

    return async ({ group: { members }, keeper, going }) => {
        // A record is replaced, never edited, so one that has changed is another object.
        if (members.some((track) => catalog.get('tracks', track.id) !== track)) return 'libraryChanged';
        if ([keeper, ...going].some(({ id }) => queued.has(id))) return 'libraryChanged';
        if (members.some(({ id }) => marked.has(id))) return 'marked';
        if (members.some(({ id }) => unsettled.has(id))) return 'unfinishedMove';

        if (keeper.status === 'local') {
            const proof = await proveRecord(context, keeper, { thorough: true, onBlock });
            if (proof !== 'asRecorded') return KEEPER_PROBLEMS[proof];
        }
        // Every file is read, even after one has failed, so that the next plan knows of them all.
        let reason: SkipReason | null = null;
        for (const track of going) {
            if (track.rootId === null) continue;
            let proof = await proveRecord(context, track, { onBlock });
            if (proof === 'asRecorded') proof = await proveDigests(context, track, keeper, onBlock);
            if (proof !== 'asRecorded') reason ??= proof === 'unreadable' ? proof : 'fileChanged';
        }
        return reason;
    };
};
