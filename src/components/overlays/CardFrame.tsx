import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { GUTTER, useAppTheme } from '../../theme/theme';
import type { IconName } from '../../types/icons';
import { ButtonRow } from '../controls/ButtonRow';
import { IconTile } from '../display/IconTile';
import { Overlay } from './Overlay';

interface CardFrameProps {
    title: string;
    icon?: IconName;
    destructive?: boolean;
    sticky?: boolean;
    onDismiss: () => void;
    /** They stay in view while the rest scrolls. */
    buttons: ReactNode[];
    children: ReactNode;
}

/** The centred card of every confirm, message and progress. */
export const CardFrame = ({ title, icon, destructive, sticky, onDismiss, buttons, children }: CardFrameProps) => {
    const { colors } = useAppTheme();
    const announced = useAnnouncement(title);
    return (
        <Overlay title={title} sticky={sticky} onDismiss={onDismiss} surfaceStyle={styles.card}>
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
                <View style={styles.heading}>
                    {icon && <IconTile icon={icon} size={56} color={destructive ? colors.destructive : undefined} />}
                    <Text variant="titleLarge" role="heading" {...announced} style={styles.title}>
                        {title}
                    </Text>
                </View>
                {children}
            </ScrollView>
            <View style={styles.buttons}>
                <ButtonRow>{buttons}</ButtonRow>
            </View>
        </Overlay>
    );
};

const styles = StyleSheet.create({
    card: { borderRadius: 32, borderWidth: 1, padding: GUTTER },
    content: { gap: 12 },
    heading: { alignItems: 'center', gap: 12, marginTop: 4 },
    title: { textAlign: 'center', alignSelf: 'stretch' },
    buttons: { marginTop: GUTTER },
});
