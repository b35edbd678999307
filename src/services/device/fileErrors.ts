import { AppError } from '../../types/errors';
import { isOwnRoot, type FileRef } from '../../types/files';

export const fileIsMissing = (): AppError => new AppError('File missing', 'The file is no longer there.');

export const nameIsTaken = (): AppError => new AppError('Name taken', 'A file of that name is already there.');

export const fileIsUnreadable = (): AppError =>
    new AppError("A file can't be read", 'It changed while it was read, or its storage stopped answering. Try again.');

export const copyIsIncomplete = (): AppError =>
    new AppError("A file can't be copied", 'The copy came out incomplete. The original is untouched. Try again.');

/** Anywhere else a platform's move may be a copy and a delete, with no check between them. */
export const requireOwnRoots = (from: FileRef, to: FileRef): void => {
    if (!isOwnRoot(from.root) || !isOwnRoot(to.root)) throw new Error("Files move only between the app's own folders.");
};
