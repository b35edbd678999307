import type { DupeGroup, FilterRule, Keeper, Search } from '../../types/search';
import type { Track } from '../../types/track';
import { forEachInSteps, sortInSteps, type Steps } from '../../utils/steps';
import { isLost, ownershipRank } from '../trackKinds';
import { capitalisationRanks } from './capitalisation';

/** One of the values that a rule compares, in turn. */
type Rank = (track: Track, members: readonly Track[]) => number | string;

/** Love, and then stars, as one number under 100. An entry that is only known to have one of them ranks between the two. */
const ratingRank = ({ loved, stars }: Track): number => (loved ? 20 : loved === null ? 10 : 0) + stars;

const ranksOf = (field: FilterRule['field'], criteria: Search['criteria'], library: readonly Track[]): Rank[] => {
    switch (field) {
        case 'ownership':
            return [(track) => 2 * ownershipRank(track) + Number(track.status !== 'cloud')];
        case 'use':
            return [(track) => 100 * track.musicPlaylistIds.length + ratingRank(track), (track) => track.playCount];
        case 'capitalisation':
            return capitalisationRanks(criteria, library);
        default:
            // A missing value is the lowest of all: last for a "max" rule and first for a "min" rule.
            return [(track) => track[field] ?? -Infinity];
    }
};

interface Test {
    rank: Rank;
    highestWins: boolean;
    chosenBy: Keeper['chosenBy'];
}

/** Damaged files compete only if nothing is whole, and lost tracks last. */
const CONDITION: Test = {
    rank: (track) => (isLost(track) ? 0 : track.damaged ? 1 : 2),
    highestWins: true,
    chosenBy: 'default',
};

/** The tracks that share the winning value, in their order. */
const bestOf = (tracks: readonly Track[], { rank, highestWins }: Test, members: readonly Track[]): Track[] => {
    let best = [tracks[0]];
    let bestValue = rank(tracks[0], members);
    for (let index = 1; index < tracks.length; index++) {
        const value = rank(tracks[index], members);
        if (value === bestValue) best.push(tracks[index]);
        else if (value > bestValue === highestWins) {
            best = [tracks[index]];
            bestValue = value;
        }
    }
    return best;
};

const winnerOf = (
    tracks: readonly Track[],
    tests: readonly Test[],
    members: readonly Track[],
): Keeper & { track: Track } => {
    let contenders = tracks;
    for (let index = 0; index < tests.length; index++) {
        contenders = bestOf(contenders, tests[index], members);
        if (contenders.length === 1) return { track: contenders[0], chosenBy: tests[index].chosenBy };
    }
    return { track: contenders[0], chosenBy: 'tie' };
};

/** Keepers follow from a search's choices and rules, so regrouping never has to carry them over. */
export const createRanking = (
    {
        picks,
        preferredIds,
        keptIds,
        rules,
        criteria,
    }: Pick<Search, 'picks' | 'preferredIds' | 'keptIds' | 'rules' | 'criteria'>,
    queuedIds: ReadonlySet<string>,
    library: readonly Track[],
) => {
    const [pickedIds, preferred, kept] = [new Set(picks), new Set(preferredIds), new Set(keptIds)];
    const testsOf = (rule: FilterRule): Test[] =>
        ranksOf(rule.field, criteria, library).map((rank) => ({
            rank,
            highestWins: rule.direction === 'max',
            chosenBy: rule,
        }));
    const byRules = rules.flatMap(testsOf);
    const tests = [CONDITION, ...byRules];
    const isPreferred: Test = {
        rank: ({ id }) => Number(preferred.has(id)),
        highestWins: true,
        chosenBy: 'preference',
    };
    const isNotKept: Test = { rank: ({ id }) => Number(kept.has(id)), highestWins: false, chosenBy: 'default' };
    const byChoice = preferred.size > 0 ? [isPreferred, ...byRules] : byRules;
    const [forKeeper, passingOverKept] = [
        [CONDITION, ...byChoice],
        [CONDITION, isNotKept, ...byChoice],
    ];

    const chooseKeeper = (members: readonly Track[]): Keeper => {
        const picked = pickedIds.size > 0 ? members.filter(({ id }) => pickedIds.has(id)) : [];
        if (picked.length === 1) return { track: picked[0], chosenBy: 'hand' };
        if (picked.length > 1) return { track: null, chosenBy: 'rivals' };
        if (rules.length === 0) return { track: null, chosenBy: 'nobody' };

        const contenders = queuedIds.size > 0 ? members.filter(({ id }) => !queuedIds.has(id)) : members;
        if (contenders.length === 0) return { track: null, chosenBy: 'allQueued' };
        const keeper = winnerOf(contenders, forKeeper, members);
        // "Keep too" asks for that track as well as the keeper. As the keeper itself, it would have the others go.
        return kept.has(keeper.track.id) ? winnerOf(contenders, passingOverKept, members) : keeper;
    };

    /** Sorts some of a group's members, which are in import order, from the best keeper to the worst. */
    function* inFilterOrder(tracks: readonly Track[], members: readonly Track[]): Steps<Track[]> {
        const ranked: { track: Track; values: (number | string)[] }[] = [];
        yield* forEachInSteps(tracks, (track) =>
            ranked.push({ track, values: tests.map(({ rank }) => rank(track, members)) }),
        );
        const sorted = yield* sortInSteps(ranked, ({ values: a }, { values: b }) => {
            let at = 0;
            while (at < a.length && a[at] === b[at]) at++;
            if (at === a.length) return 0;
            return a[at] > b[at] === tests[at].highestWins ? -1 : 1;
        });
        return sorted.map(({ track }) => track);
    }

    return { chooseKeeper, inFilterOrder };
};

/** The picks after a tap on a star. It releases the group's only pick, or else picks the track and clears its rivals. */
export const togglePick = (picks: readonly string[], { members }: DupeGroup, track: Track): string[] => {
    const others = new Set(picks);
    const picked = members.filter(({ id }) => others.delete(id));
    return picked.length === 1 && picked[0].id === track.id ? [...others] : [...others, track.id];
};
