import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useMemo } from 'react';
import { EmptyState } from '../components/display/EmptyState';
import { NoteLines } from '../components/display/NoteLines';
import { PageFrame } from '../components/display/PageFrame';
import { PillButton } from '../components/controls/PillButton';
import { PurgeHeading } from '../components/library/PurgeHeading';
import { TrashRow } from '../components/library/TrashRow';
import { sizeOfEntries } from '../content/trackWording';
import { deleteEntriesForGood } from '../store/actions/trash';
import { useCatalog } from '../store/session';
import type { TrashEntry } from '../types/records';
import { appendTo } from '../utils/collections';

const RULE =
    'The space comes back when you empty the trash, or after 30 days. A file that may be the last copy of its song is held until you delete it.';

/** An entry, or the heading over the entries of one purge. */
type Row = TrashEntry | TrashEntry[];

const rowsOf = (entries: readonly TrashEntry[]): Row[] => {
    const purges = new Map<string, TrashEntry[]>();
    for (const entry of entries) appendTo(purges, entry.purgeId, entry);
    return [...purges.values()].reverse().flatMap((purge): Row[] => [purge, ...purge]);
};

const renderRow: ListRenderItem<Row> = ({ item }) =>
    Array.isArray(item) ? <PurgeHeading entries={item} /> : <TrashRow entry={item} />;
const keyOf = (row: Row) => (Array.isArray(row) ? `${row[0].purgeId}/purge` : row.id);
const typeOf = (row: Row) => (Array.isArray(row) ? 'heading' : 'entry');

export const TrashPage = () => {
    const entries = useCatalog((state) => state.trash);
    const rows = useMemo(() => rowsOf(entries), [entries]);
    return (
        <PageFrame
            stacked
            title="Trash"
            subtitle={sizeOfEntries(entries)}
            footer={
                entries.length > 0 && (
                    <PillButton tone="destructive" label="Empty trash" onPress={() => deleteEntriesForGood(entries)} />
                )
            }
        >
            {entries.length === 0 ? (
                <EmptyState icon="trash-outline" title="The trash is empty" />
            ) : (
                <FlashList
                    data={rows}
                    renderItem={renderRow}
                    keyExtractor={keyOf}
                    getItemType={typeOf}
                    ListHeaderComponent={<NoteLines overList lines={[RULE]} />}
                />
            )}
        </PageFrame>
    );
};
