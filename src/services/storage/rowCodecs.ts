import * as v from 'valibot';
import {
    OPERATION_KINDS,
    type Collection,
    type MusicDeletion,
    type Operation,
    type OperationName,
    type Records,
    type TrashEntry,
} from '../../types/records';
import { CRITERIA, MAX_TOLERANCE_SEC, RULE_FIELDS, type Search } from '../../types/search';
import { TRACK_DEFAULTS, type Track } from '../../types/track';

/** How a record is written as the JSON in its row. `decode` takes the rows of every format, and throws on damage. */
interface RowCodec<T> {
    idPath: string;
    encode(record: T): unknown;
    decode(data: unknown): T;
}

/** Fields are only ever added at the end. Format 1 has the first 16. */
const encodeTrack = (track: Track) =>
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
        track.format,
        track.discNumber,
        track.trackNumber,
        track.advisory,
        Number(track.video),
        Number(track.titleMayBeCut),
        Number(track.damaged),
        track.digest,
        Number(track.onComputer),
        track.exactPath,
        track.samePathIds,
        Number(track.appleMusic),
        track.libraryId,
        track.exportedAt,
        track.musicPlaylistIds,
    ] as const;

type TrackRow = ReturnType<typeof encodeTrack>;

/** A path in a folder that was forgotten is relative, and one from a computer is not. */
const ABSOLUTE_PATH = /^(\/|[a-z]+:)/i;

const wasComputerEntry = ({ source, status, rootId, filePath }: Track): boolean =>
    source === 'export' && status === 'dead' && rootId === null && ABSOLUTE_PATH.test(filePath ?? '');

const NO_IDS: readonly string[] = [];

const decodeTrack = (data: TrackRow): Track => {
    const track: Track = {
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
        format: data[16] ?? null,
        discNumber: data[17] ?? null,
        trackNumber: data[18] ?? null,
        advisory: data[19] ?? null,
        video: data[20] === 1,
        titleMayBeCut: data[21] === 1,
        damaged: data[22] === 1,
        digest: data[23] ?? null,
        onComputer: data[24] === 1,
        exactPath: data[25] ?? null,
        samePathIds: data[26]?.length ? data[26] : NO_IDS,
        appleMusic: data[27] === 1,
        libraryId: data[28] ?? null,
        exportedAt: data[29] ?? 0,
        musicPlaylistIds: data[30]?.length ? data[30] : NO_IDS,
    };
    if (data[24] === undefined) track.onComputer = wasComputerEntry(track);
    return track;
};

const ids = v.array(v.string());

const SEARCH: v.GenericSchema<unknown, Search> = v.object({
    id: v.string(),
    criteria: v.pipe(v.array(v.picklist(CRITERIA)), v.nonEmpty()),
    caseSensitive: v.boolean(),
    toleranceSec: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_TOLERANCE_SEC)),
    skipIntentional: v.boolean(),
    ranAt: v.string(),
    groupCount: v.number(),
    picks: ids,
    keptIds: ids,
    overrides: v.record(v.string(), v.string()),
    rules: v.array(
        v.object({ position: v.number(), field: v.picklist(RULE_FIELDS), direction: v.picklist(['max', 'min']) }),
    ),
    waivedSetIds: ids,
});

const OPERATION: v.GenericSchema<unknown, Operation> = v.object({
    id: v.picklist(Object.keys(OPERATION_KINDS) as OperationName[]),
    kind: v.picklist(Object.values(OPERATION_KINDS)),
    state: v.picklist(['idle', 'running', 'cancelling', 'done', 'failed', 'cancelled']),
    done: v.number(),
    total: v.number(),
    error: v.nullable(v.string()),
});

const asObject = <T>(decode = (data: T): T => data): RowCodec<T> => ({
    idPath: '$.id',
    encode: (record) => record,
    decode,
});

export const ROW_CODECS: { [C in Collection]: RowCodec<Records[C]> } = {
    // Tracks are nearly all of the data, and field names would be over half of what each launch reads.
    tracks: { idPath: '$[0]', encode: encodeTrack, decode: decodeTrack },
    musicDeletions: {
        idPath: '$[0][0]',
        encode: ({ track, keeperId }) => [encodeTrack(track), keeperId],
        decode: ([row, keeperId]: [TrackRow, string]): MusicDeletion => ({
            id: row[0],
            track: decodeTrack(row),
            keeperId,
        }),
    },
    // Format 1 has neither of the two choices. A search that has only one of them is damaged.
    searches: asObject<Search>((data) =>
        v.parse(SEARCH, data.keptIds || data.overrides ? data : { ...data, keptIds: [], overrides: {} }),
    ),
    operations: asObject<Operation>((data) => v.parse(OPERATION, data)),
    // Format 1 did not record purges, so the entries of one day count as one.
    trash: asObject<TrashEntry>((entry) => ({
        ...entry,
        purgeId: entry.purgeId ?? entry.trashedAt.slice(0, 10),
        track: { ...TRACK_DEFAULTS, ...entry.track },
    })),
    playlists: asObject(),
    intentionalSets: asObject(),
    folders: asObject(),
    removals: asObject(),
    musicLibraries: asObject(),
    importFailures: asObject(),
};
