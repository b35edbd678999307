import { useMemo, useState } from 'react';
import { IconButton } from '../components/controls/IconButton';
import { OptionRow } from '../components/controls/OptionRow';
import { PillButton } from '../components/controls/PillButton';
import { SwitchRow } from '../components/controls/SwitchRow';
import { RowGroup } from '../components/display/RowGroup';
import { SheetFrame } from '../components/overlays/SheetFrame';
import { ruleLabel } from '../content/searchWording';
import { groupsInView, idsAmong } from '../dedupe/views/groupView';
import { applyFilter } from '../store/actions/searching';
import { choose } from '../store/dialogs';
import { useGroupView } from '../store/groupView';
import { useSearchState } from '../store/session';
import { useSettings } from '../store/settings';
import { MAX_RULES, RULE_CHOICES } from '../types/search';
import { swapped } from '../utils/collections';
import { pluralize } from '../utils/wording';

/** How many picks and preferences the groups shown hold. */
const useChoiceCount = (): number => {
    const { search, matches } = useSearchState((state) => state);
    const view = useGroupView();
    return useMemo(() => {
        if (!search || !matches) return 0;
        const { covered } = groupsInView(matches, search.caseSensitive, view);
        return idsAmong(covered, search.picks.concat(search.preferredIds)).size;
    }, [search, matches, view]);
};

interface FilterSheetProps {
    onClose: () => void;
}

export const FilterSheet = ({ onClose }: FilterSheetProps) => {
    const [rules, setRules] = useState(useSettings((settings) => settings.filterRules));
    const [override, setOverride] = useState(false);
    const choiceCount = useChoiceCount();

    const chooseRule = async (index: number): Promise<void> => {
        // A second rule on one field could never break a tie.
        const offered = RULE_CHOICES.filter(({ field }) =>
            rules.every((rule, at) => at === index || rule.field !== field),
        );
        const chosen = await choose(
            'Choose a rule',
            offered.map((rule) => ({ ...rule, label: ruleLabel(rule) })),
        );
        if (!chosen) return;
        const rule = { position: index + 1, field: chosen.field, direction: chosen.direction };
        setRules([...rules.slice(0, index), rule, ...rules.slice(index + 1)]);
    };

    const apply = (): void => {
        applyFilter(rules, override);
        onClose();
    };

    return (
        <SheetFrame title="Filter" onClose={onClose}>
            <RowGroup heading="Choose each keeper by">
                {rules.map((rule, index) => {
                    const label = ruleLabel(rule);
                    return (
                        <OptionRow
                            key={index}
                            title={label}
                            detail={index === 0 ? 'Decides. Tap to change.' : 'Breaks ties'}
                            onPress={() => void chooseRule(index)}
                        >
                            {index > 0 && (
                                <IconButton
                                    icon="arrow-up"
                                    label={`Move ${label} up`}
                                    onPress={() => setRules(swapped(rules, index, index - 1))}
                                />
                            )}
                            {rules.length > 1 && (
                                <IconButton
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
                <SwitchRow
                    title="Override manual keepers"
                    detail={
                        choiceCount > 0
                            ? `Releases ${pluralize(choiceCount, 'choice')} in the groups shown`
                            : 'None in the groups shown'
                    }
                    value={override}
                    onChange={setOverride}
                />
            </RowGroup>
            <PillButton tone="main" label="Apply" onPress={apply} />
        </SheetFrame>
    );
};
