import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationPermission } from '../../types/device';

const CHANNEL = 'completion';

// While the app is in front its toast says the same, so the notification only goes to the list.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: false,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
    }),
});

/** Whether the channel is there. Expo Go can't make one, and Android then posts to the library's default channel. */
const makeChannel = async (): Promise<boolean> => {
    if (Platform.OS !== 'android') return false;
    const importance = Notifications.AndroidImportance.DEFAULT;
    return Notifications.setNotificationChannelAsync(CHANNEL, { name: 'Finished work', importance }).then(
        () => true,
        () => false,
    );
};

export const notificationPermission = async (): Promise<NotificationPermission> => {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 reports "denied" before it has ever asked.
    return status !== 'granted' && canAskAgain ? 'undetermined' : status;
};

export const requestNotificationPermission = async (): Promise<NotificationPermission> => {
    // Android shows its prompt only once a channel exists.
    await makeChannel();
    return (await Notifications.requestPermissionsAsync()).status;
};

export const postNotification = async (title: string, body: string): Promise<void> => {
    const trigger = (await makeChannel()) ? { channelId: CHANNEL } : null;
    await Notifications.scheduleNotificationAsync({ content: { title, body }, trigger });
};
