import { useCallback } from 'react';
import { musicLists, type MusicList } from '../services/lists/musicLists';
import { useCatalog } from '../store/session';
import { useInSteps } from './useInSteps';
import { useTrackLookup } from './useTracks';

/** What is to be deleted in each library on a computer. Null until that has been worked out. */
export const useMusicLists = (): MusicList[] | null => {
    const deletions = useCatalog((state) => state.musicDeletions);
    const playlists = useCatalog((state) => state.playlists);
    const trackWith = useTrackLookup();
    return useInSteps(
        useCallback(() => musicLists(deletions, playlists, trackWith), [deletions, playlists, trackWith]),
    );
};
