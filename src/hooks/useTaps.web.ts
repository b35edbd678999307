import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import type { Point } from '../types/device';

export const UNWATCHED = { dataSet: { unwatched: true } };

/** A control stops its click from bubbling, so clicks are caught on their way down. */
export const useTaps = (onTap: (point: Point) => void): ViewProps => {
    useEffect(() => {
        const onClick = ({ target, detail, clientX: x, clientY: y }: MouseEvent) => {
            const unwatched = target instanceof Element && target.closest('[data-unwatched], input, textarea');
            // A press by keyboard or screen reader counts no clicks, and has no place on the screen.
            if (detail > 0 && !unwatched) onTap({ x, y });
        };
        window.addEventListener('click', onClick, true);
        return () => window.removeEventListener('click', onClick, true);
    }, [onTap]);
    return {};
};
