import { useState } from 'react';
import { CriteriaRows } from '../components/controls/CriteriaRows';
import { IconButton } from '../components/controls/IconButton';
import { OptionRow } from '../components/controls/OptionRow';
import { PillButton } from '../components/controls/PillButton';
import { SwitchRow } from '../components/controls/SwitchRow';
import { FieldError } from '../components/display/FieldError';
import { PageFrame } from '../components/display/PageFrame';
import { RowGroup } from '../components/display/RowGroup';
import { NO_CRITERIA } from '../content/searchWording';
import { runSearch } from '../store/actions/searching';
import { useSettings } from '../store/settings';
import type { PageProps } from '../types/routes';
import { DEFAULT_SEARCH, MAX_TOLERANCE_SEC, type SearchOptions } from '../types/search';
import { pluralize } from '../utils/wording';

export const GetDuplicatesPage = ({ route }: PageProps<'GetDuplicates'>) => {
    const defaultCriteria = useSettings((settings) => settings.defaultCriteria);
    const [options, setOptions] = useState<SearchOptions>(
        route.params?.options ?? { ...DEFAULT_SEARCH, criteria: defaultCriteria },
    );
    const change = (fields: Partial<SearchOptions>) => setOptions({ ...options, ...fields });
    const { criteria, toleranceSec } = options;
    const timed = criteria.includes('duration');

    return (
        <PageFrame
            stacked
            scrolls
            title="Get Duplicates"
            footer={
                <PillButton
                    tone="main"
                    label="Run"
                    disabled={criteria.length === 0}
                    onPress={() => runSearch(options)}
                />
            }
        >
            <RowGroup heading="Match on">
                <CriteriaRows criteria={criteria} onChange={(chosen) => change({ criteria: chosen })} />
            </RowGroup>
            {criteria.length === 0 && <FieldError>{NO_CRITERIA}</FieldError>}
            <RowGroup heading="How closely">
                <SwitchRow
                    title="Case-sensitive"
                    detail={`"Song" and "song" ${options.caseSensitive ? 'differ' : 'match'}. You can switch this during the search too.`}
                    value={options.caseSensitive}
                    onChange={(caseSensitive) => change({ caseSensitive })}
                />
                <OptionRow
                    title="Fuzzy time"
                    detail={timed ? `Within ${pluralize(toleranceSec, 'second')}` : 'Not used without Duration'}
                >
                    <IconButton
                        icon="remove"
                        repeatable
                        label="Less tolerance"
                        disabled={!timed || toleranceSec === 0}
                        onPress={() => change({ toleranceSec: toleranceSec - 1 })}
                    />
                    <IconButton
                        icon="add"
                        repeatable
                        label="More tolerance"
                        disabled={!timed || toleranceSec === MAX_TOLERANCE_SEC}
                        onPress={() => change({ toleranceSec: toleranceSec + 1 })}
                    />
                </OptionRow>
                <SwitchRow
                    title="Skip intentional duplicates"
                    value={options.skipIntentional}
                    onChange={(skipIntentional) => change({ skipIntentional })}
                />
            </RowGroup>
        </PageFrame>
    );
};
