import { countRemoved, type GroupPlan } from '../../dedupe/purging/purgePlan';
import type { Purged } from '../../dedupe/purging/sureMatch';
import type { Track } from '../../types/track';
import { appendTo } from '../../utils/collections';
import { isDiskFull } from '../../utils/errors';
import { idOf, newId } from '../../utils/ids';
import { sortInSteps } from '../../utils/steps';
import type { LibraryContext } from '../catalog/libraryContext';
import { removalOf } from '../catalog/removal';
import { hasRecordedSize } from '../files/fileChecks';
import { indexFileUsers } from '../files/fileUsers';
import { inBatches } from '../operations/batches';
import type { Job } from '../operations/job';
import { recoverTrash } from '../trash/recoverTrash';
import { moveToTrash } from '../trash/trashMove';
import { queueCloudTracks } from './cloudQueue';
import { groupChecker } from './groupCheck';
import type { PreparedPurge, PurgeSummary } from './purgeSummary';

/** Keeps a huge group of like files from costing the square of its size. The keeper is always watched. */
const MAX_TWINS = 16;

const isLocal = ({ status }: Track): boolean => status === 'local';

const filesIn = ({ going }: GroupPlan): number => going.filter(({ track }) => isLocal(track)).length;

/** One run of a plan. The summary is filled in as it goes, so it is right after a cancel or a failure too. */
export class PurgeRun {
    private readonly id = newId();
    /** Records that wait to be removed, and cloud tracks that wait to be queued. */
    private readonly toRemove: Purged[] = [];
    private readonly toQueue: Purged[] = [];

    constructor(
        private readonly context: LibraryContext,
        private readonly job: Job,
        private readonly summary: PurgeSummary,
        private readonly plan: PreparedPurge,
    ) {}

    async run(trashFiles: boolean): Promise<void> {
        await recoverTrash(this.context);
        const whySkipped = groupChecker(this.context, this.job, this.plan.search.unskippedSetIds);
        const passes = async (group: GroupPlan): Promise<boolean> => {
            const reason = await whySkipped(group);
            if (reason) this.summary.skipped.push({ group, reason });
            return !reason;
        };
        const movesFiles = (group: GroupPlan) => trashFiles && filesIn(group) > 0;
        try {
            await this.purgeRecords(
                this.plan.groups.filter((group) => !movesFiles(group)),
                passes,
            );
            await this.purgeFiles(this.plan.groups.filter(movesFiles), passes);
        } finally {
            await this.writeQueue();
        }
        await this.writeRemovals();
    }

    private async purgeRecords(groups: GroupPlan[], passes: (group: GroupPlan) => Promise<boolean>): Promise<void> {
        this.job.begin('Checking groups', groups.length);
        for (const [index, group] of groups.entries()) {
            await this.job.reportProgress(index);
            if (await passes(group)) for (const purged of group.going) this.defer(purged);
        }
    }

    /** Progress counts the files that have moved. One that won't move leaves the total. */
    private async purgeFiles(groups: GroupPlan[], passes: (group: GroupPlan) => Promise<boolean>): Promise<void> {
        if (groups.length === 0) return;
        const { job, summary } = this;
        let waiting = groups.reduce((count, group) => count + filesIn(group), 0);
        const dealtWith = (count: number) => job.reportProgress(summary.trashed, summary.trashed + (waiting -= count));
        job.begin('Moving files to the trash', waiting);
        const usersOf = await indexFileUsers(this.context, job);

        for (const plan of groups) {
            if (!(await passes(plan))) {
                await dealtWith(filesIn(plan));
                continue;
            }
            const bySize = new Map<number | null, Track[]>();
            for (const track of plan.group.members) if (isLocal(track)) appendTo(bySize, track.sizeBytes, track);
            for (const purged of plan.going) {
                const { track } = purged;
                if (!isLocal(track)) {
                    this.defer(purged);
                    continue;
                }
                // A member of the same size may be the same file, behind a link that can't be seen.
                await this.trash(purged, usersOf, bySize.get(track.sizeBytes)?.slice(-MAX_TWINS) ?? []);
                await dealtWith(1);
            }
        }
    }

    private defer(purged: Purged): void {
        (purged.track.status === 'cloud' ? this.toQueue : this.toRemove).push(purged);
    }

    private async trash(purged: Purged, usersOf: Awaited<ReturnType<typeof indexFileUsers>>, twins: Track[]) {
        const { context, summary } = this;
        const { track, keeper } = purged;
        try {
            const ref = context.catalog.fileRefOf(track);
            const users = ref ? await usersOf(ref) : { certain: [], possible: [] };
            const shared = users.certain.some(({ id }) => id !== track.id);
            if (!shared && (await this.move(purged, [...users.possible, ...twins])) === 'trashed') {
                summary.trashed++;
                summary.trashedBytes += track.sizeBytes ?? 0;
                this.count(track);
            } else if (isLocal(keeper) && !(await hasRecordedSize(context, keeper))) {
                summary.failed++;
            } else {
                await this.removeRecords([purged]);
                summary.sharedFiles++;
            }
        } catch (error) {
            summary.failed++;
            if (isDiskFull(error)) throw error;
        }
    }

    private async move({ track, keeper, waivedDoubt }: Purged, possibleUsers: Track[]) {
        const witnessIds = isLocal(keeper) ? [keeper.id] : [];
        for (const user of this.context.catalog.tracksOf(possibleUsers.map(idOf))) {
            const isNew = user.id !== track.id && !witnessIds.includes(user.id);
            if (isNew && (await hasRecordedSize(this.context, user))) witnessIds.push(user.id);
        }
        return moveToTrash(this.context, { track, purgeId: this.id, keeperId: keeper.id, waivedDoubt, witnessIds });
    }

    private count(track: Track): void {
        countRemoved(this.summary.removed, track);
        this.summary.purgedIds.add(track.id);
    }

    private async removeRecords(batch: Purged[]): Promise<void> {
        const { catalog } = this.context;
        await catalog.commit(() =>
            removalOf(
                catalog,
                batch.map(({ track, keeper, waivedDoubt }) => ({ id: track.id, keeperId: keeper.id, waivedDoubt })),
            ),
        );
        for (const { track } of batch) this.count(track);
    }

    /** In import order, which is their order on disk: a batch then rewrites a few pages, not one for each record. */
    private async writeRemovals(): Promise<void> {
        const sorted = await this.job.run(
            sortInSteps(this.toRemove, (a, b) => a.track.importOrder - b.track.importOrder),
        );
        await inBatches(this.job, 'Removing records', sorted, (batch) => this.removeRecords(batch));
    }

    private async writeQueue(): Promise<void> {
        if (this.toQueue.length === 0) return;
        this.summary.cloudPlaylist = await queueCloudTracks(
            this.context.catalog,
            this.toQueue,
            this.plan.search.unskippedSetIds,
        );
        for (const { track } of this.toQueue) this.count(track);
    }
}
