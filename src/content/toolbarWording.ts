import type { IconName } from '../types/icons';
import type { ToolbarAction } from '../types/settings';

export const TOOLBAR_ITEMS: Record<ToolbarAction, { label: string; icon: IconName }> = {
    get: { label: 'Get', icon: 'search-outline' },
    filter: { label: 'Filter', icon: 'funnel-outline' },
    purge: { label: 'Purge', icon: 'trash-outline' },
    export: { label: 'Export', icon: 'share-outline' },
    markIntentional: { label: 'Mark intentional', icon: 'shield-checkmark-outline' },
};

export const SORT_WITHIN_GROUPS = { icon: 'swap-vertical', label: 'Sort within groups' } as const;

export const DETAILED_LIST = {
    icon: 'document-text-outline',
    label: 'Export a detailed list',
    detail: "A spreadsheet (CSV) of the groups shown, with each copy's facts, and why it goes or stays",
} as const;
