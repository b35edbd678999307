import { useState } from 'react';
import { IconAction } from '../components/IconAction';
import { OptionRow } from '../components/OptionRow';
import { Pill } from '../components/Pill';
import { RowGroup } from '../components/RowGroup';
import { SheetFrame } from '../components/SheetFrame';
import { SwitchRow } from '../components/SwitchRow';
import { RULE_LABELS } from '../content/searchWording';
import { applyFilter } from '../store/actions/searching';
import { choose } from '../store/dialogs';
import { usePreferences } from '../store/preferences';
import type { PageProps } from '../types/routes';
import { MAX_RULES, RULE_FIELDS, type FilterRule } from '../types/search';
import { swapped } from '../utils/collections';

const ALL_RULES = RULE_FIELDS.flatMap((field) =>
    Object.entries(RULE_LABELS[field]).map(([direction, label]) => ({
        field,
        direction: direction as FilterRule['direction'],
        label,
    })),
);

export const FilterSheet = ({ navigation }: PageProps<'Filter'>) => {
    const [rules, setRules] = useState(usePreferences((settings) => settings.filterRules));
    const [override, setOverride] = useState(false);

    const chooseRule = async (index: number): Promise<void> => {
        // A second rule on one field could never break a tie.
        const offered = ALL_RULES.filter(({ field }) =>
            rules.every((rule, at) => at === index || rule.field !== field),
        );
        const chosen = await choose('Keep the', offered);
        if (!chosen) return;
        const rule = { position: index + 1, field: chosen.field, direction: chosen.direction };
        setRules([...rules.slice(0, index), rule, ...rules.slice(index + 1)]);
    };

    return (
        <SheetFrame title="Filter" onClose={navigation.goBack}>
            <RowGroup heading="Keep the">
                {rules.map(({ field, direction }, index) => {
                    const label = RULE_LABELS[field][direction];
                    return (
                        <OptionRow
                            key={index}
                            title={label}
                            detail={index === 0 ? 'Decides. Tap to change.' : 'Breaks ties'}
                            onPress={() => void chooseRule(index)}
                        >
                            {index > 0 && (
                                <IconAction
                                    icon="arrow-up"
                                    label={`Move ${label} up`}
                                    onPress={() => setRules(swapped(rules, index, index - 1))}
                                />
                            )}
                            {rules.length > 1 && (
                                <IconAction
                                    icon="close"
                                    label={`Remove ${label}`}
                                    onPress={() => setRules(rules.filter((_, at) => at !== index))}
                                />
                            )}
                        </OptionRow>
                    );
                })}
                {rules.length < MAX_RULES && (
                    <OptionRow
                        icon="add"
                        title="Add a tie-breaker"
                        detail="If all rules tie, the first import wins."
                        onPress={() => void chooseRule(rules.length)}
                    />
                )}
            </RowGroup>
            <RowGroup>
                <SwitchRow title="Override manual keepers" value={override} onChange={setOverride} />
            </RowGroup>
            <Pill tone="main" label="Apply" onPress={() => applyFilter(rules, override)} />
        </SheetFrame>
    );
};
