import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton';
import { keepToastsClear } from '../store/toast';
import { GUTTER, useLook } from '../theme/look';

interface ScrimProps {
    align: 'center' | 'flex-end';
    /** Called for a tap outside and for Android's back button. */
    onDismiss: () => void;
    /** Only the back button dismisses, so a stray tap loses nothing. */
    sticky?: boolean;
    children: ReactNode;
}

export const Scrim = ({ align, onDismiss, sticky, children }: ScrimProps) => {
    const { colors } = useLook();
    const { top } = useSafeAreaInsets();
    useBackButton(onDismiss);
    useEffect(keepToastsClear, []);
    return (
        <KeyboardAvoidingView
            behavior="padding"
            accessibilityViewIsModal
            style={[
                styles.scrim,
                { justifyContent: align, backgroundColor: colors.backdrop, paddingTop: top + GUTTER },
            ]}
        >
            {!sticky && (
                <Pressable
                    accessible={false}
                    tabIndex={-1}
                    onPress={() => onDismiss()}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {children}
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, alignItems: 'center' },
});
