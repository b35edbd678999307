import type { Mismatch } from '../../types/search';
import type { Track } from '../../types/track';
import { doubtsBetween } from '../judging/doubts';
import { caselessKey, isBlank, sameText } from '../matching/matchText';
import { haveSameDigest } from '../trackKinds';

/** Two encodings of one recording nearly always differ by less, and two takes nearly always by more. */
const MAX_LENGTH_GAP_MS = 250;

/** Equal for tracks with the same title, artist and album. */
export const songKey = ({ title, artist, album }: Track): string => [title, artist, album].map(caselessKey).join('\n');

/** A purge follows the user's search, since it can be undone. Whatever can't be undone asks this: null means sure. */
export const mismatchBetween = (copy: Track, keeper: Track): Mismatch | null => {
    if (keeper.damaged) return 'keeperDamaged';
    if (!sameText(copy.title, keeper.title) || !sameText(copy.artist, keeper.artist)) return 'otherSong';
    if (!sameText(copy.album, keeper.album)) return 'otherAlbum';
    if (isBlank(copy.title)) return 'unnamed';
    const gapMs =
        copy.durationMs > 0 && keeper.durationMs > 0 ? Math.abs(copy.durationMs - keeper.durationMs) : Infinity;
    if (gapMs > MAX_LENGTH_GAP_MS) return 'otherLength';
    if (copy.mayBeSilence) return 'mayBeSilence';
    return doubtsBetween(copy, keeper)[0] ?? null;
};

/** As far as the records show. Before a file is deleted for good, its bytes are compared too. */
export const isSureMatch = (copy: Track, keeper: Track): boolean =>
    haveSameDigest(copy, keeper) || !mismatchBetween(copy, keeper);
