import { normalizeText } from '../../dedupe/matching/matchText';
import { MAX_PLAYLIST_NAME, type Playlist } from '../../types/records';
import { newId } from '../../utils/ids';
import type { Catalog } from '../catalog/catalog';
import type { LibraryContext } from '../catalog/libraryContext';

/** A track's place in a playlist. A track can be in one twice, so both its position and its id are given. */
export interface PlaylistItem {
    position: number;
    trackId: string;
    /** In a cloud purge playlist. */
    keeperId?: string;
}

/** What is wrong with `name` for a new playlist, or for the one with `ownId`. Null if nothing is. */
export const playlistNameProblem = (catalog: Catalog, name: string, ownId?: string): string | null => {
    const wanted = normalizeText(name);
    if (!wanted) return 'Enter a name.';
    if (Array.from(wanted).length > MAX_PLAYLIST_NAME) return `Use at most ${MAX_PLAYLIST_NAME} characters.`;
    const taken = catalog.all('playlists').some((other) => other.name === storedName(name) && other.id !== ownId);
    return taken ? 'Another playlist has this name.' : null;
};

/** Invisible characters stay, since some hold an emoji together. */
const storedName = (name: string): string => name.replace(/\s+/g, ' ').trim().normalize('NFC');

const checkedName = (catalog: Catalog, name: string, ownId?: string): string => {
    const problem = playlistNameProblem(catalog, name, ownId);
    if (problem) throw new Error(problem);
    return storedName(name);
};

export const newPlaylist = (name: string, trackIds: readonly string[]): Playlist => ({
    id: newId(),
    name,
    trackIds,
    kind: 'user',
    createdAt: new Date().toISOString(),
    keeperIds: {},
    waivedDoubts: {},
    unskippedSetIds: [],
});

const edit = (catalog: Catalog, id: string, fields: (playlist: Playlist) => Partial<Playlist>): Promise<void> =>
    catalog.commit(() => {
        const playlist = catalog.get('playlists', id);
        return { put: { playlists: playlist ? [{ ...playlist, ...fields(playlist) }] : [] } };
    });

/** Gives the number of tracks that it holds. */
export const createPlaylist = async (
    { catalog }: LibraryContext,
    name: string,
    ids: readonly string[],
): Promise<number> => {
    const present = ids.filter((id) => catalog.get('tracks', id));
    await catalog.commit(() => ({ put: { playlists: [newPlaylist(checkedName(catalog, name), present)] } }));
    return present.length;
};

export const renamePlaylist = ({ catalog }: LibraryContext, id: string, name: string): Promise<void> =>
    edit(catalog, id, () => ({ name: checkedName(catalog, name, id) }));

export const removeFromPlaylist = (
    { catalog }: LibraryContext,
    id: string,
    { position, trackId }: PlaylistItem,
): Promise<void> =>
    edit(catalog, id, (playlist) => {
        const trackIds = playlist.trackIds.filter((other, index) => index !== position || other !== trackId);
        const keeperIds = { ...playlist.keeperIds };
        if (trackIds.length < playlist.trackIds.length) delete keeperIds[trackId];
        return { trackIds, keeperIds };
    });

/** Undoes `removeFromPlaylist`. */
export const returnToPlaylist = (
    { catalog }: LibraryContext,
    id: string,
    { position, trackId, keeperId }: PlaylistItem,
) =>
    edit(catalog, id, ({ trackIds, keeperIds }) =>
        catalog.get('tracks', trackId) && !keeperIds[trackId]
            ? {
                  trackIds: trackIds.slice(0, position).concat(trackId, trackIds.slice(position)),
                  keeperIds: keeperId ? { ...keeperIds, [trackId]: keeperId } : keeperIds,
              }
            : {},
    );

export const deleteUserPlaylist = ({ catalog }: LibraryContext, id: string): Promise<void> =>
    catalog.commit(() => ({ delete: { playlists: [id] } }));
