import { shallow } from 'zustand/vanilla/shallow';
import { MATCHED_FIELDS, queuedIn, staysListed, type Listed } from '../../dedupe/purging/pendingLists';
import { RECORDING_TAGS } from '../../types/recordingTags';
import type { Change } from '../../types/storage';
import type { Track } from '../../types/track';
import { idOf } from '../../utils/ids';
import type { Catalog } from './catalog';

/** What a purge goes by when it gives one track up for another. Damage and loss are left to `updateReferences`. */
const EVIDENCE: (keyof Track)[] = [
    ...MATCHED_FIELDS,
    ...RECORDING_TAGS.map(({ name }) => name),
    'onComputer',
    'libraryId',
    'ownership',
    'stars',
    'loved',
    'musicPlaylistIds',
    'sizeBytes',
    'filePath',
    'readByFormat',
];

/**
 * The way to store records that were read anew. If a track on a list to delete, or its keeper, has changed so that the
 * one no longer stands for the other, the track leaves the list in the same transaction.
 */
export const refreshOf = (catalog: Catalog, tracks: readonly Track[]): Change => {
    const changed = new Map<string, Track>();
    for (const track of tracks) {
        const known = catalog.get('tracks', track.id);
        if (known && EVIDENCE.some((field) => !shallow(known[field], track[field]))) changed.set(track.id, track);
    }
    if (changed.size === 0) return { put: { tracks } };

    const mustLeave = ({ track, waivedDoubt }: Listed, keeperId: string): boolean => {
        if (!changed.has(track.id) && !changed.has(keeperId)) return false;
        const keeper = catalog.get('tracks', keeperId);
        if (!keeper) return true;
        return !staysListed(
            { track, keeper, waivedDoubt },
            { track: changed.get(track.id) ?? track, keeper: changed.get(keeperId) ?? keeper, waivedDoubt },
        );
    };
    const playlists = catalog.all('playlists').flatMap((playlist) => {
        if (playlist.kind !== 'cloudPurge') return [];
        const trackIds = catalog
            .tracksOf(playlist.trackIds)
            .filter((track) => !mustLeave(queuedIn(playlist, track), playlist.keeperIds[track.id]))
            .map(idOf);
        if (trackIds.length === playlist.trackIds.length) return [];
        const keeperIds = Object.fromEntries(trackIds.map((id) => [id, playlist.keeperIds[id]]));
        return { ...playlist, trackIds, keeperIds };
    });
    const leaving = catalog.all('musicDeletions').filter((deletion) => mustLeave(deletion, deletion.keeperId));
    return { put: { tracks, playlists }, delete: { musicDeletions: leaving.map(idOf) } };
};
