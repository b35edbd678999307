import type { CloudSpareReason, PurgePlan, SkipReason, SpareReason, Tally } from '../dedupe/purgePlan';
import { counted } from '../utils/wording';

export const NEVER_CHANGED = 'The library on your computer or in the cloud is never changed.';

export const DEAD_EXPLAINED =
    "A dead track is an entry whose file can't be found here. Files on a computer can't be reached from this device, " +
    `so their entries are dead. You can still search, filter, export and purge them as records. ${NEVER_CHANGED}`;

const SKIPPED: Record<SkipReason, string> = {
    noKeeper: 'no keeper. Use Filter, or tap a star.',
    deadKeeper: 'the keeper is dead and another copy is not.',
    keeperFileMissing: "the keeper's file is missing, changed or out of reach.",
    fileChanged: 'a file is missing or has changed since it was imported.',
    libraryChanged: 'a track changed or left the library.',
    marked: 'marked intentional since the search.',
};

const SPARED: Record<SpareReason, string> = {
    keeperInCloud: 'a rule chose a cloud keeper. Star it by hand to trash the file.',
    keeperOnlyInApp: "a rule chose the app's own copy as keeper. Star it by hand to trash your folder's file.",
    unreachable: "the folder can't be read.",
    alreadyQueued: 'already in a cloud purge playlist.',
};

const CLOUD_SPARED: Record<CloudSpareReason, string> = {
    keeperGone: 'the keeper is gone or dead.',
    nowKeeper: 'now a keeper itself.',
    marked: 'marked intentional since the purge.',
};

const reasonLines = <K extends string>(
    reasons: Record<K, string>,
    tally: Tally<K>,
    noun: string,
    verb: string,
): string[] =>
    (Object.keys(reasons) as K[]).flatMap((reason) => {
        const count = tally[reason];
        return count ? `${counted(count, noun)} ${verb}: ${reasons[reason]}` : [];
    });

export const exceptionLines = (skipped: Tally<SkipReason>, spared: Tally<SpareReason>): string[] => [
    ...reasonLines(SKIPPED, skipped, 'group', 'skipped'),
    ...reasonLines<SpareReason>(SPARED, spared, 'track', 'left alone'),
];

export const planWarnings = (plan: PurgePlan, titlesCompared: boolean): string[] => [
    ...(titlesCompared ? [] : ['Title was not among the criteria, so a group may hold different songs.']),
    ...(plan.cloudOnlySongs > 0
        ? [`${counted(plan.cloudOnlySongs, 'song')} would be left with only a cloud copy.`]
        : []),
];

export const cloudSummaryLines = ({
    removed,
    spared,
}: {
    removed: number;
    spared: Tally<CloudSpareReason>;
}): string[] => [`${counted(removed, 'cloud track')} removed`, ...reasonLines(CLOUD_SPARED, spared, 'track', 'spared')];
