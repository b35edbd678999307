import { useContext, useMemo, type ReactNode } from 'react';
import {
    Animated,
    KeyboardAvoidingView,
    Pressable,
    StyleSheet,
    useWindowDimensions,
    View,
    type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, useAppTheme } from '../../theme/theme';
import { OverlayPresence } from './OverlayLayer';

const MAX_SHEET_WIDTH = 560;
const MAX_CARD_WIDTH = 380;

interface OverlayProps {
    title: string;
    /** A sheet slides up from the bottom edge. Anything else fades in at the centre. */
    sheet?: boolean;
    /** A tap outside does not dismiss it, so a stray one loses nothing. Back and Escape still do. */
    sticky?: boolean;
    onDismiss: () => void;
    surfaceStyle: ViewStyle;
    children: ReactNode;
}

/**
 * The base of every sheet and card: a scrim, and a surface that keeps clear of the keyboard. Paper's `Modal` won't do,
 * since it is a live region, in which TalkBack reads out every tick of progress.
 */
export const Overlay = ({ title, sheet, sticky, onDismiss, surfaceStyle, children }: OverlayProps) => {
    const { colors } = useAppTheme();
    const { top, bottom } = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const presence = useContext(OverlayPresence);
    const slides = !useReducedMotion() && sheet;
    const translateY = useMemo(
        () => presence.interpolate({ inputRange: [0, 1], outputRange: [height, 0] }),
        [presence, height],
    );
    return (
        <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
            <Animated.View
                testID="scrim"
                style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop, opacity: presence }]}
            >
                {!sticky && (
                    <Pressable
                        role="button"
                        aria-label="Dismiss"
                        importantForAccessibility="no"
                        onPress={() => onDismiss()}
                        style={StyleSheet.absoluteFill}
                    />
                )}
            </Animated.View>
            <View
                style={[
                    styles.place,
                    { paddingTop: top + GUTTER },
                    sheet ? styles.atBottom : { paddingBottom: bottom + GUTTER },
                ]}
            >
                <Animated.View
                    role="dialog"
                    aria-label={title}
                    onAccessibilityEscape={() => onDismiss()}
                    style={[
                        sheet ? styles.sheet : styles.card,
                        { backgroundColor: colors.sheet, borderColor: colors.hairline },
                        surfaceStyle,
                        slides ? { transform: [{ translateY }] } : { opacity: presence },
                    ]}
                >
                    {children}
                </Animated.View>
            </View>
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    place: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
    atBottom: { justifyContent: 'flex-end' },
    sheet: { flexShrink: 1, width: '100%', maxWidth: MAX_SHEET_WIDTH },
    card: { flexShrink: 1, width: '90%', maxWidth: MAX_CARD_WIDTH },
});
