import type { Risk } from './reasons';
import type { Track } from './track';

export const TEXT_FIELDS = ['title', 'artist', 'album'] as const;
export const CRITERIA = [...TEXT_FIELDS, 'duration'] as const;
export const MAX_TOLERANCE_SEC = 10;
export const MAX_RULES = 3;

export type TextField = (typeof TEXT_FIELDS)[number];
export type Criterion = (typeof CRITERIA)[number];

export interface SearchOptions {
    criteria: readonly Criterion[];
    caseSensitive: boolean;
    toleranceSec: number;
    skipIntentional: boolean;
}

export const DEFAULT_SEARCH: SearchOptions = {
    criteria: ['title', 'artist', 'album', 'duration'],
    caseSensitive: false,
    toleranceSec: 2,
    skipIntentional: true,
};

type Direction = 'max' | 'min';

/** The fields that a rule can rank by, each with its directions, in the order offered. The rest follows from this table. */
const RULE_DIRECTIONS = {
    playCount: ['max', 'min'],
    dateAdded: ['min', 'max'],
    bitRateKbps: ['max', 'min'],
    durationMs: ['max', 'min'],
    sizeBytes: ['max', 'min'],
    ownership: ['max'],
    use: ['max'],
    capitalisation: ['max'],
} as const satisfies Record<string, readonly [Direction, ...Direction[]]>;

export type RuleField = keyof typeof RULE_DIRECTIONS;
export type DirectionOf<Field extends RuleField> = (typeof RULE_DIRECTIONS)[Field][number];

export const RULE_FIELDS = Object.keys(RULE_DIRECTIONS) as RuleField[];

export interface FilterRule {
    position: number;
    field: RuleField;
    direction: Direction;
}

export type RuleChoice = Omit<FilterRule, 'position'>;

export const RULE_CHOICES: readonly RuleChoice[] = RULE_FIELDS.flatMap((field) =>
    RULE_DIRECTIONS[field].map((direction) => ({ field, direction })),
);

export const DEFAULT_RULES: readonly FilterRule[] = [
    { position: 1, field: 'ownership', direction: 'max' },
    { position: 2, field: 'bitRateKbps', direction: 'max' },
    { position: 3, field: 'use', direction: 'max' },
];

/** The risks that the user accepted for one copy, and the keeper beside which they were shown. */
export interface Waiver {
    keeperId: string;
    risks: readonly Risk[];
}

export interface Search extends SearchOptions {
    id: string;
    ranAt: string;
    groupCount: number;
    /** Ids of the tracks starred by hand. */
    picks: readonly string[];
    /** Ids of the non-keepers for which the user chose "Keep too". Like the picks, they pass to the next search. */
    keptIds: readonly string[];
    /** Ids of the copies that "Keep these instead" prefers. Unlike a pick, one yields to damage and ends with the search. */
    preferredIds: readonly string[];
    /** By the id of each track for which the user chose "Remove anyway". */
    waivers: Readonly<Partial<Record<string, Waiver>>>;
    /** Empty until Filter is applied. */
    rules: readonly FilterRule[];
    /** The intentional sets that the user chose not to skip. A set made later still protects its tracks. */
    unskippedSetIds: readonly string[];
}

export interface DupeGroup {
    /** Two or more tracks, in import order. */
    members: readonly Track[];
    /** That of the first member, by which groups are listed. */
    importOrder: number;
    /** The other case setting has no group with exactly these members. */
    dependsOnCase: boolean;
    /** If it depends on case: the groups of the other setting that hold any of its members. */
    counterparts: readonly DupeGroup[];
    /** Respecting case puts none of its members in a group. */
    onlyIgnoringCase: boolean;
    /** The members have too few tags to compare, but are files with the same bytes. */
    identicalFiles: boolean;
}

export interface Grouping {
    groups: readonly DupeGroup[];
    /** Each group's members less one, added up. */
    extraCopies: number;
    hiddenByMarks: number;
}

export type LeftOutReason = 'noTitle' | 'noArtistOrAlbum' | 'noText' | 'noLength';

export interface ByCase<T> {
    ignoringCase: T;
    respectingCase: T;
}

/** What a search finds under both case settings. The case switch only chooses which one is current. */
export interface Matches extends ByCase<Grouping> {
    /** How many groups are the same under both settings. */
    commonCount: number;
    leftOut: Record<LeftOutReason, number>;
}

export interface Keeper {
    track: Track | null;
    /**
     * The rule that decided, or else:
     * - `tie`: no rule did, so the first import won;
     * - `default`: the others are damaged, lost, queued or kept too;
     * - `preference`: "Keep these instead" chose it;
     * - `rivals`: several hand-picked tracks met in this group, so it has no keeper;
     * - `allQueued`: every member waits in a cloud purge playlist, for a keeper outside this group.
     */
    chosenBy: FilterRule | 'hand' | 'preference' | 'tie' | 'default' | 'rivals' | 'allQueued' | 'nobody';
}
