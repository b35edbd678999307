import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { GUTTER, useAppTheme } from '../../theme/theme';
import type { IconName } from '../../types/icons';
import { Caption } from './Caption';
import { Icon } from './Icon';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    detail?: string;
    children?: ReactNode;
}

export const EmptyState = ({ icon, title, detail, children }: EmptyStateProps) => {
    const { colors } = useAppTheme();
    return (
        <ScrollView contentContainerStyle={styles.note}>
            <View style={styles.faint}>
                <Icon name={icon} size={72} color={colors.secondaryText} />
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
