import { createStore } from 'zustand/vanilla';
import type { AppError } from '../../types/errors';
import { OPERATION_KINDS, type Operation, type OperationName } from '../../types/records';
import type { LibraryStore } from '../../types/storage';
import { toAppError } from '../../utils/errors';
import { createQueue } from '../../utils/queue';
import { Cancelled } from '../../utils/steps';
import { Job, type Progress } from './job';

export interface OperationsState {
    /** The operation that is running, or else the last one. */
    current: Progress | null;
    /** One that a kill cut short, until it is dismissed or has been run to its end. Then the next, if there is one. */
    interrupted: Operation | null;
}

export interface Outcome extends Operation {
    failure: AppError | null;
}

type Work = (job: Job) => Promise<void>;

/** Runs everything that changes the library, one thing at a time. Only `commands.ts` starts work here. */
export class Operations {
    readonly state = createStore<OperationsState>(() => ({ current: null, interrupted: null }));
    private readonly queue = createQueue();
    private readonly jobs = new Set<Job>();
    private readonly backgroundJobs = new Set<Job>();
    private readonly notices = new Map<OperationName, Operation>();
    private closed = false;

    constructor(
        private readonly store: LibraryStore,
        /** Wraps each piece of work once its turn has come. */
        private readonly around: <T>(work: () => Promise<T>) => Promise<T>,
    ) {}

    /** An interrupted operation stays stored as running for as long as its notice lasts, so each launch finds it. */
    async failInterrupted(): Promise<void> {
        for (const operation of await this.store.query('operations')) {
            if (operation.state !== 'running') continue;
            this.notices.set(operation.id, { ...operation, state: 'failed', error: 'The app closed while it ran.' });
        }
        this.showNotice();
    }

    dismissInterrupted(): void {
        const { interrupted } = this.state.getState();
        if (interrupted) void this.settle(interrupted);
    }

    /** Resolves with how the operation ended; it never rejects. Work done before a cancel or a failure stays. */
    run(name: OperationName, work: Work): Promise<Outcome> {
        const job = this.newJob(name, this.jobs, (current) => this.state.setState({ current }));
        job.update({});
        return this.exclusively(async () => {
            await this.record({ ...job.progress, state: 'running' });
            const outcome = await this.perform(job, this.jobs, work);
            if (outcome.state === 'done' || !this.notices.has(name)) await this.settle(outcome);
            return outcome;
        });
    }

    /** Runs unseen. It gives way to anything that the user starts, and then begins again. */
    async runInBackground(name: OperationName, work: Work): Promise<Outcome> {
        const job = this.newJob(name, this.backgroundJobs, () => undefined);
        const outcome = await this.queue(() => this.around(() => this.perform(job, this.backgroundJobs, work)));
        return outcome.state === 'cancelled' && !this.closed ? this.runInBackground(name, work) : outcome;
    }

    /** For a short change to the library, which must not overlap an operation. */
    exclusively<T>(work: () => Promise<T>): Promise<T> {
        this.backgroundJobs.forEach((job) => job.cancel());
        return this.queue(() => this.around(work));
    }

    cancel(): void {
        this.jobs.forEach((job) => job.cancel());
    }

    /** Cancels all work, and waits for it to stop. */
    close(): Promise<void> {
        this.closed = true;
        this.cancel();
        return this.exclusively(async () => undefined);
    }

    private newJob(id: OperationName, among: Set<Job>, show: (progress: Progress) => void): Job {
        const kind = OPERATION_KINDS[id];
        const job = new Job(
            { id, kind, state: 'idle', done: 0, total: 0, error: null, label: 'Starting', unit: 'items' },
            show,
        );
        among.add(job);
        return job;
    }

    private async perform(job: Job, among: Set<Job>, work: Work): Promise<Outcome> {
        let failure: AppError | null = null;
        try {
            await job.checkpoint();
            job.update({ state: 'running' });
            await work(job);
            job.update({ state: 'done' });
        } catch (error) {
            failure = error instanceof Cancelled ? null : toAppError(error);
            job.update(failure ? { state: 'failed', error: failure.message } : { state: 'cancelled' });
        }
        among.delete(job);
        return { ...job.progress, failure };
    }

    private showNotice(): void {
        const [interrupted = null] = this.notices.values();
        this.state.setState({ interrupted });
    }

    /** Stores how an operation ended, and takes down any notice that it was interrupted. */
    private settle(operation: Operation): Promise<void> {
        if (this.notices.delete(operation.id)) this.showNotice();
        return this.record(operation);
    }

    /** On a full disk this note is lost, and the operation goes ahead. */
    private async record({ id, kind, state, done, total, error }: Operation): Promise<void> {
        await this.store.put('operations', [{ id, kind, state, done, total, error }]).catch(() => undefined);
    }
}
