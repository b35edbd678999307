import type { FileAccess, TagReader } from '../types/files';
import type { Catalog } from './catalog';

/** What every service works on. */
export interface LibraryContext {
    catalog: Catalog;
    files: FileAccess;
    tags: TagReader;
    /** The ids of the tracks that are starred by hand. */
    picks(): readonly string[];
}
