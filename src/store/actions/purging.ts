import { purgeOutcome, type TopicLine } from '../../content/purgeWording';
import { topicView } from '../../dedupe/views/groupView';
import type { PreparedPurge } from '../../services/purging/purgeSummary';
import { narrowGroups, useGroupView } from '../groupView';
import { openOverlay, topOverlay } from '../overlays';
import { openedEngine } from '../session';
import { action, notify, withProgress } from './running';

export const openPurgeConfirm = (): void => void openOverlay({ kind: 'purgeConfirm' });

export const openMusicLists = (): void => void openOverlay({ kind: 'musicLists' });

export const planShownPurge = (): Promise<PreparedPurge | null> =>
    openedEngine().commands.planPurge(useGroupView.getState());

export const showTopic = ({ topic, tracks }: TopicLine, caseSensitive: boolean): void =>
    narrowGroups(topicView(useGroupView.getState(), topic, tracks, caseSensitive));

export const confirmPurge = action(async ({ commands }, plan: PreparedPurge, trashFiles: boolean) => {
    const confirm = topOverlay();
    if (confirm?.kind !== 'purgeConfirm') return;
    confirm.close();
    narrowGroups({ trashingUnder: trashFiles ? plan.search.caseSensitive : null });
    const result = await withProgress(() => commands.purge(plan, trashFiles));
    if (!result) return;
    if (result.state === 'done') narrowGroups({ trashingUnder: null });
    openOverlay({ kind: 'purgeSummary', purge: { plan, trashFiles, result } });
    notify(result, purgeOutcome(result.tally.removed));
});
