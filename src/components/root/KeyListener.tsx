import { useShortcutKeys } from '../../hooks/useShortcuts';
import { useKeyListening } from '../../store/shortcuts';

const Listening = () => {
    useShortcutKeys();
    return null;
};

export const KeyListener = () => <Listening key={useKeyListening(({ restarts }) => restarts)} />;
