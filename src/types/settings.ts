import type { Criterion, FilterRule } from './search';
import type { TrackOrder } from './track';

export const TOOLBAR_ACTIONS = ['get', 'filter', 'purge', 'export', 'markIntentional'] as const;
export type ToolbarAction = (typeof TOOLBAR_ACTIONS)[number];

export interface Settings {
    defaultCriteria: readonly Criterion[];
    toolbarOrder: readonly ToolbarAction[];
    toolbarHidden: readonly ToolbarAction[];
    notificationsOn: boolean;
    filterRules: readonly FilterRule[];
    libraryOrder: TrackOrder;
}
