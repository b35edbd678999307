import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '../store/toast';

const SHOWN_MS = 4000;
/** Clears the toolbar and the footer buttons. */
const LIFT = 68;

export const ToastHost = () => {
    const { message, serial, overlays } = useToast();
    const { top } = useSafeAreaInsets();
    useEffect(() => {
        if (!message) return;
        // Elsewhere the snackbar is a live region.
        if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
        const timer = setTimeout(hideToast, SHOWN_MS);
        return () => clearTimeout(timer);
    }, [message, serial]);
    return (
        message && (
            <Snackbar
                visible
                duration={Infinity}
                elevation={0}
                onDismiss={() => undefined}
                pointerEvents="none"
                wrapperStyle={overlays > 0 ? { top, bottom: 'auto' } : styles.wrapper}
                style={styles.toast}
            >
                {message}
            </Snackbar>
        )
    );
};

const styles = StyleSheet.create({
    wrapper: { bottom: LIFT },
    toast: { borderRadius: 16, marginHorizontal: 20 },
});
