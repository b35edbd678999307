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
    const [mark, setMark] = useState<{ index: number; id: string } | null>(null);
    const cursor = useMemo(() => {
        if (!mark) return -1;
        const isMarked = (row?: Row) => !!row && trackOf(row)?.id === mark.id;
        return isMarked(rows[mark.index]) ? mark.index : rows.findIndex(isMarked);
    }, [mark, rows, trackOf]);

    const select = useCallback((index: number, track: Track) => setMark({ index, id: track.id }), []);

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
