import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';
import { CARD_RADIUS, useAppTheme } from '../../theme/theme';

interface RowGroupProps {
    heading?: string;
    children: ReactNode;
}

/** A card of rows under a small heading. */
export const RowGroup = ({ heading, children }: RowGroupProps) => {
    const { colors, fonts } = useAppTheme();
    return (
        <View style={styles.group}>
            {heading && (
                <List.Subheader role="heading" numberOfLines={0} style={[fonts.titleSmall, styles.heading]}>
                    {heading}
                </List.Subheader>
            )}
            <View style={[styles.card, { backgroundColor: colors.card, borderColor: colors.hairline }]}>
                {children}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    group: { alignSelf: 'stretch' },
    heading: { paddingHorizontal: 4, paddingTop: 0, paddingBottom: 8 },
    card: { borderRadius: CARD_RADIUS, borderWidth: 1, overflow: 'hidden', paddingVertical: 2 },
});
