import type { AudioInfo } from './audioInfo';
import { MAX_READ, UnreadableAudio, type ByteRange, type ByteWindow } from './byteWindow';
import { readEndTags } from './endTags';
import { countFrames } from './frameCount';
import { MAX_FRAME_BYTES, parseFrame } from './frameHeader';
import { findFrame } from './frameSync';
import { measureMpeg } from './mpeg';
import { ZERO_RUN_BYTES, zeroTailStart } from './zeroRuns';

/** A file with no frame in this many bytes is not audio. */
const MAX_JUNK_BYTES = 1024 * 1024;

export interface StreamStart {
    /** Where the ID3v2 tags at the start end, or 0 if there are none. Past the file's end if it is cut within them. */
    tagsEnd: number;
    /** Where the zeros after them end. */
    dataStart: number;
}

/** A program that retags a file may write its Xing frames anew. */
const withoutXingFrames = async (file: ByteWindow, parts: ByteRange[]): Promise<ByteRange[]> => {
    const ranges: ByteRange[] = [];
    for (const { start, end } of parts) {
        const frame = parseFrame((await file.at(start, MAX_FRAME_BYTES)).data, 0);
        ranges.push({ start: start + (frame?.xing ? frame.length : 0), end });
    }
    return ranges;
};

/** Reads a bare run of MP3 or AAC frames, perhaps after some junk. */
export const readFrameStream = async (file: ByteWindow, { tagsEnd, dataStart }: StreamStart): Promise<AudioInfo> => {
    const { tags, start: end } = await readEndTags(file);
    const dataEnd = await zeroTailStart(file, { start: Math.min(dataStart, end), end });
    const { frame: first } = await findFrame(file, {
        start: dataStart,
        end: Math.min(end, dataStart + MAX_JUNK_BYTES),
    });

    if (!first) {
        // The tag shows that this was an audio file, and an ID3v2 tag most likely an MP3.
        const isEmptied = (dataStart >= end && tagsEnd !== end) || end - dataEnd >= ZERO_RUN_BYTES;
        if (tagsEnd === 0 || !isEmptied) throw new UnreadableAudio('No audio was found in the file.');
        return { format: 'mp3', tags, seconds: 0, bitsPerSecond: 0, truncated: true, ranges: [] };
    }

    const quick = end - first.at > MAX_READ ? await measureMpeg(file, { first, dataEnd, end }) : null;
    const measured = quick ?? (await countFrames(file, first, end));
    const audio = { format: first.format, tags, ...measured, ownBytes: () => withoutXingFrames(file, measured.ranges) };
    // Padding ends where a frame starts. Zeros that end within a frame have replaced the first frames.
    const endsInFrame = first.at > dataStart && first.at - dataStart < MAX_FRAME_BYTES;
    if (first.xing || !endsInFrame || dataStart - tagsEnd < ZERO_RUN_BYTES) return audio;
    return { ...audio, seconds: audio.seconds + ((first.at - tagsEnd) * 8) / audio.bitsPerSecond, truncated: true };
};
