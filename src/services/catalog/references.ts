import { markedIds } from '../../dedupe/marks';
import { canFollow, queuedIn, type Listed } from '../../dedupe/purging/pendingLists';
import { isWhole } from '../../dedupe/trackKinds';
import type { IntentionalSet, MusicDeletion, Playlist, TrashEntry } from '../../types/records';
import type { Change } from '../../types/storage';
import type { Track } from '../../types/track';
import { idOf } from '../../utils/ids';
import { forEachInSteps, Pacer, type Steps } from '../../utils/steps';
import type { Catalog } from './catalog';
import type { LibraryContext } from './libraryContext';

/** For each track that has been purged or deleted, the id of the one that took its place, or null if none did. */
type Successors = Map<string, string | null>;

/** The last in a line of successors. Null if the line ends in a deletion, or runs in a circle. */
const follow = (successors: Successors, start: string): string | null => {
    let id: string | null = start;
    for (let steps = successors.size; id !== null && successors.has(id); steps--) {
        id = steps > 0 ? (successors.get(id) ?? null) : null;
    }
    return id;
};

/** Works out the change that brings every mention of a track up to date. */
class ReferenceUpdate {
    private readonly removed: Successors = new Map();
    /** A keeper also has a successor once it is queued in a cloud purge playlist, though its record is still here. */
    private readonly keeperSuccessors: Successors = new Map();

    /** The records of the whole files that have been purged, and their successors. */
    private readonly purgedFiles = new Map<string, Track>();
    private readonly fileSuccessors: Successors = new Map();

    constructor(
        private readonly catalog: Catalog,
        private readonly sparedIds: ReadonlySet<string>,
    ) {}

    *change(): Steps<Change> {
        const { catalog } = this;
        const cloudPurges = catalog.all('playlists').filter(({ kind }) => kind === 'cloudPurge');
        for (const playlist of cloudPurges) {
            const isReleased = this.releasedFrom(playlist);
            yield* forEachInSteps(playlist.trackIds, (id) => {
                if (!isReleased(id)) this.keeperSuccessors.set(id, playlist.keeperIds[id]);
            });
        }
        for (const { replacements, files } of catalog.all('removals')) {
            yield* forEachInSteps(replacements, ([id, keeperId]) => {
                this.removed.set(id, keeperId);
                this.keeperSuccessors.set(id, keeperId);
            });
            for (const file of files) {
                this.purgedFiles.set(file.id, file);
                this.fileSuccessors.set(file.id, this.removed.get(file.id) ?? null);
            }
            yield;
        }

        const playlists: Playlist[] = [];
        for (const playlist of catalog.all('playlists')) {
            const updated = yield* playlist.kind === 'user' ? this.userPlaylist(playlist) : this.cloudPurge(playlist);
            if (updated) playlists.push(updated);
        }
        const sets = catalog.all('intentionalSets').flatMap((set) => this.intentionalSet(set) ?? []);
        const deletions = yield* this.musicDeletions();
        return {
            delete: {
                removals: catalog.all('removals').map(idOf),
                intentionalSets: sets.filter(({ trackIds }) => trackIds.length < 2).map(idOf),
                musicDeletions: deletions.leaving,
            },
            put: {
                playlists,
                intentionalSets: sets.filter(({ trackIds }) => trackIds.length >= 2),
                musicDeletions: deletions.following,
                trash: catalog.all('trash').flatMap((entry) => this.trashEntry(entry) ?? []),
            },
        };
    }

    /** Whether a track is starred, kept too or marked intentional. Format 1 made such a track its own keeper. */
    private releasedFrom({ keeperIds, unskippedSetIds }: Playlist): (id: string) => boolean {
        const marked = markedIds(this.catalog.all('intentionalSets'), unskippedSetIds);
        return (id) => this.sparedIds.has(id) || marked.has(id) || (keeperIds[id] ?? id) === id;
    }

    /** The keeper that a track on a list to delete has now. Null if the track must leave the list. */
    private keeperFor(listed: Listed, keeperId: string): string | null {
        const { catalog } = this;
        const keeper = catalog.get('tracks', follow(this.keeperSuccessors, keeperId));
        if (!keeper || !isWhole(keeper)) return null;
        if (keeper.id === keeperId) return keeperId;
        const former =
            catalog.get('tracks', keeperId) ??
            catalog.get('musicDeletions', keeperId)?.track ??
            this.purgedFiles.get(keeperId);
        return former && canFollow({ ...listed, keeper: former }, keeper) ? keeper.id : null;
    }

    private *userPlaylist(playlist: Playlist): Steps<Playlist | null> {
        const { removed } = this;
        if (removed.size === 0 || !playlist.trackIds.some((id) => removed.has(id))) return null;
        const trackIds: string[] = [];
        yield* forEachInSteps(playlist.trackIds, (id) => {
            const current = follow(removed, id);
            if (current) trackIds.push(current);
        });
        return { ...playlist, trackIds };
    }

    private *cloudPurge(playlist: Playlist): Steps<Playlist | null> {
        const isReleased = this.releasedFrom(playlist);
        const updated = { ...playlist, trackIds: [] as string[], keeperIds: {} as Record<string, string> };
        let changed = false;
        yield* forEachInSteps(playlist.trackIds, (id) => {
            const track = this.catalog.get('tracks', id);
            const isQueued = track?.status === 'cloud' && !isReleased(id);
            const keeperId = isQueued ? this.keeperFor(queuedIn(playlist, track), playlist.keeperIds[id]) : null;
            changed ||= keeperId !== playlist.keeperIds[id];
            if (!keeperId) return;
            updated.trackIds.push(id);
            updated.keeperIds[id] = keeperId;
        });
        return changed ? updated : null;
    }

    private *musicDeletions(): Steps<{ leaving: string[]; following: MusicDeletion[] }> {
        const changes = { leaving: [] as string[], following: [] as MusicDeletion[] };
        yield* forEachInSteps(this.catalog.all('musicDeletions'), (deletion) => {
            const keeperId = this.keeperFor(deletion, deletion.keeperId);
            if (!keeperId) changes.leaving.push(deletion.id);
            else if (keeperId !== deletion.keeperId) changes.following.push({ ...deletion, keeperId });
        });
        return changes;
    }

    private intentionalSet(set: IntentionalSet): IntentionalSet | null {
        const trackIds = set.trackIds.filter((id) => this.catalog.get('tracks', id));
        return trackIds.length < set.trackIds.length ? { ...set, trackIds } : null;
    }

    /** An entry follows only a keeper that was a whole file: what takes the place of any other may be far poorer than it. */
    private trashEntry(entry: TrashEntry): TrashEntry | null {
        const keeperId = entry.keeperId && entry.state !== 'moving' && follow(this.fileSuccessors, entry.keeperId);
        return keeperId && keeperId !== entry.keeperId ? { ...entry, keeperId } : null;
    }
}

/**
 * Gives each removed track's places in playlists to its keeper, and takes a track off a list to delete once that is no
 * longer safe. Until it has run, a mention of a removed track reads as a keeper that is gone, which deletes nothing.
 */
export const updateReferences = async ({ catalog, sparedIds }: LibraryContext): Promise<void> => {
    const change = await new Pacer().run(new ReferenceUpdate(catalog, new Set(sparedIds())).change());
    await catalog.commit(() => change);
};

/** Updates after any work that changed the library. If that fails, as on a full disk, it is tried after the next. */
export const referenceUpdater = (context: LibraryContext): (() => Promise<void>) => {
    let updatedAt = -1;
    return async () => {
        if (context.catalog.revision === updatedAt) return;
        await updateReferences(context).then(
            () => (updatedAt = context.catalog.revision),
            () => undefined,
        );
    };
};
