const SPACE_RUN = /\p{White_Space}+/gu;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const VISIBLE = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}]/u;
const NOT_NORMAL_ASCII = /[^ -~]|^ | $| {2}/;
const NOT_ASCII = /[^ -~]/;
/** Final sigma, a Greek letter with accents, and an i with marks, one of which may be the dot of İ. */
const CASE_LEFTOVER = /[α-ϳi][\u0300-\u036f]+|ς/g;

/** The text that is compared when case is respected: without invisible characters, trimmed, single-spaced and in NFC. */
export const normalizeText = (text: string): string =>
    NOT_NORMAL_ASCII.test(text)
        ? text.replace(INVISIBLE, '').replace(SPACE_RUN, ' ').replace(/^ | $/g, '').normalize('NFC')
        : text;

export const isBlank = (text: string): boolean => !VISIBLE.test(text);

const dropLeftover = (letter: string): string => {
    if (letter[0] === 'i') return letter.replace(/\u0307/g, '');
    return letter[0] === 'ς' ? 'σ' : letter[0];
};

/**
 * One spelling for all the case forms of a normalised text, the same in every locale. It is a key, not for display.
 * Going through upper case joins ß with ss and ı with i; lower case goes first because ẞ is already a capital.
 */
export const foldCase = (text: string): string => {
    if (!NOT_ASCII.test(text)) return text.toLowerCase();
    return text.normalize('NFD').toLowerCase().toUpperCase().toLowerCase().replace(CASE_LEFTOVER, dropLeftover);
};

/** The text that is compared when case is ignored. */
export const caselessKey = (text: string): string =>
    NOT_NORMAL_ASCII.test(text) ? foldCase(normalizeText(text)) : text.toLowerCase();

/** For sorting and for the text box, which take É for E. A folded text is decomposed, so its accents are separate. */
export const accentlessKey = (text: string): string => caselessKey(text).replace(/[\u0300-\u036f]/g, '');

export const sameText = (a: string, b: string): boolean => a === b || caselessKey(a) === caselessKey(b);
