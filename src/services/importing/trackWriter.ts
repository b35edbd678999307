import { isLost } from '../../dedupe/trackKinds';
import type { ImportFailure } from '../../types/errors';
import { withRecordingTags } from '../../types/recordingTags';
import { TRACK_DEFAULTS, type Track } from '../../types/track';
import { newId } from '../../utils/ids';
import type { Catalog } from '../catalog/catalog';
import { refreshOf } from '../catalog/recordRefresh';
import type { FileFacts } from '../files/fileRecords';
import { withBatchedWrites } from '../operations/batches';

export interface ImportTally {
    added: number;
    skipped: number;
    failures: ImportFailure[];
    /** The ids of earlier failures whose files or entries have now been taken. */
    mended: string[];
    /** Lost tracks that are back. They count as skipped too. */
    foundAgain: number;
    /** Tracks that a newer export no longer holds, but for those counted as `gone`. */
    lost: number;
    /** Copies from the list to delete in Music, or from a cloud purge playlist, that a newer export no longer holds. */
    gone: number;
    /** Copies that were on the list to delete in Music, and that the export still holds. */
    returned: number;
    /** Tracks in a cloud purge playlist that the export still holds. */
    stillInCloud: number;
    /** The export is older than another, whose import is as this says, so nothing was done. */
    newerExport: 'imported' | 'unfinished' | null;
}

export const emptyTally = (): ImportTally => ({
    added: 0,
    skipped: 0,
    failures: [],
    mended: [],
    foundAgain: 0,
    lost: 0,
    gone: 0,
    returned: 0,
    stillInCloud: 0,
    newerExport: null,
});

/** What a file or an export's entry must supply. It has every field but the app's own, so none can be forgotten. */
export type TrackDraft = Omit<Track, 'id' | 'importOrder' | 'dateAdded' | 'lastCheckedAt' | 'digest'> & {
    dateAdded: string | null;
};

export const fileDraft = (facts: Partial<FileFacts>, rootId: string, filePath: string): TrackDraft => ({
    ...TRACK_DEFAULTS,
    ...{ title: '', artist: '', album: '', durationMs: 0, dateAdded: null, source: 'file', status: 'local' },
    ...facts,
    rootId,
    filePath,
});

/** Gives each draft an id and the next place in the import order, which tracks in the trash still hold a part of. */
export const trackFactory = (catalog: Catalog): ((draft: TrackDraft) => Track) => {
    const now = new Date().toISOString();
    let importOrder = catalog
        .all('trash')
        .reduce((last, { track }) => Math.max(last, track.importOrder), catalog.all('tracks').at(-1)?.importOrder ?? 0);
    // Written out, since tracks made by spreading take twice the memory and are slower to read.
    return (draft) =>
        withRecordingTags(
            {
                id: newId(),
                title: draft.title,
                artist: draft.artist,
                album: draft.album,
                durationMs: draft.durationMs,
                bitRateKbps: draft.bitRateKbps,
                sizeBytes: draft.sizeBytes,
                playCount: draft.playCount,
                dateAdded: draft.dateAdded ?? now,
                importOrder: ++importOrder,
                source: draft.source,
                status: draft.status,
                rootId: draft.rootId,
                filePath: draft.filePath,
                cloudId: draft.cloudId,
                lastCheckedAt: draft.status === 'local' ? now : null,
                format: draft.format,
                damaged: draft.damaged,
                mayBeSilence: draft.mayBeSilence,
                variableBitRate: draft.variableBitRate,
                digest: null,
                onComputer: draft.onComputer,
                exactPath: draft.exactPath,
                samePathCount: draft.samePathCount,
                aliasCount: draft.aliasCount,
                pathUsedBy: draft.pathUsedBy,
                ownership: draft.ownership,
                stars: draft.stars,
                loved: draft.loved,
                libraryId: draft.libraryId,
                exportedAt: draft.exportedAt,
                musicPlaylistIds: draft.musicPlaylistIds,
                readByFormat: draft.readByFormat,
            },
            ({ name }) => draft[name],
        );
};

export interface TrackWriter {
    add(draft: TrackDraft): Promise<void>;
    /** Stores a known track's record anew. */
    refresh(track: Track): Promise<void>;
}

/** Writes what `work` adds and refreshes in batches, and counts a new track once it is written. */
export const withBatchedInsert = (
    catalog: Catalog,
    tally: ImportTally,
    batchSize: number,
    work: (writer: TrackWriter) => Promise<void>,
): Promise<void> => {
    const makeTrack = trackFactory(catalog);
    const writeAdded = async (tracks: Track[]): Promise<void> => {
        await catalog.commit(() => ({ put: { tracks } }));
        tally.added += tracks.length;
    };
    const writeRefreshed = async (tracks: Track[]): Promise<void> => {
        const found = tracks.filter((track) => !isLost(track) && isLost(catalog.get('tracks', track.id) ?? track));
        await catalog.commit(() => refreshOf(catalog, tracks));
        tally.foundAgain += found.length;
    };
    return withBatchedWrites(batchSize, writeAdded, (put) =>
        withBatchedWrites(batchSize, writeRefreshed, (refresh) =>
            work({ add: (draft) => put(makeTrack(draft)), refresh }),
        ),
    );
};
