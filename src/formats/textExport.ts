import type { Track } from '../types/track';
import { STEP_SIZE, type Steps } from '../utils/steps';
import { formatClockTime } from '../utils/wording';

/** A track as a list shows it. */
export interface ListedTrack {
    track: Track;
    /** The file's name stands in for a blank one. */
    title: string;
    /** Counted from 1. */
    group: number;
    isDup: boolean;
}

export interface DetailedTrack extends ListedTrack {
    reason: string;
    location: string;
}

/** A spreadsheet runs a cell that starts like a formula, also when it first has to strip quotes from it. */
const cell = (tag: string): string =>
    tag.replace(/\r\n|[\t-\r\u0085\u2028\u2029]/g, ' ').replace(/^(?="*[=+\-@])/, "'");

/** A semicolon is quoted too, since some spreadsheets split at it. */
const csvCell = (text: string): string => (/[",;]/.test(text) ? `"${cell(text).replaceAll('"', '""')}"` : cell(text));

const markOf = ({ isDup }: ListedTrack): string => (isDup ? 'DUP' : 'KEEP');

export const trackLine = ({ track, title }: Pick<ListedTrack, 'track' | 'title'>): string =>
    `${cell(title)}\t${cell(track.artist)}\t${cell(track.album)}\t${formatClockTime(track.durationMs)}\t${track.status}\n`;

export const groupLine = (listed: ListedTrack): string =>
    `Group ${listed.group}\t${markOf(listed)}\t${trackLine(listed)}`;

const COLUMNS: Record<string, (listed: DetailedTrack) => string | number | null> = {
    group: ({ group }) => group,
    mark: markOf,
    reason: ({ reason }) => reason,
    title: ({ title }) => title,
    artist: ({ track }) => track.artist,
    album: ({ track }) => track.album,
    duration: ({ track }) => formatClockTime(track.durationMs),
    status: ({ track }) => track.status,
    format: ({ track }) => track.format,
    bitRateKbps: ({ track }) => track.bitRateKbps,
    sizeBytes: ({ track }) => track.sizeBytes,
    playCount: ({ track }) => track.playCount,
    dateAdded: ({ track }) => track.dateAdded,
    location: ({ location }) => location,
    persistentId: ({ track }) => track.cloudId,
};
const COLUMN_VALUES = Object.values(COLUMNS);

export const DETAILS_HEADER = `${Object.keys(COLUMNS).join(',')}\n`;

export const detailsLine = (listed: DetailedTrack): string => {
    const values = COLUMN_VALUES.map((valueOf) => valueOf(listed));
    return `${values.map((value) => (typeof value === 'string' ? csvCell(value) : value)).join(',')}\n`;
};

export function* joinLines<T>(items: readonly T[], lineOf: (item: T) => string): Steps<string> {
    const parts: string[] = [];
    for (let start = 0; start < items.length; start += STEP_SIZE) {
        parts.push(
            items
                .slice(start, start + STEP_SIZE)
                .map(lineOf)
                .join(''),
        );
        yield start / items.length;
    }
    return parts.join('');
}
