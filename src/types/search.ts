import type { Track } from './track';

export const TEXT_FIELDS = ['title', 'artist', 'album'] as const;
export const CRITERIA = [...TEXT_FIELDS, 'duration'] as const;
export const RULE_FIELDS = ['playCount', 'dateAdded', 'bitRateKbps', 'durationMs', 'sizeBytes'] as const;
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
    criteria: CRITERIA,
    caseSensitive: false,
    toleranceSec: 2,
    skipIntentional: true,
};

export interface FilterRule {
    position: number;
    field: (typeof RULE_FIELDS)[number];
    direction: 'max' | 'min';
}

export interface Search extends SearchOptions {
    id: string;
    ranAt: string;
    groupCount: number;
    /** Ids of the tracks starred by hand. */
    picks: readonly string[];
    /** Empty until Filter is applied. */
    rules: readonly FilterRule[];
    /** The intentional sets that the user chose not to skip. A set made later still protects its tracks. */
    waivedSetIds: readonly string[];
}

export interface DupeGroup {
    /** Two or more tracks, in import order. */
    members: readonly Track[];
    /** The members spell a chosen field in more than one case, so only ignoring case brings them together. */
    dependsOnCase: boolean;
}

export interface Grouping {
    groups: readonly DupeGroup[];
    hiddenByMarks: number;
}

export type LeftOutReason = 'noTitle' | 'noArtistOrAlbum' | 'noText' | 'noLength';

export interface ByCase<T> {
    ignoringCase: T;
    respectingCase: T;
}

/** What a search finds under both case settings. The case switch only chooses which one is current. */
export interface Matches extends ByCase<Grouping> {
    leftOut: Record<LeftOutReason, number>;
}

export interface Keeper {
    track: Track | null;
    /** `rivals`: several hand-picked tracks met in this group, so it has no keeper. */
    chosenBy: 'hand' | 'rule' | 'rivals' | 'nobody';
}
