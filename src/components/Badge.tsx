import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme } from '../theme/theme';

interface BadgeProps {
    children: string;
    tone?: 'plain' | 'warning' | 'case';
}

export const Badge = ({ children, tone = 'plain' }: BadgeProps) => {
    const { colors } = useAppTheme();
    const color = tone === 'warning' ? colors.error : colors.secondaryText;
    const paint =
        tone === 'case'
            ? { color: colors.onHighlight, borderColor: colors.highlight, backgroundColor: colors.highlight }
            : { color, borderColor: color };
    return (
        <Text variant="labelSmall" numberOfLines={1} style={[styles.badge, paint]}>
            {children}
        </Text>
    );
};

const styles = StyleSheet.create({
    badge: {
        flexShrink: 0,
        borderWidth: 1,
        borderRadius: 8,
        paddingHorizontal: 5,
        paddingBottom: 1,
        overflow: 'hidden',
    },
});
