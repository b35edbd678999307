export type TrackStatus = 'local' | 'cloud' | 'dead';

export interface Track {
    id: string;
    title: string;
    artist: string;
    album: string;
    /** 0 when unknown. */
    durationMs: number;
    bitRateKbps: number | null;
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
}

export type Tags = Pick<Track, 'title' | 'artist' | 'album' | 'durationMs' | 'bitRateKbps'>;

export type SortField = keyof Tags | 'playCount' | 'dateAdded' | 'status' | 'importOrder';

export interface TrackOrder {
    field: SortField;
    descending: boolean;
}
