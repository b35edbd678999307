import { StorageFull } from '../../types/errors';
import { messageOf } from '../../utils/wording';

/** How SQLite, Android and Node, iOS, and browsers say it. */
const DISK_FULL = /database or disk is full|ENOSPC|no space left|enough space|out of space|quota/i;

/** The error to show: `StorageFull` if that is what it means, or else itself. */
export const namingDiskFull = (error: unknown): unknown =>
    DISK_FULL.test(`${String(error)} ${messageOf(error)}`) ? new StorageFull() : error;
