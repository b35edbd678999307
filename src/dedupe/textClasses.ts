import type { TextField } from '../types/search';
import type { Track } from '../types/track';
import { memoize } from '../utils/collections';
import { forEachInSteps, type Steps } from '../utils/steps';
import type { Candidates } from './candidates';
import { foldCase, tidy } from './matchText';

/** Tracks whose chosen text fields match when case is ignored, in import order. */
export interface TextClass {
    tracks: Track[];
    /** For each track that differs in case from the first, how it spells the fields that differ. Null if none does. */
    otherSpellings: Map<Track, string> | null;
}

/** Sorts tracks into classes of matching text, noting the differences of case within each. */
export function* classifyByText({ tracks, prints }: Candidates, fields: TextField[]): Steps<TextClass[]> {
    const classes: TextClass[] = [];
    const classOf = memoize<number | string, TextClass>(() => {
        classes.push({ tracks: [], otherSpellings: null });
        return classes[classes.length - 1];
    });

    const tidied = memoize(tidy);
    const folded = memoize(foldCase);

    const join = (track: Track, textClass: TextClass): boolean => {
        const leader = textClass.tracks[0] ?? track;
        let spelling = '';
        for (let index = 0; leader !== track && index < fields.length; index++) {
            const field = fields[index];
            if (track[field] === leader[field]) continue;
            const text = tidied(track[field]);
            const leaderText = tidied(leader[field]);
            if (text === leaderText) continue;
            if (folded(text) !== folded(leaderText)) return false;
            spelling += `${index}${text}\n`;
        }
        if (spelling) (textClass.otherSpellings ??= new Map()).set(track, spelling);
        textClass.tracks.push(track);
        return true;
    };

    // A tidy text has no line break, so fields joined by one never run together.
    const keyOf = (track: Track): string => fields.map((field) => folded(tidied(track[field]))).join('\n');

    // Most duplicates have the very same tags as the first track with their print, and never need a key.
    yield* forEachInSteps(tracks, (track, index) => {
        if (!join(track, classOf(prints[index]))) join(track, classOf(keyOf(track)));
    });
    return classes;
}
