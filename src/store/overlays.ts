import { Keyboard } from 'react-native';
import { create } from 'zustand';
import type { Result } from '../services/commands';
import type { PreparedPurge, PurgeSummary } from '../services/purging/purgeSummary';
import type { IconName } from '../types/icons';
import type { Track } from '../types/track';

export interface Question {
    icon: IconName;
    title: string;
    message: string;
    /** What the question is about, to look through first. */
    items?: readonly { title: string; note: string; detail: string }[];
    /** The label of the button that says yes. Without one the card only informs. */
    action?: string;
    /** Saying yes loses nothing, so the button is not red. */
    harmless?: boolean;
    /** In place of "Cancel". */
    refusal?: string;
}

export interface Choice {
    label: string;
    detail?: string;
    icon?: IconName;
    current?: boolean;
}

export interface NameRequest {
    title: string;
    initial: string;
    problemWith(name: string): string | null;
}

export interface FinishedPurge {
    plan: PreparedPurge;
    trashFiles: boolean;
    result: Result<PurgeSummary>;
}

export type OverlayContent =
    | { kind: 'question'; question: Question; answer(yes: true): void }
    | { kind: 'choice'; title: string; choices: Choice[]; answer(position: number): void }
    | { kind: 'name'; request: NameRequest; answer(name: string): void }
    | { kind: 'player'; track: Track }
    | { kind: 'purgeSummary'; purge: FinishedPurge }
    | { kind: 'progress' | 'filter' | 'purgeConfirm' | 'musicLists' };

export type OpenOverlay = OverlayContent & {
    id: number;
    /** Takes it off the screen. */
    close(): void;
    /** What Back, Escape and a tap outside do. */
    dismiss(): void;
};

interface Overlays {
    /** The open ones, lowest first. */
    stack: readonly OpenOverlay[];
    /** Those that are closed, but still on their way off the screen. */
    closing: readonly OpenOverlay[];
}

/** Every sheet and card. None is a native modal, so toasts and the share sheet always lie above them. */
export const useOverlays = create<Overlays>(() => ({ stack: [], closing: [] }));

const closeOverlay = (id: number): void =>
    useOverlays.setState(({ stack, closing }) => ({
        stack: stack.filter((overlay) => overlay.id !== id),
        closing: [...closing, ...stack.filter((overlay) => overlay.id === id)],
    }));

/** For a closed one that has left the screen. */
export const forgetOverlay = (id: number): void =>
    useOverlays.setState(({ closing }) => ({ closing: closing.filter((overlay) => overlay.id !== id) }));

/** Drops them all at once. A question among them is never answered, so what asked it goes no further. */
export const clearOverlays = (): void => useOverlays.setState(useOverlays.getInitialState());

let opened = 0;

/** Returns the function that closes it. `onDismiss` is given that too, and may decide not to call it. */
export const openOverlay = (content: OverlayContent, onDismiss = (close: () => void) => close()): (() => void) => {
    const id = ++opened;
    const close = () => closeOverlay(id);
    // `KeyboardAvoidingView` makes no room for a keyboard that was open before it.
    Keyboard.dismiss();
    useOverlays.setState(({ stack }) => ({
        stack: [...stack, { ...content, id, close, dismiss: () => onDismiss(close) }],
    }));
    return close;
};

export const topOverlay = (): OpenOverlay | undefined => useOverlays.getState().stack.at(-1);

export const isOverlayOpen = (kind: OverlayContent['kind']): boolean =>
    useOverlays.getState().stack.some((overlay) => overlay.kind === kind);
