import { MUSIC_ROOT } from '../types/files';
import type { DupeGroup } from '../types/search';
import type { Track } from '../types/track';
import { countIn, type Tally } from '../utils/collections';
import { STEP_SIZE, type Steps } from '../utils/steps';
import type { GroupBlock, StayReason } from './fates';
import { sameText } from './matchText';
import { isSureMatch } from './sureMatch';
import { isLossless, isLost, kindOf, type TrackKind } from './trackKinds';
import type { Judge, Verdict } from './verdicts';

/** Why a purge skipped a group when its turn came. */
export type SkipReason =
    'libraryChanged' | 'marked' | 'unfinishedMove' | 'keeperMissing' | 'keeperDamaged' | 'fileChanged' | 'unreadable';

/** A copy that goes, and the track that takes its place. */
export interface Purged {
    track: Track;
    keeper: Track;
}

export interface GroupPlan {
    group: DupeGroup;
    verdict: Verdict;
    keeper: Track;
    going: Purged[];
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
    blocked: Tally<GroupBlock>;
    staying: Tally<StayReason | 'queued'>;
    /** Of `groups`, those that depend on the case setting. */
    caseGroups: number;
    /** Songs that have a file now, and would be left with only a cloud copy. */
    cloudOnlySongs: number;
    /** Keepers with a lower bit rate than a copy that goes, or that are lossy where it is lossless. */
    poorerKeepers: number;
    /** Copies that go for a keeper from another album. */
    fromOtherAlbum: number;
    /** The other copies that go without being sure matches for their keepers. */
    unsure: number;
    /** Copies that go although they are marked intentional, since the search did not skip those. */
    intentional: number;
}

export const noneRemoved = (): Removed => ({ kinds: {}, bytes: 0, appCopies: 0 });

export const countRemoved = (removed: Removed, track: Track): void => {
    countIn(removed.kinds, kindOf(track));
    if (track.status !== 'local') return;
    removed.bytes += track.sizeBytes ?? 0;
    if (track.rootId === MUSIC_ROOT) removed.appCopies++;
};

const isFile = ({ status, onComputer }: Track): boolean => status === 'local' || onComputer;

const isBetterCopy = ({ track, keeper }: Purged): boolean =>
    !isLost(track) &&
    (!track.damaged || track.mayBeSilence) &&
    ((track.bitRateKbps ?? 0) > (keeper.bitRateKbps ?? Infinity) ||
        (isLossless(track) && keeper.format !== null && !isLossless(keeper)));

/** Adds up the verdicts on `groups`, for the confirm to show and the purge to carry out. */
export function* planPurge(
    groups: readonly DupeGroup[],
    judge: Judge,
    intentionalIds: ReadonlySet<string>,
): Steps<PurgePlan> {
    const warnings = {
        caseGroups: 0,
        cloudOnlySongs: 0,
        poorerKeepers: 0,
        fromOtherAlbum: 0,
        unsure: 0,
        intentional: 0,
    };
    const plan: PurgePlan = { groups: [], going: noneRemoved(), blocked: {}, staying: {}, ...warnings };
    let seen = 0;
    for (const group of groups) {
        if (++seen % (STEP_SIZE / 4) === 0) yield;
        const verdict = judge(group);
        const { track: keeper } = verdict.keeper;
        if (verdict.block || !keeper) {
            countIn(plan.blocked, verdict.block ?? 'noKeeper');
            continue;
        }
        const going: Purged[] = [];
        let fileRemains = false;
        for (const track of group.members) {
            if (++seen % (STEP_SIZE / 4) === 0) yield;
            const fate = verdict.fateOf(track);
            if (fate.outcome === 'goes') {
                going.push({ track, keeper: fate.keeper });
                countRemoved(plan.going, track);
                if (intentionalIds.has(track.id)) plan.intentional++;
                if (isLost(track) || isSureMatch(track, fate.keeper)) continue;
                plan[sameText(track.album, fate.keeper.album) ? 'unsure' : 'fromOtherAlbum']++;
            } else {
                fileRemains ||= isFile(track);
                if (fate.outcome !== 'keeper') countIn(plan.staying, fate.outcome === 'stays' ? fate.reason : 'queued');
            }
        }
        if (going.length === 0) continue;
        plan.groups.push({ group, verdict, keeper, going });
        if (group.dependsOnCase) plan.caseGroups++;
        if (!fileRemains && going.some(({ track }) => isFile(track))) plan.cloudOnlySongs++;
        if (going.some(isBetterCopy)) plan.poorerKeepers++;
    }
    return plan;
}
