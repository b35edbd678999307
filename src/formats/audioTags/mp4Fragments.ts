import { MAX_MISSING_SECONDS, type Measurement } from './audioInfo';
import { hasRun, fillStart } from './byteRuns';
import type { ByteRange, ByteWindow } from './byteWindow';
import { readEndTags } from './endTags';
import { boxesOfType, boxOfType, childrenOf, forEachEntry, forEachRow, readFields, type Box } from './mp4Boxes';
import { addSample, readTiming, type Chunk, type Mp4Track } from './mp4Tracks';

const PADDING_TYPES = ['free', 'skip'];
const KNOWN_TYPES = ['moof', 'mdat', 'mfra', ...PADDING_TYPES];
const BASE_IS_MOOF = 0x20000;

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
    chunks: Chunk[];
}

/** The length and size of a sample that gives none of its own. */
interface SampleDefaults {
    ticks: number;
    size: number;
}

/** The bytes taken by the optional 32-bit fields that `flags` says are there, out of `fields`. */
const lengthOf = (flags: number, ...fields: number[]): number => 4 * fields.filter((field) => flags & field).length;

/** A run's samples lie at its offset from `base`, or else at `next`. */
const readRun = async (file: ByteWindow, trun: Box, defaults: SampleDefaults, base: number, next: number) => {
    const header = await readFields(file, trun, 12);
    const [flags, count] = [header.u24(1), header.u32(4)];
    const [hasTicks, hasSizes] = [flags & 0x100, flags & 0x200];
    const start = flags & 1 ? base + (header.u32(8) | 0) : next;
    const chunk: Chunk = { start, end: start + (hasSizes ? 0 : count * defaults.size), samples: count, sizes: [] };
    let ticks = hasTicks ? 0 : count * defaults.ticks;
    const table = { skip: 8 + lengthOf(flags, 1, 4), count, width: lengthOf(flags, 0x100, 0x200, 0x400, 0x800) };
    await forEachRow(file, trun, table, (rows, at) => {
        if (hasTicks) ticks += rows.u32(at);
        if (hasSizes) addSample(chunk, rows.u32(hasTicks ? at + 4 : at));
    });
    return { ticks, chunk };
};

const readFragment = async (
    file: ByteWindow,
    moof: Box,
    trackId: number,
    inherited: SampleDefaults,
): Promise<Fragment> => {
    const fragment: Fragment = { startTicks: null, ticks: 0, chunks: [] };
    for (const [index, traf] of boxesOfType(await childrenOf(file, moof), 'traf').entries()) {
        const boxes = await childrenOf(file, traf);
        const header = await readFields(file, boxOfType(boxes, 'tfhd'), 28);
        if (header.u32(4) !== trackId) continue;
        const flags = header.u24(1);
        const ticksAt = 8 + 2 * lengthOf(flags, 1) + lengthOf(flags, 2);
        const defaults = {
            ticks: flags & 8 ? header.u32(ticksAt) : inherited.ticks,
            size: flags & 0x10 ? header.u32(ticksAt + lengthOf(flags, 8)) : inherited.size,
        };
        const tfdt = boxOfType(boxes, 'tfdt');
        if (tfdt) fragment.startTicks ??= await readVersionedNumber(file, tfdt);

        // Otherwise the samples follow those of another track, whose sizes are not read.
        const isPlaced = index === 0 || flags & (1 | BASE_IS_MOOF);
        const base = flags & 1 ? header.u64(8) : moof.start;
        let next = base;
        for (const trun of boxesOfType(boxes, 'trun')) {
            const { ticks, chunk } = await readRun(file, trun, defaults, base, next);
            fragment.ticks += ticks;
            if (isPlaced) fragment.chunks.push(chunk);
            next = chunk.end;
        }
    }
    return fragment;
};

const readDefaults = async (file: ByteWindow, { movie, track }: FragmentedMovie): Promise<SampleDefaults> => {
    for (const trex of boxesOfType(await childrenOf(file, boxOfType(movie, 'mvex')), 'trex')) {
        const fields = await readFields(file, trex, 20);
        if (fields.u32(4) === track.id) return { ticks: fields.u32(12), size: fields.u32(16) };
    }
    return { ticks: 0, size: 0 };
};

/** Where the audio track's samples lie in all the fragments. */
export const readFragmentChunks = async (file: ByteWindow, source: FragmentedMovie): Promise<Chunk[]> => {
    const defaults = await readDefaults(file, source);
    const chunks: Chunk[][] = [];
    for (const moof of boxesOfType(source.boxes, 'moof')) {
        // One read then serves all the small boxes within.
        await file.at(moof.start, moof.end - moof.start);
        chunks.push((await readFragment(file, moof, source.track.id, defaults)).chunks);
    }
    return chunks.flat();
};

/** The one field of a tfdt or mehd box, which has 64 bits in version 1. */
const readVersionedNumber = async (file: ByteWindow, box: Box | undefined): Promise<number> => {
    const bytes = await readFields(file, box, 12);
    return bytes.u8(0) === 1 ? bytes.u64(4) : bytes.u32(4);
};

/** The length of all the fragments whose headers are in the file, and of the last one alone. */
const measureFragments = async (file: ByteWindow, source: FragmentedMovie) => {
    const { boxes, track } = source;
    const defaults = await readDefaults(file, source);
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
        const fragment = await readFragment(file, moofs[index], track.id, defaults);
        if (index === moofs.length - 1) lastTicks = fragment.ticks;
        ticks += fragment.ticks;
        if (fragment.startTicks === null) continue;
        const { startTicks } = await readFragment(file, moofs[0], track.id, defaults);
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
    const { seconds: listed, lastSeconds } = await measureFragments(file, source);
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
    // Text in place of a header reads as a box that runs past the file's end.
    const [last] = boxes
        .filter(({ type, end, declaredEnd }) => end === declaredEnd || KNOWN_TYPES.includes(type))
        .slice(-1);
    let heldShare = last.type === 'moof' ? 0 : 1;
    if (last.type === 'mdat' && sizeOf(last) > 0) {
        heldShare = ((await fillStart(file, { start: last.body, end: last.end })) - last.body) / sizeOf(last);
    }
    const held = listed - lastSeconds * (1 - heldShare);
    const isAsDeclared = declared > 0 && Math.abs(declared - held) <= MAX_MISSING_SECONDS;

    // Junk in place of a box's header hides all the fragments after it. The file's size implies their length.
    const isFinished = boxOfType(boxes, 'mfra') || (boxOfType(boxes, 'moof') && isAsDeclared);
    const end = isFinished ? last.end : Math.max(last.end, (await readEndTags(file)).start);
    const hidden = end > last.end ? (listed * (end - last.end)) / (last.end - media[0].body) : 0;
    const hasHidden =
        hidden > MAX_MISSING_SECONDS || (end > last.end && (await hasRun(file, [{ start: last.body, end }])));
    const seconds = declared > listed ? declared : listed + (hasHidden ? hidden : 0);
    const truncated = hasHidden || seconds - held > MAX_MISSING_SECONDS;
    const bytes = media.reduce((sum, box) => sum + sizeOf(box), 0);
    return { seconds, bitsPerSecond: video ? 0 : (bytes * 8) / listed, truncated, ranges };
};
