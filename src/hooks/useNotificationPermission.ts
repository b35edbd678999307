import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { requestNotificationPermission, notificationPermission } from '../services/device/notifications';
import type { NotificationPermission } from '../types/device';

/** Read again on each return to the page or the app, since it is changed in the system's settings. */
export const useNotificationPermission = (): [NotificationPermission | null, ask: () => void] => {
    const [permission, setPermission] = useState<NotificationPermission | null>(null);
    const learn = useCallback((answer: Promise<NotificationPermission>) => {
        answer.then(setPermission, () => setPermission('unavailable'));
    }, []);
    useFocusEffect(
        useCallback(() => {
            learn(notificationPermission());
            const listening = AppState.addEventListener('change', () => learn(notificationPermission()));
            return () => listening.remove();
        }, [learn]),
    );
    return [permission, () => learn(requestNotificationPermission())];
};
