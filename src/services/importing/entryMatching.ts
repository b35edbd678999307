import { sameText } from '../../dedupe/matching/matchText';
import { isLost } from '../../dedupe/trackKinds';
import type { ExportEntry } from '../../formats/libraryExport/exportEntry';
import type { LibraryExport } from '../../formats/libraryExport/readLibraryExport';
import { isPartialEntry, TRACK_DEFAULTS, type Track } from '../../types/track';
import { forEachInSteps, type Steps } from '../../utils/steps';
import type { ExportHeader } from './exportRecords';

/** How an export's entries relate to the library's records. One id or one path makes one track. */
export interface EntryMatches {
    /** The record that an entry already has. */
    known: Map<ExportEntry, Track>;
    /** The entries that get no record, since another has their id or their path. */
    skipped: Set<ExportEntry>;
    /** The paths that a skipped entry needs for another song, or for another library than that of the path's record. */
    neededPaths: Set<string | null>;
}

/** Also gives the playlists and the rating of an entry that is skipped for its path to the one that has that path. */
export function* matchEntries(tracks: readonly Track[], { entries, libraryId }: LibraryExport): Steps<EntryMatches> {
    const matches: EntryMatches = { known: new Map(), skipped: new Set(), neededPaths: new Set() };
    const { known, skipped, neededPaths } = matches;
    const byId = new Map<string | null, Track>();
    const byPath = new Map<string | null, Track>();
    const ofOtherLibraries = new Map<string | null, Track>();
    yield* forEachInSteps(tracks, (track) => {
        if (track.cloudId) byId.set(track.cloudId, track);
        if (!track.filePath || track.rootId || track.source !== 'export') return;
        const isOurs = track.libraryId === libraryId || isLost(track) || (!track.libraryId && isPartialEntry(track));
        (isOurs ? byPath : ofOtherLibraries).set(track.filePath, track);
    });

    const claimed = new Set<Track>();
    const ids = new Set<string | null>();
    const holders = new Map<string | null, ExportEntry>();
    const take = (entry: ExportEntry): void => {
        if (entry.cloudId) ids.add(entry.cloudId);
        if (entry.location) holders.set(entry.location, entry);
    };
    const claim = (entry: ExportEntry, track: Track | undefined): void => {
        if (!track || known.has(entry) || claimed.has(track)) return;
        known.set(entry, track);
        claimed.add(track);
        take(entry);
    };
    if (byId.size > 0) yield* forEachInSteps(entries, (entry) => claim(entry, byId.get(entry.cloudId)));
    if (byPath.size > 0) yield* forEachInSteps(entries, (entry) => claim(entry, byPath.get(entry.location)));

    yield* forEachInSteps(entries, (entry) => {
        if (known.has(entry)) return;
        const [holder, other] = [holders.get(entry.location), ofOtherLibraries.get(entry.location)];
        const isElsewhere = !holder && !!other && !claimed.has(other);
        if (!holder && !isElsewhere && !ids.has(entry.cloudId)) return take(entry);
        skipped.add(entry);
        if (isElsewhere || (holder && !sameText(holder.title, entry.title))) neededPaths.add(entry.location);
        if (!holder) return;
        holder.stars = Math.max(holder.stars, entry.stars);
        holder.loved ||= entry.loved;
        holder.musicPlaylistIds = [...new Set(holder.musicPlaylistIds.concat(entry.musicPlaylistIds))];
    });
    return matches;
}

/** A record's `pathUsedBy` after the import. Only a whole export can show that its library no longer needs the path. */
export const pathUsersAfter = (
    { libraryId, isEntireLibrary }: ExportHeader,
    isNeeded: boolean,
    before: readonly string[] = TRACK_DEFAULTS.pathUsedBy,
): readonly string[] => {
    if (isNeeded === before.includes(libraryId)) return before;
    if (isNeeded) return [...before, libraryId];
    return isEntireLibrary ? before.filter((id) => id !== libraryId) : before;
};

/** For an entry that keeps its path. If its record passes to this export's library, the one that had it still needs the file. */
export const otherPathUsers = (
    { libraryId, onComputer, pathUsedBy }: Track,
    header: ExportHeader,
): readonly string[] =>
    onComputer && libraryId && libraryId !== header.libraryId ? [...new Set([...pathUsedBy, libraryId])] : pathUsedBy;
