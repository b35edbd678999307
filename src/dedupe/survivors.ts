import { MAX_TOLERANCE_SEC } from '../types/search';
import type { Track } from '../types/track';
import { appendTo } from '../utils/collections';
import { forEachInSteps, type Steps } from '../utils/steps';
import { caselessKey, isBlank } from './matchText';

const songKey = (track: Track): string => `${caselessKey(track.title)}\n${caselessKey(track.artist)}`;

/**
 * Finds what is left of a purged track's song in the library, as local or cloud tracks with its title and artist:
 * its keeper, and others of about its length. A keeper found without comparing titles may be a different song.
 */
export function* survivorFinder(tracks: readonly Track[]): Steps<(purged: Track, keeperId: string | null) => Track[]> {
    const living = new Map<string, Track[]>();
    yield* forEachInSteps(tracks, (track) => {
        if (track.status !== 'dead' && !isBlank(track.title)) appendTo(living, songKey(track), track);
    });
    return (purged, keeperId) =>
        (living.get(songKey(purged)) ?? []).filter(
            ({ id, durationMs }) =>
                id === keeperId || Math.abs(durationMs - purged.durationMs) <= MAX_TOLERANCE_SEC * 1000,
        );
}
