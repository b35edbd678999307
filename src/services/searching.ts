import { createStore } from 'zustand/vanilla';
import { findMatches, underSetting } from '../dedupe/findMatches';
import { keeperFinder, withPick, type KeeperOf } from '../dedupe/keepers';
import type { Operation } from '../types/records';
import type { DupeGroup, FilterRule, Matches, Search, SearchOptions } from '../types/search';
import type { LibraryStore } from '../types/storage';
import type { Track } from '../types/track';
import { newId } from '../utils/ids';
import { createQueue } from '../utils/queue';
import { Cancelled, Pacer } from '../utils/steps';
import type { Catalog, Shelves } from './catalog';
import { markedIds } from './intentional';
import type { Operations } from './operations';

export interface SearchState {
    search: Search | null;
    /** Null only until a stored search has been regrouped at launch. */
    matches: Matches | null;
    /** The case setting of a search that is still running. */
    runningCaseSensitive: boolean | null;
}

export interface Findings {
    search: Search;
    groups: readonly DupeGroup[];
    keeperOf: KeeperOf;
}

type Inputs = Pick<Shelves, 'tracks' | 'intentionalSets'>;

/**
 * The current search. Its groups and keepers are always derived from the stored Search and the library, for both
 * case settings at once, so no switch can race with a search or leave a result for an earlier setting behind.
 */
export class Searching {
    readonly state = createStore<SearchState>(() => ({ search: null, matches: null, runningCaseSensitive: null }));
    private readonly saves = createQueue();
    private saved: Search | null = null;
    private grouping: { inputs: Inputs; pacer: Pacer; finished: Promise<void> } | null = null;

    constructor(
        private readonly store: LibraryStore,
        private readonly catalog: Catalog,
        private readonly operations: Operations,
    ) {}

    async restore(): Promise<void> {
        this.saved = (await this.store.query('searches')).at(0) ?? null;
        this.state.setState({ search: this.saved });
        this.catalog.shown.subscribe(() => this.regroup());
        this.regroup();
    }

    /** A cancelled or failed search leaves the one before it in place. */
    async run(options: SearchOptions): Promise<Operation> {
        this.state.setState({ runningCaseSensitive: options.caseSensitive });
        const outcome = await this.operations.run('search', async (job) => {
            const inputs = this.catalog.shown.getState();
            const matches = await job.inSteps(
                'Comparing tracks',
                this.match(inputs, options),
                inputs.tracks.length,
                'items',
            );
            const search: Search = {
                ...options,
                id: newId(),
                caseSensitive: this.state.getState().runningCaseSensitive ?? options.caseSensitive,
                ranAt: new Date().toISOString(),
                groupCount: 0,
                picks: [],
                rules: [],
                waivedSetIds: options.skipIntentional ? [] : inputs.intentionalSets.map(({ id }) => id),
            };
            if (this.grouping) this.grouping.pacer.cancelled = true;
            this.grouping = { inputs, pacer: new Pacer(), finished: Promise.resolve() };
            this.state.setState({ search, matches, runningCaseSensitive: null });
            await this.revise({});
        });
        this.state.setState({ runningCaseSensitive: null });
        return outcome;
    }

    async setCaseSensitive(caseSensitive: boolean): Promise<void> {
        if (this.state.getState().runningCaseSensitive === null) await this.revise({ caseSensitive });
        else this.state.setState({ runningCaseSensitive: caseSensitive });
    }

    pick(group: DupeGroup, track: Track): Promise<void> {
        return this.revise({ picks: withPick(this.state.getState().search?.picks ?? [], group, track) });
    }

    applyFilter(rules: readonly FilterRule[], overrideManual: boolean): Promise<void> {
        return this.revise(overrideManual ? { rules, picks: [] } : { rules });
    }

    /** The groups and keepers once they are up to date with the library; null before the first search. */
    async findings(): Promise<Findings | null> {
        for (let awaited = null; awaited !== this.grouping; await awaited?.finished) awaited = this.grouping;
        const { search, matches } = this.state.getState();
        if (!search || !matches) return null;
        return { search, groups: underSetting(matches, search.caseSensitive).groups, keeperOf: keeperFinder(search) };
    }

    private match({ tracks, intentionalSets }: Inputs, options: SearchOptions) {
        return findMatches(tracks, options, markedIds(options.skipIntentional ? intentionalSets : []));
    }

    private regroup(): void {
        const inputs = this.catalog.shown.getState();
        const { search } = this.state.getState();
        const last = this.grouping;
        if (!search) return;
        if (last?.inputs.tracks === inputs.tracks && last.inputs.intentionalSets === inputs.intentionalSets) return;
        if (last) last.pacer.cancelled = true;

        const pacer = new Pacer();
        const work = async () => {
            const matches = await pacer.run(this.match(inputs, search));
            if (pacer.cancelled) return;
            const picks = this.catalog.tracksOf(this.state.getState().search?.picks ?? []).map(({ id }) => id);
            this.state.setState({ matches });
            // Nothing of the user's is in this write: it drops deleted picks and recounts, as the next launch would.
            await this.revise({ picks }).catch(() => undefined);
        };
        const finished = work().catch((error: unknown) => {
            if (!(error instanceof Cancelled)) throw error;
        });
        this.grouping = { inputs, pacer, finished };
    }

    /** Shows the change at once, then stores it. If that fails, the stored search comes back and the caller is told. */
    private async revise(fields: Partial<Search>): Promise<void> {
        const { search: before, matches } = this.state.getState();
        if (!before) return;
        const search = { ...before, ...fields };
        if (matches) search.groupCount = underSetting(matches, search.caseSensitive).groups.length;
        this.state.setState({ search });

        await this.saves(async () => {
            const latest = this.state.getState().search;
            if (!latest || latest === this.saved) return;
            try {
                // One search is kept: a new one replaces it.
                await this.store.transaction({
                    delete: { searches: this.saved ? [this.saved.id] : [] },
                    put: { searches: [latest] },
                });
                this.saved = latest;
            } catch (error) {
                this.revertToSaved(latest);
                throw error;
            }
        });
    }

    private revertToSaved(unsaved: Search): void {
        if (this.saved?.id === unsaved.id) return this.state.setState({ search: this.saved });
        if (this.grouping) this.grouping.pacer.cancelled = true;
        this.grouping = null;
        this.state.setState({ search: this.saved, matches: null });
        this.regroup();
    }
}
