import { Bytes, MAX_READ, type ByteRange, type ByteWindow } from './byteWindow';
import type { RangeReader } from './vorbisComment';

export const PAGE_HEADER = 27;
const LONGEST_HEADER = PAGE_HEADER + 255;
const FIRST_SEARCH_BYTES = 8 * 1024;
const MAX_SEARCH_BYTES = 4 * 1024 * 1024;
const LETTER_O = 0x4f;
/** `OggS`, as a little-endian number. */
const SIGNATURE = 0x5367674f;

export interface Page extends ByteRange {
    serial: number;
    /** Counts the pages of its stream. */
    sequence: number;
    startsStream: boolean;
    endsStream: boolean;
    /** The samples up to the end of this page. 0 on header pages, and -1 on a page where no packet ends. */
    granule: number;
    body: number;
}

const u32 = (data: Uint8Array, at: number): number =>
    (data[at] | (data[at + 1] << 8) | (data[at + 2] << 16) | (data[at + 3] << 24)) >>> 0;

/** The page whose header is at `at` in `data`, and at `start` in the file. Null where there is none. */
const parsePage = (data: Uint8Array, at: number, start: number): Page | null => {
    if (at + PAGE_HEADER > data.length || u32(data, at) !== SIGNATURE || data[at + 4] !== 0) return null;
    const headerLength = PAGE_HEADER + data[at + 26];
    let end = start + headerLength;
    for (let size = Math.min(at + headerLength, data.length) - 1; size >= at + PAGE_HEADER; size--) end += data[size];
    return {
        serial: u32(data, at + 14),
        sequence: u32(data, at + 18),
        startsStream: (data[at + 5] & 2) !== 0,
        endsStream: (data[at + 5] & 4) !== 0,
        granule: data[at + 13] & 0x80 ? -1 : u32(data, at + 10) * 2 ** 32 + u32(data, at + 6),
        start,
        body: start + headerLength,
        end,
    };
};

/** Reads the header alone. Null where there is no page. Pages tend to have as long a header as the one before. */
export const pageAt = async (file: ByteWindow, start: number, before?: Page): Promise<Page | null> => {
    const { data } = await file.at(start, PAGE_HEADER, before ? before.body - before.start : PAGE_HEADER);
    return parsePage(data, 0, start) && parsePage((await file.at(start, PAGE_HEADER + data[26], 0)).data, 0, start);
};

export const pageAfter = (file: ByteWindow, page: Page): Promise<Page | null> => pageAt(file, page.end, page);

/** Reads a range through, and gives the pages of one stream, whatever lies between them. */
export const readPages = async (file: ByteWindow, range: ByteRange, serial: number): Promise<Page[]> => {
    const pages: Page[] = [];
    await file.scan(range, LETTER_O, LONGEST_HEADER, (data, at, position) => {
        const page = parsePage(data, at, position);
        if (page?.serial === serial) pages.push(page);
        return page ? page.end - position : 1;
    });
    return pages;
};

/** The samples lost where the page numbers of one stream skip. `before` is the page ahead of the first. */
export const countLostSamples = (before: Page, pages: Page[]): number => {
    let [last, granule, lost, share] = [before, 0, 0, 0];
    for (const page of pages) {
        const skipped = page.sequence - last.sequence - 1;
        // Junk in place of pages begins within the page before them, which is then lost too.
        if (skipped > 0 && page.start > last.end) share = 1;
        // The recording of a broadcast starts at any number.
        else if (skipped > 0 && last.granule !== 0) share = skipped / (skipped + 1);
        last = page;
        if (page.granule < 0) continue;
        lost += share * Math.max(0, page.granule - granule);
        granule = page.granule;
        share = 0;
    }
    return lost;
};

/**
 * The packets in the pages of one stream, and then their sizes: all that stays the same when pages are numbered or
 * split anew. What has replaced lost pages counts too, less the headers that their numbers imply. `before` is the page
 * ahead of the first, and `end` is where the stream should end.
 */
export const packetRanges = (before: Page, pages: Page[], end: number): ByteRange[] => {
    const ranges: ByteRange[] = [];
    let last = before;
    for (const page of pages) {
        const lost = page.sequence - last.sequence - 1;
        if (lost >= 0) ranges.push({ start: last.end + lost * PAGE_HEADER, end: page.start });
        ranges.push({ start: page.body, end: page.end });
        last = page;
    }
    if (!last.endsStream) ranges.push({ start: last.end + PAGE_HEADER, end });
    return ranges.concat(pages.map(({ start, body }) => ({ start: start + PAGE_HEADER, end: body })));
};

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
