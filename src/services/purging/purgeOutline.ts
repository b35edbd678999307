import { planPurge, type PurgePlan, type SkipReason, type SpareReason, type Tally } from '../../dedupe/purgePlan';
import type { ExportedGroup } from '../../formats/textExport';
import type { Search } from '../../types/search';
import { Pacer } from '../../utils/steps';
import { unreachableRootIds } from '../files/fileChecks';
import { markedIds } from '../intentional';
import type { Findings } from '../searching';
import type { Workbench } from '../workbench';
import { queuedIds } from './cloudQueue';

export interface PreparedPurge extends PurgePlan {
    search: Search;
}

export interface PurgeSummary {
    removed: number;
    trashed: number;
    failed: number;
    /** Records removed whose file stayed, because a remaining track uses it. */
    sharedFiles: number;
    queued: number;
    cloudPlaylist: string | null;
    skipped: Tally<SkipReason>;
    spared: Tally<SpareReason>;
    /** The tracks removed or queued. */
    purgedIds: Set<string>;
}

export const emptySummary = (plan: PurgePlan): PurgeSummary => ({
    removed: 0,
    trashed: 0,
    failed: 0,
    sharedFiles: 0,
    queued: 0,
    cloudPlaylist: null,
    skipped: { ...plan.skipped },
    spared: {},
    purgedIds: new Set(),
});

/** Each group that lost a track, as its keeper and the tracks that went. */
export const purgedGroups = (plan: PurgePlan, { purgedIds }: PurgeSummary): ExportedGroup[] =>
    plan.groups
        .map(({ keeper, members }) => ({
            keeper,
            members: members.filter((one) => one === keeper || purgedIds.has(one.id)),
        }))
        .filter(({ members }) => members.length > 1);

export const preparePurge = async (bench: Workbench, findings: Findings, trash: boolean): Promise<PreparedPurge> => {
    const { search, groups, keeperOf } = findings;
    const context = {
        trash,
        unreachableRootIds: await unreachableRootIds(bench),
        queuedIds: queuedIds(bench.catalog),
        markedIds: markedIds(bench.catalog.all('intentionalSets'), search.waivedSetIds),
    };
    return { ...(await new Pacer().run(planPurge(groups, keeperOf, context))), search };
};
