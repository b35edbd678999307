import type { LibraryStore } from '../../types/storage';

/** Completes a store: a lone put or delete is a transaction of one write. */
export const withSingleWrites = (core: Omit<LibraryStore, 'put' | 'delete'>): LibraryStore => ({
    ...core,
    put: (collection, records) => core.transaction({ put: { [collection]: records } }),
    delete: (collection, ids) => core.transaction({ delete: { [collection]: ids } }),
});
