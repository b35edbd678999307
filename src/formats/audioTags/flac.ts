import { MAX_ITEMS, MAX_MISSING_SECONDS, type AudioInfo, type Measurement } from './audioInfo';
import { hasRun, fillStart } from './byteRuns';
import { UnreadableAudio, type ByteRange, type ByteWindow } from './byteWindow';
import { readEndTags } from './endTags';
import {
    countMissingSamples,
    findLastFrame,
    isWholeFrame,
    parseStreamInfo,
    sampleNumberAt,
    type StreamInfo,
} from './flacFrames';
import type { Tag } from './tagFields';
import { readVorbisComments } from './vorbisComment';

const [STREAM_INFO, COMMENTS] = [0, 4];

const readMetadata = async (file: ByteWindow, start: number) => {
    let tag: Tag = {};
    let info: StreamInfo | null = null;
    let at = start;
    for (let count = 0, last = false; !last && count < MAX_ITEMS && at + 4 <= file.size; count++) {
        const header = await file.at(at, 4);
        if (header.u32(0) === 0) break;
        const [type, body, size] = [header.u8(0) & 0x7f, at + 4, header.u24(1)];
        if (type === STREAM_INFO) info ??= parseStreamInfo(await file.at(body, size), 0);
        if (type === COMMENTS) {
            tag = await readVorbisComments((from, length) => file.at(body + from, Math.min(length, size - from)));
        }
        last = header.u8(0) >= 0x80;
        at = body + size;
    }
    return { tag, info, end: at };
};

const measure = async (file: ByteWindow, { start, end }: ByteRange, info: StreamInfo): Promise<Measurement> => {
    const dataEnd = await fillStart(file, { start, end });
    const last = await findLastFrame(file, { start, end: dataEnd }, info);
    const beforeLast = last ? last.firstSample - (await sampleNumberAt(file, start, info)) : 0;
    const held = last ? (beforeLast + last.samples) / info.sampleRate : 0;
    const declared = info.samples / info.sampleRate;
    const heldRate = last && beforeLast > 0 ? ((last.at - start) * info.sampleRate) / beforeLast : 0;

    const isFilled = await hasRun(file, [{ start: last?.at ?? start, end }]);
    // Fill after the last declared frame is padding.
    const isPadded =
        isFilled &&
        last !== null &&
        declared > 0 &&
        held >= declared &&
        (await isWholeFrame(file, { start: last.at, end: dataEnd }));
    const audioEnd = isPadded ? dataEnd : end;
    const truncated = !last || declared - held > MAX_MISSING_SECONDS;
    const seconds = declared || (isFilled && heldRate ? (end - start) / heldRate : held);
    // A file that is cut off has lost the size that would give its rate.
    const bytesPerSecond = truncated && !isFilled ? heldRate : (audioEnd - start) / seconds;
    return { seconds, bitsPerSecond: bytesPerSecond * 8, truncated, ranges: [{ start, end: audioEnd }] };
};

/** `start` is where the `fLaC` marker is. */
export const readFlac = async (file: ByteWindow, start: number): Promise<AudioInfo> => {
    const { tag, info, end: audioStart } = await readMetadata(file, start + 4);
    if (!info?.sampleRate) throw new UnreadableAudio();
    const trailer = await readEndTags(file);
    const audio = await measure(file, { start: Math.min(audioStart, trailer.start), end: trailer.start }, info);
    const total = Math.round(audio.seconds * info.sampleRate);
    const gapSeconds = async () => (await countMissingSamples(file, audio.ranges[0], info, total)) / info.sampleRate;
    return { ...audio, gapSeconds, format: 'flac', channels: info.channels, tags: [tag, ...trailer.tags] };
};
