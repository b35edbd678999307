import { format } from 'date-fns/format';
import type { Purged } from '../../dedupe/purging/sureMatch';
import type { Playlist } from '../../types/records';
import { freeName } from '../../utils/wording';
import type { Catalog } from '../catalog/catalog';
import type { LibraryContext } from '../catalog/libraryContext';
import { updateReferences } from '../catalog/references';
import { removalOf } from '../catalog/removal';
import { newPlaylist, playlistNameProblem, removeFromPlaylist } from '../editing/playlists';
import { checkFolders } from '../files/fileChecks';
import { verifyRecord } from '../files/fileRecords';
import type { Job } from '../operations/job';

export interface CloudTally {
    removed: number;
    /** Tracks that stay because their keeper's file proved to be missing or damaged. */
    spared: number;
}

/** Makes the playlist of one purge. Returns its name. */
export const queueCloudTracks = async (
    catalog: Catalog,
    queued: readonly Purged[],
    unskippedSetIds: readonly string[],
): Promise<string> => {
    const base = `Cloud purge ${format(new Date(), 'yyyy-MM-dd HH:mm')}`;
    const name = await freeName(base, (wanted) => playlistNameProblem(catalog, wanted) !== null);
    const playlist: Playlist = {
        ...newPlaylist(
            name,
            queued.map(({ track }) => track.id),
        ),
        kind: 'cloudPurge',
        keeperIds: Object.fromEntries(queued.map(({ track, keeper }) => [track.id, keeper.id])),
        waivedDoubts: Object.fromEntries(
            queued.flatMap(({ track, waivedDoubt }) => (waivedDoubt ? [[track.id, waivedDoubt]] : [])),
        ),
        unskippedSetIds,
    };
    await catalog.commit(() => ({ put: { playlists: [playlist] } }));
    return name;
};

/** Takes a track out of the cloud purge playlist that holds it, if one does. */
export const unqueue = async (context: LibraryContext, trackId: string): Promise<void> => {
    for (const { id, kind, trackIds } of context.catalog.all('playlists')) {
        const position = kind === 'cloudPurge' ? trackIds.indexOf(trackId) : -1;
        if (position >= 0) await removeFromPlaylist(context, id, { position, trackId });
    }
};

/**
 * Call before acting on a list to delete. It checks those of the keepers that are files here, and then takes off every
 * list the tracks whose keeper is gone, lost or damaged. A keeper in a folder that can't be read keeps its status.
 */
export const checkKeepers = async (context: LibraryContext, job: Job, keeperIds: Iterable<string>): Promise<void> => {
    const { catalog } = context;
    const unreachable = await checkFolders(context);
    const wanted = new Set(keeperIds);
    const files = catalog.localTracks().filter(({ id, rootId }) => wanted.has(id) && !unreachable.has(rootId ?? ''));
    job.begin('Checking keepers', files.length);
    for (const [index, keeper] of files.entries()) {
        await job.reportProgress(index);
        await verifyRecord(context, keeper, { thorough: true, onChunk: () => job.checkpoint() });
    }
    await updateReferences(context);
};

/** Deletes the playlist and its tracks in one step. */
export const deleteCloudPlaylist = async (
    context: LibraryContext,
    job: Job,
    tally: CloudTally,
    id: string,
): Promise<void> => {
    const { catalog } = context;
    const asked = catalog.get('playlists', id);
    if (!asked) return;
    await checkKeepers(context, job, Object.values(asked.keeperIds));
    await job.checkpoint();
    const { trackIds, keeperIds } = catalog.get('playlists', id) ?? asked;
    await catalog.commit(() => {
        const removal = removalOf(
            catalog,
            trackIds.map((trackId) => ({ id: trackId, keeperId: keeperIds[trackId] })),
        );
        const tracks = catalog.tracksOf(trackIds);
        const musicLibraries = catalog.all('musicLibraries').map((library) => ({
            ...library,
            deletedCloudIds: library.deletedCloudIds.concat(
                tracks.flatMap(({ libraryId, cloudId }) => (libraryId === library.id && cloudId) || []),
            ),
        }));
        return { put: { ...removal.put, musicLibraries }, delete: { ...removal.delete, playlists: [id] } };
    });
    tally.removed = trackIds.length;
    tally.spared = asked.trackIds.length - trackIds.length;
};
