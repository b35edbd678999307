import { TEXT_FIELDS } from '../../types/search';
import { MAX_ITEMS } from './audioInfo';
import type { Bytes, ByteWindow } from './byteWindow';
import { ID3_HEADER, id3v2Length, readId3v2 } from './id3v2';
import { addValues, fieldNamed, type Tag } from './tagFields';
import { beforeNul, latin1, utf8 } from './tagText';

const ID3V1_BYTES = 128;
const ID3V1_TEXT_BYTES = 30;
const ID3V1_TEXT_AT = { title: 3, artist: 33, album: 63 };
/** Version 1.1 ends the comment with a zero and then the track number. */
const ID3V1_TRACK_AT = 126;
const ID3V1_GENRE_AT = 127;
const APE_FOOTER = 32;
const LYRICS_FOOTER = 15;
const SPACE = 0x20;

/** The length of the ID3v2, ID3v1 or APE tag that `head` starts with, as between two joined files. 0 if there is none. */
export const leadingTagLength = (head: Bytes): number => {
    if (head.has(0, 'TAG')) return ID3V1_BYTES;
    if (head.length < APE_FOOTER || !head.has(0, 'APETAGEX')) return id3v2Length(head, 0);
    const isHeader = head.u32(20, true) & (1 << 29);
    return APE_FOOTER + (isHeader ? head.u32(12, true) : 0);
};

const parseId3v1 = ({ data }: Bytes): Tag => {
    const tag: Tag = {};
    const bytesAt = (at: number) => beforeNul(data.subarray(at, at + ID3V1_TEXT_BYTES));
    for (const field of TEXT_FIELDS) {
        addValues(tag, field, latin1(bytesAt(ID3V1_TEXT_AT[field])).trimEnd());
    }
    if (data[ID3V1_TRACK_AT - 1] === 0) addValues(tag, 'track', String(data[ID3V1_TRACK_AT]));
    addValues(tag, 'genre', String(data[ID3V1_GENRE_AT]));

    // Some writers pad with spaces. Where the other fields show that this one doesn't, a text was cut after a space.
    tag.filled = TEXT_FIELDS.filter((field) => {
        const padsWithSpaces = TEXT_FIELDS.some(
            (other) => other !== field && latin1(bytesAt(ID3V1_TEXT_AT[other])).endsWith('  '),
        );
        const text = bytesAt(ID3V1_TEXT_AT[field]);
        const ending = text.subarray(ID3V1_TEXT_BYTES - (padsWithSpaces ? 1 : 2));
        return text.length === ID3V1_TEXT_BYTES && ending.some((byte) => byte !== SPACE);
    });
    return tag;
};

/** Reads the APE tag that ends at `end` into `tag`, and returns where it starts, or `end` if there is none. */
const readApe = async (file: ByteWindow, end: number, tag: Tag): Promise<number> => {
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
        if (field && isText) addValues(tag, field, utf8((await file.at(value, size)).data));
        at = value + size;
    }
    const hasHeader = footer.u32(20, true) >>> 31;
    return Math.max(0, start - (hasHeader ? APE_FOOTER : 0));
};

/** Reads the tags at the end of a file, best first: ID3v2, APE, ID3v1. `start` is where the audio before them ends. */
export const readEndTags = async (file: ByteWindow): Promise<{ tags: Tag[]; start: number }> => {
    const v1 = await file.at(file.size - ID3V1_BYTES, ID3V1_BYTES);
    const hasV1 = v1.has(0, 'TAG') && !v1.has(0, 'TAGEX');
    let start = file.size - (hasV1 ? ID3V1_BYTES : 0);
    const lyrics = /^(\d{6})LYRICS200$/.exec(
        (await file.at(start - LYRICS_FOOTER, LYRICS_FOOTER)).code(0, LYRICS_FOOTER),
    );
    if (lyrics) start = Math.max(0, start - LYRICS_FOOTER - Number(lyrics[1]));
    const ape: Tag = {};
    start = await readApe(file, start, ape);
    const tags = hasV1 ? [ape, parseId3v1(v1)] : [ape];

    const appended = id3v2Length(await file.at(start - ID3_HEADER, ID3_HEADER), 0, '3DI');
    if (appended === 0 || appended >= start) return { tags, start };
    return { tags: [...(await readId3v2(file, start - appended)).tags, ...tags], start: start - appended };
};
