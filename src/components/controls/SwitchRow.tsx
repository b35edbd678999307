import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useAppTheme } from '../../theme/theme';
import { OptionRow, type OptionRowProps } from './OptionRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Omit<OptionRowProps, 'onPress' | 'children'> {
    value: boolean;
    onChange: (value: boolean) => void;
    disabled?: boolean;
}

/** The whole row takes the tap. The switch is what a screen reader and the Tab key reach. */
export const SwitchRow = ({ value, onChange, disabled, ...row }: SwitchRowProps) => {
    const { colors } = useAppTheme();
    const thumbOn = Platform.OS === 'ios' ? colors.onPrimary : colors.primary;
    return (
        <Touchable
            repeatable
            role="none"
            accessible={false}
            tabIndex={-1}
            disabled={disabled}
            onPress={() => onChange(!value)}
        >
            <OptionRow {...row}>
                <View style={styles.control}>
                    <Switch
                        aria-label={row.title}
                        accessibilityHint={row.detail}
                        value={value}
                        disabled={disabled}
                        onValueChange={onChange}
                        thumbColor={value ? thumbOn : '#8a8a8a'}
                        trackColor={{ true: Platform.OS === 'ios' ? colors.primary : '#8a8a8a', false: colors.tint }}
                    />
                </View>
            </OptionRow>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    // A native switch would flip under any touch, even one that `DoubleTapGuard` holds back.
    control: { marginRight: 8, pointerEvents: 'none' },
});
