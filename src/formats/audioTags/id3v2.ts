import { MAX_ITEMS } from './audioInfo';
import type { Bytes, ByteWindow } from './byteWindow';
import { addValues, isWanted, userFieldNamed, type Tag } from './tagFields';
import { beforeNul, latin1, utf16, utf8 } from './tagText';
import { decodedWindow, undoUnsync } from './unsync';

/** Frames whose text is a description and then a value, and where that text starts. Comments name a language first. */
const DESCRIBED_TEXT_AT: Partial<Record<string, number>> = { TXX: 1, TXXX: 1, COM: 4, COMM: 4 };
/** Enough for any description that is wanted, and its value. */
const DESCRIBED_BYTES = 512;
export const ID3_HEADER = 10;
const MAX_TAGS = 16;
const FRAME_ID = /^[A-Z0-9]{3}[A-Z0-9 \0]?$/;

const syncsafe = (bytes: Bytes, at: number): number =>
    [0, 1, 2, 3].reduce((value, index) => (value << 7) | (bytes.u8(at + index) & 0x7f), 0);

/** The whole length of the tag whose header, or whose footer (`3DI`), is at `at`. 0 if there is none. */
export const id3v2Length = (bytes: Bytes, at: number, marker: 'ID3' | '3DI' = 'ID3'): number => {
    if (at + ID3_HEADER > bytes.length || !bytes.has(at, marker)) return 0;
    const version = bytes.u8(at + 3);
    if (version < 2 || version > 4) return 0;
    return ID3_HEADER + syncsafe(bytes, at + 6) + (version === 4 && bytes.u8(at + 5) & 0x10 ? ID3_HEADER : 0);
};

/** Each value can have a byte order mark of its own. One without keeps the order of the value before it. */
const utf16Values = (data: Uint8Array, littleEndian: boolean): string[] => {
    const values: string[] = [];
    for (let from = 0, at = 0; from < data.length; at += 2) {
        if (at < data.length && (data[at] !== 0 || data[at + 1] !== 0)) continue;
        const mark = (data[from] << 8) | data[from + 1];
        const hasMark = mark === 0xfffe || mark === 0xfeff;
        if (hasMark) littleEndian = mark === 0xfffe;
        values.push(utf16(data.subarray(hasMark ? from + 2 : from, at), littleEndian));
        from = at + 2;
    }
    return values;
};

/** The frame's first byte names its encoding. */
const textValues = (data: Uint8Array, textAt: number): string[] => {
    const text = data.subarray(textAt);
    if (data[0] === 1 || data[0] === 2) return utf16Values(text, data[0] === 1);
    return (data[0] === 3 ? utf8(text) : latin1(text)).split('\0');
};

/** `textAt` is where a text frame's text starts. */
const frameValues = (id: string, data: Uint8Array, textAt: number): string[] => {
    // The rating is the byte after an email address.
    if (id === 'POPM' || id === 'POP') return [String(data[beforeNul(data).length + 1] ?? 0)];
    // This frame marks a podcast by being there. Its bytes are usually zeros.
    if (id === 'PCST' || id === 'PCS') return ['1'];
    return textValues(data, textAt);
};

/** Null when the frame is compressed or encrypted. */
const frameBody = ({ data }: Bytes, version: number, flags: number, tagUnsynced: boolean): Uint8Array | null => {
    if (version < 4) return flags & 0xc0 ? null : data.subarray(flags & 0x20 ? 1 : 0);
    if (flags & 0x0c) return null;
    const plain = tagUnsynced || flags & 0x02 ? undoUnsync(data) : data;
    return plain.subarray((flags & 0x40 ? 1 : 0) + (flags & 0x01 ? 4 : 0));
};

/** Version 2.4 sizes are syncsafe, but iTunes once wrote plain ones. The right one leads to a frame or the end. */
const frameSize24 = async (file: ByteWindow, header: Bytes, body: number, end: number): Promise<number> => {
    const [proper, plain] = [syncsafe(header, 4), header.u32(4)];
    if (proper === plain || body + plain > end) return proper;
    if (plain & 0x80808080) return plain;
    const idAt = async (size: number) => (await file.at(body + size, 4)).code(0, 4);
    if (FRAME_ID.test(await idAt(proper))) return proper;
    return FRAME_ID.test(await idAt(plain)) || (await idAt(proper)) !== '\0\0\0\0' ? plain : proper;
};

const readFrames = async (file: ByteWindow, start: number, end: number, tagHeader: Bytes): Promise<Tag> => {
    const tag: Tag = {};
    const [version, tagFlags] = [tagHeader.u8(3), tagHeader.u8(5)];
    const [idLength, headerLength] = version === 2 ? [3, 6] : [4, 10];
    let at = start;
    if (tagFlags & 0x40) {
        if (version === 2) return tag;
        const extended = await file.at(at, 4);
        if (!FRAME_ID.test(extended.code(0, 4))) at += version === 3 ? 4 + extended.u32(0) : syncsafe(extended, 0);
    }
    for (let count = 0; count < MAX_ITEMS && at + headerLength <= end; count++) {
        const header = await file.at(at, headerLength);
        if (header.length < headerLength || !FRAME_ID.test(header.code(0, idLength))) break;
        const body = at + headerLength;
        const size =
            version === 2 ? header.u24(3) : version === 3 ? header.u32(4) : await frameSize24(file, header, body, end);
        at = body + size;
        if (at > end) break;

        const id = header.code(0, idLength).replace(/[ \0]$/, '');
        const describedAt = DESCRIBED_TEXT_AT[id];
        if (!isWanted(id) && !describedAt) continue;
        const bytes = await file.at(body, describedAt ? Math.min(size, DESCRIBED_BYTES) : size);
        const data = frameBody(bytes, version, version === 2 ? 0 : header.u8(9), (tagFlags & 0x80) !== 0);
        const values = data ? frameValues(id, data, describedAt ?? 1) : [];
        const field = describedAt ? userFieldNamed(values.shift() ?? '') : id;
        if (field) for (const value of values) addValues(tag, field, value);
    }
    return tag;
};

/** Reads the ID3v2 tags that follow each other from `start`, and says where they end. */
export const readId3v2 = async (file: ByteWindow, start: number): Promise<{ tags: Tag[]; end: number }> => {
    const tags: Tag[] = [];
    let at = start;
    while (tags.length < MAX_TAGS) {
        const header = await file.at(at, ID3_HEADER);
        const length = id3v2Length(header, 0);
        if (length === 0) break;
        const body = { start: at + ID3_HEADER, end: Math.min(at + length, file.size) };
        // Before version 2.4, frame sizes count the decoded bytes, so cover art can't be skipped without decoding it.
        if (header.u8(3) < 4 && header.u8(5) & 0x80) {
            const decoded = decodedWindow(file, body);
            tags.push(await readFrames(decoded, 0, decoded.size, header));
        } else {
            tags.push(await readFrames(file, body.start, body.end, header));
        }
        at += length;
    }
    return { tags, end: at };
};
