import { useCallback } from 'react';
import { searchLibrary, underSetting } from '../dedupe/matching/findMatches';
import { prepareTextSearch } from '../dedupe/views/textSearch';
import { useCatalog } from '../store/session';
import type { Matches, SearchOptions } from '../types/search';
import { useInSteps } from './useInSteps';

/**
 * The work that can wait until the first rows are drawn. It readies the text box, and then tries the search without
 * Album. Gives that search, if it finds more copies.
 */
export const useLookAhead = (
    { criteria, toleranceSec, skipIntentional, caseSensitive }: SearchOptions,
    matches: Matches,
): { options: SearchOptions; gain: number } | null => {
    const tracks = useCatalog((state) => state.tracks);
    const intentionalSets = useCatalog((state) => state.intentionalSets);
    const start = useCallback(() => {
        function* lookAhead() {
            yield* prepareTextSearch(matches);
            if (!criteria.includes('album') || criteria.length === 1) return null;
            const options = { criteria: criteria.filter((name) => name !== 'album'), toleranceSec, skipIntentional };
            return { options, beside: matches, found: yield* searchLibrary({ tracks, intentionalSets }, options) };
        }
        return lookAhead();
    }, [criteria, toleranceSec, skipIntentional, matches, tracks, intentionalSets]);
    const wider = useInSteps(start, { afterPaint: true });
    if (wider?.beside !== matches) return null;
    const gain =
        underSetting(wider.found, caseSensitive).extraCopies - underSetting(matches, caseSensitive).extraCopies;
    return gain > 0 ? { options: { ...wider.options, caseSensitive }, gain } : null;
};
