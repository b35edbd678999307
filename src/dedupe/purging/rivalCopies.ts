import { RECORDING_TAGS } from '../../types/recordingTags';
import type { Track } from '../../types/track';
import { appendTo } from '../../utils/collections';
import { doubtsBetween } from '../judging/doubts';
import { areOtherEncodings, haveSameLength } from './sureMatch';

/** Keeps a song with many copies from costing the square of their number. Past it, each counts as having a rival. */
const MAX_DISTINCT = 16;

/** An undamaged file in the trash. */
export interface TrashedCopy {
    track: Track;
    /** Null if it has no keeper on this device, so that any file may come to stand for it. */
    keeperId: string | null;
    /** Equal for two copies with the same audio bytes. */
    audio: string;
}

const likenessOf = ({ track, keeperId, audio }: TrashedCopy): string =>
    JSON.stringify([keeperId, audio, track.durationMs, RECORDING_TAGS.map(({ name }) => track[name])]);

const areRivals = (a: TrashedCopy, b: TrashedCopy): boolean =>
    (a.keeperId === b.keeperId || !a.keeperId || !b.keeperId) &&
    haveSameLength(a.track, b.track) &&
    (doubtsBetween(a.track, b.track).length > 0 || (a.audio !== b.audio && !areOtherEncodings(a.track, b.track)));

/**
 * Those of one song's copies that have a rival: another copy of their keeper that may be another recording. Each may match
 * the keeper by itself, as a vocal and an instrumental do at a lower bit rate, but the keeper can't be both.
 */
export const copiesWithRivals = <T extends TrashedCopy>(copies: readonly T[]): readonly T[] => {
    const alike = new Map<string, T[]>();
    for (const copy of copies) appendTo(alike, likenessOf(copy), copy);
    const sets = [...alike.values()];
    if (sets.length > MAX_DISTINCT) return copies;
    return sets.filter((set) => sets.some((other) => other !== set && areRivals(set[0], other[0]))).flat();
};
