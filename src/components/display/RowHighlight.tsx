import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../theme/theme';

interface RowHighlightProps {
    /** The row is the one that keyboard shortcuts act on. */
    highlighted: boolean;
    checked?: boolean;
    children: ReactNode;
}

/** The frame of a track's row. */
export const RowHighlight = ({ highlighted, checked, children }: RowHighlightProps) => {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.row, (highlighted || checked) && { backgroundColor: colors.tint }]}>
            {highlighted && <View testID="cursor" style={[styles.cursor, { backgroundColor: colors.primary }]} />}
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    cursor: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 4 },
});
