import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme } from '../../theme/theme';

interface BadgeProps {
    children: string;
    tone?: 'plain' | 'warning';
}

export const Badge = ({ children, tone = 'plain' }: BadgeProps) => {
    const { colors } = useAppTheme();
    const color = tone === 'warning' ? colors.error : colors.secondaryText;
    return (
        <Text variant="labelSmall" numberOfLines={1} style={[styles.badge, { color, borderColor: color }]}>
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
