import { useMemo } from 'react';
import { useCatalog } from '../store/session';
import type { Track } from '../types/track';
import { memoizeWeakly } from '../utils/collections';

/** Indexes the library when it is first asked, and once for each change however many screens ask. */
const lookupIn = memoizeWeakly((tracks: readonly Track[]) => {
    let byId: Map<string, Track> | undefined;
    return (id: string): Track | undefined => {
        if (!byId) {
            byId = new Map();
            for (let index = 0; index < tracks.length; index++) byId.set(tracks[index].id, tracks[index]);
        }
        return byId.get(id);
    };
});

/** Finds a track by id. It is a new function whenever the library changes. */
export const useTrackLookup = (): ((id: string) => Track | undefined) => useCatalog(({ tracks }) => lookupIn(tracks));

export const useTrack = (id: string): Track | undefined => useTrackLookup()(id);

/** Those of the tracks that are in the library. */
export const useTracks = (ids: readonly string[] | undefined): Track[] => {
    const trackWith = useTrackLookup();
    return useMemo(() => ids?.flatMap((id) => trackWith(id) ?? []) ?? [], [ids, trackWith]);
};
