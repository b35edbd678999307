import { useMemo } from 'react';
import { createJudge, type Judge } from '../dedupe/judging/verdicts';
import { useCatalog } from '../store/session';
import type { Search } from '../types/search';

/** The verdicts on a search's groups, as the confirm, the exports and the purge would reach them now. */
export const useJudge = ({
    picks,
    preferredIds,
    rules,
    criteria,
    keptIds,
    waivers,
    unskippedSetIds,
}: Search): Judge => {
    const tracks = useCatalog((state) => state.tracks);
    const playlists = useCatalog((state) => state.playlists);
    const intentionalSets = useCatalog((state) => state.intentionalSets);
    const unreachableRootIds = useCatalog((state) => state.unreachableRootIds);
    // The case setting is not among these, so verdicts last through the switch.
    return useMemo(
        () =>
            createJudge(
                { picks, preferredIds, rules, criteria, keptIds, waivers, unskippedSetIds },
                { tracks, playlists, intentionalSets, unreachableRootIds },
            ),
        [
            picks,
            preferredIds,
            rules,
            criteria,
            keptIds,
            waivers,
            unskippedSetIds,
            tracks,
            playlists,
            intentionalSets,
            unreachableRootIds,
        ],
    );
};
