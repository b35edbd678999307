import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { decode as decodeEntity } from 'saxen';

const REFERENCE = /&#(\d+|x[\da-f]+);|&\w+;/gi;

const resolveReference = (reference: string, digits?: string): string => {
    if (digits === undefined) return decodeEntity(reference);
    const code = Number(`0${digits}`);
    return code > 0 && code <= 0x10ffff ? String.fromCodePoint(code) : '\uFFFD';
};

/** Not `\p{Cs}`, which Babel rewrites into a pattern that also takes the character before. */
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]?|[\udc00-\udfff]/g;

const wholePairOnly = (units: string): string => (units.length === 2 ? units : '\uFFFD');

/** Matches raw text that `decodeText` would change. */
export const NEEDS_DECODING = /[&\r\x80-\xff]/;

/**
 * The text that an element's raw content, one character to a byte, stands for. Null if it is not UTF-8.
 * Two surrogate references in a row join into one character; a lone one becomes U+FFFD.
 */
export const decodeText = (raw: string): string | null => {
    let text: string;
    try {
        text = utf8toString(latin1fromString(raw));
    } catch {
        return null;
    }
    if (text.includes('&')) text = text.replace(REFERENCE, resolveReference).replace(SURROGATES, wholePairOnly);
    return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
};
