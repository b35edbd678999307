import type { TextField } from '../../types/search';
import { UnreadableAudio, type ByteWindow } from './byteWindow';
import { readId3v2 } from './id3v2';
import { beforeNul, MAX_ITEMS, offer, undeclaredText, type AudioFacts, type TextTags } from './tagText';

const INFO_FIELDS: Partial<Record<string, TextField>> = { INAM: 'title', IART: 'artist', IPRD: 'album' };

interface Chunk {
    id: string;
    body: number;
    size: number;
}

const chunksIn = async (file: ByteWindow, start: number, end: number): Promise<Chunk[]> => {
    const chunks: Chunk[] = [];
    for (let at = start; at + 8 <= end && chunks.length < MAX_ITEMS;) {
        const header = await file.at(at, 8);
        // A recording that was streamed or cut off declares more than it holds.
        const size = Math.min(header.u32(4, true), end - at - 8);
        if (!/^[ -~]{4}$/.test(header.code(0, 4))) break;
        chunks.push({ id: header.code(0, 4), body: at + 8, size });
        at += 8 + size;
        // A chunk of odd length is followed by a zero, which some writers leave out.
        if (size % 2 === 1 && (await file.at(at, 1)).data[0] === 0) at++;
    }
    return chunks;
};

export const readWav = async (file: ByteWindow, start: number): Promise<AudioFacts> => {
    const chunks = await chunksIn(file, start + 12, file.size);
    const find = (name: string) => chunks.find(({ id }) => id.toLowerCase() === name);
    const [format, data, id3, fact] = ['fmt ', 'data', 'id3 ', 'fact'].map(find);
    if (!format || !data?.size) throw new UnreadableAudio('The WAV file has no audio.');

    const text: TextTags = {};
    if (id3) await readId3v2(file, id3.body, text);
    for (const list of chunks.filter(({ id }) => id === 'LIST').slice(0, 16)) {
        if (!(await file.at(list.body, 4)).has(0, 'INFO')) continue;
        for (const { id, body, size } of await chunksIn(file, list.body + 4, list.body + list.size)) {
            const field = INFO_FIELDS[id];
            if (field) offer(text, field, undeclaredText(beforeNul((await file.at(body, size)).data)));
        }
    }

    const header = await file.at(format.body, format.size);
    const isPcm = [1, 3, 0xfffe].includes(header.u16(0, true));
    const samples = !isPcm && fact ? (await file.at(fact.body, 4)).u32(0, true) : 0;
    const seconds = samples > 0 ? samples / header.u32(4, true) : data.size / header.u32(8, true);
    return { text, seconds, bitsPerSecond: (data.size * 8) / seconds };
};
