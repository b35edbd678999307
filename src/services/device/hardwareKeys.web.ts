import { useEffect } from 'react';
import type { KeyHandler } from '../../types/device';

export const onAppleDevice = /Mac|iPhone|iPad/.test(navigator.userAgent);

export const useHardwareKeys = (onKey: KeyHandler): void => {
    useEffect(() => {
        // A control reached with Tab keeps Space for itself.
        let tabbed = false;
        const onPointer = () => (tabbed = false);
        const onKeyDown = (event: KeyboardEvent) => {
            const { key, metaKey: meta, ctrlKey: ctrl, target } = event;
            if (key === 'Tab') tabbed = true;
            const isTyping = target instanceof Element && target.matches('textarea, input:not([type=checkbox])');
            if (isTyping && key !== 'Escape') return;
            if ((key === ' ' && tabbed) || !onKey({ key, meta, ctrl, other: event.shiftKey || event.altKey })) return;
            event.preventDefault();
            event.stopPropagation();
            tabbed = false;
            if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
        };
        const listening = new AbortController();
        window.addEventListener('keydown', onKeyDown, { capture: true, signal: listening.signal });
        window.addEventListener('pointerdown', onPointer, { capture: true, signal: listening.signal });
        return () => listening.abort();
    }, [onKey]);
};
