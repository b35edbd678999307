import type { ImportFailure } from '../../types/errors';
import { TRACK_DEFAULTS, type Track } from '../../types/track';
import { idOf, newId } from '../../utils/ids';
import { BATCH_SIZE, withBatchedWrites } from '../batches';
import type { Catalog } from '../catalog';
import { refreshOf } from '../recordRefresh';

export interface ImportTally {
    added: number;
    skipped: number;
    failures: ImportFailure[];
    /** Tracks that a newer export no longer holds. */
    lost: number;
    /** The export is older than one already imported, so nothing was done. */
    outdated: boolean;
}

export const emptyTally = (): ImportTally => ({
    added: 0,
    skipped: 0,
    failures: [],
    lost: 0,
    outdated: false,
});

export type TrackDraft = Omit<Track, 'id' | 'importOrder' | 'dateAdded' | keyof typeof TRACK_DEFAULTS> & Partial<Track>;

/** Gives each draft an id and the next place in the import order, which tracks in the trash still hold a part of. */
export const trackFactory = (catalog: Catalog): ((draft: TrackDraft) => Track) => {
    const now = new Date().toISOString();
    let importOrder = catalog
        .all('trash')
        .reduce((last, { track }) => Math.max(last, track.importOrder), catalog.all('tracks').at(-1)?.importOrder ?? 0);
    // Written out, since tracks made by spreading take twice the memory and are slower to read.
    return (draft) => ({
        id: newId(),
        title: draft.title,
        artist: draft.artist,
        album: draft.album,
        durationMs: draft.durationMs,
        bitRateKbps: draft.bitRateKbps ?? null,
        sizeBytes: draft.sizeBytes ?? null,
        playCount: draft.playCount ?? 0,
        dateAdded: draft.dateAdded ?? now,
        importOrder: ++importOrder,
        source: draft.source,
        status: draft.status,
        rootId: draft.rootId ?? null,
        filePath: draft.filePath ?? null,
        cloudId: draft.cloudId ?? null,
        lastCheckedAt: draft.status === 'local' ? now : null,
        format: draft.format ?? null,
        discNumber: draft.discNumber ?? null,
        trackNumber: draft.trackNumber ?? null,
        advisory: draft.advisory ?? null,
        video: draft.video ?? false,
        titleMayBeCut: draft.titleMayBeCut ?? false,
        damaged: draft.damaged ?? false,
        digest: null,
        onComputer: draft.onComputer ?? false,
        exactPath: draft.exactPath ?? null,
        samePathIds: TRACK_DEFAULTS.samePathIds,
        appleMusic: draft.appleMusic ?? false,
        libraryId: draft.libraryId ?? null,
        exportedAt: draft.exportedAt ?? 0,
        musicPlaylistIds: draft.musicPlaylistIds ?? TRACK_DEFAULTS.musicPlaylistIds,
    });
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
    const writeRefreshed = (tracks: Track[]) => catalog.commit(() => refreshOf(catalog, tracks));
    return withBatchedWrites(batchSize, writeAdded, (put) =>
        withBatchedWrites(batchSize, writeRefreshed, (refresh) =>
            work({ add: (draft) => put(makeTrack(draft)), refresh }),
        ),
    );
};

/** Replaces the stored failures, so that the user can look them up after the import. */
export const storeFailures = async (catalog: Catalog, failures: readonly ImportFailure[]): Promise<void> => {
    await catalog.commit(() => ({ delete: { importFailures: catalog.all('importFailures').map(idOf) } }));
    for (let start = 0; start < failures.length; start += BATCH_SIZE) {
        const batch = failures
            .slice(start, start + BATCH_SIZE)
            .map(({ name, cause }) => ({ id: newId(), name, cause }));
        await catalog.commit(() => ({ put: { importFailures: batch } }));
    }
};
