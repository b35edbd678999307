import type { Job } from './operations';

/** How many records go in one transaction. */
export const BATCH_SIZE = 500;

/** A stage of an operation that works through `items` a batch at a time, and can be cancelled between two. */
export const inBatches = async <T>(
    job: Job,
    label: string,
    items: readonly T[],
    work: (batch: T[], start: number) => Promise<void>,
): Promise<void> => {
    job.begin(label, items.length);
    for (let start = 0; start < items.length; start += BATCH_SIZE) {
        await job.reach(start);
        await work(items.slice(start, start + BATCH_SIZE), start);
    }
};
