import { MAX_MISSING_SECONDS, type Measurement } from './audioInfo';
import { RUN_BYTES } from './byteRuns';
import type { ByteWindow } from './byteWindow';
import { parseFrame, type XingHeader } from './frameHeader';
import { findFrame, SYNC_BYTES, type FoundFrame } from './frameSync';

const RATE_PROBES = 8;
const HIGHEST_BYTES_PER_SECOND = 448 * 125;
/** A byte count that is off by less than this much audio agrees with the file. */
const SIZE_TOLERANCE_SECONDS = 0.25;

export interface MpegStream {
    first: FoundFrame;
    /** Where any fill at the end begins. */
    dataEnd: number;
    end: number;
}

const frameNear = async (file: ByteWindow, start: number) =>
    (await findFrame(file, { start, end: start + SYNC_BYTES })).frame;

/** Null when the file's size or its end leaves doubt that the header describes it. */
const measureByHeader = async (
    file: ByteWindow,
    { first, dataEnd, end }: MpegStream,
    { seconds, bytes, isConstant }: XingHeader,
): Promise<Measurement | null> => {
    const declaredEnd = first.at + bytes;
    const bytesPerSecond = (bytes - (isConstant ? first.length : 0)) / seconds;
    const tolerance = bytesPerSecond * SIZE_TOLERANCE_SECONDS;
    if (declaredEnd - end > tolerance) {
        // Some encoders count the tags too, so only a larger shortfall is proof.
        if (bytes - file.size <= HIGHEST_BYTES_PER_SECOND * MAX_MISSING_SECONDS) return null;
    } else {
        const hasMore = dataEnd - declaredEnd > tolerance;
        if (hasMore && (await findFrame(file, { start: declaredEnd, end: dataEnd })).frame) return null;
        if (!(await frameNear(file, Math.max(first.at, Math.min(dataEnd, declaredEnd) - SYNC_BYTES)))) return null;
    }
    return {
        seconds,
        bitsPerSecond: bytesPerSecond * 8,
        truncated: (declaredEnd - dataEnd) / bytesPerSecond > MAX_MISSING_SECONDS,
        ranges: [{ start: first.at, end: Math.min(end, declaredEnd) }],
    };
};

/**
 * At a constant rate every frame starts at a whole number of frame lengths. A stretch at another rate, or a tag between
 * joined files, shifts all the frames after it, so a few probes can tell. Null when they do.
 */
const measureByRate = async (file: ByteWindow, { first, dataEnd, end }: MpegStream): Promise<Measurement | null> => {
    const start = first.xing ? first.at + first.length : first.at;
    const model = parseFrame((await file.at(start, 64)).data, 0);
    const span = dataEnd - SYNC_BYTES - start;
    if (!model?.kbps || span < 0) return null;
    const padded = (model.samples * model.kbps * 125) / model.sampleRate;
    // Some encoders never add the padding byte that keeps the average length exact.
    let lengths = [padded, Math.floor(padded)];
    for (let probe = 1; probe <= RATE_PROBES && lengths.length > 0; probe++) {
        const frame = await frameNear(file, start + Math.floor((span * probe) / RATE_PROBES));
        if (!frame && probe < RATE_PROBES) continue;
        if (frame?.kbps !== model.kbps) return null;
        const offset = frame.at - start;
        lengths = lengths.filter((length) => Math.abs(offset - Math.round(offset / length) * length) <= 1.5);
    }
    if (lengths.length === 0) return null;

    const audioEnd = end - dataEnd >= RUN_BYTES ? end : dataEnd;
    const seconds = (Math.ceil((audioEnd - start - 2) / lengths[0]) * model.samples) / model.sampleRate;
    if (first.xing?.seconds && Math.abs(first.xing.seconds - seconds) > SIZE_TOLERANCE_SECONDS) return null;
    return { seconds, bitsPerSecond: model.kbps * 1000, truncated: false, ranges: [{ start, end: audioEnd }] };
};

/** Measures MPEG audio without reading it through. Null when its frames have to be counted. */
export const measureMpeg = async (file: ByteWindow, stream: MpegStream): Promise<Measurement | null> => {
    const { xing, length } = stream.first;
    if (!xing?.seconds || xing.bytes <= length) return measureByRate(file, stream);
    const measured = await measureByHeader(file, stream, xing);
    // The header decides, since a quiet recording at a variable rate can be steady throughout.
    return measured && { ...measured, variableRate: !xing.isConstant };
};
