import type { Bytes } from './byteWindow';
import { fieldNamed, MAX_ITEMS, offer, utf8, type TextTags } from './tagText';

/** Reads a range of the comment block. Ranges are asked for in rising order. */
export type RangeReader = (offset: number, length: number) => Promise<Bytes>;

const LONGEST_KEY = 'artist='.length;

/**
 * Reads the comment list of FLAC, Vorbis and Opus into `tags`, and returns its length. Only the start of each comment
 * is read, so cover art is skipped.
 */
export const readVorbisComments = async (read: RangeReader, tags: TextTags): Promise<number> => {
    let at = 4 + (await read(0, 4)).u32(0, true);
    const count = Math.min((await read(at, 4)).u32(0, true), MAX_ITEMS);
    at += 4;
    for (let index = 0; index < count; index++) {
        const head = await read(at, 4 + LONGEST_KEY);
        if (head.length < 4) break;
        const length = head.u32(0, true);
        const key = /^(.*?)=/.exec(head.code(4, Math.min(length, LONGEST_KEY)))?.[1] ?? '';
        const field = fieldNamed(key);
        if (field) offer(tags, field, utf8((await read(at + 4, length)).data.subarray(key.length + 1)));
        at += 4 + length;
    }
    return at;
};
