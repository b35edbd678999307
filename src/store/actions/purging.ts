import { purgeOutcome, type TopicLine } from '../../content/purgeWording';
import { topicScope } from '../../dedupe/views/groupView';
import type { PreparedPurge } from '../../services/purging/purgeSummary';
import { changeGroupView, useGroupView } from '../groupView';
import { openOverlay, topOverlay } from '../overlays';
import { openedEngine } from '../session';
import { action, announce, withProgress } from './running';

export const openPurgeConfirm = (): void => void openOverlay({ kind: 'purgeConfirm' });

export const openMusicLists = (): void => void openOverlay({ kind: 'musicLists' });

export const planShownPurge = (): Promise<PreparedPurge | null> =>
    openedEngine().commands.planPurge(useGroupView.getState());

/** Shows the groups behind a line of the confirm. They were counted among those shown, so the text has done its work. */
export const showTopic = ({ topic, tracks }: TopicLine, caseSensitive: boolean): void =>
    changeGroupView({ scope: topicScope(topic, tracks, caseSensitive), text: '' });

export const confirmPurge = action(async ({ commands }, plan: PreparedPurge, trashFiles: boolean) => {
    const confirm = topOverlay();
    if (confirm?.kind !== 'purgeConfirm') return;
    confirm.close();
    const result = await withProgress(() => commands.purge(plan, trashFiles));
    if (!result) return;
    openOverlay({ kind: 'purgeSummary', purge: { plan, trashFiles, result } });
    announce(result, purgeOutcome(result.tally.removed));
});
