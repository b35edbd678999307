import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { TAP_SIZE, useAppTheme } from '../../theme/theme';
import type { IconName } from '../../types/icons';
import { Icon } from '../display/Icon';

interface PillButtonProps {
    label: string;
    onPress: () => unknown;
    tone?: 'main' | 'plain' | 'destructive';
    icon?: IconName;
    disabled?: boolean;
}

/** A button. Its label takes a second line only if it is wider than the whole page or card; Paper's would be cut off. */
export const PillButton = ({ label, onPress, tone = 'plain', icon, disabled }: PillButtonProps) => {
    const { colors } = useAppTheme();
    const [backgroundColor, color] = {
        main: [colors.primary, colors.onPrimary],
        plain: [colors.tint, colors.text],
        destructive: [colors.destructive, colors.onDestructive],
    }[tone];
    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={label}
            disabled={disabled}
            rippleColor="rgba(128, 128, 128, 0.35)"
            onPress={() => onPress()}
            style={[styles.pill, { backgroundColor }, disabled && styles.disabled]}
        >
            <View style={styles.content}>
                {icon && <Icon name={icon} size={18} color={color} />}
                <Text variant="labelLarge" style={[styles.label, { color }]}>
                    {label}
                </Text>
            </View>
        </TouchableRipple>
    );
};

const styles = StyleSheet.create({
    pill: { minHeight: TAP_SIZE, minWidth: 96, borderRadius: TAP_SIZE / 2, justifyContent: 'center' },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 14,
        paddingVertical: 8,
    },
    label: { flexShrink: 1, textAlign: 'center' },
    disabled: { opacity: 0.38 },
});
