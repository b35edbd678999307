import type { ImportFailure } from '../../types/errors';
import { RECORDING_TAGS, withRecordingTags, type RecordingValue } from '../../types/recordingTags';
import { TRACK_DEFAULTS, type Ownership, type Tags, type Track } from '../../types/track';
import { baseName } from '../../utils/wording';
import { starsOutOf100 } from '../stars';
import { TAG_PARSERS } from '../tagParsers';
import { entryFormat } from './entryFormat';
import { timestamp, trimmed, wholeNumber, type PlistValues } from './plistValues';

export interface ExportEntry
    extends
        Tags,
        Pick<Track, 'sizeBytes' | 'playCount' | 'cloudId' | 'ownership' | 'loved' | 'musicPlaylistIds' | 'exactPath'> {
    dateAdded: string | null;
    inCloud: boolean;
    location: string | null;
}

export type ExportFailure = Omit<ImportFailure, 'id'> & { cloudId: string | null };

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
const RECORDING_PARSERS = RECORDING_TAGS.map(({ name }) => TAG_PARSERS[name].inExport);
const RECORDING_KEYS = RECORDING_PARSERS.map((parsers) => Object.keys(parsers));
const LOVE_KEYS = ['Loved', 'Favorited'];

export const ENTRY_KEYS: ReadonlySet<string> = new Set([
    ...MAIN_KEYS,
    ...RECORDING_KEYS.flat(),
    ...LOVE_KEYS,
    'Track ID',
    'Kind',
    'Apple Music',
    'Protected',
    'Playlist Only',
    'Rating',
    'Rating Computed',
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

/** Kind is in the computer's language. */
const PROTECTED_KIND = /[Pp]rot(?:ected|égé|egido|etto)|eschützt|保護/;

const ownershipOf = (values: PlistValues, type: string, kind: string, path: string): Ownership => {
    if (values.get('Playlist Only') === 'true' || type === 'url') return 'notInLibrary';
    if (values.get('Apple Music') === 'true' || /Apple[\s-]Music/.test(kind)) return 'appleMusic';
    const isProtected = values.get('Protected') === 'true' || path.slice(-4).toLowerCase() === '.m4p';
    return isProtected || PROTECTED_KIND.test(kind) ? 'protected' : 'owned';
};

const recordingValueOf = (values: PlistValues, index: number): RecordingValue => {
    const keys = RECORDING_KEYS[index];
    for (let at = 0; at < keys.length; at++) {
        const text = values.get(keys[at]);
        const value = text && RECORDING_PARSERS[index][keys[at]](text);
        if (value) return value;
    }
    return null;
};

/** What the user would know a failed entry by, from the fields that could be read. */
const nameOf = (values: PlistValues, listedAs: string): string => {
    const [title, artist, album, location, id] = ['Name', 'Artist', 'Album', 'Location', 'Persistent ID'].map((key) =>
        trimmed(values.get(key)),
    );
    const known = [title || baseName(plainLocation(location)), artist, !title && album].filter(Boolean);
    return known.join(' • ') || `Entry ${id || trimmed(values.get('Track ID')) || listedAs}`.trim();
};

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
    const rating = read('Rating');
    const added = read('Date Added', timestamp, 'a date');
    values.forEach((value, key) => {
        if (value === null) cause = `Its ${key} is not UTF-8 text.`;
    });

    const cloudId = trimmed(values.get('Persistent ID')) || null;
    if (cause) {
        const advice = 'Correct the track in Music or add it there again, and export the library again.';
        return { name: nameOf(values, listedAs), cause: `${cause} ${advice}`, cloudId };
    }

    const isSet = (key: string): boolean => values.get(key) === 'true';
    const type = trimmed(values.get('Track Type')).toLowerCase();
    const path = exactLocation(trimmed(values.get('Location')));
    const kind = values.get('Kind') ?? '';
    const location = path.normalize('NFC');
    const entry = {
        title: values.get('Name') ?? '',
        artist: values.get('Artist') ?? '',
        album: values.get('Album') ?? '',
        durationMs: durationMs ?? 0,
        bitRateKbps,
        format: entryFormat(kind, path),
        sizeBytes,
        playCount: playCount ?? 0,
        dateAdded: added === null ? null : new Date(added).toISOString(),
        cloudId,
        inCloud: type === 'remote' || type === 'url',
        ownership: ownershipOf(values, type, kind, path),
        stars: rating && !isSet('Rating Computed') ? starsOutOf100(rating) : 0,
        loved: LOVE_KEYS.some(isSet),
        location: location || null,
        exactPath: path === location ? null : path,
        musicPlaylistIds: TRACK_DEFAULTS.musicPlaylistIds,
    };
    return withRecordingTags(entry, (_, index) => recordingValueOf(values, index));
};
