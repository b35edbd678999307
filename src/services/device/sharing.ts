import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { audioTypeOf } from '../../formats/fileNames';
import type { Place } from '../../types/files';
import { deviceFiles } from './files';

/** Android shares only the app's own files, so each goes through the cache. The last one is cleared by the next. */
const share = async (name: string, mimeType: string, write: (outbox: Directory) => Promise<void>): Promise<boolean> => {
    if (!(await Sharing.isAvailableAsync())) return false;
    const outbox = new Directory(Paths.cache, 'outbox');
    if (outbox.exists) outbox.delete();
    outbox.create();
    await write(outbox);
    await Sharing.shareAsync(new File(outbox, name).uri, { mimeType });
    return true;
};

/** Returns false when sharing is unavailable. */
export const shareText = (name: string, text: string): Promise<boolean> =>
    share(name, 'text/plain', async (outbox) => {
        const file = new File(outbox, name);
        file.create();
        file.write(text);
    });

export const shareFile = (name: string, place: Place): Promise<boolean> =>
    share(name, audioTypeOf(name) ?? '*/*', (outbox) => deviceFiles.copy(place, { root: outbox.uri, path: name }));
