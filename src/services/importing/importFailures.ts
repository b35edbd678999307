import { idOf } from '../../utils/ids';
import { BATCH_SIZE } from '../operations/batches';
import type { Catalog } from '../catalog/catalog';
import type { LibraryContext } from '../catalog/libraryContext';
import type { ImportTally } from './trackWriter';

/** A chosen file is known only by its name. */
export const chosenFileId = (name: string): string => `chosen/${name}`;

/** Call for each file or entry that an import has taken, with the id that its failure would have had. */
export const noteTaken = (catalog: Catalog, tally: ImportTally, id: string): void => {
    if (catalog.get('importFailures', id)) tally.mended.push(id);
};

/** Adds an import's failures to those that the user can look up, and takes off the ones that it has mended. */
export const storeFailures = async (catalog: Catalog, { failures, mended }: ImportTally): Promise<void> => {
    await catalog.commit(() => ({ delete: { importFailures: mended } }));
    for (let start = 0; start < failures.length; start += BATCH_SIZE) {
        await catalog.commit(() => ({ put: { importFailures: failures.slice(start, start + BATCH_SIZE) } }));
    }
};

export const clearFailures = ({ catalog }: LibraryContext): Promise<void> =>
    catalog.commit(() => ({ delete: { importFailures: catalog.all('importFailures').map(idOf) } }));
