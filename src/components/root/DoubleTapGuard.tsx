import { useRef, type PropsWithChildren } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { isSameSpot, isSecondHalf, type Contact } from './doubleTap';

/** The props of a view on which quick taps in a row all count. */
export const REPEATABLE: ViewProps = { onTouchEnd: (event) => event.stopPropagation() };

const contactOf = ({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): Contact => ({
    x: pageX,
    y: pageY,
    time: timestamp,
});

/** Keeps the second half of a double tap from every control inside it. */
export const DoubleTapGuard = ({ children }: PropsWithChildren) => {
    const firstDown = useRef<Contact | null>(null);
    const lastTap = useRef<Contact | null>(null);

    const onDown = (event: GestureResponderEvent): boolean => {
        const down = contactOf(event);
        firstDown.current = isSecondHalf(down, lastTap.current) ? null : down;
        // No view is offered the touch. Were this one to take it, the native lists inside it would not scroll.
        if (!firstDown.current) event.stopPropagation();
        return false;
    };
    const onUp = (event: GestureResponderEvent): void => {
        const up = contactOf(event);
        if (firstDown.current && isSameSpot(firstDown.current, up)) lastTap.current = up;
    };

    return (
        <View style={styles.fill} onStartShouldSetResponderCapture={onDown} onTouchEnd={onUp}>
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
