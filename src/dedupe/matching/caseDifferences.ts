import type { DupeGroup, TextField } from '../../types/search';
import { memoize, memoizeWeakly } from '../../utils/collections';
import { foldCase, normalizeText } from './matchText';

export interface TextRun {
    text: string;
    differs: boolean;
}

/** A letter with its accents, and where it lies in the folded text, which all spellings share. */
interface Letter {
    text: string;
    start: number;
    end: number;
}

const lettersOf = (text: string): Letter[] => {
    let end = 0;
    return (text.match(/\P{M}\p{M}*|\p{M}+/gu) ?? []).map((letter) => {
        const start = end;
        end += foldCase(letter).length;
        return { text: letter, start, end };
    });
};

/** Splits each spelling of one text into runs, flagging the letters that some other spelling writes differently. */
export const findCaseDifferences = (spellings: Iterable<string>): ((text: string) => TextRun[]) => {
    const firstSeen: string[] = [];
    const differsAt: boolean[] = [];
    for (const spelling of new Set(spellings)) {
        for (const { text, start, end } of lettersOf(normalizeText(spelling))) {
            for (let at = start; at < end; at++) {
                if ((firstSeen[at] ??= text) !== text) differsAt[at] = true;
            }
        }
    }
    return (spelling) => {
        const runs: TextRun[] = [];
        for (const { text, start, end } of lettersOf(normalizeText(spelling))) {
            const differs = differsAt.slice(start, end).includes(true);
            const last = runs.at(-1);
            if (last?.differs === differs) last.text += text;
            else runs.push({ text, differs });
        }
        return runs;
    };
};

/** How many characters stay in view on each side of a difference. */
const CONTEXT = 12;
/** A text that differs all through is cut here, long after its first difference. */
const MAX_SHOWN = 160;

/** Shortens the long stretches in which nothing differs, so that a row can show every difference. */
export const aroundDifferences = (runs: readonly TextRun[]): TextRun[] => {
    let room = MAX_SHOWN;
    return runs.flatMap(({ text, differs }, index) => {
        const letters = Array.from(text);
        const tail = index === runs.length - 1 ? 0 : CONTEXT;
        const cut = differs ? 0 : letters.length - 3 * CONTEXT;
        if (cut > 0) letters.splice(3 * CONTEXT - tail, cut, '…');
        const shown = letters.slice(0, Math.max(0, room));
        if (shown.length > 0 && index < runs.length - 1 && shown.length >= room) shown.push('…');
        room -= letters.length;
        return shown.length > 0 ? { text: shown.join(''), differs } : [];
    });
};

const differencesOf = memoizeWeakly(({ members }: DupeGroup) =>
    memoize((field: TextField) => findCaseDifferences(members.map((track) => track[field]))),
);

/** The runs of one member's `text` in a chosen `field`. A group is examined once, however many rows ask. */
export const caseRuns = (group: DupeGroup, field: TextField, text: string): TextRun[] =>
    differencesOf(group)(field)(text);
