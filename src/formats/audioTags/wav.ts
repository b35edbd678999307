import { MAX_ITEMS, MAX_MISSING_SECONDS, UNWRITTEN_BYTES, type AudioInfo } from './audioInfo';
import { UnreadableAudio, type ByteWindow } from './byteWindow';
import { readId3v2 } from './id3v2';
import { addValues, type Tag, type TagField } from './tagFields';
import { beforeNul, undeclaredText } from './tagText';

/** ISRC is not among these: here it names the source, not the recording. */
const INFO_FIELDS: Partial<Record<string, TagField>> = {
    INAM: 'title',
    IART: 'artist',
    IPRD: 'album',
    ITRK: 'track',
    IPRT: 'track',
    IGNR: 'genre',
    IRTD: 'rating',
};
const PCM_CODECS = [1, 3];
/** Stands for the codec that is named later in the header. */
const EXTENSIBLE = 0xfffe;
const EXTENDED_CODEC_AT = 24;
const MAX_LISTS = 16;
const UNKNOWN_SIZE = 0xffffffff;

interface Chunk {
    id: string;
    body: number;
    /** What the file holds of it. */
    size: number;
    declaredSize: number;
}

/** A program that writes to a pipe can't go back to fill in the size, so it declares about 2 GB or 4 GB. */
const isPlaceholder = (size: number): boolean =>
    [2 ** 31, 2 ** 32].some((limit) => size <= limit && size >= limit - 0x10000) || size > Number.MAX_SAFE_INTEGER;

/** `dataSize` turns the size in the data chunk's header into the one that it stands for. */
const chunksIn = async (file: ByteWindow, start: number, end: number, dataSize = (size: number) => size) => {
    const chunks: Chunk[] = [];
    for (let at = start; at + 8 <= end && chunks.length < MAX_ITEMS;) {
        const header = await file.at(at, 8);
        const [id, body] = [header.code(0, 4), at + 8];
        if (!/^[ -~]{4}$/.test(id)) break;
        const declaredSize = id === 'data' ? dataSize(header.u32(4, true)) : header.u32(4, true);
        const size = Math.min(declaredSize, end - body);
        chunks.push({ id, body, size, declaredSize: isPlaceholder(declaredSize) ? size : declaredSize });
        at = body + size;
        // A chunk of odd length is followed by a zero, which some writers leave out.
        if (size % 2 === 1 && (await file.at(at, 1)).data[0] === 0) at++;
    }
    return chunks;
};

const readInfo = async (file: ByteWindow, chunks: Chunk[]): Promise<Tag> => {
    const tag: Tag = {};
    for (const list of chunks.filter(({ id }) => id === 'LIST').slice(0, MAX_LISTS)) {
        if (!(await file.at(list.body, 4)).has(0, 'INFO')) continue;
        for (const { id, body, size } of await chunksIn(file, list.body + 4, list.body + list.size)) {
            const field = INFO_FIELDS[id];
            if (field) addValues(tag, field, undeclaredText(beforeNul((await file.at(body, size)).data)));
        }
    }
    return tag;
};

/** Reads RIFF, and RF64 and BW64, whose first chunk holds the sizes that don't fit in 32 bits. */
export const readWav = async (file: ByteWindow, start: number): Promise<AudioInfo> => {
    const head = await file.at(start, 36);
    const longSize = head.has(12, 'ds64') ? head.u64(28, true) : null;
    const isFinished = start + 8 + head.u32(4, true) === file.size;
    const chunks = await chunksIn(file, start + 12, file.size, (size) => {
        const declared = size === UNKNOWN_SIZE ? (longSize ?? size) : size;
        // A recorder that was stopped before it could finish its header leaves 0.
        return declared === 0 && !isFinished ? UNKNOWN_SIZE : declared;
    });
    const find = (name: string) => chunks.find(({ id }) => id.toLowerCase() === name);
    const [format, data, id3, fact] = ['fmt ', 'data', 'id3 ', 'fact'].map(find);
    if (!format || !data?.declaredSize) throw new UnreadableAudio('The WAV file has no audio.');

    const header = await file.at(format.body, format.size);
    const isExtended = header.u16(0, true) === EXTENSIBLE && header.length >= EXTENDED_CODEC_AT + 2;
    const isPcm = PCM_CODECS.includes(header.u16(isExtended ? EXTENDED_CODEC_AT : 0, true));
    const samples = !isPcm && fact ? (await file.at(fact.body, 4)).u32(0, true) : 0;
    const seconds =
        samples > 0 && !isPlaceholder(samples)
            ? samples / header.u32(4, true)
            : data.declaredSize / header.u32(8, true);
    return {
        format: 'wav',
        tags: [...(id3 ? (await readId3v2(file, id3.body)).tags : []), await readInfo(file, chunks)],
        channels: header.u16(2, true),
        seconds,
        bitsPerSecond: (data.declaredSize * 8) / seconds,
        truncated: seconds * (1 - data.size / data.declaredSize) > MAX_MISSING_SECONDS,
        ranges: [{ start: data.body, end: data.body + data.size }],
        uncompressed: true,
        // In µ-law, 0xFF is silence.
        blankBytes: isPcm ? UNWRITTEN_BYTES : [0],
    };
};
