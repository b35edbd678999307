import type { ByteSource, FileAccess, FileRef } from '../../types/files';
import { Pacer } from '../../utils/steps';

const BLOCK_BYTES = 256 * 1024;

/** Awaited between two blocks of a long read, with the number of bytes just read. It may throw to stop the read. */
export type OnBlock = (bytes: number) => Promise<void>;

/** For a read that lets the screen run, but can't be cancelled. */
export const uninterrupted = (): OnBlock => {
    const pacer = new Pacer();
    return () => pacer.yieldIfDue();
};

export const paced = (source: ByteSource, onBlock: OnBlock): ByteSource => ({
    size: source.size,
    read: async (offset, length) => {
        const bytes = await source.read(offset, length);
        await onBlock(bytes.length);
        return bytes;
    },
});

/** A block as 32-bit words, padded with zeros. Without a JIT, a loop over words takes a quarter of the time. */
const readWords = async (source: ByteSource, offset: number, end: number): Promise<Int32Array> => {
    const length = Math.min(BLOCK_BYTES, end - offset);
    const bytes = await source.read(offset, length);
    if (bytes.length < length) throw new Error('The file changed while it was being read.');
    const words = new Int32Array(Math.ceil(length / 4));
    new Uint8Array(words.buffer).set(bytes);
    return words;
};

/** How much of `original` the file at `copy` holds. `start` is a shorter, perhaps empty, beginning of it. */
export const compareFiles = async (
    files: FileAccess,
    copy: FileRef,
    original: FileRef,
    onBlock = uninterrupted(),
): Promise<'missing' | 'start' | 'all' | 'other'> => {
    if ((await files.sizeOf(copy)) === null) return 'missing';
    return files.reading(copy, (mine) =>
        files.reading(original, async (theirs) => {
            if (mine.size > theirs.size) return 'other';
            for (let offset = 0; offset < mine.size; offset += BLOCK_BYTES) {
                const a = await readWords(paced(mine, onBlock), offset, mine.size);
                const b = await readWords(theirs, offset, mine.size);
                for (let index = a.length - 1; index >= 0; index--) if (a[index] !== b[index]) return 'other';
            }
            return mine.size === theirs.size ? 'all' : 'start';
        }),
    );
};

/** The size and a 32-bit hash of all the bytes. It only finds candidates: a purge compares them in full. */
export const digestOf = (files: FileAccess, file: FileRef, onBlock: OnBlock): Promise<string> =>
    files.reading(file, async (source) => {
        const { imul } = Math;
        let hash = 0;
        for (let offset = 0; offset < source.size; offset += BLOCK_BYTES) {
            const words = await readWords(paced(source, onBlock), offset, source.size);
            for (let index = 0, { length } = words; index < length; index++) {
                hash = imul(hash ^ (hash >>> 15) ^ words[index], -0x61c8864f) + 1;
            }
        }
        return `${source.size}:${(hash >>> 0).toString(36)}`;
    });
