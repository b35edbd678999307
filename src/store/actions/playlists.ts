import {
    addedLine,
    cloudRemovedLine,
    deletePlaylistQuestion,
    NAMING_TITLES,
    removedLine,
    sparedLine,
} from '../../content/playlistWording';
import { playlistNameProblem, type PlaylistItem } from '../../services/editing/playlists';
import type { Playlist } from '../../types/records';
import type { Track } from '../../types/track';
import { ask, askName, inform } from '../dialogs';
import { closeIfOpen } from '../router';
import { showToast } from '../toast';
import { action, operate } from './running';

export const addToNewPlaylist = action(async ({ catalog, commands }, ids: readonly string[], onAdded: () => void) => {
    const problemWith = (name: string) => playlistNameProblem(catalog, name);
    const name = await askName({ title: NAMING_TITLES.create, initial: '', problemWith });
    if (name === null) return;
    showToast(addedLine(await commands.createPlaylist(name, ids)));
    onAdded();
});

export const renameOnePlaylist = action(async ({ catalog, commands }, { id, name: initial }: Playlist) => {
    const problemWith = (name: string) => playlistNameProblem(catalog, name, id);
    const name = await askName({ title: NAMING_TITLES.rename, initial, problemWith });
    if (name !== null) await commands.renamePlaylist(id, name);
});

const undoRemoval = action(({ commands }, id: string, item: PlaylistItem) => commands.returnToPlaylist(id, item));

export const removeTrackFrom = action(
    async ({ commands }, { id, keeperIds }: Playlist, position: number, track: Track) => {
        const item = { position, trackId: track.id, keeperId: keeperIds[track.id] };
        await commands.removeFromPlaylist(id, item);
        showToast(removedLine(track), () => undoRemoval(id, item));
    },
);

export const deleteOnePlaylist = action(async ({ catalog, commands }, playlist: Playlist) => {
    const { id, kind } = playlist;
    if (!(await ask({ icon: 'trash-outline', ...deletePlaylistQuestion(playlist) }))) return;

    if (kind === 'user') await commands.deleteUserPlaylist(id);
    const result = kind === 'cloudPurge' ? await operate(() => commands.deleteCloudPlaylist(id)) : null;
    if (result?.state === 'done') {
        const { removed, spared } = result.tally;
        if (spared === 0) showToast(cloudRemovedLine(removed));
        else inform(cloudRemovedLine(removed), sparedLine(spared));
    }
    if (!catalog.get('playlists', id)) closeIfOpen('Playlist');
});
