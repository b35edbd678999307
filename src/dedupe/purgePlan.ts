import { MUSIC_ROOT } from '../types/files';
import type { DupeGroup } from '../types/search';
import type { Track } from '../types/track';
import { countIn, type Tally } from '../utils/collections';
import { STEP_SIZE, type Steps } from '../utils/steps';
import { lookDifferent } from './doubts';
import { isLossless, isLost, kindOf, type TrackKind } from './trackKinds';
import type { GroupHold, Judge, StayReason, Verdict } from './verdicts';

/** Why a purge skipped a group when its turn came. */
export type SkipReason =
    'libraryChanged' | 'marked' | 'unfinishedMove' | 'keeperMissing' | 'keeperDamaged' | 'fileChanged' | 'unreadable';

export interface GroupPlan {
    group: DupeGroup;
    verdict: Verdict;
    keeper: Track;
    going: Track[];
}

/** Counts of the tracks that go. */
export interface Removed {
    kinds: Tally<TrackKind>;
    /** The size of the local files. */
    bytes: number;
    /** The local files that are the app's copies of chosen files. */
    appCopies: number;
}

export interface PurgePlan {
    /** The groups in which something goes. */
    groups: GroupPlan[];
    going: Removed;
    held: Tally<GroupHold>;
    staying: Tally<StayReason | 'queued'>;
    /** Of `groups`, those that depend on the case setting. */
    caseGroups: number;
    /** Songs that have a file now, and would be left with only a cloud copy. */
    cloudOnlySongs: number;
    /** Keepers with a lower bit rate than a copy that goes, or that are lossy where it is lossless. */
    poorerKeepers: number;
    /** Tracks that go although they differ from their keeper in title, in artist or by over 10 seconds. */
    differing: number;
}

export const noneRemoved = (): Removed => ({ kinds: {}, bytes: 0, appCopies: 0 });

export const countRemoved = (removed: Removed, track: Track): void => {
    countIn(removed.kinds, kindOf(track));
    if (track.status !== 'local') return;
    removed.bytes += track.sizeBytes ?? 0;
    if (track.rootId === MUSIC_ROOT) removed.appCopies++;
};

const isFile = ({ status, onComputer }: Track): boolean => status === 'local' || onComputer;

const isBetterCopy = (track: Track, keeper: Track): boolean =>
    !isLost(track) &&
    !track.damaged &&
    ((track.bitRateKbps ?? 0) > (keeper.bitRateKbps ?? Infinity) ||
        (isLossless(track) && keeper.format !== null && !isLossless(keeper)));

/** Adds up the verdicts on `groups`, for the confirm to show and the purge to carry out. */
export function* planPurge(groups: readonly DupeGroup[], judge: Judge): Steps<PurgePlan> {
    const warnings = { caseGroups: 0, cloudOnlySongs: 0, poorerKeepers: 0, differing: 0 };
    const plan: PurgePlan = { groups: [], going: noneRemoved(), held: {}, staying: {}, ...warnings };
    let seen = 0;
    for (const group of groups) {
        if (++seen % (STEP_SIZE / 4) === 0) yield;
        const verdict = judge(group);
        const { track: keeper } = verdict.keeper;
        if (verdict.hold || !keeper) {
            countIn(plan.held, verdict.hold ?? 'noKeeper');
            continue;
        }
        const going: Track[] = [];
        let fileRemains = false;
        for (const track of group.members) {
            if (++seen % (STEP_SIZE / 4) === 0) yield;
            const fate = verdict.fateOf(track);
            if (fate.outcome === 'goes') {
                going.push(track);
                countRemoved(plan.going, track);
                if (lookDifferent(track, keeper)) plan.differing++;
            } else {
                fileRemains ||= isFile(track);
                if (fate.outcome !== 'keeper') countIn(plan.staying, fate.outcome === 'stays' ? fate.reason : 'queued');
            }
        }
        if (going.length === 0) continue;
        plan.groups.push({ group, verdict, keeper, going });
        if (group.dependsOnCase) plan.caseGroups++;
        if (!fileRemains && going.some(isFile)) plan.cloudOnlySongs++;
        if (going.some((track) => isBetterCopy(track, keeper))) plan.poorerKeepers++;
    }
    return plan;
}
