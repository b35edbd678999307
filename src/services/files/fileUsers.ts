import { caselessKey } from '../../dedupe/matching/matchText';
import type { FileRef } from '../../types/files';
import type { Track } from '../../types/track';
import { appendTo } from '../../utils/collections';
import { idOf } from '../../utils/ids';
import type { Pacer } from '../../utils/steps';
import type { LibraryContext } from '../catalog/libraryContext';

interface FileUsers {
    /** Tracks known to use this very file. */
    certain: Track[];
    /** Tracks whose path differs only in case or Unicode form, which is the same file on some disks. */
    possible: Track[];
}

/** Indexes the library by file. The answers leave out tracks that have been removed since. */
export const indexFileUsers = async (
    { catalog, files }: LibraryContext,
    pacer: Pacer,
): Promise<(ref: FileRef) => Promise<FileUsers>> => {
    const index = new Map<string, { id: string; identity: string }[]>();
    for (const track of catalog.all('tracks')) {
        const ref = catalog.fileRefOf(track);
        if (!ref) continue;
        const identity = await files.identify(ref);
        appendTo(index, caselessKey(identity), { id: track.id, identity });
        await pacer.checkpoint();
    }
    return async (ref) => {
        const identity = await files.identify(ref);
        const alike = index.get(caselessKey(identity)) ?? [];
        const users = (same: boolean) =>
            catalog.tracksOf(alike.filter((user) => (user.identity === identity) === same).map(idOf));
        return { certain: users(true), possible: users(false) };
    };
};
