import type { Track } from '../types/track';
import { caselessKey, isBlank, sameText } from './matchText';
import { isUnnamedTrack } from './standIns';

/** Why two tracks with matching tags may still be different recordings. Identical bytes settle any of them. */
export type Doubt = 'otherTrack' | 'video' | 'otherVersion' | 'unnamed' | 'titleCut';

/** How far apart the lengths of two copies of one recording can be. */
const MAX_LENGTH_GAP_MS = 10_000;

const NUMBERS = ['discNumber', 'trackNumber'] as const;

const conflict = <T>(a: T | null, b: T | null): boolean => a !== null && b !== null && a !== b;

const onSameAlbum = (a: Track, b: Track): boolean => !isBlank(a.album) && sameText(a.album, b.album);

export const doubtBetween = (a: Track, b: Track): Doubt | null => {
    const numbersDiffer = conflict(a.discNumber, b.discNumber) || conflict(a.trackNumber, b.trackNumber);
    if (numbersDiffer && onSameAlbum(a, b)) return 'otherTrack';
    if (a.video !== b.video) return 'video';
    if (conflict(a.advisory, b.advisory)) return 'otherVersion';
    if (isUnnamedTrack(a) || ((a.title !== b.title || a.album !== b.album) && isUnnamedTrack(b))) return 'unnamed';
    return a.titleMayBeCut || b.titleMayBeCut ? 'titleCut' : null;
};

const disagree = (tracks: readonly Track[], field: 'discNumber' | 'trackNumber' | 'advisory'): boolean => {
    const first = tracks.find((track) => track[field] !== null);
    return !!first && tracks.some((track) => conflict(track[field], first[field]));
};

/** The albums, by key, on which `tracks` have more than one disc or track number. */
const albumsWithSeveral = (tracks: readonly Track[], field: (typeof NUMBERS)[number]): Set<string> => {
    const numbers = new Map<string, number>();
    const albums = new Set<string>();
    for (const track of tracks) {
        const [album, number] = [caselessKey(track.album), track[field]];
        if (!album || number === null) continue;
        if (conflict(numbers.get(album) ?? null, number)) albums.add(album);
        numbers.set(album, number);
    }
    return albums;
};

/**
 * The doubts that arise among a group's other members. If they are two recordings, and the keeper's tags can't say
 * which of the two it is, then neither may go.
 */
export const doubtsAmong = (members: readonly Track[], keeper: Track): ((track: Track) => Doubt | null) => {
    const versionUnknown = keeper.advisory === null && disagree(members, 'advisory');
    const disputes = NUMBERS.filter((field) => disagree(members, field)).map((field) => {
        let albums: Set<string> | undefined;
        const isOnDisputedAlbum = (track: Track) =>
            !onSameAlbum(track, keeper) && (albums ??= albumsWithSeveral(members, field)).has(caselessKey(track.album));
        return (track: Track) => track[field] !== null && (keeper[field] === null || isOnDisputedAlbum(track));
    });
    return (track) => {
        if (disputes.some((isDisputed) => isDisputed(track))) return 'otherTrack';
        return versionUnknown && track.advisory !== null ? 'otherVersion' : null;
    };
};

/** Whether the two differ in title, in artist or by over 10 seconds, as a loose search allows. */
export const lookDifferent = (a: Track, b: Track): boolean =>
    !sameText(a.title, b.title) ||
    !sameText(a.artist, b.artist) ||
    Math.abs(a.durationMs - b.durationMs) > MAX_LENGTH_GAP_MS;

/** Equal for tracks with the same title and artist. */
export const songKey = (track: Track): string => `${caselessKey(track.title)}\n${caselessKey(track.artist)}`;

/** Whether tags alone show that the two are one recording, firmly enough to delete one for good. */
export const isSameRecording = (a: Track, b: Track): boolean =>
    !isBlank(a.title) && a.durationMs > 0 && b.durationMs > 0 && !lookDifferent(a, b) && !doubtBetween(a, b);
