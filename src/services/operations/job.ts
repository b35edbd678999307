import type { Operation } from '../../types/records';
import { Pacer, type Steps } from '../../utils/steps';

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

    /** Records progress between two items, which is where a cancelled operation stops. The total can be revised too. */
    reportProgress(done: number, total = this.progress.total): Promise<void> {
        if (total !== this.progress.total) this.progress = { ...this.progress, total };
        this.note(done);
        return this.checkpoint();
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
