import type { DupeGroup, FilterRule, Keeper, Search, TextField } from '../types/search';
import type { Track } from '../types/track';
import { textFieldsOf } from './candidates';
import { isLost } from './trackKinds';

const CAPITAL = /[\p{Lu}\p{Lt}]/u;
/** Not ß, which stays small in many a text typed in capitals. */
const SMALL = /(?!ß)\p{Ll}/u;

const isMixedCase = (text: string): boolean => CAPITAL.test(text) && SMALL.test(text);

const ownership = (track: Track): number => {
    if (track.appleMusic) return 0;
    return track.status === 'cloud' ? 1 : 2;
};

/** A missing value is the lowest of all: last for a "max" rule and first for a "min" rule. */
const valueOf = (track: Track, field: FilterRule['field'], textFields: TextField[]): number | string => {
    if (field === 'ownership') return ownership(track);
    if (field === 'capitalisation') return textFields.filter((name) => isMixedCase(track[name])).length;
    return track[field] ?? -Infinity;
};

/** The tracks that share the highest or lowest value, in their order. */
const bestOf = (tracks: readonly Track[], rank: (track: Track) => number | string, direction: 'max' | 'min') => {
    let best: Track[] = [];
    let bestValue: number | string = 0;
    for (const track of tracks) {
        const value = rank(track);
        if (best.length > 0 && value === bestValue) best.push(track);
        else if (best.length === 0 || value > bestValue === (direction === 'max')) [best, bestValue] = [[track], value];
    }
    return best;
};

/** Damaged files compete only if nothing is whole, and lost tracks last. */
const condition = (track: Track): number => (isLost(track) ? 0 : track.damaged ? 1 : 2);

/** Keepers follow from a search's picks and rules, so regrouping never has to carry them over. */
export const keeperChooser = (
    { picks, rules, criteria }: Pick<Search, 'picks' | 'rules' | 'criteria'>,
    queuedIds: ReadonlySet<string>,
): ((members: readonly Track[]) => Keeper) => {
    const pickedIds = new Set(picks);
    const textFields = textFieldsOf(criteria);
    return (members) => {
        const picked = members.filter(({ id }) => pickedIds.has(id));
        if (picked.length === 1) return { track: picked[0], chosenBy: 'hand' };
        if (picked.length > 1) return { track: null, chosenBy: 'rivals' };
        if (rules.length === 0) return { track: null, chosenBy: 'nobody' };

        let contenders = bestOf(
            members.filter(({ id }) => !queuedIds.has(id)),
            condition,
            'max',
        );
        if (contenders.length === 0) return { track: null, chosenBy: 'allQueued' };
        if (contenders.length === 1) return { track: contenders[0], chosenBy: 'default' };
        for (const rule of rules) {
            contenders = bestOf(contenders, (track) => valueOf(track, rule.field, textFields), rule.direction);
            if (contenders.length === 1) return { track: contenders[0], chosenBy: rule };
        }
        return { track: contenders[0], chosenBy: 'tie' };
    };
};

/** The picks after a tap on a star. It releases the group's only pick, or else picks the track and clears its rivals. */
export const togglePick = (picks: readonly string[], { members }: DupeGroup, track: Track): string[] => {
    const others = new Set(picks);
    const picked = members.filter(({ id }) => others.delete(id));
    return picked.length === 1 && picked[0].id === track.id ? [...others] : [...others, track.id];
};
