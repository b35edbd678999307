import type { TextField } from '../../types/search';
import { windowOn, type Bytes, type ByteWindow } from './byteWindow';
import { latin1, MAX_ITEMS, offer, utf16, utf8, type TextTags } from './tagText';

const FIELDS: Partial<Record<string, TextField>> = {
    TT2: 'title',
    TP1: 'artist',
    TAL: 'album',
    TIT2: 'title',
    TPE1: 'artist',
    TALB: 'album',
};
const HEADER = 10;
const FRAME_ID = /^[A-Z0-9]{3}[A-Z0-9 \0]?$/;

const syncsafe = (bytes: Bytes, at: number): number =>
    [0, 1, 2, 3].reduce((value, index) => (value << 7) | (bytes.u8(at + index) & 0x7f), 0);

const undoUnsync = (data: Uint8Array): Uint8Array => data.filter((byte, at) => byte !== 0 || data[at - 1] !== 0xff);

const frameText = (data: Uint8Array): string => {
    const body = data.subarray(1);
    if (data[0] === 1) return utf16(body, body[0] !== 0xfe);
    if (data[0] === 2) return utf16(body, false);
    return data[0] === 3 ? utf8(body) : latin1(body);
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

const readFrames = async (file: ByteWindow, start: number, end: number, tag: Bytes, tags: TextTags): Promise<void> => {
    const [version, tagFlags] = [tag.u8(3), tag.u8(5)];
    const [idLength, headerLength] = version === 2 ? [3, 6] : [4, 10];
    let at = start;
    if (tagFlags & 0x40) {
        if (version === 2) return;
        const extended = await file.at(at, 4);
        if (!FRAME_ID.test(extended.code(0, 4))) at += version === 3 ? 4 + extended.u32(0) : syncsafe(extended, 0);
    }
    for (let count = 0; count < MAX_ITEMS && at + headerLength <= end; count++) {
        const header = await file.at(at, headerLength);
        const id = header.code(0, idLength);
        if (!FRAME_ID.test(id)) return;
        const body = at + headerLength;
        const size =
            version === 2 ? header.u24(3) : version === 3 ? header.u32(4) : await frameSize24(file, header, body, end);
        if (body + size > end) return;
        const field = FIELDS[id.replace(/[ \0]$/, '')];
        const flags = version === 2 ? 0 : header.u8(9);
        const data = field && frameBody(await file.at(body, size), version, flags, (tagFlags & 0x80) !== 0);
        if (field && data) offer(tags, field, frameText(data));
        at = body + size;
    }
};

/** Reads the ID3v2 tags that follow each other from `start` into `tags`, and returns where they end. */
export const readId3v2 = async (file: ByteWindow, start: number, tags: TextTags): Promise<number> => {
    let at = start;
    for (let count = 0; count < 16; count++) {
        const header = await file.at(at, HEADER);
        if (header.length < HEADER || !header.has(0, 'ID3')) break;
        const [version, flags, size] = [header.u8(3), header.u8(5), syncsafe(header, 6)];
        const body = at + HEADER;
        if (version >= 2 && version < 4 && flags & 0x80) {
            // Frames can't be skipped in a tag that is unsynchronised as a whole, so only its first 64 KB are read.
            const plain = undoUnsync((await file.at(body, size)).data);
            await readFrames(windowOn(plain), 0, plain.length, header, tags);
        } else if (version >= 2 && version <= 4) {
            await readFrames(file, body, Math.min(body + size, file.size), header, tags);
        }
        at = body + size + (version === 4 && flags & 0x10 ? HEADER : 0);
    }
    return at;
};
