import { MAX_ITEMS } from './audioInfo';
import { Bytes, type ByteWindow } from './byteWindow';

export interface Box {
    type: string;
    start: number;
    body: number;
    /** Never past the end of the box that holds it. */
    end: number;
    /** Infinite for a box that says it runs to the end of the file. */
    declaredEnd: number;
}

const BOX_TYPE = /^[ -~©]{4}$/;
const LONGEST_HEADER = 16;
const TABLE_BLOCK_BYTES = 32 * 1024;

/** The boxes that follow each other from `body`, up to the first bytes that are not one. */
export const readBoxes = async (
    file: ByteWindow,
    { body, end }: Pick<Box, 'body' | 'end'>,
    { limit, readAhead } = { limit: MAX_ITEMS, readAhead: 256 },
): Promise<Box[]> => {
    const boxes: Box[] = [];
    for (let start = body; start + 8 <= end && boxes.length < limit;) {
        const header = await file.at(start, LONGEST_HEADER, readAhead);
        const isLong = header.u32(0) === 1 && header.length === LONGEST_HEADER;
        const size = isLong ? header.u64(8) : header.u32(0) || Infinity;
        const type = header.code(4, 4);
        // The items of a tag list can have numbers for types, but a box of no size and no type is only zeros.
        if (size < 8 || (size > end - start && !BOX_TYPE.test(type))) break;
        const declaredEnd = start + size;
        boxes.push({ type, start, body: start + (isLong ? 16 : 8), end: Math.min(declaredEnd, end), declaredEnd });
        start = declaredEnd;
    }
    return boxes;
};

/** `skip` is the length of the fields that come before the children. */
export const childrenOf = async (file: ByteWindow, parent: Box | undefined, skip = 0): Promise<Box[]> =>
    parent ? readBoxes(file, { body: parent.body + skip, end: parent.end }) : [];

export const boxOfType = (boxes: Box[], type: string): Box | undefined => boxes.find((box) => box.type === type);

export const boxesOfType = (boxes: Box[], type: string): Box[] => boxes.filter((box) => box.type === type);

/** Follows a path of types down from among `boxes`. */
export const findBox = async (file: ByteWindow, boxes: Box[], first: string, ...rest: string[]) => {
    let box = boxOfType(boxes, first);
    for (const type of rest) box = boxOfType(await childrenOf(file, box), type);
    return box;
};

/** The first `length` bytes of a box's body, with zeros for any that it lacks. */
export const readFields = async (file: ByteWindow, box: Box | undefined, length: number): Promise<Bytes> => {
    const fields = new Uint8Array(length);
    if (box) fields.set((await file.at(box.body, Math.min(length, box.end - box.body), 256)).data);
    return new Bytes(fields);
};

/** Calls `visit` with each row of a table that starts `skip` bytes into a box, as far as the box holds them. */
export const forEachRow = async (
    file: ByteWindow,
    box: Box | undefined,
    { skip, count, width }: { skip: number; count: number; width: number },
    visit: (rows: Bytes, at: number) => void,
): Promise<void> => {
    if (!box) return;
    const end = Math.min(box.end, box.body + skip + count * width);
    const blockBytes = TABLE_BLOCK_BYTES - (TABLE_BLOCK_BYTES % width);
    for (let start = box.body + skip; start < end; start += blockBytes) {
        const rows = await file.at(start, Math.min(blockBytes, end - start), 0);
        for (let at = 0; at + width <= rows.length; at += width) visit(rows, at);
    }
};

/** As `forEachRow`, for the usual table: a version and flags, the count of rows, the rows. */
export const forEachEntry = async (
    file: ByteWindow,
    box: Box | undefined,
    width: number,
    visit: (rows: Bytes, at: number) => void,
): Promise<void> => forEachRow(file, box, { skip: 8, count: (await readFields(file, box, 8)).u32(4), width }, visit);
