import { Bytes, MAX_READ, type ByteRange, type ByteWindow } from './byteWindow';
import { isSameStream, parseFrame, type Frame } from './frameHeader';
import { id3v2Length } from './id3v2';

const CONFIRMING_FRAMES = 4;
const MIN_FRAME_BYTES = 24;
/** Enough to find and prove an MP3 frame in the middle of the audio. */
export const SYNC_BYTES = 8 * 1024;
/** Blocks overlap, so that frames near the end of one are proved in the next. */
const OVERLAP_BYTES = 20 * 1024;
const LETTER_I = 0x49;

export interface FoundFrame extends Frame {
    at: number;
}

/**
 * Any bytes can look like one header, so a frame must have a Xing header or be followed by several more, or by fewer if
 * they are all that is left of the audio.
 */
const isProved = (data: Uint8Array, at: number, first: Frame, isLastBlock: boolean): boolean => {
    if (first.xing) return true;
    let end = at + first.length;
    for (let count = 1; count < CONFIRMING_FRAMES; count++) {
        if (isLastBlock && (end === data.length || (end > data.length && count > 1 && at === 0))) return true;
        const frame = parseFrame(data, end);
        if (!frame || !isSameStream(frame, first)) return false;
        end += frame.length;
    }
    return true;
};

const firstFrameIn = (data: Uint8Array, isLastBlock: boolean): FoundFrame | null => {
    for (let at = data.indexOf(0xff); at >= 0; at = data.indexOf(0xff, at + 1)) {
        // No header has 0xFF as its third byte, and a long run is slow to try byte by byte.
        while (data[at + 2] === 0xff) at++;
        const frame = parseFrame(data, at);
        if (frame && isProved(data, at, frame, isLastBlock)) return { ...frame, at };
    }
    return null;
};

const firstTagIn = (data: Uint8Array): number => {
    const bytes = new Bytes(data);
    let at = data.indexOf(LETTER_I);
    // The revision byte is tested too, since junk can spell "ID3".
    while (at >= 0 && !(data[at + 4] === 0 && id3v2Length(bytes, at) > 0)) at = data.indexOf(LETTER_I, at + 1);
    return at;
};

/** The first frame in a range, after any junk, and the first ID3v2 tag before it (-1 if there is none). */
export const findFrame = async (
    file: ByteWindow,
    { start, end }: ByteRange,
): Promise<{ frame: FoundFrame | null; tagAt: number }> => {
    let tagAt = -1;
    for (let at = start, length = SYNC_BYTES; ; length = MAX_READ) {
        const { data } = await file.at(at, Math.min(length, end - at));
        const isLastBlock = data.length < length || at + length === end;
        const frame = firstFrameIn(data, isLastBlock);
        const tag = tagAt < 0 ? firstTagIn(data.subarray(0, frame?.at)) : -1;
        if (tag >= 0) tagAt = at + tag;
        if (frame || isLastBlock) return { frame: frame && { ...frame, at: at + frame.at }, tagAt };
        at += Math.max(0, length - OVERLAP_BYTES);
    }
};

/** Whether `data` holds free-format MPEG audio, whose headers name no bit rate and so only stand at even steps. */
export const isFreeFormat = (data: Uint8Array): boolean => {
    let [last, step, count] = [0, 0, 0];
    for (let at = data.indexOf(0xff); at >= 0 && count < CONFIRMING_FRAMES; at = data.indexOf(0xff, at + 1)) {
        const hasLayer = data[at + 1] >= 0xe0 && (data[at + 1] & 0x06) !== 0;
        if (!hasLayer || data[at + 2] >= 0x0c) continue;
        // A frame can have one byte of padding.
        count = at - last >= MIN_FRAME_BYTES && Math.abs(at - last - step) <= 1 ? count + 1 : 0;
        [last, step] = [at, at - last];
    }
    return count === CONFIRMING_FRAMES;
};
