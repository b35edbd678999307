import type { Criterion, TextField } from '../../types/search';
import type { Track } from '../../types/track';
import { memoize, memoizeWeakly } from '../../utils/collections';
import { normalizeText } from '../matching/matchText';

/** It starts with a capital and has a small letter. Not ß, which stays small in many a text typed in capitals. */
const CAPITALISED = /^\P{L}*[\p{Lu}\p{Lt}].*(?!ß)\p{Ll}/u;

const capitalisedWords = (text: string): number =>
    normalizeText(text)
        .split(' ')
        .filter((word) => CAPITALISED.test(word)).length;

/** How many of the tracks have each spelling of a field. */
const spellingsIn = memoizeWeakly((tracks: readonly Track[]) =>
    memoize((field: TextField) => {
        const asTyped = new Map<string, { count: number }>();
        for (let index = 0; index < tracks.length; index++) {
            const seen = asTyped.get(tracks[index][field]);
            if (seen) seen.count++;
            else asTyped.set(tracks[index][field], { count: 1 });
        }
        const counts = new Map<string, number>();
        asTyped.forEach(({ count }, text) => {
            const spelling = normalizeText(text);
            counts.set(spelling, (counts.get(spelling) ?? 0) + count);
        });
        return counts;
    }),
);

/**
 * What Best capitalisation ranks by, in order. The rest of the library knows that it is "AC/DC", so for an artist or an
 * album its commonest spelling comes before the count of capitalised words.
 */
export const capitalisationRanks = (criteria: readonly Criterion[], library: readonly Track[]) => {
    const wordsIn = memoize(capitalisedWords);
    return (['artist', 'album', 'title'] as const)
        .filter((field) => criteria.includes(field))
        .flatMap((field) => {
            const words = (track: Track): number => wordsIn(track[field]);
            const usesElsewhere = (track: Track, members: readonly Track[]): number => {
                const [inGroup, spelling] = [spellingsIn(members)(field), normalizeText(track[field])];
                if (inGroup.size === 1) return 0;
                return (spellingsIn(library)(field).get(spelling) ?? 0) - (inGroup.get(spelling) ?? 0);
            };
            return field === 'title' ? [words] : [usesElsewhere, words];
        });
};
