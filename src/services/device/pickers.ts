import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import type { ChosenFile } from '../../types/files';
import type { Folder } from '../../types/records';
import { messageOf } from '../../utils/wording';
import { isUsableFolder, nameIn } from './androidTree';

/** Gives temporary copies, which the caller removes. Any type is offered: providers often mislabel audio and XML. */
export const chooseFiles = async (multiple: boolean): Promise<ChosenFile[]> => {
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ name, uri }) => ({ name, place: { root: uri, path: '' } }));
};

/** Null where folders can't be picked. It resolves with null when the user backs out. */
export const chooseFolder: (() => Promise<Omit<Folder, 'id'> | null>) | null = async () => {
    const folder = await Directory.pickDirectoryAsync().catch((error: unknown) => {
        if (/cancel/i.test(messageOf(error))) return null;
        throw error;
    });
    if (!folder) return null;
    if (!isUsableFolder(folder.uri)) {
        throw new Error("That folder can't be used\nPick it under the phone's own storage or a memory card.");
    }
    return { name: nameIn(folder.uri) || 'Storage', uri: folder.uri };
};
