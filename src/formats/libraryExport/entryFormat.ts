import type { AudioFormat } from '../../types/track';

/** Kind is in the computer's language, but keeps the codec's name. Some languages translate "Lossless". */
const KINDS: [RegExp, AudioFormat][] = [
    [/AAC/, 'aac'],
    [/MP3|MPEG(?!\W?4)/, 'mp3'],
    [/FLAC/, 'flac'],
    [/ALAC|Apple.*(Lossless|ロスレス|保真|无损|無損|무손실)/i, 'alac'],
    [/WAV/, 'wav'],
    [/AIFF/, 'aiff'],
    [/Vorbis/, 'vorbis'],
    [/Opus/, 'opus'],
];

/** Lacks m4a and m4b, which hold either AAC or ALAC. */
const EXTENSIONS = new Map<string, AudioFormat>([
    ['mp3', 'mp3'],
    ['aac', 'aac'],
    ['m4p', 'aac'],
    ['flac', 'flac'],
    ['wav', 'wav'],
    ['aif', 'aiff'],
    ['aiff', 'aiff'],
    ['aifc', 'aiff'],
    ['ogg', 'vorbis'],
    ['opus', 'opus'],
]);

/** No real Kind is longer, and the cut keeps the search for a codec's name short on any input. */
const KIND_LENGTH = 100;

/** Kind comes first, since Music takes it from the file's content. Null when neither names a format. */
export const entryFormat = (kind: string, path: string): AudioFormat | null => {
    const words = kind.slice(0, KIND_LENGTH);
    const named = KINDS.find((row) => row[0].test(words));
    return named?.[1] ?? EXTENSIONS.get(path.slice(path.lastIndexOf('.') + 1).toLowerCase()) ?? null;
};
