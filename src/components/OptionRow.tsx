import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { IconName } from '../types/icons';
import { Caption } from './Caption';
import { IconTile } from './IconTile';
import { Tap } from './Tap';

/** For a list of these rows outside a card, to line them up with the page's gutter. */
export const OPTION_LIST = { paddingLeft: 4 };

export interface OptionRowProps {
    title: string;
    detail?: string;
    icon?: IconName;
    onPress?: () => void;
    /** Controls or a mark at the right, outside the row's own tappable part. */
    children?: ReactNode;
}

export const OptionRow = ({ title, detail, icon, onPress, children }: OptionRowProps) => {
    const content = (
        <>
            {icon && <IconTile icon={icon} size={36} />}
            <View style={styles.texts}>
                <Text variant="titleMedium">{title}</Text>
                {!!detail && <Caption>{detail}</Caption>}
            </View>
        </>
    );
    return (
        <View style={[styles.row, !!children && styles.withControls]}>
            {onPress ? (
                <Tap onPress={() => onPress()} style={styles.main}>
                    {content}
                </Tap>
            ) : (
                <View style={styles.main}>{content}</View>
            )}
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    withControls: { paddingRight: 8 },
    main: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        minHeight: 52,
        paddingLeft: 16,
        paddingRight: 8,
        paddingVertical: 8,
    },
    texts: { flex: 1 },
});
