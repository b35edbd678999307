import type { TextField } from '../../types/search';
import { UnreadableAudio, type ByteWindow } from './byteWindow';
import { MAX_ITEMS, offer, utf16, utf8, type AudioFacts, type TextTags } from './tagText';

const FIELDS: Partial<Record<string, TextField>> = { '©nam': 'title', '©ART': 'artist', '©alb': 'album' };
const UTF16_DATA = 2;

interface Box {
    type: string;
    body: number;
    end: number;
}

/** Calls `visit` with each box in `parent` until it returns true, and gives that box. */
const scan = async (file: ByteWindow, parent: Box | undefined, visit: (box: Box) => boolean | Promise<boolean>) => {
    for (let at = parent?.body ?? 0, count = 0; parent && at + 8 <= parent.end && count < MAX_ITEMS; count++) {
        const header = await file.at(at, 16, 256);
        const isLong = header.u32(0) === 1;
        const size = isLong ? header.u64(8) : header.u32(0) || parent.end - at;
        if (size < 8) break;
        const box = { type: header.code(4, 4), body: at + (isLong ? 16 : 8), end: Math.min(at + size, parent.end) };
        if (await visit(box)) return box;
        at += size;
    }
    return undefined;
};

const descend = async (file: ByteWindow, from: Box | undefined, ...path: string[]): Promise<Box | undefined> => {
    let box = from;
    for (const type of path) box = await scan(file, box, (child) => child.type === type);
    return box;
};

const readText = async (file: ByteWindow, movie: Box): Promise<TextTags> => {
    const text: TextTags = {};
    const meta = (await descend(file, movie, 'udta', 'meta')) ?? (await descend(file, movie, 'meta'));
    if (!meta) return text;
    // MP4's meta box starts with a version and flags; QuickTime's doesn't.
    const body = meta.body + ((await file.at(meta.body, 8)).has(4, 'hdlr') ? 0 : 4);
    await scan(file, await descend(file, { ...meta, body }, 'ilst'), async (item) => {
        const field = FIELDS[item.type];
        const data = field && !text[field] ? await descend(file, item, 'data') : undefined;
        if (field && data) {
            const value = await file.at(data.body, data.end - data.body);
            const bytes = value.data.subarray(8);
            offer(text, field, value.u32(0) === UTF16_DATA ? utf16(bytes, false) : utf8(bytes));
        }
        return false;
    });
    return text;
};

/** The time scale and duration of an mvhd or mdhd box. A duration of all ones means unknown. */
const clockOf = async (file: ByteWindow, box: Box | undefined): Promise<{ scale: number; ticks: number }> => {
    if (!box) return { scale: 1, ticks: 0 };
    const bytes = await file.at(box.body, 32);
    const [scale, ticks] = bytes.u8(0) === 1 ? [bytes.u32(20), bytes.u64(24)] : [bytes.u32(12), bytes.u32(16)];
    return { scale, ticks: ticks === 0xffffffff ? 0 : ticks };
};

/** The average bit rate in an AAC track's decoder configuration, or 0. */
const declaredRate = async (file: ByteWindow, media: Box): Promise<number> => {
    const descriptions = await descend(file, media, 'minf', 'stbl', 'stsd');
    const entry = descriptions && (await descend(file, { ...descriptions, body: descriptions.body + 8 }, 'mp4a'));
    const esds = entry && (await descend(file, { ...entry, body: entry.body + 28 }, 'esds'));
    if (!esds) return 0;
    const bytes = await file.at(esds.body, 64);
    const bodyOf = (descriptor: number): number => {
        let at = descriptor + 1;
        while (bytes.u8(at) & 0x80) at++;
        return at + 1;
    };
    const config = bodyOf(4) + 3;
    return bytes.u8(4) === 3 && bytes.u8(config) === 4 ? bytes.u32(bodyOf(config) + 9) : 0;
};

export const readMp4 = async (file: ByteWindow, start: number): Promise<AudioFacts> => {
    const whole = { type: '', body: start, end: file.size };
    const movie = await descend(file, whole, 'moov');
    const soundTrack = await scan(file, movie, async (box) => {
        const handler = box.type === 'trak' && (await descend(file, box, 'mdia', 'hdlr'));
        return !!handler && (await file.at(handler.body + 8, 4)).has(0, 'soun');
    });
    const media = await descend(file, soundTrack, 'mdia');
    if (!movie || !media) throw new UnreadableAudio('The MP4 file has no audio track.');

    const trackClock = await clockOf(file, await descend(file, media, 'mdhd'));
    let seconds = trackClock.ticks / trackClock.scale;
    if (!(seconds > 0)) {
        // A fragmented file gives its length, if at all, for the movie as a whole.
        const { scale, ticks } = await clockOf(file, await descend(file, movie, 'mvhd'));
        const extended = await descend(file, movie, 'mvex', 'mehd');
        const bytes = extended && (await file.at(extended.body, 12));
        seconds = (bytes ? (bytes.u8(0) === 1 ? bytes.u64(4) : bytes.u32(4)) : ticks) / scale;
    }
    const audioBytes = async (): Promise<number> => {
        const data = await scan(
            file,
            whole,
            ({ type, body, end }) => type === 'moof' || (type === 'mdat' && end > body),
        );
        return data ? (data.type === 'moof' ? file.size : data.end) - data.body : 0;
    };
    const bitsPerSecond = (await declaredRate(file, media)) || ((await audioBytes()) * 8) / seconds;
    return { text: await readText(file, movie), seconds, bitsPerSecond };
};
