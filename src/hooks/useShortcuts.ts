import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { activeShortcuts, type ShortcutHandlers } from '../store/shortcuts';

/** Answers keyboard shortcuts while this page is in front. */
export const useShortcuts = (handlers: ShortcutHandlers): void => {
    const latest = useRef(handlers);
    useEffect(() => {
        latest.current = handlers;
    });
    useFocusEffect(
        useCallback(() => {
            activeShortcuts.add(latest);
            return () => void activeShortcuts.delete(latest);
        }, []),
    );
};
