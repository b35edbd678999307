import type { GroupView, Narrowing } from '../../types/groupView';
import type { Topic } from '../../types/reasons';
import type { DupeGroup, Matches } from '../../types/search';
import type { Track } from '../../types/track';
import { memoize, memoizeWeakly } from '../../utils/collections';
import { idOf } from '../../utils/ids';
import { underSetting } from '../matching/findMatches';
import { groupsHolding } from './textSearch';
import { IMPORT_ORDER } from './trackOrder';

export const ALL_GROUPS: GroupView = { scope: 'all', text: '', trashingUnder: null, order: IMPORT_ORDER };

export const narrowingOf = ({ scope, text, trashingUnder }: Narrowing): Narrowing => ({ scope, text, trashingUnder });

/** The groups behind a line of the confirm, within those that it was counted in. Their text has done its work. */
export const topicView = (
    shown: Narrowing,
    topic: Topic,
    tracks: readonly Track[],
    caseSensitive: boolean,
): Narrowing => ({
    scope: { topic, trackIds: new Set(tracks.map(idOf)), caseSensitive, within: narrowingOf(shown) },
    text: '',
    trashingUnder: null,
});

/** A number that rises down the list. */
export type PlaceOf = (group: DupeGroup) => number;

const ownPlace: PlaceOf = ({ importOrder }) => importOrder;
const counterpartsPlace: PlaceOf = (group) => ownPlace(group.counterparts[0] ?? group);

/** Any view but that of all groups has one order under both settings, so the switch moves no song in it. */
export const placesIn = (scope: GroupView['scope'], caseSensitive: boolean): PlaceOf =>
    scope !== 'all' && caseSensitive ? counterpartsPlace : ownPlace;

const inCounterpartsOrder = (groups: DupeGroup[]): DupeGroup[] =>
    groups
        .map((group) => ({ group, place: counterpartsPlace(group) }))
        .sort((a, b) => a.place - b.place)
        .map(({ group }) => group);

const changedByRespecting = memoizeWeakly(({ ignoringCase, respectingCase }: Matches): DupeGroup[] => {
    const leftOut = ignoringCase.groups.filter((group) => group.onlyIgnoringCase);
    return inCounterpartsOrder(leftOut.concat(respectingCase.groups.filter((group) => group.dependsOnCase)));
});

const groupsInScope = (matches: Matches, caseSensitive: boolean, scope: GroupView['scope']): readonly DupeGroup[] => {
    const { groups } = underSetting(matches, caseSensitive);
    if (scope === 'all') return groups;
    if (scope === 'dependent' && caseSensitive) return changedByRespecting(matches);
    if (typeof scope === 'string') return groups.filter((group) => group.dependsOnCase === (scope === 'dependent'));
    const holdsOne = ({ members }: DupeGroup): boolean => {
        for (let index = 0; index < members.length; index++) if (scope.trackIds.has(members[index].id)) return true;
        return false;
    };
    // The switch can take the counted copy out of its group, and what is left of that stays in view.
    const heldOne = memoize(holdsOne);
    const isSwitched = caseSensitive !== scope.caseSensitive;
    const found = groupsInView(matches, caseSensitive, scope.within).covered.filter(
        (group) => holdsOne(group) || (isSwitched && group.counterparts.some(heldOne)),
    );
    return caseSensitive ? inCounterpartsOrder(found) : found;
};

/** Such a group is shown for what the switch hides. It is no part of the result, so it is never purged or exported. */
export const isLeftOut = (group: DupeGroup, caseSensitive: boolean): boolean => caseSensitive && group.onlyIgnoringCase;

/** `listed` are all that the view shows, and `covered` are those of them that are not left out. */
export const groupsInView = (
    matches: Matches,
    caseSensitive: boolean,
    { scope, text }: Pick<GroupView, 'scope' | 'text'>,
): Record<'listed' | 'covered', readonly DupeGroup[]> => {
    const listed = groupsHolding(groupsInScope(matches, caseSensitive, scope), text);
    return {
        listed,
        covered: scope === 'dependent' ? listed.filter((group) => !isLeftOut(group, caseSensitive)) : listed,
    };
};

/** Those of `ids` that are members of the groups. */
export const idsAmong = (groups: readonly DupeGroup[], ids: readonly string[]): Set<string> => {
    const [all, found] = [new Set(ids), new Set<string>()];
    const note = ({ id }: Track) => all.has(id) && found.add(id);
    for (let index = 0; index < groups.length && found.size < all.size; index++) groups[index].members.forEach(note);
    return found;
};
