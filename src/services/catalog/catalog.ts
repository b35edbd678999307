import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { MUSIC_ROOT, type FileRef } from '../../types/files';
import type { Collection, Records } from '../../types/records';
import { COLLECTIONS_STORED, type Change, type LibraryStore } from '../../types/storage';
import type { Track } from '../../types/track';
import { memoizeWeakly } from '../../utils/collections';
import { createQueue } from '../../utils/queue';
import { applyChange, emptyTables } from '../storage/memoryStore';

/** `Searching` and `Operations` keep their own records. */
const ELSEWHERE = ['searches', 'views', 'operations'] as const;
type Cataloged = Exclude<Collection, (typeof ELSEWHERE)[number]>;
const CATALOGED = COLLECTIONS_STORED.filter((name): name is Cataloged => ELSEWHERE.every((other) => other !== name));

type Lists = { [C in Cataloged]: readonly Records[C][] };

export interface CatalogState extends Lists {
    /** The picked folders that could not be read when they were last asked. It is not stored. */
    unreachableRootIds: ReadonlySet<string>;
}

const localAmong = memoizeWeakly((tracks: readonly Track[]) => tracks.filter(({ status }) => status === 'local'));

/** The library, held in memory and written through: memory changes only once the store has. */
export class Catalog {
    /** What screens show. It follows every commit, except that it waits for the end of `batched`. */
    readonly state;
    /** Rises with each commit. */
    revision = 0;

    private readonly lists: Partial<Lists> = {};
    private readonly queue = createQueue();
    private batching = false;
    /** Whether the table itself is known to be in import order. Deleting keeps it so, which spares a sort. */
    private tracksInOrder = false;

    private constructor(
        private readonly store: LibraryStore,
        private readonly tables: ReturnType<typeof emptyTables>,
    ) {
        this.state = createStore<CatalogState>(() => ({ ...this.allLists(), unreachableRootIds: new Set() }));
    }

    static async open(store: LibraryStore): Promise<Catalog> {
        const tables = emptyTables();
        for (const collection of CATALOGED)
            applyChange(tables, { put: { [collection]: await store.query(collection) } });
        return new Catalog(store, tables);
    }

    get<C extends Cataloged>(collection: C, id: string | null | undefined): Records[C] | undefined {
        return this.tables[collection].get(id ?? '');
    }

    /** The same array until the collection changes. Tracks are in import order. */
    all<C extends Cataloged>(collection: C): Lists[C] {
        if (!this.lists[collection]) {
            const list: unknown[] = Array.from(this.tables[collection].values());
            if (collection === 'tracks' && !this.tracksInOrder) {
                const tracks = list as Track[];
                this.tracksInOrder = tracks.every((track, at) => !at || tracks[at - 1].importOrder < track.importOrder);
                if (!this.tracksInOrder) tracks.sort((a, b) => a.importOrder - b.importOrder);
            }
            this.lists[collection] = list as unknown as Lists[C];
        }
        return this.lists[collection] as Lists[C];
    }

    localTracks(): readonly Track[] {
        return localAmong(this.all('tracks'));
    }

    tracksOf(ids: readonly string[]): Track[] {
        return ids.flatMap((id) => this.get('tracks', id) ?? []);
    }

    /** Null unless the track's file is in one of the music roots. Nothing else is ever opened, moved or shared. */
    fileRefOf({ rootId, filePath }: Pick<Track, 'rootId' | 'filePath'>): FileRef | null {
        const root = rootId === MUSIC_ROOT ? MUSIC_ROOT : this.get('folders', rootId)?.uri;
        return root && filePath ? { root, path: filePath } : null;
    }

    setUnreachableRootIds(unreachableRootIds: ReadonlySet<string>): void {
        if (!shallow(unreachableRootIds, this.state.getState().unreachableRootIds))
            this.state.setState({ unreachableRootIds });
    }

    /** `describe` runs when all earlier commits have landed, so it can safely build on what it reads. */
    commit(describe: () => Change): Promise<void> {
        return this.queue(async () => {
            const change = describe();
            const changed = CATALOGED.filter((name) => change.put?.[name]?.length || change.delete?.[name]?.length);
            if (changed.length === 0) return;
            await this.store.transaction(change);
            applyChange(this.tables, change);
            for (const collection of changed) this.lists[collection] = undefined;
            if (change.put?.tracks?.length) this.tracksInOrder = false;
            this.revision++;
            if (!this.batching) this.publish();
        });
    }

    /** Spares the screens from redrawing, and the search from regrouping, at each batch of a long operation. */
    async batched<T>(work: () => Promise<T>): Promise<T> {
        this.batching = true;
        try {
            return await work();
        } finally {
            this.batching = false;
            this.publish();
        }
    }

    /** Ahead of `state` while an operation runs. */
    allLists(): Lists {
        return Object.fromEntries(
            CATALOGED.map((collection) => [collection, this.all(collection)]),
        ) as unknown as Lists;
    }

    /** Brings `state` up to date now, even within `batched`. */
    publish(): void {
        this.state.setState(this.allLists());
    }
}
