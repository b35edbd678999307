/** Long work that can pause at each `yield`. A yielded number is the share that is done, from 0 to 1. */
export type Steps<T> = Generator<number | undefined, T, undefined>;

/** How many items a step handles: well under a frame's work without a JIT. */
export const STEP_SIZE = 1024;

const SLICE_MS = 16;

export class Cancelled extends Error {}

/** For a `catch` that takes any failure for "unknown", but must not swallow a Cancel. */
export const nullUnlessCancelled = (error: unknown): null => {
    if (error instanceof Cancelled) throw error;
    return null;
};

/** The timer is set as the slice starts, so it is due by the end: the screen gets its turn, and no time is idled away. */
const startSlice = () => ({
    end: performance.now() + SLICE_MS,
    nextTurn: new Promise((resume) => setTimeout(resume, 0)),
});

/** Shares the JS thread with the screen, and is where long work learns that it was cancelled. */
export class Pacer {
    cancelled = false;
    private slice = startSlice();

    /** Lets the screen run once a slice of time is used up. For work that must not stop halfway. */
    async yieldIfDue(): Promise<void> {
        if (performance.now() < this.slice.end) return;
        await this.slice.nextTurn;
        this.slice = startSlice();
    }

    /** Call between items. Yields if that is due, and throws `Cancelled` if asked to stop. */
    async checkpoint(): Promise<void> {
        if (performance.now() >= this.slice.end) await this.yieldIfDue();
        if (this.cancelled) throw new Cancelled();
    }

    async run<T>(steps: Steps<T>, onShare?: (share: number) => void): Promise<T> {
        for (;;) {
            const step = steps.next();
            if (step.done) return step.value;
            if (step.value !== undefined) onShare?.(step.value);
            await this.checkpoint();
        }
    }
}

export function* forEachInSteps<T>(items: readonly T[], visit: (item: T, index: number) => void): Steps<void> {
    for (let start = 0; start < items.length; start += STEP_SIZE) {
        const end = Math.min(start + STEP_SIZE, items.length);
        for (let index = start; index < end; index++) visit(items[index], index);
        if (end < items.length) yield end / items.length;
    }
}

/** Reports the steps of one stage as the part of the whole from `from` to `to`. */
export function* stage<T>(steps: Steps<T>, from: number, to: number): Steps<T> {
    for (let share = 0; ;) {
        const step = steps.next();
        if (step.done) return step.value;
        share = Math.max(share, step.value ?? 0);
        yield from + (to - from) * share;
    }
}

/** A stable sort into a new array. The engine's own sort can't pause, so it only sorts the short runs. */
export function* sortInSteps<T>(items: readonly T[], compare: (a: T, b: T) => number): Steps<T[]> {
    if (items.length <= 4 * STEP_SIZE) return items.slice().sort(compare);
    const middle = items.length >> 1;
    const left = yield* sortInSteps(items.slice(0, middle), compare);
    yield;
    const right = yield* sortInSteps(items.slice(middle), compare);
    if (compare(left[middle - 1], right[0]) <= 0) return left.concat(right);
    const merged: T[] = [];
    let l = 0;
    let r = 0;
    while (l < left.length && r < right.length) {
        merged.push(compare(left[l], right[r]) <= 0 ? left[l++] : right[r++]);
        if (merged.length % (4 * STEP_SIZE) === 0) yield;
    }
    return merged.concat(left.slice(l), right.slice(r));
}

/** Runs work to its end without a pause. */
export const runAtOnce = <T>(steps: Steps<T>): T => {
    for (;;) {
        const step = steps.next();
        if (step.done) return step.value;
    }
};
