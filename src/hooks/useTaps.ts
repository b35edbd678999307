import { useRef } from 'react';
import { TextInput, type ViewProps } from 'react-native';
import type { Point } from '../types/device';

/** A finger that travels further than this was scrolling or swiping. */
const TAP_SLOP = 20;

/** The props of a view whose taps `useTaps` doesn't report. */
export const UNWATCHED: ViewProps = { onTouchEnd: (event) => event.stopPropagation() };

/** Reports each tap inside the view that is given the returned props, except in a text field. */
export const useTaps = (onTap: (point: Point) => void): ViewProps => {
    const start = useRef<Point>({ x: 0, y: 0 });
    return {
        onTouchStart: ({ nativeEvent: { pageX: x, pageY: y } }) => {
            start.current = { x, y };
        },
        onTouchEnd: ({ target, nativeEvent: { pageX: x, pageY: y } }) => {
            const travelled = Math.hypot(x - start.current.x, y - start.current.y);
            if (travelled <= TAP_SLOP && target !== TextInput.State.currentlyFocusedInput()) onTap({ x, y });
        },
    };
};
