import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { GUTTER, useLook } from '../theme/look';
import type { Matches } from '../types/search';
import { counted, withCommas } from '../utils/wording';
import { CaseSwitch } from './CaseSwitch';
import { Glyph } from './Glyph';
import { RowGroup } from './RowGroup';
import { Tap } from './Tap';

interface CaseCardProps {
    matches: Matches;
    caseSensitive: boolean;
    /** How many groups depend on ignoring case. */
    dependentCount: number;
    onlyDependent: boolean;
    onOnlyDependent: (only: boolean) => void;
}

/** The switch, and the view of the groups that it affects. Its height holds across a switch, so the list stays put. */
export const CaseCard = ({ matches, caseSensitive, dependentCount, onlyDependent, onOnlyDependent }: CaseCardProps) => {
    const { colors } = useLook();
    const groups = counted(dependentCount, 'group');
    const all = withCommas(matches.ignoringCase.groups.length);
    return (
        <View style={styles.card}>
            <RowGroup>
                <CaseSwitch caseSensitive={caseSensitive} matches={matches} />
                {dependentCount > 0 && (
                    <Tap
                        role="checkbox"
                        aria-checked={onlyDependent}
                        disabled={caseSensitive}
                        onPress={() => onOnlyDependent(!onlyDependent)}
                        style={[styles.view, { borderColor: colors.hairline }]}
                    >
                        <Glyph name={onlyDependent ? 'checkbox' : 'square-outline'} />
                        <Text variant="labelMedium" style={styles.label}>
                            {onlyDependent
                                ? `Showing ${groups} where case differs. Purge and Export still cover all ${all}.`
                                : `Show only ${groups} where case differs`}
                        </Text>
                    </Tap>
                )}
            </RowGroup>
        </View>
    );
};

const styles = StyleSheet.create({
    card: { paddingHorizontal: GUTTER - 8, paddingBottom: 10 },
    view: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: 16,
        paddingVertical: 5,
        borderTopWidth: 1,
    },
    label: { flex: 1 },
});
