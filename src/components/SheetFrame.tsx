import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, useAppTheme } from '../theme/theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

const RISE = { toValue: 0, duration: 240, easing: Easing.out(Easing.cubic), useNativeDriver: Platform.OS !== 'web' };

interface SheetFrameProps {
    title: string;
    onClose: () => void;
    children: ReactNode;
}

export const SheetFrame = ({ title, onClose, children }: SheetFrameProps) => {
    const { colors } = useAppTheme();
    const { bottom } = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const [translateY] = useState(() => new Animated.Value(height / 2));
    useEffect(() => {
        const rising = Animated.timing(translateY, RISE);
        rising.start();
        return () => rising.stop();
    }, [translateY]);

    return (
        <Overlay sheet title={title} onDismiss={onClose} surfaceStyle={[styles.sheet, { transform: [{ translateY }] }]}>
            <View style={[styles.handle, { backgroundColor: colors.secondaryText }]} />
            <View style={styles.header}>
                <Text variant="titleLarge" role="heading" numberOfLines={2} style={styles.title}>
                    {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + GUTTER }]}>
                {children}
            </ScrollView>
        </Overlay>
    );
};

const styles = StyleSheet.create({
    sheet: {
        borderTopLeftRadius: 36,
        borderTopRightRadius: 36,
        borderWidth: 1,
        borderBottomWidth: 0,
    },
    handle: { width: 36, height: 4, borderRadius: 2, alignSelf: 'center', marginTop: 12, opacity: 0.4 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: GUTTER + 4,
        paddingRight: 12,
        paddingVertical: 8,
    },
    title: { flex: 1 },
    content: { paddingHorizontal: GUTTER, gap: 14 },
});
