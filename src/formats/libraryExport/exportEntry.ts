import type { Track } from '../../types/track';

export interface ExportEntry extends Pick<
    Track,
    'title' | 'artist' | 'album' | 'durationMs' | 'bitRateKbps' | 'sizeBytes' | 'playCount' | 'cloudId'
> {
    dateAdded: string | null;
    inCloud: boolean;
    location: string | null;
}

export const ENTRY_KEYS = new Set([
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
]);

/** A location as it is compared and shown: percent-decoded, in NFC, and without a local file's scheme. */
export const plainLocation = (url: string): string => {
    const path = url.replace(/^file:\/\/(localhost)?(?=\/)/i, '');
    try {
        return decodeURIComponent(path).normalize('NFC');
    } catch {
        return path.normalize('NFC');
    }
};

/** Null when absent, NaN when unreadable. */
const wholeNumber = (text = ''): number | null => {
    if (!text.trim()) return null;
    const value = Math.round(Number(text));
    return Number.isSafeInteger(value) && value >= 0 ? value : NaN;
};

const ISO_DATE = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(Z|[+-]\d\d:\d\d)?)?$/;

/** Property lists keep time in UTC, so a date without a zone is UTC too. */
const instant = (text = ''): number | null => {
    if (!text.trim()) return null;
    const parts = ISO_DATE.exec(text.trim());
    return parts ? Date.parse(`${parts[1]}T${parts[2] ?? '00:00'}${parts[3] ?? 'Z'}`) : NaN;
};

const tag = (text = ''): string => (text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text);

/** Null for an entry that is empty or has an unreadable number or date: a guess could choose the wrong keeper. */
export const toEntry = (values: Map<string, string>): ExportEntry | null => {
    const durationMs = wholeNumber(values.get('Total Time'));
    const bitRateKbps = wholeNumber(values.get('Bit Rate'));
    const sizeBytes = wholeNumber(values.get('Size'));
    const playCount = wholeNumber(values.get('Play Count'));
    const added = instant(values.get('Date Added'));
    if (values.size === 0 || [durationMs, bitRateKbps, sizeBytes, playCount, added].includes(NaN)) return null;

    const type = values.get('Track Type')?.trim().toLowerCase();
    const location = values.get('Location')?.trim();
    return {
        title: tag(values.get('Name')),
        artist: tag(values.get('Artist')),
        album: tag(values.get('Album')),
        durationMs: durationMs ?? 0,
        bitRateKbps,
        sizeBytes,
        playCount: playCount ?? 0,
        dateAdded: added === null ? null : new Date(added).toISOString(),
        cloudId: values.get('Persistent ID')?.trim() || null,
        inCloud: type === 'remote' || type === 'url',
        location: location ? plainLocation(location) : null,
    };
};
