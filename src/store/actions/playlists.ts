import { NEVER_CHANGED } from '../../content/purgeWording';
import { shownTitle } from '../../dedupe/trackKinds';
import { playlistNameProblem, type PlaylistItem } from '../../services/editing/playlists';
import type { Playlist } from '../../types/records';
import type { Track } from '../../types/track';
import { pluralize } from '../../utils/wording';
import { ask, askName, inform } from '../dialogs';
import { closeIfOpen } from '../router';
import { showToast } from '../toast';
import { action, operate } from './running';

export const addToNewPlaylist = action(async ({ catalog, commands }, ids: readonly string[], onAdded: () => void) => {
    const problemWith = (name: string) => playlistNameProblem(catalog, name);
    const name = await askName({ title: 'New playlist', initial: '', problemWith });
    if (name === null) return;
    showToast(`${pluralize(await commands.createPlaylist(name, ids), 'track')} added to the new playlist`);
    onAdded();
});

export const renameOnePlaylist = action(async ({ catalog, commands }, { id, name: initial }: Playlist) => {
    const problemWith = (name: string) => playlistNameProblem(catalog, name, id);
    const name = await askName({ title: 'Rename playlist', initial, problemWith });
    if (name !== null) await commands.renamePlaylist(id, name);
});

const undoRemoval = action(({ commands }, id: string, item: PlaylistItem) => commands.returnToPlaylist(id, item));

export const removeTrackFrom = action(
    async ({ commands }, { id, keeperIds }: Playlist, position: number, track: Track) => {
        const item = { position, trackId: track.id, keeperId: keeperIds[track.id] };
        await commands.removeFromPlaylist(id, item);
        showToast(`Removed "${shownTitle(track)}"`, () => undoRemoval(id, item));
    },
);

export const deleteOnePlaylist = action(async ({ catalog, commands }, { id, name, kind, trackIds }: Playlist) => {
    const message =
        kind === 'user'
            ? 'Its tracks stay in the library.'
            : `This also removes its ${pluralize(trackIds.length, 'cloud track')} from this app. ${NEVER_CHANGED}`;
    if (!(await ask({ icon: 'trash-outline', title: `Delete "${name}"?`, message, action: 'Delete' }))) return;

    if (kind === 'user') await commands.deleteUserPlaylist(id);
    const result = kind === 'cloudPurge' ? await operate(() => commands.deleteCloudPlaylist(id)) : null;
    if (result?.state === 'done') {
        const { removed, spared } = result.tally;
        const title = `${pluralize(removed, 'cloud track')} removed`;
        if (spared === 0) showToast(title);
        else
            inform(
                title,
                `${pluralize(spared, 'track stays', 'tracks stay')}: the keeper's file is missing or damaged.`,
            );
    }
    if (!catalog.get('playlists', id)) closeIfOpen('Playlist');
});
