import { useKeyFeed } from '../services/device/keyFeed';
import { useDialog } from '../store/dialogs';
import { handleKey } from '../store/shortcuts';

const Listening = () => {
    useKeyFeed(handleKey);
    return null;
};

/** Stops listening while a dialog is open. All typing happens in one, and listening starts afresh after it. */
export const KeyListener = () => (useDialog(({ dialog }) => dialog === null) ? <Listening /> : null);
