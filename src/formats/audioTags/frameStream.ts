import { MAX_MISSING_SECONDS, type AudioInfo } from './audioInfo';
import { fillStart, hasRun, RUN_BYTES } from './byteRuns';
import { MAX_READ, UnreadableAudio, type ByteRange, type ByteWindow } from './byteWindow';
import { adtsChannels } from './channelCounts';
import { readEndTags } from './endTags';
import { countFrames, frameGapSeconds } from './frameCount';
import { MAX_FRAME_BYTES, needsEarlierFrames, parseFrame } from './frameHeader';
import { findFrame, isFreeFormat } from './frameSync';
import { measureMpeg } from './mpeg';

/** A file with no frame in this many bytes is not audio. */
const MAX_JUNK_BYTES = 1024 * 1024;

export interface StreamStart {
    /** Where the ID3v2 tags at the start end, or 0 if there are none. Past the file's end if it is cut within them. */
    tagsEnd: number;
    /** Where the fill after them ends. */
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
    const dataEnd = await fillStart(file, { start: Math.min(dataStart, end), end });
    const { frame: first } = await findFrame(file, {
        start: dataStart,
        end: Math.min(end, dataStart + MAX_JUNK_BYTES),
    });

    if (!first) {
        if (isFreeFormat((await file.at(dataStart, MAX_READ)).data)) {
            throw new UnreadableAudio(
                'The file is a free-format mp3, whose bit rate is not a standard one and which few players can play.',
                'Convert it to a standard mp3, m4a, flac or wav, and import that.',
            );
        }
        // The tag shows that this was an audio file, and an ID3v2 tag most likely an MP3.
        const isEmptied = (dataStart >= end && tagsEnd !== end) || end - dataEnd >= RUN_BYTES;
        if (tagsEnd === 0 || !isEmptied) throw new UnreadableAudio('No audio was found in the file.');
        return { format: 'mp3', tags, seconds: 0, bitsPerSecond: 0, truncated: true, ranges: [] };
    }

    const quick = end - first.at > MAX_READ ? await measureMpeg(file, { first, dataEnd, end }) : null;
    const measured = quick ?? (await countFrames(file, first, end));
    const audio = {
        format: first.format,
        channels: first.format === 'aac' ? adtsChannels((await file.at(first.at, first.length)).data) : undefined,
        tags,
        ...measured,
        ownBytes: () => withoutXingFrames(file, measured.ranges),
        // Counting the frames has found any gaps already.
        gapSeconds: quick ? () => frameGapSeconds(file, first, end) : undefined,
    };
    if (first.xing) return audio;

    // Padding ends where a frame starts. Fill that ends within a frame has replaced the first frames, and so has any
    // junk before a frame that can't be a file's first.
    const endsInFrame = first.at > dataStart && first.at - dataStart < MAX_FRAME_BYTES;
    const leadSeconds = ((first.at - tagsEnd) * 8) / audio.bitsPerSecond;
    const hasLostStart =
        (endsInFrame && (await hasRun(file, [{ start: tagsEnd, end: first.at }]))) ||
        (first.format === 'mp3' &&
            leadSeconds > MAX_MISSING_SECONDS &&
            needsEarlierFrames((await file.at(first.at, first.length)).data));
    return hasLostStart ? { ...audio, seconds: audio.seconds + leadSeconds, truncated: true } : audio;
};
