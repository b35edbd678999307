import { MAX_READ, type ByteRange, type Bytes, type ByteWindow } from './byteWindow';

const SAMPLE_RATES = [0, 88200, 176400, 192000, 8000, 16000, 22050, 24000, 32000, 44100, 48000, 96000];
const SAMPLE_SIZES = [0, 8, 12, -1, 16, 20, 24, 32];
const LONGEST_HEADER = 16;
const FIRST_SEARCH_BYTES = 16 * 1024;
/** More than the longest frame that the format allows. */
const MAX_SEARCH_BYTES = 4 * 1024 * 1024;

export interface StreamInfo {
    blockSize: number;
    hasOneBlockSize: boolean;
    sampleRate: number;
    channels: number;
    bitsPerSample: number;
    /** 0 when the encoder did not know. */
    samples: number;
}

export interface FlacFrame {
    at: number;
    firstSample: number;
    samples: number;
}

export const parseStreamInfo = (bytes: Bytes, at: number): StreamInfo => ({
    blockSize: bytes.u16(at + 2),
    hasOneBlockSize: bytes.u16(at) === bytes.u16(at + 2),
    sampleRate: bytes.u24(at + 10) >> 4,
    channels: ((bytes.u8(at + 12) >> 1) & 7) + 1,
    bitsPerSample: ((bytes.u16(at + 12) >> 4) & 0x1f) + 1,
    samples: (bytes.u8(at + 13) & 0x0f) * 2 ** 32 + bytes.u32(at + 14),
});

/** 0 for bytes that end with their own checksum. */
const crc = (data: Uint8Array, bits: number, polynomial: number): number => {
    let value = 0;
    for (let at = 0; at < data.length; at++) {
        value ^= data[at] << (bits - 8);
        for (let bit = 0; bit < 8; bit++) value = value >> (bits - 1) ? (value << 1) ^ polynomial : value << 1;
    }
    return value;
};

/** Null unless the header has a right checksum and agrees with the stream. */
const parseHeader = (data: Uint8Array, at: number, info: StreamInfo): FlacFrame | null => {
    if ((data[at + 1] & 0xfe) !== 0xf8) return null;
    const [sizeCode, rateCode, channelCode] = [data[at + 2] >> 4, data[at + 2] & 0x0f, data[at + 3] >> 4];
    if (sizeCode === 0 || rateCode === 15 || channelCode > 10 || data[at + 3] & 1) return null;
    if ((channelCode < 8 ? channelCode + 1 : 2) !== info.channels) return null;
    if ((SAMPLE_RATES[rateCode] || info.sampleRate) !== info.sampleRate) return null;
    if ((SAMPLE_SIZES[(data[at + 3] >> 1) & 7] || info.bitsPerSample) !== info.bitsPerSample) return null;

    // The frame's number, or its first sample's, is coded as a character is in UTF-8.
    const leadingOnes = Math.clz32(~(data[at + 4] << 24));
    if (leadingOnes === 1 || leadingOnes > 7) return null;
    let number = data[at + 4] & (0x7f >> leadingOnes);
    let next = at + 5;
    for (; next < at + 4 + leadingOnes; next++) {
        if (data[next] >> 6 !== 2) return null;
        number = number * 64 + (data[next] & 0x3f);
    }

    let samples = sizeCode === 1 ? 192 : sizeCode < 6 ? 144 << sizeCode : 1 << sizeCode;
    if (sizeCode === 6) samples = data[next++] + 1;
    if (sizeCode === 7) samples = data[next++] * 256 + data[next++] + 1;
    if (rateCode >= 12) next += rateCode === 12 ? 1 : 2;
    if (next >= data.length || crc(data.subarray(at, next + 1), 8, 0x107) !== 0) return null;

    const firstSample = data[at + 1] & 1 ? number : number * info.blockSize;
    return samples > info.blockSize ? null : { at, firstSample, samples };
};

/** The number of the sample at `start`. A piece that was cut from a longer file keeps that file's numbers. */
export const sampleNumberAt = async (file: ByteWindow, start: number, info: StreamInfo): Promise<number> =>
    parseHeader((await file.at(start, LONGEST_HEADER)).data, 0, info)?.firstSample ?? 0;

/** The last frame that starts in a range, which tells how much audio comes before it. */
export const findLastFrame = async (file: ByteWindow, range: ByteRange, info: StreamInfo) => {
    const limit = Math.max(range.start, range.end - MAX_SEARCH_BYTES);
    for (let end = range.end, length = FIRST_SEARCH_BYTES; end > limit; length = MAX_READ - LONGEST_HEADER) {
        const start = Math.max(limit, end - length);
        const { data } = await file.at(start, end - start + LONGEST_HEADER);
        for (let at = end - start; at > 0 && (at = data.lastIndexOf(0xff, at - 1)) >= 0;) {
            const frame = parseHeader(data, at, info);
            if (frame) return { ...frame, at: start + at };
        }
        end = start;
    }
    return null;
};

/**
 * Reads a range through, and counts the samples out of `total` that no frame is numbered for. A frame doesn't give its
 * length, so each is searched for. Bytes that only look like a header repeat a number or pass the last, and add nothing.
 */
export const countMissingSamples = async (file: ByteWindow, range: ByteRange, info: StreamInfo, total: number) => {
    const samplesFrom = new Map<number, number>();
    const first = await sampleNumberAt(file, range.start, info);
    // Encoders differ on what the numbers count when blocks vary in size.
    const limit = info.hasOneBlockSize ? first + total : Infinity;
    let missing = total;
    await file.scan(range, 0xff, LONGEST_HEADER, (data, at) => {
        const frame = parseHeader(data, at, info);
        if (!frame || frame.firstSample < first || frame.firstSample >= limit) return 1;
        const gain = frame.samples - (samplesFrom.get(frame.firstSample) ?? 0);
        if (gain > 0) {
            missing -= gain;
            samplesFrom.set(frame.firstSample, frame.samples);
        }
        return 1;
    });
    return missing;
};

/** Whether the range is one whole frame. Zeros after a frame, or at the end of its checksum, make no difference. */
export const isWholeFrame = async (file: ByteWindow, { start, end }: ByteRange): Promise<boolean> =>
    crc((await file.at(start, end - start)).data, 16, 0x18005) === 0;
