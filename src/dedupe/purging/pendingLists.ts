import type { MusicDeletion, Playlist } from '../../types/records';
import { isPartialEntry, type Track } from '../../types/track';
import { forEachInSteps, type Steps } from '../../utils/steps';
import type { Purged } from './purgePlan';
import { playlistsLacking, risksBetween } from '../judging/risks';
import { isSureMatch } from './sureMatch';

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

/** A list that an older release made is kept. */
const listRisks = ({ track, keeper }: Purged) => risksBetween(track, keeper).filter((risk) => risk !== 'awaitsImport');

/** Whether a listed copy may follow its keeper's successor, beside which the user has never seen it. */
export const canFollow = (pair: Purged): boolean =>
    listRisks(pair).length === 0 && isSureMatch(pair.track, pair.keeper);

export const MATCHED_FIELDS = ['title', 'artist', 'album', 'durationMs'] as const;

const isWithin = <T>(items: T[], others: T[]): boolean => items.every((item) => others.includes(item));

/** Whether a copy stays listed after it or its keeper was read anew. */
export const staysListed = (before: Purged, after: Purged): boolean => {
    const isAsMatched = MATCHED_FIELDS.every(
        (field) => before.track[field] === after.track[field] && before.keeper[field] === after.keeper[field],
    );
    // A risk that was there before was waived, unless the release that listed the copy may not have known of it.
    const waived = isPartialEntry(before.track) && !isPartialEntry(after.track) ? [] : listRisks(before);
    return (
        isWithin(listRisks(after), waived) &&
        isWithin(playlistsLacking(after.track, after.keeper), playlistsLacking(before.track, before.keeper)) &&
        (isAsMatched || isSureMatch(after.track, after.keeper))
    );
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
