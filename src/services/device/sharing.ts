import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { audioTypeOf } from '../../formats/fileNames';
import type { FileRef } from '../../types/files';
import { deviceFiles } from './files';
import { uriOf } from './fileUris';

/**
 * Android shares only the app's own files, so each goes through the cache. The last one is cleared by the next.
 * `mimeType` is for Android; iOS goes by the name's extension.
 */
const share = async (name: string, mimeType: string, write: (file: FileRef) => Promise<unknown>): Promise<boolean> => {
    if (!(await Sharing.isAvailableAsync())) return false;
    const outbox = new Directory(Paths.cache, 'outbox');
    if (outbox.exists) outbox.delete();
    outbox.create();
    // A slash, `.` or `..` would name a folder.
    const file = { root: outbox.uri, path: name.replace(/\/|^\.{0,2}$/g, '_') };
    await write(file);
    await Sharing.shareAsync(uriOf(file), { mimeType });
    return true;
};

/** Returns false when sharing is unavailable. */
export const shareText = (name: string, text: string, mimeType = 'text/plain'): Promise<boolean> =>
    share(name, mimeType, async (file) => new File(uriOf(file)).write(text));

export const shareFile = (name: string, ref: FileRef): Promise<boolean> =>
    share(name, audioTypeOf(name) ?? '*/*', (file) => deviceFiles.copy(ref, file));
