import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { askNoticePermission, noticePermission } from '../services/device/notices';
import type { NoticePermission } from '../types/device';

/** Read again on each return to the page or the app, since it is changed in the system's settings. */
export const useNoticePermission = (): [NoticePermission | null, ask: () => void] => {
    const [permission, setPermission] = useState<NoticePermission | null>(null);
    const learn = useCallback((answer: Promise<NoticePermission>) => {
        answer.then(setPermission, () => setPermission('unavailable'));
    }, []);
    useFocusEffect(
        useCallback(() => {
            learn(noticePermission());
            const listening = AppState.addEventListener('change', () => learn(noticePermission()));
            return () => listening.remove();
        }, [learn]),
    );
    return [permission, () => learn(askNoticePermission())];
};
