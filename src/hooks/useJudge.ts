import { useMemo } from 'react';
import type { Judge } from '../dedupe/verdicts';
import { judgeFor } from '../services/searching';
import { useCatalog } from '../store/session';
import type { Search } from '../types/search';

/** The verdicts on a search's groups, as the confirm, the exports and the purge would reach them now. */
export const useJudge = ({ picks, rules, criteria, keptIds, overrides, waivedSetIds }: Search): Judge => {
    const playlists = useCatalog((state) => state.playlists);
    const intentionalSets = useCatalog((state) => state.intentionalSets);
    const unreachableRootIds = useCatalog((state) => state.unreachableRootIds);
    // The case setting is not among these, so verdicts last through the switch.
    return useMemo(
        () =>
            judgeFor(
                { picks, rules, criteria, keptIds, overrides, waivedSetIds },
                { playlists, intentionalSets, unreachableRootIds },
            ),
        [picks, rules, criteria, keptIds, overrides, waivedSetIds, playlists, intentionalSets, unreachableRootIds],
    );
};
