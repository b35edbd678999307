import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useMemo } from 'react';
import { EmptyNote } from '../components/EmptyNote';
import { IconAction } from '../components/IconAction';
import { NoteLines } from '../components/NoteLines';
import { OPTION_LIST, OptionRow } from '../components/OptionRow';
import { PageFrame } from '../components/PageFrame';
import { bylineOf, dayOf } from '../content/trackWording';
import { expiryOf } from '../services/purging/trashUpkeep';
import { deleteEntryForGood, restoreEntry } from '../store/actions/trash';
import { useShelf } from '../store/session';
import type { TrashEntry } from '../types/records';
import { baseName, counted, shownTitle } from '../utils/wording';

const RULE =
    'A file is deleted after 30 days, unless no other copy of its song can be found. Then it is held until you delete it.';

const standingOf = (entry: TrashEntry): string => {
    if (entry.state !== 'trashed') return 'Interrupted. Restore puts it right.';
    return expiryOf(entry) < Date.now() ? 'Held past 30 days' : `Kept until ${dayOf(expiryOf(entry))}`;
};

const renderEntry: ListRenderItem<TrashEntry> = ({ item }) => {
    const title = shownTitle(item.track);
    return (
        <OptionRow
            title={title}
            detail={[bylineOf(item.track), baseName(item.track.filePath ?? ''), standingOf(item)].join('\n')}
        >
            <IconAction icon="arrow-undo-outline" label={`Restore ${title}`} onPress={() => restoreEntry(item)} />
            <IconAction
                icon="trash-outline"
                label={`Delete ${title} for good`}
                disabled={item.state !== 'trashed'}
                onPress={() => deleteEntryForGood(item)}
            />
        </OptionRow>
    );
};

export const TrashPage = () => {
    const entries = useShelf((shelves) => shelves.trash);
    const newestFirst = useMemo(() => entries.slice().reverse(), [entries]);
    return (
        <PageFrame stacked title="Trash" subtitle={counted(entries.length, 'file')}>
            {entries.length === 0 ? (
                <EmptyNote icon="trash-outline" title="The trash is empty" />
            ) : (
                <FlashList
                    data={newestFirst}
                    renderItem={renderEntry}
                    contentContainerStyle={OPTION_LIST}
                    ListHeaderComponentStyle={{ marginLeft: -OPTION_LIST.paddingLeft }}
                    ListHeaderComponent={<NoteLines overList lines={[RULE]} />}
                />
            )}
        </PageFrame>
    );
};
