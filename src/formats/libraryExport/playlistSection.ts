import { isOurPlaylistName } from '../m3u';
import { NO_KEYS, type PlistValue, type PlistVisitor } from './plistScanner';
import { deepCopy, trimmed, wholeNumber, type PlistValues } from './plistValues';
import { LIMITS, tooManyTracks } from './refusals';

/** Any of these marks a playlist that the owner did not fill by hand. */
const AUTOMATIC_KEYS = [
    'Master',
    'Distinguished Kind',
    'Smart Info',
    'Folder',
    'Genius Track ID',
    // Old versions of iTunes mark a built-in playlist with one of these alone.
    'Party Shuffle',
    'Music',
    'Movies',
    'TV Shows',
    'Videos',
    'Podcasts',
    'Audiobooks',
    'Books',
    'iTunesU',
    'Purchased Music',
];
const PLAYLIST_KEYS = new Set([...AUTOMATIC_KEYS, 'Playlist Persistent ID', 'Name']);
const ITEM_KEYS = new Set(['Track ID']);

export interface OwnPlaylist {
    id: string;
    name: string;
    /** Each at most once. */
    trackIds: number[];
}

const isOwn = (values: PlistValues): boolean =>
    !isOurPlaylistName(trimmed(values.get('Name'))) &&
    AUTOMATIC_KEYS.every((key) => !values.has(key) || values.get(key) === 'false');

const itemsVisitor = (trackIds: Set<number>): PlistVisitor => {
    const item: PlistVisitor = {
        keys: ITEM_KEYS,
        value(_: string, value: PlistValue) {
            const trackId = wholeNumber(value);
            if (trackId !== null && !Number.isNaN(trackId)) trackIds.add(trackId);
            if (trackIds.size > LIMITS.tracks) throw tooManyTracks();
        },
    };
    return { keys: NO_KEYS, child: () => item };
};

/** Collects an export's Playlists array. */
export class PlaylistSection implements PlistVisitor {
    hasMaster = false;
    readonly own: OwnPlaylist[] = [];
    readonly keys = NO_KEYS;
    private readonly timesSeen = new Map<string, number>();

    child(): PlistVisitor {
        const values: PlistValues = new Map();
        const trackIds = new Set<number>();
        return {
            keys: PLAYLIST_KEYS,
            value: values.set.bind(values),
            child: (key) => (key === 'Playlist Items' && isOwn(values) ? itemsVisitor(trackIds) : undefined),
            close: () => {
                this.hasMaster ||= values.get('Master') === 'true';
                if (trackIds.size > 0 && isOwn(values)) {
                    const name = deepCopy(trimmed(values.get('Name')));
                    this.own.push({ id: this.idOf(values), name, trackIds: Array.from(trackIds) });
                }
            },
        };
    }

    /** The name stands in for a missing id. Two playlists can share a name, and must not pass for one. */
    private idOf(values: PlistValues): string {
        const id = deepCopy(trimmed(values.get('Playlist Persistent ID')) || trimmed(values.get('Name')) || 'Playlist');
        const count = (this.timesSeen.get(id) ?? 0) + 1;
        this.timesSeen.set(id, count);
        // Names are trimmed, so no other playlist's id starts with a space.
        return count === 1 ? id : ` ${count} ${id}`;
    }
}
