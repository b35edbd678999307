import type { Track } from '../../types/track';
import type { Job } from './job';

/** How many records go in one transaction. */
export const BATCH_SIZE = 500;

/** For records that each take the reading of a file: that is slow, and a kill loses the batch that is not yet written. */
export const FILE_BATCH_SIZE = 25;

/** A stage of an operation that works through `items` a batch at a time, and can be cancelled between two. */
export const inBatches = async <T>(
    job: Job,
    label: string,
    items: readonly T[],
    work: (batch: T[], start: number) => Promise<void>,
): Promise<void> => {
    if (items.length > 0) job.begin(label, items.length);
    for (let start = 0; start < items.length; start += BATCH_SIZE) {
        await job.reportProgress(start);
        await work(items.slice(start, start + BATCH_SIZE), start);
    }
};

/** Gives `work` a way to put tracks, and hands them to `write` in batches. The last is written even if it stops early. */
export const withBatchedWrites = async (
    batchSize: number,
    write: (tracks: Track[]) => Promise<void>,
    work: (put: (track: Track) => Promise<void>) => Promise<void>,
): Promise<void> => {
    const waiting: Track[] = [];
    const flush = async (): Promise<void> => {
        if (waiting.length > 0) await write(waiting.splice(0));
    };
    try {
        await work(async (track) => {
            if (waiting.push(track) >= batchSize) await flush();
        });
    } finally {
        await flush();
    }
};
