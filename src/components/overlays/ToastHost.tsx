import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlays } from '../../store/overlays';
import { hideToast, useToast } from '../../store/toast';
import { TAP_SIZE } from '../../theme/theme';

const SHOWN_MS = 4000;
/** Clears the toolbar and the footer buttons. */
const LIFT = 68;

export const ToastHost = () => {
    const { toast } = useToast();
    // The buttons of a card or a sheet lie where a toast would.
    const atTop = useOverlays(({ stack }) => stack.length > 0);
    const { top } = useSafeAreaInsets();
    useEffect(() => {
        if (!toast) return;
        // Elsewhere the snackbar is a live region.
        if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(hideToast, toast.undo || toast.message.length > 60 ? 2 * SHOWN_MS : SHOWN_MS);
        return () => clearTimeout(timer);
    }, [toast]);
    if (!toast) return null;

    const { message, undo } = toast;
    return (
        <Snackbar
            visible
            duration={Infinity}
            elevation={0}
            onDismiss={hideToast}
            action={undo && { label: 'Undo', contentStyle: styles.undo, onPress: () => undo() }}
            pointerEvents={undo ? 'box-none' : 'none'}
            wrapperStyle={atTop ? { top, bottom: 'auto' } : styles.wrapper}
            style={styles.toast}
        >
            {message}
        </Snackbar>
    );
};

const styles = StyleSheet.create({
    wrapper: { bottom: LIFT },
    toast: { borderRadius: 16, marginHorizontal: 20 },
    undo: { minHeight: TAP_SIZE },
});
