import type { Topic } from './reasons';
import type { TrackOrder } from './track';

/** Every group, those that depend on case, or the others. */
export const CASE_SCOPES = ['all', 'dependent', 'independent'] as const;
export type CaseScope = (typeof CASE_SCOPES)[number];

/** The groups behind one line of the confirm. It names tracks, so a group stays in view while the user works on it. */
export interface TopicScope {
    topic: Topic;
    trackIds: ReadonlySet<string>;
    /** The setting under which they were counted. */
    caseSensitive: boolean;
    /** What was shown when the line was opened. Closing it returns there. */
    within: Narrowing;
}

/** Which groups Duplicates shows, and so which ones Purge, Export and Filter's override cover. */
export interface Narrowing {
    scope: CaseScope | TopicScope;
    text: string;
    /** If a purge of these groups with trash on is unfinished: its case setting. Only its confirm starts with trash on. */
    trashingUnder: boolean | null;
}

export interface GroupView extends Narrowing {
    /** Of the members within each group. */
    order: TrackOrder;
}

/** What the current search shows. It is a record of its own, so that a keystroke doesn't write the search's choices again. */
export interface StoredView extends Narrowing {
    id: 'current';
    searchId: string;
}
