import { preferenceOutcome } from '../../content/searchWording';
import { drivesQuestion, waiverQuestion } from '../../content/waiverWording';
import { volumesSharedBy } from '../../dedupe/judging/computerPaths';
import type { SearchResults } from '../../dedupe/judging/verdicts';
import { planWaiver, type WaiverPlan } from '../../dedupe/judging/waivers';
import { planPreference } from '../../dedupe/purging/preferences';
import type { Searching } from '../../services/searching';
import type { Topic, Risk } from '../../types/reasons';
import type { DupeGroup } from '../../types/search';
import type { Track } from '../../types/track';
import { Pacer, type Steps } from '../../utils/steps';
import { ask } from '../dialogs';
import { useGroupView } from '../groupView';
import { topOverlay } from '../overlays';
import { showToast } from '../toast';
import { action } from './running';

/** Plans an action on the groups shown. The screen stays live meanwhile, so it gives null if the user has moved on. */
const planForShown = async <T>(searching: Searching, planOf: (results: SearchResults) => Steps<T>) => {
    const view = useGroupView.getState();
    const results = await searching.results(view);
    if (!results) return null;
    const plan = await new Pacer().run(planOf(results));
    const isCurrent = view === useGroupView.getState() && results.search === searching.state.getState().search;
    return isCurrent && !topOverlay() ? { plan, results } : null;
};

const askToRemove = (risk: Risk, plan: WaiverPlan, { library }: SearchResults): Promise<boolean> => {
    const volumes = risk === 'otherVolume' && volumesSharedBy(new Set(Object.keys(plan.waivers)), library.tracks);
    return ask({ icon: 'warning-outline', ...(volumes ? drivesQuestion(plan, volumes) : waiverQuestion(risk, plan)) });
};

/** It asks first only for what the row can't show: the other copies that would go, or the other drive. */
export const removeAnyway = action(async ({ searching }, group: DupeGroup, track: Track, risk: Risk) => {
    const results = await searching.results();
    if (!results) return;
    const plan = await new Pacer().run(planWaiver({ ...results, groups: [group] }, risk, track));
    const asks = plan.followers > 0 || risk === 'otherVolume';
    if (!asks || (await askToRemove(risk, plan, results))) await searching.addWaivers(plan.waivers);
});

/** Waives that one reason, on every row in view that shows it. */
export const removeAllAnyway = action(async ({ searching }, risk: Risk) => {
    const shown = await planForShown(searching, (results) => planWaiver(results, risk));
    if (shown?.plan.count && (await askToRemove(risk, shown.plan, shown.results)))
        await searching.addWaivers(shown.plan.waivers);
});

export const keepTheseInstead = action(async ({ searching }, topic: Topic) => {
    const shown = await planForShown(searching, (results) => planPreference(results, topic));
    if (!shown) return;
    await searching.prefer(shown.plan.preferredIds);
    showToast(preferenceOutcome(shown.plan));
});
