export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface KeyPress {
    /** As in the DOM's `KeyboardEvent.key`. */
    key: string;
    meta: boolean;
    ctrl: boolean;
    /** Shift or Alt is down. */
    other: boolean;
}

/** Returns whether the key was used. */
export type KeyHandler = (press: KeyPress) => boolean;

/** A place in the window, from its top left corner in any language. */
export interface Point {
    x: number;
    y: number;
}
