import type { NotificationPermission } from '../../types/device';

export const notificationPermission = async (): Promise<NotificationPermission> => 'unavailable';

export const requestNotificationPermission = notificationPermission;

export const postNotification = (): Promise<void> =>
    Promise.reject(new Error('The browser build has no notifications.'));
