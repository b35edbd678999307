import { groupCountLine, matchKeyOf } from '../../content/searchWording';
import { waiverWarning } from '../../content/waiverWording';
import { ALL_GROUPS } from '../../dedupe/views/groupView';
import { planWaiver, type WaiverPlan } from '../../dedupe/judging/waivers';
import type { IntentionalSet } from '../../types/records';
import type { Criterion, DupeGroup, FilterRule, Risk, SearchOptions } from '../../types/search';
import type { Track } from '../../types/track';
import { Pacer } from '../../utils/steps';
import { copies, pluralize } from '../../utils/wording';
import { ask } from '../dialogs';
import { changeGroupView, useGroupView } from '../groupView';
import { openOverlay, topOverlay } from '../overlays';
import { goHome, router } from '../router';
import { hideToast, showToast } from '../toast';
import { action, announce, operate } from './running';
import { changeSettings } from './settings';

/** Starts from the defaults, unless given the options of a search. */
export const openGetDuplicates = (options?: SearchOptions): void =>
    router.navigate('GetDuplicates', options && { options });

export const openFilter = (): void => void openOverlay({ kind: 'filter' });

export const runSearch = action(async ({ catalog, commands, searching }, options: SearchOptions) => {
    const outcome = await operate(() => commands.search(options));
    const { search } = searching.state.getState();
    if (outcome?.state !== 'done' || !search) return;
    changeGroupView(ALL_GROUPS);
    goHome('Duplicates');
    const isEmpty = catalog.all('tracks').length === 0;
    announce(outcome, isEmpty ? 'the library is empty' : groupCountLine(search.groupCount, search.caseSensitive));
});

export const switchCase = action(({ searching }, caseSensitive: boolean) => {
    // A toast may still give the count for the other setting.
    hideToast();
    return searching.setCaseSensitive(caseSensitive);
});

export const togglePick = action(({ commands }, group: DupeGroup, track: Track) => commands.togglePick(group, track));

export const toggleKept = action(({ commands }, group: DupeGroup, track: Track) => commands.toggleKept(group, track));

const askToRemove = (risk: Risk, { count, followers }: WaiverPlan): Promise<boolean> =>
    ask({
        icon: 'warning-outline',
        title: `Remove ${copies(count + followers)} anyway?`,
        message: waiverWarning(risk, followers),
        action: 'Remove',
    });

/** It asks first only if other copies go for this one. */
export const removeAnyway = action(async ({ searching }, group: DupeGroup, track: Track, risk: Risk) => {
    const results = await searching.results();
    if (!results) return;
    const plan = await new Pacer().run(planWaiver({ ...results, groups: [group] }, risk, track));
    if (plan.followers === 0 || (await askToRemove(risk, plan))) await searching.addWaivers(plan.waivers);
});

/** Waives that one reason, on every row in view that shows it. */
export const removeAllAnyway = action(async ({ searching }, risk: Risk) => {
    const view = useGroupView.getState();
    const results = await searching.results(view);
    if (!results) return;
    const plan = await new Pacer().run(planWaiver(results, risk));
    // The screen stays live while a long list is counted, so the user may have moved on.
    if (plan.count === 0 || view !== useGroupView.getState() || topOverlay()) return;
    if (await askToRemove(risk, plan)) await searching.addWaivers(plan.waivers);
});

export const applyFilter = action(async ({ searching }, rules: readonly FilterRule[], overrideManual: boolean) => {
    const filterRules = rules.map((rule, index) => ({ ...rule, position: index + 1 }));
    await searching.applyFilter(filterRules, overrideManual, useGroupView.getState());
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
