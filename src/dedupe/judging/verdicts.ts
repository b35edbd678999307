import type { IntentionalSet, Playlist } from '../../types/records';
import type { DupeGroup, Keeper, Risk, Search, Waiver } from '../../types/search';
import type { Track } from '../../types/track';
import { memoizeWeakly, toggled } from '../../utils/collections';
import { STEP_SIZE, type Steps } from '../../utils/steps';
import { Fates, isDup, stays, waivableRisk, type Circumstances, type Fate, type GroupBlock } from './fates';
import { createRanking } from './keepers';
import { markedIds, queuedIds } from '../marks';

export interface Verdict {
    keeper: Keeper;
    block: GroupBlock | null;
    fateOf(member: Track): Fate;
    /** Only a huge group has it. It does in steps what `fateOf` would otherwise do at once, when first needed. */
    prepare?(): Steps<void>;
}

export type Judge = (group: DupeGroup) => Verdict;

export interface SearchResults {
    search: Search;
    /** Those that the view covers. */
    groups: readonly DupeGroup[];
    judge: Judge;
}

/** What a verdict rests on, besides the search and the members' records. */
export interface JudgedLibrary {
    tracks: readonly Track[];
    playlists: readonly Playlist[];
    intentionalSets: readonly IntentionalSet[];
    unreachableRootIds: ReadonlySet<string>;
}

/**
 * The one place that decides each group's keeper and each member's fate. The rows, the confirm, the exports and the
 * purge all ask it, so they can't disagree.
 */
export const createJudge = (
    search: Pick<Search, 'picks' | 'keptIds' | 'waivers' | 'rules' | 'criteria' | 'waivedSetIds'>,
    { tracks, playlists, intentionalSets, unreachableRootIds }: JudgedLibrary,
): Judge => {
    const marked = markedIds(intentionalSets, search.waivedSetIds);
    const { chooseKeeper, inFilterOrder } = createRanking(search, queuedIds(playlists), tracks);
    const given: Circumstances = {
        queuedIds: queuedIds(playlists),
        keptIds: new Set(search.keptIds),
        waivers: search.waivers,
        isUnreachable: ({ rootId }) => rootId !== null && unreachableRootIds.has(rootId),
        inFilterOrder,
    };

    const blocked = (keeper: Keeper, block: GroupBlock): Verdict => ({
        keeper,
        block,
        fateOf: (track) => {
            if (track === keeper.track) return { outcome: 'keeper' };
            return given.queuedIds.has(track.id) ? { outcome: 'queued' } : stays(block);
        },
    });

    return memoizeWeakly(({ members }: DupeGroup): Verdict => {
        const keeper = chooseKeeper(members);
        if (marked.size > 0 && members.some(({ id }) => marked.has(id))) return blocked(keeper, 'marked');
        if (!keeper.track) return blocked(keeper, 'noKeeper');
        if (given.isUnreachable(keeper.track)) return blocked(keeper, 'keeperUnreachable');
        const fates = new Fates(members, keeper.track, given);
        const prepare = members.length > STEP_SIZE ? () => fates.prepare() : undefined;
        return { keeper, block: null, fateOf: (track) => fates.of(track), prepare };
    });
};

export interface WaiverPlan {
    /** To add to the search's own. */
    waivers: Record<string, Waiver>;
    count: number;
    /** How many other copies go for those, as their second keepers, and would be removed with them. */
    followers: number;
}

/** "Remove anyway" for every row in the groups that shows `risk`, or for `only` that one. It waives nothing else. */
export function* planWaiver({ search, groups, judge }: SearchResults, risk: Risk, only?: Track): Steps<WaiverPlan> {
    const plan: WaiverPlan = { waivers: {}, count: 0, followers: 0 };
    let seen = 0;
    for (const group of groups) {
        const verdict = judge(group);
        const keeperId = verdict.keeper.track?.id;
        if (verdict.prepare) yield* verdict.prepare();
        const isMeant = (track: Track, fate: Fate) => (!only || track === only) && waivableRisk(fate) === risk;
        for (const track of group.members) {
            if (++seen % (STEP_SIZE / 8) === 0) yield;
            const fate = verdict.fateOf(track);
            if (keeperId && isMeant(track, fate)) {
                const earlier = search.waivers[track.id];
                plan.waivers[track.id] = {
                    keeperId,
                    risks: [...(earlier?.keeperId === keeperId ? earlier.risks : []), risk],
                };
                plan.count++;
            } else if (fate.outcome === 'goes' && isMeant(fate.keeper, verdict.fateOf(fate.keeper))) plan.followers++;
        }
    }
    return plan;
}

/** The tracks that are kept too, after "Keep too" on a row or a second tap that undoes it. */
export const toggleKept = (keptIds: Search['keptIds'], { fateOf }: Verdict, track: Track): Search['keptIds'] =>
    isDup(fateOf(track)) || keptIds.includes(track.id) ? toggled(keptIds, track.id) : keptIds;
