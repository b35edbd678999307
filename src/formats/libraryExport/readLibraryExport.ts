import type { ByteSource } from '../../types/files';
import type { ExportEntry, ExportFailure } from './exportEntry';
import { PlaylistSection, type OwnPlaylist } from './playlistSection';
import { createPlistScanner } from './plistScanner';
import { deepCopy, timestamp, trimmed, type PlistValues } from './plistValues';
import { LIMITS, notAnExport, tooManyBytes } from './refusals';
import { TrackSection } from './trackSection';

export interface LibraryExport {
    /** The Library Persistent ID, or empty if there is none. */
    libraryId: string;
    /** The export's Date in seconds since 1970. 0 if there is none or it is unreadable. */
    exportedAt: number;
    /** It has a Master playlist, so it holds the whole library and not one playlist. */
    isEntireLibrary: boolean;
    /** Of the owner's own playlists, by id. */
    playlistNames: Record<string, string>;
    entries: ExportEntry[];
    failures: ExportFailure[];
}

const READ_BYTES = 256 * 1024;
/** How much is done between two reports of progress: a few milliseconds' work without a JIT. */
const STEP_BYTES = 16 * 1024;
const STEP_ITEMS = 4096;

const LIBRARY_KEYS = new Set(['Library Persistent ID', 'Date']);

const joinPlaylists = async (
    { entries, trackIds }: TrackSection,
    playlists: OwnPlaylist[],
    pause: () => Promise<void>,
): Promise<void> => {
    const playlistIds = new Map<number | null, string[]>();
    let done = 0;
    for (const playlist of playlists) {
        for (const trackId of playlist.trackIds) {
            const ids = playlistIds.get(trackId);
            if (ids) ids.push(playlist.id);
            else playlistIds.set(trackId, [playlist.id]);
            if (++done % STEP_ITEMS === 0) await pause();
        }
    }
    for (let index = 0; index < entries.length; index++) {
        const ids = playlistIds.get(trackIds[index]);
        if (ids) entries[index].musicPlaylistIds = ids;
        if (++done % STEP_ITEMS === 0) await pause();
    }
};

/** Reads the whole export before giving any of it, so a refused file adds nothing. */
export const readLibraryExport = async (
    source: ByteSource,
    onProgress: (bytesRead: number) => Promise<void>,
): Promise<LibraryExport> => {
    if (source.size > LIMITS.bytes) throw tooManyBytes();
    const values: PlistValues = new Map();
    const playlists = new PlaylistSection();
    let tracks: TrackSection | undefined;
    const scanner = createPlistScanner({
        keys: LIBRARY_KEYS,
        value: values.set.bind(values),
        child(key, tag) {
            if (key === 'Tracks' && tag === 'dict') return (tracks ??= new TrackSection());
            return key === 'Playlists' ? playlists : undefined;
        },
    });

    for (let offset = 0; offset < source.size; offset += READ_BYTES) {
        const bytes = await source.read(offset, READ_BYTES);
        for (let at = 0; at < bytes.length; at += STEP_BYTES) {
            scanner.write(bytes.subarray(at, at + STEP_BYTES));
            await onProgress(offset + Math.min(bytes.length, at + STEP_BYTES));
        }
    }
    scanner.end();
    if (!tracks) throw notAnExport('It is a property list, but has no tracks section.');
    await joinPlaylists(tracks, playlists.own, () => onProgress(source.size));

    return {
        libraryId: deepCopy(trimmed(values.get('Library Persistent ID'))),
        exportedAt: Math.max(0, Math.floor((timestamp(values.get('Date')) || 0) / 1000)),
        isEntireLibrary: playlists.hasMaster,
        playlistNames: Object.fromEntries(playlists.own.map(({ id, name }) => [id, name])),
        entries: tracks.entries,
        failures: tracks.failures,
    };
};
