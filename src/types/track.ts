import { withRecordingTags, type RecordingTags } from './recordingTags';

export const STATUSES = ['local', 'cloud', 'dead'] as const;
export type TrackStatus = (typeof STATUSES)[number];

/** How firmly the user holds a track, least first. `notInLibrary` is a Playlist Only item or a URL. */
export const OWNERSHIPS = ['notInLibrary', 'appleMusic', 'protected', 'owned'] as const;
export type Ownership = (typeof OWNERSHIPS)[number];

/** The stored format whose readers fill in every field of a track. */
const TRACK_FORMAT = 4;

export type AudioFormat = 'mp3' | 'aac' | 'vorbis' | 'opus' | 'alac' | 'flac' | 'wav' | 'aiff' | 'other';

/** What an audio file, or an export's entry, says of a recording. */
export interface Tags extends RecordingTags {
    title: string;
    artist: string;
    album: string;
    /** 0 when unknown. */
    durationMs: number;
    bitRateKbps: number | null;
    /** Null when unknown. */
    format: AudioFormat | null;
    /** Given by hand, out of 5. 0 when there are none. */
    stars: number;
}

export interface FileTags extends Tags {
    /** The file holds less audio than it declares. */
    damaged: boolean;
    /** A wav that is called damaged only for its zeros. */
    mayBeSilence: boolean;
    /** An mp3 whose bit rate follows the sound. False for every other format. */
    variableBitRate: boolean;
}

export interface Track extends FileTags {
    id: string;
    sizeBytes: number | null;
    playCount: number;
    /** In the form of `Date.toISOString`, so that text order is time order. */
    dateAdded: string;
    importOrder: number;
    source: 'file' | 'export';
    status: TrackStatus;
    /** The music root that holds the file. Without one, `filePath` is only a label and is never opened. */
    rootId: string | null;
    filePath: string | null;
    cloudId: string | null;
    lastCheckedAt: string | null;
    /** Equal for files with identical bytes. Only a file that shares its size and has doubtful tags gets one. */
    digest: string | null;
    /** A computer entry: dead here, but its file is presumed to be on a computer. Any other dead track is lost. */
    onComputer: boolean;
    /** `filePath` as the computer spells it, where that is not in NFC. */
    exactPath: string | null;
    /** How many other computer entries have a path that differs only in case, and so name the same file. */
    samePathCount: number;
    /** How many others have its size and the end of its path, if any of them is on another volume. */
    aliasCount: number;
    /** The ids of the libraries in which an entry that has no record here needs the same file. */
    pathUsedBy: readonly string[];
    ownership: Ownership;
    /** Loved or a favourite, in Music. Null where format 3 stored only that the entry was loved or had stars. */
    loved: boolean | null;
    /** The export's Library Persistent ID, or empty if it has none. Null for a file. */
    libraryId: string | null;
    /** The Date of the export that the record was last read from, in seconds since 1970. 0 if there is none. */
    exportedAt: number;
    /** The owner's own playlists in Music that hold the entry. */
    musicPlaylistIds: readonly string[];
    /** The stored format of the release that last read the file or the entry. */
    readByFormat: number;
}

/** Such a record holds defaults for what that format's readers passed over, until its file or its export is read again. */
export const isFromOlderFormat = (track: Track): boolean => track.readByFormat < TRACK_FORMAT;

/** An export's entry whose rating, ownership and speech flags are unknown: formats 1 and 2 did not read them. */
export const isPartialEntry = (track: Track): boolean => track.readByFormat < 3 && track.source === 'export';

export type SortField =
    'title' | 'artist' | 'album' | 'durationMs' | 'bitRateKbps' | 'playCount' | 'dateAdded' | 'status' | 'importOrder';

export interface TrackOrder {
    field: SortField;
    descending: boolean;
}

/** The value of each optional field of a track when nothing is known of it. */
export const TRACK_DEFAULTS = {
    bitRateKbps: null,
    format: null,
    stars: 0,
    ...withRecordingTags({}, () => null),
    damaged: false,
    mayBeSilence: false,
    variableBitRate: false,
    sizeBytes: null,
    playCount: 0,
    rootId: null,
    filePath: null,
    cloudId: null,
    lastCheckedAt: null,
    digest: null,
    onComputer: false,
    exactPath: null,
    samePathCount: 0,
    aliasCount: 0,
    pathUsedBy: [],
    ownership: 'owned',
    loved: false,
    libraryId: null,
    exportedAt: 0,
    musicPlaylistIds: [],
    readByFormat: TRACK_FORMAT,
} as const satisfies Partial<Track>;
