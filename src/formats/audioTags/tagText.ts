import { windows1252toString } from '@exodus/bytes/single-byte.js';
import { utf16toStringLoose } from '@exodus/bytes/utf16.js';
import { utf8toString, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { TextField } from '../../types/search';

export type TextTags = Partial<Record<TextField, string>>;

/** What a container's reader finds. */
export interface AudioFacts {
    text: TextTags;
    seconds: number;
    bitsPerSecond: number;
}

/** A file with more frames, chunks or comments than this in one list is damaged; the rest are not read. */
export const MAX_ITEMS = 4096;

export const utf8 = utf8toStringLoose;
export const latin1 = windows1252toString;

export const utf16 = (bytes: Uint8Array, littleEndian: boolean): string =>
    utf16toStringLoose(bytes.subarray(0, bytes.length & ~1), littleEndian ? 'uint8-le' : 'uint8-be');

/** For RIFF INFO, which names no encoding. A lossy read would make different titles equal. */
export const undeclaredText = (bytes: Uint8Array): string => {
    try {
        return utf8toString(bytes);
    } catch {
        return latin1(bytes);
    }
};

export const beforeNul = (bytes: Uint8Array): Uint8Array => {
    const end = bytes.indexOf(0);
    return end < 0 ? bytes : bytes.subarray(0, end);
};

/** Keeps a field's first value that isn't blank. Formats separate several values with NUL. */
export const offer = (tags: TextTags, field: TextField, text: string): void => {
    const value = text.split('\0').find((part) => part.trim());
    if (value) tags[field] ??= value.replace(/^\uFEFF/, '');
};

/** For formats whose keys are the fields' own names, in any case. */
export const fieldNamed = (key: string): TextField | undefined => {
    const name = key.toLowerCase();
    return name === 'title' || name === 'artist' || name === 'album' ? name : undefined;
};
