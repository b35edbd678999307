import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TAP_SIZE, useAppTheme } from '../../theme/theme';
import { REPEATABLE } from '../root/DoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
    onPress: () => unknown;
    /** Quick taps in a row are meant, as on a stepper. Otherwise the second half of a double tap does nothing. */
    repeatable?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** A plain tappable area of thumb size that shows when it is pressed. Lighter than Paper's, for long lists. */
export const Touchable = ({ onPress, repeatable, style, ...props }: TouchableProps) => {
    const { colors } = useAppTheme();
    return (
        <Pressable
            role="button"
            onPress={() => onPress()}
            {...(repeatable && REPEATABLE)}
            style={({ pressed }) => [
                { minHeight: TAP_SIZE, minWidth: TAP_SIZE },
                style,
                pressed && { backgroundColor: colors.tint },
                props.disabled && { opacity: 0.38 },
            ]}
            {...props}
        />
    );
};
