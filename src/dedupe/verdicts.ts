import type { IntentionalSet, Playlist } from '../types/records';
import type { DupeGroup, Keeper, Search } from '../types/search';
import type { Track } from '../types/track';
import { memoizeWeakly, toggled } from '../utils/collections';
import { Fates, isDup, stays, waivableRisk, type Circumstances, type Fate, type GroupBlock } from './fates';
import { createRanking } from './keepers';
import { markedIds, queuedIds } from './marks';

export interface Verdict {
    keeper: Keeper;
    block: GroupBlock | null;
    fateOf(member: Track): Fate;
}

export type Judge = (group: DupeGroup) => Verdict;

export type Choices = Pick<Search, 'keptIds' | 'waivers'>;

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
    search: Choices & Pick<Search, 'picks' | 'rules' | 'criteria' | 'waivedSetIds'>,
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
        return { keeper, block: null, fateOf: (track) => fates.of(track) };
    });
};

/** The members whose place `track` takes. "Remove anyway" on a second keeper removes these with it. */
export const copiesGoingFor = ({ members }: DupeGroup, { fateOf }: Verdict, track: Track): Track[] =>
    members.filter((copy) => {
        const fate = fateOf(copy);
        return fate.outcome === 'goes' && fate.keeper === track;
    });

/** The track's waiver after "Remove anyway", which adds only the reason that its row shows. Null if the row offers none. */
export const nextWaiver = (waivers: Search['waivers'], { keeper, fateOf }: Verdict, track: Track) => {
    const [risk, keeperId, earlier] = [waivableRisk(fateOf(track)), keeper.track?.id, waivers[track.id]];
    if (!risk || !keeperId) return null;
    return { keeperId, risks: [...(earlier?.keeperId === keeperId ? earlier.risks : []), risk] };
};

/** The search's choices after the control on a row has turned its fate round. */
export const toggleFate = ({ keptIds, waivers }: Choices, verdict: Verdict, track: Track): Choices => {
    const waiver = nextWaiver(waivers, verdict, track);
    if (waiver) return { keptIds, waivers: { ...waivers, [track.id]: waiver } };

    const fate = verdict.fateOf(track);
    return { keptIds: isDup(fate) || keptIds.includes(track.id) ? toggled(keptIds, track.id) : keptIds, waivers };
};
