import * as fc from 'fast-check';
import fs from 'node:fs';
import { SEED } from './arbitraries';
import { TestLibrary } from './testLibrary';

/**
 * Plays `count` seeded stories, each in a new library, and says how often each case was met. A story is handed:
 * - `pick`, which draws one item of a list, and `chance`, which is true once in so many draws;
 * - `note`, which logs a step for the message of a failure;
 * - `meet`, which counts a case by name.
 *
 * For a longer hunt, set SEED and STORIES. COUNT_CASES prints the counts.
 */
export const playStories = async (count, story) => {
    const met = {};
    const meet = (name) => void (met[name] = (met[name] ?? 0) + 1);
    const play = async (generate, context) => {
        const pick = (list) => list[generate(fc.nat, Math.max(0, list.length - 1))];
        const chance = (oneIn) => generate(fc.nat, oneIn - 1) === 0;
        const library = await new TestLibrary().launch();
        await story({ library, pick, chance, meet, note: (text) => context.log(text) });
        await library.engine.close();
        fs.rmSync(library.home, { recursive: true });
    };
    const options = {
        seed: Number(process.env.SEED ?? SEED),
        numRuns: Number(process.env.STORIES ?? count),
        unbiased: true,
        endOnFailure: true,
    };
    await fc.assert(fc.asyncProperty(fc.gen(), fc.context(), play), { ...options, includeErrorInReport: true });
    if (process.env.COUNT_CASES) process.stdout.write(`${JSON.stringify(met)}\n`);
    return met;
};

/** Those of `names` that were met fewer than `least` times. */
export const seldomMet = (met, least, names) => names.filter((name) => (met[name] ?? 0) < least);
