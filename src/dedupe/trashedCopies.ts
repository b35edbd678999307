import type { TrashEntry } from '../types/records';
import type { Track } from '../types/track';
import { appendTo } from '../utils/collections';
import { isSameRecording, songKey } from './doubts';

/** Tells whether the trash holds an undamaged copy of a track's recording. It indexes the trash when first asked. */
export const trashedCopyFinder = (trash: readonly TrashEntry[]): ((track: Track) => boolean) => {
    let bySong: Map<string, TrashEntry[]> | undefined;
    return (track) => {
        if (!bySong) {
            bySong = new Map();
            for (const entry of trash) if (!entry.track.damaged) appendTo(bySong, songKey(entry.track), entry);
        }
        // Files without tags are only ever purged for an identical keeper.
        const isCopy = (entry: TrashEntry) =>
            isSameRecording(entry.track, track) ||
            (entry.keeperId === track.id && entry.track.sizeBytes === track.sizeBytes);
        return bySong.get(songKey(track))?.some(isCopy) ?? false;
    };
};
