import { musicLists } from '../../dedupe/purging/pendingLists';
import { M3U_HEADER, m3uEntry, type MusicPlaylistKind } from '../../formats/m3u';
import { joinLines } from '../../formats/textExport';
import type { Track } from '../../types/track';
import type { Steps } from '../../utils/steps';
import type { LibraryContext } from '../catalog/libraryContext';
import type { Job } from '../operations/job';
import { checkKeepers } from '../purging/cloudQueue';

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
    const lists = await job.run(musicLists(catalog.allLists(), (id) => catalog.get('tracks', id)));
    const list = lists.find((other) => other.libraryId === libraryId);
    return job.inSteps('Writing the playlist', m3uOf(list?.[kind] ?? []));
};
