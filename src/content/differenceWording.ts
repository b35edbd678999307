import { tagsInDoubt } from '../dedupe/judging/doubts';
import { isBlank, sameText } from '../dedupe/matching/matchText';
import { haveSameLength, mismatchOf, type Purged } from '../dedupe/purging/sureMatch';
import { fileNameOf, shownTitle } from '../dedupe/trackKinds';
import type { HoldReason } from '../types/reasons';
import type { Track } from '../types/track';
import { STAY_REASONS } from './fateWording';
import { bitRateOf, dotted, formatOf, recordingLabel } from './trackWording';

/** Why a copy may be the only one of its recording, and the track that it was compared with, if that is still here. */
export interface Difference {
    track: Track;
    keeper?: Track;
    reason: HoldReason;
}

/** For when the two records have no fact to show. */
const IN_GENERAL: Record<HoldReason, string> = {
    ...STAY_REASONS,
    otherSong: 'keeper has another title or artist',
    otherAlbum: 'keeper is from another album',
    otherLength: "its length may not be the keeper's",
    mayBeSilence: 'what looks like damage may be silence',
    otherAudio: 'other audio than the keeper, in the same format',
    rivalCopy: 'differs from another trashed copy of its keeper',
    rated: 'more stars than the keeper',
    poorerFile: 'only a poorer file remains',
    keeperUnreadable: "the keeper's file couldn't be checked",
    unreadable: "the files couldn't be compared",
    noCopy: 'no file of this song is left in Library',
};

const gapSeconds = ({ track, keeper }: Difference): number =>
    keeper && track.durationMs > 0 && keeper.durationMs > 0 && !haveSameLength(track, keeper)
        ? (track.durationMs - keeper.durationMs) / 1000
        : 0;

const factOf = (track: Track, keeper: Track, reason: HoldReason): string | undefined => {
    if (reason === 'otherSong' && sameText(track.title, keeper.title))
        return `keeper is by ${keeper.artist || 'no artist'}`;
    if (reason === 'otherSong') return `keeper is "${shownTitle(keeper)}"`;
    if (reason === 'otherAlbum')
        return isBlank(keeper.album) ? 'keeper names no album' : `keeper is from ${keeper.album}`;
    if (reason === 'poorerFile')
        return `keeper is only ${formatOf(keeper)} at ${bitRateOf(keeper) || 'an unknown bit rate'}`;
    const tag = tagsInDoubt(track, keeper).find(({ doubt, when }) => doubt === reason && when !== 'isSet');
    if (!tag) return undefined;
    const [mine, theirs] = [recordingLabel(track, tag.name), recordingLabel(keeper, tag.name)];
    return mine ? `${mine}, and the keeper is ${theirs || 'not'}` : `keeper is ${theirs}`;
};

/** What differs, in facts: "keeper is from Live at the Roundhouse", "0.9 s shorter than the keeper". */
export const differenceText = (difference: Difference): string => {
    const { track, keeper, reason } = difference;
    const gap = gapSeconds(difference);
    const length = gap !== 0 && `${Math.abs(gap).toFixed(1)} s ${gap < 0 ? 'shorter' : 'longer'}`;
    if (reason === 'otherLength' && length) return `${length} than the keeper`;
    return dotted([length, (keeper && factOf(track, keeper, reason)) ?? IN_GENERAL[reason]]);
};

/** Null for a sure match. */
export const mismatchText = (purged: Purged): string | null => {
    const reason = mismatchOf(purged);
    return reason && differenceText({ ...purged, reason });
};

/**
 * How likely a reason is to mean a real loss, in seconds of difference in length. Another album alone is often a
 * compilation, and a file that couldn't be read shows nothing.
 */
const WEIGHTS: Partial<Record<HoldReason, number>> = {
    noCopy: 100,
    keeperDamaged: 100,
    otherSong: 20,
    otherAlbum: 1,
    otherAudio: 1,
    rivalCopy: 1,
    otherLength: 0,
    rated: 0,
    mayBeSilence: 0,
    keeperUnreadable: 0,
    unreadable: 0,
};
const WEIGHT_OF_A_DOUBT = 3;

/** Rises with the doubt, and is 0 only where there is none. */
export const sizeOfDoubt = (difference: Difference | null): number =>
    difference ? 1 + (WEIGHTS[difference.reason] ?? WEIGHT_OF_A_DOUBT) + Math.abs(gapSeconds(difference)) : 0;

/** The copies to look at before they are deleted for good, the largest doubt first. */
export const differenceItems = (differences: readonly Difference[]) =>
    differences
        .map((difference) => ({ difference, size: sizeOfDoubt(difference) }))
        .sort((a, b) => b.size - a.size)
        .map(({ difference }) => ({
            title: shownTitle(difference.track),
            note: fileNameOf(difference.track),
            detail: differenceText(difference),
        }));
