import type { ImportFailure } from '../../types/errors';
import { TRACK_DEFAULTS, type Track } from '../../types/track';
import { newId } from '../../utils/ids';
import { BATCH_SIZE, withBatchedWrites } from '../batches';
import type { Catalog } from '../catalog';
import { refreshOf } from '../purging/recordRefresh';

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

export type Arrival = Omit<Track, 'id' | 'importOrder' | 'dateAdded' | keyof typeof TRACK_DEFAULTS> & Partial<Track>;

/** Gives each draft an id and the next place in the import order, which tracks in the trash still hold a part of. */
export const trackMaker = (catalog: Catalog): ((arrival: Arrival) => Track) => {
    const now = new Date().toISOString();
    let importOrder = catalog
        .all('trash')
        .reduce((last, { track }) => Math.max(last, track.importOrder), catalog.all('tracks').at(-1)?.importOrder ?? 0);
    // Written out, since tracks made by spreading take twice the memory and are slower to read.
    return (arrival) => ({
        id: newId(),
        title: arrival.title,
        artist: arrival.artist,
        album: arrival.album,
        durationMs: arrival.durationMs,
        bitRateKbps: arrival.bitRateKbps ?? null,
        sizeBytes: arrival.sizeBytes ?? null,
        playCount: arrival.playCount ?? 0,
        dateAdded: arrival.dateAdded ?? now,
        importOrder: ++importOrder,
        source: arrival.source,
        status: arrival.status,
        rootId: arrival.rootId ?? null,
        filePath: arrival.filePath ?? null,
        cloudId: arrival.cloudId ?? null,
        lastCheckedAt: arrival.status === 'local' ? now : null,
        format: arrival.format ?? null,
        discNumber: arrival.discNumber ?? null,
        trackNumber: arrival.trackNumber ?? null,
        advisory: arrival.advisory ?? null,
        video: arrival.video ?? false,
        titleMayBeCut: arrival.titleMayBeCut ?? false,
        damaged: arrival.damaged ?? false,
        digest: null,
        onComputer: arrival.onComputer ?? false,
        exactPath: arrival.exactPath ?? null,
        samePathIds: TRACK_DEFAULTS.samePathIds,
        appleMusic: arrival.appleMusic ?? false,
        libraryId: arrival.libraryId ?? null,
        exportedAt: arrival.exportedAt ?? 0,
        musicPlaylistIds: arrival.musicPlaylistIds ?? TRACK_DEFAULTS.musicPlaylistIds,
    });
};

export interface Intake {
    add(arrival: Arrival): Promise<void>;
    /** Stores a known track's record anew. */
    refresh(track: Track): Promise<void>;
}

/** Writes what `work` adds and refreshes in batches, and counts a new track once it is written. */
export const takingIn = (
    catalog: Catalog,
    tally: ImportTally,
    batchSize: number,
    work: (intake: Intake) => Promise<void>,
): Promise<void> => {
    const makeTrack = trackMaker(catalog);
    const refreshed: Track[] = [];
    const writeRefreshed = () => catalog.commit(() => refreshOf(catalog, refreshed.splice(0)));
    const refresh = async (track: Track): Promise<void> => {
        if (refreshed.push(track) >= batchSize) await writeRefreshed();
    };
    return withBatchedWrites(
        catalog,
        batchSize,
        (put) => work({ add: (arrival) => put(makeTrack(arrival)), refresh }).finally(writeRefreshed),
        (written) => (tally.added += written.length),
    );
};

/** Replaces the stored failures, so that the user can look them up after the import. */
export const storeFailures = async (catalog: Catalog, failures: readonly ImportFailure[]): Promise<void> => {
    await catalog.commit(() => ({ delete: { importFailures: catalog.all('importFailures').map(({ id }) => id) } }));
    for (let start = 0; start < failures.length; start += BATCH_SIZE) {
        const batch = failures
            .slice(start, start + BATCH_SIZE)
            .map(({ name, cause }) => ({ id: newId(), name, cause }));
        await catalog.commit(() => ({ put: { importFailures: batch } }));
    }
};
