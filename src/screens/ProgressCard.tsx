import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { PillButton } from '../components/controls/PillButton';
import { Caption } from '../components/display/Caption';
import { RowGroup } from '../components/display/RowGroup';
import { CaseSwitch } from '../components/duplicates/CaseSwitch';
import { CardFrame } from '../components/overlays/CardFrame';
import type { Progress } from '../services/operations/job';
import { useOperations, useSearchState } from '../store/session';
import { formatBytes, formatCount } from '../utils/wording';

const countOf = ({ done, total, unit }: Progress): string => {
    if (unit === 'percent') return `${done}%`;
    const show = unit === 'bytes' ? formatBytes : formatCount;
    return total > 0 ? `${show(done)} / ${show(total)}` : ' ';
};

interface ProgressCardProps {
    onCancel: () => void;
}

export const ProgressCard = ({ onCancel }: ProgressCardProps) => {
    const progress = useOperations((state) => state.current);
    const caseSensitive = useSearchState((state) => state.runningCaseSensitive ?? state.search?.caseSensitive ?? false);
    if (!progress) return null;
    const cancelling = progress.state === 'cancelling';
    return (
        <CardFrame
            sticky
            title={cancelling ? 'Cancelling' : progress.label}
            onDismiss={onCancel}
            buttons={[<PillButton key="cancel" label="Cancel" disabled={cancelling} onPress={onCancel} />]}
        >
            <Caption large style={styles.count}>
                {countOf(progress)}
            </Caption>
            <View style={styles.bar}>
                <ProgressBar aria-label={progress.label} animatedValue={progress.done / (progress.total || 1)} />
            </View>
            {progress.kind === 'search' && (
                <RowGroup>
                    <CaseSwitch caseSensitive={caseSensitive} matches={null} />
                </RowGroup>
            )}
        </CardFrame>
    );
};

const styles = StyleSheet.create({
    count: { textAlign: 'center', fontVariant: ['tabular-nums'] },
    bar: { height: 4, borderRadius: 2, overflow: 'hidden' },
});
