import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DupeRow } from '../dedupe/dupeRows';
import { keeperFinder } from '../dedupe/keepers';
import { useCursor } from '../hooks/useCursor';
import { useHeldPlace } from '../hooks/useHeldPlace';
import { openTrackInfo } from '../store/actions/tracks';
import type { DupeGroup, Search } from '../types/search';
import { DupeGroupHeading } from './DupeGroupHeading';
import { DupeMemberRow } from './DupeMemberRow';

interface DupeListProps {
    rows: readonly DupeRow[];
    search: Search;
    header: ReactElement;
    /** Shown in place of an empty list. */
    empty: ReactNode;
    /** Given the group that holds the selection. */
    renderToolbar: (chosen: DupeGroup | undefined) => ReactNode;
}

const memberOf = (row: DupeRow) => (row.isHeader ? null : row.track);
const kindOf = (row: DupeRow) => (row.isHeader ? 'heading' : 'member');
const OWN_PLACE_KEEPING = { disabled: true };

export const DupeList = ({ rows, search, header, empty, renderToolbar }: DupeListProps) => {
    const list = useRef<FlashListRef<DupeRow>>(null);
    const { picks, rules, criteria } = search;
    const keeperOf = useMemo(() => keeperFinder({ picks, rules }), [picks, rules]);

    const open = useCallback(
        (row: DupeRow) => {
            const members = rows.filter(({ isHeader }) => !isHeader);
            openTrackInfo(
                members.map(({ track }) => track),
                members.indexOf(row),
            );
        },
        [rows],
    );
    const { cursor, select } = useCursor(list, rows, memberOf, (index) => open(rows[index]));
    const chooseGroup = useCallback((index: number) => select(index + 1, rows[index + 1].track), [rows, select]);
    const chosen = cursor < 0 ? undefined : rows[cursor].group;
    const onScroll = useHeldPlace(list, rows);

    const renderItem: ListRenderItem<DupeRow> = ({ item, index }) => {
        const { track: keeper, chosenBy } = keeperOf(item.group);
        return item.isHeader ? (
            <DupeGroupHeading
                group={item.group}
                criteria={criteria}
                position={index}
                chosenBy={chosenBy}
                chosen={item.group === chosen}
                onChoose={chooseGroup}
            />
        ) : (
            <DupeMemberRow
                row={item}
                criteria={criteria}
                isKeeper={item.track === keeper}
                highlighted={index === cursor}
                onOpen={open}
            />
        );
    };

    return (
        <>
            <View style={styles.list}>
                {rows.length === 0 ? (
                    empty
                ) : (
                    <FlashList
                        ref={list}
                        testID="groups"
                        data={rows}
                        renderItem={renderItem}
                        getItemType={kindOf}
                        onScroll={onScroll}
                        maintainVisibleContentPosition={OWN_PLACE_KEEPING}
                        ListHeaderComponent={header}
                    />
                )}
            </View>
            {renderToolbar(chosen)}
        </>
    );
};

const styles = StyleSheet.create({
    list: { flex: 1 },
});
