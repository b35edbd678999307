import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useHardwareKeys } from '../services/device/hardwareKeys';
import { activeShortcuts, handleKey, type ShortcutHandlers } from '../store/shortcuts';

/** Passes hardware keys to the shortcuts that are active. */
export const useShortcutKeys = (): void => useHardwareKeys(handleKey);

/** An effect that keeps the latest `handlers` active until it is cleaned up. */
const useRegistration = (owner: keyof typeof activeShortcuts, handlers: ShortcutHandlers) => {
    const latest = useRef(handlers);
    useEffect(() => {
        latest.current = handlers;
    });
    return useCallback(() => {
        activeShortcuts[owner].add(latest);
        return () => void activeShortcuts[owner].delete(latest);
    }, [owner]);
};

/** Answers keyboard shortcuts while this page is in front. */
export const useShortcuts = (handlers: ShortcutHandlers): void => useFocusEffect(useRegistration('page', handlers));

export const usePlayerShortcuts = (handlers: ShortcutHandlers): void => {
    const register = useRegistration('player', handlers);
    useEffect(() => register(), [register]);
};
