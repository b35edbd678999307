import { MAX_ITEMS } from './audioInfo';
import type { Bytes } from './byteWindow';
import { addValues, fieldNamed, LONGEST_KEY, type Tag } from './tagFields';
import { utf8 } from './tagText';

/** Reads a range of the comment block. Ranges are asked for in rising order. */
export type RangeReader = (offset: number, length: number) => Promise<Bytes>;

const KEY_BYTES = LONGEST_KEY + '='.length;

/** Reads the comment list of FLAC, Vorbis and Opus. Only the start of each comment is read, so cover art is skipped. */
export const readVorbisComments = async (read: RangeReader): Promise<Tag> => {
    const tag: Tag = {};
    const numberAt = async (at: number): Promise<number> => {
        const bytes = await read(at, 4);
        return bytes.length < 4 ? 0 : bytes.u32(0, true);
    };
    let at = 4 + (await numberAt(0));
    const count = Math.min(await numberAt(at), MAX_ITEMS);
    at += 4;
    for (let index = 0; index < count; index++) {
        const head = await read(at, 4 + KEY_BYTES);
        if (head.length < 4) break;
        const length = head.u32(0, true);
        const key = /^(.*?)=/.exec(head.code(4, Math.min(length, KEY_BYTES)))?.[1] ?? '';
        const field = fieldNamed(key);
        if (field) addValues(tag, field, utf8((await read(at + 4, length)).data.subarray(key.length + 1)));
        at += 4 + length;
    }
    return tag;
};
