import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { AudioFormat } from '../types/track';

const MIME_TYPES: Record<string, string> = {
    mp3: 'audio/mpeg',
    m4a: 'audio/mp4',
    aac: 'audio/aac',
    flac: 'audio/flac',
    wav: 'audio/wav',
    ogg: 'audio/ogg',
};

const AUDIO_EXTENSION = new RegExp(`\\.(${Object.keys(MIME_TYPES).join('|')})$`, 'i');

/** Null for a name that is not that of a supported audio file. */
export const audioTypeOf = (name: string): string | null => {
    const extension = AUDIO_EXTENSION.exec(name);
    return extension && MIME_TYPES[extension[1].toLowerCase()];
};

const EXTENSIONS: Partial<Record<AudioFormat, string>> = {
    aac: 'm4a',
    alac: 'm4a',
    vorbis: 'ogg',
    opus: 'ogg',
    flac: 'flac',
    wav: 'wav',
};

/** The usual extension for a format, for a file that has lost its name. */
export const extensionOf = (format: AudioFormat | null): string => (format && EXTENSIONS[format]) ?? 'mp3';

/** Splits a path before its extension. */
export const splitExtension = (path: string): [stem: string, extension: string] => {
    const extension = /\.[^./]+$/.exec(path)?.[0] ?? '';
    return [path.slice(0, path.length - extension.length), extension];
};

const MAX_NAME_BYTES = 255;

/** A name that any disk takes, and that can't reach outside its folder or hide. One too long loses its middle. */
export const safeFileName = (name: string): string => {
    const letters = Array.from(name.normalize('NFC').replace(/^\.|[\p{Cc}\p{Cs}/\\:*?"<>|]/gu, '_') || '_');
    let safe = letters.join('');
    // Apple's disks count a name's bytes with its accents apart.
    for (let half = MAX_NAME_BYTES >> 1; utf8fromString(safe.normalize('NFD')).length > MAX_NAME_BYTES; half--) {
        if (2 * half < letters.length) safe = [...letters.slice(0, half), '…', ...letters.slice(-half)].join('');
    }
    return safe;
};

/** Orders names without regard to their extensions, so that "Song.mp3" comes before "Song (1).mp3". */
export const compareFileNames = (a: string, b: string): number => {
    const [[stemA], [stemB]] = [splitExtension(a), splitExtension(b)];
    if (stemA !== stemB) return stemA < stemB ? -1 : 1;
    return a < b ? -1 : Number(a > b);
};

const BIN_FOLDER =
    /(?:^|\/)(?:\$RECYCLE\.BIN|RECYCLER|#recycle|@Recycle|#snapshot|@eaDir|LOST\.DIR|\.Trash(?:es|-\d+)?)\//i;

/** Whether a path leads through a bin or a system folder, whose files can vanish at any time. */
export const isInBin = (path: string | null): boolean => BIN_FOLDER.test(path ?? '');
