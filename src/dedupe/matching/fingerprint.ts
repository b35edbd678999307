import { foldCase } from './matchText';

const LETTER_BITS = 5;
export const FINGERPRINT_BITS = 3 * LETTER_BITS;
const MASK = (1 << FINGERPRINT_BITS) - 1;
const SPACE = 0x20;
const SKIPPED = /[\p{White_Space}\p{Default_Ignorable_Code_Point}\p{M}\p{Cs}]/u;

/** For each code point, the packed codes of its base letters, and 1 more than their width in bits (0: not met yet). */
const codes = new Uint16Array(0x110000);
const widths = new Uint8Array(0x110000);

/** The codes of those that are one UTF-16 unit and one letter. */
const plainCodes = new Uint8Array(0x10000);

const learnWidth = (codePoint: number): number => {
    let width = 1;
    for (const letter of foldCase(String.fromCodePoint(codePoint))) {
        if (SKIPPED.test(letter)) continue;
        codes[codePoint] = (codes[codePoint] << LETTER_BITS) | (1 + ((letter.codePointAt(0) as number) % 31));
        width += LETTER_BITS;
    }
    if (width === 1 + LETTER_BITS && codePoint < 0x10000) plainCodes[codePoint] = codes[codePoint];
    return (widths[codePoint] = width);
};

/**
 * A number shared by all texts that match, under either case setting, and found without building a string.
 * It packs the last three case-folded base letters, which spacing, accents and Unicode form can't change.
 * Texts that don't match may share one too. A blank text gives 0.
 */
export const fingerprint = (text: string): number => {
    // Nearly every text ends in three plain letters, and without a JIT it pays to take those in one go.
    const end = text.length;
    const last = plainCodes[text.charCodeAt(end - 1)];
    const second = plainCodes[text.charCodeAt(end - 2)];
    const beforeThose = text.charCodeAt(end - 3);
    const third = plainCodes[beforeThose === SPACE ? text.charCodeAt(end - 4) : beforeThose];
    if (last && second && third) return last | (second << LETTER_BITS) | (third << (2 * LETTER_BITS));

    let packed = 0;
    for (let bits = 0, index = end; bits < FINGERPRINT_BITS && index > 0;) {
        const codePoint = text.codePointAt(--index) as number;
        const width = widths[codePoint] || learnWidth(codePoint);
        packed |= codes[codePoint] << bits;
        bits += width - 1;
    }
    return packed & MASK;
};
