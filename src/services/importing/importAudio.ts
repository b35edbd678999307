import { audioTypeOf, safeFileName } from '../../formats/fileNames';
import { MUSIC_ROOT, type ChosenFile, type Place } from '../../types/files';
import type { Folder } from '../../types/records';
import { StorageFull } from '../../types/errors';
import type { Track } from '../../types/track';
import { appendTo } from '../../utils/collections';
import { newId } from '../../utils/ids';
import { baseName } from '../../utils/wording';
import { compareFiles, copyWhole } from '../files/fileChecks';
import { indexFileUsers } from '../files/fileUsers';
import { listFiles } from '../files/listFiles';
import { adoptFolder, type PickedFolder } from '../folders';
import type { Job } from '../operations';
import { namingDiskFull } from '../storage/diskFull';
import type { Workbench } from '../workbench';
import { takingIn, type Arrival, type ImportTally } from './intake';

/** Smaller than an export's batch: reading files is slow, and a kill or a full disk loses the unwritten one. */
const AUDIO_BATCH = 25;

export const readAudio = ({ files, tags }: Workbench, place: Place): Promise<Arrival> =>
    files.reading(place, async (source) => ({
        ...(await tags.read(source)),
        sizeBytes: source.size,
        source: 'file',
        status: 'local',
    }));

/** A file that can't be read counts as failed and the import goes on; only a full disk stops it. */
const importEach = <T extends { name: string }>(
    { catalog }: Workbench,
    job: Job,
    items: T[],
    tally: ImportTally,
    admit: (item: T) => Promise<Arrival | 'skipped'>,
): Promise<void> =>
    takingIn(catalog, tally, AUDIO_BATCH, async (add) => {
        job.begin('Importing audio files', items.length);
        for (const [index, item] of items.entries()) {
            await job.reach(index);
            const outcome = !audioTypeOf(item.name)
                ? 'failed'
                : await admit(item).catch((error: unknown) => {
                      if (namingDiskFull(error) instanceof StorageFull) throw error;
                      return 'failed' as const;
                  });
            if (typeof outcome === 'string') tally[outcome]++;
            else await add(outcome);
        }
    });

/** The files are used where they are. Without `only`, every file under the folder is imported. */
export const importFolder = async (
    bench: Workbench,
    job: Job,
    picked: PickedFolder,
    tally: ImportTally,
    only?: string[],
): Promise<void> => {
    const { files } = bench;
    if (!(await files.canRead(picked.uri))) throw new Error("That folder can't be read. Pick it again.");
    job.begin('Looking for files', 0);
    const listing = only ? { paths: only, unreadableFolders: 0 } : await listFiles(files, picked.uri, job);
    tally.failed += listing.unreadableFolders;
    const folder: Folder = await adoptFolder(bench, picked);
    const usersOf = await indexFileUsers(bench, job);
    const taken = new Set<string>();

    const items = listing.paths.map((name) => ({ name }));
    await importEach(bench, job, items, tally, async ({ name: path }) => {
        const place = { root: folder.uri, path };
        const identity = await files.identify(place);
        if (taken.has(identity) || (await usersOf(place)).certain.length > 0) return 'skipped';
        const arrival = await readAudio(bench, place);
        taken.add(identity);
        return { ...arrival, rootId: folder.id, filePath: path };
    });
};

/** Chosen files arrive as temporary copies, so each is kept in a folder of its own in the app's music folder. */
export const importChosenFiles = async (
    bench: Workbench,
    job: Job,
    chosen: ChosenFile[],
    tally: ImportTally,
): Promise<void> => {
    const { catalog, files } = bench;
    const keptEarlier = new Map<string, Track[]>();
    for (const track of catalog.all('tracks')) {
        if (track.rootId === MUSIC_ROOT)
            appendTo(keptEarlier, `${baseName(track.filePath ?? '')}/${track.sizeBytes}`, track);
    }

    await importEach(bench, job, chosen, tally, async ({ name, place }) => {
        const arrival = await readAudio(bench, place);
        const fileName = safeFileName(name);
        for (const track of keptEarlier.get(`${fileName}/${arrival.sizeBytes}`) ?? []) {
            const kept = catalog.placeOf(track);
            if (kept && (await compareFiles(files, kept, place)) === 'all') return 'skipped';
        }
        const copy = { root: MUSIC_ROOT, path: `${newId()}/${fileName}` };
        try {
            await copyWhole(files, place, copy, arrival.sizeBytes ?? null);
        } catch (error) {
            await files.remove(copy);
            throw error;
        }
        return { ...arrival, rootId: MUSIC_ROOT, filePath: copy.path };
    });
};
