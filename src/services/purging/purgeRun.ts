import { countIn, type GroupPlan, type SkipReason } from '../../dedupe/purgePlan';
import { StorageFull } from '../../types/errors';
import type { Track } from '../../types/track';
import { appendTo } from '../../utils/collections';
import { sortInSteps } from '../../utils/steps';
import { inBatches } from '../batches';
import { hasRecordedSize, isIntact } from '../files/fileChecks';
import { indexFileUsers } from '../files/fileUsers';
import { markedIds } from '../intentional';
import type { Job } from '../operations';
import { removalOf, type Heirs } from '../removal';
import { namingDiskFull } from '../storage/diskFull';
import type { Workbench } from '../workbench';
import { noteNewKeepers, queueCloudTracks, queuedIds } from './cloudQueue';
import type { PreparedPurge, PurgeSummary } from './purgeOutline';
import { moveToTrash } from './trashMove';
import { settleTrash, unsettledEntries } from './trashRestore';

/** Keeps a huge group of like files from costing the square of its size. The keeper is always watched. */
const MAX_TWINS = 16;

/** One run of a plan. The summary is filled in as it goes, so it is right after a cancel or a failure too. */
export class PurgeRun {
    /** Records waiting to be removed, and cloud tracks waiting to be queued, each with its keeper's id. */
    private readonly removals: [Track, string][] = [];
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
            plan.fates.trash ? 'Moving files to the trash' : 'Checking groups',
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
            await this.writeQueue();
        }
        await this.writeRemovals();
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
            else if (fate === 'removeDead' || fate === 'removeLocal') this.removals.push([track, keeper.id]);
            else if (fate === 'queue' && !queued.has(track.id)) this.queue.set(track.id, keeper.id);
            else countIn(this.summary.spared, fate === 'queue' ? 'alreadyQueued' : fate);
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
                await this.removeRecords(new Map([[track.id, keeper.id]]));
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

    private async removeRecords(heirs: Heirs): Promise<void> {
        await this.bench.catalog.commit(() => removalOf(this.bench.catalog, heirs));
        for (const id of heirs.keys()) this.noteRemoved(id);
    }

    /** In import order, which is their order on disk: a batch then rewrites a few pages, not one for each record. */
    private async writeRemovals(): Promise<void> {
        if (this.removals.length === 0) return;
        const sorted = await this.job.run(sortInSteps(this.removals, (a, b) => a[0].importOrder - b[0].importOrder));
        await inBatches(this.job, 'Removing records', sorted, (batch) =>
            this.removeRecords(new Map(batch.map(([{ id }, keeperId]) => [id, keeperId]))),
        );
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
