import type { FileAccess, Place } from '../../types/files';
import type { Track } from '../../types/track';
import type { Workbench } from '../workbench';

/** Gives the place of the copy, which Android may name itself. A platform can report success for a short result. */
export const copyWhole = async (files: FileAccess, from: Place, to: Place, size: number | null): Promise<Place> => {
    const made = await files.copy(from, to);
    if ((await files.sizeOf(made)) !== size) throw new Error('The copy came out incomplete.');
    return made;
};

/** Whether the track's file is there now, with the size that was recorded for it. Throws if the disk won't say. */
export const hasRecordedSize = async ({ catalog, files }: Workbench, track: Track): Promise<boolean> => {
    const place = catalog.placeOf(track);
    const size = place && (await files.sizeOf(place));
    return size !== null && size === track.sizeBytes;
};

/** Asks which picked folders can be read now, and tells the screens. */
export const checkFolders = async ({ catalog, files }: Workbench): Promise<ReadonlySet<string>> => {
    const ids = new Set<string>();
    for (const { id, uri } of catalog.all('folders')) if (!(await files.canRead(uri))) ids.add(id);
    catalog.setUnreachableRootIds(ids);
    return ids;
};
