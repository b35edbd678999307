import { deleteTracksQuestion, lostTracks, tracksDeletedLine, type DeletedKind } from '../../content/libraryWording';
import { passedOverLines } from '../../content/operationWording';
import { countLeaving } from '../../dedupe/purging/pendingLists';
import { isLost } from '../../dedupe/trackKinds';
import type { Catalog } from '../../services/catalog/catalog';
import type { Track } from '../../types/track';
import { idOf } from '../../utils/ids';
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

const confirmDelete = (catalog: Catalog, ids: readonly string[], kind: DeletedKind): Promise<boolean> => {
    const only = ids.length === 1 ? catalog.get('tracks', ids[0]) : undefined;
    const leaving = countLeaving(catalog.state.getState(), ids);
    return ask({ icon: 'trash-outline', ...deleteTracksQuestion(kind, only ?? ids.length, leaving) });
};

const withPassedOver = (catalog: Catalog, line: string): string => {
    const { folders, unreachableRootIds } = catalog.state.getState();
    return [line, ...passedOverLines(folders.filter(({ id }) => unreachableRootIds.has(id)))].join('\n');
};

export const deleteRecords = action(async ({ catalog, commands }, ids: readonly string[]) => {
    if (!(await confirmDelete(catalog, ids, 'any'))) return;
    const result = await operate(() => commands.deleteTracks(ids));
    if (result) showToast(tracksDeletedLine(result.tally.deleted));
});

/** `tracks` are all lost, or all computer entries. */
export const deleteDead = action(async ({ catalog, commands }, tracks: readonly Track[]) => {
    const ids = tracks.map(idOf);
    if (!(await confirmDelete(catalog, ids, isLost(tracks[0]) ? 'lost' : 'computer'))) return;
    const result = await operate(() => commands.deleteDeadTracks(ids));
    if (result) showToast(withPassedOver(catalog, tracksDeletedLine(result.tally.deleted)));
});

export const recheckFiles = action(async ({ catalog, commands }) => {
    const result = await operate(commands.recheck);
    const { length } = catalog.all('tracks').filter(isLost);
    if (result && !result.failure) announce(result, withPassedOver(catalog, lostTracks(length)));
});
