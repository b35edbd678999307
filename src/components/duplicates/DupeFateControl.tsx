import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { fateControl } from '../../content/fateWording';
import { waivableRisk, type Fate } from '../../dedupe/judging/fates';
import { shownTitle } from '../../dedupe/trackKinds';
import type { DupeRow } from '../../dedupe/views/dupeRows';
import { removeAnyway } from '../../store/actions/reviewing';
import { toggleKept } from '../../store/actions/searching';
import { useAppTheme } from '../../theme/theme';
import { Touchable } from '../controls/Touchable';

interface DupeFateControlProps {
    row: DupeRow;
    fate: Fate;
}

/** The button that turns a member's fate round, if anything can. It is drawn smaller than the area that takes the tap. */
export const DupeFateControl = ({ row: { group, track }, fate }: DupeFateControlProps) => {
    const { colors } = useAppTheme();
    const [label, risk] = [fateControl(fate), waivableRisk(fate)];
    if (!label) return null;
    return (
        <Touchable
            aria-label={`${label}: ${shownTitle(track)}`}
            onPress={() => (risk ? removeAnyway(group, track, risk) : toggleKept(group, track))}
            style={styles.control}
        >
            <Text
                variant="labelMedium"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={[styles.pill, { backgroundColor: colors.tint }]}
            >
                {label}
            </Text>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    control: { justifyContent: 'center', borderRadius: 16 },
    pill: { paddingHorizontal: 10, paddingVertical: 7, borderRadius: 15, overflow: 'hidden' },
});
