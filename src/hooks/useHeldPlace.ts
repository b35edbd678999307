import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, type RefObject } from 'react';
import { placeOfRow, type DupeRow } from '../dedupe/dupeRows';

/**
 * Keeps the top row where it is when the groups re-form. FlashList can do that only while the row stays in the list,
 * and the case switch takes whole groups away. Returns the list's `onScroll`.
 */
export const useHeldPlace = (list: RefObject<FlashListRef<DupeRow> | null>, rows: readonly DupeRow[]): (() => void) => {
    const anchor = useRef<{ row: DupeRow; offset: number } | null>(null);

    useLayoutEffect(() => {
        if (!anchor.current || rows.length === 0) return;
        const { row, offset } = anchor.current;
        const index = placeOfRow(rows, row);
        void list.current?.scrollToIndex({ index, viewOffset: rows[index].key === row.key ? offset : 0 });
    }, [list, rows]);

    return useCallback(() => {
        const view = list.current;
        if (!view) return;
        const scrolled = view.getAbsoluteLastScrollOffset() - view.getFirstItemOffset();
        const index = view.getFirstVisibleIndex();
        const top = view.getLayout(index)?.y;
        anchor.current =
            scrolled > 0 && rows[index] && top !== undefined ? { row: rows[index], offset: scrolled - top } : null;
    }, [list, rows]);
};
