import { askNoticePermission, noticePermission, postNotice } from '../../services/device/notices';
import type { Engine } from '../../services/engine';
import { unreachableRootIds } from '../../services/files/fileChecks';
import type { Job } from '../../services/operations';
import { namingDiskFull } from '../../services/storage/diskFull';
import type { Operation } from '../../types/records';
import { messageOf } from '../../utils/wording';
import { showFailure } from '../dialogs';
import { usePreferences } from '../preferences';
import { closeIfOpen, router } from '../router';
import { openedEngine, useSession } from '../session';
import { showToast } from '../toast';

/** Makes an action that a button can call and forget: it is handed the engine, and any failure is shown. */
export const action =
    <Args extends unknown[]>(work: (engine: Engine, ...args: Args) => Promise<unknown>) =>
    (...args: Args): void => {
        work(openedEngine(), ...args).catch((error: unknown) => showFailure(messageOf(namingDiskFull(error))));
    };

export const refreshFolders = async (engine: Engine): Promise<void> => {
    const ids = await unreachableRootIds(engine);
    useSession.setState({ unreachableFolders: engine.catalog.all('folders').filter(({ id }) => ids.has(id)) });
};

let showingProgress = false;

/** Shows the progress card while `work` runs. If it is up already, as on a second tap, does nothing and gives null. */
export const withProgress = async <T>(work: () => Promise<T>): Promise<T | null> => {
    if (showingProgress) return null;
    showingProgress = true;
    const engine = openedEngine();
    try {
        const result = work();
        router.navigate('Progress');
        return await result;
    } finally {
        await refreshFolders(engine);
        closeIfOpen('Progress');
        showingProgress = false;
    }
};

/** Runs an operation behind the progress card, and shows its error if it fails. */
export const operate = async (
    kind: Operation['kind'],
    work: (job: Job) => Promise<void>,
): Promise<Operation | null> => {
    const outcome = await withProgress(() => openedEngine().operations.run(kind, work));
    if (outcome?.error) showFailure(outcome.error);
    return outcome;
};

const ENDINGS: Partial<Record<Operation['state'], string>> = {
    done: 'finished',
    cancelled: 'cancelled',
    failed: 'stopped',
};

export const endingOf = (name: string, { state }: Operation): string => `${name} ${ENDINGS[state]}`;

/** Posts a notification for a finished operation, if that is allowed. The screen says the same, so failing is no loss. */
const notify = (name: string, outcome: Operation, detail: string): void => {
    const post = async (): Promise<void> => {
        const permission = await noticePermission();
        const answer = permission === 'undetermined' ? await askNoticePermission() : permission;
        if (answer === 'granted') await postNotice(endingOf(name, outcome), detail);
    };
    if (outcome.state === 'done' && usePreferences.getState().notificationsOn) post().catch(() => undefined);
};

/** Says how an operation ended, in a toast and a notification. */
export const announce = (name: string, outcome: Operation, detail: string): void => {
    showToast(`${endingOf(name, outcome)}:\n${detail}`);
    notify(name, outcome, detail);
};
