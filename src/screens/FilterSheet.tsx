import { useMemo, useState } from 'react';
import { IconButton } from '../components/controls/IconButton';
import { OptionRow } from '../components/controls/OptionRow';
import { PillButton } from '../components/controls/PillButton';
import { RowGroup } from '../components/display/RowGroup';
import { SheetFrame } from '../components/overlays/SheetFrame';
import { SwitchRow } from '../components/controls/SwitchRow';
import { ruleLabel } from '../content/searchWording';
import { textFieldsOf } from '../dedupe/matching/candidates';
import { differsInCase } from '../dedupe/matching/caseEffects';
import { groupsInView, picksAmong } from '../dedupe/views/groupView';
import { applyFilter } from '../store/actions/searching';
import { choose } from '../store/dialogs';
import { useGroupView } from '../store/groupView';
import { useSearchState } from '../store/session';
import { useSettings } from '../store/settings';
import { MAX_RULES, RULE_CHOICES, type FilterRule } from '../types/search';
import { swapped } from '../utils/collections';
import { pluralize } from '../utils/wording';

const BY_CAPITALISATION: FilterRule = { position: 1, field: 'capitalisation', direction: 'max' };

/** What the sheet says of the groups shown. */
const useShownGroups = () => {
    const { search, matches } = useSearchState((state) => state);
    const view = useGroupView();
    return useMemo(() => {
        if (!search || !matches) return { pickCount: 0, haveCaseDifferences: false };
        const { covered } = groupsInView(matches, search.caseSensitive, view);
        const fields = textFieldsOf(search.criteria);
        return {
            pickCount: picksAmong(covered, search.picks).size,
            haveCaseDifferences: !search.caseSensitive && covered.some((group) => differsInCase(group, fields)),
        };
    }, [search, matches, view]);
};

interface FilterSheetProps {
    onClose: () => void;
}

export const FilterSheet = ({ onClose }: FilterSheetProps) => {
    const [rules, setRules] = useState(useSettings((settings) => settings.filterRules));
    const [override, setOverride] = useState(false);
    const { pickCount, haveCaseDifferences } = useShownGroups();
    const capitalisationFirst = [BY_CAPITALISATION, ...rules.filter(({ field }) => field !== 'capitalisation')];
    const displaced = capitalisationFirst.at(MAX_RULES);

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
                {haveCaseDifferences && rules[0].field !== 'capitalisation' && (
                    <OptionRow
                        icon="text"
                        title="Put Best capitalisation first"
                        detail={`Copies shown differ in case.${displaced ? ` ${ruleLabel(displaced)} makes way.` : ''}`}
                        onPress={() => setRules(capitalisationFirst.slice(0, MAX_RULES))}
                    />
                )}
                <SwitchRow
                    title="Override manual keepers"
                    detail={
                        pickCount > 0
                            ? `Releases ${pluralize(pickCount, 'pick')} in the groups shown`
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
