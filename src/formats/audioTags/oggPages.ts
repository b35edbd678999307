import { Bytes, MAX_READ, type ByteRange, type ByteWindow } from './byteWindow';
import type { RangeReader } from './vorbisComment';

const HEADER = 27;
const LONGEST_HEADER = HEADER + 255;
const FIRST_SEARCH_BYTES = 8 * 1024;
const MAX_SEARCH_BYTES = 4 * 1024 * 1024;
const LETTER_O = 0x4f;

export interface Page extends ByteRange {
    serial: number;
    startsStream: boolean;
    endsStream: boolean;
    /** The samples up to the end of this page. 0 on header pages, and -1 on a page where no packet ends. */
    granule: number;
    body: number;
}

/** Reads the header alone. Null where there is no page. Pages tend to have as long a header as the one before. */
export const pageAt = async (file: ByteWindow, start: number, before?: Page): Promise<Page | null> => {
    const header = await file.at(start, HEADER, before ? before.body - before.start : HEADER);
    if (header.length < HEADER || !header.has(0, 'OggS\0')) return null;
    const body = start + HEADER + header.u8(26);
    const sizes = (await file.at(start + HEADER, header.u8(26), 0)).data;
    return {
        serial: header.u32(14, true),
        startsStream: (header.u8(5) & 2) !== 0,
        endsStream: (header.u8(5) & 4) !== 0,
        granule: header.u8(13) & 0x80 ? -1 : header.u64(6, true),
        start,
        body,
        end: sizes.reduce((sum, size) => sum + size, body),
    };
};

export const pageAfter = (file: ByteWindow, page: Page): Promise<Page | null> => pageAt(file, page.end, page);

/** The last page that starts in a range and that `matches`. */
export const findLastPage = async (file: ByteWindow, range: ByteRange, matches: (page: Page) => boolean) => {
    const limit = Math.max(range.start, range.end - MAX_SEARCH_BYTES);
    for (let end = range.end, length = FIRST_SEARCH_BYTES; end > limit; length = MAX_READ - LONGEST_HEADER) {
        const start = Math.max(limit, end - length);
        const block = await file.at(start, end - start + LONGEST_HEADER);
        for (let at = end - start; at > 0 && (at = block.data.lastIndexOf(LETTER_O, at - 1)) >= 0;) {
            const page = block.has(at, 'OggS') ? await pageAt(file, start + at) : null;
            if (page && matches(page)) return page;
        }
        end = start;
    }
    return null;
};

/** Reads the bodies of `pages` as if they were in one piece. */
export const bodyReader = (file: ByteWindow, pages: Page[]): RangeReader => {
    let [current, currentStart] = [0, 0];
    const lengthOf = ({ body, end }: Page) => end - body;

    return async (offset, length) => {
        while (current < pages.length && currentStart + lengthOf(pages[current]) <= offset) {
            currentStart += lengthOf(pages[current++]);
        }
        const out = new Uint8Array(Math.min(length, MAX_READ));
        let filled = 0;
        for (let index = current; index < pages.length && filled < out.length; index++) {
            const at = pages[index].body + (index === current ? offset - currentStart : 0);
            const { data } = await file.at(at, Math.min(out.length - filled, pages[index].end - at), 512);
            out.set(data, filled);
            filled += data.length;
        }
        return new Bytes(out.subarray(0, filled));
    };
};
