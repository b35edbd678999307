import { useEffect, useState } from 'react';
import { Cancelled, Pacer, type Steps } from '../utils/steps';

const nextPaint = () => new Promise((resume) => requestAnimationFrame(() => setTimeout(resume, 0)));

/** Runs long work without blocking the screen. Gives the last finished result, or null before the first. */
export const useInSteps = <T>(start: () => Steps<T>, { afterPaint = false } = {}): T | null => {
    const [result, setResult] = useState<T | null>(null);
    useEffect(() => {
        const pacer = new Pacer();
        const run = () => pacer.run(start());
        (afterPaint ? nextPaint().then(run) : run()).then(
            (value) => pacer.cancelled || setResult(value),
            (error: unknown) =>
                // Throwing from an updater hands the error to the error boundary.
                error instanceof Cancelled ||
                setResult(() => {
                    throw error;
                }),
        );
        return () => {
            pacer.cancelled = true;
        };
    }, [start, afterPaint]);
    return result;
};
