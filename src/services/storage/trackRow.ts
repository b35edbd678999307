import { isInBin } from '../../formats/fileNames';
import { RECORDING_TAGS, withRecordingTags } from '../../types/recordingTags';
import { OWNERSHIPS, STATUSES, type Track } from '../../types/track';

/** By stored number. Format 3 wrote 1 for an entry that was loved or had stars. */
const LOVE_CODES = [false, null, true];

/** Tracks are nearly all of the data, and field names would be over half of what each launch reads. */
export const encodeTrack = (track: Track) =>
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
        RECORDING_TAGS.map(({ name }) => track[name] || 0),
        Number(track.damaged),
        track.digest,
        Number(track.onComputer),
        track.exactPath,
        track.samePathCount,
        track.aliasCount,
        track.pathUsedBy,
        track.ownership,
        LOVE_CODES.indexOf(track.loved),
        track.libraryId,
        track.exportedAt,
        track.musicPlaylistIds,
        track.readByFormat,
        Number(track.mayBeSilence),
        track.stars,
        Number(track.variableBitRate),
    ] as const;

type TrackRow = ReturnType<typeof encodeTrack>;

const NO_IDS: readonly string[] = [];

const fromRow = (row: TrackRow): Track =>
    withRecordingTags(
        {
            id: row[0],
            title: row[1],
            artist: row[2],
            album: row[3],
            durationMs: row[4],
            bitRateKbps: row[5],
            sizeBytes: row[6],
            playCount: row[7],
            dateAdded: row[8],
            importOrder: row[9],
            source: row[10],
            status: row[11],
            rootId: row[12],
            filePath: row[13],
            cloudId: row[14],
            lastCheckedAt: row[15],
            format: row[16],
            damaged: row[18] === 1,
            mayBeSilence: row[31] === 1,
            variableBitRate: row[33] === 1,
            digest: row[19],
            onComputer: row[20] === 1,
            exactPath: row[21],
            samePathCount: row[22],
            aliasCount: row[23],
            pathUsedBy: row[24].length > 0 ? row[24] : NO_IDS,
            ownership: row[25],
            stars: row[32] ?? 0,
            loved: LOVE_CODES[row[26]],
            libraryId: row[27],
            exportedAt: row[28],
            musicPlaylistIds: row[29].length > 0 ? row[29] : NO_IDS,
            readByFormat: row[30],
        },
        (_, index) => row[17][index] || undefined,
    );

/** The fields of a format 2 row. Format 1 has the first 16. In the trash, both wrote them as an object. */
const OLDER_FIELDS =
    `id title artist album durationMs bitRateKbps sizeBytes playCount dateAdded importOrder source status
    rootId filePath cloudId lastCheckedAt format discNumber trackNumber advisory video titleMayBeCut damaged digest
    onComputer exactPath samePathIds appleMusic libraryId exportedAt musicPlaylistIds`.split(/\s+/);

/** A path in a folder that was forgotten is relative, and one from a computer is not. */
const ABSOLUTE_PATH = /^(\/|[a-z]+:)/i;

/** An export's entries come this way at every launch until their next import, so it builds no object on the way. */
const upgraded = (data: unknown): TrackRow => {
    const old: unknown[] = Array.isArray(data)
        ? data
        : OLDER_FIELDS.map((name) => (data as Record<string, unknown>)[name]);
    const { 10: source, 11: status, 12: rootId, 16: format = null, 17: discNumber, 18: trackNumber } = old;
    const { 19: advisory, 20: video, 21: titleMayBeCut, 22: damaged = 0, 23: digest = null, 24: onComputer } = old;
    const { 25: exactPath = null, 26: samePathIds = NO_IDS, 27: appleMusic, 28: libraryId = null } = old;
    const { 29: exportedAt = 0, 30: musicPlaylistIds = NO_IDS } = old;
    const path = (old[13] ?? '') as string;
    const isEntry = source === 'export';
    const wasOnComputer = onComputer ?? (isEntry && status === 'dead' && rootId === null && ABSOLUTE_PATH.test(path));
    const readByFormat = (isEntry ? libraryId : format) === null ? 1 : 2;
    const row: readonly unknown[] = old.slice(0, 16).concat([
        format,
        [discNumber, trackNumber, advisory, !!video, !!titleMayBeCut],
        Number(damaged),
        digest,
        Number(wasOnComputer && !isInBin(path)),
        exactPath,
        (samePathIds as string[]).length,
        0, // aliasCount
        NO_IDS, // pathUsedBy
        appleMusic ? 'appleMusic' : 'owned',
        0, // loved
        libraryId ?? (isEntry ? '' : null),
        exportedAt,
        musicPlaylistIds,
        readByFormat,
        0, // mayBeSilence
    ]);
    return row as TrackRow;
};

export const isInstant = (text: string): boolean => !Number.isNaN(Date.parse(text));

/** Written out, since a schema library would take longer over a large library than the rest of the launch. */
const isSound = (track: Track): boolean =>
    typeof track.id === 'string' &&
    typeof track.title === 'string' &&
    typeof track.artist === 'string' &&
    typeof track.album === 'string' &&
    (track.filePath === null || typeof track.filePath === 'string') &&
    Number.isFinite(track.durationMs + track.playCount + track.importOrder + track.readByFormat + track.stars) &&
    track.loved !== undefined &&
    (track.source === 'export' || track.source === 'file') &&
    STATUSES.includes(track.status) &&
    OWNERSHIPS.includes(track.ownership) &&
    isInstant(track.dateAdded) &&
    (track.lastCheckedAt === null || isInstant(track.lastCheckedAt));

/** Takes a track of any format, and throws if it is damaged. */
export const decodeTrack = (data: unknown): Track => {
    const isCurrent = Array.isArray((data as unknown[])[17]);
    const track = fromRow(isCurrent ? (data as TrackRow) : upgraded(data));
    if (!isSound(track)) throw new Error('The stored track is damaged.');
    return track;
};
