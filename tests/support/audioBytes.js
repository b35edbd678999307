// Builds tags and containers from their specifications, for the forms that the fixtures don't have.
import { createHash } from 'node:crypto';

export const join = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));
export const zeros = (length) => Buffer.alloc(length);
export const be32 = (value) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
export const le32 = (value) => be32(value).reverse();
const syncsafe = (value) => [21, 14, 7, 0].map((shift) => (value >>> shift) & 0x7f);

/** One MPEG-1 layer III frame of 128 kbps at 48 kHz: 384 bytes that last 24 ms. */
export const mpegFrame = (atOffset36 = '') =>
    join([0xff, 0xfb, 0x94, 0], zeros(32), atOffset36, zeros(384)).subarray(0, 384);
export const mpegFrames = (count) => Buffer.alloc(384 * count, mpegFrame());

/** `frames` is an object, or a list of pairs when an id repeats. */
export const id3v2 = (version, frames, flags = 0) => {
    const header = (id, { length }) =>
        version === 2
            ? join(id, be32(length).slice(1))
            : join(id, version === 3 ? be32(length) : syncsafe(length), [0, 0]);
    const plain = join(
        ...(Array.isArray(frames) ? frames : Object.entries(frames)).flatMap(([id, body]) => [header(id, body), body]),
        zeros(20),
    );
    const body = flags & 0x80 ? Buffer.from(plain.toString('latin1').replaceAll('\xff', '\xff\0'), 'latin1') : plain;
    return join('ID3', [version, 0, flags], syncsafe(body.length), body);
};

export const id3v1 = (...texts) => join('TAG', ...texts.map((text) => text.padEnd(30, '\0')), zeros(35));

export const apeTag = (items) => {
    const entries = Object.entries(items).map(([key, text]) => [key, Buffer.from(text)]);
    const body = join(...entries.map(([key, value]) => join(le32(value.length), le32(0), key, [0], value)));
    return join(body, 'APETAGEX', le32(2000), le32(body.length + 32), le32(entries.length), zeros(12));
};

const OGG_CRC = Int32Array.from({ length: 256 }, (_, byte) => {
    let value = byte << 24;
    for (let bit = 0; bit < 8; bit++) value = (value << 1) ^ (value < 0 ? 0x04c11db7 : 0);
    return value;
});

const segmentsOf = ({ length }) => [...Array(Math.floor(length / 255)).fill(255), length % 255];

/** Pages of one Ogg stream that hold a packet, or a list of packets that fit on one page. */
export const oggPages = (packets, { first = false, last = false, granule = 0, serial = 7, sequence = 0 } = {}) => {
    const [data, segments] = [Buffer.concat([packets].flat()), [packets].flat().flatMap(segmentsOf)];
    const pages = [];
    for (let index = 0; index * 255 < segments.length; index++) {
        const sizes = segments.slice(index * 255, (index + 1) * 255);
        const endsPacket = sizes.at(-1) < 255;
        const flags = (index > 0 ? 1 : 0) | (first ? 2 : 0) | (last && endsPacket ? 4 : 0);
        const position = endsPacket ? join(le32(granule), zeros(4)) : Buffer.alloc(8, 0xff);
        const header = join('OggS', [0, flags], position, le32(serial), le32(sequence + index), zeros(4), [
            sizes.length,
        ]);
        const page = join(header, sizes, data.subarray(index * 255 * 255, (index + 1) * 255 * 255));
        let checksum = 0;
        for (let at = 0; at < page.length; at++) checksum = (checksum << 8) ^ OGG_CRC[(checksum >>> 24) ^ page[at]];
        page.writeInt32LE(checksum, 22);
        pages.push(page);
    }
    return join(...pages);
};

export const vorbisComments = (...comments) =>
    join(le32(0), le32(comments.length), ...comments.flatMap((comment) => [le32(comment.length), comment]));

/** Stands in for encoded audio: no zeros, and nothing that looks like a header. Each `seed` gives other bytes. */
export const filler = (length, seed = 0) => Buffer.alloc(length, `audio ${seed};`);

/** Evenly spread bytes, as compressed audio and most junk are. Each `seed` gives other bytes. */
export const noise = (length, seed = 0) =>
    createHash('shake128', { outputLength: length }).update(String(seed)).digest();

const MPEG_KBPS = [32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];

/** MPEG-1 layer III frames at 48 kHz, which last 24 ms and take 3 bytes for each kbps. */
export const mp3Frames = (count, { kbps = 128, recording = 0 } = {}) => {
    const header = [0xff, 0xfb, ((MPEG_KBPS.indexOf(kbps) + 1) << 4) | 4, 0];
    return Buffer.alloc(3 * kbps * count, join(header, zeros(32), filler(3 * kbps - 36, recording)));
};

/**
 * An mp3 file with an ID3v2.4 tag and an Info header. Its length is `seconds` to the nearest 24 ms, so exact for a
 * multiple of 3. Files that differ only in `recording` have one size and different audio bytes. `advisory` is
 * 'explicit' or 'clean'.
 */
export const mp3File = ({
    seconds = 3,
    kbps = 128,
    recording = 0,
    title,
    artist,
    album,
    disc,
    track,
    advisory,
    subtitle,
    genre,
} = {}) => {
    const rating = advisory && `ITUNESADVISORY\0${advisory === 'explicit' ? 1 : 2}`;
    const texts = Object.entries({
        TIT2: title,
        TPE1: artist,
        TALB: album,
        TPOS: disc,
        TRCK: track,
        TIT3: subtitle,
        TCON: genre,
        TXXX: rating,
    });
    const frames = texts.filter(([, text]) => text).map(([id, text]) => [id, join([3], Buffer.from(String(text)))]);
    const count = Math.round(seconds / 0.024);
    const audio = mp3Frames(count + 1, { kbps, recording });
    audio.fill(0, 36, 3 * kbps).set(join('Info', be32(3), be32(count), be32(audio.length)), 36);
    return join(frames.length > 0 ? id3v2(4, frames) : '', audio);
};

/** AAC frames at 32 kHz in ADTS, which last 32 ms. The default length makes 128 kbps. */
export const adtsFrames = (count, length = 512) => {
    const header = [0xff, 0xf1, 0x54, 0x80 | (length >> 11), (length >> 3) & 0xff, ((length & 7) << 5) | 0x1f, 0xfc];
    return Buffer.alloc(count * length, join(header, filler(length - header.length)));
};

const crc = (bytes, bits, polynomial) =>
    bytes.reduce((value, byte) => {
        value ^= byte << (bits - 8);
        for (let bit = 0; bit < 8; bit++) value = value >> (bits - 1) ? (value << 1) ^ polynomial : value << 1;
        return value;
    }, 0);

export const flacBlock = (type, body) => join([type], be32(body.length).slice(1), body);

/** FLAC at 48 kHz in frames of 100 ms. Only the last frame has a right checksum after its audio. */
export const flacFile = ({ seconds, frameBytes = 1600, blocks = [], declaresLength = true, content = filler }) => {
    const samples = declaresLength ? seconds * 48_000 : 0;
    const info = join([0x12, 0xc0, 0x12, 0xc0], zeros(6), [0x0b, 0xb8, 0x02, 0xf0], be32(samples), zeros(16));
    const frames = Array.from({ length: seconds * 10 }, (_, number) => {
        const header = join([0xff, 0xf8, 0x7a, 0x18], Buffer.from(String.fromCodePoint(number)), [0x12, 0xbf]);
        return join(header, [crc(header, 8, 0x107)], content(frameBytes - header.length - 1));
    });
    frames.at(-1).writeUInt16BE(crc(frames.at(-1).subarray(0, -2), 16, 0x18005), frameBytes - 2);
    return join('fLaC', flacBlock(0, info), ...blocks, flacBlock(0x81, zeros(10)), Buffer.concat(frames));
};

/** Opus packets of 100 ms that take `length` bytes in all. */
export const opusPackets = (seconds, length, content = filler) =>
    Array(seconds * 10).fill(join([0xfb, 5], content(length / (seconds * 10) - 2)));

/** Opus in Ogg, with a page for each second. With `from`, it is a piece that was cut out at that second. */
export const opusFile = ({ seconds, pageBytes = 16_000, comments = [], serial, content = filler, from = 0 }) => {
    const tags = join('OpusTags', vorbisComments(...comments));
    const headerPages = 2 + Math.floor(tags.length / (255 * 255));
    return Buffer.concat([
        oggPages(join('OpusHead', [1, 2], zeros(9)), { first: true, serial }),
        oggPages(tags, { serial, sequence: 1 }),
        ...Array.from({ length: seconds }, (_, index) =>
            oggPages(index === 0 ? opusPackets(1, pageBytes, content) : content(pageBytes), {
                granule: (from + index + 1) * 48_000,
                last: index === seconds - 1,
                serial,
                sequence: headerPages + index,
            }),
        ),
    ]);
};

export const riffChunk = (id, body, size = body.length) => join(id, le32(size), body, zeros(body.length % 2));

/** 16-bit mono at 8 kHz: 16,000 bytes a second. */
export const wavFile = ({ audio, dataSize, before = '', after = '', marker = 'RIFF', first = '' }) => {
    const format = riffChunk('fmt ', join([1, 0, 1, 0], le32(8000), le32(16_000), [2, 0, 16, 0]));
    const body = join('WAVE', first, format, before, riffChunk('data', audio, dataSize), after);
    return join(marker, le32(dataSize ?? body.length), body);
};

export const box = (type, ...parts) => {
    const body = join(...parts);
    return join(be32(body.length + 8), type, body);
};

/** An item's value: text in UTF-8, or bytes. */
export const mp4Data = (value) => box('data', be32(typeof value === 'string' ? 1 : 0), zeros(4), Buffer.from(value));

/** Describes AAC of one profile, where 2 is AAC-LC. It declares no bit rate. */
export const aacEntry = (profile = 2, type = 'mp4a') =>
    box(type, zeros(28), box('esds', zeros(4), [3, 22, 0, 0, 0, 4, 17, 0x40], zeros(12), [5, 2, profile << 3, 0]));

/** An m4a file whose moov box comes first, with samples of 100 ms. `unused` lies in the mdat box after the audio. */
export const m4aFile = ({ seconds, sampleBytes = 1600, items = [], padding = '', unused = '', entry, audio }) => {
    const count = seconds * 10;
    const tables = (offset) => [
        box('stsd', zeros(4), be32(1), entry ?? aacEntry()),
        box('stts', zeros(4), be32(1), be32(count), be32(4096)),
        box('stsc', zeros(4), be32(1), be32(1), be32(count), be32(1)),
        box('stsz', zeros(8), be32(count), Buffer.alloc(4 * count, join(be32(sampleBytes)))),
        box('stco', zeros(4), be32(1), be32(offset)),
    ];
    const head = (offset) => {
        const timing = box('mdhd', zeros(12), be32(40_960), be32(count * 4096), zeros(4));
        const media = box('mdia', timing, box('hdlr', zeros(8), 'soun'), box('minf', box('stbl', ...tables(offset))));
        const tags = box('udta', box('meta', zeros(4), box('ilst', ...items)));
        return join(box('ftyp', 'M4A ', zeros(4)), box('moov', box('trak', media), tags), padding);
    };
    // Each sample starts with the code of a pair of channels.
    const samples = audio ?? Buffer.alloc(count * sampleBytes, join([0x21], filler(sampleBytes - 1)));
    return join(head(head(0).length + 8), box('mdat', samples, unused));
};
