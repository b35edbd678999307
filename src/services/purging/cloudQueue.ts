import { format } from 'date-fns/format';
import { countIn, type CloudSpareReason, type Tally } from '../../dedupe/purgePlan';
import type { Playlist } from '../../types/records';
import type { Track } from '../../types/track';
import { freeName } from '../../utils/wording';
import type { Catalog } from '../catalog';
import { isIntact, unreachableRootIds } from '../files/fileChecks';
import { markedIds } from '../intentional';
import type { Job } from '../operations';
import { newPlaylist, playlistNameProblem } from '../playlists';
import { removalOf } from '../removal';
import type { Findings } from '../searching';
import type { Workbench } from '../workbench';

interface CloudSummary {
    removed: number;
    spared: Tally<CloudSpareReason>;
}

const cloudPlaylists = (catalog: Catalog): Playlist[] =>
    catalog.all('playlists').filter(({ kind }) => kind === 'cloudPurge');

export const queuedIds = (catalog: Catalog): Set<string> =>
    new Set(cloudPlaylists(catalog).flatMap(({ trackIds }) => trackIds));

/** Makes the playlist of one purge, from each queued track's keeper. Returns its name. */
export const queueCloudTracks = async (
    catalog: Catalog,
    keeperIds: ReadonlyMap<string, string>,
    waivedSetIds: readonly string[],
): Promise<string> => {
    const base = `Cloud purge ${format(new Date(), 'yyyy-MM-dd HH:mm')}`;
    const name = await freeName(base, (wanted) => playlistNameProblem(catalog, wanted) !== null);
    const playlist: Playlist = {
        ...newPlaylist(name, [...keeperIds.keys()]),
        kind: 'cloudPurge',
        keeperIds: Object.fromEntries(keeperIds),
        waivedSetIds,
    };
    await catalog.commit(() => ({ put: { playlists: [playlist] } }));
    return name;
};

/** Notes, before anything is purged in their favour, which queued tracks have become keepers. */
export const noteNewKeepers = (catalog: Catalog, keeperIds: ReadonlySet<string>): Promise<void> =>
    catalog.commit(() => ({
        put: {
            playlists: cloudPlaylists(catalog).flatMap((playlist) => {
                const own = playlist.trackIds.filter((id) => keeperIds.has(id)).map((id) => [id, id] as const);
                return own.length > 0
                    ? { ...playlist, keeperIds: { ...playlist.keeperIds, ...Object.fromEntries(own) } }
                    : [];
            }),
        },
    }));

/** Deletes the playlist and its tracks in one step, sparing each track that may be the last of its song. */
export const deleteCloudPlaylist = async (
    bench: Workbench,
    job: Job,
    id: string,
    findings: Findings | null,
): Promise<CloudSummary> => {
    const { catalog } = bench;
    const summary: CloudSummary = { removed: 0, spared: {} };
    const playlist = catalog.get('playlists', id);
    if (!playlist) return summary;

    const marked = markedIds(catalog.all('intentionalSets'), playlist.waivedSetIds);
    const starred = new Set(findings?.groups.map((group) => findings.keeperOf(group).track?.id));
    const unreachable = await unreachableRootIds(bench);
    const isLiving = async (keeper: Track): Promise<boolean> =>
        keeper.status === 'local'
            ? unreachable.has(keeper.rootId ?? '') || isIntact(bench, keeper)
            : keeper.status === 'cloud';

    job.begin('Checking keepers', playlist.trackIds.length);
    const heirs = new Map<string, string>();
    for (const [index, trackId] of playlist.trackIds.entries()) {
        await job.reach(index);
        const keeper = catalog.get('tracks', playlist.keeperIds[trackId]);
        if (keeper?.id === trackId || starred.has(trackId)) countIn(summary.spared, 'nowKeeper');
        else if (marked.has(trackId)) countIn(summary.spared, 'marked');
        else if (!keeper || !(await isLiving(keeper))) countIn(summary.spared, 'keeperGone');
        else heirs.set(trackId, keeper.id);
    }
    await catalog.commit(() => {
        const { put, delete: gone } = removalOf(catalog, heirs);
        return {
            put: { ...put, playlists: put.playlists?.filter((other) => other.id !== id) },
            delete: { ...gone, playlists: [id] },
        };
    });
    return { ...summary, removed: heirs.size };
};
