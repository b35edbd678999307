import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { GUTTER } from '../../theme/theme';
import { IconButton } from '../controls/IconButton';
import { Overlay } from './Overlay';

interface SheetFrameProps {
    title: string;
    onClose: () => void;
    children: ReactNode;
}

export const SheetFrame = ({ title, onClose, children }: SheetFrameProps) => {
    const { bottom } = useSafeAreaInsets();
    const announced = useAnnouncement(title);
    return (
        <Overlay sheet title={title} onDismiss={onClose} surfaceStyle={styles.sheet}>
            <View style={styles.header}>
                <Text variant="titleLarge" role="heading" {...announced} numberOfLines={2} style={styles.title}>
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
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: GUTTER + 4,
        paddingRight: 12,
        paddingTop: 16,
        paddingBottom: 8,
    },
    title: { flex: 1 },
    content: { paddingHorizontal: GUTTER, gap: 14 },
});
