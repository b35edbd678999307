import { useEffect, useState } from 'react';
import { Cancelled, Pacer, type Steps } from '../utils/steps';

/** Runs long work without blocking the screen. Gives the last finished result, or null before the first. */
export const useInSteps = <T>(start: () => Steps<T>): T | null => {
    const [result, setResult] = useState<T | null>(null);
    useEffect(() => {
        const pacer = new Pacer();
        pacer.run(start()).then(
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
    }, [start]);
    return result;
};
