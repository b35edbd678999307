import { underSetting } from '../dedupe/findMatches';
import { normalizeText } from '../dedupe/matchText';
import { MAX_TOLERANCE_SEC } from '../types/search';
import type {
    Criterion,
    DupeGroup,
    GroupView,
    Keeper,
    LeftOutReason,
    Matches,
    RuleChoice,
    Search,
    SearchOptions,
} from '../types/search';
import { formatClockTime, pluralize, formatCount } from '../utils/wording';

export const CRITERION_LABELS: Record<Criterion, string> = {
    title: 'Title',
    artist: 'Artist',
    album: 'Album',
    duration: 'Duration',
};

const RULE_LABELS: Record<RuleChoice['field'], { max: string; min?: string }> = {
    playCount: { max: 'Most played', min: 'Least played' },
    dateAdded: { min: 'Oldest added', max: 'Newest added' },
    bitRateKbps: { max: 'Highest bit rate', min: 'Lowest bit rate' },
    durationMs: { max: 'Longest duration', min: 'Shortest duration' },
    sizeBytes: { max: 'Largest file', min: 'Smallest file' },
    ownership: { max: 'Own file first' },
    use: { max: 'Most used' },
    capitalisation: { max: 'Best capitalisation' },
};

export const ruleLabel = ({ field, direction }: RuleChoice): string => RULE_LABELS[field][direction] ?? '';

const KEEPER_NOTES: Record<Extract<Keeper['chosenBy'], string>, string> = {
    hand: 'keeper picked by hand',
    tie: 'a tie: first import kept',
    default: 'only one can be keeper',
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

export const bothCounts = ({ ignoringCase, respectingCase }: Matches): string =>
    `${pluralize(ignoringCase.groups.length, 'group')} ignoring case, ${formatCount(respectingCase.groups.length)} respecting it`;

/** How many groups only that setting finds. */
const onlyUnder = (matches: Matches, caseSensitive: boolean): number =>
    underSetting(matches, caseSensitive).groups.length - matches.commonCount;

/** Accounts for both totals: each is the common groups plus its own. */
const caseBreakdown = (matches: Matches): string => {
    const parts = [false, true]
        .filter((setting) => onlyUnder(matches, setting) > 0)
        .map((setting) => `${formatCount(onlyUnder(matches, setting))} only ${caseSetting(setting)}`);
    return `${formatCount(matches.commonCount)} found either way, ${parts.join(', ')}.`;
};

export const SCOPE_LABELS: Record<GroupView['scope'], string> = {
    all: 'All groups',
    dependent: 'Depends on case',
    independent: 'Same either way',
    leftOut: 'Left out by case',
};

export const scopeChoices = (matches: Matches, caseSensitive: boolean) => {
    const groups = (count: number) => pluralize(count, 'group');
    const details: Partial<typeof SCOPE_LABELS> = {
        all: `${groups(underSetting(matches, caseSensitive).groups.length)}, found ${caseSetting(caseSensitive)}`,
        dependent: `${groups(onlyUnder(matches, caseSensitive))} that the switch would change`,
        independent: `${groups(matches.commonCount)} that the switch leaves alone`,
    };
    if (caseSensitive)
        details.leftOut = `${groups(onlyUnder(matches, false))} that only ignoring case finds, to look at`;
    return (Object.keys(details) as GroupView['scope'][]).map((scope) => ({
        scope,
        label: SCOPE_LABELS[scope],
        detail: details[scope],
    }));
};

/** Which groups a purge or an export covers. */
export const coverage = (shownCount: number, groupCount: number): string =>
    shownCount === groupCount
        ? `all groups (${formatCount(groupCount)})`
        : `the ${pluralize(shownCount, 'group')} shown, of ${formatCount(groupCount)}`;

/** What a group's members have in common, as its first member spells it. */
export const matchKeyOf = ({ members: [first], identicalFiles }: DupeGroup, criteria: readonly Criterion[]): string => {
    if (identicalFiles) return 'Identical files';
    const texts = criteria.map((name) =>
        name === 'duration' ? formatClockTime(first.durationMs) : normalizeText(first[name]),
    );
    return texts.filter(Boolean).join(' • ');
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

const searchNotes = (matches: Matches, caseSensitive: boolean): string[] => {
    const { hiddenByMarks } = underSetting(matches, caseSensitive);
    const hidden = hiddenByMarks > 0 ? [`${pluralize(hiddenByMarks, 'group')} hidden as intentional`] : [];
    return [...hidden, ...leftOutLines(matches.leftOut)];
};

/** The lines over the list of groups. */
export const listNotes = (
    search: Search,
    matches: Matches,
    view: { preview: boolean; narrowed: boolean },
): string[] => {
    if (view.preview) return ['Only ignoring case finds these groups. Turn the switch off to purge or export them.'];
    const dependsOnCase = onlyUnder(matches, false) + onlyUnder(matches, true) > 0;
    return [
        view.narrowed ? 'Purge and Export cover only the groups shown.' : whatWasCompared(search),
        ...(dependsOnCase ? [caseBreakdown(matches)] : []),
        ...searchNotes(matches, search.caseSensitive),
        ...(search.rules.length === 0 ? ['Use Filter to choose keepers, or tap a star.'] : []),
    ];
};

export const emptyResultLines = (search: Search, matches: Matches): string[] => {
    const { length } = matches.ignoringCase.groups;
    return [
        whatWasCompared(search),
        ...(length > 0 ? [`Ignoring case would find ${pluralize(length, 'group')}.`] : howToLoosen(search)),
        ...searchNotes(matches, search.caseSensitive),
    ];
};

export const NO_CRITERIA = 'Choose at least one field to match on.';
