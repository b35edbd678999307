import { create } from 'zustand';
import { SHORTCUTS, type ShortcutName } from '../content/shortcutList';
import { onAppleDevice } from '../services/device/hardwareKeys';
import type { KeyHandler } from '../types/device';
import { topOverlay } from './overlays';

export type ShortcutHandlers = Partial<Record<ShortcutName, () => void>>;

/** The handlers of the page that is in front, and those of the player, which is the only overlay that has any. */
export const activeShortcuts = {
    page: new Set<{ current: ShortcutHandlers }>(),
    player: new Set<{ current: ShortcutHandlers }>(),
};

export const COMMAND_KEY = onAppleDevice ? 'Cmd' : 'Ctrl';

/** On a phone a text field takes the keys away, and listening has to start again after it. */
export const useKeyListening = create(() => ({ restarts: 0 }));

export const restartKeyListening = (): void => useKeyListening.setState(({ restarts }) => ({ restarts: restarts + 1 }));

export const handleKey: KeyHandler = ({ key, meta, ctrl, other }) => {
    const overlay = topOverlay();
    if (overlay && key === 'Escape') {
        overlay.dismiss();
        return true;
    }
    const [command, stray] = onAppleDevice ? [meta, ctrl] : [ctrl, meta];
    const shortcut = SHORTCUTS.find(
        ({ keys, withCommand }) => withCommand === command && keys.includes(key.toLowerCase()),
    );
    if (!shortcut || stray || other || (overlay && overlay.kind !== 'player')) return false;
    const handlers = [...activeShortcuts[overlay ? 'player' : 'page']];
    const handler = handlers.map(({ current }) => current[shortcut.name]).find(Boolean);
    handler?.();
    return !!handler;
};
