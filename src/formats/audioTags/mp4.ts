import { MAX_MISSING_SECONDS, UNWRITTEN_BYTES, type AudioInfo } from './audioInfo';
import { fillStart } from './byteRuns';
import { UnreadableAudio, type ByteRange, type ByteWindow } from './byteWindow';
import { boxesOfType, boxOfType, childrenOf, readBoxes, type Box } from './mp4Boxes';
import { readChannels, readCodec } from './mp4Codec';
import { measureFragmented, readFragmentChunks } from './mp4Fragments';
import { lostShare, lostShareOfFragments, type SampleLayout } from './mp4Samples';
import { readMp4Tags } from './mp4Tags';
import { readChunks, readTiming, readTrack, type Chunk, type Mp4Track } from './mp4Tracks';

/** A fragmented file has two boxes at the top for each fragment, far apart. */
const TOP_LEVEL = { limit: 1_000_000, readAhead: 0 };
const MAX_TRACKS = 64;
/** Cover art and slides change less often than this. */
const MIN_FRAMES_PER_SECOND = 0.5;
/** Chunks with no more than this between them, such as a chapter's title, count as one stretch of audio. */
const MAX_CHUNK_GAP = 1024;
/** Any frame can end in a few zeros. */
const MAX_FRAME_END_ZEROS = 64;

const hasVideo = (tracks: Mp4Track[], isFragmented: boolean): boolean =>
    tracks.some(({ id, handler, sampleCount, seconds }) => {
        if (handler !== 'vide' || tracks.some(({ chapterIds }) => chapterIds.includes(id))) return false;
        // A fragmented file lists its samples elsewhere.
        if (isFragmented && sampleCount === 0) return true;
        return sampleCount > 1 && sampleCount >= seconds * MIN_FRAMES_PER_SECOND;
    });

const joinChunks = (chunks: Chunk[], fileSize: number): ByteRange[] => {
    const ranges: ByteRange[] = [];
    for (const chunk of chunks) {
        const [last, end] = [ranges[ranges.length - 1], Math.min(chunk.end, fileSize)];
        if (last && Math.abs(chunk.start - last.end) <= MAX_CHUNK_GAP) last.end = end;
        else if (chunk.start < end) ranges.push({ start: chunk.start, end });
    }
    return ranges;
};

/** The share of the samples that lie past `dataEnd`. */
const missingShare = (chunks: Chunk[], dataEnd: number): number => {
    let [missing, total] = [0, 0];
    for (const { start, end, samples } of chunks) {
        if (end > dataEnd) missing += samples * Math.min(1, (end - dataEnd) / (end - start));
        total += samples;
    }
    return total > 0 ? missing / total : 1;
};

type Codec = Awaited<ReturnType<typeof readCodec>>;

const layoutOf = (chunks: Chunk[], boxes: Box[], { hasElements }: Codec): SampleLayout => ({
    chunks,
    mediaStart: boxOfType(boxes, 'mdat')?.body ?? 0,
    hasElements,
});

/** Measures a file whose moov box lists all its samples. */
const measurePlain = async (file: ByteWindow, boxes: Box[], track: Mp4Track, codec: Codec, isAlone: boolean) => {
    let table: Promise<Chunk[]> | undefined;
    const chunks = () => (table ??= readChunks(file, track));
    const media = boxesOfType(boxes, 'mdat').filter(({ body, declaredEnd }) => declaredEnd > body);
    const last: Box | undefined = media[media.length - 1];
    const ranges = media.map(({ body, end }) => ({ start: body, end }));

    const isSized = last !== undefined && last.declaredEnd < Infinity;
    const audioBytes = async () =>
        isAlone && isSized
            ? media.reduce((sum, { body, declaredEnd }) => sum + declaredEnd - body, 0)
            : (await chunks()).reduce((sum, { start, end }) => sum + end - start, 0);
    const bitsPerSecond = codec.declaredRate || ((await audioBytes()) * 8) / track.seconds;

    let truncated = !last;
    if (last) {
        const dataEnd = codec.uncompressed ? last.end : await fillStart(file, { start: last.body, end: last.end });
        const isInDoubt = last.declaredEnd - dataEnd > MAX_FRAME_END_ZEROS;
        truncated = isInDoubt && missingShare(await chunks(), dataEnd) * track.seconds > MAX_MISSING_SECONDS;
    }
    const exactRanges = async () => joinChunks(await chunks(), file.size);
    return {
        seconds: track.seconds,
        bitsPerSecond,
        truncated,
        ranges,
        exactRanges,
        ownBytes: track.sampleCount > 0 ? chunks : undefined,
        gapSeconds: async () => track.seconds * (await lostShare(file, layoutOf(await chunks(), boxes, codec), track)),
    };
};

export const readMp4 = async (file: ByteWindow, start: number): Promise<AudioInfo> => {
    const boxes = await readBoxes(file, { body: start, end: file.size }, TOP_LEVEL);
    const movie = await childrenOf(file, boxOfType(boxes, 'moov'));
    if (movie.length === 0) throw new UnreadableAudio();
    const tracks: Mp4Track[] = [];
    for (const trak of boxesOfType(movie, 'trak').slice(0, MAX_TRACKS)) tracks.push(await readTrack(file, trak));
    const soundTracks = tracks.filter(({ handler }) => handler === 'soun');
    const track: Mp4Track | undefined = soundTracks[0];
    if (!track) throw new UnreadableAudio('The file has no audio track.');

    const codec = await readCodec(file, track);
    let channels = 0;
    for (const each of soundTracks) channels = Math.max(channels, await readChannels(file, each));
    const { tag, isMusicVideo } = await readMp4Tags(file, movie);
    const isFragmented = boxOfType(movie, 'mvex') !== undefined;
    const video = hasVideo(tracks, isFragmented);
    const common = {
        format: codec.format,
        channels,
        uncompressed: codec.uncompressed,
        // Video at a constant rate is padded with 0xFF.
        blankBytes: video ? [0] : codec.uncompressed ? UNWRITTEN_BYTES : undefined,
        tags: [tag],
        video: video || isMusicVideo,
    };

    if (isFragmented) {
        const source = { boxes, movie, track, video };
        const audio = await measureFragmented(file, source);
        const chunks = async () => (await readChunks(file, track)).concat(await readFragmentChunks(file, source));
        // The declared rate is written before the audio is encoded, so it is only the encoder's aim.
        const bitsPerSecond = (audio.truncated && codec.declaredRate) || audio.bitsPerSecond || codec.declaredRate;
        const ownBytes = async () => boxesOfType(boxes, 'mdat').map(({ body, end }) => ({ start: body, end }));
        return {
            ...common,
            ...audio,
            bitsPerSecond,
            ownBytes,
            gapSeconds: async () =>
                audio.seconds * (await lostShareOfFragments(file, layoutOf(await chunks(), boxes, codec))),
            silentFrameBytes: codec.silentFrameBytesAt(bitsPerSecond),
        };
    }
    const seconds = track.seconds || (await readTiming(file, boxOfType(movie, 'mvhd'))).seconds;
    const audio = await measurePlain(file, boxes, { ...track, seconds }, codec, tracks.length === 1);
    return {
        ...common,
        ...audio,
        silentFrameBytes: codec.silentFrameBytesAt(audio.bitsPerSecond),
        // Between the frames of a video the audio lies in short chunks, and zeros in either are damage.
        exactRanges: video ? undefined : audio.exactRanges,
    };
};
