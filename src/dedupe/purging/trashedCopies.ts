import type { TrashEntry } from '../../types/records';
import type { Track } from '../../types/track';
import { appendTo } from '../../utils/collections';
import { mismatchBetween, songKey } from './sureMatch';

const KEEP_MS = 30 * 24 * 60 * 60 * 1000;

export const expiryOf = (entry: TrashEntry): number => Date.parse(entry.trashedAt) + KEEP_MS;

/**
 * Tells whether the trash holds an undamaged copy of a track: one that was purged for it, or a sure match. It indexes
 * the trash when first asked.
 */
export const trashedCopyFinder = (trash: readonly TrashEntry[]): ((track: Track) => boolean) => {
    const keeperIds = new Set<string | null>();
    let bySong: Map<string, Track[]> | undefined;
    return (track) => {
        if (!bySong) {
            bySong = new Map();
            for (const entry of trash.filter((one) => !one.track.damaged)) {
                keeperIds.add(entry.keeperId);
                appendTo(bySong, songKey(entry.track), entry.track);
            }
        }
        return keeperIds.has(track.id) || !!bySong.get(songKey(track))?.some((copy) => !mismatchBetween(track, copy));
    };
};
