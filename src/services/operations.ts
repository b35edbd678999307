import { createStore } from 'zustand/vanilla';
import type { Operation } from '../types/records';
import type { LibraryStore } from '../types/storage';
import { createQueue } from '../utils/queue';
import { Cancelled, Pacer, type Steps } from '../utils/steps';
import { messageOf } from '../utils/wording';
import type { Catalog } from './catalog';
import { namingDiskFull } from './storage/diskFull';

const REDRAW_MS = 80;

export type Unit = 'items' | 'bytes' | 'percent';

export interface Progress extends Operation {
    label: string;
    unit: Unit;
}

/** What a running operation is handed: its progress and its pace. */
export class Job extends Pacer {
    private shownAt = -Infinity;
    /** Ahead of `progress` between two redraws. */
    private done = 0;

    constructor(
        public progress: Progress,
        private readonly show: (progress: Progress) => void,
    ) {
        super();
    }

    update(fields: Partial<Progress>): void {
        this.progress = { ...this.progress, done: this.done, ...fields };
        this.shownAt = performance.now();
        this.show(this.progress);
    }

    begin(label: string, total: number, unit: Unit = 'items'): void {
        this.done = 0;
        this.update({ label, total, unit });
    }

    /** Records progress, then breathes: the place between two items where a cancelled operation stops. */
    reach(done: number): Promise<void> {
        this.note(done);
        return this.breathe();
    }

    async inSteps<T>(label: string, steps: Steps<T>, total = 100, unit: Unit = 'percent'): Promise<T> {
        this.begin(label, total, unit);
        const result = await this.run(steps, (share) => this.note(Math.floor(share * total)));
        this.note(total);
        return result;
    }

    cancel(): void {
        this.cancelled = true;
        this.update({ state: 'cancelling' });
    }

    private note(done: number): void {
        this.done = done;
        if (performance.now() - this.shownAt >= REDRAW_MS) this.update({});
    }
}

export interface OperationsState {
    /** The operation that is running, or else the last one. */
    current: Progress | null;
    /** The one that a kill cut short, found at launch. */
    interrupted: Operation | null;
}

/** Runs every operation, one at a time. */
export class Operations {
    readonly state = createStore<OperationsState>(() => ({ current: null, interrupted: null }));
    private readonly queue = createQueue();
    private readonly jobs = new Set<Job>();
    private readonly backgroundJobs = new Set<Job>();

    constructor(
        private readonly store: LibraryStore,
        private readonly catalog: Catalog,
    ) {}

    async failInterrupted(): Promise<void> {
        for (const operation of await this.store.query('operations')) {
            if (operation.state !== 'running') continue;
            const interrupted: Operation = { ...operation, state: 'failed', error: 'The app closed while it ran.' };
            this.state.setState({ interrupted });
            await this.record(interrupted);
        }
    }

    /** Resolves with how the operation ended; it never rejects. Work done before a cancel or a failure stays. */
    run(kind: Operation['kind'], work: (job: Job) => Promise<void>): Promise<Operation> {
        const job = this.newJob(kind, this.jobs, (current) => this.state.setState({ current }));
        job.update({});
        return this.exclusively(async () => {
            await this.record({ ...job.progress, state: 'running' });
            await this.perform(job, this.jobs, work);
            await this.record(job.progress);
            return job.progress;
        });
    }

    /** Runs unseen. It gives way to anything that the user starts, and then begins again. */
    async runInBackground(kind: Operation['kind'], work: (job: Job) => Promise<void>): Promise<Operation> {
        const job = this.newJob(kind, this.backgroundJobs, () => undefined);
        await this.queue(() => this.catalog.quietly(() => this.perform(job, this.backgroundJobs, work)));
        return job.progress.state === 'cancelled' ? this.runInBackground(kind, work) : job.progress;
    }

    /** For a short change to the library, which must not overlap an operation. */
    exclusively<T>(work: () => Promise<T>): Promise<T> {
        this.backgroundJobs.forEach((job) => job.cancel());
        return this.queue(() => this.catalog.quietly(work));
    }

    cancel(): void {
        this.jobs.forEach((job) => job.cancel());
    }

    private newJob(kind: Operation['kind'], among: Set<Job>, show: (progress: Progress) => void): Job {
        const job = new Job(
            { id: kind, kind, state: 'idle', done: 0, total: 0, error: null, label: 'Starting', unit: 'items' },
            show,
        );
        among.add(job);
        return job;
    }

    private async perform(job: Job, among: Set<Job>, work: (job: Job) => Promise<void>): Promise<void> {
        try {
            await job.breathe();
            job.update({ state: 'running' });
            await work(job);
            job.update({ state: 'done' });
        } catch (error) {
            if (error instanceof Cancelled) job.update({ state: 'cancelled' });
            else job.update({ state: 'failed', error: messageOf(namingDiskFull(error)) });
        }
        among.delete(job);
    }

    /** The last operation of each kind is kept. On a full disk this note is lost, and the operation goes ahead. */
    private async record({ id, kind, state, done, total, error }: Operation): Promise<void> {
        await this.store.put('operations', [{ id, kind, state, done, total, error }]).catch(() => undefined);
    }
}
