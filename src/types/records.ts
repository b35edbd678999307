import type { ImportFailure } from './errors';
import type { StoredView } from './groupView';
import type { Doubt, HoldReason } from './reasons';
import type { Search } from './search';
import type { Track } from './track';

export const MAX_PLAYLIST_NAME = 100;

export interface Playlist {
    id: string;
    name: string;
    trackIds: readonly string[];
    kind: 'user' | 'cloudPurge';
    createdAt: string;
    /** For a cloud purge: the id of each queued track's keeper. */
    keeperIds: Readonly<Record<string, string>>;
    /** For a cloud purge: by track id, the doubt that the user waived to queue it. */
    waivedDoubts: Readonly<Partial<Record<string, Doubt>>>;
    /** For a cloud purge: the intentional sets that its search ignored, which therefore don't release its tracks. */
    unskippedSetIds: readonly string[];
}

export interface IntentionalSet {
    id: string;
    trackIds: readonly string[];
    note: string | null;
}

/** Each long operation that the user can start, with its kind in the spec's data model. */
export const OPERATION_KINDS = {
    import: 'import',
    search: 'search',
    purge: 'purge',
    deadCheck: 'deadCheck',
    export: 'export',
    deleteTracks: 'purge',
    deleteDead: 'purge',
    deleteCloudPlaylist: 'purge',
    trashLeftovers: 'purge',
    emptyTrash: 'purge',
    restoreAll: 'purge',
} as const;

export type OperationName = keyof typeof OPERATION_KINDS;

export interface Operation {
    /** Only the last operation of each name is stored. */
    id: OperationName;
    kind: (typeof OPERATION_KINDS)[OperationName];
    state: 'idle' | 'running' | 'cancelling' | 'done' | 'failed' | 'cancelled';
    done: number;
    total: number;
    error: string | null;
}

/** A picked music folder. */
export interface Folder {
    id: string;
    name: string;
    uri: string;
}

export interface TrashEntry {
    /** Also the name of the file in the trash folder. */
    id: string;
    /** The record as it was, which holds the original place. */
    track: Track;
    /** `moving` and `restoring` are intents, written before any file is touched. */
    state: 'moving' | 'trashed' | 'restoring';
    trashedAt: string;
    /** Shared by the entries of one purge. */
    purgeId: string;
    /** Null for a leftover copy. It names no track once the keeper is gone. */
    keeperId: string | null;
    /** The doubt that the user waived to purge it, which holds it for good. */
    waivedDoubt: Doubt | null;
    /** Tracks whose files must outlive the move, or it is undone. */
    witnessIds: readonly string[];
    /** Where the file is going, while it is being restored. */
    restoreTo: Pick<Track, 'rootId' | 'filePath'> | null;
    /** What stopped the last attempt to delete it. */
    heldFor: HoldReason | null;
    /** The track that it was then compared with. */
    heldBesideId: string | null;
}

/** A computer entry that a purge removed here, and that the user has yet to delete in Music. It has its track's id. */
export interface MusicDeletion {
    id: string;
    track: Track;
    keeperId: string;
    /** The doubt that the user waived to purge it. */
    waivedDoubt: Doubt | null;
}

/** A library on a computer, by its Library Persistent ID. */
export interface MusicLibrary {
    id: string;
    /** The Date of its newest whole export that was imported, as in `Track.exportedAt`. */
    exportedAt: number;
    /** The import of that export did not run to its end. */
    unfinished: boolean;
    /** The names of the owner's own playlists, by their ids in `Track.musicPlaylistIds`. */
    playlistNames: Readonly<Partial<Record<string, string>>>;
    /** The Persistent IDs of the tracks whose cloud purge playlist was deleted, until an export shows what became of them. */
    deletedCloudIds: readonly string[];
}

/** A removed track's id, with that of the keeper that takes its place, if any does. */
export type Replacement = readonly [trackId: string, keeperId: string | null];

/** Tracks that have left the library, but that playlists and other records may still mention. */
export interface Removal {
    id: string;
    replacements: readonly Replacement[];
    /** The records of those that were whole files here and have a successor, since other copies may have gone for them. */
    files: readonly Track[];
}

/** A note that lasts until its work has run to the end, so that a cancel or a kill doesn't lose it. */
export interface UnfinishedWork {
    /** Only format 3 wrote `purgeToTrash`. It doesn't say which groups were being purged, so it is not acted on. */
    id: 'recoverKeptCopies' | 'purgeToTrash';
}

export interface Records {
    tracks: Track;
    searches: Search;
    views: StoredView;
    playlists: Playlist;
    intentionalSets: IntentionalSet;
    operations: Operation;
    folders: Folder;
    trash: TrashEntry;
    removals: Removal;
    musicDeletions: MusicDeletion;
    musicLibraries: MusicLibrary;
    importFailures: ImportFailure;
    unfinishedWork: UnfinishedWork;
}

export type Collection = keyof Records;
