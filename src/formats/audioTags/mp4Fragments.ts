import { MAX_MISSING_SECONDS, type Measurement } from './audioInfo';
import type { ByteRange, ByteWindow } from './byteWindow';
import { boxesOfType, boxOfType, childrenOf, forEachEntry, forEachRow, readFields, type Box } from './mp4Boxes';
import { readTiming, type Mp4Track } from './mp4Tracks';
import { hasZeroRun, zeroTailStart } from './zeroRuns';

const PADDING_TYPES = ['free', 'skip'];

export interface FragmentedMovie {
    /** The boxes at the top of the file. */
    boxes: Box[];
    /** The children of the moov box. */
    movie: Box[];
    track: Mp4Track;
    video: boolean;
}

/** A fragment's share of the audio track, in the track's time scale. */
interface Fragment {
    /** Null when the fragment doesn't say. */
    startTicks: number | null;
    ticks: number;
}

/** The bytes taken by the optional 32-bit fields that `flags` says are there, out of `fields`. */
const lengthOf = (flags: number, ...fields: number[]): number => 4 * fields.filter((field) => flags & field).length;

const readRunTicks = async (file: ByteWindow, trun: Box, sampleTicks: number): Promise<number> => {
    const header = await readFields(file, trun, 8);
    const [flags, count] = [header.u24(1), header.u32(4)];
    if (!(flags & 0x100)) return count * sampleTicks;
    let ticks = 0;
    const table = { skip: 8 + lengthOf(flags, 1, 4), count, width: lengthOf(flags, 0x100, 0x200, 0x400, 0x800) };
    await forEachRow(file, trun, table, (rows, at) => (ticks += rows.u32(at)));
    return ticks;
};

const readFragment = async (file: ByteWindow, moof: Box, trackId: number, defaultTicks: number): Promise<Fragment> => {
    const fragment: Fragment = { startTicks: null, ticks: 0 };
    for (const traf of boxesOfType(await childrenOf(file, moof), 'traf')) {
        const boxes = await childrenOf(file, traf);
        const header = await readFields(file, boxOfType(boxes, 'tfhd'), 24);
        if (header.u32(4) !== trackId) continue;
        const flags = header.u24(1);
        const sampleTicks = flags & 8 ? header.u32(8 + 2 * lengthOf(flags, 1) + lengthOf(flags, 2)) : defaultTicks;
        const tfdt = boxOfType(boxes, 'tfdt');
        if (tfdt) fragment.startTicks ??= await readVersionedNumber(file, tfdt);
        for (const trun of boxesOfType(boxes, 'trun')) fragment.ticks += await readRunTicks(file, trun, sampleTicks);
    }
    return fragment;
};

/** The one field of a tfdt or mehd box, which has 64 bits in version 1. */
const readVersionedNumber = async (file: ByteWindow, box: Box | undefined): Promise<number> => {
    const bytes = await readFields(file, box, 12);
    return bytes.u8(0) === 1 ? bytes.u64(4) : bytes.u32(4);
};

/** The length of all the fragments whose headers are in the file, and of the last one alone. */
const measureFragments = async (file: ByteWindow, { boxes, track }: FragmentedMovie, extension: Box[]) => {
    let defaultTicks = 0;
    for (const trex of boxesOfType(extension, 'trex')) {
        const fields = await readFields(file, trex, 16);
        if (fields.u32(4) === track.id) defaultTicks = fields.u32(12);
    }
    // The moov box can hold the first samples itself.
    let ticks = 0;
    await forEachEntry(
        file,
        boxOfType(track.tables, 'stts'),
        8,
        (rows, at) => (ticks += rows.u32(at) * rows.u32(at + 4)),
    );
    let lastTicks = ticks;

    // Going backwards, the first fragment that gives its start time spares the reading of all those before it.
    const moofs = boxesOfType(boxes, 'moof');
    for (let index = moofs.length - 1; index >= 0; index--) {
        const fragment = await readFragment(file, moofs[index], track.id, defaultTicks);
        if (index === moofs.length - 1) lastTicks = fragment.ticks;
        ticks += fragment.ticks;
        if (fragment.startTicks === null) continue;
        const { startTicks } = await readFragment(file, moofs[0], track.id, defaultTicks);
        ticks += fragment.startTicks - (startTicks ?? 0);
        break;
    }
    return { seconds: ticks / track.timeScale, lastSeconds: lastTicks / track.timeScale };
};

/** The length that a segment index gives for the track, or 0. */
const readIndexedSeconds = async (file: ByteWindow, sidx: Box | undefined, trackId: number): Promise<number> => {
    const header = await readFields(file, sidx, 32);
    if (header.u32(4) !== trackId || header.u32(8) === 0) return 0;
    const skip = header.u8(0) === 1 ? 32 : 24;
    let ticks = 0;
    await forEachRow(file, sidx, { skip, count: header.u16(skip - 2), width: 12 }, (rows, at) => {
        ticks += rows.u32(at + 4);
    });
    return ticks / header.u32(8);
};

/** From the first media data to the last, but for padding. */
const mediaRanges = (boxes: Box[]): ByteRange[] => {
    const ranges: ByteRange[] = [];
    let range: ByteRange | null = null;
    for (const { type, body, end } of boxes) {
        if (PADDING_TYPES.includes(type)) range = null;
        else if (type === 'mdat' && range) range.end = end;
        else if (type === 'mdat') ranges.push((range = { start: body, end }));
    }
    return ranges;
};

export const measureFragmented = async (file: ByteWindow, source: FragmentedMovie): Promise<Measurement> => {
    const { boxes, movie, track, video } = source;
    const extension = await childrenOf(file, boxOfType(movie, 'mvex'));
    const { seconds: listed, lastSeconds } = await measureFragments(file, source, extension);
    const { timeScale } = await readTiming(file, boxOfType(movie, 'mvhd'));
    const declared = Math.max(
        track.seconds,
        await readIndexedSeconds(file, boxOfType(boxes, 'sidx'), track.id),
        // This is the length of the longest track, and a video can outlast its sound.
        video ? 0 : (await readVersionedNumber(file, boxOfType(extension, 'mehd'))) / timeScale || 0,
    );

    const media = boxesOfType(boxes, 'mdat');
    const ranges = mediaRanges(boxes);
    if (media.length === 0) return { seconds: declared, bitsPerSecond: 0, truncated: true, ranges };
    const sizeOf = ({ body, end, declaredEnd }: Box) => (declaredEnd === Infinity ? end : declaredEnd) - body;
    const last = boxes[boxes.length - 1];
    let heldShare = last.type === 'moof' ? 0 : 1;
    if (last.type === 'mdat' && sizeOf(last) > 0) {
        heldShare = ((await zeroTailStart(file, { start: last.body, end: last.end })) - last.body) / sizeOf(last);
    }
    const held = listed - lastSeconds * (1 - heldShare);

    // Zeros in place of a box's header hide all the fragments after it. The file's size implies their length.
    const isFinished = last.type === 'mfra' || (declared > 0 && Math.abs(declared - held) <= MAX_MISSING_SECONDS);
    const isZeroed =
        !isFinished && last.end < file.size && (await hasZeroRun(file, [{ start: last.body, end: file.size }]));
    const implied = isZeroed ? (listed * (file.size - media[0].body)) / (last.end - media[0].body) : listed;
    const seconds = declared > listed ? declared : implied;
    const truncated = isZeroed || seconds - held > MAX_MISSING_SECONDS;
    const bytes = media.reduce((sum, box) => sum + sizeOf(box), 0);
    return { seconds, bitsPerSecond: video ? 0 : (bytes * 8) / listed, truncated, ranges };
};
