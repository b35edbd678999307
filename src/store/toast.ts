import { create } from 'zustand';

interface Toast {
    message: string;
    undo?: () => void;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (message: string, undo?: () => void): void => useToast.setState({ toast: { message, undo } });

export const withdrawUndo = (): void => useToast.setState(({ toast }) => ({ toast: toast?.undo ? null : toast }));

export const hideToast = (): void => useToast.setState({ toast: null });
