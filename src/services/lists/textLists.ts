import { fateReason } from '../../content/fateWording';
import { locationOf } from '../../content/trackWording';
import { shownTitle } from '../../dedupe/trackKinds';
import { IMPORT_ORDER, sortTracks } from '../../dedupe/trackOrder';
import { isDup, type Fate } from '../../dedupe/verdicts';
import { DETAILS_HEADER, detailsLine, groupLine, joinLines, trackLine } from '../../formats/textExport';
import type { Playlist } from '../../types/records';
import type { Track, TrackOrder } from '../../types/track';
import { appendTo } from '../../utils/collections';
import { forEachInSteps, STEP_SIZE, type Steps } from '../../utils/steps';
import type { Catalog } from '../catalog';
import type { Job } from '../job';
import { checkKeepers } from '../purging/cloudQueue';
import type { PreparedPurge, PurgeSummary } from '../purging/purgeSummary';
import type { SearchResults } from '../searching';
import type { LibraryContext } from '../libraryContext';

/** The spec's tab-separated text, or the detailed CSV. */
export type ListFormat = 'text' | 'details';

interface ListedGroup {
    members: readonly Track[];
    fateOf(track: Track): Fate;
}

const LABEL = 'Writing the list';

function* groupsText<T>(
    catalog: Catalog,
    format: ListFormat,
    order: TrackOrder,
    groups: readonly T[],
    describe: (group: T) => ListedGroup,
): Steps<string> {
    const folders = catalog.all('folders');
    const parts = format === 'details' ? [DETAILS_HEADER] : [];
    const lines: string[] = [];
    for (const [index, group] of groups.entries()) {
        const { members, fateOf } = describe(group);
        for (const track of yield* sortTracks(members, order)) {
            const fate = fateOf(track);
            const listed = { track, title: listedTitle(track), group: index + 1, isDup: isDup(fate) };
            lines.push(
                format === 'text'
                    ? groupLine(listed)
                    : detailsLine({ ...listed, reason: fateReason(fate), location: locationOf(track, folders) }),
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

export const duplicatesList = async (
    { catalog }: LibraryContext,
    job: Job,
    format: ListFormat,
    results: SearchResults | null,
    order: TrackOrder,
): Promise<string> => {
    if (!results) return '';
    const { groups, judge } = results;
    return job.inSteps(
        LABEL,
        groupsText(catalog, format, order, groups, (group) => ({ ...group, ...judge(group) })),
    );
};

/** The groups that lost a track to a purge. One that was to go but is still there is marked KEEP. */
export const purgedList = (
    { catalog }: LibraryContext,
    job: Job,
    format: ListFormat,
    plan: PreparedPurge,
    { purgedIds }: PurgeSummary,
): Promise<string> => {
    const groups = plan.groups.filter(({ going }) => going.some(({ id }) => purgedIds.has(id)));
    const text = groupsText(catalog, format, IMPORT_ORDER, groups, ({ group, verdict }) => ({
        members: group.members,
        fateOf: (track): Fate => {
            const fate = verdict.fateOf(track);
            const notReached = fate.outcome === 'goes' && !purgedIds.has(track.id);
            return notReached ? { outcome: 'stays', reason: 'notPurged', canOverride: false } : fate;
        },
    }));
    return job.inSteps(LABEL, text);
};

/** A cloud purge playlist in groups, each of a keeper and the tracks queued for it. */
function* queuedDetails(catalog: Catalog, { trackIds, keeperIds }: Playlist): Steps<string> {
    const byKeeper = new Map<string, string[]>();
    yield* forEachInSteps(trackIds, (id) => appendTo(byKeeper, keeperIds[id], id));
    return yield* groupsText(catalog, 'details', IMPORT_ORDER, [...byKeeper], ([keeperId, ids]) => ({
        members: catalog.tracksOf([keeperId].concat(ids)),
        fateOf: ({ id }): Fate => ({ outcome: id === keeperId ? 'keeper' : 'queued' }),
    }));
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
