import { cloudSummaryLines, NEVER_CHANGED } from '../../content/purgeWording';
import {
    createPlaylist,
    deleteUserPlaylist,
    playlistNameProblem,
    removeFromPlaylist,
    renamePlaylist,
} from '../../services/playlists';
import { deleteCloudPlaylist } from '../../services/purging/cloudQueue';
import type { Playlist } from '../../types/records';
import { counted } from '../../utils/wording';
import { ask, askName } from '../dialogs';
import { closeIfOpen } from '../router';
import { showToast } from '../toast';
import { action, operate } from './running';

export const addToNewPlaylist = action(async ({ catalog, operations }, ids: readonly string[], onAdded: () => void) => {
    const problemWith = (name: string) => playlistNameProblem(catalog, name);
    const name = await askName({ title: 'New playlist', initial: '', problemWith });
    if (name === null) return;
    await operations.exclusively(() => createPlaylist(catalog, name, ids));
    showToast(`${counted(ids.length, 'track')} added to the new playlist`);
    onAdded();
});

export const renameOnePlaylist = action(async ({ catalog, operations }, { id, name: initial }: Playlist) => {
    const problemWith = (name: string) => playlistNameProblem(catalog, name, id);
    const name = await askName({ title: 'Rename playlist', initial, problemWith });
    if (name !== null) await operations.exclusively(() => renamePlaylist(catalog, id, name));
});

export const removeTrackFrom = action(({ catalog, operations }, id: string, position: number, trackId: string) =>
    operations.exclusively(() => removeFromPlaylist(catalog, id, position, trackId)),
);

export const deleteOnePlaylist = action(async (engine, { id, name, kind, trackIds }: Playlist) => {
    const message =
        kind === 'user'
            ? 'Its tracks stay in the library.'
            : `This also removes its ${counted(trackIds.length, 'cloud track')} from this app. ${NEVER_CHANGED}`;
    if (!(await ask({ icon: 'trash-outline', title: `Delete "${name}"?`, message, action: 'Delete' }))) return;

    if (kind === 'user') await engine.operations.exclusively(() => deleteUserPlaylist(engine.catalog, id));
    else {
        await operate('purge', async (job) => {
            const summary = await deleteCloudPlaylist(engine, job, id, await engine.searching.findings());
            const [removed, ...spared] = cloudSummaryLines(summary);
            if (spared.length === 0) showToast(removed);
            else void ask({ icon: 'shield-checkmark-outline', title: removed, message: spared.join('\n') });
        });
    }
    if (!engine.catalog.get('playlists', id)) closeIfOpen('Playlist');
});
