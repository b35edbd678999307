import type { IntentionalSet } from '../../types/records';
import type { ByCase, DupeGroup, Matches, SearchOptions } from '../../types/search';
import type { Track } from '../../types/track';
import { appendTo } from '../../utils/collections';
import { forEachInSteps, sortInSteps, stage, STEP_SIZE, type Steps } from '../../utils/steps';
import { markedIds } from '../marks';
import { siftCandidates, textFieldsOf } from './candidates';
import { linkCounterparts } from './caseEffects';
import { classifyByText, type TextClass } from './textClasses';

const NO_GROUPS: readonly DupeGroup[] = [];

const byFirstMember = (a: DupeGroup, b: DupeGroup): number => a.importOrder - b.importOrder;

const haveSameMembers = ({ members }: DupeGroup, other: DupeGroup): boolean =>
    members.length === other.members.length && members.every((track, index) => track === other.members[index]);

const spanMs = (tracks: Track[]): number => {
    let shortest = Infinity;
    let longest = 0;
    for (let index = 0; index < tracks.length; index++) {
        const { durationMs } = tracks[index];
        if (durationMs < shortest) shortest = durationMs;
        if (durationMs > longest) longest = durationMs;
    }
    return longest - shortest;
};

/** A new cluster starts when the gap from the cluster's first track passes the tolerance. Keeps the import order. */
function* clusterByLength(tracks: Track[], toleranceMs: number): Steps<Track[][]> {
    const lengths = yield* sortInSteps([...new Set(tracks.map((track) => track.durationMs))], (a, b) => a - b);
    const clusters: Track[][] = [];
    const clusterOfLength = new Map<number, Track[]>();
    let start = -Infinity;
    yield* forEachInSteps(lengths, (length) => {
        if (length - start > toleranceMs) {
            start = length;
            clusters.push([]);
        }
        clusterOfLength.set(length, clusters[clusters.length - 1]);
    });
    yield* forEachInSteps(tracks, (track) => clusterOfLength.get(track.durationMs)?.push(track));
    return clusters;
}

function* splitBySpelling({ tracks, otherSpellings }: TextClass): Steps<Track[][]> {
    const spellings = new Map<string | undefined, Track[]>();
    yield* forEachInSteps(tracks, (track) => appendTo(spellings, otherSpellings?.get(track), track));
    return [...spellings.values()];
}

/** Both lists are in the order of their first members. Gives how many groups they have in common. */
function* labelCommonGroups(ignoring: readonly DupeGroup[], respecting: readonly DupeGroup[]): Steps<number> {
    let count = 0;
    for (let index = 0, other = 0; index < respecting.length; index++) {
        const group = respecting[index];
        while (other < ignoring.length && ignoring[other] !== group && byFirstMember(ignoring[other], group) < 0)
            other++;
        const twin = ignoring.at(other);
        if (twin && (twin === group || haveSameMembers(twin, group))) {
            twin.dependsOnCase = group.dependsOnCase = false;
            count++;
            other++;
        }
        if ((index + 1) % (4 * STEP_SIZE) === 0) yield;
    }
    return count;
}

function* formGroups(
    classes: TextClass[],
    identicalFiles: Track[][],
    toleranceMs: number,
    markedIds: ReadonlySet<string>,
): Steps<Omit<Matches, 'leftOut'>> {
    const ignoring = { groups: [] as DupeGroup[], extraCopies: 0, hiddenByMarks: 0 };
    const respecting = { groups: [] as DupeGroup[], extraCopies: 0, hiddenByMarks: 0 };
    const [both, onlyIgnoring, onlyRespecting] = [[ignoring, respecting], [ignoring], [respecting]];

    const addGroup = (cluster: Track[], targets: typeof both, areIdentical = false): void => {
        if (cluster.length < 2) return;
        const members = markedIds.size > 0 ? cluster.filter((track) => !markedIds.has(track.id)) : cluster;
        // A group depends on case until `labelCommonGroups` finds it under both settings.
        const group = {
            members,
            importOrder: members[0]?.importOrder,
            dependsOnCase: true,
            counterparts: NO_GROUPS,
            onlyIgnoringCase: false,
            identicalFiles: areIdentical,
        };
        for (let index = 0; index < targets.length; index++) {
            if (members.length < 2) targets[index].hiddenByMarks++;
            else {
                targets[index].groups.push(group);
                targets[index].extraCopies += members.length - 1;
            }
        }
    };

    function* addClusters(tracks: Track[], targets: typeof both): Steps<void> {
        yield* forEachInSteps(yield* clusterByLength(tracks, toleranceMs), (cluster) => addGroup(cluster, targets));
    }

    for (let index = 0, sinceYield = 0; index < classes.length; index++) {
        const { tracks, otherSpellings } = classes[index];
        if (tracks.length < 2) continue;
        const targets = otherSpellings ? onlyIgnoring : both;
        // Most classes are one cluster, and starting a generator for each would cost more than the rest of the work.
        const isOneCluster = spanMs(tracks) <= toleranceMs;
        if (isOneCluster) addGroup(tracks, targets);
        else yield* addClusters(tracks, targets);

        if (otherSpellings && tracks.length > 2) {
            // Respecting case clusters each spelling afresh, since a cluster's first track can change.
            for (const sameSpelling of yield* splitBySpelling(classes[index])) {
                if (isOneCluster) addGroup(sameSpelling, onlyRespecting);
                else yield* addClusters(sameSpelling, onlyRespecting);
            }
        }
        if ((sinceYield += tracks.length) >= STEP_SIZE) {
            sinceYield = 0;
            yield index / classes.length;
        }
    }
    yield* forEachInSteps(identicalFiles, (files) => addGroup(files, both, true));
    for (const grouping of both) {
        grouping.groups = yield* sortInSteps(grouping.groups, byFirstMember);
    }
    const commonCount = yield* labelCommonGroups(ignoring.groups, respecting.groups);
    yield* linkCounterparts(ignoring.groups, respecting.groups);
    return { ignoringCase: ignoring, respectingCase: respecting, commonCount };
}

/** Groups `tracks`, which are in import order, under both case settings. Marked tracks are taken out of groups. */
export function* findMatches(
    tracks: readonly Track[],
    { criteria, toleranceSec }: Pick<SearchOptions, 'criteria' | 'toleranceSec'>,
    markedIds: ReadonlySet<string>,
): Steps<Matches> {
    const toleranceMs = criteria.includes('duration') ? toleranceSec * 1000 : Infinity;
    const candidates = yield* stage(siftCandidates(tracks, criteria, toleranceMs), 0, 0.6);
    const classes = yield* stage(classifyByText(candidates, textFieldsOf(criteria)), 0.6, 0.8);
    const grouping = formGroups(classes, [...candidates.leftOutFiles.values()], toleranceMs, markedIds);
    return { ...(yield* stage(grouping, 0.8, 1)), leftOut: candidates.leftOut };
}

/** As `findMatches`, with the library's intentional duplicates skipped if the options say so. */
export const searchLibrary = (
    { tracks, intentionalSets }: { tracks: readonly Track[]; intentionalSets: readonly IntentionalSet[] },
    options: Omit<SearchOptions, 'caseSensitive'>,
): Steps<Matches> => findMatches(tracks, options, markedIds(options.skipIntentional ? intentionalSets : []));

export const underSetting = <T>(both: ByCase<T>, caseSensitive: boolean): T =>
    caseSensitive ? both.respectingCase : both.ignoringCase;
