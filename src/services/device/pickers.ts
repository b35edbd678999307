import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { AppError } from '../../types/errors';
import type { ChosenFile, FileRef } from '../../types/files';
import type { Folder } from '../../types/records';
import { newId } from '../../utils/ids';
import { messageOf } from '../../utils/wording';
import { isUsableFolder, nameIn } from './androidTree';
import { chosenFile } from './chosenFile';
import { copyIsIncomplete } from './fileErrors';
import { deviceFiles } from './files';
import { uriOf } from './fileUris';

const fromPickersCopy = ({ name, uri }: DocumentPickerAsset): ChosenFile => {
    const copy = { root: uri, path: '' };
    return chosenFile(
        name,
        async () => copy,
        () => deviceFiles.remove(copy),
    );
};

const fromOriginal = ({ name, uri, size }: DocumentPickerAsset): ChosenFile => {
    const copy = { root: Paths.cache.uri, path: `chosen-${newId()}` };
    const makeCopy = async (): Promise<FileRef> => {
        // `File.copy` makes an empty copy of a file that its provider streams, as a cloud drive may.
        await copyAsync({ from: uri, to: uriOf(copy) });
        const copied = await deviceFiles.sizeOf(copy);
        if (copied === null || copied < (size ?? 0)) throw copyIsIncomplete();
        return copy;
    };
    return chosenFile(name, makeCopy, () => deviceFiles.remove(copy));
};

/** Any type is offered: providers often mislabel audio and XML. */
export const chooseFiles = async (multiple: boolean): Promise<ChosenFile[]> => {
    // Android's picker would copy on the main thread, and in Expo Go to a folder that the app may not read.
    const copyToCacheDirectory = Platform.OS !== 'android';
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory });
    return (assets ?? []).map(copyToCacheDirectory ? fromPickersCopy : fromOriginal);
};

/** Null where folders can't be picked. It resolves with null when the user backs out. */
export const chooseFolder: (() => Promise<Omit<Folder, 'id'> | null>) | null = async () => {
    const folder = await Directory.pickDirectoryAsync().catch((error: unknown) => {
        if (/cancel/i.test(messageOf(error))) return null;
        throw error;
    });
    if (!folder) return null;
    if (!isUsableFolder(folder.uri)) {
        throw new AppError("That folder can't be used", "Pick it under the phone's own storage or a memory card.");
    }
    return { name: nameIn(folder.uri) || 'Storage', uri: folder.uri };
};
