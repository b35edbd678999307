import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { TOOLBAR_ITEMS } from '../../content/toolbarWording';
import { goHome } from '../../store/router';
import { useSettings } from '../../store/settings';
import { useAppTheme } from '../../theme/theme';
import type { ToolbarAction } from '../../types/settings';
import { OptionRow } from '../controls/OptionRow';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';

interface DupeToolbarProps {
    /** An action without a handler is disabled. */
    handlers: Partial<Record<ToolbarAction, () => void>>;
}

export const DupeToolbar = ({ handlers }: DupeToolbarProps) => {
    const { colors } = useAppTheme();
    const { toolbarOrder, toolbarHidden } = useSettings();
    const shown = toolbarOrder.filter((name) => !toolbarHidden.includes(name));
    if (shown.length === 0) {
        return (
            <OptionRow
                icon="settings-outline"
                title="All actions are hidden"
                detail="Tap to show them in Settings"
                onPress={() => goHome('Settings')}
            />
        );
    }
    return (
        <View role="toolbar" testID="toolbar" style={[styles.bar, { borderColor: colors.hairline }]}>
            {shown.map((name) => (
                <Touchable key={name} disabled={!handlers[name]} onPress={() => handlers[name]?.()} style={styles.item}>
                    <Icon name={TOOLBAR_ITEMS[name].icon} size={22} />
                    <Text variant="labelSmall" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                        {TOOLBAR_ITEMS[name].label}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: 4 },
    item: {
        flexGrow: 1,
        flexShrink: 1,
        alignItems: 'center',
        gap: 3,
        paddingVertical: 9,
        paddingHorizontal: 2,
        borderRadius: 16,
    },
});
