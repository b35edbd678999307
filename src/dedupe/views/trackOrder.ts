import type { SortField, Track, TrackOrder } from '../../types/track';
import { memoize } from '../../utils/collections';
import { forEachInSteps, sortInSteps, type Steps } from '../../utils/steps';
import { accentlessKey } from '../matching/matchText';
import { kindOf, shownTitle } from '../trackKinds';

export const IMPORT_ORDER: TrackOrder = { field: 'importOrder', descending: false };

const NUMBER = /0*(\d+)/g;

/** A number is led by its length, so that 2 sorts before 10, and by a 0, so that it stays where digits sort. */
const withLength = (_: string, digits: string): string => `0${String.fromCharCode(digits.length)}${digits}`;

const textKey = (text: string): string => accentlessKey(text).replace(NUMBER, withLength);

/** One key for each status badge. */
const statusKey = (track: Track): string => (track.damaged && track.status === 'local' ? 'damaged' : kindOf(track));

const sortKeyMaker = (field: SortField): ((track: Track) => string | number) => {
    if (field === 'title') return (track) => textKey(shownTitle(track));
    if (field === 'status') return statusKey;
    if (field !== 'artist' && field !== 'album') return (track) => track[field] ?? -1;
    const keyOf = memoize(textKey);
    return (track) => keyOf(track[field]);
};

/** Sorts tracks that are in import order, which breaks ties. Keys are made once: `localeCompare` is slow on Android. */
export function* sortTracks(tracks: readonly Track[], { field, descending }: TrackOrder): Steps<readonly Track[]> {
    if (field === 'importOrder') return descending ? tracks.slice().reverse() : tracks;
    const keyOf = sortKeyMaker(field);
    const keyed: { key: string | number; track: Track }[] = [];
    yield* forEachInSteps(tracks, (track) => keyed.push({ key: keyOf(track), track }));
    const sign = descending ? -1 : 1;
    const sorted = yield* sortInSteps(keyed, (a, b) => (a.key < b.key ? -sign : a.key === b.key ? 0 : sign));
    return sorted.map(({ track }) => track);
}
