import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type RefObject } from 'react';
import { audition } from '../store/actions/tracks';
import type { Track } from '../types/track';
import { useShortcuts } from './useShortcuts';

/**
 * The selected row of a list, which the arrow keys move and which follows its track when the list changes.
 * `trackOf` gives null for a row that can't be selected.
 */
export const useCursor = <Row>(
    list: RefObject<FlashListRef<Row> | null>,
    rows: readonly Row[],
    trackOf: (row: Row) => Track | null,
    openInfo: (index: number) => void,
) => {
    const [selection, setSelection] = useState<{ index: number; id: string } | null>(null);
    const cursor = useMemo(() => {
        if (!selection) return -1;
        const isSelected = (row?: Row) => !!row && trackOf(row)?.id === selection.id;
        return isSelected(rows[selection.index]) ? selection.index : rows.findIndex(isSelected);
    }, [selection, rows, trackOf]);

    const select = useCallback((index: number, track: Track) => setSelection({ index, id: track.id }), []);

    const moveTo = useCallback(
        (index: number, track: Track) => {
            select(index, track);
            const { startIndex = 0, endIndex = 0 } = list.current?.computeVisibleIndices() ?? {};
            if (index <= startIndex || index >= endIndex)
                void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
        },
        [list, select],
    );

    const step = (by: number): void => {
        const from = cursor < 0 ? Math.max(0, list.current?.getFirstVisibleIndex() ?? 0) : cursor + by;
        for (let index = from; index >= 0 && index < rows.length; index += cursor < 0 ? 1 : by) {
            const track = trackOf(rows[index]);
            if (track) return moveTo(index, track);
        }
    };

    const selected = cursor < 0 ? null : trackOf(rows[cursor]);
    useShortcuts({
        up: () => step(-1),
        down: () => step(1),
        ...(selected && { audition: () => audition(selected), info: () => openInfo(cursor) }),
    });
    return { cursor, select, moveTo };
};
