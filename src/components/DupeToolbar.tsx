import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { TOOLBAR_ITEMS } from '../content/toolbarWording';
import { usePreferences } from '../store/preferences';
import { goHome } from '../store/router';
import { useLook } from '../theme/look';
import type { ToolbarAction } from '../types/records';
import { Glyph } from './Glyph';
import { OptionRow } from './OptionRow';
import { Tap } from './Tap';

interface DupeToolbarProps {
    /** An action without a handler is disabled. */
    handlers: Partial<Record<ToolbarAction, () => void>>;
}

export const DupeToolbar = ({ handlers }: DupeToolbarProps) => {
    const { colors } = useLook();
    const { toolbarOrder, toolbarHidden } = usePreferences();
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
                <Tap key={name} disabled={!handlers[name]} onPress={() => handlers[name]?.()} style={styles.item}>
                    <Glyph name={TOOLBAR_ITEMS[name].icon} size={22} />
                    <Text variant="labelSmall" maxFontSizeMultiplier={1.3} style={styles.label}>
                        {TOOLBAR_ITEMS[name].label}
                    </Text>
                </Tap>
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
        paddingHorizontal: 6,
        borderRadius: 16,
    },
    label: { textAlign: 'center' },
});
