import { MUSIC_ROOT } from '../types/files';
import type { DupeGroup, Keeper } from '../types/search';
import type { Track } from '../types/track';
import { STEP_SIZE, type Steps } from '../utils/steps';
import type { KeeperOf } from './keepers';

export type SkipReason = 'noKeeper' | 'deadKeeper' | 'keeperFileMissing' | 'fileChanged' | 'libraryChanged' | 'marked';
export type SpareReason = 'keeperInCloud' | 'keeperOnlyInApp' | 'unreachable' | 'alreadyQueued';
export type CloudSpareReason = 'keeperGone' | 'nowKeeper' | 'marked';
export type Fate = 'removeDead' | 'removeLocal' | 'trash' | 'queue' | SpareReason;
export type Tally<K extends string> = Partial<Record<K, number>>;

interface PurgeContext {
    trash: boolean;
    unreachableRootIds: ReadonlySet<string>;
    /** Tracks that are in a cloud purge playlist. */
    queuedIds: ReadonlySet<string>;
    /** Tracks that an intentional mark protects. */
    markedIds: ReadonlySet<string>;
}

export interface GroupPlan {
    keeper: Track;
    members: readonly Track[];
    others: { track: Track; fate: Fate }[];
}

/** Feeds both the confirm's counts and the purge. */
export interface PurgePlan {
    groups: GroupPlan[];
    skipped: Tally<SkipReason>;
    fates: Tally<Fate>;
    /** Songs that have a file now, and would be left with only a cloud copy. */
    cloudOnlySongs: number;
}

export const countIn = <K extends string>(tally: Tally<K>, key: K): void => {
    tally[key] = (tally[key] ?? 0) + 1;
};

const isUnreachable = ({ rootId }: Track, context: PurgeContext): boolean =>
    rootId !== null && context.unreachableRootIds.has(rootId);

const whySkipped = ({ members }: DupeGroup, keeper: Track, context: PurgeContext): SkipReason | null => {
    if (members.some(({ id }) => context.markedIds.has(id))) return 'marked';
    if (keeper.status === 'dead') return members.some(({ status }) => status !== 'dead') ? 'deadKeeper' : null;
    return isUnreachable(keeper, context) ? 'keeperFileMissing' : null;
};

const fateOf = (track: Track, keeper: Track, chosenBy: Keeper['chosenBy'], context: PurgeContext): Fate => {
    if (isUnreachable(track, context)) return 'unreachable';
    if (track.status === 'dead') return 'removeDead';
    if (track.status === 'cloud') return context.queuedIds.has(track.id) ? 'alreadyQueued' : 'queue';
    if (!context.trash) return 'removeLocal';
    if (chosenBy === 'hand') return 'trash';
    if (keeper.status === 'cloud') return 'keeperInCloud';
    return keeper.rootId === MUSIC_ROOT && track.rootId !== MUSIC_ROOT ? 'keeperOnlyInApp' : 'trash';
};

export function* planPurge(groups: readonly DupeGroup[], keeperOf: KeeperOf, context: PurgeContext): Steps<PurgePlan> {
    const plan: PurgePlan = { groups: [], skipped: {}, fates: {}, cloudOnlySongs: 0 };
    for (let index = 0; index < groups.length; index++) {
        if ((index + 1) % STEP_SIZE === 0) yield;
        const { members } = groups[index];
        const { track: keeper, chosenBy } = keeperOf(groups[index]);
        const reason = keeper && whySkipped(groups[index], keeper, context);
        if (!keeper || reason) {
            countIn(plan.skipped, reason ?? 'noKeeper');
            continue;
        }
        const others = members
            .filter((track) => track !== keeper)
            .map((track) => ({ track, fate: fateOf(track, keeper, chosenBy, context) }));
        for (const { fate } of others) countIn(plan.fates, fate);
        const files = others.filter(({ track }) => track.status === 'local');
        const losesFiles = files.length > 0 && files.every(({ fate }) => fate === 'trash' || fate === 'removeLocal');
        if (keeper.status === 'cloud' && losesFiles) plan.cloudOnlySongs++;
        plan.groups.push({ keeper, members, others });
    }
    return plan;
}
