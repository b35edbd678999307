import { TAP_SIZE } from '../../theme/theme';
import type { Point } from '../../types/device';

const DOUBLE_TAP_MS = 450;

/** Where and when a finger came down or lifted. The time is the event's own, so a slow render doesn't stretch it. */
export interface Contact extends Point {
    time: number;
}

export const isSameSpot = (a: Point, b: Point): boolean => Math.hypot(a.x - b.x, a.y - b.y) <= TAP_SIZE / 2;

/**
 * A tap often brings something else under the finger, such as a new page, the next row or what lay behind a card. The
 * second half of a double tap must not land on that.
 */
export const isSecondHalf = (down: Contact, lastTap: Contact | null): boolean =>
    !!lastTap && down.time - lastTap.time < DOUBLE_TAP_MS && isSameSpot(down, lastTap);
