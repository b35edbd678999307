import { SHORTCUTS, type ShortcutName } from '../content/shortcutList';
import { onAppleDevice } from '../services/device/keyFeed';
import type { KeyHandler } from '../types/device';

export type ShortcutHandlers = Partial<Record<ShortcutName, () => void>>;

/** The handlers of the page that is in front. */
export const activeShortcuts = new Set<{ current: ShortcutHandlers }>();

export const COMMAND_KEY = onAppleDevice ? 'Cmd' : 'Ctrl';

export const handleKey: KeyHandler = ({ key, meta, ctrl, other }) => {
    const [command, stray] = onAppleDevice ? [meta, ctrl] : [ctrl, meta];
    const shortcut = SHORTCUTS.find(
        ({ keys, withCommand }) => withCommand === command && keys.includes(key.toLowerCase()),
    );
    if (!shortcut || stray || other) return false;
    const handler = [...activeShortcuts].map(({ current }) => current[shortcut.name]).find(Boolean);
    handler?.();
    return !!handler;
};
