import type { Risk } from '../../types/reasons';
import type { DupeGroup, Waiver } from '../../types/search';
import type { Track } from '../../types/track';
import type { Steps } from '../../utils/steps';
import { waivableRisk, type Fate } from './fates';
import { createJudge, forEachFate, type SearchResults } from './verdicts';

export interface WaiverPlan {
    /** To add to the search's own. */
    waivers: Record<string, Waiver>;
    count: number;
    /** How many other copies would be removed with those: they go for one of them, or share its file. */
    followers: number;
}

/**
 * "Remove anyway" for every row in the groups that shows `risk`, or for `only` that one. It waives nothing else, and each
 * copy that it counts gets a waiver of its own, so none that joins the group later goes by it.
 */
export function* planWaiver(
    { search, groups, judge, library }: SearchResults,
    risk: Risk,
    only?: Track,
): Steps<WaiverPlan> {
    const plan: WaiverPlan = { waivers: {}, count: 0, followers: 0 };
    const isMeant = (track: Track, fate: Fate) => (!only || track === only) && waivableRisk(fate) === risk;
    const staying = new Set<Track>();
    const withSharedFiles = new Set<DupeGroup>();
    yield* forEachFate(groups, judge, (track, fate, group) => {
        const { keeper, fateOf } = judge(group);
        const follows = fate.outcome === 'goes' && isMeant(fate.keeper, fateOf(fate.keeper));
        if (keeper.track && (follows || isMeant(track, fate))) {
            const [keeperId, earlier] = [keeper.track.id, search.waivers[track.id]];
            const risks = earlier?.keeperId === keeperId ? earlier.risks : [];
            plan.waivers[track.id] = { keeperId, risks: risks.includes(risk) ? risks : [...risks, risk] };
            plan[follows ? 'followers' : 'count']++;
        } else if (fate.outcome === 'stays' && track.samePathCount + track.aliasCount > 0) {
            staying.add(track);
            withSharedFiles.add(group);
        }
    });
    if (staying.size === 0) return plan;
    // An entry may stay only because another, which names the same file, does.
    const after = createJudge({ ...search, waivers: { ...search.waivers, ...plan.waivers } }, library);
    yield* forEachFate([...withSharedFiles], after, (track, fate) => {
        if (fate.outcome === 'goes' && staying.has(track)) plan.followers++;
    });
    return plan;
}
