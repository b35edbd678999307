import { TRACK_DEFAULTS, type Track } from '../../types/track';
import { newId } from '../../utils/ids';
import type { Catalog } from '../catalog';

export interface ImportTally {
    added: number;
    skipped: number;
    failed: number;
    /** How many of those added are dead. */
    dead: number;
}

export const emptyTally = (): ImportTally => ({ added: 0, skipped: 0, failed: 0, dead: 0 });

export type Arrival = Pick<Track, 'title' | 'artist' | 'album' | 'durationMs' | 'bitRateKbps' | 'source' | 'status'> &
    Partial<Track>;

/** Gives each arrival the next place in the import order, which tracks in the trash still hold a part of. */
export const trackMaker = (catalog: Catalog): ((arrival: Arrival) => Track) => {
    const now = new Date().toISOString();
    let importOrder = catalog
        .all('trash')
        .reduce((last, { track }) => Math.max(last, track.importOrder), catalog.all('tracks').at(-1)?.importOrder ?? 0);
    return (arrival) => ({
        ...TRACK_DEFAULTS,
        id: newId(),
        title: arrival.title,
        artist: arrival.artist,
        album: arrival.album,
        durationMs: arrival.durationMs,
        bitRateKbps: arrival.bitRateKbps,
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
    });
};

/** Lends `work` a way to add tracks, and writes them in batches. The last batch is written even if it stops early. */
export const takingIn = async (
    catalog: Catalog,
    tally: ImportTally,
    batchSize: number,
    work: (add: (arrival: Arrival) => Promise<void>) => Promise<void>,
): Promise<void> => {
    const makeTrack = trackMaker(catalog);
    const waiting: Track[] = [];
    const write = async (): Promise<void> => {
        const tracks = waiting.splice(0);
        if (tracks.length === 0) return;
        await catalog.commit(() => ({ put: { tracks } }));
        tally.added += tracks.length;
        tally.dead += tracks.filter(({ status }) => status === 'dead').length;
    };
    try {
        await work(async (arrival) => {
            if (waiting.push(makeTrack(arrival)) >= batchSize) await write();
        });
    } finally {
        await write();
    }
};
