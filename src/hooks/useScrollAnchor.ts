import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { findAnchor, type Anchor, type DupeRow } from '../dedupe/views/dupeRows';
import type { PlaceOf } from '../dedupe/views/groupView';

const SETTLING_FRAMES = 15;

const isNear = (a: number, b: number): boolean => Math.abs(a - b) <= 1;

/**
 * Scrolls to a row. The rows above it are measured over the next frames, which moves it, so it is followed until they
 * are, or until `stop`. Only `reported`, the offset of the last scroll event, says where the list is: FlashList notes
 * an offset before the view has moved, and Android, which scrolls before it mounts, stops at the list's old end.
 */
const followRow = (
    list: FlashListRef<DupeRow>,
    { index, offset }: { index: number; offset: number },
    reported: RefObject<number>,
) => {
    const wanted = () => (index < 0 ? 0 : (list.getLayout(index)?.y ?? 0) + offset + list.getFirstItemOffset());
    const visited = [reported.current, wanted()];
    let framesLeft = SETTLING_FRAMES;
    const follow = (): void => {
        if (framesLeft-- <= 0) return;
        visited.push(wanted());
        if (!isNear(wanted(), reported.current)) list.scrollToOffset({ offset: wanted(), animated: false });
        requestAnimationFrame(follow);
    };
    void list.scrollToIndex({ index, viewOffset: offset, animated: false });
    requestAnimationFrame(follow);
    return {
        stop: () => void (framesLeft = 0),
        /** Whether a scroll came from this, or from the list growing shorter, and so not from the user. */
        explains: ({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent): boolean =>
            framesLeft > 0 &&
            [...visited, wanted(), Math.max(0, contentSize.height - layoutMeasurement.height)].some((at) =>
                isNear(at, y),
            ),
    };
};

/**
 * Keeps the top row where it is when the groups re-form. FlashList can do that only while the row stays in the list,
 * and the case switch takes whole groups away. Only the user's own scroll moves the anchor, so switching back returns to
 * the same place. A new `view` starts at the top. Returns the list's `onScroll`.
 */
export const useScrollAnchor = (
    list: RefObject<FlashListRef<DupeRow> | null>,
    rows: readonly DupeRow[],
    placeOf: PlaceOf,
    view: object,
): ((event: NativeSyntheticEvent<NativeScrollEvent>) => void) => {
    const anchor = useRef<Anchor | null>(null);
    const following = useRef<ReturnType<typeof followRow> | null>(null);
    const lastOffset = useRef(0);

    useLayoutEffect(() => {
        anchor.current = null;
        list.current?.scrollToOffset({ offset: 0, animated: false });
    }, [list, view]);

    useLayoutEffect(() => {
        if (!list.current || !anchor.current) return;
        following.current = followRow(list.current, findAnchor(rows, anchor.current, placeOf), lastOffset);
        return following.current.stop;
    }, [list, rows, placeOf]);

    return ({ nativeEvent }) => {
        const { y } = nativeEvent.contentOffset;
        // The browser build repeats its last event once scrolling has ended.
        const hasMoved = y !== lastOffset.current;
        lastOffset.current = y;
        if (!list.current || !hasMoved || following.current?.explains(nativeEvent)) return;
        following.current?.stop();
        const scrolled = y - list.current.getFirstItemOffset();
        const index = list.current.getFirstVisibleIndex();
        const [row, top] = [rows[index], list.current.getLayout(index)?.y];
        anchor.current =
            scrolled > 0 && row && top !== undefined
                ? { row, place: placeOf(row.group), offset: scrolled - top }
                : null;
    };
};
