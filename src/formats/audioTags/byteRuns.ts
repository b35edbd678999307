import { MAX_READ, type ByteRange, type ByteWindow } from './byteWindow';

/** Compressed audio never holds this many of one byte in a row. */
export const RUN_BYTES = 16 * 1024;
/** Longer than an MP3 frame, which can be all one byte after its header. */
const PROBE_BYTES = 1536;
/** With probes this far apart, every run covers a whole probe. */
const FULL_STRIDE = RUN_BYTES - PROBE_BYTES;
const SAMPLED_PROBES = 32;
/** A run is looked at in this many places before it is read in full. */
const GLANCES = 16;
const GLANCE_BYTES = 64;

const countLeading = (data: Uint8Array, byte: number): number => {
    let at = 0;
    while (data[at] === byte) at++;
    return at;
};

const countTrailing = (data: Uint8Array, byte: number): number => {
    let at = data.length;
    while (at > 0 && data[at - 1] === byte) at--;
    return data.length - at;
};

const isOneByte = (data: Uint8Array): boolean => data.length > 0 && countLeading(data, data[0]) === data.length;

/** Fill is what pads a file or stands in for lost data: zeros however few, or any other byte that fills a probe. */
const fillByteAt = async (file: ByteWindow, at: number, { start, end }: ByteRange): Promise<number> => {
    if (end - start < PROBE_BYTES) return 0;
    const { data } = await file.at(at, PROBE_BYTES, 0);
    return isOneByte(data) ? data[0] : 0;
};

/** How many of `byte` there are in a row, going from one place towards another, which may lie before it. */
const runLength = async (file: ByteWindow, byte: number, from: number, to: number): Promise<number> => {
    const limit = Math.abs(to - from);
    let count = 0;
    for (let block = PROBE_BYTES; count < limit; block = Math.min(4 * block, MAX_READ)) {
        const length = Math.min(block, limit - count);
        const { data } = await file.at(to > from ? from + count : from - count - length, length, 0);
        const found = to > from ? countLeading(data, byte) : countTrailing(data, byte);
        count += found;
        if (found < length) break;
    }
    return count;
};

/** Where the fill at the start of a range ends. */
export const fillEnd = async (file: ByteWindow, range: ByteRange): Promise<number> => {
    const byte = await fillByteAt(file, range.start, range);
    // The last 0xFF can be the first byte of a frame.
    return range.start + (await runLength(file, byte, range.start, range.end)) - (byte === 0xff ? 1 : 0);
};

/** Where the fill at the end of a range begins. It bisects, so a long tail costs few reads. */
export const fillStart = async (file: ByteWindow, range: ByteRange): Promise<number> => {
    const byte = await fillByteAt(file, range.end - PROBE_BYTES, range);
    const lengthWithoutFill = async (at: number, length: number) => {
        const { data } = await file.at(at, length, 0);
        return data.length - countTrailing(data, byte);
    };
    let [low, high] = [range.start, range.end];
    for (let step = PROBE_BYTES; high - low > PROBE_BYTES; step *= 2) {
        const at = high - Math.max(PROBE_BYTES, Math.min(step, Math.floor((high - low) / 2)));
        const length = await lengthWithoutFill(at, PROBE_BYTES);
        if (length === 0) high = at;
        else low = at + length;
        if (length > 0 && at + PROBE_BYTES >= high) return low;
    }
    return low + (await lengthWithoutFill(low, high - low));
};

/** Whether the byte at `at` is one of `runBytes` in a row within the range. */
const isInRun = async (file: ByteWindow, { start, end }: ByteRange, at: number, byte: number, runBytes: number) => {
    /** A distance from `at` that the run does not pass, unless it is long enough already. */
    const reach = async (direction: 1 | -1, room: number) => {
        const step = Math.ceil(runBytes / GLANCES);
        for (let distance = step; distance + GLANCE_BYTES <= Math.min(room, runBytes); distance += step) {
            const { data } = await file.at(at + direction * distance, GLANCE_BYTES, 0);
            if (countLeading(data, byte) < GLANCE_BYTES) return distance + GLANCE_BYTES;
        }
        return room;
    };
    if (runBytes > MAX_READ && (await reach(-1, at - start)) + (await reach(1, end - at)) < runBytes) return false;
    const needed = runBytes - (await runLength(file, byte, at, Math.min(end, at + runBytes)));
    return at - needed >= start && (await runLength(file, byte, at, at - needed)) === needed;
};

interface RunSearch {
    thorough?: boolean;
    runBytes?: number;
    /** The bytes that count. Any, if not given. */
    bytes?: number[];
}

/**
 * Looks for 16 KB of one byte in a row by probing at even steps, and at the end. With `thorough`, or in up to 464 KB,
 * the steps are short enough to meet every run.
 */
export const hasRun = async (
    file: ByteWindow,
    ranges: ByteRange[],
    { thorough = false, runBytes = RUN_BYTES, bytes }: RunSearch = {},
): Promise<boolean> => {
    const total = ranges.reduce((sum, { start, end }) => sum + end - start, 0);
    const stride = thorough ? FULL_STRIDE : Math.max(FULL_STRIDE, Math.ceil(total / SAMPLED_PROBES));
    const probeBytes = Math.min(PROBE_BYTES, runBytes);
    for (const range of ranges) {
        if (range.end - range.start < runBytes) continue;
        for (let at = range.end - probeBytes, next = range.start; at < range.end; at = next, next += stride) {
            const { data } = await file.at(at, probeBytes, thorough ? MAX_READ : 0);
            if (!isOneByte(data) || (bytes && !bytes.includes(data[0]))) continue;
            if (await isInRun(file, range, at, data[0], runBytes)) return true;
        }
    }
    return false;
};
