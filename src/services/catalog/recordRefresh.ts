import { shallow } from 'zustand/vanilla/shallow';
import { queuedIn, staysListed, type Listed } from '../../dedupe/purging/pendingLists';
import type { Change } from '../../types/storage';
import type { Track } from '../../types/track';
import { idOf } from '../../utils/ids';
import type { Catalog } from './catalog';

/** These change at nearly every reading, and no list rests on them. Any other field may bear on one. */
const ROUTINE_FIELDS: ReadonlySet<string> = new Set<keyof Track>(['exportedAt', 'playCount', 'lastCheckedAt']);

const differInEvidence = (a: Track, b: Track): boolean =>
    (Object.keys(a) as (keyof Track)[]).some(
        (field) => a[field] !== b[field] && !ROUTINE_FIELDS.has(field) && !shallow(a[field], b[field]),
    );

/**
 * The way to store records that were read anew. If a track on a list to delete, or its keeper, has changed so that the
 * one no longer stands for the other, the track leaves the list in the same transaction.
 */
export const refreshOf = (catalog: Catalog, tracks: readonly Track[]): Change => {
    const changed = new Map<string, Track>();
    for (const track of tracks) {
        const known = catalog.get('tracks', track.id);
        if (known && differInEvidence(known, track)) changed.set(track.id, track);
    }
    if (changed.size === 0) return { put: { tracks } };

    const isTouched = (id: string, keeperId: string): boolean => changed.has(id) || changed.has(keeperId);
    const mustLeave = ({ track, waivedDoubt }: Listed, keeperId: string): boolean => {
        const keeper = catalog.get('tracks', keeperId);
        if (!keeper) return true;
        return !staysListed(
            { track, keeper, waivedDoubt },
            { track: changed.get(track.id) ?? track, keeper: changed.get(keeperId) ?? keeper, waivedDoubt },
        );
    };
    const playlists = catalog.all('playlists').flatMap((playlist) => {
        if (playlist.kind !== 'cloudPurge') return [];
        const trackIds = playlist.trackIds.filter((id) => {
            const keeperId = playlist.keeperIds[id];
            if (!isTouched(id, keeperId)) return true;
            const track = catalog.get('tracks', id);
            return !!track && !mustLeave(queuedIn(playlist, track), keeperId);
        });
        if (trackIds.length === playlist.trackIds.length) return [];
        const keeperIds = Object.fromEntries(trackIds.map((id) => [id, playlist.keeperIds[id]]));
        return { ...playlist, trackIds, keeperIds };
    });
    const leaving = catalog
        .all('musicDeletions')
        .filter((deletion) => isTouched(deletion.id, deletion.keeperId) && mustLeave(deletion, deletion.keeperId));
    return { put: { tracks, playlists }, delete: { musicDeletions: leaving.map(idOf) } };
};
