import { MAX_MISSING_SECONDS, type Measurement } from './audioInfo';
import { hasRun } from './byteRuns';
import type { ByteWindow } from './byteWindow';
import { leadingTagLength } from './endTags';
import { isSameStream, MAX_FRAME_BYTES, parseFrame, type Frame, type XingHeader } from './frameHeader';
import { findFrame, type FoundFrame } from './frameSync';

/** Encoders differ by a frame or two on what a Xing header counts. */
const COUNT_TOLERANCE_SECONDS = 0.15;
const TAG_HEAD_BYTES = 32;

/** The frames of one original file. A joined file has several parts, with tags or a Xing header between them. */
interface Part {
    start: number;
    end: number;
    declared: XingHeader | null;
    seconds: number;
    bytes: number;
    /** Bytes that should be frames but are not. */
    lost: number;
    /** Somewhere a frame is followed by neither a frame nor a tag. */
    isBroken: boolean;
    /** What it has lost holds a long run of one byte. */
    isFilled: boolean;
    /** The bit rate of its first frame of audio, and whether any other differs. */
    kbps: number;
    variableRate: boolean;
}

const partAt = (start: number, declared: XingHeader | null): Part => ({
    start,
    end: start,
    declared: declared?.seconds ? declared : null,
    seconds: 0,
    bytes: 0,
    lost: 0,
    isBroken: false,
    isFilled: false,
    kbps: 0,
    variableRate: false,
});

const missingSeconds = ({ declared, seconds }: Part): number => (declared ? declared.seconds - seconds : 0);

const isComplete = (part: Part): boolean => part.declared !== null && missingSeconds(part) < COUNT_TOLERANCE_SECONDS;

const findParts = async (file: ByteWindow, first: FoundFrame, end: number): Promise<Part[]> => {
    const parts: Part[] = [];
    /** The part that the next frame continues, if any. */
    let part: Part | null = null;
    let previous: Frame = first;
    /** Within the last frame, since one that is cut off seems to cover the start of the file that is joined to it. */
    let searchFrom = first.at + 1;

    for (let at = first.at; at < end;) {
        const data = (await file.from(at, MAX_FRAME_BYTES)).subarray(0, end - at);
        let offset = 0;
        for (let frame = parseFrame(data, 0); frame; frame = parseFrame(data, offset)) {
            // A Xing header counts even when the rest of its frame is cut off.
            if (!frame.xing && (offset + frame.length > data.length || !isSameStream(frame, previous))) break;
            if (frame.xing || !part) parts.push((part = partAt(at + offset, frame.xing)));
            if (frame.format !== first.format) part.lost += frame.length;
            else {
                if (!frame.xing) {
                    part.seconds += frame.samples / frame.sampleRate;
                    if (frame.kbps !== (part.kbps ||= frame.kbps)) part.variableRate = true;
                }
                // As other readers do, an average rate counts the header's own frame, and a constant rate doesn't.
                if (!frame.xing?.isConstant) part.bytes += frame.length;
            }
            searchFrom = at + offset + 1;
            offset += frame.length;
            part.end = Math.min(at + offset, end);
            previous = frame;
        }
        at += offset;
        if (offset > 0) continue;

        const tagLength = leadingTagLength(await file.at(at, TAG_HEAD_BYTES));
        if (tagLength > 0) {
            part = null;
            at += tagLength;
            searchFrom = at;
            continue;
        }
        const { frame, tagAt } = await findFrame(file, { start: searchFrom, end });
        const next = tagAt >= 0 ? tagAt : (frame?.at ?? end);
        if (part && isComplete(part)) part = null;
        // What lies before another file's tag or header is padding, unless this part lacks frames that it declares.
        if (part && (part.declared || (tagAt < 0 && !frame?.xing))) {
            const isFilled = await hasRun(file, [{ start: at - previous.length, end: next }]);
            // Nothing shows that junk after the last frame has replaced any.
            if (isFilled || frame) part.lost += Math.max(0, next - at);
            part.isFilled ||= isFilled;
            part.isBroken = true;
            part.end = next;
        }
        previous = frame ?? previous;
        at = next;
        searchFrom = next + 1;
    }
    return parts;
};

const byteRate = ({ bytes, seconds }: Part, first: Frame): number => (seconds > 0 ? bytes / seconds : first.kbps * 125);

/** A header's count tells how much audio is gone. Without one, the size of the gaps does. */
const lostSeconds = (part: Part, first: Frame): number => {
    if (!part.declared) return part.lost && part.lost / byteRate(part, first);
    return isComplete(part) ? 0 : missingSeconds(part);
};

const totalLost = (parts: Part[], first: Frame): number =>
    parts.reduce((sum, part) => sum + lostSeconds(part, first), 0);

/** The audio lost in gaps between frames. A header that miscounts an unbroken run of frames makes no gap. */
export const frameGapSeconds = async (file: ByteWindow, first: FoundFrame, end: number): Promise<number> => {
    const broken = (await findParts(file, first, end)).filter(({ isBroken }) => isBroken);
    return totalLost(broken, first);
};

/** Measures audio by reading every frame's header, which is the only way when no header or constant rate tells. */
export const countFrames = async (file: ByteWindow, first: FoundFrame, end: number): Promise<Measurement> => {
    const parts = await findParts(file, first, end);
    const truncated = totalLost(parts, first) > MAX_MISSING_SECONDS || parts.some(({ isFilled }) => isFilled);
    let [seconds, bytes] = [0, 0];
    for (const part of parts) {
        if (part.declared && !isComplete(part)) {
            seconds += part.declared.seconds;
            bytes += part.declared.bytes || part.declared.seconds * byteRate(part, first);
        } else {
            const lost = truncated ? lostSeconds(part, first) : 0;
            seconds += part.seconds + lost;
            bytes += part.bytes + (lost && part.lost);
        }
    }
    return {
        seconds,
        bitsPerSecond: (bytes * 8) / seconds,
        truncated,
        variableRate: parts.some(({ variableRate, declared }) => (declared ? !declared.isConstant : variableRate)),
        ranges: parts.map(({ start, end }) => ({ start, end })),
    };
};
