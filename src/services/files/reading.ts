import type { ByteSource, FileAccess, FileRef, TagReader } from '../../types/files';
import { Pacer } from '../../utils/steps';

const CHUNK_BYTES = 256 * 1024;

/** Awaited between two chunks of a long read, with the number of bytes just read. It may throw to stop the read. */
export type OnChunk = (bytes: number) => Promise<void>;

/** For a read that lets the screen run, but can't be cancelled. */
export const uninterrupted = (): OnChunk => {
    const pacer = new Pacer();
    return () => pacer.yieldIfDue();
};

export const paced = (source: ByteSource, onChunk: OnChunk): ByteSource => ({
    size: source.size,
    read: async (offset, length) => {
        const bytes = await source.read(offset, length);
        await onChunk(bytes.length);
        return bytes;
    },
});

/** A chunk as 32-bit words, padded with zeros. Without a JIT, a loop over words takes a quarter of the time. */
const readWords = async (source: ByteSource, offset: number, end: number): Promise<Int32Array> => {
    const length = Math.min(CHUNK_BYTES, end - offset);
    const bytes = await source.read(offset, length);
    if (bytes.length < length) throw new Error('The file changed while it was being read.');
    const words = new Int32Array(Math.ceil(length / 4));
    new Uint8Array(words.buffer).set(bytes);
    return words;
};

const beginsWith = async (source: ByteSource, start: ByteSource): Promise<boolean> => {
    if (start.size > source.size) return false;
    for (let offset = 0; offset < start.size; offset += CHUNK_BYTES) {
        const a = await readWords(start, offset, start.size);
        const b = await readWords(source, offset, start.size);
        for (let index = a.length - 1; index >= 0; index--) if (a[index] !== b[index]) return false;
    }
    return true;
};

/** How much of `original` the file at `copy` holds. `start` is a shorter, perhaps empty, beginning of it. */
export const compareFiles = async (
    files: FileAccess,
    copy: FileRef,
    original: FileRef,
    onChunk = uninterrupted(),
): Promise<'missing' | 'start' | 'all' | 'other'> => {
    if ((await files.sizeOf(copy)) === null) return 'missing';
    return files.reading(copy, (mine) =>
        files.reading(original, async (theirs) => {
            if (!(await beginsWith(theirs, paced(mine, onChunk)))) return 'other';
            return mine.size === theirs.size ? 'all' : 'start';
        }),
    );
};

/** A file's audio alone, to be read from start to end. Its ranges can be many and short, so the file is read in chunks. */
const audioOf = async (tags: TagReader, file: ByteSource): Promise<ByteSource> => {
    const ranges = await tags.audioRanges(file);
    const size = ranges.reduce((sum, { start, end }) => sum + end - start, 0);
    let [index, at] = [0, ranges[0]?.start ?? 0];
    let chunk: { start: number; bytes: Uint8Array } = { start: 0, bytes: new Uint8Array() };
    const read = async (offset: number, length: number): Promise<Uint8Array> => {
        const audio = new Uint8Array(Math.min(length, size - offset));
        for (let filled = 0; filled < audio.length;) {
            while (at >= ranges[index].end) at = ranges[++index].start;
            if (at < chunk.start || at >= chunk.start + chunk.bytes.length)
                chunk = { start: at, bytes: await file.read(at, CHUNK_BYTES) };
            const end = Math.min(ranges[index].end, at + audio.length - filled);
            const part = chunk.bytes.subarray(at - chunk.start, end - chunk.start);
            if (part.length === 0) return audio.subarray(0, filled);
            audio.set(part, filled);
            filled += part.length;
            at += part.length;
        }
        return audio;
    };
    return { size, read };
};

interface AudioAccess {
    files: FileAccess;
    tags: TagReader;
}

const readingAudio = <T>(
    { files, tags }: AudioAccess,
    file: FileRef,
    onChunk: OnChunk,
    work: (audio: ByteSource) => Promise<T>,
) => files.reading(file, async (source) => work(await audioOf(tags, paced(source, onChunk))));

/** Whether two files hold the same audio bytes, tags aside. */
export const haveSameAudio = (access: AudioAccess, a: FileRef, b: FileRef, onChunk: OnChunk): Promise<boolean> =>
    readingAudio(access, a, onChunk, (mine) =>
        readingAudio(access, b, onChunk, async (theirs) => mine.size === theirs.size && beginsWith(theirs, mine)),
    );

const hashOf = async (source: ByteSource): Promise<string> => {
    const { imul } = Math;
    let hash = 0;
    for (let offset = 0; offset < source.size; offset += CHUNK_BYTES) {
        const words = await readWords(source, offset, source.size);
        for (let index = 0, { length } = words; index < length; index++) {
            hash = imul(hash ^ (hash >>> 15) ^ words[index], -0x61c8864f) + 1;
        }
    }
    return `${source.size}:${(hash >>> 0).toString(36)}`;
};

/** The size and a 32-bit hash of all the bytes. It only finds candidates: a purge compares them in full. */
export const digestOf = (files: FileAccess, file: FileRef, onChunk: OnChunk): Promise<string> =>
    files.reading(file, (source) => hashOf(paced(source, onChunk)));

/** As `digestOf`, of the audio alone. */
export const audioDigestOf = (access: AudioAccess, file: FileRef, onChunk: OnChunk): Promise<string> =>
    readingAudio(access, file, onChunk, hashOf);
