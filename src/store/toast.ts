import { create } from 'zustand';

interface Toast {
    message: string | null;
    serial: number;
    /** How many cards and sheets are open. Their buttons lie where a toast would. */
    overlays: number;
}

export const useToast = create<Toast>(() => ({ message: null, serial: 0, overlays: 0 }));

export const showToast = (message: string): void =>
    useToast.setState(({ serial }) => ({ message, serial: serial + 1 }));

export const hideToast = (): void => useToast.setState({ message: null });

/** Moves toasts to the top of the screen until the returned function is called. */
export const keepToastsClear = (): (() => void) => {
    const count = (by: number) => useToast.setState(({ overlays }) => ({ overlays: overlays + by }));
    count(1);
    return () => count(-1);
};
