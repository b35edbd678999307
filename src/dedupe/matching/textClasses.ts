import type { TextField } from '../../types/search';
import type { Track } from '../../types/track';
import { memoize } from '../../utils/collections';
import { forEachInSteps, type Steps } from '../../utils/steps';
import type { Candidates } from './candidates';
import { foldCase, normalizeText } from './matchText';

/** Tracks whose chosen text fields match when case is ignored, in import order. */
export interface TextClass {
    tracks: Track[];
    /** For each track that differs in case from the first, how it spells the fields that differ. Null if none does. */
    otherSpellings: Map<Track, string> | null;
}

/** Sorts tracks into classes of matching text, noting the differences of case within each. */
export function* classifyByText({ tracks, fingerprints }: Candidates, fields: TextField[]): Steps<TextClass[]> {
    const classes = new Map<number | string, TextClass>();
    const normalized = memoize(normalizeText);
    const folded = memoize(foldCase);

    /** Adds the track to the class if its text matches there, and says whether it did. */
    const join = (track: Track, textClass: TextClass): boolean => {
        const leader = textClass.tracks[0];
        let spelling = '';
        for (let index = 0; index < fields.length; index++) {
            const field = fields[index];
            if (track[field] === leader[field]) continue;
            const text = normalized(track[field]);
            const leaderText = normalized(leader[field]);
            if (text === leaderText) continue;
            if (folded(text) !== folded(leaderText)) return false;
            spelling += `${index}${text}\n`;
        }
        if (spelling) (textClass.otherSpellings ??= new Map()).set(track, spelling);
        textClass.tracks.push(track);
        return true;
    };

    // A normalised text has no line break, so fields joined by one never run together.
    const keyOf = (track: Track): string => fields.map((field) => folded(normalized(track[field]))).join('\n');

    // Most duplicates match the first track with their fingerprint, and never need a key.
    yield* forEachInSteps(tracks, (track, index) => {
        const byPrint = classes.get(fingerprints[index]);
        if (byPrint && join(track, byPrint)) return;
        const name = byPrint ? keyOf(track) : fingerprints[index];
        const byKey = byPrint && classes.get(name);
        if (byKey) join(track, byKey);
        else classes.set(name, { tracks: [track], otherSpellings: null });
    });
    return [...classes.values()];
}
