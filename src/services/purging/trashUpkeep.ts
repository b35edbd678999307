import { survivorFinder } from '../../dedupe/survivors';
import { MUSIC_ROOT } from '../../types/files';
import type { TrashEntry } from '../../types/records';
import { Pacer } from '../../utils/steps';
import { isIntact } from '../files/fileChecks';
import { listFiles } from '../files/listFiles';
import { readAudio } from '../importing/importAudio';
import { trackMaker, type Arrival } from '../importing/intake';
import type { Job } from '../operations';
import type { Workbench } from '../workbench';
import { discardEntry, moveToTrash } from './trashMove';
import { settleTrash, unsettledEntries } from './trashRestore';

const KEEP_MS = 30 * 24 * 60 * 60 * 1000;

export const expiryOf = (entry: TrashEntry): number => Date.parse(entry.trashedAt) + KEEP_MS;

/**
 * Deletes what was trashed over 30 days ago, but holds an entry unless its song still has a cloud track or a file that
 * is found whole now. A card that can't be read may never come back.
 */
export const emptyOldTrash = async (bench: Workbench, job: Job): Promise<void> => {
    const old = bench.catalog.all('trash').filter((entry) => entry.state === 'trashed' && expiryOf(entry) < Date.now());
    if (old.length === 0) return;
    const survivorsOf = await job.run(survivorFinder(bench.catalog.all('tracks')));
    for (const entry of old) {
        await job.breathe();
        for (const survivor of survivorsOf(entry.track, entry.keeperId)) {
            if (survivor.status === 'local' && !(await isIntact(bench, survivor))) continue;
            await discardEntry(bench, entry);
            break;
        }
    }
};

/** The paths of the copies in the app's music folder whose records are gone. */
export const findLeftoverCopies = async ({ catalog, files }: Workbench, pacer = new Pacer()): Promise<string[]> => {
    const { paths } = await listFiles(files, MUSIC_ROOT, pacer);
    const unsettled = unsettledEntries(catalog);
    const users = [...catalog.all('tracks'), ...unsettled.map(({ track, restoreTo }) => restoreTo ?? track)];
    const used = new Set(users.filter(({ rootId }) => rootId === MUSIC_ROOT).map(({ filePath }) => filePath));
    return paths.filter((path) => !used.has(path));
};

const UNREADABLE: Arrival = {
    title: '',
    artist: '',
    album: '',
    durationMs: 0,
    bitRateKbps: null,
    source: 'file',
    status: 'local',
};

export const trashLeftoverCopies = async (bench: Workbench, job: Job, tally: { trashed: number }): Promise<void> => {
    await settleTrash(bench);
    const paths = await findLeftoverCopies(bench, job);
    const makeTrack = trackMaker(bench.catalog);
    job.begin('Moving copies to the trash', paths.length);
    for (const [index, path] of paths.entries()) {
        await job.reach(index);
        const place = { root: MUSIC_ROOT, path };
        const arrival = await readAudio(bench, place).catch(() => UNREADABLE);
        const sizeBytes = await bench.files.sizeOf(place);
        await moveToTrash(bench, makeTrack({ ...arrival, sizeBytes, rootId: MUSIC_ROOT, filePath: path }), null, []);
        tally.trashed++;
    }
};
