import type { ImportFailure } from '../../types/errors';
import { TRACK_DEFAULTS, type Tags, type Track } from '../../types/track';
import { entryFormat } from './entryFormat';
import { timestamp, trimmed, wholeNumber, type PlistValues } from './plistValues';

export interface ExportEntry
    extends Tags, Pick<Track, 'sizeBytes' | 'playCount' | 'cloudId' | 'appleMusic' | 'musicPlaylistIds' | 'exactPath'> {
    dateAdded: string | null;
    inCloud: boolean;
    location: string | null;
}

export type ExportFailure = ImportFailure & { cloudId: string | null };

/** An entry with none of these is empty. */
const MAIN_KEYS = [
    'Name',
    'Artist',
    'Album',
    'Total Time',
    'Bit Rate',
    'Size',
    'Play Count',
    'Date Added',
    'Persistent ID',
    'Track Type',
    'Location',
];
const VIDEO_KEYS = ['Has Video', 'Music Video', 'Movie', 'TV Show'];
/** Some videos carry none of those keys. */
const VIDEO_KIND = /v[ií]d[eé]o|ビデオ/i;
const VIDEO_PATH = /\.m4v$/i;

export const ENTRY_KEYS: ReadonlySet<string> = new Set([
    ...MAIN_KEYS,
    ...VIDEO_KEYS,
    'Track ID',
    'Kind',
    'Disc Number',
    'Track Number',
    'Explicit',
    'Clean',
    'Apple Music',
]);

/** Leaves `/path` of a local file's URL, `/C:/path` on Windows, and `//server/path` of a network file's. */
const FILE_SCHEME = /^file:(?:\/\/(?:localhost)?|\/(?=\/[a-z]:\/))?(?=\/)/i;

const exactLocation = (url: string): string => {
    const path = url.replace(FILE_SCHEME, '');
    try {
        return decodeURIComponent(path);
    } catch {
        return path;
    }
};

/** A location as it is compared and shown: percent-decoded, in NFC, and without a file's scheme. */
export const plainLocation = (url: string): string => exactLocation(url).normalize('NFC');

/**
 * Reads the track that the export lists under `listedAs`. One that is empty, or has an unreadable text, number or date,
 * is a failure: a guess could choose the wrong keeper.
 */
export const toEntry = (values: PlistValues, listedAs: string): ExportEntry | ExportFailure => {
    let cause = MAIN_KEYS.some((key) => values.get(key)) ? '' : 'It has no Name, Location or other details.';
    const read = (key: string, parse = wholeNumber, expected = 'a number of 0 or more'): number | null => {
        const number = parse(values.get(key));
        if (Number.isNaN(number)) cause = `Its ${key} is not ${expected}.`;
        return number;
    };
    const durationMs = read('Total Time');
    const bitRateKbps = read('Bit Rate');
    const sizeBytes = read('Size');
    const playCount = read('Play Count');
    const discNumber = read('Disc Number');
    const trackNumber = read('Track Number');
    const added = read('Date Added', timestamp, 'a date');
    values.forEach((value, key) => {
        if (value === null) cause = `Its ${key} is not UTF-8 text.`;
    });

    const title = values.get('Name') ?? '';
    const cloudId = trimmed(values.get('Persistent ID')) || null;
    if (cause) {
        const name = title.trim() || cloudId || trimmed(values.get('Track ID')) || listedAs || 'Unnamed entry';
        return { name, cause, cloudId };
    }

    const isSet = (key: string): boolean => values.get(key) === 'true';
    const type = trimmed(values.get('Track Type')).toLowerCase();
    const path = exactLocation(trimmed(values.get('Location')));
    const kind = values.get('Kind') ?? '';
    const location = path.normalize('NFC');
    return {
        title,
        artist: values.get('Artist') ?? '',
        album: values.get('Album') ?? '',
        durationMs: durationMs ?? 0,
        bitRateKbps,
        format: entryFormat(kind, path),
        discNumber: discNumber || null,
        trackNumber: trackNumber || null,
        advisory: isSet('Explicit') ? 'explicit' : isSet('Clean') ? 'clean' : null,
        video: VIDEO_KEYS.some(isSet) || VIDEO_KIND.test(kind) || VIDEO_PATH.test(path),
        sizeBytes,
        playCount: playCount ?? 0,
        dateAdded: added === null ? null : new Date(added).toISOString(),
        cloudId,
        inCloud: type === 'remote' || type === 'url',
        appleMusic: isSet('Apple Music'),
        location: location || null,
        exactPath: path === location ? null : path,
        musicPlaylistIds: TRACK_DEFAULTS.musicPlaylistIds,
    };
};
