import { countIn, planPurge } from '../../dedupe/purgePlan';
import type { GroupPlan, PurgePlan, SkipReason, SpareReason, Tally } from '../../dedupe/purgePlan';
import type { ExportedGroup } from '../../formats/textExport';
import type { Search } from '../../types/search';
import { StorageFull } from '../../types/storage';
import type { Track } from '../../types/track';
import { appendTo } from '../../utils/collections';
import { Pacer } from '../../utils/steps';
import { BATCH_SIZE } from '../catalog';
import { hasRecordedSize, isIntact, unreachableRootIds } from '../files/fileChecks';
import { indexFileUsers } from '../files/fileUsers';
import { markedIds } from '../intentional';
import type { Job } from '../operations';
import { removalOf } from '../removal';
import type { Findings } from '../searching';
import { namingDiskFull } from '../storage/diskFull';
import type { Workbench } from '../workbench';
import { noteNewKeepers, queueCloudTracks, queuedIds } from './cloudQueue';
import { moveToTrash } from './trashMove';
import { settleTrash, unsettledEntries } from './trashRestore';

/** Keeps a huge group of like files from costing the square of its size. The keeper is always watched. */
const MAX_TWINS = 16;

export interface PreparedPurge extends PurgePlan {
    search: Search;
}

export interface PurgeSummary {
    removed: number;
    trashed: number;
    failed: number;
    /** Records removed whose file stayed, because a remaining track uses it. */
    sharedFiles: number;
    queued: number;
    cloudPlaylist: string | null;
    skipped: Tally<SkipReason>;
    spared: Tally<SpareReason>;
    /** The tracks removed or queued. */
    purgedIds: Set<string>;
}

export const emptySummary = (plan: PurgePlan): PurgeSummary => ({
    removed: 0,
    trashed: 0,
    failed: 0,
    sharedFiles: 0,
    queued: 0,
    cloudPlaylist: null,
    skipped: { ...plan.skipped },
    spared: {},
    purgedIds: new Set(),
});

/** Each group that lost a track, as its keeper and the tracks that went. */
export const purgedGroups = (plan: PurgePlan, { purgedIds }: PurgeSummary): ExportedGroup[] =>
    plan.groups
        .map(({ keeper, members }) => ({
            keeper,
            members: members.filter((one) => one === keeper || purgedIds.has(one.id)),
        }))
        .filter(({ members }) => members.length > 1);

export const preparePurge = async (bench: Workbench, findings: Findings, trash: boolean): Promise<PreparedPurge> => {
    const { search, groups, keeperOf } = findings;
    const context = {
        trash,
        unreachableRootIds: await unreachableRootIds(bench),
        queuedIds: queuedIds(bench.catalog),
        markedIds: markedIds(bench.catalog.all('intentionalSets'), search.waivedSetIds),
    };
    return { ...(await new Pacer().run(planPurge(groups, keeperOf, context))), search };
};

/** One run of a plan. The summary is filled in as it goes, so it is right after a cancel or a failure too. */
export class PurgeRun {
    /** Records waiting to be removed, and cloud tracks waiting to be queued, each with its keeper. */
    private removals = new Map<string, string>();
    private readonly queue = new Map<string, string>();
    private usersOf: Awaited<ReturnType<typeof indexFileUsers>> | null = null;
    private unsettledIds = new Set<string>();
    private done = 0;

    constructor(
        private readonly bench: Workbench,
        private readonly job: Job,
        private readonly plan: PreparedPurge,
        private readonly summary: PurgeSummary,
    ) {}

    async run(): Promise<void> {
        const { bench, job, plan } = this;
        const { catalog } = bench;
        job.begin(
            'Purging',
            plan.groups.reduce((total, { others }) => total + others.length, 0),
        );
        await settleTrash(bench);
        await noteNewKeepers(catalog, new Set(plan.groups.map(({ keeper }) => keeper.id)));
        this.unsettledIds = new Set(unsettledEntries(catalog).map(({ track }) => track.id));
        const marked = markedIds(catalog.all('intentionalSets'), plan.search.waivedSetIds);
        const queued = queuedIds(catalog);
        try {
            for (const group of plan.groups) {
                const reason = await this.whySkipped(group, marked);
                if (reason) countIn(this.summary.skipped, reason);
                else await this.purgeGroup(group, queued);
                await job.reach((this.done += reason ? group.others.length : 0));
            }
        } finally {
            await this.writeRemovals();
            await this.writeQueue();
        }
    }

    /** The plan may be old by now, so each group is checked again as its turn comes. */
    private async whySkipped({ keeper, members, others }: GroupPlan, marked: Set<string>): Promise<SkipReason | null> {
        const { catalog } = this.bench;
        if (members.some(({ id, status }) => catalog.get('tracks', id)?.status !== status)) return 'libraryChanged';
        if (members.some(({ id }) => marked.has(id))) return 'marked';
        if (keeper.status === 'local' && !(await isIntact(this.bench, keeper))) return 'keeperFileMissing';
        for (const { track, fate } of others) {
            if (track.status !== 'local' || fate === 'unreachable') continue;
            if (this.unsettledIds.has(track.id) || !(await isIntact(this.bench, track))) return 'fileChanged';
            await this.job.breathe();
        }
        return null;
    }

    private async purgeGroup({ keeper, others }: GroupPlan, queued: Set<string>): Promise<void> {
        const bySize = new Map<number | null, Track[]>();
        for (const { track } of others) if (track.status === 'local') appendTo(bySize, track.sizeBytes, track);
        for (const { track, fate } of others) {
            if (fate === 'trash') await this.trash(track, keeper, bySize.get(track.sizeBytes)?.slice(-MAX_TWINS) ?? []);
            else if (fate === 'removeDead' || fate === 'removeLocal') this.removals.set(track.id, keeper.id);
            else if (fate === 'queue' && !queued.has(track.id)) this.queue.set(track.id, keeper.id);
            else countIn(this.summary.spared, fate === 'queue' ? 'alreadyQueued' : fate);
            if (this.removals.size >= BATCH_SIZE) await this.writeRemovals();
            await this.job.reach(++this.done);
        }
    }

    /** `twins` are members of the track's size: any of them may be the same file behind a link that can't be seen. */
    private async trash(track: Track, keeper: Track, twins: Track[]): Promise<void> {
        this.usersOf ??= await indexFileUsers(this.bench, this.job);
        try {
            const place = this.bench.catalog.placeOf(track);
            const users = place ? await this.usersOf(place) : { certain: [], possible: [] };
            const shared = users.certain.some(({ id }) => id !== track.id);
            if (!shared && (await this.move(track, keeper, [...users.possible, ...twins])) === 'trashed') {
                this.summary.trashed++;
                this.noteRemoved(track.id);
            } else if (keeper.status === 'local' && !(await isIntact(this.bench, keeper))) {
                this.summary.failed++;
            } else {
                this.removals.set(track.id, keeper.id);
                await this.writeRemovals();
                this.summary.sharedFiles++;
            }
        } catch (error) {
            this.summary.failed++;
            if (namingDiskFull(error) instanceof StorageFull) throw error;
        }
    }

    private async move(track: Track, keeper: Track, possibleUsers: Track[]) {
        const witnessIds = keeper.status === 'local' ? [keeper.id] : [];
        for (const user of this.bench.catalog.tracksOf(possibleUsers.map(({ id }) => id))) {
            if (user.id !== track.id && (await hasRecordedSize(this.bench, user))) witnessIds.push(user.id);
        }
        return moveToTrash(this.bench, track, keeper.id, witnessIds);
    }

    private noteRemoved(id: string): void {
        this.summary.removed++;
        this.summary.purgedIds.add(id);
    }

    private async writeRemovals(): Promise<void> {
        const heirs = this.removals;
        if (heirs.size === 0) return;
        this.removals = new Map();
        await this.bench.catalog.commit(() => removalOf(this.bench.catalog, heirs));
        for (const id of heirs.keys()) this.noteRemoved(id);
    }

    private async writeQueue(): Promise<void> {
        if (this.queue.size === 0) return;
        this.summary.cloudPlaylist = await queueCloudTracks(
            this.bench.catalog,
            this.queue,
            this.plan.search.waivedSetIds,
        );
        this.summary.queued = this.queue.size;
        for (const id of this.queue.keys()) this.summary.purgedIds.add(id);
    }
}
