import { MAX_MISSING_SECONDS, type Measurement } from './audioInfo';
import type { ByteWindow } from './byteWindow';
import { leadingTagLength } from './endTags';
import { isSameStream, MAX_FRAME_BYTES, parseFrame, type Frame, type XingHeader } from './frameHeader';
import { findFrame, type FoundFrame } from './frameSync';
import { hasZeroRun } from './zeroRuns';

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
    /** Bytes that should be frames but are zeros. */
    zeroed: number;
}

const partAt = (start: number, declared: XingHeader | null): Part => ({
    start,
    end: start,
    declared: declared?.seconds ? declared : null,
    seconds: 0,
    bytes: 0,
    zeroed: 0,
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
            if (!frame.xing) part.seconds += frame.samples / frame.sampleRate;
            // As other readers do, an average rate counts the header's own frame, and a constant rate doesn't.
            if (!frame.xing?.isConstant) part.bytes += frame.length;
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
        // Zeros before another file's tag or header are padding, unless this part lacks frames that it declares.
        if (part && (part.declared || (tagAt < 0 && !frame?.xing))) {
            if (await hasZeroRun(file, [{ start: at - previous.length, end: next }])) part.zeroed += next - at;
            part.end = next;
        }
        previous = frame ?? previous;
        at = next;
        searchFrom = next + 1;
    }
    return parts;
};

/** Measures audio by reading every frame's header, which is the only way when no header or constant rate tells. */
export const countFrames = async (file: ByteWindow, first: FoundFrame, end: number): Promise<Measurement> => {
    const parts = await findParts(file, first, end);
    let [seconds, bytes, missing] = [0, 0, 0];
    for (const part of parts) {
        const bytesPerSecond = part.seconds > 0 ? part.bytes / part.seconds : first.kbps * 125;
        if (part.declared && !isComplete(part)) {
            seconds += part.declared.seconds;
            bytes += part.declared.bytes || part.declared.seconds * bytesPerSecond;
            missing += missingSeconds(part);
        } else {
            seconds += part.seconds + (part.zeroed && part.zeroed / bytesPerSecond);
            bytes += part.bytes + part.zeroed;
        }
    }
    return {
        seconds,
        bitsPerSecond: (bytes * 8) / seconds,
        truncated: missing > MAX_MISSING_SECONDS || parts.some(({ zeroed }) => zeroed > 0),
        ranges: parts.map(({ start, end }) => ({ start, end })),
    };
};
