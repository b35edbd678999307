import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Caption } from './Caption';
import { RowGroup } from './RowGroup';

interface FactRowsProps {
    heading?: string;
    facts: [label: string, value: string][];
}

export const FactRows = ({ heading, facts }: FactRowsProps) => (
    <RowGroup heading={heading}>
        <View style={styles.rows}>
            {facts.map(([label, value]) => (
                <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.row}>
                    <Caption large style={styles.label}>
                        {label}
                    </Caption>
                    <Text variant="bodyMedium" selectable style={styles.value}>
                        {value}
                    </Text>
                </View>
            ))}
        </View>
    </RowGroup>
);

const styles = StyleSheet.create({
    rows: { paddingHorizontal: 16, paddingVertical: 10, gap: 8 },
    row: { flexDirection: 'row', gap: 14 },
    label: { maxWidth: '80%' },
    value: { flex: 1, minWidth: 0, textAlign: 'right' },
});
