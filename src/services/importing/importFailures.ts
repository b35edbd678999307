import type { ExportEntry, ExportFailure } from '../../formats/libraryExport/exportEntry';
import type { ImportFailure } from '../../types/errors';
import type { ChosenFile } from '../../types/files';
import { idOf } from '../../utils/ids';
import { forEachInSteps, nullUnlessCancelled, Pacer, type Steps } from '../../utils/steps';
import { baseName } from '../../utils/wording';
import type { Catalog } from '../catalog/catalog';
import type { LibraryContext } from '../catalog/libraryContext';
import { digestOf } from '../files/reading';
import { BATCH_SIZE } from '../operations/batches';
import type { Job } from '../operations/job';
import type { ImportTally } from './trackWriter';

/**
 * The ids that the failure of one file or entry can have. It is stored under the first. A second is less exact: it is
 * what older formats stored, and what is stored when nothing but a name is known.
 */
export type FailureIds = readonly string[];

const idsOf = (kind: 'chosen' | 'entry', origin: string | null, key: string): FailureIds =>
    origin ? [`${kind}/${origin}/${key}`, `${kind}/${key}`] : [`${kind}/${key}`];

/** A picker doesn't say where a file lies, so it is known by its name and its bytes. This reads all of them. */
export const chosenFileIds = async (
    { files }: LibraryContext,
    job: Job,
    { name, open }: Pick<ChosenFile, 'name' | 'open'>,
): Promise<FailureIds> => {
    const digest = open().then((ref) => digestOf(files, ref, () => job.checkpoint()));
    return idsOf('chosen', await digest.catch(nullUnlessCancelled), name);
};

export const failedEntryIds = (libraryId: string, { cloudId, name }: ExportFailure): FailureIds =>
    idsOf('entry', libraryId, cloudId ?? name);

/** Without a Persistent ID, an entry that failed was named by its title, or by its file, as far as it could be read. */
export const takenEntryIds = (libraryId: string, { cloudId, title, artist, album, location }: ExportEntry) => {
    if (cloudId) return idsOf('entry', libraryId, cloudId);
    return [[title, artist], [title], [baseName(location ?? ''), artist, album]].flatMap((parts) => {
        const known = parts.map((part) => part.trim()).filter(Boolean);
        return idsOf('entry', libraryId, known.join(' • '));
    });
};

/** Tells apart the failures of one import that have the same id. */
const numbered = (id: string, earlier: number): string => (earlier === 0 ? id : `${id}\n${earlier}`);

/** Call for each file or entry that an import has taken. */
export const noteTaken = (catalog: Catalog, tally: ImportTally, ids: FailureIds): void => {
    for (const id of ids) {
        for (let earlier = 0; catalog.get('importFailures', numbered(id, earlier)); earlier++)
            tally.mended.push(numbered(id, earlier));
    }
};

export const noteFailed = (
    catalog: Catalog,
    tally: ImportTally,
    [id, ...lessExact]: FailureIds,
    { name, cause }: Omit<ImportFailure, 'id'>,
): void => {
    noteTaken(catalog, tally, lessExact);
    tally.failures.push({ id, name, cause });
};

/** A whole export shows all that still fails in its library, even if a correction gave an entry another name or id. */
export function* noteLibraryRead(catalog: Catalog, tally: ImportTally, libraryId: string): Steps<void> {
    const [prefix] = idsOf('entry', libraryId, '');
    yield* forEachInSteps(catalog.all('importFailures'), ({ id }) => id.startsWith(prefix) && tally.mended.push(id));
}

/** Adds an import's failures to those that the user can look up, and takes off the ones that it has mended. */
export const storeFailures = async (catalog: Catalog, { failures, mended }: ImportTally): Promise<void> => {
    const [leaving, seen, pacer] = [new Set(mended), new Map<string, number>(), new Pacer()];
    const apart = (failure: ImportFailure): ImportFailure => {
        const earlier = seen.get(failure.id) ?? 0;
        seen.set(failure.id, earlier + 1);
        return { ...failure, id: numbered(failure.id, earlier) };
    };
    for (let start = 0; start < failures.length; start += BATCH_SIZE) {
        const importFailures = failures.slice(start, start + BATCH_SIZE).map(apart);
        for (const { id } of importFailures) leaving.delete(id);
        await catalog.commit(() => ({ put: { importFailures } }));
        await pacer.yieldIfDue();
    }
    await catalog.commit(() => ({ delete: { importFailures: [...leaving] } }));
};

export const clearFailures = ({ catalog }: LibraryContext): Promise<void> =>
    catalog.commit(() => ({ delete: { importFailures: catalog.all('importFailures').map(idOf) } }));
