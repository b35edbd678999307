import { underSetting } from '../dedupe/matching/findMatches';
import { normalizeText, sameText } from '../dedupe/matching/matchText';
import type { PreferencePlan } from '../dedupe/purging/preferences';
import { isLeftOut } from '../dedupe/views/groupView';
import type { CaseScope } from '../types/groupView';
import { MAX_TOLERANCE_SEC } from '../types/search';
import type {
    Criterion,
    DirectionOf,
    DupeGroup,
    Keeper,
    LeftOutReason,
    Matches,
    RuleChoice,
    RuleField,
    Search,
    SearchOptions,
} from '../types/search';
import { formatClockTime, pluralize, formatCount } from '../utils/wording';
import { dotted } from './trackWording';

export const moreCopies = (count: number): string => pluralize(count, 'more copy', 'more copies');

export const CRITERION_LABELS: Record<Criterion, string> = {
    title: 'Title',
    artist: 'Artist',
    album: 'Album',
    duration: 'Duration',
};

const RULE_LABELS: { [Field in RuleField]: Record<DirectionOf<Field>, string> } = {
    playCount: { max: 'Most played', min: 'Least played' },
    dateAdded: { min: 'Oldest added', max: 'Newest added' },
    bitRateKbps: { max: 'Highest bit rate', min: 'Lowest bit rate' },
    durationMs: { max: 'Longest duration', min: 'Shortest duration' },
    sizeBytes: { max: 'Largest file', min: 'Smallest file' },
    ownership: { max: 'Own file first' },
    use: { max: 'Most used' },
    capitalisation: { max: 'Best capitalisation' },
};

export const ruleLabel = ({ field, direction }: RuleChoice): string => {
    const labels: Partial<Record<RuleChoice['direction'], string>> = RULE_LABELS[field];
    return labels[direction] ?? '';
};

const KEEPER_NOTES: Record<Extract<Keeper['chosenBy'], string>, string> = {
    hand: 'keeper picked by hand',
    tie: 'a tie: first import kept',
    preference: 'keeper by your choice',
    // The rows say why the others don't compete.
    default: '',
    nobody: 'no keeper yet',
    allQueued: 'all queued',
    rivals: 'your picks met here: tap a star to choose one',
};

export const keeperNote = (chosenBy: Keeper['chosenBy']): string =>
    typeof chosenBy === 'string' ? KEEPER_NOTES[chosenBy] : `keeper by ${ruleLabel(chosenBy).toLowerCase()}`;

const LEFT_OUT: Record<LeftOutReason, string> = {
    noTitle: 'no title',
    noArtistOrAlbum: 'no artist or album',
    noText: 'nothing in the chosen field',
    noLength: 'unknown length',
};

export const leftOutLines = (leftOut: Matches['leftOut']): string[] =>
    (Object.keys(LEFT_OUT) as LeftOutReason[])
        .filter((reason) => leftOut[reason] > 0)
        .map((reason) => `${pluralize(leftOut[reason], 'track')} left out: ${LEFT_OUT[reason]}`);

export const caseSetting = (caseSensitive: boolean): string => (caseSensitive ? 'respecting case' : 'ignoring case');

export const SCOPE_LABELS: Record<CaseScope, string> = {
    all: 'All groups',
    dependent: 'Depends on case',
    independent: 'Same either way',
};

export const scopeChoices = (matches: Matches, caseSensitive: boolean) => {
    const groups = (count: number) => pluralize(count, 'group');
    const { length } = underSetting(matches, caseSensitive).groups;
    const leftOut = matches.ignoringCase.groups.filter((group) => isLeftOut(group, caseSensitive)).length;
    const details: typeof SCOPE_LABELS = {
        all: `${groups(length)}, found ${caseSetting(caseSensitive)}`,
        dependent: [
            (length > matches.commonCount || leftOut === 0) &&
                `${groups(length - matches.commonCount)} that the switch changes`,
            leftOut > 0 && `${groups(leftOut)} that only ignoring case finds`,
        ]
            .filter(Boolean)
            .join(', and '),
        independent: `${groups(matches.commonCount)} that the switch leaves alone`,
    };
    return (Object.keys(details) as CaseScope[]).map((scope) => ({
        scope,
        label: SCOPE_LABELS[scope],
        detail: details[scope],
    }));
};

/** The count under the title. `shown` is given when the view is narrowed. */
export const groupCountLine = (
    groupCount: number,
    caseSensitive: boolean,
    shown?: { covered: number; listed: number },
): string => {
    const leftOut = shown ? shown.listed - shown.covered : 0;
    const count = (shown ? `${formatCount(shown.covered)} of ` : '') + pluralize(groupCount, 'group');
    return `${count}, ${leftOut > 0 ? `${formatCount(leftOut)} left out by case` : caseSetting(caseSensitive)}`;
};

/** Which groups a purge or an export covers. */
export const coverage = (shownCount: number, groupCount: number): string =>
    shownCount === groupCount
        ? `all groups (${formatCount(groupCount)})`
        : `the ${pluralize(shownCount, 'group')} shown, of ${formatCount(groupCount)}`;

export const exportedLine = (shownCount: number, groupCount: number): string =>
    `Export covers ${coverage(shownCount, groupCount)}`;

/** What a group's members have in common, as its first member spells it. */
export const matchKeyOf = ({ members: [first], identicalFiles }: DupeGroup, criteria: readonly Criterion[]): string => {
    if (identicalFiles) return 'Identical files';
    const texts = criteria.map((name) =>
        name === 'duration' ? formatClockTime(first.durationMs) : normalizeText(first[name]),
    );
    return dotted(texts);
};

/** The match key with the artist first, where no long title can push it out, and whether or not it was compared. */
export const headingOf = (group: DupeGroup, criteria: readonly Criterion[]): string => {
    const { artist } = group.members[0];
    const rest = matchKeyOf(
        group,
        criteria.filter((name) => name !== 'artist'),
    );
    const isShared = criteria.includes('artist') || group.members.every((track) => sameText(track.artist, artist));
    return dotted([isShared ? normalizeText(artist) : 'Several artists', rest]);
};

const whatWasCompared = ({ criteria, toleranceSec }: SearchOptions): string =>
    `Compared ${criteria.map((name) => (name === 'duration' ? `duration within ${toleranceSec} s` : name)).join(', ')}.`;

const howToLoosen = ({ criteria, toleranceSec }: SearchOptions): string[] => {
    const ways = [
        ...(criteria.includes('duration') && toleranceSec < MAX_TOLERANCE_SEC ? ['allow a wider fuzzy time'] : []),
        ...(criteria.length > 1 ? ['match on fewer fields'] : []),
    ];
    return ways.length > 0 ? [`To find more, tap Get and ${ways.join(' or ')}.`] : [];
};

/** What was compared and what was left out, for the foot of the list. An empty result also says how to find more. */
export const searchNotes = (search: SearchOptions, matches: Matches): string[] => {
    const { hiddenByMarks } = underSetting(matches, search.caseSensitive);
    return [
        whatWasCompared(search),
        ...(matches.ignoringCase.groups.length === 0 ? howToLoosen(search) : []),
        ...(hiddenByMarks > 0 ? [`${pluralize(hiddenByMarks, 'group')} hidden as intentional`] : []),
        ...leftOutLines(matches.leftOut),
    ];
};

export const NO_CRITERIA = 'Choose at least one field to match on.';

export const CHOOSE_A_GROUP = "Tap a group's heading to choose it first.";

export const markQuestion = (group: DupeGroup, criteria: readonly Criterion[]) => ({
    title: 'Mark this group intentional?',
    message: `${matchKeyOf(group, criteria)}\nSearches will pass over these ${pluralize(group.members.length, 'track')}.`,
    action: 'Mark',
});

export const markedLine = (count: number): string => `${pluralize(count, 'track')} marked intentional`;

export const unmarkedLine = (count: number): string => `${pluralize(count, 'track')} unmarked`;

export const searchOutcome = ({ groupCount, caseSensitive }: Search, trackCount: number): string =>
    trackCount === 0 ? 'the library is empty' : groupCountLine(groupCount, caseSensitive);

/** What "Keep these instead" did. */
export const preferenceOutcome = ({ changed, poorer, unchanged }: PreferencePlan): string =>
    `${pluralize(changed, 'keeper')} changed` +
    (poorer > 0 ? `, ${formatCount(poorer)} to a copy of lower quality` : '') +
    (unchanged > 0
        ? `. ${pluralize(unchanged, 'keeper stays', 'keepers stay')}: picked by hand, or has something that the copy lacks`
        : '');
