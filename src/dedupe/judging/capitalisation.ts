import type { Criterion, TextField } from '../../types/search';
import type { Track } from '../../types/track';
import { memoize, memoizeWeakly } from '../../utils/collections';
import { normalizeText } from '../matching/matchText';
import { createTitleCaseScore } from './titleCase';

type Rank = (track: Track, members: readonly Track[]) => number;

/** How many of the tracks have each spelling of a field. A blank is not a spelling. */
const countSpellings = (tracks: readonly Track[], field: TextField): Map<string, number> => {
    const counts = new Map<string, number>();
    // An album's tracks mostly lie together, so each run of one text is counted at once.
    for (let start = 0, end = 0; start < tracks.length; start = end) {
        const text = tracks[start][field];
        while (end < tracks.length && tracks[end][field] === text) end++;
        counts.set(text, (counts.get(text) ?? 0) + end - start);
    }
    counts.forEach((count, text) => {
        const spelling = normalizeText(text);
        if (spelling !== text) counts.set(spelling, (counts.get(spelling) ?? 0) + count);
    });
    counts.delete('');
    return counts;
};

const spellingsIn = memoizeWeakly((library: readonly Track[]) =>
    memoize((field: TextField) => countSpellings(library, field)),
);

const spellAlike = (members: readonly Track[], field: TextField): boolean => {
    const first = members[0][field];
    for (let index = 1; index < members.length; index++) {
        const text = members[index][field];
        if (text !== first && normalizeText(text) !== normalizeText(first)) return false;
    }
    return true;
};

/** Remembers the answer for the latest group, whose members are ranked one after another. */
const perGroup = <T>(compute: (members: readonly Track[]) => T): ((members: readonly Track[]) => T) => {
    let latest: readonly Track[] | undefined;
    let answer: T;
    return (members) => {
        if (members !== latest) answer = compute((latest = members));
        return answer;
    };
};

/**
 * What Best capitalisation ranks by, in order; the highest value wins. The rest of the library knows that it is "ABBA",
 * so for an artist or an album its commonest spelling comes before title case.
 */
export const capitalisationRanks = (criteria: readonly Criterion[], library: readonly Track[]): Rank[] => {
    const titleCaseScore = createTitleCaseScore();
    const scoreOf = memoize((text: string) => {
        const spelling = normalizeText(text);
        return spelling === '' ? -Infinity : titleCaseScore(spelling);
    });
    return (['artist', 'album', 'title'] as const)
        .filter((field) => criteria.includes(field))
        .flatMap((field) => {
            const isAlike = perGroup((members) => spellAlike(members, field));
            const spellingsInGroup = perGroup((members) => countSpellings(members, field));
            const usesElsewhere: Rank = (track, members) => {
                if (isAlike(members)) return 0;
                const spelling = normalizeText(track[field]);
                return (
                    (spellingsIn(library)(field).get(spelling) ?? 0) - (spellingsInGroup(members).get(spelling) ?? 0)
                );
            };
            const titleCase: Rank = (track, members) => (isAlike(members) ? 0 : scoreOf(track[field]));
            return field === 'title' ? [titleCase] : [usesElsewhere, titleCase];
        });
};

/** Makes a function that says whether Best capitalisation prefers one member of a group to another. */
export const spellingComparer = (criteria: readonly Criterion[], library: readonly Track[]) => {
    const ranks = capitalisationRanks(criteria, library);
    return (track: Track, other: Track, members: readonly Track[]): boolean => {
        for (let index = 0; index < ranks.length; index++) {
            const mine = ranks[index](track, members);
            const theirs = ranks[index](other, members);
            if (mine !== theirs) return mine > theirs;
        }
        return false;
    };
};
