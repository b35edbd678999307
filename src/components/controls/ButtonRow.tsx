import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Buttons side by side, of equal width unless a label needs more. One that doesn't fit moves to the next line. */
export const ButtonRow = ({ children }: PropsWithChildren) => (
    <View style={styles.row}>
        {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, alignSelf: 'stretch', alignItems: 'center' },
    cell: { flexGrow: 1, maxWidth: '100%' },
});
