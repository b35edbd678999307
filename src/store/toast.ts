import { create } from 'zustand';

export const useToast = create<{ message: string | null; serial: number }>(() => ({ message: null, serial: 0 }));

export const showToast = (message: string): void =>
    useToast.setState(({ serial }) => ({ message, serial: serial + 1 }));
