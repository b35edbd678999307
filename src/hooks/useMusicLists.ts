import { useCallback } from 'react';
import { musicLists, type MusicList } from '../dedupe/purging/pendingLists';
import { useCatalog } from '../store/session';
import { useInSteps } from './useInSteps';
import { useTrackLookup } from './useTracks';

/** What is to be deleted in each library on a computer. Null until that has been worked out. */
export const useMusicLists = (): MusicList[] | null => {
    const musicDeletions = useCatalog((state) => state.musicDeletions);
    const playlists = useCatalog((state) => state.playlists);
    const trackWith = useTrackLookup();
    return useInSteps(
        useCallback(() => musicLists({ musicDeletions, playlists }, trackWith), [musicDeletions, playlists, trackWith]),
    );
};
