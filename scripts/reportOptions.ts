import { parseArgs } from 'node:util';
import { CRITERIA, DEFAULT_SEARCH, MAX_RULES, MAX_TOLERANCE_SEC, RULE_FIELDS } from '../src/types/search';
import type { FilterRule, SearchOptions } from '../src/types/search';

export const USAGE =
    'Usage: npm run --silent report -- FILE... [--by title,artist,album,duration] [--case-sensitive] ' +
    '[--tolerance N] [--keep playCount:max,dateAdded:min] [--tracks]';

export interface ReportOptions {
    paths: string[];
    search: SearchOptions;
    rules: FilterRule[];
    listTracks: boolean;
}

const oneOf = <T extends string>(option: string, allowed: readonly T[], word = ''): T => {
    const found = allowed.find((name) => name === word.trim());
    if (!found) throw new Error(`${option}: "${word}" is not one of ${allowed.join(', ')}.`);
    return found;
};

export const parseReportOptions = (args: string[]): ReportOptions => {
    const { values, positionals } = parseArgs({
        args,
        allowPositionals: true,
        options: {
            by: { type: 'string' },
            'case-sensitive': { type: 'boolean', default: DEFAULT_SEARCH.caseSensitive },
            tolerance: { type: 'string', default: String(DEFAULT_SEARCH.toleranceSec) },
            keep: { type: 'string' },
            tracks: { type: 'boolean', default: false },
        },
    });
    if (positionals.length === 0) throw new Error('Name at least one library export, audio file or folder.');
    if (!/^\d+$/.test(values.tolerance) || Number(values.tolerance) > MAX_TOLERANCE_SEC) {
        throw new Error(`--tolerance takes whole seconds from 0 to ${MAX_TOLERANCE_SEC}.`);
    }
    const rules = (values.keep?.split(',') ?? []).map((rule, index): FilterRule => {
        const [field, ...direction] = rule.split(':');
        return {
            position: index + 1,
            field: oneOf('--keep', RULE_FIELDS, field),
            direction: oneOf('--keep', ['max', 'min'], direction.join(':')),
        };
    });
    if (rules.length > MAX_RULES) throw new Error(`--keep takes at most ${MAX_RULES} rules.`);
    return {
        paths: positionals,
        search: {
            ...DEFAULT_SEARCH,
            criteria: values.by?.split(',').map((word) => oneOf('--by', CRITERIA, word)) ?? DEFAULT_SEARCH.criteria,
            caseSensitive: values['case-sensitive'],
            toleranceSec: Number(values.tolerance),
        },
        rules,
        listTracks: values.tracks,
    };
};
