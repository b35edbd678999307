import type { ByteWindow } from './byteWindow';
import type { Chunk } from './mp4Tracks';

/**
 * The first three bits of an AAC or ALAC sample name its first element, which is never a coupling channel (2), a bass
 * channel (3) or the end (7).
 */
const IS_IMPOSSIBLE_START = [false, false, true, true, false, false, false, true];
/** Five in eight samples of junk pass by chance, so those between two that fail this close together are junk too. */
const MAX_JUNK_STEP = 12;

/** Reads AAC or ALAC through, and gives the share of its samples that are not audio or lie past the file's end. */
export const junkShare = async (file: ByteWindow, chunks: Chunk[]): Promise<number> => {
    let [count, junk, lastJunk] = [0, 0, -Infinity];
    let block: Uint8Array = new Uint8Array(0);
    let blockStart = 0;
    // A damaged table can list far more than the file holds.
    let bytesLeft = 2 * file.size;
    for (const { start, end, samples, sizes } of chunks) {
        for (let index = 0, at = start; index < samples && at < end && bytesLeft > 0; index++, count++) {
            const size = sizes[index] ?? (end - start) / samples;
            if (at < file.size && (at < blockStart || at >= blockStart + block.length)) {
                block = await file.from(at, 1);
                blockStart = at;
            }
            // A sample of one byte is an empty frame, which does start with its end.
            if (size > 1 && IS_IMPOSSIBLE_START[(block[at - blockStart] ?? 0xff) >> 5]) {
                junk += count - lastJunk <= MAX_JUNK_STEP ? count - lastJunk : 1;
                lastJunk = count;
            }
            at += size;
            bytesLeft -= size;
        }
    }
    return junk && junk / chunks.reduce((sum, { samples }) => sum + samples, 0);
};
