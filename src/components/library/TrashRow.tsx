import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Difference } from '../../content/differenceWording';
import { bylineOf, copyFactsOf, locationOf } from '../../content/trackWording';
import { standingOf } from '../../content/trashWording';
import { shownTitle } from '../../dedupe/trackKinds';
import { deleteEntriesForGood, restoreEntries } from '../../store/actions/trash';
import { useCatalog } from '../../store/session';
import { GUTTER } from '../../theme/theme';
import type { TrashEntry } from '../../types/records';
import { IconButton } from '../controls/IconButton';
import { Caption } from '../display/Caption';

export interface TrashRowProps {
    entry: TrashEntry;
    /** Null unless it is held. */
    difference: Difference | null;
}

export const TrashRow = ({ entry, difference }: TrashRowProps) => {
    const { track } = entry;
    const folders = useCatalog((state) => state.folders);
    const title = shownTitle(track);
    const facts = `${track.damaged ? 'Damaged • ' : ''}${copyFactsOf(track)}`;
    return (
        <View style={styles.row}>
            <View style={styles.texts}>
                <Text variant="titleMedium" numberOfLines={1}>
                    {title}
                </Text>
                <Caption warning={!!difference}>{standingOf(entry, difference)}</Caption>
                <Caption>{[bylineOf(track), locationOf(track, folders), facts].join('\n')}</Caption>
            </View>
            <IconButton icon="arrow-undo-outline" label={`Restore ${title}`} onPress={() => restoreEntries([entry])} />
            <IconButton
                icon="trash-outline"
                label={`Delete ${title} for good`}
                disabled={entry.state !== 'trashed'}
                onPress={() => deleteEntriesForGood([entry])}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 8, paddingVertical: 8 },
    texts: { flex: 1 },
});
