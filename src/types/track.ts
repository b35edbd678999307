export type TrackStatus = 'local' | 'cloud' | 'dead';

export type AudioFormat = 'mp3' | 'aac' | 'vorbis' | 'opus' | 'alac' | 'flac' | 'wav' | 'aiff' | 'other';

/** What an audio file, or an export's entry, says of a recording. */
export interface Tags {
    title: string;
    artist: string;
    album: string;
    /** 0 when unknown. */
    durationMs: number;
    bitRateKbps: number | null;
    /** Null for an entry that doesn't say, and for a file whose tags have not been read since format 1. */
    format: AudioFormat | null;
    discNumber: number | null;
    trackNumber: number | null;
    advisory: 'explicit' | 'clean' | null;
    video: boolean;
}

export interface FileTags extends Tags {
    /** The title comes from ID3v1 and fills its 30 bytes. */
    titleMayBeCut: boolean;
    /** The file holds less audio than it declares. */
    damaged: boolean;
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
    /** The other computer entries whose path differs only in case, and so may name the same file. */
    samePathIds: readonly string[];
    /** Held through an Apple Music subscription, downloaded or not. */
    appleMusic: boolean;
    /** The export's Library Persistent ID, or empty if it has none. Null for a file, and for an entry of format 1. */
    libraryId: string | null;
    /** The Date of the export that the record was last read from, in seconds since 1970. 0 if there is none. */
    exportedAt: number;
    /** The owner's own playlists in Music that hold the entry. */
    musicPlaylistIds: readonly string[];
}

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
    discNumber: null,
    trackNumber: null,
    advisory: null,
    video: false,
    titleMayBeCut: false,
    damaged: false,
    sizeBytes: null,
    playCount: 0,
    rootId: null,
    filePath: null,
    cloudId: null,
    lastCheckedAt: null,
    digest: null,
    onComputer: false,
    exactPath: null,
    samePathIds: [],
    appleMusic: false,
    libraryId: null,
    exportedAt: 0,
    musicPlaylistIds: [],
} as const satisfies Partial<Track>;
