import type { NoticePermission } from '../../types/device';

export const noticePermission = async (): Promise<NoticePermission> => 'unavailable';

export const askNoticePermission = noticePermission;

export const postNotice = (): Promise<void> => Promise.reject(new Error('The browser build has no notifications.'));
