import { mismatchText } from '../../content/differenceWording';
import { fateReason } from '../../content/fateWording';
import { locationOf } from '../../content/trackWording';
import { isDup, stays, type Fate } from '../../dedupe/judging/fates';
import { forEachFate, type SearchResults, type Verdict } from '../../dedupe/judging/verdicts';
import { pendingKeeperIds, queuedIn } from '../../dedupe/purging/pendingLists';
import { isWhole, shownTitle } from '../../dedupe/trackKinds';
import { IMPORT_ORDER, sortTracks } from '../../dedupe/views/trackOrder';
import { DETAILS_HEADER, detailsLine, groupLine, joinLines, trackLine } from '../../formats/textExport';
import type { Playlist } from '../../types/records';
import type { Track, TrackOrder } from '../../types/track';
import { appendTo, memoize } from '../../utils/collections';
import { forEachInSteps, STEP_SIZE, type Steps } from '../../utils/steps';
import type { Catalog } from '../catalog/catalog';
import type { LibraryContext } from '../catalog/libraryContext';
import type { Job } from '../operations/job';
import { checkKeepers } from '../purging/cloudQueue';
import type { PreparedPurge, PurgeSummary } from '../purging/purgeSummary';

/** The spec's tab-separated text, or the detailed CSV. */
export type ListFormat = 'text' | 'details';

interface ListedGroup extends Pick<Verdict, 'fateOf' | 'prepare'> {
    members: readonly Track[];
    keeper: Track | null;
    /** What to add to a member's reason. */
    noteOn?(track: Track): string;
}

const LABEL = 'Writing the list';

function* groupsText<T>(
    catalog: Catalog,
    format: ListFormat,
    order: TrackOrder,
    groups: readonly T[],
    describe: (group: T) => ListedGroup,
): Steps<string> {
    const [folders, libraries] = [catalog.all('folders'), catalog.all('musicLibraries')];
    const parts = format === 'details' ? [DETAILS_HEADER] : [];
    const lines: string[] = [];
    for (const [index, group] of groups.entries()) {
        const { members, keeper, fateOf, prepare, noteOn } = describe(group);
        if (prepare) yield* prepare();
        const sorted = yield* sortTracks(members, order);
        // Two copies can have one name, and a cloud track has none, so a second keeper is known by its line.
        const nameOf = memoize((copy: Track) =>
            [`line ${sorted.indexOf(copy) + 1} of this group`, locationOf(copy, folders)].filter(Boolean).join(': '),
        );
        for (const track of sorted) {
            const fate = fateOf(track);
            const listed = { track, title: listedTitle(track), group: index + 1, isDup: isDup(fate) };
            lines.push(
                format === 'text'
                    ? groupLine(listed)
                    : detailsLine({
                          ...listed,
                          reason: fateReason(fate, { track, keeper, libraries, nameOf }) + (noteOn?.(track) ?? ''),
                          location: locationOf(track, folders),
                      }),
            );
            if (lines.length < STEP_SIZE / 4) continue;
            parts.push(lines.splice(0).join(''));
            yield index / groups.length;
        }
    }
    return parts.concat(lines).join('');
}

/** A blank title gives the file's name, and stays blank if there is none. */
const listedTitle = (track: Track): string => (track.filePath ? shownTitle(track) : track.title);

/** The ids of the files on this device that the marks of these groups rely on. */
function* filesRelied(catalog: Catalog, { groups, judge }: SearchResults): Steps<string[]> {
    if (catalog.localTracks().length === 0) return [];
    const pending = pendingKeeperIds(catalog.allLists());
    const ids = new Set<string>();
    yield* forEachFate(groups, judge, (track, fate) => {
        const keeper = fate.outcome === 'goes' ? fate.keeper : catalog.get('tracks', pending.get(track.id));
        if (keeper?.status === 'local') ids.add(keeper.id);
    });
    return [...ids];
}

/** `currentResults` follows the library. A keeper that fails its check gives way to another, which is checked in turn. */
export const duplicatesList = async (
    context: LibraryContext,
    job: Job,
    format: ListFormat,
    currentResults: () => Promise<SearchResults | null>,
    order: TrackOrder,
): Promise<string> => {
    const checked = new Set<string>();
    for (;;) {
        const results = await currentResults();
        if (!results) return '';
        const unchecked = (await job.run(filesRelied(context.catalog, results))).filter((id) => !checked.has(id));
        if (unchecked.length === 0) {
            const text = groupsText(context.catalog, format, order, results.groups, (group) => {
                const { keeper, fateOf, prepare } = results.judge(group);
                return { members: group.members, keeper: keeper.track, fateOf, prepare };
            });
            return job.inSteps(LABEL, text);
        }
        await checkKeepers(context, job, unchecked);
        for (const id of unchecked) checked.add(id);
    }
};

/**
 * The groups that lost a track to a purge. A track is marked KEEP after all if the purge didn't reach it, or if what
 * has happened since means that it should not be deleted elsewhere.
 */
export const purgedList = async (
    context: LibraryContext,
    job: Job,
    format: ListFormat,
    plan: PreparedPurge,
    { purgedIds }: PurgeSummary,
): Promise<string> => {
    const { catalog } = context;
    const groups = plan.groups.filter(({ going }) => going.some(({ track }) => purgedIds.has(track.id)));
    await checkKeepers(
        context,
        job,
        groups.flatMap(({ going }) => going.map(({ keeper }) => keeper.id)),
    );
    const pending = pendingKeeperIds(catalog.allLists());

    const fateNow = (track: Track, fate: Fate): Fate => {
        if (fate.outcome === 'goes' && !purgedIds.has(track.id)) return stays('notPurged');
        if (track.status === 'cloud' || track.onComputer)
            return isDup(fate) && !pending.has(track.id) ? stays('unlisted') : fate;
        if (fate.outcome !== 'goes' || !isWhole(fate.keeper)) return fate;
        const keeper = catalog.get('tracks', fate.keeper.id);
        return keeper && isWhole(keeper) ? fate : stays(keeper?.damaged ? 'keeperDamaged' : 'keeperLost');
    };
    const text = groupsText(catalog, format, IMPORT_ORDER, groups, ({ group, verdict, keeper }) => ({
        members: group.members,
        keeper,
        fateOf: (track) => fateNow(track, verdict.fateOf(track)),
    }));
    return job.inSteps(LABEL, text);
};

/** A cloud purge playlist in groups, each of a keeper and the tracks queued for it. */
function* queuedDetails(catalog: Catalog, playlist: Playlist): Steps<string> {
    const byKeeper = new Map<string, string[]>();
    yield* forEachInSteps(playlist.trackIds, (id) => appendTo(byKeeper, playlist.keeperIds[id], id));
    return yield* groupsText(catalog, 'details', IMPORT_ORDER, [...byKeeper], ([keeperId, ids]) => {
        const keeper = catalog.get('tracks', keeperId) ?? null;
        return {
            members: catalog.tracksOf([keeperId].concat(ids)),
            keeper,
            fateOf: (track): Fate => ({ outcome: track === keeper ? 'keeper' : 'queued' }),
            noteOn: (track) => {
                const text = keeper && track !== keeper && mismatchText({ ...queuedIn(playlist, track), keeper });
                return text ? `. Not a sure match: ${text}` : '';
            },
        };
    });
}

/** Only a cloud purge playlist has a detailed list. */
export const playlistList = async (
    context: LibraryContext,
    job: Job,
    format: ListFormat,
    id: string,
): Promise<string> => {
    const { catalog } = context;
    const asked = catalog.get('playlists', id);
    if (asked?.kind === 'cloudPurge') await checkKeepers(context, job, Object.values(asked.keeperIds));
    const playlist = catalog.get('playlists', id);
    if (!playlist) return '';
    if (format === 'details') return job.inSteps(LABEL, queuedDetails(catalog, playlist));
    const lineOf = (track: Track) => trackLine({ track, title: listedTitle(track) });
    return job.inSteps(LABEL, joinLines(catalog.tracksOf(playlist.trackIds), lineOf));
};
