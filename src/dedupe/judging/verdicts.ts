import type { GroupBlock } from '../../types/reasons';
import type { IntentionalSet, Playlist } from '../../types/records';
import type { DupeGroup, Keeper, Search } from '../../types/search';
import type { Track } from '../../types/track';
import { memoizeWeakly, toggled } from '../../utils/collections';
import { STEP_SIZE, type Steps } from '../../utils/steps';
import { markedIds, queuedIds } from '../marks';
import type { PendingLists } from '../purging/pendingLists';
import { Fates, isDup, stays, type Circumstances, type Fate } from './fates';
import { createRanking } from './keepers';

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
    library: JudgedLibrary & PendingLists;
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
    search: Pick<Search, 'picks' | 'preferredIds' | 'keptIds' | 'waivers' | 'rules' | 'criteria' | 'unskippedSetIds'>,
    { tracks, playlists, intentionalSets, unreachableRootIds }: JudgedLibrary,
): Judge => {
    const marked = markedIds(intentionalSets, search.unskippedSetIds);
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

/** Visits every member of the groups with its fate, in steps however large a group is. */
export function* forEachFate(
    groups: readonly DupeGroup[],
    judge: Judge,
    visit: (track: Track, fate: Fate, group: DupeGroup) => void,
): Steps<void> {
    let seen = 0;
    for (const group of groups) {
        const { prepare, fateOf } = judge(group);
        if (prepare) yield* prepare();
        for (const track of group.members) {
            if (++seen % (STEP_SIZE / 8) === 0) yield;
            visit(track, fateOf(track), group);
        }
    }
}

/** The tracks that are kept too, after "Keep too" on a row or a second tap that undoes it. */
export const toggleKept = (keptIds: Search['keptIds'], { fateOf }: Verdict, track: Track): Search['keptIds'] =>
    isDup(fateOf(track)) || keptIds.includes(track.id) ? toggled(keptIds, track.id) : keptIds;
