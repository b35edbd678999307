import { tidy } from '../dedupe/matchText';
import { MAX_PLAYLIST_NAME, type Playlist } from '../types/records';
import { newId } from '../utils/ids';
import type { Catalog } from './catalog';

/** What is wrong with `name` for a new playlist, or for the one with `ownId`. Null if nothing is. */
export const playlistNameProblem = (catalog: Catalog, name: string, ownId?: string): string | null => {
    const wanted = tidy(name);
    if (!wanted) return 'Enter a name.';
    if (Array.from(wanted).length > MAX_PLAYLIST_NAME) return `Use at most ${MAX_PLAYLIST_NAME} characters.`;
    const taken = catalog.all('playlists').some((other) => other.name === wanted && other.id !== ownId);
    return taken ? 'Another playlist has this name.' : null;
};

const checkedName = (catalog: Catalog, name: string, ownId?: string): string => {
    const problem = playlistNameProblem(catalog, name, ownId);
    if (problem) throw new Error(problem);
    return tidy(name);
};

export const newPlaylist = (name: string, trackIds: readonly string[]): Playlist => ({
    id: newId(),
    name,
    trackIds,
    kind: 'user',
    createdAt: new Date().toISOString(),
    keeperIds: {},
    waivedSetIds: [],
});

const edit = (catalog: Catalog, id: string, fields: (playlist: Playlist) => Partial<Playlist>): Promise<void> =>
    catalog.commit(() => {
        const playlist = catalog.get('playlists', id);
        return { put: { playlists: playlist ? [{ ...playlist, ...fields(playlist) }] : [] } };
    });

export const createPlaylist = (catalog: Catalog, name: string, trackIds: readonly string[]): Promise<void> =>
    catalog.commit(() => {
        const present = trackIds.filter((id) => catalog.get('tracks', id));
        return { put: { playlists: [newPlaylist(checkedName(catalog, name), present)] } };
    });

export const renamePlaylist = (catalog: Catalog, id: string, name: string): Promise<void> =>
    edit(catalog, id, () => ({ name: checkedName(catalog, name, id) }));

/** A track can be in a playlist twice, so both its place and its id are given. */
export const removeFromPlaylist = (catalog: Catalog, id: string, position: number, trackId: string): Promise<void> =>
    edit(catalog, id, (playlist) => {
        const trackIds = playlist.trackIds.filter((other, index) => index !== position || other !== trackId);
        const keeperIds = { ...playlist.keeperIds };
        if (trackIds.length < playlist.trackIds.length) delete keeperIds[trackId];
        return { trackIds, keeperIds };
    });

export const deleteUserPlaylist = (catalog: Catalog, id: string): Promise<void> =>
    catalog.commit(() => ({ delete: { playlists: [id] } }));
