import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { forgetTap, useLastTap } from '../store/lastTap';
import { TAP_SIZE } from '../theme/theme';

const DOUBLE_TAP_MS = 450;

/**
 * Covers the spot of a tap for a moment. A tap often brings something else under the finger, such as the next row or
 * what lay behind a card, and the second half of a double tap must not land on that.
 */
export const DoubleTapShield = () => {
    const { point } = useLastTap();
    useEffect(() => {
        if (!point) return;
        const timer = setTimeout(forgetTap, DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, [point]);
    return (
        point && (
            <View
                testID="double-tap-shield"
                collapsable={false}
                style={[styles.shield, { left: point.x, top: point.y }]}
            />
        )
    );
};

const styles = StyleSheet.create({
    shield: {
        position: 'absolute',
        width: TAP_SIZE,
        height: TAP_SIZE,
        marginLeft: -TAP_SIZE / 2,
        marginTop: -TAP_SIZE / 2,
    },
});
