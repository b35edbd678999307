import type { FileAccess, TagReader } from '../../types/files';
import type { Catalog } from './catalog';

/** What every service works on. */
export interface LibraryContext {
    catalog: Catalog;
    files: FileAccess;
    tags: TagReader;
    /** The ids of the tracks that the user has starred or chosen to keep too. */
    sparedIds(): readonly string[];
}
