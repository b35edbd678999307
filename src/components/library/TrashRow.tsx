import { View } from 'react-native';
import { bylineOf, copyFactsOf, dayOf, locationOf } from '../../content/trackWording';
import { HOLD_WORDING } from '../../content/trashWording';
import { shownTitle } from '../../dedupe/trackKinds';
import { expiryOf } from '../../dedupe/purging/trashedCopies';
import { deleteEntriesForGood, restoreEntries } from '../../store/actions/trash';
import { useCatalog } from '../../store/session';
import type { TrashEntry } from '../../types/records';
import { IconButton } from '../controls/IconButton';
import { OPTION_LIST, OptionRow } from '../controls/OptionRow';

const standingOf = (entry: TrashEntry): string => {
    if (entry.state !== 'trashed') return 'Interrupted. Restore puts it right.';
    return entry.heldFor ? `Held: ${HOLD_WORDING[entry.heldFor]}` : `Kept at least until ${dayOf(expiryOf(entry))}`;
};

interface TrashRowProps {
    entry: TrashEntry;
}

export const TrashRow = ({ entry }: TrashRowProps) => {
    const { track } = entry;
    const folders = useCatalog((state) => state.folders);
    const title = shownTitle(track);
    const facts = `${track.damaged ? 'Damaged • ' : ''}${copyFactsOf(track)}`;
    return (
        <View style={OPTION_LIST}>
            <OptionRow
                title={title}
                detail={[bylineOf(track), locationOf(track, folders), facts, standingOf(entry)].join('\n')}
            >
                <IconButton
                    icon="arrow-undo-outline"
                    label={`Restore ${title}`}
                    onPress={() => restoreEntries([entry])}
                />
                <IconButton
                    icon="trash-outline"
                    label={`Delete ${title} for good`}
                    disabled={entry.state !== 'trashed'}
                    onPress={() => deleteEntriesForGood([entry])}
                />
            </OptionRow>
        </View>
    );
};
