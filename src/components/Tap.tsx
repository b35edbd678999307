import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TAP_SIZE, useLook } from '../theme/look';

interface TapProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** A plain tappable area of thumb size that shows when it is pressed. Lighter than Paper's, for long lists. */
export const Tap = ({ style, ...props }: TapProps) => {
    const { colors } = useLook();
    return (
        <Pressable
            role="button"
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
