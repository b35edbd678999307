import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useMemo } from 'react';
import { PillButton } from '../components/controls/PillButton';
import { EmptyState } from '../components/display/EmptyState';
import { NoteLines } from '../components/display/NoteLines';
import { PageFrame } from '../components/display/PageFrame';
import { PurgeHeading } from '../components/library/PurgeHeading';
import { TrashRow, type TrashRowProps } from '../components/library/TrashRow';
import { sizeOfDoubt } from '../content/differenceWording';
import { sizeOfEntries } from '../content/trackWording';
import { differenceOf, type TrackLookup } from '../content/trashWording';
import { useTrackLookup } from '../hooks/useTracks';
import { deleteEntriesForGood } from '../store/actions/trash';
import { useCatalog } from '../store/session';
import type { TrashEntry } from '../types/records';
import { appendTo } from '../utils/collections';

const RULE =
    'The space comes back when you empty the trash, or after 30 days. A file that may be the last copy of its song is held until you delete it.';

/** An entry, or the heading over the entries of one purge. */
type Row = TrashRowProps | TrashEntry[];

/** The largest doubts come first, within each purge and among them, and otherwise the latest purge. */
const rowsOf = (entries: readonly TrashEntry[], trackWith: TrackLookup): Row[] => {
    const purges = new Map<string, (TrashRowProps & { doubt: number })[]>();
    for (const entry of entries) {
        const difference = differenceOf(entry, trackWith);
        appendTo(purges, entry.purgeId, { entry, difference, doubt: sizeOfDoubt(difference) });
    }
    return [...purges.values()]
        .reverse()
        .map((rows) => ({ heading: rows.map(({ entry }) => entry), rows: rows.sort((a, b) => b.doubt - a.doubt) }))
        .sort((a, b) => b.rows[0].doubt - a.rows[0].doubt)
        .flatMap(({ heading, rows }): Row[] => [heading, ...rows]);
};

const renderRow: ListRenderItem<Row> = ({ item }) =>
    Array.isArray(item) ? <PurgeHeading entries={item} /> : <TrashRow {...item} />;
const keyOf = (row: Row) => (Array.isArray(row) ? `${row[0].purgeId}/purge` : row.entry.id);
const typeOf = (row: Row) => (Array.isArray(row) ? 'heading' : 'entry');

export const TrashPage = () => {
    const entries = useCatalog((state) => state.trash);
    const trackWith = useTrackLookup();
    const rows = useMemo(() => rowsOf(entries, trackWith), [entries, trackWith]);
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
