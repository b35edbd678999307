import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { UNWATCHED, useTaps } from '../../hooks/useTaps';
import { TAP_SIZE } from '../../theme/theme';
import type { Point } from '../../types/device';

const DOUBLE_TAP_MS = 450;

/**
 * Covers the spot of every tap inside it for a moment. A tap often brings something else under the finger, such as a new
 * page, the next row or what lay behind a card, and the second half of a double tap must not land on that.
 */
export const DoubleTapGuard = ({ children }: PropsWithChildren) => {
    const [point, setPoint] = useState<Point | null>(null);
    const { width } = useWindowDimensions();
    useEffect(() => {
        if (!point) return;
        const timer = setTimeout(() => setPoint(null), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, [point]);
    return (
        <View style={styles.fill} {...useTaps(setPoint)}>
            {children}
            {point && (
                <View
                    {...UNWATCHED}
                    testID="double-tap-shield"
                    collapsable={false}
                    // Placed from the centre, since a right-to-left layout swaps `left` and `right`.
                    style={[styles.shield, { top: point.y, transform: [{ translateX: point.x - width / 2 }] }]}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1, overflow: 'hidden' },
    shield: { position: 'absolute', alignSelf: 'center', width: TAP_SIZE, height: TAP_SIZE, marginTop: -TAP_SIZE / 2 },
});
