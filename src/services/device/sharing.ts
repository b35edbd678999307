import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import * as Sharing from 'expo-sharing';
import { audioTypeOf } from '../../formats/fileNames';
import type { FileRef } from '../../types/files';
import { newId } from '../../utils/ids';
import { deviceFiles } from './files';
import { uriOf } from './fileUris';

const READING_TIME_MS = 60 * 60 * 1000;

/**
 * Android reports a share as done before the receiver has read the file. So each share has a folder of its own, named by
 * its time, and the earlier ones are cleared only when none of them is recent.
 */
const newShareFolder = async (): Promise<Directory> => {
    const outbox = new Directory(Paths.cache, 'outbox');
    const isRecent = (name: string) => Math.abs(Date.now() - parseInt(name, 10)) < READING_TIME_MS;
    if (outbox.exists && !(await readDirectoryAsync(outbox.uri)).some(isRecent)) outbox.delete();
    const folder = new Directory(outbox, `${Date.now()}-${newId()}`);
    folder.create({ intermediates: true });
    return folder;
};

/**
 * Android shares only the app's own files, so each goes through the cache.
 * `mimeType` is for Android; iOS goes by the name's extension.
 */
const share = async (name: string, mimeType: string, write: (file: FileRef) => Promise<unknown>): Promise<boolean> => {
    if (!(await Sharing.isAvailableAsync())) return false;
    const folder = await newShareFolder();
    // A slash, `.` or `..` would name a folder.
    const file = { root: folder.uri, path: name.replace(/\/|^\.{0,2}$/g, '_') };
    await write(file);
    await Sharing.shareAsync(uriOf(file), { mimeType });
    return true;
};

/** Returns false when sharing is unavailable. */
export const shareText = (name: string, text: string, mimeType = 'text/plain'): Promise<boolean> =>
    share(name, mimeType, async (file) => new File(uriOf(file)).write(text));

export const shareFile = (name: string, ref: FileRef): Promise<boolean> =>
    share(name, audioTypeOf(name) ?? '*/*', (file) => deviceFiles.copy(ref, file));
