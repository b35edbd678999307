import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** Where the screen was last tapped, for as long as a second tap there would be the other half of a double tap. */
export const useLastTap = create<{ point: { x: number; y: number } | null }>(() => ({ point: null }));

/** A press by keyboard or screen reader has no place on the screen. */
export const noteTap = (event?: Partial<GestureResponderEvent>): void => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (x && y) useLastTap.setState({ point: { x, y } });
};

export const forgetTap = (): void => useLastTap.setState({ point: null });
