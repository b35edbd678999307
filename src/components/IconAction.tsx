import { StyleSheet } from 'react-native';
import { TAP_SIZE } from '../theme/look';
import type { IconName } from '../types/icons';
import { Glyph } from './Glyph';
import { Tap } from './Tap';

interface IconActionProps {
    icon: IconName;
    label: string;
    onPress: () => unknown;
    disabled?: boolean;
    repeatable?: boolean;
}

export const IconAction = ({ icon, label, ...props }: IconActionProps) => (
    <Tap aria-label={label} style={styles.button} {...props}>
        <Glyph name={icon} size={22} />
    </Tap>
);

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: TAP_SIZE / 2 },
});
