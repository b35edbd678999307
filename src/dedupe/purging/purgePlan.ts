import { MUSIC_ROOT } from '../../types/files';
import type { Topic } from '../../types/reasons';
import type { DupeGroup } from '../../types/search';
import type { Track } from '../../types/track';
import { countIn, type Tally } from '../../utils/collections';
import { STEP_SIZE, type Steps } from '../../utils/steps';
import { spellingComparer } from '../judging/capitalisation';
import { purgedBy } from '../judging/fates';
import type { SearchResults, Verdict } from '../judging/verdicts';
import { markedIds } from '../marks';
import { textFieldsOf } from '../matching/candidates';
import { fieldInOtherCase } from '../matching/caseEffects';
import { sameText } from '../matching/matchText';
import { isLost, isPoorer, kindOf, type TrackKind } from '../trackKinds';
import { canFollow, listedByKeeper } from './pendingLists';
import { mismatchBesidesDoubts, mismatchOf, type Purged } from './sureMatch';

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
    /** The tracks counted under each topic. One member stands for a song, a blocked group or a listed copy. */
    counted: Partial<Record<Topic, Track[]>>;
}

export const noneRemoved = (): Removed => ({ kinds: {}, bytes: 0, appCopies: 0 });

export const countRemoved = (removed: Removed, track: Track): void => {
    countIn(removed.kinds, kindOf(track));
    if (track.status !== 'local') return;
    removed.bytes += track.sizeBytes ?? 0;
    if (track.rootId === MUSIC_ROOT) removed.appCopies++;
};

const isFile = ({ status, onComputer }: Track): boolean => status === 'local' || onComputer;

/** Adds up the verdicts on the groups, for the confirm to show and the purge to carry out. */
export function* planPurge({ search, groups, judge, library }: SearchResults): Steps<PurgePlan> {
    const plan: PurgePlan = { groups: [], going: noneRemoved(), counted: {} };
    const count = (topic: Topic, track: Track) => (plan.counted[topic] ??= []).push(track);
    const fields = textFieldsOf(search.criteria);
    const isBetterSpelled = spellingComparer(search.criteria, library.tracks);
    const intentionalIds = markedIds(library.intentionalSets);
    const listedFor = yield* listedByKeeper(library, library.tracks);
    const [poorerKeepers, leaving] = [new Set<Track>(), new Set<Track>()];
    let seen = 0;
    for (let index = 0; index < groups.length; index++) {
        if (++seen % (STEP_SIZE / 4) === 0) yield;
        const group = groups[index];
        const verdict = judge(group);
        const { track: keeper } = verdict.keeper;
        if (verdict.block || !keeper) {
            count(verdict.block ?? 'noKeeper', group.members[0]);
            continue;
        }
        if (verdict.prepare) yield* verdict.prepare();
        const going: Purged[] = [];
        let fileGoes = false;
        let fileRemains = false;
        for (let at = 0; at < group.members.length; at++) {
            if (++seen % (STEP_SIZE / 4) === 0) yield;
            const track = group.members[at];
            const fate = verdict.fateOf(track);
            if (fate.outcome !== 'goes') {
                fileRemains ||= isFile(track);
                if (fate.outcome !== 'keeper') count(fate.outcome === 'stays' ? fate.reason : 'queued', track);
                continue;
            }
            const purged = purgedBy(track, fate);
            going.push(purged);
            countRemoved(plan.going, track);
            fileGoes ||= isFile(track);
            if (intentionalIds.size > 0 && intentionalIds.has(track.id)) count('intentional', track);
            if (listedFor.size > 0) {
                for (const listed of listedFor.get(track.id) ?? []) {
                    if (++seen % (STEP_SIZE / 4) === 0) yield;
                    if (canFollow({ ...listed, keeper: track }, fate.keeper)) continue;
                    count('leavesList', track);
                    leaving.add(listed.track);
                }
            }
            if (isLost(track)) continue;
            if (isPoorer(fate.keeper, track)) poorerKeepers.add(fate.keeper);
            if (
                group.dependsOnCase &&
                !track.damaged &&
                !isPoorer(track, fate.keeper) &&
                fieldInOtherCase(track, fate.keeper, fields) &&
                isBetterSpelled(track, fate.keeper, group.members)
            )
                count('betterSpelled', track);
            if (mismatchOf(purged, mismatchBesidesDoubts))
                count(sameText(track.album, fate.keeper.album) ? 'unsure' : 'fromOtherAlbum', track);
        }
        if (going.length > 0) plan.groups.push({ group, verdict, keeper, going });
        if (fileGoes && !fileRemains) count('cloudOnly', keeper);
    }
    if (poorerKeepers.size > 0) plan.counted.poorerKeeper = Array.from(poorerKeepers);
    if (leaving.size > 0) plan.counted.queued &&= plan.counted.queued.filter((track) => !leaving.has(track));
    return plan;
}
