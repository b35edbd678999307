import type { DupeGroup, FilterRule, Keeper, Search } from '../types/search';
import type { Track } from '../types/track';

export type KeeperOf = (group: DupeGroup) => Keeper;

/** A missing value is the lowest of all: last for a "max" rule and first for a "min" rule. */
const beats = (challenger: Track, holder: Track, rules: readonly FilterRule[]): boolean => {
    for (const { field, direction } of rules) {
        const [theirs, ours] = [challenger[field] ?? -Infinity, holder[field] ?? -Infinity];
        if (theirs !== ours) return theirs > ours === (direction === 'max');
    }
    return false;
};

const chooseKeeper = (members: readonly Track[], picks: ReadonlySet<string>, rules: readonly FilterRule[]): Keeper => {
    const picked = members.filter((track) => picks.has(track.id));
    if (picked.length === 1) return { track: picked[0], chosenBy: 'hand' };
    if (picked.length > 1) return { track: null, chosenBy: 'rivals' };
    if (rules.length === 0) return { track: null, chosenBy: 'nobody' };
    const living = members.filter((track) => track.status !== 'dead');
    const contenders = living.length > 0 ? living : members;
    return { track: contenders.reduce((best, track) => (beats(track, best, rules) ? track : best)), chosenBy: 'rule' };
};

/** Keepers follow from a search's picks and rules, so regrouping never has to carry them over. */
export const keeperFinder = ({ picks, rules }: Pick<Search, 'picks' | 'rules'>): KeeperOf => {
    const picked = new Set(picks);
    const known = new WeakMap<DupeGroup, Keeper>();
    return (group) => {
        let keeper = known.get(group);
        if (!keeper) known.set(group, (keeper = chooseKeeper(group.members, picked, rules)));
        return keeper;
    };
};

/** The picks after starring `track`, which clears its rivals in `group`. */
export const withPick = (picks: readonly string[], group: DupeGroup, track: Track): string[] => {
    const kept = new Set(picks);
    for (const member of group.members) kept.delete(member.id);
    return [...kept, track.id];
};
