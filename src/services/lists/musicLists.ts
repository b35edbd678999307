import { M3U_HEADER, m3uEntry } from '../../formats/m3u';
import { joinLines } from '../../formats/textExport';
import type { MusicDeletion, Playlist } from '../../types/records';
import type { Track } from '../../types/track';
import { forEachInSteps, type Steps } from '../../utils/steps';
import type { Job } from '../job';
import { checkKeepers } from '../purging/cloudQueue';
import type { LibraryContext } from '../libraryContext';

/** What the user has to do in one library on a computer. */
export interface MusicList {
    libraryId: string;
    /** The computer entries that purges have removed here. */
    toDelete: Track[];
    /** The keepers on that computer, those of queued cloud tracks too. Music must find each before any is deleted. */
    keepers: Track[];
}

export type MusicPlaylistKind = 'toDelete' | 'keepers';

/** Two computers can't share one playlist, so each library has lists of its own. */
export function* musicLists(
    deletions: readonly MusicDeletion[],
    playlists: readonly Playlist[],
    trackWith: (id: string) => Track | undefined,
): Steps<MusicList[]> {
    const lists = new Map<string, MusicList>();
    const seen = new Set<Track>();
    const add = (kind: MusicPlaylistKind, track: Track | undefined): void => {
        if (!track?.onComputer || track.libraryId === null || seen.has(track)) return;
        const { libraryId } = track;
        const list = lists.get(libraryId) ?? { libraryId, toDelete: [], keepers: [] };
        lists.set(libraryId, list);
        list[kind].push(track);
        seen.add(track);
    };
    yield* forEachInSteps(deletions, ({ track, keeperId }) => {
        add('toDelete', track);
        add('keepers', trackWith(keeperId));
    });
    for (const { kind, trackIds, keeperIds } of playlists) {
        if (kind !== 'cloudPurge') continue;
        yield* forEachInSteps(trackIds, (id) => add('keepers', trackWith(keeperIds[id])));
    }
    return [...lists.values()];
}

export function* m3uOf(tracks: readonly Track[]): Steps<string> {
    return M3U_HEADER + (yield* joinLines(tracks, m3uEntry));
}

export const musicPlaylist = async (
    context: LibraryContext,
    job: Job,
    libraryId: string,
    kind: MusicPlaylistKind,
): Promise<string> => {
    const { catalog } = context;
    await checkKeepers(
        context,
        job,
        catalog.all('musicDeletions').map(({ keeperId }) => keeperId),
    );
    const lists = musicLists(catalog.all('musicDeletions'), catalog.all('playlists'), (id) =>
        catalog.get('tracks', id),
    );
    const list = (await job.run(lists)).find((other) => other.libraryId === libraryId);
    return job.inSteps('Writing the playlist', m3uOf(list?.[kind] ?? []));
};
