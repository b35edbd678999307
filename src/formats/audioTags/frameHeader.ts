import type { AudioFormat } from '../../types/track';
import { Bytes } from './byteWindow';

/** What a Xing, Info or VBRI header declares of the frames after it. Either count is 0 when not given. */
export interface XingHeader {
    seconds: number;
    bytes: number;
    /** An Info header, which is written for a constant rate. */
    isConstant: boolean;
}

/** One frame of MPEG audio, or of AAC in ADTS. */
export interface Frame {
    format: AudioFormat;
    length: number;
    samples: number;
    sampleRate: number;
    /** 0 for AAC, whose frames name no rate. */
    kbps: number;
    /** A frame with this header holds no audio. */
    xing: XingHeader | null;
}

export const MAX_FRAME_BYTES = 8192;

const MPEG1_KBPS = [
    [32, 64, 96, 128, 160, 192, 224, 256, 288, 320, 352, 384, 416, 448],
    [32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384],
    [32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
];
const MPEG2_KBPS = [
    [32, 48, 56, 64, 80, 96, 112, 128, 144, 160, 176, 192, 224, 256],
    [8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
];
const MPEG1_RATES = [44100, 48000, 32000];
const ADTS_RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350];
const ADTS_HEADER = 7;
const VBRI_AT = 36;
const XING_BYTES = 18;
const [XING, INFO, VBRI] = ['Xing', 'Info', 'VBRI'].map((code) =>
    [...code].reduce((value, letter) => (value << 8) | letter.charCodeAt(0), 0),
);

const parseXing = (data: Uint8Array, at: number, frameSeconds: number): XingHeader | null => {
    const code = (data[at] << 24) | (data[at + 1] << 16) | (data[at + 2] << 8) | data[at + 3];
    if ((code !== XING && code !== INFO && code !== VBRI) || at + XING_BYTES > data.length) return null;
    const header = new Bytes(data.subarray(at));
    if (code === VBRI) return { seconds: header.u32(14) * frameSeconds, bytes: header.u32(10), isConstant: false };
    const flags = header.u32(4);
    return {
        seconds: flags & 1 ? header.u32(8) * frameSeconds : 0,
        bytes: flags & 2 ? header.u32(flags & 1 ? 12 : 8) : 0,
        isConstant: code === INFO,
    };
};

const parseMpeg = (data: Uint8Array, at: number): Frame | null => {
    const version = (data[at + 1] >> 3) & 3;
    const layer = 4 - ((data[at + 1] >> 1) & 3);
    const kbpsIndex = data[at + 2] >> 4;
    const rateIndex = (data[at + 2] >> 2) & 3;
    if (version === 1 || layer === 4 || kbpsIndex === 0 || kbpsIndex === 15 || rateIndex === 3) return null;

    const mpeg1 = version === 3;
    const kbps = (mpeg1 ? MPEG1_KBPS[layer - 1] : MPEG2_KBPS[layer === 1 ? 0 : 1])[kbpsIndex - 1];
    const sampleRate = MPEG1_RATES[rateIndex] / (mpeg1 ? 1 : version === 2 ? 2 : 4);
    const samples = layer === 1 ? 384 : layer === 3 && !mpeg1 ? 576 : 1152;
    const slot = layer === 1 ? 4 : 1;
    const padding = (data[at + 2] >> 1) & 1;
    const length = (Math.floor((samples * kbps * 125) / sampleRate / slot) + padding) * slot;

    // A Xing header follows the side information. Writers differ on whether a checksum moves it.
    const mono = data[at + 3] >> 6 === 3;
    const xingAt = at + 4 + (mpeg1 ? (mono ? 17 : 32) : mono ? 9 : 17);
    const seconds = samples / sampleRate;
    const xing =
        parseXing(data, xingAt, seconds) ??
        (data[at + 1] & 1 ? null : parseXing(data, xingAt + 2, seconds)) ??
        (xingAt === at + VBRI_AT ? null : parseXing(data, at + VBRI_AT, seconds));
    return { format: layer === 3 ? 'mp3' : 'other', length, samples, sampleRate, kbps, xing };
};

const parseAdts = (data: Uint8Array, at: number): Frame | null => {
    const sampleRate = ADTS_RATES[(data[at + 2] >> 2) & 0x0f];
    const length = ((data[at + 3] & 3) << 11) | (data[at + 4] << 3) | (data[at + 5] >> 5);
    if (!sampleRate || length < ADTS_HEADER) return null;
    return { format: 'aac', length, samples: 1024 * ((data[at + 6] & 3) + 1), sampleRate, kbps: 0, xing: null };
};

export const parseFrame = (data: Uint8Array, at: number): Frame | null => {
    if (at + ADTS_HEADER > data.length || data[at] !== 0xff || data[at + 1] < 0xe0) return null;
    return (data[at + 1] & 0xf6) === 0xf0 ? parseAdts(data, at) : parseMpeg(data, at);
};

/** Whether the MP3 frame that `data` starts with keeps part of its audio in earlier frames, as a first frame can't. */
export const needsEarlierFrames = (data: Uint8Array): boolean => {
    const sideInfo = data[1] & 1 ? 4 : 6;
    const isMpeg1 = (data[1] & 0x18) === 0x18;
    return data[sideInfo] > 0 || (isMpeg1 && data[sideInfo + 1] >= 0x80);
};

/** Whether two frames can be of one recording. */
export const isSameStream = (a: Frame, b: Frame): boolean => a.sampleRate === b.sampleRate && a.format === b.format;
