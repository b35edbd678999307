import type { PreparedPurge } from '../../services/purging/purgeSummary';
import { formatCount } from '../../utils/wording';
import { useGroupView } from '../groupView';
import { openOverlay, topOverlay } from '../overlays';
import { openedEngine } from '../session';
import { action, announce, withProgress } from './running';

export const openPurgeConfirm = (): void => void openOverlay({ kind: 'purgeConfirm' });

export const openMusicLists = (): void => void openOverlay({ kind: 'musicLists' });

export const planShownPurge = (): Promise<PreparedPurge | null> =>
    openedEngine().commands.planPurge(useGroupView.getState());

export const confirmPurge = action(async ({ commands }, plan: PreparedPurge, trashFiles: boolean) => {
    const confirm = topOverlay();
    if (confirm?.kind !== 'purgeConfirm') return;
    confirm.close();
    const result = await withProgress(() => commands.purge(plan, trashFiles));
    if (!result) return;
    openOverlay({ kind: 'purgeSummary', purge: { plan, trashFiles, result } });
    const { purgedIds, removed } = result.tally;
    const queued = removed.kinds.cloud ?? 0;
    announce(result, `${formatCount(purgedIds.size - queued)} removed, ${formatCount(queued)} queued`);
});
