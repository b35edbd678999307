import { TEXT_FIELDS, type Criterion, type LeftOutReason, type Matches, type TextField } from '../types/search';
import type { Track } from '../types/track';
import { memoize } from '../utils/collections';
import { STEP_SIZE, type Steps } from '../utils/steps';
import { fingerprint, FINGERPRINT_BITS } from './fingerprint';
import { caselessKey, isBlank } from './matchText';

export interface Candidates {
    tracks: Track[];
    /** One for each track: equal for tracks whose text matches, and rarely for others. */
    prints: number[];
    leftOut: Matches['leftOut'];
}

export const textFieldsOf = (criteria: readonly Criterion[]): TextField[] =>
    TEXT_FIELDS.filter((field) => criteria.includes(field));

/** Unknown is not equal: says why a track has too little to be compared, if it has. */
const whyLeftOut = (track: Track, fields: TextField[], timed: boolean): LeftOutReason | null => {
    const blank = fields.filter((field) => isBlank(track[field]));
    if (blank.includes('title')) return 'noTitle';
    if (blank.includes('artist') && blank.includes('album')) return 'noArtistOrAlbum';
    if (fields.length > 0 && blank.length === fields.length) return 'noText';
    return timed && track.durationMs <= 0 ? 'noLength' : null;
};

/** Numbers the texts that differ when case is ignored; blank is 0. Cheap for artists and albums, which repeat. */
const textNumberer = (): ((text: string) => number) => {
    let next = 1;
    const numberOfKey = memoize((key: string) => (key ? next++ : 0));
    return memoize((text: string) => numberOfKey(caselessKey(text)));
};

/**
 * Sifts out the tracks that can't be in a group, so that few need a match key.
 *
 * Each track is tallied in a slot given by a print of its first two chosen fields, plus its length in units of the
 * tolerance. Two tracks that match are in the same slot or in adjacent ones. A track with no such neighbour is a
 * cluster of its own and moves no other cluster's start, so dropping it changes nothing.
 */
export function* siftCandidates(
    tracks: readonly Track[],
    criteria: readonly Criterion[],
    toleranceMs: number,
): Steps<Candidates> {
    const fields = textFieldsOf(criteria);
    const [first, second] = [fields.at(0), fields.at(1)];
    const timed = criteria.includes('duration');
    const unit = toleranceMs + 1;
    const numberOf = textNumberer();
    const leftOut = { noTitle: 0, noArtistOrAlbum: 0, noText: 0, noLength: 0 };

    const count = tracks.length;
    const mask = 2 ** Math.min(22, Math.ceil(Math.log2(count + 1)) + 6) - 1;
    const prints = new Int32Array(count);
    const slots = new Int32Array(count);
    // Slot 0 is for the tracks left out. The rest start at 2, so that it is nobody's neighbour.
    const tally = new Uint8Array(mask + 4);
    const { imul } = Math;

    // These loops meet every track. They are written out because calls are dear without a JIT.
    for (let start = 0; start < count; start += 4 * STEP_SIZE) {
        yield start / count;
        for (let index = start, end = Math.min(count, start + 4 * STEP_SIZE); index < end; index++) {
            const track = tracks[index];
            const { durationMs } = track;
            const ending = first ? fingerprint(track[first]) : 1;
            const number = second ? numberOf(track[second]) : 1;
            if (ending === 0 || number === 0 || durationMs <= 0) {
                const reason = whyLeftOut(track, fields, timed);
                if (reason) {
                    leftOut[reason]++;
                    continue;
                }
            }
            const print = (prints[index] = (number << FINGERPRINT_BITS) | ending);
            const slot = (slots[index] = 2 + (((imul(print, -0x61c8864f) >>> 10) + ((durationMs / unit) | 0)) & mask));
            tally[slot] = tally[slot] ? 2 : 1;
        }
    }
    // The ends of the table are neighbours too.
    tally[1] = tally[mask + 2];
    tally[mask + 3] = tally[2];

    const candidates: Candidates = { tracks: [], prints: [], leftOut };
    for (let start = 0; start < count; start += 4 * STEP_SIZE) {
        yield;
        for (let index = start, end = Math.min(count, start + 4 * STEP_SIZE); index < end; index++) {
            const slot = slots[index];
            if (slot !== 0 && tally[slot - 1] + tally[slot] + tally[slot + 1] > 1) {
                candidates.tracks.push(tracks[index]);
                candidates.prints.push(prints[index]);
            }
        }
    }
    return candidates;
}
