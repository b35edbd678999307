import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { CARD_RADIUS, useLook } from '../theme/look';

interface RowGroupProps {
    heading?: string;
    children: ReactNode;
}

/** A card of rows under a small heading. */
export const RowGroup = ({ heading, children }: RowGroupProps) => {
    const { colors } = useLook();
    return (
        <View style={styles.group}>
            {heading && (
                <Text variant="titleSmall" role="heading" style={[styles.heading, { color: colors.quietText }]}>
                    {heading}
                </Text>
            )}
            <View style={[styles.card, { backgroundColor: colors.card, borderColor: colors.hairline }]}>
                {children}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    group: { alignSelf: 'stretch' },
    heading: { marginBottom: 8, marginLeft: 4 },
    card: { borderRadius: CARD_RADIUS, borderWidth: 1, overflow: 'hidden', paddingVertical: 2 },
});
