import type { PurgePlan, Removed } from '../dedupe/purging/purgePlan';
import { shownTitle } from '../dedupe/trackKinds';
import type { SkipReason, Caution, GroupBlock, Topic } from '../types/reasons';
import type { SearchOptions } from '../types/search';
import type { Track } from '../types/track';
import { appendTo } from '../utils/collections';
import { pluralize, formatBytes, formatCount, namedList } from '../utils/wording';
import { STAY_REASONS } from './fateWording';

export const NEVER_CHANGED = 'The library on your computer or in the cloud is never changed.';

export const COMPUTER_EXPLAINED =
    "Files on a computer can't be reached from here, so their entries count as dead, though the files are presumed to be there. " +
    'You can search and purge them, and then delete the same copies in Music.';

export const LOST_EXPLAINED = 'A lost track has no file: it is gone from its folder, or from a newer export.';

const BLOCKS: Record<GroupBlock, string> = {
    noKeeper: 'no keeper. Use Filter, or tap a star',
    marked: 'marked intentional since the search',
    keeperUnreachable: STAY_REASONS.keeperUnreachable,
};

const SKIPS: Record<SkipReason, string> = {
    libraryChanged: 'a track changed or left the library',
    marked: BLOCKS.marked,
    unfinishedMove: 'an earlier move to the trash is not finished',
    keeperMissing: "the keeper's file is missing",
    keeperDamaged: "the keeper's file proved to be damaged",
    fileChanged: 'a file has changed',
    unreadable: "a file couldn't be read",
};

/** The check that failed also corrected the records, so the next plan is right. */
const WORTH_RETRYING: SkipReason[] = ['keeperMissing', 'keeperDamaged', 'fileChanged'];

/** How many of the groups skipped for one reason are named. */
const MAX_NAMED = 20;

/** Keeps the lines whose count is not zero. */
const countedLines = (lines: [count: number | undefined, line: (count: number) => string][]): string[] =>
    lines.flatMap(([count, line]) => (count ? line(count) : []));

const going = (count: number, one: string, many: string): string =>
    pluralize(count, `copy that goes ${one}`, `copies that go ${many}`);

/** The gravest first. */
const CAUTIONS: Record<Caution, (count: number) => string> = {
    fromOtherAlbum: (n) => `${going(n, 'is', 'are')} from another album.`,
    unsure: (n) => `${going(n, 'is not a sure match', 'are not sure matches')}.`,
    cloudOnly: (n) => `${pluralize(n, 'song')} would be left with only a cloud copy.`,
    poorerKeeper: (n) => `${pluralize(n, 'keeper is', 'keepers are')} of lower quality than a copy that goes.`,
    intentional: (n) => `${going(n, 'is', 'are')} marked intentional.`,
    leavesList: (n) =>
        `${pluralize(n, 'copy leaves', 'copies leave')} an earlier list to delete: the new keeper is no match.`,
    betterSpelled: (n) =>
        `${going(n, 'may be better spelled than its keeper', 'may be better spelled than their keepers')}.`,
};

const isCaution = (topic: Topic): topic is Caution => topic in CAUTIONS;
const isBlock = (topic: Topic): topic is GroupBlock => topic in BLOCKS;

export const topicText = (topic: Topic, count: number): string => {
    if (isCaution(topic)) return CAUTIONS[topic](count);
    if (isBlock(topic)) return `${pluralize(count, 'group')} skipped: ${BLOCKS[topic]}.`;
    if (topic === 'queued') return `${pluralize(count, 'track is', 'tracks are')} already queued for deletion.`;
    return `${pluralize(count, 'track stays', 'tracks stay')}: ${STAY_REASONS[topic]}.`;
};

export interface TopicLine {
    topic: Topic;
    tracks: readonly Track[];
    text: string;
    /** Something may be lost. */
    warning: boolean;
}

/** Every line that a plan counts: first about what goes, and then about what stays. */
export const topicLines = ({ counted }: PurgePlan): TopicLine[] =>
    (Object.keys({ ...CAUTIONS, ...counted }) as Topic[]).flatMap((topic) => {
        const tracks = counted[topic];
        const warning = isCaution(topic) && topic !== 'betterSpelled';
        return tracks?.length ? { topic, tracks, text: topicText(topic, tracks.length), warning } : [];
    });

export const stayLines = (plan: PurgePlan): string[] =>
    topicLines(plan).flatMap(({ topic, text }) => (isCaution(topic) ? [] : text));

export const skipLines = (skipped: readonly { group: { keeper: Track }; reason: SkipReason }[]): string[] => {
    const titles = new Map<SkipReason, string[]>();
    for (const { group, reason } of skipped) appendTo(titles, reason, shownTitle(group.keeper));
    return [...titles].map(
        ([reason, all]) =>
            `${pluralize(all.length, 'group')} skipped: ${SKIPS[reason]} (${namedList(all, MAX_NAMED)}).${WORTH_RETRYING.includes(reason) ? ' Purge again.' : ''}`,
    );
};

export const criteriaWarnings = ({ criteria }: SearchOptions): string[] =>
    criteria.includes('title') ? [] : ['Title was not among the criteria, so a group may hold different songs.'];

/** The counts that apply come first, then those that are zero. One that is undefined is left out. */
const countFacts = (counts: [label: string, count: number | undefined][]): [string, string][] =>
    [...counts.filter(([, count]) => count), ...counts.filter(([, count]) => count === 0)].map(([label, count = 0]) => [
        label,
        formatCount(count),
    ]);

export const planFacts = ({ kinds: { local = 0, cloud = 0, computer, lost } }: Removed): [string, string][] =>
    countFacts([
        ['Local, to remove', local],
        ['Cloud, to a new playlist', cloud],
        ['On your computer, to remove', computer],
        ['Lost, to remove', lost],
    ]);

/** Cloud tracks are only queued. */
const recordsIn = ({ kinds: { local = 0, computer = 0, lost = 0 } }: Removed): number => local + computer + lost;

export const summaryFacts = (removed: Removed, trashed: number, failed: number): [string, string][] =>
    countFacts([
        ['Removed', recordsIn(removed)],
        ['Cloud, in a new playlist', removed.kinds.cloud],
        ['Files trashed', trashed],
        ['Failed', failed || undefined],
    ]);

export const purgeOutcome = (removed: Removed): string =>
    countedLines([
        [recordsIn(removed), (n) => `${formatCount(n)} removed`],
        [removed.kinds.cloud, (n) => `${formatCount(n)} queued`],
    ]).join(', ') || 'nothing removed';

/** For a purge that was cancelled, or that stopped. */
export const unfinishedLines = ({ going: planned }: PurgePlan, dealtWith: number): string[] =>
    countedLines([
        [
            recordsIn(planned) + (planned.kinds.cloud ?? 0) - dealtWith,
            (n) => `${pluralize(n, 'copy is', 'copies are')} left. To finish, tap Purge again.`,
        ],
    ]);

export const musicNote = ({ kinds: { computer = 0, cloud = 0 } }: Removed): string[] =>
    countedLines([[computer + cloud, () => 'Music is not changed: you get a list to delete there.']]);

/** It reads right before a purge and after it. */
export const originalsNote = ({ appCopies }: Removed): string[] =>
    countedLines([[appCopies, () => 'The originals of chosen files are untouched.']]);

/** What becomes of files that move to the trash. */
export const trashOutlook = (bytes: number): string =>
    `Emptying it frees ${formatBytes(bytes)}. After 30 days only sure matches are deleted.`;

export const trashChoiceDetail = ({ kinds, bytes }: Removed, trash: boolean): string => {
    if (!kinds.local) return 'No file on this device goes';
    return trash ? trashOutlook(bytes) : `Off: ${formatBytes(bytes)} stays in use`;
};

/** For the files whose records went with the trash switch off. */
export const spaceLines = ({ kinds: { local = 0 }, bytes, appCopies }: Removed): string[] =>
    countedLines([
        [local, () => `No file was touched, so ${formatBytes(bytes)} still takes space.`],
        [appCopies, () => "To free the app's copies, use Leftover copies in Settings and empty the trash."],
        [local - appCopies, () => "To free a folder's files, import the folder again and purge with trash on."],
    ]);
