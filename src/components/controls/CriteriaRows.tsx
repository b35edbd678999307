import { CRITERION_LABELS } from '../../content/searchWording';
import { CRITERIA, type Criterion } from '../../types/search';
import { SwitchRow } from './SwitchRow';

interface CriteriaRowsProps {
    criteria: readonly Criterion[];
    onChange: (criteria: Criterion[]) => void;
}

export const CriteriaRows = ({ criteria, onChange }: CriteriaRowsProps) =>
    CRITERIA.map((criterion) => (
        <SwitchRow
            key={criterion}
            title={CRITERION_LABELS[criterion]}
            value={criteria.includes(criterion)}
            onChange={(on) =>
                onChange(CRITERIA.filter((other) => (other === criterion ? on : criteria.includes(other))))
            }
        />
    ));
