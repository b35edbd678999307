import { StyleSheet, View } from 'react-native';
import { useLook } from '../theme/look';
import type { IconName } from '../types/icons';
import { Glyph } from './Glyph';

interface IconTileProps {
    icon: IconName;
    size: number;
    color?: string;
}

export const IconTile = ({ icon, size, color }: IconTileProps) => {
    const { colors } = useLook();
    return (
        <View
            style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor: colors.tint }]}
        >
            <Glyph name={icon} size={size / 2} color={color} />
        </View>
    );
};

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
});
