import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Buttons of equal width, side by side. */
export const ButtonRow = ({ children }: PropsWithChildren) => (
    <View style={styles.row}>
        {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 10, alignSelf: 'stretch', alignItems: 'center' },
    cell: { flex: 1 },
});
