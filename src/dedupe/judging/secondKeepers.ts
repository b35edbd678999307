import type { Track } from '../../types/track';
import { isWhole } from '../trackKinds';

/** Keeps a huge group from costing the square of its size. A copy that matches none of these stays. */
const MAX_SECOND_KEEPERS = 32;

/**
 * Compares with each other the copies that can't go for their group's keeper, so that each place and each recording ends
 * with one. Going through `copies`, best first, a whole one that no earlier second keeper can replace becomes one itself.
 * The answer is the second keeper that takes a copy's place, if any does. It goes only as far as the copy asked for needs.
 */
export const secondKeeperFinder = (
    copies: readonly Track[],
    canGoFor: (copy: Track, keeper: Track) => boolean,
): ((copy: Track) => Track | null) => {
    const keepers: Track[] = [];
    const answers = new Map<Track, Track | null>();
    const keeperFor = (copy: Track) => keepers.find((keeper) => canGoFor(copy, keeper)) ?? null;

    return (copy) => {
        if (answers.has(copy)) return answers.get(copy) ?? null;
        let found = keeperFor(copy);
        while (!found && !answers.has(copy) && answers.size < copies.length && keepers.length < MAX_SECOND_KEEPERS) {
            const next = copies[answers.size];
            answers.set(next, keeperFor(next));
            if (answers.get(next) || !isWhole(next)) continue;
            keepers.push(next);
            if (next !== copy && canGoFor(copy, next)) found = next;
        }
        return found;
    };
};
