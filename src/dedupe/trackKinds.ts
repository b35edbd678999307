import { OWNERSHIPS, type Track } from '../types/track';
import { baseName } from '../utils/wording';
import { isBlank } from './matching/matchText';

export type TrackKind = 'local' | 'cloud' | 'computer' | 'lost';

export const kindOf = ({ status, onComputer }: Track): TrackKind => {
    if (status !== 'dead') return status;
    return onComputer ? 'computer' : 'lost';
};

/** Dead, and not presumed to be on a computer either. */
export const isLost = (track: Track): boolean => track.status === 'dead' && !track.onComputer;

/** Whether other copies of its song can be given up in its favour. */
export const isWhole = (track: Track): boolean => !isLost(track) && !track.damaged;

export const ownershipRank = ({ ownership }: Track): number => OWNERSHIPS.indexOf(ownership);

export const isRated = ({ stars, loved }: Track): boolean => stars > 0 || loved !== false;

export const isLossless = ({ format }: Track): boolean =>
    format === 'alac' || format === 'flac' || format === 'wav' || format === 'aiff';

/** Whether `track` has a lower bit rate than `other`, or is lossy where that is lossless. A damaged file is never the better. */
export const isPoorer = (track: Track, other: Track): boolean =>
    (!other.damaged || other.mayBeSilence) &&
    ((other.bitRateKbps ?? 0) > (track.bitRateKbps ?? Infinity) ||
        (isLossless(other) && track.format !== null && !isLossless(track)));

export const haveSameDigest = (a: Track, b: Track): boolean =>
    a.digest !== null && a.digest === b.digest && a.status === 'local' && b.status === 'local';

export const fileNameOf = ({ filePath }: Track): string => baseName(filePath ?? '');

/** A file name stands in for a blank title on screen and in exports. It is never matched. */
export const shownTitle = (track: Track): string =>
    isBlank(track.title) ? fileNameOf(track) || 'Untitled' : track.title;
