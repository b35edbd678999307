import { memoize } from '../../utils/collections';

const PART_END = /[()[\]{}:]| [-–—]+ /;
/** Initials such as T.N.T and AC/DC are one word, and so are It's and P!nk. A hyphen separates two. */
const WORD = /((?:(?:\p{L}{1,2}[./])+\p{L}{1,2}(?![\p{L}\p{M}])|[\p{L}\p{M}\d]+)(?:\.?['’`´*$!]+[\p{L}\p{M}]+)*)/u;

const CAPITALS = /[\p{Lu}\p{Lt}]/gu;
/** Not ß, which stays small in many a text typed in capitals. */
const SMALL_LETTER = /(?!ß)\p{Ll}/u;
const STARTS_SMALL = /^[^\p{Lu}\p{Lt}]*?\p{Ll}/u;
const LATIN = /[A-Za-z\u00c0-\u02af\u1e00-\u1eff\uff21-\uff5a]/;

const ROMAN_NUMERAL = /^x{0,3}(?:ix|iv|v?i{0,3})$/i;
/** T.N.T and AC/DC, or 4U and UB40. */
const LETTER_PAIRS = /^(?:\p{L}{1,2}[./])+\p{L}{1,2}$|^\d+[a-z]{1,2}$|^[a-z]{1,2}\d+$/iu;
const NO_VOWEL = /^[b-df-hj-np-tv-xz\d]+$/i;
/** Shortened words and noises, which lack a vowel without being initials. */
const SPOKEN = /^(?:mrs?|ms|[djns]r|[fmps]t|pts|vs|rd|sgt|ltd|blvd|mvt|mm+|hm+|shh+|[bg]rr+|pss+t|zzz+)\d*$/i;
const NUMBER_WITH_ENDING = /^\d+(?:['’`´]?s|st|nd|rd|th)$/i;
const SMALL_WORD = /^(?:an?|the|and|but|n?or|as|at|by|for|in|of|on|to)$/i;
/** These stay small wherever they follow a name: "Tide (feat. Ebb)". */
const CREDIT = /^(?:feat|ft|vs)$/i;
const BRAND = /^[ei][A-Z][a-z]{2,}$/;

/** For a word with a capital after its first letter: the signs that it was not meant. */
const SLIPS = [
    // WAter
    /\p{Lu}{2}(?!ß)\p{Ll}/u,
    // HeY and LoVe, but not McDonald or OutKast
    /(?!ß)\p{Ll}\p{Lu}(?!\p{Ll}{2})/u,
    // It'S and C'Mon, but not L'Eau or N'Dour
    /^(?![DLO].\p{Lu}\p{Ll}).*['’`´]\p{Lu}(?!\p{Ll}{3})/u,
    // P!Nk, but not A$AP
    /[*$!]\p{Lu}(?!\p{Lu})/u,
    // MR and HMM
    SPOKEN,
];

interface Word {
    /** A fixed word (initials, a number, a word without case) is judged alike wherever it stands. */
    kind: 'fixed' | 'small' | 'latin' | 'otherScript';
    capitals: number;
    hasSmall: boolean;
    startsSmall: boolean;
    /** It is miscased in any place. */
    faulty: boolean;
}

const isInitials = (text: string): boolean =>
    ROMAN_NUMERAL.test(text) || ((NO_VOWEL.test(text) || LETTER_PAIRS.test(text)) && !SPOKEN.test(text));

const readWord = (text: string): Word => {
    const capitals = text.match(CAPITALS)?.length ?? 0;
    const hasSmall = SMALL_LETTER.test(text);
    const word: Word = { kind: 'fixed', capitals, hasSmall, startsSmall: false, faulty: false };
    if (capitals === 0 && !hasSmall) return word;
    if (NUMBER_WITH_ENDING.test(text)) word.faulty = capitals > 0;
    else if (isInitials(text)) word.faulty = hasSmall;
    // The first letter of iTunes counts as a capital, so that it beats Itunes.
    else if (BRAND.test(text)) word.capitals++;
    else {
        word.kind = SMALL_WORD.test(text) ? 'small' : LATIN.test(text) ? 'latin' : 'otherScript';
        word.startsSmall = STARTS_SMALL.test(text);
        word.faulty = capitals > Number(!word.startsSmall) && SLIPS.some((slip) => slip.test(text));
    }
    return word;
};

const PHRASE_START = /[/;|–—]| ["“'‘«]$/;
const PHRASE_END = /^[^ -]|\//;
const SENTENCE_END = /[.!?] $/;
const ARTICLE = /^(?:an?|the)$/i;
const KEY = /^a (?:major|minor|flat|sharp)$/i;

/**
 * Whether a small word stays small. `pieces` holds the words of a part at its odd places, and what lies around them at
 * its even ones.
 */
const isMidPhrase = (pieces: readonly string[], at: number): boolean => {
    if (at === 1 || at === pieces.length - 2) return false;
    const before = pieces[at - 1];
    const after = pieces[at + 1];
    if (pieces[at].length === 1 && KEY.test(`${pieces[at]} ${pieces[at + 2]}`)) return false;
    if (before === ' ' && after === ' ') return true;
    // Jack-in-the-Box, but Drive-In Saturday
    if (before === '-' || after === '-') return before === after;
    // Mr. and Mrs., but feat. The Band
    if (SENTENCE_END.test(before) && ARTICLE.test(pieces[at])) return false;
    return !PHRASE_START.test(before) && !PHRASE_END.test(after);
};

const isCredit = (pieces: readonly string[], at: number): boolean => pieces[at + 1] === '. ' && CREDIT.test(pieces[at]);

/**
 * Makes a function that says how well a normalised text follows English title case. Each miscased word costs one point,
 * and capitals add less than one in all, so they only break a tie.
 */
export const createTitleCaseScore = (): ((text: string) => number) => {
    const wordOf = memoize(readWord);
    return (text) => {
        let miscased = 0;
        let capitals = 0;
        let textHasSmall = false;
        let pastFirstWord = false;
        const parts = text.split(PART_END);
        for (let index = 0; index < parts.length; index++) {
            const pieces = parts[index].split(WORD);
            let partCapitals = 0;
            let partHasSmall = false;
            let miscasedIfAllCapitals = 0;
            for (let at = 1; at < pieces.length; at += 2) {
                const word = wordOf(pieces[at]);
                const startsEitherWay = word.kind === 'otherScript' && pastFirstWord;
                const staysSmall =
                    word.kind === 'small' ? isMidPhrase(pieces, at) : pastFirstWord && isCredit(pieces, at);
                const isMiscased = staysSmall
                    ? word.capitals > 0
                    : word.faulty || (word.startsSmall && !startsEitherWay);
                if (isMiscased) miscased++;
                else if (word.kind !== 'fixed') miscasedIfAllCapitals++;
                if (!startsEitherWay) capitals += word.capitals;
                partCapitals += word.capitals;
                partHasSmall ||= word.hasSmall;
                pastFirstWord ||= word.hasSmall || word.capitals > 0;
            }
            // Two capitals on their own are more likely EP or UK than a word.
            if (!partHasSmall && partCapitals > 2) miscased += miscasedIfAllCapitals;
            textHasSmall ||= partHasSmall;
        }
        return (textHasSmall ? capitals / (capitals + 1) : 0) - miscased;
    };
};
