import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { AppError } from '../../types/errors';
import { isOwnRoot, type FileRef } from '../../types/files';
import { baseName } from '../../utils/wording';
import { childOf, parentOf, uriOf } from './fileUris';

/**
 * On iOS 16, iCloud swaps a file that it evicts, such as `Song.mp3`, for a placeholder named `.Song.mp3.icloud`. Later
 * systems leave a file with its name and size but no data, which expo-file-system can't tell from any other.
 */
const PLACEHOLDER = /^\.(.+)\.icloud$/s;

const canBeEvicted = ({ root }: FileRef): boolean => Platform.OS === 'ios' && !isOwnRoot(root);

/** The names in a folder, with each placeholder under the name of its file. */
export const realNames = (folder: FileRef, names: string[]): string[] =>
    canBeEvicted(folder) ? [...new Set(names.map((name) => PLACEHOLDER.exec(name)?.[1] ?? name))] : names;

/** For a place where nothing was found. Throws if that is because iCloud holds it, or a folder above it. */
export const refuseEvicted = (ref: FileRef): void => {
    if (!canBeEvicted(ref) || !ref.path) return;
    const name = baseName(ref.path);
    if (new File(uriOf(childOf(parentOf(ref), `.${name}.icloud`))).exists) {
        throw new AppError(
            'Not downloaded from iCloud',
            `"${name}" is in iCloud and not on this device. Download it in the Files app, then try again.`,
        );
    }
    refuseEvicted(parentOf(ref));
};
