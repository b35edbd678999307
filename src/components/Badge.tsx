import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useLook } from '../theme/look';

interface BadgeProps {
    children: string;
    tone?: 'plain' | 'warning' | 'case';
}

export const Badge = ({ children, tone = 'plain' }: BadgeProps) => {
    const { colors } = useLook();
    const color = tone === 'warning' ? colors.error : colors.quietText;
    const paint =
        tone === 'case'
            ? { color: colors.onMark, borderColor: colors.mark, backgroundColor: colors.mark }
            : { color, borderColor: color };
    return (
        <Text variant="labelSmall" style={[styles.badge, paint]}>
            {children}
        </Text>
    );
};

const styles = StyleSheet.create({
    badge: {
        maxWidth: 72,
        borderWidth: 1,
        borderRadius: 8,
        paddingHorizontal: 5,
        paddingBottom: 1,
        textAlign: 'center',
        overflow: 'hidden',
    },
});
