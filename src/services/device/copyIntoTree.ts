import { Directory, type File } from 'expo-file-system';
import type { FileRef } from '../../types/files';
import { Pacer } from '../../utils/steps';
import { baseName } from '../../utils/wording';
import { nameIn } from './androidTree';
import { copyIsIncomplete } from './fileErrors';
import { childOf, parentOf, uriOf } from './fileUris';
import { readFile } from './readFile';

const COPY_BYTES = 1024 * 1024;

/** Android puts `_` for each character that its storage can't hold, but expo-file-system refuses a backslash first. */
const nameToAskFor = ({ path }: FileRef): string => baseName(path).replace(/\\/g, '_');

/** Gives the place that the folder really has. */
const makeFolder = (ref: FileRef): FileRef => {
    if (!ref.path || new Directory(uriOf(ref)).exists) return ref;
    const parent = makeFolder(parentOf(ref));
    return childOf(parent, nameIn(new Directory(uriOf(parent)).createDirectory(nameToAskFor(ref)).uri));
};

/**
 * In an Android tree a file can only be made through its folder, which has the last word on its name, and `File.copy`
 * would use the source's name. Gives the place that was made. A failure removes the file again.
 */
export const copyIntoTree = async (source: File, to: FileRef): Promise<FileRef> => {
    const folder = makeFolder(parentOf(to));
    // Any other type lets Android add an extension of its own.
    const target = new Directory(uriOf(folder)).createFile(nameToAskFor(to), 'application/octet-stream');
    const pacer = new Pacer();
    try {
        await readFile(source, async ({ size, read }) => {
            for (let offset = 0; offset < size; offset += COPY_BYTES) {
                // A handle could be closed by a garbage collection at any time. `write` opens the file for itself.
                target.write(await read(offset, COPY_BYTES), { append: true });
                await pacer.checkpoint();
            }
            if (target.size !== size) throw copyIsIncomplete();
        });
    } catch (error) {
        if (target.exists) target.delete();
        throw error;
    }
    return childOf(folder, nameIn(target.uri));
};
