import { TEXT_FIELDS } from '../../types/search';
import type { ByteWindow } from './byteWindow';
import { beforeNul, fieldNamed, latin1, MAX_ITEMS, offer, utf8, type TextTags } from './tagText';

const ID3V1_BYTES = 128;
const APE_FOOTER = 32;
const LYRICS_FOOTER = 15;

/** Returns where the APE tag that ends at `end` starts, or `end` if there is none. */
const readApe = async (file: ByteWindow, end: number, tags: TextTags): Promise<number> => {
    const footer = await file.at(end - APE_FOOTER, APE_FOOTER);
    if (!footer.has(0, 'APETAGEX') || footer.u32(12, true) > end) return end;
    const start = end - footer.u32(12, true);
    let at = start;
    for (let left = Math.min(footer.u32(16, true), MAX_ITEMS); left > 0 && at + 10 < end - APE_FOOTER; left--) {
        const item = await file.at(at, 8 + 256);
        const key = beforeNul(item.data.subarray(8));
        const [value, size] = [at + 8 + key.length + 1, item.u32(0, true)];
        if (value + size > end) break;
        const field = fieldNamed(latin1(key));
        const isText = (item.u32(4, true) & 0x06) === 0;
        if (field && isText) offer(tags, field, utf8((await file.at(value, size)).data));
        at = value + size;
    }
    const hasHeader = footer.u32(20, true) >>> 31;
    return Math.max(0, start - (hasHeader ? APE_FOOTER : 0));
};

/** Reads APE and then ID3v1 into `tags`, and returns where the audio before them ends. */
export const readEndTags = async (file: ByteWindow, tags: TextTags): Promise<number> => {
    const v1 = await file.at(file.size - ID3V1_BYTES, ID3V1_BYTES);
    const hasV1 = v1.has(0, 'TAG') && !v1.has(0, 'TAGEX');
    let end = file.size - (hasV1 ? ID3V1_BYTES : 0);
    const lyrics = /^(\d{6})LYRICS200$/.exec(
        (await file.at(end - LYRICS_FOOTER, LYRICS_FOOTER)).code(0, LYRICS_FOOTER),
    );
    if (lyrics) end = Math.max(0, end - LYRICS_FOOTER - Number(lyrics[1]));
    end = await readApe(file, end, tags);
    TEXT_FIELDS.forEach((field, index) => {
        if (hasV1) offer(tags, field, latin1(beforeNul(v1.data.subarray(3 + 30 * index, 33 + 30 * index))).trimEnd());
    });
    return end;
};
