import AsyncStorage from '@react-native-async-storage/async-storage';
import { TOOLBAR_ACTIONS, type Settings } from '../../types/settings';
import { CRITERIA, DEFAULT_RULES, DEFAULT_SEARCH, MAX_RULES, RULE_CHOICES, type FilterRule } from '../../types/search';

const SETTINGS_KEY = 'settings';

export const DEFAULT_SETTINGS: Settings = {
    defaultCriteria: DEFAULT_SEARCH.criteria,
    toolbarOrder: TOOLBAR_ACTIONS,
    toolbarHidden: [],
    notificationsOn: true,
    filterRules: DEFAULT_RULES,
};

const listed = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);

const known = <T>(value: unknown, allowed: readonly T[]): T[] =>
    [...new Set(listed(value))].filter((item): item is T => allowed.includes(item as T));

const isRule = (value: unknown): value is FilterRule => {
    const { field, direction } = (value ?? {}) as Partial<FilterRule>;
    return RULE_CHOICES.some((choice) => choice.field === field && choice.direction === direction);
};

/** A failed read gives the defaults, and so does each part that is missing or unusable. */
export const readSettings = async (): Promise<Settings> => {
    try {
        const stored = JSON.parse((await AsyncStorage.getItem(SETTINGS_KEY)) ?? '{}') as Record<string, unknown>;
        const criteria = known(stored.defaultCriteria, CRITERIA);
        const rules = listed(stored.filterRules).filter(isRule).slice(0, MAX_RULES);
        return {
            defaultCriteria: criteria.length > 0 ? criteria : DEFAULT_SETTINGS.defaultCriteria,
            toolbarOrder: known([...listed(stored.toolbarOrder), ...TOOLBAR_ACTIONS], TOOLBAR_ACTIONS),
            toolbarHidden: known(stored.toolbarHidden, TOOLBAR_ACTIONS),
            notificationsOn: stored.notificationsOn !== false,
            filterRules: rules.length > 0 ? rules : DEFAULT_SETTINGS.filterRules,
        };
    } catch {
        return DEFAULT_SETTINGS;
    }
};

export const writeSettings = (settings: Settings): Promise<void> =>
    AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
