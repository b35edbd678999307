import type { TagReader } from '../../types/files';
import { measureAdts, parseAdtsFrame } from './adts';
import { ByteWindow, UnreadableAudio } from './byteWindow';
import { readEndTags } from './endTags';
import { readFlac } from './flac';
import { findFirstFrame } from './frameSync';
import { readId3v2 } from './id3v2';
import { readMp4 } from './mp4';
import { measureMpeg, parseMpegFrame } from './mpeg';
import { readOgg } from './ogg';
import type { AudioFacts, TextTags } from './tagText';
import { readWav } from './wav';

/** A bare run of MP3 or AAC frames, perhaps after some padding or junk. */
const readFrameStream = async (file: ByteWindow, start: number): Promise<AudioFacts> => {
    const text: TextTags = {};
    const end = await readEndTags(file, text);
    for (const reach of [8 * 1024, 64 * 1024]) {
        const { data } = await file.at(start, Math.min(reach, end - start));
        const [mpeg, adts] = [parseMpegFrame, parseAdtsFrame].map((parse) =>
            findFirstFrame(data, parse, end - start <= reach),
        );
        if (mpeg >= 0 && (adts < 0 || mpeg < adts)) return { text, ...(await measureMpeg(file, start + mpeg, end)) };
        if (adts >= 0) return { text, ...(await measureAdts(file, start + adts, end)) };
    }
    throw new UnreadableAudio('No audio was found in the file.');
};

const readContainer = async (file: ByteWindow, start: number): Promise<AudioFacts> => {
    const magic = await file.at(start, 12);
    if (magic.has(0, 'fLaC')) return readFlac(file, start);
    if (magic.has(0, 'OggS')) return readOgg(file, start);
    if (magic.has(0, 'RIFF') && magic.has(8, 'WAVE')) return readWav(file, start);
    if (magic.has(4, 'ftyp') || magic.has(4, 'moov')) return readMp4(file, start);
    return readFrameStream(file, start);
};

const wholeOrZero = (value: number): number => (value > 0 && value < Number.MAX_SAFE_INTEGER ? Math.round(value) : 0);

/** Tells the format by a file's content, since names are often wrong. */
export const tagReader: TagReader = {
    async read(source) {
        const file = new ByteWindow(source);
        try {
            const id3: TextTags = {};
            const start = await readId3v2(file, 0, id3);
            const { text, seconds, bitsPerSecond } = await readContainer(file, start);
            // FLAC's own comments outrank a stray ID3 tag. Elsewhere ID3v2 outranks the tags at the end.
            const isFlac = (await file.at(start, 4)).has(0, 'fLaC');
            return {
                ...{ title: '', artist: '', album: '' },
                ...{ format: null, discNumber: null, trackNumber: null, advisory: null, video: false },
                ...{ titleMayBeCut: false, damaged: false },
                ...(isFlac ? { ...id3, ...text } : { ...text, ...id3 }),
                durationMs: wholeOrZero(seconds * 1000),
                bitRateKbps: wholeOrZero(bitsPerSecond / 1000) || null,
            };
        } catch (error) {
            throw error instanceof RangeError ? new UnreadableAudio('The file is cut short or damaged.') : error;
        }
    },
};
