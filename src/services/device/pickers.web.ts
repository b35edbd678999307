import { getDocumentAsync } from 'expo-document-picker';
import type { ChosenFile } from '../../types/files';
import { chosenBlob } from './files.web';

export const chooseFiles = async (multiple: boolean): Promise<ChosenFile[]> => {
    const { assets } = await getDocumentAsync({ multiple, base64: false });
    // Without this a browser may clear the library to make room.
    if (assets) void navigator.storage.persist();
    return (assets ?? []).flatMap(({ name, uri, file }) => {
        URL.revokeObjectURL(uri);
        return file ? chosenBlob(name, file) : [];
    });
};

export const chooseFolder = null;
