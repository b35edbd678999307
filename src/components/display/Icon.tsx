import Ionicons from '@expo/vector-icons/Ionicons';
import { useAppTheme } from '../../theme/theme';
import type { IconName } from '../../types/icons';

interface IconProps {
    name: IconName;
    size?: number;
    color?: string;
}

/** An icon. It is decoration: the control around it carries the label. */
export const Icon = ({ name, size = 20, color }: IconProps) => {
    const { colors } = useAppTheme();
    return <Ionicons name={name} size={size} color={color ?? colors.text} aria-hidden allowFontScaling={false} />;
};
