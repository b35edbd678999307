import { create, useStore } from 'zustand';
import type { CatalogState } from '../services/catalog/catalog';
import type { Engine } from '../services/engine';
import type { OperationsState } from '../services/operations/operations';
import type { SearchState } from '../services/searching';
import type { AppError } from '../types/errors';

interface Session {
    engine: Engine | null;
    /** Why the library couldn't be opened. */
    failure: AppError | null;
}

export const useSession = create<Session>(() => ({ engine: null, failure: null }));

/** For actions and the hooks below, which exist only while the library is open. Screens never touch the engine. */
export const openedEngine = (): Engine => {
    const { engine } = useSession.getState();
    if (!engine) throw new Error('The library is not open.');
    return engine;
};

export const useCatalog = <T>(select: (state: CatalogState) => T): T => useStore(openedEngine().catalog.state, select);

export const useSearchState = <T>(select: (state: SearchState) => T): T =>
    useStore(openedEngine().searching.state, select);

export const useOperations = <T>(select: (state: OperationsState) => T): T =>
    useStore(openedEngine().operations.state, select);
