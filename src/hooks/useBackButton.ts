import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while `onBack` is given. */
export const useBackButton = (onBack: (() => void) | null): void => {
    useEffect(() => {
        if (!onBack || Platform.OS === 'web') return;
        const listening = BackHandler.addEventListener('hardwareBackPress', () => {
            onBack();
            return true;
        });
        return () => listening.remove();
    }, [onBack]);
};
