import { format } from 'date-fns/format';
import type { SortField, Track } from '../types/track';
import { clockTime, counted, shownTitle } from '../utils/wording';

export const SORT_LABELS: Record<SortField, string> = {
    importOrder: 'Import order',
    title: 'Title',
    artist: 'Artist',
    album: 'Album',
    durationMs: 'Duration',
    playCount: 'Plays',
    dateAdded: 'Date added',
    bitRateKbps: 'Bit rate',
    status: 'Status',
};

export const dayOf = (instant: string | number): string => format(instant, 'd MMM yyyy');

export const momentOf = (instant: string): string => format(instant, 'd MMM yyyy, HH:mm');

export const lengthOf = ({ durationMs }: Track): string => (durationMs > 0 ? clockTime(durationMs) : '–:––');

export const bylineOf = ({ artist, album }: Track): string =>
    [artist, album].filter((text) => text.trim()).join(' • ') || 'No artist or album';

export const factsOf = ({ playCount, bitRateKbps, dateAdded }: Track): string =>
    [counted(playCount, 'play'), bitRateKbps && `${bitRateKbps} kbps`, dayOf(dateAdded)].filter(Boolean).join(' • ');

export const spokenTrack = (track: Track): string =>
    [shownTitle(track), bylineOf(track), lengthOf(track), factsOf(track), track.status].join(', ');
