import type { ExportEntry } from '../../formats/libraryExport/exportEntry';
import type { LibraryExport } from '../../formats/libraryExport/readLibraryExport';
import type { Track } from '../../types/track';
import type { TrackDraft } from './trackWriter';

export type ExportHeader = Pick<LibraryExport, 'libraryId' | 'exportedAt' | 'isWhole'>;

export const draftOf = (entry: ExportEntry, { libraryId, exportedAt }: ExportHeader): TrackDraft => ({
    title: entry.title,
    artist: entry.artist,
    album: entry.album,
    durationMs: entry.durationMs,
    bitRateKbps: entry.bitRateKbps,
    format: entry.format,
    discNumber: entry.discNumber,
    trackNumber: entry.trackNumber,
    advisory: entry.advisory,
    video: entry.video,
    sizeBytes: entry.sizeBytes,
    playCount: entry.playCount,
    cloudId: entry.cloudId,
    dateAdded: entry.dateAdded ?? undefined,
    source: 'export',
    status: entry.inCloud ? 'cloud' : 'dead',
    filePath: entry.location,
    exactPath: entry.exactPath,
    onComputer: !entry.inCloud && entry.location !== null,
    appleMusic: entry.appleMusic,
    musicPlaylistIds: entry.musicPlaylistIds,
    libraryId,
    exportedAt,
});

const isSameValue = (a: unknown, b: unknown): boolean =>
    a === b || (Array.isArray(a) && Array.isArray(b) && a.length === b.length && a.every((item, at) => item === b[at]));

/** A known entry's record as the export has it, or `track` itself if nothing has changed. */
export const refreshedFrom = (track: Track, draft: TrackDraft, { isWhole }: ExportHeader): Track => {
    const fields: Partial<Track> = { ...draft, dateAdded: draft.dateAdded ?? track.dateAdded };
    // A playlist's export says nothing of the other playlists.
    if (!isWhole && track.musicPlaylistIds.length > 0) {
        fields.musicPlaylistIds = [...new Set([...track.musicPlaylistIds, ...(draft.musicPlaylistIds ?? [])])];
    }
    const names = Object.keys(fields) as (keyof Track)[];
    return names.every((name) => isSameValue(fields[name], track[name])) ? track : { ...track, ...fields };
};

/** Whether a whole export that lacks the track shows that it has left that library. An undated one is taken at its word. */
export const isSupersededBy = (track: Track, { libraryId, exportedAt }: ExportHeader): boolean =>
    track.libraryId === libraryId && (track.exportedAt < exportedAt || track.exportedAt === 0);

export const asLost = (track: Track): Track => ({ ...track, status: 'dead', onComputer: false, musicPlaylistIds: [] });
