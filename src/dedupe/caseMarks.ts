import type { DupeGroup, TextField } from '../types/search';
import { memoize } from '../utils/collections';
import { foldCase, tidy } from './matchText';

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

/** Splits each spelling of one text into runs, marking the letters that some other spelling writes differently. */
export const markCaseDifferences = (spellings: Iterable<string>): ((text: string) => TextRun[]) => {
    const firstSeen: string[] = [];
    const differsAt: boolean[] = [];
    for (const spelling of new Set(spellings)) {
        for (const { text, start, end } of lettersOf(tidy(spelling))) {
            for (let at = start; at < end; at++) {
                if ((firstSeen[at] ??= text) !== text) differsAt[at] = true;
            }
        }
    }
    return (spelling) => {
        const runs: TextRun[] = [];
        for (const { text, start, end } of lettersOf(tidy(spelling))) {
            const differs = differsAt.slice(start, end).includes(true);
            const last = runs.at(-1);
            if (last?.differs === differs) last.text += text;
            else runs.push({ text, differs });
        }
        return runs;
    };
};

const markers = new WeakMap<DupeGroup, (field: TextField) => (text: string) => TextRun[]>();

/** The runs of one member's `text` in a chosen `field`. A group is examined once, however many rows ask. */
export const caseRuns = (group: DupeGroup, field: TextField, text: string): TextRun[] => {
    let markerOf = markers.get(group);
    if (!markerOf) {
        markerOf = memoize((name: TextField) => markCaseDifferences(group.members.map((track) => track[name])));
        markers.set(group, markerOf);
    }
    return markerOf(field)(text);
};
