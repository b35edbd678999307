import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { SORT_LABELS } from '../../content/trackWording';
import { IMPORT_ORDER } from '../../dedupe/views/trackOrder';
import { CRITERIA, DEFAULT_RULES, DEFAULT_SEARCH, MAX_RULES, RULE_CHOICES } from '../../types/search';
import { TOOLBAR_ACTIONS, type Settings } from '../../types/settings';
import type { SortField } from '../../types/track';

const SETTINGS_KEY = 'settings';

/** The items of a list that fit `item`, each once. */
const usableItems = <T>(item: v.GenericSchema<T>) =>
    v.pipe(
        v.array(v.unknown()),
        v.transform((items): readonly T[] => [...new Set(items)].filter((one) => v.is(item, one))),
    );

const RULE = v.union(
    RULE_CHOICES.map(({ field, direction }) =>
        v.object({ position: v.number(), field: v.literal(field), direction: v.literal(direction) }),
    ),
);

const ACTIONS = usableItems(v.picklist(TOOLBAR_ACTIONS));

const SETTINGS: v.GenericSchema<unknown, Settings> = v.object({
    defaultCriteria: v.fallback(v.pipe(usableItems(v.picklist(CRITERIA)), v.nonEmpty()), DEFAULT_SEARCH.criteria),
    toolbarOrder: v.fallback(
        v.pipe(
            ACTIONS,
            v.transform((order): Settings['toolbarOrder'] => [...new Set([...order, ...TOOLBAR_ACTIONS])]),
        ),
        TOOLBAR_ACTIONS,
    ),
    toolbarHidden: v.fallback(ACTIONS, []),
    notificationsOn: v.fallback(v.boolean(), true),
    filterRules: v.fallback(
        v.pipe(
            usableItems(RULE),
            v.nonEmpty(),
            v.transform((rules): Settings['filterRules'] => rules.slice(0, MAX_RULES)),
        ),
        DEFAULT_RULES,
    ),
    libraryOrder: v.fallback(
        v.object({ field: v.picklist(Object.keys(SORT_LABELS) as SortField[]), descending: v.boolean() }),
        IMPORT_ORDER,
    ),
});

export const DEFAULT_SETTINGS = v.parse(SETTINGS, {});

/** A failed read gives the defaults, and so does each part that is missing or unusable. */
export const readSettings = async (): Promise<Settings> => {
    try {
        return v.parse(SETTINGS, JSON.parse((await AsyncStorage.getItem(SETTINGS_KEY)) ?? '{}'));
    } catch {
        return DEFAULT_SETTINGS;
    }
};

export const writeSettings = (settings: Settings): Promise<void> =>
    AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
