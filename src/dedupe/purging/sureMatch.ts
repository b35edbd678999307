import type { Doubt, Mismatch } from '../../types/reasons';
import type { Track } from '../../types/track';
import { doubtsBetween } from '../judging/doubts';
import { caselessKey, isBlank, sameText } from '../matching/matchText';
import { haveSameDigest, isLossless } from '../trackKinds';

/** A copy that goes, and the track that takes its place. */
export interface Purged {
    track: Track;
    keeper: Track;
    /** The doubt that the user waived. The two records may not show it, since a third member can raise one. */
    waivedDoubt: Doubt | null;
}

/** Two encodings of one recording nearly always differ by less, and two takes nearly always by more. */
const MAX_LENGTH_GAP_MS = 250;

/** Equal for tracks with the same title, artist and album. */
export const songKey = ({ title, artist, album }: Track): string => [title, artist, album].map(caselessKey).join('\n');

export const haveSameLength = (a: Track, b: Track): boolean =>
    a.durationMs > 0 && b.durationMs > 0 && Math.abs(a.durationMs - b.durationMs) <= MAX_LENGTH_GAP_MS;

/** All that is left to ask of a copy that a verdict lets go, since it has no doubts but those that were waived. */
export const mismatchBesidesDoubts = (copy: Track, keeper: Track): Mismatch | null => {
    if (keeper.damaged) return 'keeperDamaged';
    if (!sameText(copy.title, keeper.title) || !sameText(copy.artist, keeper.artist)) return 'otherSong';
    if (!sameText(copy.album, keeper.album)) return 'otherAlbum';
    if (isBlank(copy.title)) return 'unnamed';
    if (!haveSameLength(copy, keeper)) return 'otherLength';
    return copy.mayBeSilence ? 'mayBeSilence' : null;
};

/** What the two records show, without a look at their bytes. */
export const mismatchBetween = (copy: Track, keeper: Track): Mismatch | null =>
    mismatchBesidesDoubts(copy, keeper) ?? doubtsBetween(copy, keeper)[0] ?? null;

/**
 * A purge follows the user's search. Whatever deletes for good asks this as well, and null means a sure match. Before a
 * trashed file is deleted, its audio is compared too.
 */
export const mismatchOf = ({ track, keeper, waivedDoubt }: Purged, compare = mismatchBetween): Mismatch | null =>
    waivedDoubt ?? (haveSameDigest(track, keeper) ? null : compare(track, keeper));

const followsTheSound = ({ format, variableBitRate }: Track): boolean =>
    variableBitRate || format === 'vorbis' || format === 'opus';

/**
 * Whether two files would differ in their audio bytes even as one recording: one was converted from the other. A bit rate
 * that follows the sound differs between two recordings at one setting, so it must differ by more.
 */
export const areOtherEncodings = (a: Track, b: Track): boolean => {
    if (a.format !== b.format) return true;
    if (isLossless(a) || !a.bitRateKbps || !b.bitRateKbps) return false;
    const percent = followsTheSound(a) && followsTheSound(b) ? 150 : 120;
    return 100 * Math.max(a.bitRateKbps, b.bitRateKbps) >= percent * Math.min(a.bitRateKbps, b.bitRateKbps);
};
