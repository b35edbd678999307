import { TRACK_DEFAULTS } from '../../types/track';
import { ENTRY_KEYS, toEntry, type ExportEntry, type ExportFailure } from './exportEntry';
import type { PlistVisitor } from './plistScanner';
import { deepCopy, wholeNumber, type PlistValues } from './plistValues';
import { LIMITS, tooManyTracks } from './refusals';

/** Collects an export's Tracks dictionary. */
export class TrackSection implements PlistVisitor {
    readonly entries: ExportEntry[] = [];
    /** The Track ID by which playlists list each of `entries`. */
    readonly trackIds: (number | null)[] = [];
    readonly failures: ExportFailure[] = [];
    readonly keys = { has: (): boolean => true };

    /** A plain value in place of a track's dictionary counts as an empty entry. */
    value(key: string): void {
        this.add(new Map(), key);
    }

    child(key: string): PlistVisitor {
        const values: PlistValues = new Map();
        return { keys: ENTRY_KEYS, value: values.set.bind(values), close: () => this.add(values, key) };
    }

    private add(values: PlistValues, key: string): void {
        if (this.entries.length + this.failures.length >= LIMITS.tracks) throw tooManyTracks();
        const result = deepCopy(toEntry(values, key));
        if ('cause' in result) {
            this.failures.push(result);
            return;
        }
        // The copy has an empty array of its own, where one can serve every entry.
        result.musicPlaylistIds = TRACK_DEFAULTS.musicPlaylistIds;
        this.entries.push(result);
        this.trackIds.push(wholeNumber(values.get('Track ID') || key));
    }
}
