import type { Collection, Records } from './records';

export const COLLECTIONS_STORED = [
    'tracks',
    'searches',
    'views',
    'playlists',
    'intentionalSets',
    'operations',
    'folders',
    'trash',
    'removals',
    'musicDeletions',
    'musicLibraries',
    'importFailures',
    'unfinishedWork',
] as const satisfies Collection[];

/** Writes that happen together or not at all. Deletes go first. */
export interface Change {
    put?: { [C in Collection]?: readonly Records[C][] };
    delete?: { [C in Collection]?: readonly string[] };
}

/** Every write throws `StorageFull` on a full disk, and then changes nothing. */
export interface LibraryStore {
    /** There was no database, or an empty one, when the store was opened. */
    readonly isNew: boolean;
    /** The collections in which `query` met a damaged record, and set it aside. */
    readonly damagedCollections: ReadonlySet<Collection>;
    get<C extends Collection>(collection: C, id: string): Promise<Records[C] | null>;
    /** Every record, in the order in which they were first put. */
    query<C extends Collection>(collection: C): Promise<Records[C][]>;
    put<C extends Collection>(collection: C, records: readonly Records[C][]): Promise<void>;
    delete(collection: Collection, ids: readonly string[]): Promise<void>;
    transaction(change: Change): Promise<void>;
    close(): Promise<void>;
}

export interface SqlConnection {
    /** Runs statements that take no values and give no rows. */
    exec(sql: string): Promise<void>;
    run<Row>(sql: string, values: (string | number)[]): Promise<Row[]>;
    close(): Promise<void>;
}
