import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { GUTTER, useLook } from '../theme/look';
import type { IconName } from '../types/icons';
import { Caption } from './Caption';
import { Glyph } from './Glyph';

interface EmptyNoteProps {
    icon: IconName;
    title: string;
    detail?: string;
    children?: ReactNode;
}

export const EmptyNote = ({ icon, title, detail, children }: EmptyNoteProps) => {
    const { colors } = useLook();
    return (
        <ScrollView contentContainerStyle={styles.note}>
            <View style={styles.faint}>
                <Glyph name={icon} size={72} color={colors.quietText} />
            </View>
            <Text variant="titleMedium" style={styles.centred}>
                {title}
            </Text>
            {!!detail && (
                <Caption large style={styles.centred}>
                    {detail}
                </Caption>
            )}
            {children && <View style={styles.actions}>{children}</View>}
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    note: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: GUTTER },
    faint: { opacity: 0.4 },
    centred: { textAlign: 'center', maxWidth: 320 },
    actions: { gap: 10, marginTop: 16, width: '100%', maxWidth: 280 },
});
