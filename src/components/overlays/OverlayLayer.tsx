import { createContext, useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { InFront } from '../../hooks/useAnnouncement';
import { forgetOverlay } from '../../store/overlays';

const ENTER = { toValue: 1, duration: 260, easing: Easing.out(Easing.cubic) };
const LEAVE = { toValue: 0, duration: 180, easing: Easing.in(Easing.quad) };

/** How far the sheet or card in this layer has come in, from 0 to 1. */
export const OverlayPresence = createContext(new Animated.Value(1));

interface OverlayLayerProps {
    id: number;
    onTop: boolean;
    closing: boolean;
    children: ReactNode;
}

/** Holds one sheet or card while it comes in, stays and goes. One that is going is only a picture. */
export const OverlayLayer = ({ id, onTop, closing, children }: OverlayLayerProps) => {
    const [presence] = useState(() => new Animated.Value(0));
    useEffect(() => {
        const useNativeDriver = Platform.OS !== 'web';
        const moving = Animated.timing(presence, { ...(closing ? LEAVE : ENTER), useNativeDriver });
        moving.start(() => closing && forgetOverlay(id));
        return () => moving.stop();
    }, [presence, closing, id]);

    return (
        <View
            testID="overlay"
            collapsable={false}
            aria-hidden={!onTop}
            // In a browser, Enter would otherwise press its focused button again.
            {...(Platform.OS === 'web' && { inert: closing })}
            style={[StyleSheet.absoluteFill, closing && styles.closing]}
        >
            <OverlayPresence value={presence}>
                <InFront value={onTop}>{children}</InFront>
            </OverlayPresence>
        </View>
    );
};

const styles = StyleSheet.create({
    closing: { pointerEvents: 'none' },
});
