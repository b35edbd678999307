import { windows1252toString } from '@exodus/bytes/single-byte.js';
import { utf16toStringLoose } from '@exodus/bytes/utf16.js';
import { utf8toString, utf8toStringLoose } from '@exodus/bytes/utf8.js';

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
