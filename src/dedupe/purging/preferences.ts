import type { Topic } from '../../types/reasons';
import type { DupeGroup } from '../../types/search';
import type { Track } from '../../types/track';
import { forEachInSteps, STEP_SIZE, type Steps } from '../../utils/steps';
import { createRanking } from '../judging/keepers';
import { createJudge, type SearchResults } from '../judging/verdicts';
import { queuedIds } from '../marks';
import { isLost, isPoorer } from '../trackKinds';
import { planPurge, type PurgePlan } from './purgePlan';

/** Whether a line of the confirm is about copies that have something their keeper lacks. */
export const offersPreference = (topic: Topic): boolean =>
    ['inMusicPlaylist', 'rated', 'keeperNotOwned', 'poorerKeeper', 'betterSpelled'].includes(topic);

export interface PreferencePlan {
    /** In place of the search's own. */
    preferredIds: readonly string[];
    /** How many keepers that changes, and how many of the new ones are poorer. */
    changed: number;
    poorer: number;
    /** The groups with such a copy whose keeper is starred, or would not go. */
    unchanged: number;
}

/** The line about poorer keepers counts the keepers, and every other the copies. */
function* copiesBehind(topic: Topic, { counted, groups }: PurgePlan): Steps<Set<Track>> {
    if (topic !== 'poorerKeeper') return new Set(counted[topic]);
    const copies = new Set<Track>();
    yield* forEachInSteps(
        groups.flatMap(({ going }) => going),
        ({ track, keeper }) => !isLost(track) && isPoorer(keeper, track) && copies.add(track),
    );
    return copies;
}

/** "Keep these instead": prefers the best of the topic's copies in each group, if the present keeper would then go. */
export function* planPreference(results: SearchResults, topic: Topic): Steps<PreferencePlan> {
    const { search, groups, judge, library } = results;
    const copies = yield* copiesBehind(topic, yield* planPurge(results));
    const { inFilterOrder } = createRanking(search, queuedIds(library.playlists), library.tracks);
    const candidates = new Map<DupeGroup, Track>();
    for (const [index, group] of groups.entries()) {
        const [first] = yield* inFilterOrder(
            group.members.filter((track) => copies.has(track)),
            group.members,
        );
        if (first) candidates.set(group, first);
        if (index % (STEP_SIZE / 8) === 0) yield;
    }

    const trial = createJudge({ ...search, preferredIds: Array.from(candidates.values(), ({ id }) => id) }, library);
    const preferred = new Set(search.preferredIds);
    let [seen, changed, poorer] = [0, 0, 0];
    for (const [group, copy] of candidates) {
        if (++seen % (STEP_SIZE / 8) === 0) yield;
        const [present, { keeper, prepare, fateOf }] = [judge(group).keeper.track, trial(group)];
        if (!present || keeper.track !== copy) continue;
        if (prepare) yield* prepare();
        if (fateOf(present).outcome !== 'goes') continue;
        for (const { id } of group.members) preferred.delete(id);
        preferred.add(copy.id);
        changed++;
        if (isPoorer(copy, present)) poorer++;
    }
    return { preferredIds: [...preferred], changed, poorer, unchanged: candidates.size - changed };
}
