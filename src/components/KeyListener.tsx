import { useKeyFeed } from '../services/device/keyFeed';
import { handleKey, useKeyListening } from '../store/shortcuts';

const Listening = () => {
    useKeyFeed(handleKey);
    return null;
};

export const KeyListener = () => <Listening key={useKeyListening(({ restarts }) => restarts)} />;
