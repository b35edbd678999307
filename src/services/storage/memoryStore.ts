import type { Collection, Records } from '../../types/records';
import { COLLECTIONS_STORED, type Change, type LibraryStore } from '../../types/storage';
import { withSingleWrites } from './singleWrites';

type Tables = { [C in Collection]: Map<string, Records[C]> };

export const emptyTables = (): Tables =>
    Object.fromEntries(COLLECTIONS_STORED.map((collection) => [collection, new Map()])) as Tables;

export const applyChange = (tables: Tables, change: Change): void => {
    for (const collection of COLLECTIONS_STORED) {
        const table: Map<string, { id: string }> = tables[collection];
        change.delete?.[collection]?.forEach((id) => table.delete(id));
        change.put?.[collection]?.forEach((record) => table.set(record.id, record));
    }
};

export const createMemoryStore = (): LibraryStore => {
    const tables = emptyTables();
    return withSingleWrites({
        isNew: false,
        damagedCollections: new Set(),
        get: async (collection, id) => tables[collection].get(id) ?? null,
        query: async (collection) => [...tables[collection].values()],
        transaction: async (change) => applyChange(tables, change),
        close: async () => undefined,
    });
};
