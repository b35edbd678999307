import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Judge } from '../../dedupe/judging/verdicts';
import type { DupeRow } from '../../dedupe/views/dupeRows';
import { isLeftOut, placesIn } from '../../dedupe/views/groupView';
import { useCursor } from '../../hooks/useCursor';
import { useScrollAnchor } from '../../hooks/useScrollAnchor';
import { openTrackInfo } from '../../store/actions/tracks';
import type { GroupView } from '../../types/groupView';
import type { DupeGroup, Search } from '../../types/search';
import { DupeGroupHeading } from './DupeGroupHeading';
import { DupeMemberRow } from './DupeMemberRow';

interface DupeListProps {
    rows: DupeRow[];
    search: Search;
    judge: Judge;
    intentionalIds: ReadonlySet<string>;
    /** The list starts at the top whenever this changes. Otherwise it holds its place. */
    view: Pick<GroupView, 'scope' | 'text'>;
    /** These two scroll with the rows, and stay when there are none. */
    header: ReactElement;
    footer: ReactElement;
    /** Given the group that holds the selection. */
    renderToolbar: (chosen: DupeGroup | undefined) => ReactNode;
}

const memberOf = (row: DupeRow) => (row.isHeader ? null : row.track);
const typeOf = (row: DupeRow) => (row.isHeader ? 'heading' : 'member');
const keyOf = (row: DupeRow) => row.key;
/** Less than FlashList's own, since the switch and each keystroke redraw the rows off the screen too. */
const DRAW_DISTANCE = 150;
const NO_BUILT_IN_ANCHOR = { disabled: true };

export const DupeList = ({
    rows,
    search,
    judge,
    intentionalIds,
    view,
    header,
    footer,
    renderToolbar,
}: DupeListProps) => {
    const list = useRef<FlashListRef<DupeRow>>(null);
    const { picks, criteria, caseSensitive } = search;
    const pickedIds = useMemo(() => new Set(picks), [picks]);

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
    const selectMember = useCallback((index: number) => select(index, rows[index].track), [rows, select]);
    const chooseGroup = useCallback((index: number) => selectMember(index + 1), [selectMember]);
    const chosen = cursor < 0 ? undefined : rows[cursor].group;
    const onScroll = useScrollAnchor(list, rows, placesIn(view.scope, caseSensitive), view);

    const topic = typeof view.scope === 'object' && view.scope.topic;
    const showsMismatch = topic === 'unsure' || topic === 'fromOtherAlbum';

    const renderItem: ListRenderItem<DupeRow> = ({ item, index }) => {
        const verdict = isLeftOut(item.group, caseSensitive) ? null : judge(item.group);
        return item.isHeader ? (
            <DupeGroupHeading
                group={item.group}
                criteria={criteria}
                caseSensitive={caseSensitive}
                position={index}
                chosenBy={verdict?.keeper.chosenBy ?? null}
                intentional={intentionalIds.size > 0 && item.group.members.some(({ id }) => intentionalIds.has(id))}
                chosen={item.group === chosen}
                onChoose={chooseGroup}
            />
        ) : (
            <DupeMemberRow
                row={item}
                position={index}
                criteria={criteria}
                verdict={verdict}
                picked={pickedIds.has(item.track.id)}
                showsMismatch={showsMismatch}
                highlighted={index === cursor}
                onOpen={open}
                onSelect={selectMember}
            />
        );
    };

    return (
        <>
            <View style={styles.list}>
                <FlashList
                    ref={list}
                    testID="groups"
                    data={rows}
                    renderItem={renderItem}
                    keyExtractor={keyOf}
                    getItemType={typeOf}
                    drawDistance={DRAW_DISTANCE}
                    onScroll={onScroll}
                    keyboardDismissMode="on-drag"
                    keyboardShouldPersistTaps="handled"
                    maintainVisibleContentPosition={NO_BUILT_IN_ANCHOR}
                    ListHeaderComponent={header}
                    ListFooterComponent={footer}
                />
            </View>
            {renderToolbar(chosen)}
        </>
    );
};

const styles = StyleSheet.create({
    list: { flex: 1, overflow: 'hidden' },
});
