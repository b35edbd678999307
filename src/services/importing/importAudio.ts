import { MATCHED_FIELDS } from '../../dedupe/purging/pendingLists';
import { fileNameOf } from '../../dedupe/trackKinds';
import { audioTypeOf, compareFileNames, safeFileName } from '../../formats/fileNames';
import { AppError } from '../../types/errors';
import { MUSIC_ROOT, type ChosenFile, type FileRef } from '../../types/files';
import type { Track } from '../../types/track';
import { appendTo } from '../../utils/collections';
import { isDiskFull } from '../../utils/errors';
import { newId } from '../../utils/ids';
import { messageOf } from '../../utils/wording';
import type { LibraryContext } from '../catalog/libraryContext';
import { adoptFolder, type PickedFolder } from '../editing/folders';
import { copyWhole } from '../files/fileChecks';
import { readFileFacts, rereadRecord } from '../files/fileRecords';
import { indexFileUsers } from '../files/fileUsers';
import { listFiles } from '../files/listFiles';
import { compareFiles } from '../files/reading';
import { FILE_BATCH_SIZE } from '../operations/batches';
import type { Job } from '../operations/job';
import { chosenFileIds, noteFailed, noteTaken, type FailureIds } from './importFailures';
import { fileDraft, withBatchedInsert, type TrackDraft, type ImportTally } from './trackWriter';

const whyUnsupported = (name: string): string =>
    /\.xml$/i.test(name)
        ? 'This is not audio. If it is a library export, use Import library export.'
        : 'Only mp3, m4a, aac, flac, wav and ogg files are read. If it is music, convert it to one of these.';

const causeOf = (error: unknown): string => {
    if (error instanceof AppError) return error.message;
    return `It couldn't be read (${messageOf(error)}). Check that it opens, and import it again.`;
};

/** A new track, or else the records to refresh for a file that is known. */
type Admission = TrackDraft | Track[];

interface Item {
    name: string;
    /** Asked only if the file fails, or one of its name has failed before. */
    failureIds(): Promise<FailureIds>;
    release?(): Promise<void>;
}

/** A file that can't be read counts as failed and the import goes on; only a full disk stops it. */
const importEach = <T extends Item>(
    { catalog }: LibraryContext,
    job: Job,
    tally: ImportTally,
    batchSize: number,
    items: readonly T[],
    admit: (item: T) => Promise<Admission>,
): Promise<void> =>
    withBatchedInsert(catalog, tally, batchSize, async ({ add, refresh }) => {
        const failedBefore = new Set(catalog.all('importFailures').map(({ name }) => name));
        const take = async (item: T): Promise<void> => {
            const { name } = item;
            const outcome = !audioTypeOf(name)
                ? whyUnsupported(name)
                : await admit(item).catch((error: unknown) => {
                      if (isDiskFull(error)) throw error;
                      return causeOf(error);
                  });
            if (typeof outcome === 'string')
                return noteFailed(catalog, tally, await item.failureIds(), { name, cause: outcome });
            if (!Array.isArray(outcome)) await add(outcome);
            else {
                tally.skipped++;
                for (const track of outcome) await refresh(track);
            }
            if (failedBefore.has(name)) noteTaken(catalog, tally, await item.failureIds());
        };
        job.begin('Importing audio files', items.length);
        for (const [index, item] of items.entries()) {
            await job.reportProgress(index);
            await take(item).finally(item.release);
        }
    });

/** The files are used where they are. Without `only`, every file under the folder is imported. */
export const importFolder = async (
    context: LibraryContext,
    job: Job,
    tally: ImportTally,
    picked: PickedFolder,
    only?: string[],
): Promise<void> => {
    const { catalog, files } = context;
    if (!(await files.canRead(picked.uri))) throw new AppError("That folder can't be read", 'Pick it again.');
    job.begin('Looking for files', 0);
    const listing = only ? { paths: only, unreadableFolders: [] } : await listFiles(files, picked.uri, job);
    const folder = await adoptFolder(context, picked);
    // A subfolder that still can't be listed is added again.
    for (const { id } of catalog.all('importFailures'))
        if (id.startsWith(folder.id) && id.endsWith('/')) tally.mended.push(id);
    for (const path of listing.unreadableFolders) {
        tally.failures.push({
            id: `${folder.id}/${path}/`,
            name: `${path}/`,
            cause: "This folder couldn't be listed. Check that it opens, and import again.",
        });
    }
    const usersOf = await indexFileUsers(context, job);
    const taken = new Set<string>();

    const items = listing.paths.map((name) => ({ name, failureIds: async () => [`${folder.id}/${name}`] }));
    await importEach(context, job, tally, FILE_BATCH_SIZE, items, async ({ name: path }) => {
        const ref = { root: folder.uri, path };
        const identity = await files.identify(ref);
        if (taken.has(identity)) return [];
        const known: Track[] = [];
        for (const track of (await usersOf(ref)).certain) {
            known.push({ ...(await rereadRecord(context, track, ref)), digest: null });
        }
        if (known.length > 0) return known;
        const facts = await readFileFacts(context, ref);
        taken.add(identity);
        return fileDraft(facts, folder.id, path);
    });
};

/** Chosen files arrive as temporary copies, so each is kept in a folder of its own in the app's music folder. */
export const importChosenFiles = async (
    context: LibraryContext,
    job: Job,
    tally: ImportTally,
    chosen: readonly ChosenFile[],
): Promise<void> => {
    const { catalog, files } = context;
    const keptEarlier = new Map<string, Track[]>();
    for (const track of catalog.all('tracks')) {
        if (track.rootId === MUSIC_ROOT) appendTo(keptEarlier, `${fileNameOf(track)}/${track.sizeBytes}`, track);
    }

    /** The last copy that was made, and the count of added tracks at which it has its record. */
    let last = null as { copy: FileRef; recordedAt: number } | null;

    const keep = async ({ name, open }: ChosenFile): Promise<Admission> => {
        const ref = await open();
        const facts = await readFileFacts(context, ref);
        const copyTo = (copy: FileRef) =>
            copyWhole(files, ref, copy, facts.sizeBytes).catch(async (error: unknown) => {
                await files.remove(copy);
                throw error;
            });
        const fileName = safeFileName(name);
        for (const track of keptEarlier.get(`${fileName}/${facts.sizeBytes}`) ?? []) {
            const kept = catalog.fileRefOf(track);
            if (!kept) continue;
            const held = await compareFiles(files, kept, ref);
            const isBack = held === 'missing' && MATCHED_FIELDS.every((field) => track[field] === facts[field]);
            if (isBack) await copyTo(kept);
            if (isBack || held === 'all') return [await rereadRecord(context, track, kept)];
        }
        const copy = await copyTo({ root: MUSIC_ROOT, path: `${newId()}/${fileName}` });
        last = { copy, recordedAt: tally.added + 1 };
        return fileDraft(facts, MUSIC_ROOT, copy.path);
    };

    const items = chosen.map((file) => ({ ...file, failureIds: () => chosenFileIds(context, job, file) }));
    items.sort((a, b) => compareFileNames(a.name, b.name));
    try {
        // Each record is written before the next copy can fill the disk.
        await importEach(context, job, tally, 1, items, keep);
    } finally {
        if (last && tally.added < last.recordedAt) await files.remove(last.copy);
    }
};
