import type { ByteRange, ByteWindow } from './byteWindow';
import { boxOfType, childrenOf, findBox, forEachEntry, forEachRow, readFields, type Box } from './mp4Boxes';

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
