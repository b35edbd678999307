import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SCOPE_LABELS, scopeChoices } from '../content/searchWording';
import { choose } from '../store/dialogs';
import { changeGroupView } from '../store/groupView';
import { GUTTER, TAP_SIZE, useAppTheme } from '../theme/theme';
import type { GroupView, Matches } from '../types/search';
import { CaseSwitch } from './CaseSwitch';
import { Icon } from './Icon';
import { RowGroup } from './RowGroup';
import { SearchPill } from './SearchPill';
import { Touchable } from './Touchable';

interface DupeControlsProps extends Pick<GroupView, 'scope' | 'text'> {
    matches: Matches;
    caseSensitive: boolean;
}

/** The case switch, the text box and the choice of groups. Its height never changes, so the list stays put. */
export const DupeControls = ({ matches, caseSensitive, scope, text }: DupeControlsProps) => {
    const { colors } = useAppTheme();
    const chooseScope = async (): Promise<void> => {
        const choices = scopeChoices(matches, caseSensitive).map((choice) => ({
            ...choice,
            current: choice.scope === scope,
        }));
        const chosen = await choose('Show', choices);
        if (chosen) changeGroupView({ scope: chosen.scope });
    };
    const [backgroundColor, color] = scope === 'all' ? [colors.tint, colors.text] : [colors.primary, colors.onPrimary];
    return (
        <View style={styles.controls}>
            <RowGroup>
                <CaseSwitch caseSensitive={caseSensitive} matches={matches} />
            </RowGroup>
            <View style={styles.row}>
                <SearchPill
                    label="Narrow by title, artist or album"
                    placeholder="Title, artist, album"
                    text={text}
                    onChange={(typed) => changeGroupView({ text: typed })}
                />
                <Touchable
                    aria-label={`Show: ${SCOPE_LABELS[scope]}`}
                    onPress={chooseScope}
                    style={[styles.scope, { backgroundColor }]}
                >
                    <Text variant="labelMedium" maxFontSizeMultiplier={1.3} style={{ color }}>
                        {SCOPE_LABELS[scope]}
                    </Text>
                    <Icon name="chevron-down" size={14} color={color} />
                </Touchable>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    controls: { paddingHorizontal: GUTTER - 8, paddingTop: 2, paddingBottom: 6, gap: 6 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    scope: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 12, borderRadius: TAP_SIZE / 2 },
});
