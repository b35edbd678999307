// Builds tags and containers from their specifications, for the forms that the fixtures don't have.
export const join = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));
export const zeros = (length) => Buffer.alloc(length);
export const be32 = (value) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
export const le32 = (value) => be32(value).reverse();
const syncsafe = (value) => [21, 14, 7, 0].map((shift) => (value >>> shift) & 0x7f);

/** One MPEG-1 layer III frame of 128 kbps at 48 kHz: 384 bytes that last 24 ms. */
export const mpegFrame = (atOffset36 = '') =>
    join([0xff, 0xfb, 0x94, 0], zeros(32), atOffset36, zeros(384)).subarray(0, 384);
export const mpegFrames = (count) => Buffer.alloc(384 * count, mpegFrame());

export const id3v2 = (version, frames, flags = 0) => {
    const header = (id, { length }) =>
        version === 2
            ? join(id, be32(length).slice(1))
            : join(id, version === 3 ? be32(length) : syncsafe(length), [0, 0]);
    const plain = join(...Object.entries(frames).flatMap(([id, body]) => [header(id, body), body]), zeros(20));
    const body = flags & 0x80 ? Buffer.from(plain.toString('latin1').replaceAll('\xff', '\xff\0'), 'latin1') : plain;
    return join('ID3', [version, 0, flags], syncsafe(body.length), body);
};

export const id3v1 = (...texts) => join('TAG', ...texts.map((text) => text.padEnd(30, '\0')), zeros(35));

export const apeTag = (items) => {
    const entries = Object.entries(items).map(([key, text]) => [key, Buffer.from(text)]);
    const body = join(...entries.map(([key, value]) => join(le32(value.length), le32(0), key, [0], value)));
    return join(body, 'APETAGEX', le32(2000), le32(body.length + 32), le32(entries.length), zeros(12));
};

/** Pages of one Ogg stream that hold one packet. Checksums are left at zero. */
export const oggPages = (packet, { first = false, granule = 0 } = {}) => {
    const pages = [];
    for (let at = 0; at <= packet.length; at += 255 * 255) {
        const body = packet.subarray(at, at + 255 * 255);
        const sizes = [...Array(Math.floor(body.length / 255)).fill(255), body.length % 255].slice(0, 255);
        pages.push(
            join('OggS', [0, first ? 2 : 0], le32(granule), zeros(4), le32(7), zeros(8), [sizes.length], sizes, body),
        );
    }
    return join(...pages);
};

export const vorbisComments = (...comments) =>
    join(le32(0), le32(comments.length), ...comments.flatMap((comment) => [le32(comment.length), comment]));
