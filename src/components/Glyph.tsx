import Ionicons from '@expo/vector-icons/Ionicons';
import { useLook } from '../theme/look';
import type { IconName } from '../types/icons';

interface GlyphProps {
    name: IconName;
    size?: number;
    color?: string;
}

/** An icon. It is decoration: the control around it carries the label. */
export const Glyph = ({ name, size = 20, color }: GlyphProps) => {
    const { colors } = useLook();
    return <Ionicons name={name} size={size} color={color ?? colors.text} aria-hidden allowFontScaling={false} />;
};
