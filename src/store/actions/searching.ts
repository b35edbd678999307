import { CHOOSE_A_GROUP, markedLine, markQuestion, searchOutcome, unmarkedLine } from '../../content/searchWording';
import { ALL_GROUPS } from '../../dedupe/views/groupView';
import type { IntentionalSet } from '../../types/records';
import type { Criterion, DupeGroup, FilterRule, SearchOptions } from '../../types/search';
import type { Track } from '../../types/track';
import { ask } from '../dialogs';
import { useGroupView } from '../groupView';
import { openOverlay } from '../overlays';
import { goHome, router } from '../router';
import { hideToast, showToast } from '../toast';
import { action, notify, operate } from './running';
import { changeSettings } from './settings';

/** Starts from the defaults, unless given the options of a search. */
export const openGetDuplicates = (options?: SearchOptions): void =>
    router.navigate('GetDuplicates', options && { options });

export const openFilter = (): void => void openOverlay({ kind: 'filter' });

export const runSearch = action(async ({ catalog, commands, searching }, options: SearchOptions) => {
    const outcome = await operate(() => commands.search(options));
    const { search } = searching.state.getState();
    if (outcome?.state !== 'done' || !search) return;
    useGroupView.setState(ALL_GROUPS);
    goHome('Duplicates');
    hideToast();
    notify(outcome, searchOutcome(search, catalog.all('tracks').length));
});

export const switchCase = action(({ searching }, caseSensitive: boolean) => {
    // A toast may still give the count for the other setting.
    hideToast();
    return searching.setCaseSensitive(caseSensitive);
});

export const togglePick = action(({ commands }, group: DupeGroup, track: Track) => commands.togglePick(group, track));

export const toggleKept = action(({ commands }, group: DupeGroup, track: Track) => commands.toggleKept(group, track));

export const applyFilter = action(async ({ searching }, rules: readonly FilterRule[], overrideManual: boolean) => {
    const filterRules = rules.map((rule, index) => ({ ...rule, position: index + 1 }));
    await searching.applyFilter(filterRules, overrideManual, useGroupView.getState());
    changeSettings({ filterRules });
});

export const markGroup = action(async ({ commands }, group: DupeGroup | undefined, criteria: readonly Criterion[]) => {
    if (!group) return showToast(CHOOSE_A_GROUP);
    if (!(await ask({ icon: 'shield-checkmark-outline', ...markQuestion(group, criteria), harmless: true }))) return;
    await commands.markIntentional(group);
    showToast(markedLine(group.members.length));
});

const markAgain = action(({ commands }, set: IntentionalSet) => commands.putIntentionalSet(set));

export const unmarkSet = action(async ({ commands }, set: IntentionalSet) => {
    await commands.unmarkIntentional(set.id);
    showToast(unmarkedLine(set.trackIds.length), () => markAgain(set));
});
