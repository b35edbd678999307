import type { DupeGroup, GroupView, Matches } from '../types/search';
import { memoizeWeakly } from '../utils/collections';
import { STEP_SIZE, type Steps } from '../utils/steps';
import { underSetting } from './findMatches';
import { accentlessKey } from './matchText';
import { shownTitle } from './trackKinds';
import { IMPORT_ORDER } from './trackOrder';

export const ALL_GROUPS: GroupView = { scope: 'all', text: '', order: IMPORT_ORDER };

/** Every title, artist and album in the group, a line each. What is typed has no line break, so it matches within one. */
const searchableText = memoizeWeakly(({ members }: DupeGroup): string => {
    const texts = new Set<string>();
    for (const track of members) texts.add(shownTitle(track)).add(track.artist).add(track.album);
    return Array.from(texts, accentlessKey).join('\n');
});

/** Does the text box's slow part ahead of the first keystroke. */
export function* prepareTextSearch(matches?: Matches): Steps<void> {
    let count = 0;
    for (const { groups } of matches ? [matches.ignoringCase, matches.respectingCase] : []) {
        for (const group of groups) {
            searchableText(group);
            if (++count % (STEP_SIZE / 8) === 0) yield;
        }
    }
}

/** Only a search that respects case leaves groups out, so otherwise that scope shows the same groups as current ones. */
export const scopeUnder = (scope: GroupView['scope'], caseSensitive: boolean): GroupView['scope'] =>
    scope === 'leftOut' && !caseSensitive ? 'dependent' : scope;

export const shownGroups = (
    matches: Matches,
    caseSensitive: boolean,
    { scope, text }: Pick<GroupView, 'scope' | 'text'>,
): readonly DupeGroup[] => {
    const { groups } = underSetting(matches, caseSensitive && scope !== 'leftOut');
    const inScope =
        scope === 'all' ? groups : groups.filter((group) => group.dependsOnCase === (scope !== 'independent'));
    const wanted = accentlessKey(text);
    return wanted ? inScope.filter((group) => searchableText(group).includes(wanted)) : inScope;
};
