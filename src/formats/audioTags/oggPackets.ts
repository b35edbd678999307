import type { ByteWindow } from './byteWindow';
import type { OggCodec } from './oggCodecs';
import { PAGE_HEADER, type Page } from './oggPages';

const [FLAGS_AT, CHECKSUM_AT] = [5, 22];
/** A packet goes on after a segment of this length. */
const FULL_SEGMENT = 255;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
    let value = byte << 24;
    for (let bit = 0; bit < 8; bit++) value = value < 0 ? (value << 1) ^ 0x04c11db7 : value << 1;
    return value;
});

/** The page's own checksum counts as zeros. */
const checksumOf = (page: Uint8Array): number => {
    let value = 0;
    for (let at = 0; at < page.length; at++) {
        const byte = at >= CHECKSUM_AT + 4 || at < CHECKSUM_AT ? page[at] : 0;
        value = (value << 8) ^ CRC_TABLE[(value >>> 24) ^ byte];
    }
    return value >>> 0;
};

/** The packets that end on a page, as far as they lie on it. */
const readPackets = async (file: ByteWindow, { start, body, end }: Page) => {
    const page = await file.at(start, end - start, 0);
    const packets: Uint8Array[] = [];
    for (let segment = PAGE_HEADER, from = body - start, to = from; segment < body - start; segment++) {
        to += page.data[segment];
        if (page.data[segment] === FULL_SEGMENT) continue;
        packets.push(page.data.subarray(from, to));
        from = to;
    }
    return {
        packets,
        continuesPacket: (page.u8(FLAGS_AT) & 1) !== 0,
        passesChecksum: () => checksumOf(page.data) === page.u32(CHECKSUM_AT, true),
    };
};

/** Whether a stream's first pages hold all its headers unharmed. Without them none of its audio can be decoded. */
export const hasSoundHeaders = async (file: ByteWindow, pages: Page[], codec: OggCodec): Promise<boolean> => {
    let left = codec.headerPackets;
    for (let index = 0; index < pages.length && left > 0; index++) {
        const { packets, passesChecksum } = await readPackets(file, pages[index]);
        if (pages[index].sequence !== pages[0].sequence + index || !passesChecksum()) return false;
        left -= packets.length;
    }
    return left <= 0;
};

/**
 * The samples that a stream's first page of audio counts but does not hold. A piece that was cut from a longer file, or
 * from a broadcast, goes on counting from that one's start.
 */
export const samplesBefore = async (file: ByteWindow, first: Page, codec: OggCodec): Promise<number> => {
    const { maxPacketSamples, samplesIn = () => maxPacketSamples } = codec;
    const { packets, continuesPacket, passesChecksum } = await readPackets(file, first);
    let held = 0;
    for (let index = 0; index < packets.length; index++) {
        held += index === 0 && continuesPacket ? maxPacketSamples : samplesIn(packets[index]);
    }
    // Junk in the page says nothing of its packets' lengths.
    if (held < first.granule && !passesChecksum()) held = packets.length * maxPacketSamples;
    return Math.max(0, first.granule - held);
};
