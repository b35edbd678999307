import { FileMode, type File, type FileHandle } from 'expo-file-system';
import type { ByteSource } from '../../types/files';
import { byteSource } from './byteSource';
import { fileIsUnreadable } from './fileErrors';

const ATTEMPTS = 3;

/**
 * Opens a file for as long as `work` takes. On Android any garbage collection can close a handle on a document, since
 * expo-file-system lets go of its ParcelFileDescriptor. So a step that fails is tried again on a new handle.
 */
export const readFile = async <T>(file: File, work: (source: ByteSource) => Promise<T>): Promise<T> => {
    let handle: FileHandle | null = null;
    let firstSize: number | undefined;

    const close = (): void => {
        try {
            handle?.close();
        } catch {
            // Nothing was written, and a dead handle has nothing left to close.
        }
        handle = null;
    };
    const withHandle = <R>(step: (open: FileHandle, size: number) => R): R => {
        for (let attempt = 1; ; attempt++) {
            try {
                if (!handle || firstSize === undefined) {
                    handle = file.open(FileMode.ReadOnly);
                    const { size } = handle;
                    // Another size than before means another file.
                    if (size === null || size !== (firstSize ??= size)) throw fileIsUnreadable();
                }
                return step(handle, firstSize);
            } catch (error) {
                close();
                if (attempt === ATTEMPTS) throw error;
            }
        }
    };
    const readSome = (offset: number, length: number): Uint8Array =>
        withHandle((open) => {
            open.offset = offset;
            return open.readBytes(length);
        });

    try {
        return await work(
            byteSource(
                withHandle((_, size) => size),
                readSome,
            ),
        );
    } finally {
        close();
    }
};
