import { MAX_READ, type ByteRange, type ByteWindow } from './byteWindow';

/** Compressed audio never holds this many zeros in a row. */
export const ZERO_RUN_BYTES = 16 * 1024;
/** Longer than an MP3 frame, which can be all zeros after its header. */
const PROBE_BYTES = 1536;
/** With probes this far apart, every run covers a whole probe. */
const FULL_STRIDE = ZERO_RUN_BYTES - PROBE_BYTES;
const SAMPLED_PROBES = 32;

const firstNonZero = (data: Uint8Array): number => {
    let at = 0;
    while (at < data.length && data[at] === 0) at++;
    return at;
};

const withoutZeroTail = (data: Uint8Array): number => {
    let length = data.length;
    while (length > 0 && data[length - 1] === 0) length--;
    return length;
};

/** Whether the short stretch of bytes at `at` is all zeros. */
export const probeIsZero = async (file: ByteWindow, at: number, readAhead = 0): Promise<boolean> =>
    firstNonZero((await file.at(at, PROBE_BYTES, readAhead)).data) === PROBE_BYTES;

/** Where the first byte that is not zero is, or the range's end. */
export const skipZeros = async (file: ByteWindow, { start, end }: ByteRange): Promise<number> => {
    let at = start;
    for (let length = PROBE_BYTES; at < end; length = MAX_READ) {
        const { data } = await file.at(at, Math.min(length, end - at));
        const zeros = firstNonZero(data);
        at += zeros;
        if (zeros === 0 || zeros < data.length) break;
    }
    return at;
};

/** Where the zeros at the end of a range begin. It bisects, so a long tail costs few reads. */
export const zeroTailStart = async (file: ByteWindow, { start, end }: ByteRange): Promise<number> => {
    let [low, high] = [start, end];
    for (let step = PROBE_BYTES; high - low > PROBE_BYTES; step *= 2) {
        const at = high - Math.max(PROBE_BYTES, Math.min(step, Math.floor((high - low) / 2)));
        const length = withoutZeroTail((await file.at(at, PROBE_BYTES, 0)).data);
        if (length === 0) high = at;
        else low = at + length;
        if (length > 0 && at + PROBE_BYTES >= high) return low;
    }
    return low + withoutZeroTail((await file.at(low, high - low, 0)).data);
};

/** How many zeros in a row there are around `probe`, counting up to `limit` on each side. */
const zerosAround = async (file: ByteWindow, probe: number, { start, end }: ByteRange, limit: number) => {
    const length = Math.min(limit, MAX_READ, probe - start);
    const before = (await file.at(probe - length, length, 0)).data;
    const after = (await file.at(probe, Math.min(limit, end - probe), 0)).data;
    return before.length - withoutZeroTail(before) + firstNonZero(after);
};

/**
 * Looks for 16 KB of zeros in a row by probing at even steps, and at the end. With `thorough`, or in up to 464 KB, the
 * steps are short enough to meet every run.
 */
export const hasZeroRun = async (
    file: ByteWindow,
    ranges: ByteRange[],
    { thorough = false, runBytes = ZERO_RUN_BYTES } = {},
): Promise<boolean> => {
    const total = ranges.reduce((sum, { start, end }) => sum + end - start, 0);
    const stride = thorough ? FULL_STRIDE : Math.max(FULL_STRIDE, Math.ceil(total / SAMPLED_PROBES));
    for (const range of ranges) {
        if (range.end - range.start < runBytes) continue;
        for (let at = range.end - PROBE_BYTES, next = range.start; at < range.end; at = next, next += stride) {
            const isZero = await probeIsZero(file, at, thorough ? MAX_READ : 0);
            if (isZero && (await zerosAround(file, at, range, runBytes)) >= runBytes) return true;
        }
    }
    return false;
};
