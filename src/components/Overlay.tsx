import type { ComponentProps, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, useAppTheme } from '../theme/theme';

const MAX_SHEET_WIDTH = 560;
const MAX_CARD_WIDTH = 380;

interface OverlayProps {
    title: string;
    /** A sheet stands on the bottom edge. Anything else is centred. */
    sheet?: boolean;
    /** A tap outside does not dismiss it, so a stray one loses nothing. Back and Escape still do. */
    sticky?: boolean;
    onDismiss: () => void;
    surfaceStyle: ComponentProps<typeof Modal>['contentContainerStyle'];
    children: ReactNode;
}

/** The base of every sheet and card: Paper's modal, which is a view like any other, kept clear of the keyboard. */
export const Overlay = ({ title, sheet, sticky, onDismiss, surfaceStyle, children }: OverlayProps) => {
    const { colors } = useAppTheme();
    const { top, bottom } = useSafeAreaInsets();
    const window = useWindowDimensions();
    // On iOS Paper's surface is two views, of which only the inner would take a `maxWidth`.
    const width = sheet ? Math.min(window.width, MAX_SHEET_WIDTH) : Math.min(0.9 * window.width, MAX_CARD_WIDTH);
    const maxHeight = window.height - top - (sheet ? GUTTER : bottom + 2 * GUTTER);
    return (
        <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
            <View style={styles.fill}>
                <Modal
                    visible
                    dismissable={!sticky}
                    dismissableBackButton
                    overlayAccessibilityLabel="Dismiss"
                    onDismiss={onDismiss}
                    style={[styles.wrapper, sheet && styles.atBottom]}
                    contentContainerStyle={[
                        { width, maxHeight, backgroundColor: colors.sheet, borderColor: colors.hairline },
                        surfaceStyle,
                    ]}
                >
                    <View role="dialog" aria-label={title} style={styles.content}>
                        {children}
                    </View>
                </Modal>
            </View>
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    wrapper: { alignItems: 'center' },
    atBottom: { justifyContent: 'flex-end', marginBottom: 0 },
    content: { flexShrink: 1 },
});
