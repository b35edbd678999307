import type { Bytes, ByteWindow } from './byteWindow';
import { boxesOfType, boxOfType, childrenOf, findBox, readFields, type Box } from './mp4Boxes';
import { addValues, isWanted, LONGEST_KEY, userFieldNamed, type Tag } from './tagFields';
import { beforeNul, utf16, utf8 } from './tagText';

const [FREEFORM, MEDIA_KIND] = ['----', 'stik'];
const MUSIC_VIDEO = '6';
const [UTF8_DATA, UTF16_DATA] = [1, 2];
const INTEGER_DATA = [21, 22];
/** A data box starts with its kind of data and a locale. */
const VALUE_AT = 8;

const valueText = (itemType: string, data: Bytes): string => {
    const value = data.data.subarray(VALUE_AT);
    if (value.length === 0) return '';
    if (data.u32(0) === UTF16_DATA) return utf16(value, false);
    // Some taggers mark a rating or an ISRC as data of another kind, though they write it as text.
    const looksLikeText = !INTEGER_DATA.includes(data.u32(0)) && /^(\d|\w\w)/.test(data.code(VALUE_AT, 2));
    if (data.u32(0) === UTF8_DATA || itemType.startsWith('©') || looksLikeText) return utf8(value);
    // A disc or track number is the second of three or four 16-bit numbers.
    const number = itemType === 'disk' || itemType === 'trkn' ? value.subarray(2, 4) : value;
    return String(number.reduce((sum, byte) => sum * 256 + byte, 0));
};

const freeformField = async (file: ByteWindow, parts: Box[]) => {
    const name = await readFields(file, boxOfType(parts, 'name'), 4 + LONGEST_KEY + 1);
    return userFieldNamed(utf8(beforeNul(name.data.subarray(4))));
};

/** Reads the iTunes tag list. `movie` is the children of the moov box. */
export const readMp4Tags = async (file: ByteWindow, movie: Box[]): Promise<{ tag: Tag; isMusicVideo: boolean }> => {
    const tag: Tag = {};
    let isMusicVideo = false;
    const meta = (await findBox(file, movie, 'udta', 'meta')) ?? boxOfType(movie, 'meta');
    // MP4's meta box starts with a version and flags; QuickTime's doesn't.
    const skip = (await readFields(file, meta, 8)).has(4, 'hdlr') ? 0 : 4;
    for (const item of await childrenOf(file, boxOfType(await childrenOf(file, meta, skip), 'ilst'))) {
        if (!isWanted(item.type) && item.type !== FREEFORM) continue;
        const parts = await childrenOf(file, item);
        const field = item.type === FREEFORM ? await freeformField(file, parts) : item.type;
        if (!field) continue;
        for (const { body, end } of boxesOfType(parts, 'data')) {
            const text = valueText(item.type, await file.at(body, end - body, 256));
            addValues(tag, field, text);
            if (field === MEDIA_KIND) isMusicVideo = text === MUSIC_VIDEO;
        }
    }
    return { tag, isMusicVideo };
};
