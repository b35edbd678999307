import { passedOverLines } from '../../content/operationWording';
import { countLeaving } from '../../dedupe/purging/pendingLists';
import { isLost, shownTitle } from '../../dedupe/trackKinds';
import type { Catalog } from '../../services/catalog/catalog';
import type { Track } from '../../types/track';
import { idOf } from '../../utils/ids';
import { copies, pluralize } from '../../utils/wording';
import { useBrowsing } from '../browsing';
import { ask } from '../dialogs';
import { openOverlay } from '../overlays';
import { goHome, router } from '../router';
import { showToast } from '../toast';
import { action, announce, operate } from './running';

export const openTrackInfo = (tracks: readonly Track[], position: number): void => {
    useBrowsing.setState({ tracks });
    router.navigate('TrackInfo', { position });
};

export const audition = (track: Track): void => void openOverlay({ kind: 'player', track });

export const showInLibrary = ({ id }: Track): void => {
    goHome('Library');
    useBrowsing.setState({ reveal: { trackId: id } });
};

/** One track is asked about by its title, and several as `counted`. */
const confirmDelete = (catalog: Catalog, ids: readonly string[], counted: string, effect: string): Promise<boolean> => {
    const only = ids.length === 1 && catalog.get('tracks', ids[0]);
    const what = only ? `"${shownTitle(only)}"` : counted;
    const leaving = countLeaving(catalog.state.getState(), ids);
    const message =
        leaving > 0
            ? `${effect}\n\n${copies(leaving)} will leave "To delete in Music" or a cloud purge playlist.`
            : effect;
    return ask({ icon: 'trash-outline', title: `Delete ${what}?`, message, action: 'Delete' });
};

const withPassedOver = (catalog: Catalog, line: string): string => {
    const { folders, unreachableRootIds } = catalog.state.getState();
    return [line, ...passedOverLines(folders.filter(({ id }) => unreachableRootIds.has(id)))].join('\n');
};

export const deleteRecords = action(async ({ catalog, commands }, ids: readonly string[]) => {
    const message = 'Only the records leave this library and its playlists. No file is deleted.';
    if (!(await confirmDelete(catalog, ids, pluralize(ids.length, 'track'), message))) return;
    const result = await operate(() => commands.deleteTracks(ids));
    if (result) showToast(`${pluralize(result.tally.deleted, 'track')} deleted`);
});

/** `tracks` are all lost, or all computer entries. */
export const deleteDead = action(async ({ catalog, commands }, tracks: readonly Track[]) => {
    const areLost = isLost(tracks[0]);
    const what = areLost ? pluralize(tracks.length, 'lost track') : pluralize(tracks.length, 'entry', 'entries');
    const message = areLost
        ? 'Files are checked again first, and a track whose file is back stays. Plays and playlist places go with a record.'
        : 'Only the records leave this app. Nothing changes on your computer, and nothing is listed to delete in Music.';
    const ids = tracks.map(idOf);
    if (!(await confirmDelete(catalog, ids, what, message))) return;
    const result = await operate(() => commands.deleteDeadTracks(ids));
    if (result) showToast(withPassedOver(catalog, `${pluralize(result.tally.deleted, 'track')} deleted`));
});

export const recheckFiles = action(async ({ catalog, commands }) => {
    const result = await operate(commands.recheck);
    const { length } = catalog.all('tracks').filter(isLost);
    if (result && !result.failure) announce(result, withPassedOver(catalog, pluralize(length, 'lost track')));
});
