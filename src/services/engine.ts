import { tagReader } from '../formats/audioTags/tagReader';
import type { FileAccess, TagReader } from '../types/files';
import type { Collection } from '../types/records';
import type { LibraryStore } from '../types/storage';
import { Catalog } from './catalog/catalog';
import type { LibraryContext } from './catalog/libraryContext';
import { referenceUpdater } from './catalog/references';
import { createCommands, type Commands } from './commands';
import { Operations } from './operations/operations';
import { Searching } from './searching';

/** The whole app below its screens. The app, the report script, the benchmark and the tests all open one. */
export interface Engine extends LibraryContext {
    commands: Commands;
    operations: Pick<Operations, 'state' | 'cancel' | 'dismissInterrupted'>;
    searching: Searching;
    /** The collections of which a damaged record was dropped at this launch. */
    damagedCollections: ReadonlySet<Collection>;
    close(): Promise<void>;
}

export const openEngine = async (
    store: LibraryStore,
    files: FileAccess,
    tags: TagReader = tagReader,
): Promise<Engine> => {
    const catalog = await Catalog.open(store);
    const searching = new Searching(store, catalog);
    const context: LibraryContext = {
        catalog,
        files,
        tags,
        sparedIds: () => {
            const { search } = searching.state.getState();
            return search ? search.picks.concat(search.keptIds) : [];
        },
    };
    const updateReferences = referenceUpdater(context);
    const operations = new Operations(store, (work) => catalog.batched(() => work().finally(updateReferences)));
    await operations.failInterrupted();
    await searching.restore();
    return {
        ...context,
        commands: createCommands(context, operations, searching, store.isNew),
        operations,
        searching,
        damagedCollections: store.damagedCollections,
        close: async () => {
            await operations.close();
            await searching.regrouped();
            await store.close();
        },
    };
};
