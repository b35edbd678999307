import type { Bytes, ByteWindow } from './byteWindow';
import { findFirstFrame, framesFrom, secondsOf, type Frame } from './frameSync';
import type { AudioFacts } from './tagText';

interface MpegFrame extends Frame {
    kbps: number;
    /** Where a Xing header would be: after the frame's header and side information. */
    xingAt: number;
}

const MPEG1_KBPS = [
    [32, 64, 96, 128, 160, 192, 224, 256, 288, 320, 352, 384, 416, 448],
    [32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384],
    [32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
];
const MPEG2_KBPS = [
    [32, 48, 56, 64, 80, 96, 112, 128, 144, 160, 176, 192, 224, 256],
    [8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
];
const SAMPLE_RATES = [44100, 48000, 32000];
const VBRI_AT = 36;
const PROBES = 12;
const PROBE_BYTES = 8 * 1024;

export const parseMpegFrame = (data: Uint8Array, at: number): MpegFrame | null => {
    if (at + 4 > data.length || data[at] !== 0xff || data[at + 1] < 0xe0) return null;
    const [version, layer] = [(data[at + 1] >> 3) & 3, 4 - ((data[at + 1] >> 1) & 3)];
    const [kbpsIndex, rateIndex, padding] = [data[at + 2] >> 4, (data[at + 2] >> 2) & 3, (data[at + 2] >> 1) & 1];
    if (version === 1 || layer === 4 || kbpsIndex === 0 || kbpsIndex === 15 || rateIndex === 3) return null;

    const mpeg1 = version === 3;
    const mono = data[at + 3] >> 6 === 3;
    const kbps = (mpeg1 ? MPEG1_KBPS[layer - 1] : MPEG2_KBPS[Math.min(layer - 1, 1)])[kbpsIndex - 1];
    const sampleRate = SAMPLE_RATES[rateIndex] / (mpeg1 ? 1 : version === 2 ? 2 : 4);
    const samples = layer === 1 ? 384 : layer === 3 && !mpeg1 ? 576 : 1152;
    const slot = layer === 1 ? 4 : 1;
    const length = (Math.floor((samples * kbps * 125) / sampleRate / slot) + padding) * slot;
    return { length, samples, sampleRate, kbps, xingAt: 4 + (mpeg1 ? (mono ? 17 : 32) : mono ? 9 : 17) };
};

/** The counts in a Xing, Info or VBRI header. Either is 0 when not given. */
const declaredCounts = (head: Bytes, { xingAt }: MpegFrame): { frames: number; bytes: number } => {
    if (head.has(xingAt, 'Xing') || head.has(xingAt, 'Info')) {
        const flags = head.u32(xingAt + 4);
        return {
            frames: flags & 1 ? head.u32(xingAt + 8) : 0,
            bytes: flags & 2 ? head.u32(xingAt + (flags & 1 ? 12 : 8)) : 0,
        };
    }
    if (head.has(VBRI_AT, 'VBRI')) return { frames: head.u32(VBRI_AT + 14), bytes: head.u32(VBRI_AT + 10) };
    return { frames: 0, bytes: 0 };
};

/** Without a header, the rate is measured at places spread through the file: exact if it is constant. */
const measuredRate = async (file: ByteWindow, start: number, end: number, first: MpegFrame): Promise<number> => {
    const stride = Math.max(PROBE_BYTES, Math.ceil((end - start) / PROBES));
    let [seconds, bytes, constant] = [0, 0, true];
    for (let at = start; at < end; at += stride) {
        const { data } = await file.at(at, Math.min(PROBE_BYTES, end - at));
        const from = at === start ? 0 : findFirstFrame(data, parseMpegFrame, false);
        const run = framesFrom(data, from, parseMpegFrame);
        seconds += secondsOf(run.frames);
        bytes += run.end - from;
        constant &&= run.frames.every(({ kbps }) => kbps === first.kbps);
    }
    return constant ? first.kbps * 1000 : (bytes * 8) / seconds;
};

/** `start` is where the first frame is. */
export const measureMpeg = async (file: ByteWindow, start: number, end: number): Promise<Omit<AudioFacts, 'text'>> => {
    const head = await file.at(start, 64);
    const first = parseMpegFrame(head.data, 0) as MpegFrame;
    const declared = declaredCounts(head, first);
    if (declared.frames > 0) {
        const seconds = (declared.frames * first.samples) / first.sampleRate;
        return { seconds, bitsPerSecond: ((declared.bytes || end - start) * 8) / seconds };
    }
    const bitsPerSecond = await measuredRate(file, start, end, first);
    return { seconds: ((end - start) * 8) / bitsPerSecond, bitsPerSecond };
};
