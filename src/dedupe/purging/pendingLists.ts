import type { MusicDeletion, Playlist } from '../../types/records';
import { isFromOlderFormat, isPartialEntry, type Track } from '../../types/track';
import { appendTo } from '../../utils/collections';
import { forEachInSteps, type Steps } from '../../utils/steps';
import { playlistsLacking, risksBetween } from '../judging/risks';
import { isBlank } from '../matching/matchText';
import { isWhole } from '../trackKinds';
import { mismatchOf, type Purged } from './sureMatch';

/** The lists of copies that wait to be deleted elsewhere: the one for Music, and the cloud purge playlists. */
export interface PendingLists {
    musicDeletions: readonly MusicDeletion[];
    playlists: readonly Playlist[];
}

/** The keeper's id for each copy on a pending list, by the copy's id. */
export const pendingKeeperIds = ({ musicDeletions, playlists }: PendingLists): Map<string, string> => {
    const keeperIds = new Map(musicDeletions.map(({ id, keeperId }) => [id, keeperId]));
    for (const playlist of playlists) {
        if (playlist.kind === 'cloudPurge')
            for (const id of playlist.trackIds) keeperIds.set(id, playlist.keeperIds[id]);
    }
    return keeperIds;
};

/** How many copies would leave the pending lists if these tracks left the library. */
export const countLeaving = (lists: PendingLists, trackIds: readonly string[]): number => {
    const going = new Set(trackIds);
    return [...pendingKeeperIds(lists)].filter(([id, keeperId]) => going.has(id) || going.has(keeperId)).length;
};

/** A copy on a pending list. */
export type Listed = Omit<Purged, 'keeper'>;

/** The copies on the pending lists, by their keeper's id. */
export function* listedByKeeper(
    { musicDeletions, playlists }: PendingLists,
    tracks: readonly Track[],
): Steps<Map<string, Listed[]>> {
    const listed = new Map<string, Listed[]>();
    yield* forEachInSteps(musicDeletions, (deletion) => appendTo(listed, deletion.keeperId, deletion));
    const playlistOf = new Map<string, Playlist>();
    for (const playlist of playlists)
        if (playlist.kind === 'cloudPurge')
            yield* forEachInSteps(playlist.trackIds, (id) => playlistOf.set(id, playlist));
    if (playlistOf.size === 0) return listed;
    yield* forEachInSteps(tracks, (track) => {
        const playlist = track.status === 'cloud' && playlistOf.get(track.id);
        if (playlist) appendTo(listed, playlist.keeperIds[track.id], queuedIn(playlist, track));
    });
    return listed;
}

export const queuedIn = ({ waivedDoubts }: Playlist, track: Track): Listed => ({
    track,
    waivedDoubt: waivedDoubts[track.id] ?? null,
});

/** A list that an older release made is kept. */
const listRisks = ({ track, keeper }: Purged) => risksBetween(track, keeper).filter((risk) => risk !== 'awaitsImport');

/** A risk that a listed copy had was waived, unless the release that listed it did not know of that risk. */
const waivedRisks = (before: Purged, after: Purged) => {
    const risks = listRisks(before);
    if (!isFromOlderFormat(before.track) || isFromOlderFormat(after.track)) return risks;
    if (isPartialEntry(before.track)) return [];
    return risks.filter((risk) => risk !== 'otherTrack' || !isBlank(before.track.album));
};

const isWithin = <T>(items: T[], others: T[]): boolean => items.every((item) => others.includes(item));

const addsNoRisk = (before: Purged, after: Purged): boolean =>
    isWithin(listRisks(after), waivedRisks(before, after)) &&
    isWithin(playlistsLacking(after.track, after.keeper), playlistsLacking(before.track, before.keeper));

/** Whether a listed copy follows its keeper's successor. The user accepted that for the keeper, and so for its sure match. */
export const canFollow = (before: Purged, successor: Track): boolean => {
    const after = { ...before, keeper: successor };
    return isWhole(successor) && addsNoRisk(before, after) && !(mismatchOf(before) && mismatchOf(after));
};

export const MATCHED_FIELDS = ['title', 'artist', 'album', 'durationMs'] as const;

/** Whether a copy stays listed after it or its keeper was read anew. */
export const staysListed = (before: Purged, after: Purged): boolean => {
    const isAsMatched = MATCHED_FIELDS.every(
        (field) => before.track[field] === after.track[field] && before.keeper[field] === after.keeper[field],
    );
    return addsNoRisk(before, after) && (isAsMatched || !mismatchOf(after));
};

/** What the user has to do in one library on a computer. */
export interface MusicList {
    libraryId: string;
    /** The computer entries that purges have removed here. */
    toDelete: Track[];
    /** The keepers on that computer, those of queued cloud tracks too. Music must find each before any is deleted. */
    keepers: Track[];
}

/** Two computers can't share one playlist, so each library has lists of its own. */
export function* musicLists(
    { musicDeletions, playlists }: PendingLists,
    trackWith: (id: string) => Track | undefined,
): Steps<MusicList[]> {
    const lists = new Map<string, MusicList>();
    const seen = new Set<Track>();
    const add = (kind: 'toDelete' | 'keepers', track: Track | undefined): void => {
        if (!track?.onComputer || seen.has(track)) return;
        const libraryId = track.libraryId ?? '';
        const list = lists.get(libraryId) ?? { libraryId, toDelete: [], keepers: [] };
        lists.set(libraryId, list);
        list[kind].push(track);
        seen.add(track);
    };
    yield* forEachInSteps(musicDeletions, ({ track, keeperId }) => {
        add('toDelete', track);
        add('keepers', trackWith(keeperId));
    });
    for (const { kind, trackIds, keeperIds } of playlists) {
        if (kind !== 'cloudPurge') continue;
        yield* forEachInSteps(trackIds, (id) => add('keepers', trackWith(keeperIds[id])));
    }
    return [...lists.values()];
}
