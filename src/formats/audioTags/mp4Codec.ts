import type { AudioFormat } from '../../types/track';
import { UnreadableAudio, type Bytes, type ByteWindow } from './byteWindow';
import { aacConfigChannels, ac3Channels, eac3Channels } from './channelCounts';
import { parseStreamInfo } from './flacFrames';
import { boxOfType, childrenOf, readFields, type Box } from './mp4Boxes';
import type { Mp4Track } from './mp4Tracks';

const FORMATS: Partial<Record<string, AudioFormat>> = {
    mp4a: 'aac',
    alac: 'alac',
    fLaC: 'flac',
    Opus: 'opus',
    '.mp3': 'mp3',
};
/** An mp4a entry can hold other codecs than AAC. */
const OBJECT_TYPES: Partial<Record<number, AudioFormat>> = { 0x69: 'mp3', 0x6b: 'mp3', 0xdd: 'vorbis' };
const PCM_TYPES = ['lpcm', 'ipcm', 'fpcm', 'sowt', 'twos', 'raw ', 'in24', 'in32', 'fl32', 'fl64'];
/** Common Encryption, FairPlay and Audible. */
const ENCRYPTED_TYPES = ['enca', 'drms', 'aavd'];
const [MPEG4_AUDIO, MPEG2_AAC_LC] = [0x40, 0x67];
const AAC_OBJECT_TYPES = [MPEG4_AUDIO, 0x66, MPEG2_AAC_LC, 0x68];
/** AAC-LC and the two versions of HE-AAC. Other profiles lay their samples out differently. */
const PLAIN_AAC_PROFILES = [2, 5, 29];
/** The length of a sample entry's own fields, by its version. QuickTime writes the longer ones. */
const ENTRY_BYTES = [28, 44, 64];
const ALAC_FRAME_HEADER = 8;
/** Enough of a codec's box for the longest list of channels. */
const CONFIG_BYTES = 96;

/** The codec, its profile, its channels and the average bit rate in an esds box. Each is 0 if it is not given. */
const parseDecoderConfig = (bytes: Bytes) => {
    const bodyOf = (descriptor: number): number => {
        let at = descriptor + 1;
        while (bytes.u8(at) & 0x80 && at < descriptor + 4) at++;
        return at + 1;
    };
    const config = bodyOf(4) + 3;
    if (bytes.u8(4) !== 3 || bytes.u8(config) !== 4) return { objectType: 0, profile: 0, channels: 0, declaredRate: 0 };
    const details = bodyOf(config) + 13;
    const objectType = bytes.u8(bodyOf(config));
    const hasAacDetails = bytes.u8(details) === 5 && AAC_OBJECT_TYPES.includes(objectType);
    return {
        objectType,
        profile: hasAacDetails ? bytes.u8(bodyOf(details)) >> 3 : 0,
        channels: hasAacDetails ? aacConfigChannels(bytes.data.subarray(bodyOf(details))) : 0,
        declaredRate: bytes.u32(bodyOf(config) + 9),
    };
};

const CHANNELS_IN_BOX: Record<string, (config: Bytes) => number> = {
    esds: (config) => parseDecoderConfig(config).channels,
    alac: (config) => config.u8(13),
    dac3: ({ data }) => ac3Channels(data),
    dec3: ({ data }) => eac3Channels(data),
    dfLa: (config) => parseStreamInfo(config, 8).channels,
    dOps: (config) => config.u8(1),
};

/** A track's sample entries, and of the first, the channels that it names and the boxes within it. */
const readEntries = async (file: ByteWindow, { tables }: Mp4Track) => {
    const entries = await childrenOf(file, boxOfType(tables, 'stsd'), 8);
    const fields = await readFields(file, entries[0], 44);
    const version = fields.u16(8);
    const boxes = await childrenOf(file, entries[0], ENTRY_BYTES[version] ?? ENTRY_BYTES[0]);
    return {
        entries,
        entryChannels: version === 2 ? fields.u32(40) : fields.u16(16),
        // QuickTime wraps the codec's box in another.
        extensions: boxes.concat(await childrenOf(file, boxOfType(boxes, 'wave'))),
    };
};

/** The codec's own box comes first, since a sample entry can say 2 for any count. */
export const readChannels = async (file: ByteWindow, track: Mp4Track): Promise<number> => {
    const { entryChannels, extensions } = await readEntries(file, track);
    const own = extensions.find(({ type }) => type in CHANNELS_IN_BOX);
    return (own && CHANNELS_IN_BOX[own.type](await readFields(file, own, CONFIG_BYTES))) || entryChannels;
};

/** Throws if the audio is encrypted. */
export const readCodec = async (file: ByteWindow, track: Mp4Track) => {
    const { entries, extensions } = await readEntries(file, track);
    const entry: Box | undefined = entries[0];
    const type = entry?.type ?? '';
    if (entries.some((each) => ENCRYPTED_TYPES.includes(each.type)) || boxOfType(extensions, 'sinf')) {
        throw new UnreadableAudio(
            "The audio is encrypted (copy-protected), so it can't be played or checked here.",
            'Import an unprotected copy of it.',
        );
    }
    const esds = await readFields(file, boxOfType(extensions, 'esds'), CONFIG_BYTES);
    const { objectType, profile, declaredRate } = parseDecoderConfig(esds);
    const alac = await readFields(file, boxOfType(extensions, 'alac'), 14);
    const [frameSamples, sampleBits, channels] = [alac.u32(4), alac.u8(9), alac.u8(13)];
    return {
        format: OBJECT_TYPES[objectType] ?? FORMATS[type] ?? 'other',
        declaredRate,
        /** Whether each sample starts with the kind of its first element. */
        hasElements:
            type === 'alac' ||
            objectType === MPEG2_AAC_LC ||
            (objectType === MPEG4_AUDIO && PLAIN_AAC_PROFILES.includes(profile)),
        uncompressed: PCM_TYPES.includes(type),
        /** ALAC that is told not to compress stores plain samples, with a header for each pair of channels. */
        silentFrameBytesAt: (bitsPerSecond: number): number =>
            sampleBits > 0 && bitsPerSecond >= track.timeScale * sampleBits * channels
                ? (frameSamples * sampleBits * Math.min(channels, 2)) / 8 + ALAC_FRAME_HEADER
                : 0,
    };
};
