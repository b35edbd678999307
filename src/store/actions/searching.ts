import { caseSetting } from '../../content/searchWording';
import { markIntentional, unmarkIntentional } from '../../services/intentional';
import type { DupeGroup, FilterRule, SearchOptions } from '../../types/search';
import type { Track } from '../../types/track';
import { counted } from '../../utils/wording';
import { showFailure } from '../dialogs';
import { closeIfOpen, goHome, router } from '../router';
import { hideToast, showToast } from '../toast';
import { action, announce, withProgress } from './running';
import { changeSettings } from './settings';

export const openGetDuplicates = (): void => router.navigate('GetDuplicates');

export const runSearch = action(async ({ searching }, options: SearchOptions) => {
    const outcome = await withProgress(() => searching.run(options));
    const { search } = searching.state.getState();
    if (outcome?.error) showFailure(outcome.error);
    if (outcome?.state !== 'done' || !search) return;
    goHome('Duplicates');
    announce('Search', outcome, `${counted(search.groupCount, 'group')}, ${caseSetting(search.caseSensitive)}`);
});

export const switchCase = action(({ searching }, caseSensitive: boolean) => {
    // A toast may still give the count for the other setting.
    hideToast();
    return searching.setCaseSensitive(caseSensitive);
});

export const pickKeeper = action(({ searching }, group: DupeGroup, track: Track) => searching.pick(group, track));

export const applyFilter = action(async ({ searching }, rules: readonly FilterRule[], overrideManual: boolean) => {
    const filterRules = rules.map((rule, index) => ({ ...rule, position: index + 1 }));
    await searching.applyFilter(filterRules, overrideManual);
    changeSettings({ filterRules });
    closeIfOpen('Filter');
});

export const markGroup = action(async ({ catalog, operations }, group: DupeGroup | undefined) => {
    if (!group) return showToast("Tap a group's heading to choose it first.");
    await operations.exclusively(() => markIntentional(catalog, group));
    showToast(`${counted(group.members.length, 'track')} marked intentional`);
});

export const unmarkSet = action(({ catalog, operations }, id: string) =>
    operations.exclusively(() => unmarkIntentional(catalog, id)),
);
