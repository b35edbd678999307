import { isInBin } from '../../formats/fileNames';
import type { ExportEntry } from '../../formats/libraryExport/exportEntry';
import type { LibraryExport } from '../../formats/libraryExport/readLibraryExport';
import { withRecordingTags } from '../../types/recordingTags';
import { TRACK_DEFAULTS, type Track } from '../../types/track';
import type { TrackDraft } from './trackWriter';

export type ExportHeader = Pick<LibraryExport, 'libraryId' | 'exportedAt' | 'isEntireLibrary'>;

/** Whether the export shows all that a known library holds. */
export const isComplete = ({ isEntireLibrary, libraryId }: ExportHeader): boolean =>
    isEntireLibrary && libraryId !== '';

export const isOnComputer = ({ inCloud, location }: ExportEntry): boolean =>
    !inCloud && location !== null && !isInBin(location);

export type SharerCounts = Pick<Track, 'samePathCount' | 'aliasCount'>;

/** `pathUsedBy` is as in `Track`. */
export const draftOf = (
    entry: ExportEntry,
    { libraryId, exportedAt }: ExportHeader,
    pathUsedBy: readonly string[],
    countsOf: (file: Pick<Track, 'filePath' | 'sizeBytes'>) => SharerCounts,
): TrackDraft => {
    const onComputer = isOnComputer(entry);
    const counts = onComputer ? countsOf({ filePath: entry.location, sizeBytes: entry.sizeBytes }) : TRACK_DEFAULTS;
    return withRecordingTags(
        {
            title: entry.title,
            artist: entry.artist,
            album: entry.album,
            durationMs: entry.durationMs,
            bitRateKbps: entry.bitRateKbps,
            format: entry.format,
            damaged: false,
            mayBeSilence: false,
            variableBitRate: false,
            sizeBytes: entry.sizeBytes,
            playCount: entry.playCount,
            cloudId: entry.cloudId,
            dateAdded: entry.dateAdded,
            source: 'export',
            status: entry.inCloud ? 'cloud' : 'dead',
            rootId: null,
            filePath: entry.location,
            exactPath: entry.exactPath,
            onComputer,
            samePathCount: counts.samePathCount,
            aliasCount: counts.aliasCount,
            pathUsedBy,
            ownership: entry.ownership,
            stars: entry.stars,
            loved: entry.loved,
            musicPlaylistIds: entry.musicPlaylistIds,
            libraryId,
            exportedAt,
            readByFormat: TRACK_DEFAULTS.readByFormat,
        },
        ({ name }) => entry[name],
    );
};

const isSameValue = (a: unknown, b: unknown): boolean =>
    a === b || (Array.isArray(a) && Array.isArray(b) && a.length === b.length && a.every((item, at) => item === b[at]));

/** A known entry's record as the export has it, or `track` itself if nothing has changed. */
export const refreshedFrom = (track: Track, draft: TrackDraft, { isEntireLibrary }: ExportHeader): Track => {
    const fields: Partial<Track> = { ...draft, dateAdded: draft.dateAdded ?? track.dateAdded };
    // A playlist's export says nothing of the other playlists.
    if (!isEntireLibrary && track.musicPlaylistIds.length > 0) {
        fields.musicPlaylistIds = [...new Set([...track.musicPlaylistIds, ...draft.musicPlaylistIds])];
    }
    const names = Object.keys(fields) as (keyof Track)[];
    return names.every((name) => isSameValue(fields[name], track[name])) ? track : { ...track, ...fields };
};

export const nowInSeconds = (): number => Math.floor(Date.now() / 1000);

/** A stored Date that lies in the future came from a wrong clock, and counts as none. */
export const trustedDate = ({ exportedAt }: { exportedAt: number }): number =>
    exportedAt > nowInSeconds() ? 0 : exportedAt;

/** Whether the track's record comes from a later export of the same library. Of two with one Date, the later import wins. */
export const isNewerThan = (track: Track, { libraryId, exportedAt }: ExportHeader): boolean =>
    track.libraryId === libraryId && track.exportedAt > exportedAt && trustedDate(track) > 0;

/** Whether a whole export that lacks the track shows that it has left that library. */
export const isSupersededBy = (track: Track, header: ExportHeader): boolean =>
    track.libraryId === header.libraryId && !isNewerThan(track, header);

export const asLost = (track: Track): Track => ({
    ...track,
    status: 'dead',
    onComputer: false,
    stars: 0,
    loved: false,
    musicPlaylistIds: [],
});
