import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { caseNote } from '../../content/caseWording';
import { headingOf, keeperNote, matchKeyOf } from '../../content/searchWording';
import { dotted } from '../../content/trackWording';
import { textFieldsOf } from '../../dedupe/matching/candidates';
import { GUTTER, useAppTheme } from '../../theme/theme';
import type { DupeGroup, Keeper, SearchOptions } from '../../types/search';
import { pluralize } from '../../utils/wording';
import { Touchable } from '../controls/Touchable';
import { Caption } from '../display/Caption';
import { Icon } from '../display/Icon';
import { HighlightedText } from './HighlightedText';

interface DupeGroupHeadingProps extends Pick<SearchOptions, 'criteria' | 'caseSensitive'> {
    group: DupeGroup;
    position: number;
    /** Null for a group that the case switch leaves out. */
    chosenBy: Keeper['chosenBy'] | null;
    intentional: boolean;
    chosen: boolean;
    onChoose: (position: number) => void;
}

export const DupeGroupHeading = memo(function DupeGroupHeading(props: DupeGroupHeadingProps) {
    const { group, criteria, caseSensitive, position, chosenBy, intentional, chosen, onChoose } = props;
    const { colors } = useAppTheme();
    const heading = useMemo(() => headingOf(group, criteria), [group, criteria]);
    const note = useMemo(
        () => group.dependsOnCase && caseNote(group, textFieldsOf(criteria), caseSensitive),
        [group, criteria, caseSensitive],
    );
    const caption = dotted([
        pluralize(group.members.length, 'track'),
        chosenBy ? keeperNote(chosenBy) : 'not purged or exported',
        intentional && 'intentional',
    ]);
    return (
        <Touchable
            role="radio"
            aria-label={dotted([matchKeyOf(group, criteria), caption, note && note.map(({ text }) => text).join('')])}
            aria-checked={chosen}
            onPress={() => onChoose(position)}
            style={[styles.heading, { backgroundColor: colors.card, borderColor: colors.hairline }]}
        >
            <View style={styles.texts}>
                <Text variant="titleSmall" numberOfLines={1}>
                    {heading}
                </Text>
                <Caption warning={chosenBy === 'rivals'}>{caption} </Caption>
                {note && (
                    <View style={styles.note}>
                        <Text
                            aria-hidden
                            variant="labelMedium"
                            style={[styles.caseMark, { color: colors.onHighlight, backgroundColor: colors.highlight }]}
                        >
                            Aa
                        </Text>
                        <Text variant="bodySmall" style={styles.texts}>
                            <HighlightedText runs={note} />
                        </Text>
                    </View>
                )}
            </View>
            <Icon
                name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                color={chosen ? colors.primary : colors.secondaryText}
            />
        </Touchable>
    );
});

const styles = StyleSheet.create({
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: GUTTER,
        paddingVertical: 5,
        borderTopWidth: 1,
    },
    texts: { flex: 1 },
    note: { flexDirection: 'row', alignItems: 'flex-start', gap: 6, marginTop: 1 },
    caseMark: { marginTop: 1, paddingHorizontal: 3, borderRadius: 5, overflow: 'hidden' },
});
