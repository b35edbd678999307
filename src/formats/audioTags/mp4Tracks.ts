import type { AudioFormat } from '../../types/track';
import { UnreadableAudio, type ByteRange, type ByteWindow } from './byteWindow';
import { boxOfType, childrenOf, findBox, forEachEntry, forEachRow, readFields, type Box } from './mp4Boxes';

const FORMATS: Partial<Record<string, AudioFormat>> = {
    mp4a: 'aac',
    alac: 'alac',
    fLaC: 'flac',
    Opus: 'opus',
    '.mp3': 'mp3',
};
/** An mp4a entry can hold other codecs than AAC. */
const OBJECT_TYPES: Partial<Record<number, AudioFormat>> = { 0x69: 'mp3', 0x6b: 'mp3', 0xdd: 'vorbis' };
const PCM_TYPES = ['lpcm', 'ipcm', 'fpcm', 'sowt', 'twos', 'raw ', 'in24', 'in32', 'fl32', 'fl64'];
/** Common Encryption, FairPlay and Audible. */
const ENCRYPTED_TYPES = ['enca', 'drms', 'aavd'];
const [MPEG4_AUDIO, MPEG2_AAC_LC] = [0x40, 0x67];
/** AAC-LC and the two versions of HE-AAC. Other profiles lay their samples out differently. */
const PLAIN_AAC_PROFILES = [2, 5, 29];
const AUDIO_ENTRY_BYTES = 28;
const ALAC_FRAME_HEADER = 8;
const MAX_CHAPTER_TRACKS = 8;

export interface Mp4Track {
    id: number;
    /** `soun` for audio and `vide` for pictures, moving or not. */
    handler: string;
    timeScale: number;
    seconds: number;
    sampleCount: number;
    /** The tracks that hold this one's chapter titles and pictures. */
    chapterIds: number[];
    /** The children of its stbl box. */
    tables: Box[];
}

/** Samples that lie together in the file. */
export interface Chunk extends ByteRange {
    samples: number;
    /** Empty when the samples have one size. */
    sizes: number[];
}

export const addSample = (chunk: Chunk, size: number): void => {
    chunk.sizes.push(size);
    chunk.end += size;
};

/** Reads an mvhd or mdhd box. A duration of all ones means unknown. */
export const readTiming = async (file: ByteWindow, box: Box | undefined) => {
    const bytes = await readFields(file, box, 32);
    const [timeScale, ticks] = bytes.u8(0) === 1 ? [bytes.u32(20), bytes.u64(24)] : [bytes.u32(12), bytes.u32(16)];
    const isKnown = timeScale > 0 && ticks !== 0xffffffff && ticks <= Number.MAX_SAFE_INTEGER;
    return { timeScale, seconds: isKnown ? ticks / timeScale : 0 };
};

export const readTrack = async (file: ByteWindow, trak: Box): Promise<Mp4Track> => {
    const boxes = await childrenOf(file, trak);
    const header = await readFields(file, boxOfType(boxes, 'tkhd'), 24);
    const chapters = await readFields(file, await findBox(file, boxes, 'tref', 'chap'), 4 * MAX_CHAPTER_TRACKS);
    const media = await childrenOf(file, boxOfType(boxes, 'mdia'));
    const tables = await childrenOf(file, await findBox(file, media, 'minf', 'stbl'));
    return {
        id: header.u32(header.u8(0) === 1 ? 20 : 12),
        handler: (await readFields(file, boxOfType(media, 'hdlr'), 12)).code(8, 4),
        ...(await readTiming(file, boxOfType(media, 'mdhd'))),
        sampleCount: (await readFields(file, boxOfType(tables, 'stsz'), 12)).u32(8),
        chapterIds: Array.from({ length: MAX_CHAPTER_TRACKS }, (_, index) => chapters.u32(4 * index)).filter(Boolean),
        tables,
    };
};

/** The codec, its profile and the average bit rate in an esds box. Each is 0 if it is not given. */
const readDecoderConfig = async (file: ByteWindow, esds: Box | undefined) => {
    const bytes = await readFields(file, esds, 64);
    const bodyOf = (descriptor: number): number => {
        let at = descriptor + 1;
        while (bytes.u8(at) & 0x80 && at < descriptor + 4) at++;
        return at + 1;
    };
    const config = bodyOf(4) + 3;
    if (bytes.u8(4) !== 3 || bytes.u8(config) !== 4) return { objectType: 0, profile: 0, declaredRate: 0 };
    const details = bodyOf(config) + 13;
    return {
        objectType: bytes.u8(bodyOf(config)),
        profile: bytes.u8(details) === 5 ? bytes.u8(bodyOf(details)) >> 3 : 0,
        declaredRate: bytes.u32(bodyOf(config) + 9),
    };
};

/** Throws if the audio is encrypted. */
export const readCodec = async (file: ByteWindow, { tables, timeScale }: Mp4Track) => {
    const entries = await childrenOf(file, boxOfType(tables, 'stsd'), 8);
    const entry: Box | undefined = entries[0];
    const type = entry?.type ?? '';
    const extensions = await childrenOf(file, entry, AUDIO_ENTRY_BYTES);
    if (entries.some((each) => ENCRYPTED_TYPES.includes(each.type)) || boxOfType(extensions, 'sinf')) {
        throw new UnreadableAudio(
            "The audio is encrypted (copy-protected), so it can't be played or checked here.",
            'Import an unprotected copy of it.',
        );
    }
    const { objectType, profile, declaredRate } = await readDecoderConfig(file, boxOfType(extensions, 'esds'));
    const alac = await readFields(file, boxOfType(extensions, 'alac'), 14);
    const [frameSamples, sampleBits, channels] = [alac.u32(4), alac.u8(9), alac.u8(13)];
    return {
        format: OBJECT_TYPES[objectType] ?? FORMATS[type] ?? 'other',
        declaredRate,
        /** Whether each sample starts with the kind of its first element. */
        hasElements:
            type === 'alac' ||
            objectType === MPEG2_AAC_LC ||
            (objectType === MPEG4_AUDIO && PLAIN_AAC_PROFILES.includes(profile)),
        uncompressed: PCM_TYPES.includes(type),
        /** ALAC that is told not to compress stores plain samples, with a header for each pair of channels. */
        silentFrameBytesAt: (bitsPerSecond: number): number =>
            sampleBits > 0 && bitsPerSecond >= timeScale * sampleBits * channels
                ? (frameSamples * sampleBits * Math.min(channels, 2)) / 8 + ALAC_FRAME_HEADER
                : 0,
    };
};

/** Where the track's samples lie. This reads its tables in full, which is about 10 KB for a minute of AAC. */
export const readChunks = async (file: ByteWindow, { tables, sampleCount }: Mp4Track): Promise<Chunk[]> => {
    const runs: { firstChunk: number; samples: number }[] = [];
    await forEachEntry(file, boxOfType(tables, 'stsc'), 12, (rows, at) =>
        runs.push({ firstChunk: rows.u32(at), samples: rows.u32(at + 4) }),
    );

    const sizes = boxOfType(tables, 'stsz');
    const fixedSize = (await readFields(file, sizes, 8)).u32(4);
    const longOffsets = boxOfType(tables, 'co64');
    const chunks: Chunk[] = [];
    let run = 0;
    await forEachEntry(file, longOffsets ?? boxOfType(tables, 'stco'), longOffsets ? 8 : 4, (rows, at) => {
        while (runs[run + 1]?.firstChunk <= chunks.length + 1) run++;
        const start = longOffsets ? rows.u64(at) : rows.u32(at);
        const samples = runs[run]?.samples ?? 0;
        chunks.push({ start, end: start + samples * fixedSize, samples, sizes: [] });
    });

    let index = 0;
    await forEachRow(file, sizes, { skip: 12, count: fixedSize ? 0 : sampleCount, width: 4 }, (rows, at) => {
        while (index < chunks.length && chunks[index].sizes.length === chunks[index].samples) index++;
        if (index < chunks.length) addSample(chunks[index], rows.u32(at));
    });
    return chunks;
};
