import { tagReader } from '../../src/formats/audioTags/tagReader';
import { join } from './audioBytes';

/** Reads a file, and says what that cost. `tags` is the error if the file is refused. */
export const inspect = async (file, options) => {
    const cost = { bytes: 0, reads: 0, largest: 0 };
    const read = async (offset, length) => {
        const bytes = new Uint8Array(file.subarray(offset, offset + length));
        cost.bytes += bytes.length;
        cost.reads++;
        cost.largest = Math.max(cost.largest, length);
        return bytes;
    };
    return { tags: await tagReader.read({ size: file.length, read }, options).catch((error) => error), cost };
};

/** A file's own audio bytes, in one piece. */
export const audioOf = async (file) => {
    const read = async (offset, length) => file.subarray(offset, offset + length);
    const ranges = await tagReader.audioRanges({ size: file.length, read });
    return Buffer.concat(ranges.map(({ start, end }) => file.subarray(start, end)));
};

export const tagsOf = async (...parts) => (await inspect(join(...parts))).tags;
