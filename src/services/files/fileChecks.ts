import type { FileAccess, Place } from '../../types/files';
import type { Track } from '../../types/track';
import type { Workbench } from '../workbench';

const COMPARE_BYTES = 256 * 1024;

/** How much of `original` the file at `copy` holds. `start` is a shorter, perhaps empty, beginning of it. */
export const compareFiles = async (
    files: FileAccess,
    copy: Place,
    original: Place,
): Promise<'missing' | 'start' | 'all' | 'other'> => {
    if ((await files.sizeOf(copy)) === null) return 'missing';
    return files.reading(copy, (mine) =>
        files.reading(original, async (theirs) => {
            if (mine.size > theirs.size) return 'other';
            for (let offset = 0; offset < mine.size; offset += COMPARE_BYTES) {
                const [a, b] = [await mine.read(offset, COMPARE_BYTES), await theirs.read(offset, COMPARE_BYTES)];
                for (let index = 0; index < a.length; index++) if (a[index] !== b[index]) return 'other';
            }
            return mine.size === theirs.size ? 'all' : 'start';
        }),
    );
};

/** A platform's copy can report success for a short or empty result. */
export const copyWhole = async (files: FileAccess, from: Place, to: Place, size: number | null): Promise<void> => {
    await files.copy(from, to);
    if ((await files.sizeOf(to)) !== size) throw new Error('The copy came out incomplete.');
};

/** Whether the track's file is there now, with the size that was recorded for it. Throws if the disk won't say. */
export const hasRecordedSize = async ({ catalog, files }: Workbench, track: Track): Promise<boolean> => {
    const place = catalog.placeOf(track);
    const size = place && (await files.sizeOf(place));
    return size !== null && size === track.sizeBytes;
};

export const isIntact = (bench: Workbench, track: Track): Promise<boolean> =>
    hasRecordedSize(bench, track).catch(() => false);

export const unreachableRootIds = async ({ catalog, files }: Workbench): Promise<Set<string>> => {
    const ids = new Set<string>();
    for (const { id, uri } of catalog.all('folders')) if (!(await files.canRead(uri))) ids.add(id);
    return ids;
};
