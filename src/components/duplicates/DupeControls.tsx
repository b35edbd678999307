import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SCOPE_LABELS, scopeChoices } from '../../content/searchWording';
import { choose } from '../../store/dialogs';
import { narrowGroups } from '../../store/groupView';
import { GUTTER, TAP_SIZE, useAppTheme } from '../../theme/theme';
import type { GroupView } from '../../types/groupView';
import type { Matches } from '../../types/search';
import { SearchPill } from '../controls/SearchPill';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';

interface DupeControlsProps extends Pick<GroupView, 'scope' | 'text'> {
    matches: Matches;
    caseSensitive: boolean;
}

/** The text box and the choice of groups. */
export const DupeControls = ({ matches, caseSensitive, scope, text }: DupeControlsProps) => {
    const { colors } = useAppTheme();
    const chooseScope = async (): Promise<void> => {
        const choices = scopeChoices(matches, caseSensitive).map((choice) => ({
            ...choice,
            current: choice.scope === scope,
        }));
        const chosen = await choose('Show', choices);
        if (chosen) narrowGroups({ scope: chosen.scope });
    };
    const [backgroundColor, color] = scope === 'all' ? [colors.tint, colors.text] : [colors.primary, colors.onPrimary];
    const label = typeof scope === 'string' ? SCOPE_LABELS[scope] : 'To review';
    return (
        <View style={styles.row}>
            <SearchPill
                label="Narrow by title, artist or album"
                placeholder="Title, artist, album"
                text={text}
                onChange={(typed) => narrowGroups({ text: typed })}
            />
            <Touchable aria-label={`Show: ${label}`} onPress={chooseScope} style={[styles.scope, { backgroundColor }]}>
                <Text variant="labelMedium" maxFontSizeMultiplier={1.3} style={{ color }}>
                    {label}
                </Text>
                <Icon name="chevron-down" size={14} color={color} />
            </Touchable>
        </View>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: GUTTER - 8,
        paddingBottom: 8,
    },
    scope: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 12, borderRadius: TAP_SIZE / 2 },
});
