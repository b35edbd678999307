import { runPurge } from '../../services/engine';
import { preparePurge, type PreparedPurge } from '../../services/purging/purgeOutline';
import { withCommas } from '../../utils/wording';
import { useLastPurge } from '../lastPurge';
import { closeIfOpen, router } from '../router';
import { openedEngine } from '../session';
import { action, announce, withProgress } from './running';

export const planCurrentPurge = async (trash: boolean): Promise<PreparedPurge | null> => {
    const engine = openedEngine();
    const findings = await engine.searching.findings();
    return findings && preparePurge(engine, findings, trash);
};

export const confirmPurge = action(async (engine, plan: PreparedPurge) => {
    if (router.getCurrentRoute()?.name !== 'PurgeConfirm') return;
    const result = await withProgress(() => runPurge(engine, plan));
    if (!result) return;
    const [outcome, summary] = result;
    useLastPurge.setState({ purge: { plan, outcome, summary } });
    closeIfOpen('PurgeConfirm');
    router.navigate('PurgeSummary');
    announce('Purge', outcome, `${withCommas(summary.removed)} removed, ${withCommas(summary.queued)} queued`);
});
