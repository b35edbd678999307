import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, useLook } from '../theme/look';
import type { IconName } from '../types/icons';
import { IconTile } from './IconTile';
import { PillRow } from './PillRow';
import { Scrim } from './Scrim';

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

/** The centred card of every confirm, notice and progress. */
export const CardFrame = ({ title, icon, destructive, sticky, onDismiss, buttons, children }: CardFrameProps) => {
    const { colors } = useLook();
    const { bottom } = useSafeAreaInsets();
    const surface = { backgroundColor: colors.sheet, borderColor: colors.hairline, marginBottom: bottom + GUTTER };
    return (
        <Scrim align="center" onDismiss={onDismiss} sticky={sticky}>
            <View role="dialog" aria-label={title} style={[styles.card, surface]}>
                <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
                    <View style={styles.heading}>
                        {icon && (
                            <IconTile icon={icon} size={56} color={destructive ? colors.destructive : undefined} />
                        )}
                        <Text variant="titleLarge" role="heading" style={styles.title}>
                            {title}
                        </Text>
                    </View>
                    {children}
                </ScrollView>
                <PillRow>{buttons}</PillRow>
            </View>
        </Scrim>
    );
};

const styles = StyleSheet.create({
    card: {
        width: '90%',
        maxWidth: 380,
        flexShrink: 1,
        borderRadius: 32,
        borderWidth: 1,
        padding: GUTTER,
        gap: GUTTER,
    },
    content: { gap: 12 },
    heading: { alignItems: 'center', gap: 12, marginTop: 4 },
    title: { textAlign: 'center', alignSelf: 'stretch' },
});
