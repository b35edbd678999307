import type { Criterion, FilterRule, Search } from './search';
import type { Track } from './track';

export const MAX_PLAYLIST_NAME = 100;

export interface Playlist {
    id: string;
    name: string;
    trackIds: readonly string[];
    kind: 'user' | 'cloudPurge';
    createdAt: string;
    /** For a cloud purge: each queued track's keeper. A track that has since been kept by a purge is its own. */
    keeperIds: Readonly<Record<string, string>>;
    /** For a cloud purge: those of the search that it came from. */
    waivedSetIds: readonly string[];
}

export interface IntentionalSet {
    id: string;
    trackIds: readonly string[];
    note: string | null;
}

export interface Operation {
    id: string;
    kind: 'import' | 'search' | 'purge' | 'deadCheck' | 'export';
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
    keeperId: string | null;
    /** Tracks whose files must outlive the move, or it is undone. */
    witnessIds: readonly string[];
    /** Where the file is going, while it is being restored. */
    restoreTo: Pick<Track, 'rootId' | 'filePath'> | null;
}

export interface Records {
    tracks: Track;
    searches: Search;
    playlists: Playlist;
    intentionalSets: IntentionalSet;
    operations: Operation;
    folders: Folder;
    trash: TrashEntry;
}

export type Collection = keyof Records;

export const TOOLBAR_ACTIONS = ['get', 'filter', 'purge', 'export', 'markIntentional'] as const;
export type ToolbarAction = (typeof TOOLBAR_ACTIONS)[number];

export interface Settings {
    defaultCriteria: readonly Criterion[];
    toolbarOrder: readonly ToolbarAction[];
    toolbarHidden: readonly ToolbarAction[];
    notificationsOn: boolean;
    filterRules: readonly FilterRule[];
}
