import { createStore } from 'zustand/vanilla';
import { MUSIC_ROOT, type Place } from '../types/files';
import type { Collection, Records } from '../types/records';
import type { Change, LibraryStore } from '../types/storage';
import type { Track } from '../types/track';
import { createQueue } from '../utils/queue';
import { applyChange, emptyTables } from './storage/memoryStore';

const HELD = ['tracks', 'playlists', 'intentionalSets', 'folders', 'trash'] as const satisfies Collection[];
type Held = (typeof HELD)[number];

export type Shelves = { [C in Held]: readonly Records[C][] };

/** The library, held in memory and written through: memory changes only once the store has. */
export class Catalog {
    /** What screens show. It follows every commit, except that it waits for the end of `quietly`. */
    readonly shown = createStore<Shelves>(() => ({
        tracks: [],
        playlists: [],
        intentionalSets: [],
        folders: [],
        trash: [],
    }));

    private readonly tables = emptyTables();
    private readonly lists: Partial<Shelves> = {};
    private readonly queue = createQueue();
    private quiet = false;

    private constructor(private readonly store: LibraryStore) {}

    static async open(store: LibraryStore): Promise<Catalog> {
        const catalog = new Catalog(store);
        for (const collection of HELD) {
            applyChange(catalog.tables, { put: { [collection]: await store.query(collection) } });
        }
        catalog.publish();
        return catalog;
    }

    get<C extends Held>(collection: C, id: string | null | undefined): Records[C] | undefined {
        return this.tables[collection].get(id ?? '');
    }

    /** The same array until the collection changes. Tracks are in import order. */
    all<C extends Held>(collection: C): Shelves[C] {
        if (!this.lists[collection]) {
            const list: unknown[] = Array.from(this.tables[collection].values());
            if (collection === 'tracks') (list as Track[]).sort((a, b) => a.importOrder - b.importOrder);
            this.lists[collection] = list as unknown as Shelves[C];
        }
        return this.lists[collection] as Shelves[C];
    }

    tracksOf(ids: readonly string[]): Track[] {
        return ids.flatMap((id) => this.get('tracks', id) ?? []);
    }

    /** Null unless the track's file is in one of the music roots. Nothing else is ever opened, moved or shared. */
    placeOf({ rootId, filePath }: Pick<Track, 'rootId' | 'filePath'>): Place | null {
        const root = rootId === MUSIC_ROOT ? MUSIC_ROOT : this.get('folders', rootId)?.uri;
        return root && filePath ? { root, path: filePath } : null;
    }

    /** `describe` runs when all earlier commits have landed, so it can safely build on what it reads. */
    commit(describe: () => Change): Promise<void> {
        return this.queue(async () => {
            const change = describe();
            await this.store.transaction(change);
            applyChange(this.tables, change);
            for (const collection of HELD) {
                if (change.put?.[collection]?.length || change.delete?.[collection]?.length) {
                    this.lists[collection] = undefined;
                }
            }
            if (!this.quiet) this.publish();
        });
    }

    /** Spares the screens from redrawing, and the search from regrouping, at each batch of a long operation. */
    async quietly<T>(work: () => Promise<T>): Promise<T> {
        this.quiet = true;
        try {
            return await work();
        } finally {
            this.quiet = false;
            this.publish();
        }
    }

    private publish(): void {
        this.shown.setState(Object.fromEntries(HELD.map((collection) => [collection, this.all(collection)])));
    }
}
