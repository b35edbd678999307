import type { ByteWindow } from './byteWindow';
import { boxOfType, forEachEntry } from './mp4Boxes';
import type { Chunk, Mp4Track } from './mp4Tracks';

/**
 * The first three bits of an AAC or ALAC sample name its first element, which is never a coupling channel (2), a bass
 * channel (3) or the end (7).
 */
const IS_IMPOSSIBLE_START = [false, false, true, true, false, false, false, true];
/** Five in eight samples of junk pass by chance, so those between two that fail this close together are junk too. */
const MAX_JUNK_STEP = 12;

export interface SampleLayout {
    chunks: Chunk[];
    /** Where the first mdat box's data starts. */
    mediaStart: number;
    /** Whether each sample starts with the kind of its first element. */
    hasElements: boolean;
}

/** Counts the samples that seem to be audio, up to the first that lies outside the media, where a player stops too. */
const countPlayable = async (file: ByteWindow, { chunks, mediaStart, hasElements }: SampleLayout): Promise<number> => {
    let [count, junk, lastJunk] = [0, 0, -Infinity];
    let block: Uint8Array = new Uint8Array(0);
    let blockStart = 0;
    const fileSize = file.size;
    // A damaged table can list the same bytes again and again.
    let bytesLeft = 2 * fileSize;
    for (const { start, end, samples, sizes } of chunks) {
        if (samples > 0 && start < mediaStart) break;
        // Uncompressed audio has thousands of samples a second, and nothing to test in them.
        if (!hasElements && sizes.length === 0 && start < end && end <= fileSize) {
            count += samples;
            continue;
        }
        for (let index = 0, at = start; index < samples && at < end; index++, count++) {
            const size = sizes[index] ?? (end - start) / samples;
            bytesLeft -= size;
            if (at + size > fileSize || bytesLeft < 0) return count - junk;
            if (hasElements && (at < blockStart || at >= blockStart + block.length)) {
                block = await file.from(at, 1);
                blockStart = at;
            }
            // A sample of one byte is an empty frame, which does start with its end.
            if (size === 0 || (hasElements && size > 1 && IS_IMPOSSIBLE_START[block[at - blockStart] >> 5])) {
                junk += count - lastJunk <= MAX_JUNK_STEP ? count - lastJunk : 1;
                lastJunk = count;
            }
            at += size;
        }
    }
    return count - junk;
};

const countListed = (chunks: Chunk[]): number => chunks.reduce((sum, { samples }) => sum + samples, 0);

/** Reads a fragmented file through, and gives the share of its samples that can't be played. */
export const lostShareOfFragments = async (file: ByteWindow, layout: SampleLayout): Promise<number> => {
    const listed = countListed(layout.chunks);
    return listed && 1 - (await countPlayable(file, layout)) / listed;
};

/** The same for a plain file. Three of its tables count the samples, and a sample that one of them lacks is lost. */
export const lostShare = async (file: ByteWindow, layout: SampleLayout, track: Mp4Track): Promise<number> => {
    // This compact table of sizes is not read, so the samples can't be found.
    if (boxOfType(track.tables, 'stz2')) return 0;
    let timed = 0;
    await forEachEntry(file, boxOfType(track.tables, 'stts'), 8, (rows, at) => (timed += rows.u32(at)));
    const playable = Math.min(await countPlayable(file, layout), timed);
    return 1 - playable / Math.max(countListed(layout.chunks), track.sampleCount, timed, 1);
};
