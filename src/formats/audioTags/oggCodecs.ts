import type { AudioFormat } from '../../types/track';
import type { Bytes } from './byteWindow';
import { parseStreamInfo } from './flacFrames';

export interface OggCodec {
    format: AudioFormat;
    sampleRate: number;
    channels: number;
    /** The length of the comment packet's own signature. */
    commentsAt: number;
    /** How many packets come before the audio. */
    headerPackets: number;
    /** The most samples that one packet of audio can hold. */
    maxPacketSamples: number;
    /** The samples in one packet, where that varies. */
    samplesIn?: (packet: Uint8Array) => number;
    /** Samples at the start that are not played. */
    preSkip?: number;
    nominalRate?: number;
    declaredSamples?: number;
}

const OPUS_RATE = 48_000;
/** The samples in an Opus frame, by its configuration: three bands of SILK, two of hybrid and four of CELT. */
const [SILK, HYBRID, CELT] = [
    [480, 960, 1920, 2880],
    [480, 960],
    [120, 240, 480, 960],
];
const OPUS_FRAME_SAMPLES = [SILK, SILK, SILK, HYBRID, HYBRID, CELT, CELT, CELT, CELT].flat();

const vorbis = (id: Bytes): OggCodec => {
    const [short, long] = [id.u8(28) & 0x0f, id.u8(28) >> 4].map((exponent) => 2 ** exponent / 2);
    return {
        format: 'vorbis',
        sampleRate: id.u32(12, true),
        channels: id.u8(11),
        commentsAt: 7,
        headerPackets: 3,
        maxPacketSamples: long,
        // Encoders use mode 0 for short blocks and mode 1 for long ones. With other modes a file reads a little short.
        samplesIn: (packet) => (packet[0] & 2 ? long : short),
        nominalRate: Math.max(0, id.u32(20, true) | 0),
    };
};

const opus = (id: Bytes): OggCodec => ({
    format: 'opus',
    sampleRate: OPUS_RATE,
    channels: id.u8(9),
    commentsAt: 8,
    headerPackets: 2,
    maxPacketSamples: 5760,
    samplesIn: (packet) => OPUS_FRAME_SAMPLES[packet[0] >> 3] * [1, 2, 2, packet[1] & 0x3f][packet[0] & 3],
    preSkip: id.u16(10, true),
});

const flac = (id: Bytes): OggCodec => {
    const { sampleRate, channels, blockSize, samples } = parseStreamInfo(id, 17);
    return {
        format: 'flac',
        sampleRate,
        channels,
        commentsAt: 4,
        // A count of 0 means unknown, but the comments are always there.
        headerPackets: 1 + (id.u16(7) || 1),
        maxPacketSamples: blockSize,
        declaredSamples: samples,
    };
};

/** Reads a stream's first packet. Null unless it names Vorbis, Opus or FLAC. */
export const parseCodec = (id: Bytes): OggCodec | null => {
    if (id.has(0, '\x01vorbis')) return vorbis(id);
    if (id.has(0, 'OpusHead')) return opus(id);
    return id.has(0, '\x7fFLAC') ? flac(id) : null;
};
