import type { IntentionalSet, Playlist } from '../types/records';
import { memoizeWeakly } from '../utils/collections';

/** The tracks that an intentional set protects. */
export const markedIds = (sets: readonly IntentionalSet[], unskippedSetIds: readonly string[] = []): Set<string> => {
    const unskipped = new Set(unskippedSetIds);
    return new Set(sets.flatMap((set) => (unskipped.has(set.id) ? [] : set.trackIds)));
};

/** The tracks that are in a cloud purge playlist. */
export const queuedIds = memoizeWeakly(
    (playlists: readonly Playlist[]): ReadonlySet<string> =>
        new Set(playlists.flatMap(({ kind, trackIds }) => (kind === 'cloudPurge' ? trackIds : []))),
);
