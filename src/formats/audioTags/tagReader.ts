import type { TagReader } from '../../types/files';
import type { AudioInfo } from './audioInfo';
import { fillEnd, fillStart } from './byteRuns';
import { ByteWindow, type Bytes } from './byteWindow';
import { isDamaged, mayBeSilence } from './damage';
import { readFlac } from './flac';
import { readFrameStream } from './frameStream';
import { readId3v2 } from './id3v2';
import { readMp4 } from './mp4';
import { readOgg } from './ogg';
import { refuseOtherFormats, SIGNATURE_BYTES } from './otherFormats';
import { mergeTags, type Tag } from './tagFields';
import { readWav } from './wav';

const MAX_PADDED_TAGS = 16;

const containerReader = (magic: Bytes) => {
    refuseOtherFormats(magic);
    if (magic.has(0, 'fLaC')) return readFlac;
    if (magic.has(0, 'OggS')) return readOgg;
    if (['RIFF', 'RF64', 'BW64'].includes(magic.code(0, 4)) && magic.has(8, 'WAVE')) return readWav;
    return magic.has(4, 'ftyp') || magic.has(4, 'moov') ? readMp4 : null;
};

/** A file that is fill from `start` to its end is not read through. */
const skipPadding = async (file: ByteWindow, start: number): Promise<number> => {
    if (start >= file.size) return start;
    const rest = { start, end: file.size };
    return (await fillStart(file, rest)) === start ? file.size : fillEnd(file, rest);
};

/** Any format can come after ID3v2 tags, and each of those can have padding that its size leaves out. */
const readAudio = async (file: ByteWindow): Promise<AudioInfo> => {
    const id3: Tag[] = [];
    let [tagsEnd, at] = [0, 0];
    for (let count = 0; count < MAX_PADDED_TAGS; count++) {
        const { tags, end } = await readId3v2(file, at);
        id3.push(...tags);
        if (end > at) tagsEnd = end;
        const read = containerReader(await file.at(end, SIGNATURE_BYTES));
        if (read) {
            const audio = await read(file, end);
            // A container's first tag is its own kind, which outranks a stray ID3v2 tag.
            return { ...audio, tags: [...audio.tags.slice(0, 1), ...id3, ...audio.tags.slice(1)] };
        }
        at = await skipPadding(file, end);
        if (at === end) break;
    }
    const audio = await readFrameStream(file, { tagsEnd, dataStart: at });
    return { ...audio, tags: [...id3, ...audio.tags] };
};

const wholeOrZero = (value: number): number => (value > 0 && value < Number.MAX_SAFE_INTEGER ? Math.round(value) : 0);

/** Tells the format by a file's content, since names are often wrong. An error from `source.read` passes through. */
export const tagReader: TagReader = {
    async read(source, { thorough = false } = {}) {
        const file = new ByteWindow(source);
        const audio = await readAudio(file);
        const damaged = await isDamaged(file, audio, thorough);
        return {
            ...mergeTags(audio.tags),
            format: audio.format,
            video: audio.video ?? false,
            surround: (audio.channels ?? 0) > 2,
            durationMs: wholeOrZero(audio.seconds * 1000),
            bitRateKbps: wholeOrZero(audio.bitsPerSecond / 1000) || null,
            variableBitRate: audio.format === 'mp3' && !!audio.variableRate,
            damaged,
            mayBeSilence: damaged && (await mayBeSilence(file, audio, thorough)),
        };
    },

    async audioRanges(source) {
        const audio = await readAudio(new ByteWindow(source));
        return ((await audio.ownBytes?.()) ?? audio.ranges)
            .map(({ start, end }) => ({ start, end: Math.min(end, source.size) }))
            .filter(({ start, end }) => start < end);
    },
};
