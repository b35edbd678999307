import { useEffect, type PropsWithChildren } from 'react';
import { isSecondHalf, type Contact } from './doubleTap';

export const REPEATABLE = { dataSet: { repeatable: true } };

const contactOf = ({ clientX, clientY, timeStamp }: MouseEvent): Contact => ({
    x: clientX,
    y: clientY,
    time: timeStamp,
});

/** In a browser a control acts on the click, whoever the responder is, so clicks are stopped on their way down. */
export const DoubleTapGuard = ({ children }: PropsWithChildren) => {
    useEffect(() => {
        let down: PointerEvent | null = null;
        let lastTap: Contact | null = null;
        const onDown = (event: PointerEvent) => void (down = event);
        const onClick = (click: MouseEvent) => {
            // A press by keyboard or screen reader counts no clicks, and has no place on the screen.
            if (!down || click.detail === 0) return;
            // The system counts a mouse's clicks by the user's own setting. Not every browser counts a finger's.
            const mayBeSecond = down.pointerType !== 'mouse' || click.detail > 1;
            if (mayBeSecond && isSecondHalf(contactOf(down), lastTap)) {
                click.stopPropagation();
                click.preventDefault();
            } else if (!(click.target instanceof Element && click.target.closest('[data-repeatable]'))) {
                lastTap = contactOf(click);
            }
        };
        const mounted = new AbortController();
        window.addEventListener('pointerdown', onDown, { capture: true, signal: mounted.signal });
        window.addEventListener('click', onClick, { capture: true, signal: mounted.signal });
        return () => mounted.abort();
    }, []);
    return children;
};
