import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme } from '../../theme/theme';

interface CaptionProps extends TextProps {
    children: React.ReactNode;
    large?: boolean;
    warning?: boolean;
}

/** Secondary text. */
export const Caption = ({ large, warning, style, ...props }: CaptionProps) => {
    const { colors } = useAppTheme();
    const color = warning ? colors.error : colors.secondaryText;
    return <Text variant={large ? 'bodyMedium' : 'bodySmall'} style={[{ color }, style]} {...props} />;
};
