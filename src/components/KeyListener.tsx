import { useHardwareKeys } from '../services/device/hardwareKeys';
import { handleKey, useKeyListening } from '../store/shortcuts';

const Listening = () => {
    useHardwareKeys(handleKey);
    return null;
};

export const KeyListener = () => <Listening key={useKeyListening(({ restarts }) => restarts)} />;
