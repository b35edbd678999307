import { safeFileName } from '../../formats/fileNames';
import { groupsText, tracksText } from '../../formats/textExport';
import { shareFile, shareText } from '../../services/device/sharing';
import { duplicateListText } from '../../services/engine';
import type { Job } from '../../services/operations';
import { purgedGroups } from '../../services/purging/purgeOutline';
import type { Playlist } from '../../types/records';
import type { Track } from '../../types/track';
import { baseName, counted } from '../../utils/wording';
import { useLastPurge } from '../lastPurge';
import { showToast } from '../toast';
import { action, operate } from './running';

const NO_SHARING = "Sharing isn't available on this device.";

const exportText = async (name: string, what: string, write: (job: Job) => Promise<string>): Promise<void> => {
    let text = '';
    const outcome = await operate('export', async (job) => void (text = await write(job)));
    if (outcome?.state !== 'done') return;
    showToast((await shareText(safeFileName(`${name}.txt`), text)) ? `Export covers ${what}` : NO_SHARING);
};

export const exportDuplicates = action(async (engine) => {
    const count = (await engine.searching.findings())?.groups.length ?? 0;
    await exportText('Duplicates', `all groups (${count})`, (job) => duplicateListText(engine, job));
});

export const exportPurged = action(async () => {
    const { purge } = useLastPurge.getState();
    const groups = purge ? purgedGroups(purge.plan, purge.summary) : [];
    await exportText('Purged', counted(groups.length, 'group'), (job) =>
        job.inSteps(
            'Writing the list',
            groupsText(groups, (group) => group),
        ),
    );
});

export const exportPlaylist = action(({ catalog }, { name, trackIds }: Playlist) =>
    exportText(name, counted(trackIds.length, 'track'), (job) =>
        job.inSteps('Writing the list', tracksText(catalog.tracksOf(trackIds))),
    ),
);

export const showFile = action(async ({ catalog, files }, track: Track) => {
    const place = catalog.placeOf(track);
    if (!place || (await files.sizeOf(place)) === null) return showToast('File missing');
    if (!(await shareFile(safeFileName(baseName(place.path)), place))) showToast(NO_SHARING);
});
