import { requireOptionalNativeModule } from 'expo';
import type * as KeyEvents from 'expo-key-event';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import type { KeyHandler } from '../../types/device';

export const onAppleDevice = Platform.OS === 'ios';

// The package throws as it loads where its native module is absent, as in Expo Go.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const keyEvents = requireOptionalNativeModule('ExpoKeyEvent') ? (require('expo-key-event') as typeof KeyEvents) : null;
const useKeyEvents = keyEvents?.useKeyEventListener ?? (() => undefined);

/** Listens from mount to unmount. A text field takes the keys away, so mount it again after one. */
export const useHardwareKeys = (onKey: KeyHandler): void => {
    const listener = useCallback(
        ({ key, metaKey, ctrlKey, shiftKey, altKey }: KeyEvents.KeyEvent) => {
            const name = key === 'Space' ? ' ' : key.replace(/^Key/, '');
            onKey({ key: name, meta: !!metaKey, ctrl: !!ctrlKey, other: !!(shiftKey || altKey) });
        },
        [onKey],
    );
    useKeyEvents(listener, { captureModifiers: true, preventReload: true });
};
