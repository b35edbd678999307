import { Bytes, UnreadableAudio, type ByteWindow } from './byteWindow';
import { streamInfo } from './flac';
import type { AudioFacts, TextTags } from './tagText';
import { readVorbisComments, type RangeReader } from './vorbisComment';

const HEADER = 27;
const LONGEST_PAGE = HEADER + 255 + 255 * 255;
const MAX_HEADER_PAGES = 16_384;
const OPUS_RATE = 48_000;

interface Page {
    serial: number;
    startsStream: boolean;
    body: number;
    end: number;
}

/** Reads the header alone. `segments` is a guess at its length, so that a run of like pages costs one read each. */
const pageAt = async (file: ByteWindow, at: number, segments = 0): Promise<Page> => {
    const header = await file.at(at, HEADER, HEADER + segments);
    if (!header.has(0, 'OggS')) throw new UnreadableAudio('An Ogg page is damaged.');
    const sizes = (await file.at(at + HEADER, header.u8(26), 0)).data;
    const body = at + HEADER + sizes.length;
    const end = sizes.reduce((sum, size) => sum + size, body);
    return { serial: header.u32(14, true), startsStream: (header.u8(5) & 2) !== 0, body, end };
};

/** Reads one stream's data after its `first` page as if it were in one piece, passing over the pages not asked for. */
const streamReader = (file: ByteWindow, first: Page): RangeReader => {
    const pages: (Page & { from: number })[] = [];
    let [next, length, segments, hops, current] = [first.end, 0, 0, 0, 0];

    return async (offset, wanted) => {
        const out = new Uint8Array(Math.min(wanted, LONGEST_PAGE));
        while (length < offset + out.length && next < file.size && hops++ < MAX_HEADER_PAGES) {
            const page = await pageAt(file, next, segments);
            segments = page.body - next - HEADER;
            next = page.end;
            if (page.serial !== first.serial) continue;
            pages.push({ ...page, from: length });
            length += page.end - page.body;
        }
        while (pages[current + 1]?.from <= offset) current++;
        let filled = 0;
        for (let index = current; index < pages.length && filled < out.length; index++) {
            const at = pages[index].body + offset + filled - pages[index].from;
            const { data } = await file.at(at, Math.min(out.length - filled, pages[index].end - at), 512);
            out.set(data, filled);
            filled += data.length;
        }
        return new Bytes(out.subarray(0, filled));
    };
};

/** The sample count at the stream's last whole page that has one. */
const lastGranule = async (file: ByteWindow, serial: number): Promise<number> => {
    for (const reach of [8 * 1024, LONGEST_PAGE]) {
        const start = Math.max(0, file.size - reach);
        const tail = await file.at(start, reach);
        for (let at = tail.length - HEADER; at >= 0; at--) {
            if (tail.data[at] !== 0x4f || !tail.has(at, 'OggS\0') || tail.u32(at + 14, true) !== serial) continue;
            if (tail.u8(at + 13) !== 0xff && (await pageAt(file, start + at)).end <= file.size)
                return tail.u64(at + 6, true);
        }
    }
    return 0;
};

/** `commentsAt` is the length of the comment packet's own signature. */
const codecOf = (id: Bytes) => {
    if (id.has(0, '\x01vorbis'))
        return { rate: id.u32(12, true), skip: 0, nominal: id.u32(20, true) | 0, commentsAt: 7 };
    if (id.has(0, 'OpusHead')) return { rate: OPUS_RATE, skip: id.u16(10, true), nominal: 0, commentsAt: 8 };
    if (id.has(0, '\x7fFLAC')) return { rate: streamInfo(id, 17).sampleRate, skip: 0, nominal: 0, commentsAt: 4 };
    return null;
};

export const readOgg = async (file: ByteWindow, start: number): Promise<AudioFacts> => {
    let page = await pageAt(file, start);
    for (let streams = 0; page.startsStream && streams < 16; streams++, page = await pageAt(file, page.end)) {
        const codec = codecOf(await file.at(page.body, 64));
        if (!codec) continue;
        const read = streamReader(file, page);
        const text: TextTags = {};
        const tagBytes = await readVorbisComments((offset, length) => read(codec.commentsAt + offset, length), text);
        const seconds = ((await lastGranule(file, page.serial)) - codec.skip) / codec.rate;
        const bitsPerSecond = codec.nominal > 0 ? codec.nominal : ((file.size - page.end - tagBytes) * 8) / seconds;
        return { text, seconds, bitsPerSecond };
    }
    throw new UnreadableAudio('The Ogg file holds no Vorbis, Opus or FLAC audio.');
};
