import { caseSetting, matchKeyOf } from '../../content/searchWording';
import { ALL_GROUPS, scopeUnder } from '../../dedupe/groupView';
import type { IntentionalSet } from '../../types/records';
import type { Criterion, DupeGroup, FilterRule, SearchOptions } from '../../types/search';
import type { Track } from '../../types/track';
import { pluralize } from '../../utils/wording';
import { ask } from '../dialogs';
import { changeGroupView, useGroupView } from '../groupView';
import { openOverlay } from '../overlays';
import { goHome, router } from '../router';
import { hideToast, showToast } from '../toast';
import { action, announce, operate } from './running';
import { changeSettings } from './settings';

/** Starts from the defaults, unless given the options of a search. */
export const openGetDuplicates = (options?: SearchOptions): void =>
    router.navigate('GetDuplicates', options && { options });

export const openFilter = (): void => void openOverlay({ kind: 'filter' });

export const runSearch = action(async ({ commands, searching }, options: SearchOptions) => {
    const outcome = await operate(() => commands.search(options));
    const { search } = searching.state.getState();
    if (outcome?.state !== 'done' || !search) return;
    changeGroupView(ALL_GROUPS);
    goHome('Duplicates');
    announce(outcome, `${pluralize(search.groupCount, 'group')}, ${caseSetting(search.caseSensitive)}`);
});

export const switchCase = action(({ searching }, caseSensitive: boolean) => {
    // A toast may still give the count for the other setting.
    hideToast();
    changeGroupView({ scope: scopeUnder(useGroupView.getState().scope, caseSensitive) });
    return searching.setCaseSensitive(caseSensitive);
});

export const togglePick = action(({ commands }, group: DupeGroup, track: Track) => commands.togglePick(group, track));

export const toggleFate = action(({ commands }, group: DupeGroup, track: Track) => commands.toggleFate(group, track));

export const applyFilter = action(async ({ searching }, rules: readonly FilterRule[], overrideManual: boolean) => {
    const filterRules = rules.map((rule, index) => ({ ...rule, position: index + 1 }));
    await searching.applyFilter(filterRules, overrideManual);
    changeSettings({ filterRules });
});

export const markGroup = action(async ({ commands }, group: DupeGroup | undefined, criteria: readonly Criterion[]) => {
    if (!group) return showToast("Tap a group's heading to choose it first.");
    const tracks = pluralize(group.members.length, 'track');
    const message = `${matchKeyOf(group, criteria)}\nSearches will pass over these ${tracks}.`;
    const title = 'Mark this group intentional?';
    if (!(await ask({ icon: 'shield-checkmark-outline', title, message, action: 'Mark', harmless: true }))) return;
    await commands.markIntentional(group);
    showToast(`${tracks} marked intentional`);
});

const markAgain = action(({ commands }, set: IntentionalSet) => commands.putIntentionalSet(set));

export const unmarkSet = action(async ({ commands }, set: IntentionalSet) => {
    await commands.unmarkIntentional(set.id);
    showToast(`${pluralize(set.trackIds.length, 'track')} unmarked`, () => markAgain(set));
});
