import { TEXT_FIELDS, type Criterion, type LeftOutReason, type Matches, type TextField } from '../../types/search';
import type { Track } from '../../types/track';
import { appendTo, memoize } from '../../utils/collections';
import { STEP_SIZE, type Steps } from '../../utils/steps';
import { fingerprint, FINGERPRINT_BITS } from './fingerprint';
import { caselessKey, isBlank } from './matchText';

export interface Candidates {
    tracks: Track[];
    /** One for each track: equal for tracks whose text matches, and rarely for others. */
    fingerprints: number[];
    leftOut: Matches['leftOut'];
    /** The files among the tracks left out, by digest. */
    leftOutFiles: Map<string, Track[]>;
}

export const textFieldsOf = (criteria: readonly Criterion[]): TextField[] =>
    TEXT_FIELDS.filter((field) => criteria.includes(field));

/** Unknown is not equal: says why a track has too little to be compared, if it has. */
export const whyLeftOut = (track: Track, fields: TextField[], timed: boolean): LeftOutReason | null => {
    const blank = fields.filter((field) => isBlank(track[field]));
    if (blank.includes('title')) return 'noTitle';
    if (blank.includes('artist') && blank.includes('album')) return 'noArtistOrAlbum';
    if (fields.length > 0 && blank.length === fields.length) return 'noText';
    return timed && track.durationMs <= 0 ? 'noLength' : null;
};

const NO_SLOT = -1;

/**
 * Marks each position whose fingerprint is also in its slot or an adjacent one. It is a pass of its own so that its table
 * stays in the processor's cache, which reading the tracks would empty.
 */
function* findNeighbours(slots: Int32Array, fingerprints: Int32Array, mask: number): Steps<Uint8Array> {
    // A hash table with a chain of positions for each slot. 0 ends a chain.
    const heads = new Int32Array(mask + 1);
    const links = new Int32Array(slots.length);
    const hasNeighbour = new Uint8Array(slots.length);

    /** Looks along a chain for the same fingerprint, and notes that the two are neighbours. */
    const meets = (position: number, head: number): boolean => {
        let other = head;
        while (other !== 0 && fingerprints[other] !== fingerprints[position]) other = links[other];
        if (other !== 0) hasNeighbour[position] = hasNeighbour[other] = 1;
        return other !== 0;
    };

    for (let start = 0; start < slots.length; start += 8 * STEP_SIZE) {
        yield;
        for (let position = start, end = Math.min(slots.length, start + 8 * STEP_SIZE); position < end; position++) {
            const slot = slots[position];
            if (slot === NO_SLOT) continue;
            const below = heads[(slot - 1) & mask];
            const here = heads[slot];
            const above = heads[(slot + 1) & mask];
            if (below) meets(position, below);
            if (above) meets(position, above);
            // One track stands for its fingerprint in a slot, so a huge group makes no long chain.
            if (here && meets(position, here)) continue;
            links[position] = here;
            heads[slot] = position;
        }
    }
    return hasNeighbour;
}

/**
 * Sifts out the tracks that can't be in a group, so that few need a match key.
 *
 * Each track falls in a slot given by a fingerprint of its first two chosen fields, plus its length in units of the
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
    const leftOut = { noTitle: 0, noArtistOrAlbum: 0, noText: 0, noLength: 0 };
    const leftOutFiles = new Map<string, Track[]>();

    // The second field is an artist or an album, which repeat, so each text is numbered once. Blank is 0.
    const numbers = new Map<string, number>();
    let next = 1;
    const numberOfKey = memoize((key: string) => (key ? next++ : 0));
    const learnNumber = (text: string): number => {
        const number = numberOfKey(caselessKey(text));
        numbers.set(text, number);
        return number;
    };

    // Tracks are known by their position, counted from 1.
    const count = tracks.length;
    const mask = 2 ** Math.min(20, Math.ceil(Math.log2(count + 1)) + 2) - 1;
    const slots = new Int32Array(count + 1).fill(NO_SLOT);
    const fingerprints = new Int32Array(count + 1);
    const { imul } = Math;

    // This loop meets every track. It is written out because calls are dear without a JIT.
    for (let start = 0; start < count; start += 2 * STEP_SIZE) {
        yield start / count;
        for (let position = start, end = Math.min(count, start + 2 * STEP_SIZE); position < end;) {
            const track = tracks[position++];
            const { durationMs } = track;
            const ending = first ? fingerprint(track[first]) : 1;
            const number = second ? (numbers.get(track[second]) ?? learnNumber(track[second])) : 1;
            if (ending === 0 || number === 0 || durationMs <= 0) {
                const reason = whyLeftOut(track, fields, timed);
                if (reason) {
                    leftOut[reason]++;
                    if (track.digest && track.status === 'local') appendTo(leftOutFiles, track.digest, track);
                    continue;
                }
            }
            const own = (fingerprints[position] = (number << FINGERPRINT_BITS) | ending);
            slots[position] = ((imul(own, -0x61c8864f) >>> 10) + ((durationMs / unit) | 0)) & mask;
        }
    }

    const hasNeighbour = yield* findNeighbours(slots, fingerprints, mask);
    const candidates: Candidates = { tracks: [], fingerprints: [], leftOut, leftOutFiles };
    for (let position = hasNeighbour.indexOf(1, 1); position > 0; position = hasNeighbour.indexOf(1, position + 1)) {
        candidates.tracks.push(tracks[position - 1]);
        if (candidates.fingerprints.push(fingerprints[position]) % (8 * STEP_SIZE) === 0) yield;
    }
    return candidates;
}
