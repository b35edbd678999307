import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';
import { useLook } from '../theme/look';

interface CaptionProps extends TextProps {
    children: React.ReactNode;
    large?: boolean;
    warning?: boolean;
}

/** Secondary text. */
export const Caption = ({ large, warning, style, ...props }: CaptionProps) => {
    const { colors } = useLook();
    const color = warning ? colors.error : colors.quietText;
    return <Text variant={large ? 'bodyMedium' : 'bodySmall'} style={[{ color }, style]} {...props} />;
};
