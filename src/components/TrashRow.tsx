import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { bylineOf, copyFactsOf, dayOf, locationOf, momentOf } from '../content/trackWording';
import { shownTitle } from '../dedupe/trackKinds';
import { expiryOf } from '../services/trash/emptyTrash';
import { deleteEntriesForGood, restoreEntries } from '../store/actions/trash';
import { useShelf } from '../store/session';
import { GUTTER, useLook } from '../theme/look';
import type { TrashEntry } from '../types/records';
import { counted, fileSize } from '../utils/wording';
import { Caption } from './Caption';
import { IconAction } from './IconAction';
import { OPTION_LIST, OptionRow } from './OptionRow';
import { Pill } from './Pill';

export const sizeOfEntries = (entries: readonly TrashEntry[]): string =>
    `${counted(entries.length, 'file')}, ${fileSize(entries.reduce((sum, { track }) => sum + (track.sizeBytes ?? 0), 0))}`;

const standingOf = (entry: TrashEntry): string => {
    if (entry.state !== 'trashed') return 'Interrupted. Restore puts it right.';
    return expiryOf(entry) < Date.now() ? 'Held: it may be the last copy' : `Kept until ${dayOf(expiryOf(entry))}`;
};

export const PurgeHeading = ({ entries }: { entries: readonly TrashEntry[] }) => {
    const { colors } = useLook();
    return (
        <View style={[styles.heading, { backgroundColor: colors.card, borderColor: colors.hairline }]}>
            <View style={styles.texts}>
                <Text variant="titleSmall">{momentOf(entries[0].trashedAt)}</Text>
                <Caption>{sizeOfEntries(entries)}</Caption>
            </View>
            <Pill label="Restore all" onPress={() => restoreEntries(entries)} />
        </View>
    );
};

export const TrashRow = ({ entry }: { entry: TrashEntry }) => {
    const { track } = entry;
    const folders = useShelf((shelves) => shelves.folders);
    const title = shownTitle(track);
    const facts = `${track.damaged ? 'Damaged • ' : ''}${copyFactsOf(track)}`;
    return (
        <View style={OPTION_LIST}>
            <OptionRow
                title={title}
                detail={[bylineOf(track), locationOf(track, folders), facts, standingOf(entry)].join('\n')}
            >
                <IconAction
                    icon="arrow-undo-outline"
                    label={`Restore ${title}`}
                    onPress={() => restoreEntries([entry])}
                />
                <IconAction
                    icon="trash-outline"
                    label={`Delete ${title} for good`}
                    disabled={entry.state !== 'trashed'}
                    onPress={() => deleteEntriesForGood([entry])}
                />
            </OptionRow>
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
