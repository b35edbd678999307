import { isSameRecording, songKey } from '../../dedupe/doubts';
import type { TrashEntry } from '../../types/records';
import type { Track } from '../../types/track';
import { appendTo, memoize } from '../../utils/collections';
import { idOf } from '../../utils/ids';
import { forEachInSteps, nullUnlessCancelled, type Pacer } from '../../utils/steps';
import { proveRecord, rereadRecord } from '../files/fileRecords';
import { compareFiles } from '../files/reading';
import type { LibraryContext } from '../libraryContext';
import { trashRefOf } from './trashMove';

/** The files of the library by song and by size, for entries that have no keeper of their own. */
const indexFiles = async ({ catalog }: LibraryContext, pacer: Pacer): Promise<Map<string | number | null, Track[]>> => {
    const index = new Map<string | number | null, Track[]>();
    await pacer.run(
        forEachInSteps(catalog.localTracks(), (track) => {
            appendTo(index, songKey(track), track);
            appendTo(index, track.sizeBytes, track);
        }),
    );
    return index;
};

/**
 * Tells whether a trash entry is replaced: its keeper is a file on this device that is as recorded now, and is either
 * identical to it or a whole copy of the same recording. A leftover copy can be replaced by any file in the library.
 * Whatever can't be read proves nothing.
 */
export const replacementChecker = (
    context: LibraryContext,
    pacer: Pacer,
): ((entry: TrashEntry) => Promise<boolean>) => {
    const { catalog, files } = context;
    const onBlock = () => pacer.checkpoint();
    const prove = memoize((keeper: Track) => proveRecord(context, keeper, { thorough: true, onBlock }));
    let index: Awaited<ReturnType<typeof indexFiles>> | undefined;

    const candidatesFor = async ({ keeperId }: TrashEntry, track: Track): Promise<Track[]> => {
        if (keeperId) return catalog.tracksOf([keeperId]);
        index ??= await indexFiles(context, pacer);
        const alike = [...(index.get(songKey(track)) ?? []), ...(index.get(track.sizeBytes) ?? [])];
        return catalog.tracksOf([...new Set(alike.map(idOf))]);
    };

    const isReplaced = async (entry: TrashEntry): Promise<boolean> => {
        const copy = trashRefOf(entry);
        // A record from format 1 lacks the tags that tell two recordings apart.
        const track = entry.track.format ? entry.track : await rereadRecord(context, entry.track, copy);
        for (const keeper of await candidatesFor(entry, track)) {
            const ref = keeper.status === 'local' && catalog.fileRefOf(keeper);
            if (!ref) continue;
            const stands =
                (!keeper.damaged && isSameRecording(track, keeper)) ||
                (keeper.sizeBytes === track.sizeBytes && (await compareFiles(files, ref, copy, onBlock)) === 'all');
            if (stands && (await prove(keeper)) === 'asRecorded') return true;
        }
        return false;
    };
    return async (entry) => !!(await isReplaced(entry).catch(nullUnlessCancelled));
};
