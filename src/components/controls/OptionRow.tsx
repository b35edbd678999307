import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';
import { useAppTheme } from '../../theme/theme';
import type { IconName } from '../../types/icons';
import { IconTile } from '../display/IconTile';

/** For a list of these rows outside a card, to line them up with the page's gutter. */
export const OPTION_LIST = { paddingLeft: 4 };

export interface OptionRowProps {
    title: string;
    detail?: string;
    icon?: IconName;
    onPress?: () => void;
    /** Controls or an icon at the right, outside the row's own tappable part. */
    children?: ReactNode;
}

export const OptionRow = ({ title, detail, icon, onPress, children }: OptionRowProps) => {
    const { fonts } = useAppTheme();
    return (
        <View style={[styles.row, !!children && styles.withControls]}>
            <List.Item
                title={title}
                titleStyle={fonts.titleMedium}
                titleNumberOfLines={0}
                description={detail}
                descriptionStyle={fonts.bodySmall}
                descriptionNumberOfLines={0}
                left={icon && (() => <IconTile icon={icon} size={36} />)}
                {...(onPress
                    ? { role: 'button', onPress: () => onPress() }
                    : { accessible: false, pointerEvents: 'none' })}
                style={styles.item}
                containerStyle={styles.container}
                contentStyle={styles.texts}
            />
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    withControls: { paddingRight: 8 },
    item: { flex: 1, minHeight: 52, justifyContent: 'center', paddingLeft: 16, paddingRight: 12 },
    container: { alignItems: 'center', gap: 12, marginVertical: 0 },
    texts: { flex: 1, paddingLeft: 0 },
});
