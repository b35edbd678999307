import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type RefObject } from 'react';
import { anchorIndex, type DupeRow } from '../dedupe/dupeRows';

const SETTLING_FRAMES = 15;

/**
 * Keeps the top row where it is when the groups re-form. FlashList can do that only while the row stays in the list,
 * and the case switch takes whole groups away. A new `viewKey` starts at the top. Returns the list's `onScroll`.
 */
export const useScrollAnchor = (
    list: RefObject<FlashListRef<DupeRow> | null>,
    rows: readonly DupeRow[],
    viewKey: string,
): (() => void) => {
    const anchor = useRef<{ row: DupeRow; offset: number } | null>(null);

    const restoring = useRef(false);

    useLayoutEffect(() => {
        anchor.current = null;
        list.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
    }, [list, viewKey]);

    useLayoutEffect(() => {
        const view = list.current;
        if (!view || !anchor.current || rows.length === 0) return;
        const { row, offset } = anchor.current;
        const index = anchorIndex(rows, row);
        const viewOffset = rows[index].key === row.key ? offset : 0;
        void view.scrollToIndex({ index, viewOffset });

        // Rows above are measured over the next frames, which moves the anchor, so it is followed until they are.
        let framesLeft = SETTLING_FRAMES;
        const follow = (): void => {
            const top = view.getLayout(index)?.y;
            const wanted = (top ?? 0) + viewOffset + view.getFirstItemOffset();
            if (top !== undefined && Math.abs(wanted - view.getAbsoluteLastScrollOffset()) > 1) {
                view.scrollToOffset({ offset: wanted, animated: false, skipFirstItemOffset: true });
            }
            restoring.current = --framesLeft > 0;
            if (restoring.current) frame = requestAnimationFrame(follow);
        };
        restoring.current = true;
        let frame = requestAnimationFrame(follow);
        return () => {
            cancelAnimationFrame(frame);
            restoring.current = false;
        };
    }, [list, rows]);

    return () => {
        const view = list.current;
        if (!view || restoring.current) return;
        const scrolled = view.getAbsoluteLastScrollOffset() - view.getFirstItemOffset();
        const index = view.getFirstVisibleIndex();
        const top = view.getLayout(index)?.y;
        anchor.current =
            scrolled > 0 && rows[index] && top !== undefined ? { row: rows[index], offset: scrolled - top } : null;
    };
};
