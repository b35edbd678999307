import { MAX_TOLERANCE_SEC } from '../types/search';
import type { Track } from '../types/track';
import { appendTo } from '../utils/collections';
import { forEachInSteps, type Steps } from '../utils/steps';
import { caselessKey, isBlank } from './matchText';

const songKey = (track: Track): string => `${caselessKey(track.title)}\n${caselessKey(track.artist)}`;

/**
 * Tells whether a purged track's song is still in the library, as a local or cloud track with its title and artist:
 * its keeper, or another of about its length. A keeper found without comparing titles may be a different song.
 */
export function* survivorFinder(tracks: readonly Track[]): Steps<(purged: Track, keeperId: string | null) => boolean> {
    const living = new Map<string, Track[]>();
    yield* forEachInSteps(tracks, (track) => {
        if (track.status !== 'dead' && !isBlank(track.title)) appendTo(living, songKey(track), track);
    });
    return (purged, keeperId) =>
        (living.get(songKey(purged)) ?? []).some(
            ({ id, durationMs }) =>
                id === keeperId || Math.abs(durationMs - purged.durationMs) <= MAX_TOLERANCE_SEC * 1000,
        );
}
