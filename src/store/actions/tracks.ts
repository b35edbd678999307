import { checkFiles, deleteDeadTracks } from '../../services/deadCheck';
import type { Job } from '../../services/operations';
import { deleteTracks } from '../../services/removal';
import type { Track } from '../../types/track';
import { counted } from '../../utils/wording';
import { useBrowsing } from '../browsing';
import { ask } from '../dialogs';
import { goHome, router } from '../router';
import { showToast } from '../toast';
import { action, announce, operate } from './running';

export const openTrackInfo = (tracks: readonly Track[], position: number): void => {
    useBrowsing.setState({ tracks });
    router.navigate('TrackInfo', { position });
};

export const audition = ({ id }: Track): void => router.navigate('Player', { trackId: id });

export const showInLibrary = ({ id }: Track): void => {
    goHome('Library');
    useBrowsing.setState({ reveal: { trackId: id } });
};

const confirmDelete = async (
    what: string,
    message: string,
    work: (job: Job, tally: { deleted: number }) => Promise<void>,
): Promise<boolean> => {
    if (!(await ask({ icon: 'trash-outline', title: `Delete ${what}?`, message, action: 'Delete' }))) return false;
    const tally = { deleted: 0 };
    await operate('purge', (job) => work(job, tally));
    showToast(`${counted(tally.deleted, 'track')} deleted`);
    return true;
};

export const deleteRecords = action(async ({ catalog }, ids: readonly string[], onDeleted: () => void) => {
    const message = 'Only the records leave this library and its playlists. No file is deleted.';
    if (
        await confirmDelete(counted(ids.length, 'track'), message, (job, tally) =>
            deleteTracks(catalog, job, ids, tally),
        )
    ) {
        onDeleted();
    }
});

export const deleteDead = action((engine, tracks: readonly Track[]) =>
    confirmDelete(
        counted(tracks.length, 'dead track'),
        'Files are checked again first, and a track whose file is back stays. Plays and playlist places go with a record.',
        (job, tally) =>
            deleteDeadTracks(
                engine,
                job,
                tracks.map(({ id }) => id),
                tally,
            ),
    ),
);

export const recheckFiles = action(async (engine) => {
    const outcome = await operate('deadCheck', (job) => checkFiles(engine, job, 'all'));
    const dead = engine.catalog.all('tracks').filter(({ status }) => status === 'dead');
    if (outcome && !outcome.error) announce('Check', outcome, counted(dead.length, 'dead track'));
});
