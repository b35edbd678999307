import { endingOf, START_AFRESH } from '../../content/operationWording';
import { keepAwakeDuring } from '../../services/device/keepAwake';
import {
    requestNotificationPermission,
    notificationPermission,
    postNotification,
} from '../../services/device/notifications';
import type { Engine } from '../../services/engine';
import type { Outcome } from '../../services/operations/operations';
import { LibraryDamaged } from '../../types/errors';
import type { Operation } from '../../types/records';
import { toAppError } from '../../utils/errors';
import { ask } from '../dialogs';
import { isOverlayOpen, openOverlay } from '../overlays';
import { openedEngine } from '../session';
import { useSettings } from '../settings';
import { showToast } from '../toast';
import { startAfresh } from './launch';

export const showFailure = (error: unknown): void => {
    const { title, message } = toAppError(error);
    const offer = error instanceof LibraryDamaged ? START_AFRESH : undefined;
    void ask({ icon: 'alert-circle-outline', title, message, action: offer }).then((yes) =>
        yes ? startAfresh() : undefined,
    );
};

/** Makes an action that a button can call and forget: it is handed the engine, and any failure is shown. */
export const action =
    <Args extends unknown[]>(work: (engine: Engine, ...args: Args) => Promise<unknown>) =>
    (...args: Args): void => {
        work(openedEngine(), ...args).catch(showFailure);
    };

const cancelOperation = (): void => openedEngine().operations.cancel();

export const dismissInterrupted = (): void => openedEngine().operations.dismissInterrupted();

/** Runs an operation behind the progress card, with the screen kept on. Gives null if another is running. */
export const withProgress = async <T extends Outcome>(start: () => Promise<T>): Promise<T | null> => {
    if (isOverlayOpen('progress')) return null;
    const running = start();
    const close = openOverlay({ kind: 'progress' }, cancelOperation);
    return keepAwakeDuring(() => running).finally(close);
};

/** As `withProgress`, and shows the operation's failure. */
export const operate = async <T extends Outcome>(start: () => Promise<T>): Promise<T | null> => {
    const result = await withProgress(start);
    if (result?.failure) showFailure(result.failure);
    return result;
};

const toastEnding = (outcome: Operation, detail: string): void => showToast(`${endingOf(outcome)}:\n${detail}`);

/**
 * For an operation whose result is on the screen: posts a notification, or shows a toast in its place if the system
 * forbids that. Since the screen says the same, failing is no loss.
 */
export const notify = (outcome: Operation, detail: string, ifDenied = () => toastEnding(outcome, detail)): void => {
    const post = async (): Promise<void> => {
        const permission = await notificationPermission();
        const answer = permission === 'undetermined' ? await requestNotificationPermission() : permission;
        if (answer === 'granted') await postNotification(endingOf(outcome), detail);
        else if (answer === 'denied') ifDenied();
    };
    if (outcome.state === 'done' && useSettings.getState().notificationsOn) post().catch(() => undefined);
};

/** Says how an operation ended, in a toast and a notification. */
export const announce = (outcome: Operation, detail: string): void => {
    toastEnding(outcome, detail);
    notify(outcome, detail, () => undefined);
};
