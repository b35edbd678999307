import { MUSIC_ROOT } from '../types/files';
import type { DupeGroup, Keeper, Search } from '../types/search';
import type { Track } from '../types/track';
import { memoizeWeakly } from '../utils/collections';
import { doubtBetween, doubtsAmong, lookDifferent, type Doubt } from './doubts';
import { keeperChooser } from './keepers';
import { haveSameDigest, isLost } from './trackKinds';

/** Why a non-keeper stays unless the user chooses "Remove anyway". */
export type Guard = 'otherPlace' | 'keeperOnlyInApp' | 'keeperDamaged' | 'keeperRented' | 'inMusicPlaylist' | Doubt;

/** Why a purge leaves a whole group alone. */
export type GroupHold = 'noKeeper' | 'marked' | 'keeperUnreachable';

export type StayReason = Guard | GroupHold | 'keptToo' | 'keeperLost' | 'unreachable' | 'samePath' | 'notPurged';

/** What a purge would do with one member, and what the control on its row offers. */
export type Fate =
    | { outcome: 'keeper' }
    /** It waits in a cloud purge playlist already. */
    | { outcome: 'queued' }
    | { outcome: 'goes'; despite: Guard | null }
    | { outcome: 'stays'; reason: StayReason; canOverride: boolean };

export interface Verdict {
    keeper: Keeper;
    hold: GroupHold | null;
    /** Worked out on demand, so that a row of a huge group costs no more than any other. */
    fateOf(member: Track): Fate;
}

export type Judge = (group: DupeGroup) => Verdict;

/** What a verdict rests on, besides the search and the members' records. */
export interface VerdictInputs {
    unreachableRootIds: ReadonlySet<string>;
    /** Tracks that are in a cloud purge playlist. */
    queuedIds: ReadonlySet<string>;
    /** Tracks that an intentional set protects. */
    markedIds: ReadonlySet<string>;
}

/** Where a track's file is: on this device, or with one library on a computer. Null if it has none. */
const whereabouts = (track: Track): string | null => {
    if (track.status === 'local') return 'device';
    return track.onComputer ? `computer ${track.libraryId}` : null;
};

/** What would be lost with the track even if the keeper is the same recording. */
const lossWith = (track: Track, keeper: Track): Guard | null => {
    const where = whereabouts(track);
    if (where && where !== whereabouts(keeper)) return 'otherPlace';
    if (where === 'device' && track.rootId !== MUSIC_ROOT && keeper.rootId === MUSIC_ROOT) return 'keeperOnlyInApp';
    if (keeper.damaged && !isLost(track) && !haveSameDigest(track, keeper)) return 'keeperDamaged';
    if (keeper.appleMusic && !track.appleMusic) return 'keeperRented';
    return track.musicPlaylistIds.some((id) => !keeper.musicPlaylistIds.includes(id)) ? 'inMusicPlaylist' : null;
};

/** For a track on a list to delete, and a keeper that no purge has compared it with as the two are now. */
export const isSafeToList = (track: Track, keeper: Track): boolean =>
    !lossWith(track, keeper) && !doubtBetween(track, keeper) && !lookDifferent(track, keeper);

const stays = (reason: StayReason, canOverride = false): Fate => ({ outcome: 'stays', reason, canOverride });

/** Whether exports mark the member DUP. */
export const isDup = ({ outcome }: Fate): boolean => outcome === 'goes' || outcome === 'queued';

/**
 * The one place that decides each group's keeper and each member's fate. The rows, the confirm, the exports and the
 * purge all ask it, so they can't disagree.
 */
export const createJudge = (
    search: Pick<Search, 'picks' | 'rules' | 'criteria' | 'keptIds' | 'overrides'>,
    { unreachableRootIds, queuedIds, markedIds }: VerdictInputs,
): Judge => {
    const chooseKeeper = keeperChooser(search, queuedIds);
    const keptIds = new Set(search.keptIds);
    const isUnreachable = ({ rootId }: Track) => rootId !== null && unreachableRootIds.has(rootId);

    const holdOn = (members: readonly Track[], keeper: Track | null): GroupHold | null => {
        if (markedIds.size > 0 && members.some(({ id }) => markedIds.has(id))) return 'marked';
        if (!keeper) return 'noKeeper';
        return isUnreachable(keeper) ? 'keeperUnreachable' : null;
    };

    return memoizeWeakly(({ members }: DupeGroup): Verdict => {
        const chosen = chooseKeeper(members);
        const { track: keeper } = chosen;
        const hold = holdOn(members, keeper);
        let doubtAmongOthers: ReturnType<typeof doubtsAmong> | undefined;

        const ownFate = (track: Track): Fate => {
            if (track === keeper) return { outcome: 'keeper' };
            if (queuedIds.has(track.id)) return { outcome: 'queued' };
            if (hold || !keeper) return stays(hold ?? 'noKeeper');
            if (isUnreachable(track)) return stays('unreachable');
            if (isLost(keeper) && !isLost(track)) return stays('keeperLost');
            // A playlist would release it at once, so there is nothing to override.
            if (keeper.damaged && track.status === 'cloud') return stays('keeperDamaged');
            if (keptIds.has(track.id)) return stays('keptToo', true);

            let guard = lossWith(track, keeper);
            if (!guard && !haveSameDigest(track, keeper)) {
                guard = doubtBetween(track, keeper) ?? (doubtAmongOthers ??= doubtsAmong(members, keeper))(track);
            }
            return guard && search.overrides[track.id] !== keeper.id
                ? stays(guard, true)
                : { outcome: 'goes', despite: guard };
        };

        const fateOf = (track: Track): Fate => {
            const fate = ownFate(track);
            if (!track.onComputer || track.samePathIds.length === 0) return fate;
            const goes = (id: string) => members.some((other) => other.id === id && ownFate(other).outcome === 'goes');
            const couldGo =
                fate.outcome === 'goes' || (fate.outcome === 'stays' && fate.canOverride && fate.reason !== 'keptToo');
            return couldGo && !track.samePathIds.every(goes) ? stays('samePath') : fate;
        };
        return { keeper: chosen, hold, fateOf };
    });
};

/** The search's choices after the control on a row has turned its fate round. */
export const toggleFate = (
    { keptIds, overrides }: Pick<Search, 'keptIds' | 'overrides'>,
    { keeper, fateOf }: Verdict,
    track: Track,
): Pick<Search, 'keptIds' | 'overrides'> => {
    const fate = fateOf(track);
    const cleared = { keptIds: keptIds.filter((id) => id !== track.id), overrides: { ...overrides } };
    delete cleared.overrides[track.id];
    if (fate.outcome === 'queued' || (fate.outcome === 'goes' && !fate.despite)) cleared.keptIds.push(track.id);
    if (fate.outcome === 'stays' && fate.canOverride && fate.reason !== 'keptToo' && keeper.track) {
        cleared.overrides[track.id] = keeper.track.id;
    }
    return cleared;
};
