import { underSetting } from '../dedupe/findMatches';
import { tidy } from '../dedupe/matchText';
import type { Criterion, DupeGroup, FilterRule, LeftOutReason, Matches } from '../types/search';
import { clockTime, counted, withCommas } from '../utils/wording';

export const CRITERION_LABELS: Record<Criterion, string> = {
    title: 'Title',
    artist: 'Artist',
    album: 'Album',
    duration: 'Duration',
};

export const RULE_LABELS: Record<FilterRule['field'], Record<FilterRule['direction'], string>> = {
    playCount: { max: 'Most played', min: 'Least played' },
    dateAdded: { min: 'Oldest added', max: 'Newest added' },
    bitRateKbps: { max: 'Highest bit rate', min: 'Lowest bit rate' },
    durationMs: { max: 'Longest duration', min: 'Shortest duration' },
    sizeBytes: { max: 'Largest file', min: 'Smallest file' },
};

const LEFT_OUT: Record<LeftOutReason, string> = {
    noTitle: 'no title',
    noArtistOrAlbum: 'no artist or album',
    noText: 'nothing in the chosen field',
    noLength: 'unknown length',
};

export const leftOutLines = (leftOut: Matches['leftOut']): string[] =>
    (Object.keys(LEFT_OUT) as LeftOutReason[])
        .filter((reason) => leftOut[reason] > 0)
        .map((reason) => `${counted(leftOut[reason], 'track')} left out: ${LEFT_OUT[reason]}`);

export const caseSetting = (caseSensitive: boolean): string => (caseSensitive ? 'respecting case' : 'ignoring case');

export const bothCounts = ({ ignoringCase, respectingCase }: Matches): string =>
    `${counted(ignoringCase.groups.length, 'group')} ignoring case, ${withCommas(respectingCase.groups.length)} respecting it`;

/** What a group's members have in common, as its first member spells it. */
export const matchKeyOf = ({ members: [first] }: DupeGroup, criteria: readonly Criterion[]): string =>
    criteria
        .map((criterion) => (criterion === 'duration' ? clockTime(first.durationMs) : tidy(first[criterion])))
        .filter(Boolean)
        .join(' • ');

export const searchNotes = (matches: Matches, caseSensitive: boolean): string[] => {
    const { hiddenByMarks } = underSetting(matches, caseSensitive);
    const hidden = hiddenByMarks > 0 ? [`${counted(hiddenByMarks, 'group')} hidden by intentional marks`] : [];
    return [...hidden, ...leftOutLines(matches.leftOut)];
};

export const NO_CRITERIA = 'Choose at least one field to match on.';
