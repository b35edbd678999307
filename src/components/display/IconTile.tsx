import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../theme/theme';
import type { IconName } from '../../types/icons';
import { Icon } from './Icon';

interface IconTileProps {
    icon: IconName;
    size: number;
    color?: string;
}

export const IconTile = ({ icon, size, color }: IconTileProps) => {
    const { colors } = useAppTheme();
    return (
        <View
            style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor: colors.tint }]}
        >
            <Icon name={icon} size={size / 2} color={color} />
        </View>
    );
};

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
});
