import type { Collection, Records } from '../../types/records';
import { TRACK_DEFAULTS, type Track } from '../../types/track';

/** How a record is written as the JSON in its row. Changing a form takes a migration. */
interface RowForm<T> {
    idPath: string;
    pack(record: T): unknown;
    unpack(data: unknown): T;
}

const packTrack = (track: Track) =>
    [
        track.id,
        track.title,
        track.artist,
        track.album,
        track.durationMs,
        track.bitRateKbps,
        track.sizeBytes,
        track.playCount,
        track.dateAdded,
        track.importOrder,
        track.source,
        track.status,
        track.rootId,
        track.filePath,
        track.cloudId,
        track.lastCheckedAt,
    ] as const;

/** Tracks are nearly all of the data, and field names would be two fifths of what each launch reads. */
const AS_ARRAY: RowForm<Track> = {
    idPath: '$[0]',
    pack: packTrack,
    unpack: (data: ReturnType<typeof packTrack>) => ({
        ...TRACK_DEFAULTS,
        id: data[0],
        title: data[1],
        artist: data[2],
        album: data[3],
        durationMs: data[4],
        bitRateKbps: data[5],
        sizeBytes: data[6],
        playCount: data[7],
        dateAdded: data[8],
        importOrder: data[9],
        source: data[10],
        status: data[11],
        rootId: data[12],
        filePath: data[13],
        cloudId: data[14],
        lastCheckedAt: data[15],
    }),
};

const AS_OBJECT: RowForm<unknown> = { idPath: '$.id', pack: (record) => record, unpack: (data) => data };

export const rowFormOf = <C extends Collection>(collection: C) =>
    (collection === 'tracks' ? AS_ARRAY : AS_OBJECT) as RowForm<Records[C]>;
