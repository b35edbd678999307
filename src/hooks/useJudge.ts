import { useMemo } from 'react';
import type { Judge } from '../dedupe/verdicts';
import { judgeFor } from '../services/searching';
import { useCatalog } from '../store/session';
import type { Search } from '../types/search';

/** The verdicts on a search's groups, as the confirm, the exports and the purge would reach them now. */
export const useJudge = (search: Search): Judge => {
    const playlists = useCatalog((state) => state.playlists);
    const intentionalSets = useCatalog((state) => state.intentionalSets);
    const unreachableRootIds = useCatalog((state) => state.unreachableRootIds);
    return useMemo(
        () => judgeFor(search, { playlists, intentionalSets, unreachableRootIds }),
        [search, playlists, intentionalSets, unreachableRootIds],
    );
};
