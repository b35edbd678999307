import type { GroupBlock } from '../dedupe/fates';
import type { PurgePlan, Removed, SkipReason } from '../dedupe/purgePlan';
import { shownTitle } from '../dedupe/trackKinds';
import type { SearchOptions } from '../types/search';
import type { Track } from '../types/track';
import { appendTo, type Tally } from '../utils/collections';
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
    fileChanged: 'a file has changed, so its record was brought up to date',
    unreadable: "a file couldn't be read",
};

/** How many of the groups skipped for one reason are named. */
const MAX_NAMED = 20;

const entriesOf = <K extends string>(tally: Tally<K>) => Object.entries(tally) as [K, number][];

/** Keeps the lines whose count is not zero. */
const countedLines = (lines: [count: number | undefined, line: (count: number) => string][]): string[] =>
    lines.flatMap(([count, line]) => (count ? line(count) : []));

export const stayLines = ({ blocked, staying }: PurgePlan): string[] => [
    ...entriesOf(blocked).map(([block, count]) => `${pluralize(count, 'group')} skipped: ${BLOCKS[block]}.`),
    ...entriesOf(staying).map(
        ([reason, count]) => `${pluralize(count, 'track stays', 'tracks stay')}: ${STAY_REASONS[reason]}.`,
    ),
];

export const skipLines = (skipped: readonly { group: { keeper: Track }; reason: SkipReason }[]): string[] => {
    const titles = new Map<SkipReason, string[]>();
    for (const { group, reason } of skipped) appendTo(titles, reason, shownTitle(group.keeper));
    return [...titles].map(
        ([reason, all]) =>
            `${pluralize(all.length, 'group')} skipped: ${SKIPS[reason]} (${namedList(all, MAX_NAMED)}).`,
    );
};

export const planWarnings = (plan: PurgePlan, { criteria }: SearchOptions): string[] =>
    countedLines([
        [
            Number(!criteria.includes('title')),
            () => 'Title was not among the criteria, so a group may hold different songs.',
        ],
        [
            plan.fromOtherAlbum,
            (n) => `${pluralize(n, 'copy that goes is', 'copies that go are')} from another album than the keeper.`,
        ],
        [
            plan.unsure,
            (n) => `${pluralize(n, 'copy that goes is', 'copies that go are')} not sure to be the keeper's recording.`,
        ],
        [plan.intentional, (n) => `${pluralize(n, 'copy that goes is', 'copies that go are')} marked intentional.`],
        [plan.cloudOnlySongs, (n) => `${pluralize(n, 'song')} would be left with only a cloud copy.`],
        [
            plan.poorerKeepers,
            (n) =>
                `${pluralize(n, 'keeper is', 'keepers are')} poorer than a copy that goes: a lower bit rate, or lossy where it is lossless.`,
        ],
    ]);

export const planFacts = ({ kinds: { local = 0, cloud = 0, computer, lost } }: Removed): [string, string][] => {
    const counts: [string, number | undefined][] = [
        ['Local, to remove', local],
        ['Cloud, to a new playlist', cloud],
        ['On your computer, to remove', computer],
        ['Lost, to remove', lost],
    ];
    return counts.flatMap(([label, count]) => (count === undefined ? [] : [[label, formatCount(count)]]));
};

export const caseLines = ({ caseGroups }: PurgePlan, { caseSensitive }: SearchOptions): string[] =>
    countedLines([
        [
            caseGroups,
            (n) =>
                caseSensitive
                    ? `${pluralize(n, 'group')} would be grouped otherwise if case were ignored.`
                    : `${pluralize(n, 'group matches', 'groups match')} only because case is ignored.`,
        ],
    ]);

/** What the removal of these tracks leaves untouched. It reads right before a purge and after it. */
export const reachLines = ({ kinds: { computer = 0, cloud = 0 }, appCopies }: Removed): string[] =>
    countedLines([
        [
            computer + cloud,
            () => 'Nothing has changed in Music yet: a purge only makes the lists for you to delete there.',
        ],
        [appCopies, () => "For chosen files, only the app's copies are affected. Your originals stay where they are."],
    ]);

export const trashChoiceDetail = ({ kinds, bytes }: Removed, trash: boolean): string => {
    if (!kinds.local) return 'No file on this device goes';
    return trash
        ? `${formatBytes(bytes)} comes back when you empty the trash, or after 30 days`
        : `Off: no file is touched, so ${formatBytes(bytes)} stays in use`;
};

/** For the files whose records went with the trash switch off. */
export const spaceLines = ({ kinds: { local = 0 }, bytes, appCopies }: Removed): string[] =>
    countedLines([
        [local, () => `No file was touched, so ${formatBytes(bytes)} still takes space.`],
        [appCopies, () => "To free the app's copies, use Leftover copies in Settings and empty the trash."],
        [local - appCopies, () => "To free a folder's files, import the folder again and purge with trash on."],
    ]);
