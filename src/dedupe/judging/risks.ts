import { MUSIC_ROOT } from '../../types/files';
import type { Risk } from '../../types/reasons';
import { isPartialEntry, type Track } from '../../types/track';
import { haveSameDigest, isLost, isRated, ownershipRank } from '../trackKinds';
import { doubtsAmong, doubtsBetween } from './doubts';

const isInSamePlace = (copy: Track, keeper: Track): boolean =>
    copy.status === 'local'
        ? keeper.status === 'local'
        : !copy.onComputer || (keeper.onComputer && keeper.libraryId === copy.libraryId);

/** For a copy that has stars or is loved. Format 3 did not store which, so two such entries can't be compared. */
const ratingLoss = (copy: Track, keeper: Track): Risk | null => {
    if (!isRated(keeper)) return 'rated';
    if (copy.loved === null || keeper.loved === null) return 'awaitsImport';
    return copy.stars > keeper.stars || (copy.loved && !keeper.loved) ? 'rated' : null;
};

/** The ids of the owner's playlists in Music that hold the copy and not the keeper. */
export const playlistsLacking = (copy: Track, keeper: Track): string[] => {
    const keepers = new Set(keeper.musicPlaylistIds);
    return copy.musicPlaylistIds.filter((id) => !keepers.has(id));
};

/** What would be lost with the copy even if the keeper is the same recording. */
const lossesWith = (copy: Track, keeper: Track): Risk[] => {
    const losses: Risk[] = [];
    if (!isInSamePlace(copy, keeper)) losses.push('otherPlace');
    else if (copy.status === 'local' && copy.rootId !== MUSIC_ROOT && keeper.rootId === MUSIC_ROOT)
        losses.push('keeperOnlyInApp');
    if (keeper.damaged && !isLost(copy) && !haveSameDigest(copy, keeper) && !(copy.mayBeSilence && keeper.mayBeSilence))
        losses.push('keeperDamaged');
    if (copy.ownership !== keeper.ownership && ownershipRank(copy) > ownershipRank(keeper))
        losses.push('keeperNotOwned');
    if (copy.musicPlaylistIds.length > 0 && playlistsLacking(copy, keeper).length > 0) losses.push('inMusicPlaylist');
    const rating = isRated(copy) ? ratingLoss(copy, keeper) : null;
    if (rating === 'rated') losses.push(rating);
    // No import would refresh a lost track, and it has no file or place in Music to lose.
    if ((rating === 'awaitsImport' || isPartialEntry(copy) || isPartialEntry(keeper)) && !isLost(copy))
        losses.push('awaitsImport');
    return losses;
};

/** Every reason not to give up the copy for the keeper that the two records show by themselves. */
export const risksBetween = (copy: Track, keeper: Track): Risk[] =>
    haveSameDigest(copy, keeper)
        ? lossesWith(copy, keeper)
        : lossesWith(copy, keeper).concat(doubtsBetween(copy, keeper));

/** As `risksBetween`, with the doubts that the group's other members raise. */
export const risksWithin = (members: readonly Track[]): typeof risksBetween => {
    if (members.length < 3) return risksBetween;
    const doubtsFromOthers = doubtsAmong(members);
    return (copy, keeper) => {
        const risks = risksBetween(copy, keeper);
        const doubts = doubtsFromOthers(copy, keeper);
        return doubts.length === 0 || haveSameDigest(copy, keeper) ? risks : [...new Set([...risks, ...doubts])];
    };
};
