import type { FileAccess, FileRef } from '../../types/files';
import type { Track } from '../../types/track';
import type { LibraryContext } from '../catalog/libraryContext';

/** Gives the place of the copy, which Android may name itself. A platform can report success for a short result. */
export const copyWhole = async (
    files: FileAccess,
    from: FileRef,
    to: FileRef,
    size: number | null,
): Promise<FileRef> => {
    const made = await files.copy(from, to);
    if ((await files.sizeOf(made)) !== size) throw new Error('The copy came out incomplete.');
    return made;
};

/** Whether the track's file is there now, with the size that was recorded for it. Throws if the disk won't say. */
export const hasRecordedSize = async ({ catalog, files }: LibraryContext, track: Track): Promise<boolean> => {
    const ref = catalog.fileRefOf(track);
    const size = ref && (await files.sizeOf(ref));
    return size !== null && size === track.sizeBytes;
};

/** Asks which picked folders can be read now, and tells the screens. */
export const checkFolders = async ({ catalog, files }: LibraryContext): Promise<ReadonlySet<string>> => {
    const ids = new Set<string>();
    for (const { id, uri } of catalog.all('folders')) if (!(await files.canRead(uri))) ids.add(id);
    catalog.setUnreachableRootIds(ids);
    return ids;
};
