import { createStore } from 'zustand/vanilla';
import { togglePick } from '../dedupe/judging/keepers';
import { createJudge, toggleKept, type SearchResults } from '../dedupe/judging/verdicts';
import { searchLibrary, underSetting } from '../dedupe/matching/findMatches';
import { ALL_GROUPS, groupsInView, idsAmong, narrowingOf } from '../dedupe/views/groupView';
import type { AppError } from '../types/errors';
import type { GroupView, Narrowing } from '../types/groupView';
import type { DupeGroup, FilterRule, Matches, Search, SearchOptions, Waiver } from '../types/search';
import type { LibraryStore } from '../types/storage';
import type { Track } from '../types/track';
import { toAppError } from '../utils/errors';
import { idOf, newId } from '../utils/ids';
import { createQueue } from '../utils/queue';
import { forEachInSteps, Pacer, type Steps } from '../utils/steps';
import type { Catalog, CatalogState } from './catalog/catalog';
import type { Job } from './operations/job';

export interface SearchState {
    search: Search | null;
    /** Null until a stored search has been regrouped at launch, and after a failure. */
    matches: Matches | null;
    /** Why the last regrouping failed. */
    failure: AppError | null;
    /** The case setting of a search that is still running. */
    runningCaseSensitive: boolean | null;
}

type Inputs = Pick<CatalogState, 'tracks' | 'intentionalSets'>;

/**
 * The current search. Its groups and keepers are always derived from the stored Search and the library, for both
 * case settings at once, so no switch can race with a search or leave a result for an earlier setting behind.
 */
export class Searching {
    readonly state = createStore<SearchState>(() => ({
        search: null,
        matches: null,
        failure: null,
        runningCaseSensitive: null,
    }));
    /** What the stored search was showing. */
    viewAtLaunch: Narrowing = ALL_GROUPS;
    private readonly saves = createQueue();
    private saved: Search | null = null;
    private grouping: { inputs: Inputs; pacer: Pacer; finished: Promise<unknown> } | null = null;

    constructor(
        private readonly store: LibraryStore,
        private readonly catalog: Catalog,
    ) {}

    async restore(): Promise<void> {
        this.saved = (await this.store.query('searches')).at(-1) ?? null;
        const [stored] = await this.store.query('views');
        if (stored && stored.searchId === this.saved?.id) this.viewAtLaunch = narrowingOf(stored);
        this.state.setState({ search: this.saved });
        this.catalog.state.subscribe(() => this.regroup());
        this.regroup();
    }

    /** From the tap on Run to the end of `work`, the case switch applies to the coming search. */
    async whileRunning<T>(caseSensitive: boolean, work: () => Promise<T>): Promise<T> {
        this.state.setState({ runningCaseSensitive: caseSensitive });
        return work().finally(() => this.state.setState({ runningCaseSensitive: null }));
    }

    /** A cancelled or failed search leaves the one before it in place. */
    async run(job: Job, options: SearchOptions): Promise<void> {
        const inputs = { tracks: this.catalog.all('tracks'), intentionalSets: this.catalog.all('intentionalSets') };
        const matches = await job.inSteps(
            'Comparing tracks',
            this.match(inputs, options),
            inputs.tracks.length,
            'items',
        );
        const { search: before, runningCaseSensitive } = this.state.getState();
        const search: Search = {
            criteria: options.criteria,
            toleranceSec: options.toleranceSec,
            skipIntentional: options.skipIntentional,
            caseSensitive: runningCaseSensitive ?? options.caseSensitive,
            id: newId(),
            ranAt: new Date().toISOString(),
            groupCount: 0,
            picks: before?.picks ?? [],
            keptIds: before?.keptIds ?? [],
            preferredIds: [],
            waivers: {},
            rules: [],
            unskippedSetIds: options.skipIntentional ? [] : inputs.intentionalSets.map(idOf),
        };
        if (this.grouping) this.grouping.pacer.cancelled = true;
        this.grouping = { inputs, pacer: new Pacer(), finished: Promise.resolve() };
        this.state.setState({ search, matches, failure: null, runningCaseSensitive: null });
        await this.revise({});
    }

    async setCaseSensitive(caseSensitive: boolean): Promise<void> {
        if (this.state.getState().runningCaseSensitive === null) await this.revise({ caseSensitive });
        else this.state.setState({ runningCaseSensitive: caseSensitive });
    }

    togglePick(group: DupeGroup, track: Track): Promise<void> {
        return this.revise({ picks: togglePick(this.state.getState().search?.picks ?? [], group, track) });
    }

    async toggleKept(group: DupeGroup, track: Track): Promise<void> {
        const { search } = this.state.getState();
        if (!search) return;
        const verdict = createJudge(search, this.catalog.state.getState())(group);
        await this.revise({ keptIds: toggleKept(search.keptIds, verdict, track) });
    }

    addWaivers(waivers: Search['waivers']): Promise<void> {
        return this.revise({ waivers: { ...this.state.getState().search?.waivers, ...waivers } });
    }

    prefer(preferredIds: Search['preferredIds']): Promise<void> {
        return this.revise({ preferredIds });
    }

    /** On a full disk the view is still shown, and the next launch shows the last one that was stored. */
    async storeView(view: Narrowing): Promise<void> {
        const { search } = this.state.getState();
        if (search)
            await this.store
                .put('views', [{ id: 'current', searchId: search.id, ...narrowingOf(view) }])
                .catch(() => undefined);
    }

    /** The rules choose in every group, but the override releases only the picks and preferences in those that `view` covers. */
    async applyFilter(rules: readonly FilterRule[], overrideManual: boolean, view?: GroupView): Promise<void> {
        const results = overrideManual ? await this.results(view) : null;
        if (!results) return this.revise({ rules });
        const { picks, preferredIds } = results.search;
        const released = idsAmong(results.groups, picks.concat(preferredIds));
        const holds = (id: string) => !released.has(id);
        return this.revise({ rules, picks: picks.filter(holds), preferredIds: preferredIds.filter(holds) });
    }

    /** The groups and verdicts once they are up to date with the library; null before the first search. */
    async results(view: GroupView = ALL_GROUPS): Promise<SearchResults | null> {
        await this.regrouped();
        const { search, matches, failure } = this.state.getState();
        if (failure) throw failure;
        if (!search || !matches) return null;
        const groups = groupsInView(matches, search.caseSensitive, view).covered;
        const library = this.catalog.state.getState();
        return { search, groups, judge: createJudge(search, library), library };
    }

    /** Waits for the regrouping that is under way, and for any that replaces it meanwhile. */
    async regrouped(): Promise<void> {
        const { grouping } = this;
        await grouping?.finished;
        if (this.grouping !== grouping) await this.regrouped();
    }

    private match(inputs: Inputs, options: SearchOptions) {
        return searchLibrary(inputs, options);
    }

    private regroup(): void {
        const inputs = this.catalog.state.getState();
        const { search } = this.state.getState();
        const last = this.grouping;
        if (!search) return;
        if (last?.inputs.tracks === inputs.tracks && last.inputs.intentionalSets === inputs.intentionalSets) return;
        if (last) last.pacer.cancelled = true;

        const pacer = new Pacer();
        const work = async () => {
            const matches = await pacer.run(this.match(inputs, search));
            const choices = await pacer.run(this.choicesOfPresentTracks());
            if (pacer.cancelled) return;
            this.state.setState({ matches, failure: null });
            // If this write fails, no choice of the user's is lost: the next launch works the same out again.
            await this.revise(choices()).catch(() => undefined);
        };
        const finished = work().catch((error: unknown) => {
            // One that was cancelled has a successor. After a failure the old groups may hold tracks that are gone.
            if (!pacer.cancelled) this.state.setState({ matches: null, failure: toAppError(error) });
        });
        this.grouping = { inputs, pacer, finished };
    }

    /** There can be a waiver for every copy, so those are sifted in steps. The rest is read when the result is called. */
    private *choicesOfPresentTracks(): Steps<() => Partial<Search>> {
        const isPresent = (id: string) => !!this.catalog.get('tracks', id);
        const before = this.state.getState().search?.waivers ?? {};
        const present: Record<string, Waiver> = {};
        yield* forEachInSteps(Object.keys(before), (id) => {
            const waiver = before[id];
            if (waiver && isPresent(id) && isPresent(waiver.keeperId)) present[id] = waiver;
        });
        return () => {
            const {
                picks = [],
                keptIds = [],
                preferredIds = [],
                waivers = before,
            } = this.state.getState().search ?? {};
            return {
                picks: picks.every(isPresent) ? picks : picks.filter(isPresent),
                keptIds: keptIds.filter(isPresent),
                preferredIds: preferredIds.filter(isPresent),
                waivers: waivers === before ? present : waivers,
            };
        };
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
