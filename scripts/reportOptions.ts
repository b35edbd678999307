import { parseArgs } from 'node:util';
import {
    CRITERIA,
    DEFAULT_RULES,
    DEFAULT_SEARCH,
    MAX_RULES,
    MAX_TOLERANCE_SEC,
    RULE_CHOICES,
    RULE_FIELDS,
} from '../src/types/search';
import type { FilterRule, RuleChoice, SearchOptions } from '../src/types/search';

export const USAGE =
    'Usage: npm run --silent report -- FILE... [--by title,artist,album,duration] [--case-sensitive] ' +
    '[--tolerance N] [--keep default|playCount:max,dateAdded:min] [--tracks | --details | --playlist]';

const OUTPUTS = ['tracks', 'details', 'playlist'] as const;

export interface ReportOptions {
    paths: string[];
    search: SearchOptions;
    rules: FilterRule[];
    output: (typeof OUTPUTS)[number] | 'text';
}

const oneOf = <T extends string>(option: string, allowed: readonly T[], word = ''): T => {
    const found = allowed.find((name) => name === word.trim());
    if (!found) throw new Error(`${option}: "${word}" is not one of ${allowed.join(', ')}.`);
    return found;
};

const parseRule = (word: string): readonly RuleChoice[] => {
    if (word.trim() === 'default') return DEFAULT_RULES;
    const [name, ...rest] = word.split(':');
    const field = oneOf('--keep', RULE_FIELDS, name);
    const directions = RULE_CHOICES.filter((choice) => choice.field === field).map(({ direction }) => direction);
    return [{ field, direction: oneOf('--keep', directions, rest.join(':')) }];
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
            details: { type: 'boolean', default: false },
            playlist: { type: 'boolean', default: false },
        },
    });
    if (positionals.length === 0) throw new Error('Name at least one library export, audio file or folder.');
    if (!/^\d+$/.test(values.tolerance) || Number(values.tolerance) > MAX_TOLERANCE_SEC) {
        throw new Error(`--tolerance takes whole seconds from 0 to ${MAX_TOLERANCE_SEC}.`);
    }
    const outputs = OUTPUTS.filter((name) => values[name]);
    if (outputs.length > 1) throw new Error('Give only one of --tracks, --details and --playlist.');
    const rules = (values.keep?.split(',') ?? [])
        .flatMap(parseRule)
        .map((rule, index) => ({ ...rule, position: index + 1 }));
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
        output: outputs.at(0) ?? 'text',
    };
};
