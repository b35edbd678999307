import { noneRemoved, type GroupPlan, type PurgePlan, type Removed } from '../../dedupe/purging/purgePlan';
import type { SkipReason } from '../../types/reasons';
import type { Search } from '../../types/search';

export interface PreparedPurge extends PurgePlan {
    search: Search;
    /** How many groups were shown, of which `groups` are those where something goes. */
    shownCount: number;
}

export interface PurgeSummary {
    removed: Removed;
    trashed: number;
    trashedBytes: number;
    failed: number;
    /** Records removed whose file stayed, because a remaining track uses it. */
    sharedFiles: number;
    cloudPlaylist: string | null;
    /** The groups that failed their check when their turn came. */
    skipped: { group: GroupPlan; reason: SkipReason }[];
    /** The tracks removed or queued. */
    purgedIds: Set<string>;
}

export const emptySummary = (): PurgeSummary => ({
    removed: noneRemoved(),
    trashed: 0,
    trashedBytes: 0,
    failed: 0,
    sharedFiles: 0,
    cloudPlaylist: null,
    skipped: [],
    purgedIds: new Set(),
});
