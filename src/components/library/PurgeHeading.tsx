import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { momentOf, sizeOfEntries } from '../../content/trackWording';
import { restoreEntries } from '../../store/actions/trash';
import { GUTTER, useAppTheme } from '../../theme/theme';
import type { TrashEntry } from '../../types/records';
import { PillButton } from '../controls/PillButton';
import { Caption } from '../display/Caption';

interface PurgeHeadingProps {
    entries: readonly TrashEntry[];
}

/** Heads the trash entries of one purge. */
export const PurgeHeading = ({ entries }: PurgeHeadingProps) => {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.heading, { backgroundColor: colors.card, borderColor: colors.hairline }]}>
            <View style={styles.texts}>
                <Text variant="titleSmall">{momentOf(entries[0].trashedAt)}</Text>
                <Caption>{sizeOfEntries(entries)}</Caption>
            </View>
            <PillButton label="Restore all" onPress={() => restoreEntries(entries)} />
        </View>
    );
};

const styles = StyleSheet.create({
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: GUTTER,
        paddingVertical: 6,
        borderTopWidth: 1,
    },
    texts: { flex: 1 },
});
