import { StyleSheet } from 'react-native';
import { TAP_SIZE } from '../../theme/theme';
import type { IconName } from '../../types/icons';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress: () => unknown;
    disabled?: boolean;
    repeatable?: boolean;
}

export const IconButton = ({ icon, label, ...props }: IconButtonProps) => (
    <Touchable aria-label={label} style={styles.button} {...props}>
        <Icon name={icon} size={22} />
    </Touchable>
);

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: TAP_SIZE / 2 },
});
