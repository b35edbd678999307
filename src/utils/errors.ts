import { AppError, StorageFull } from '../types/errors';
import { messageOf } from './wording';

/** How browsers, SQLite, Node, Android and iOS say it. Whole phrases, since a message can also hold a file's name. */
const DISK_FULL =
    /\bQuotaExceededError\b|database or disk is full|\bENOSPC\b|No space left on device|there isn.t enough space|volume .* is out of space/;

export const isDiskFull = (error: unknown): boolean =>
    error instanceof StorageFull || DISK_FULL.test(`${String(error)} ${messageOf(error)}`);

/** Any error as the user should see it. */
export const toAppError = (error: unknown): AppError => {
    if (error instanceof AppError) return error;
    return isDiskFull(error) ? new StorageFull() : new AppError("That didn't work", messageOf(error));
};
