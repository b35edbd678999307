import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { matchKeyOf } from '../content/searchWording';
import { GUTTER, useLook } from '../theme/look';
import type { DupeGroup, Keeper, SearchOptions } from '../types/search';
import { counted } from '../utils/wording';
import { Caption } from './Caption';
import { Glyph } from './Glyph';
import { Tap } from './Tap';

const KEEPER_NOTES: Record<Keeper['chosenBy'], string> = {
    hand: 'keeper picked by hand',
    rule: 'keeper by rule',
    nobody: 'no keeper yet',
    rivals: 'your picks met here: tap a star to choose one',
};

interface DupeGroupHeadingProps extends Pick<SearchOptions, 'criteria'> {
    group: DupeGroup;
    position: number;
    chosenBy: Keeper['chosenBy'];
    chosen: boolean;
    onChoose: (position: number) => void;
}

export const DupeGroupHeading = memo(function DupeGroupHeading({
    group,
    criteria,
    position,
    chosenBy,
    chosen,
    onChoose,
}: DupeGroupHeadingProps) {
    const { colors } = useLook();
    return (
        <Tap
            role="radio"
            aria-checked={chosen}
            onPress={() => onChoose(position)}
            style={[styles.heading, { backgroundColor: colors.card, borderColor: colors.hairline }]}
        >
            <View style={styles.texts}>
                <Text variant="titleSmall" numberOfLines={1}>
                    {matchKeyOf(group, criteria)}
                </Text>
                <Caption warning={chosenBy === 'rivals'}>
                    {counted(group.members.length, 'track')} • {KEEPER_NOTES[chosenBy]}
                </Caption>
            </View>
            {group.dependsOnCase && (
                <Text
                    variant="labelSmall"
                    style={[styles.label, { color: colors.onMark, backgroundColor: colors.mark }]}
                >
                    Case differs
                </Text>
            )}
            <Glyph
                name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                color={chosen ? colors.primary : colors.quietText}
            />
        </Tap>
    );
});

const styles = StyleSheet.create({
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: GUTTER,
        paddingVertical: 7,
        borderTopWidth: 1,
    },
    texts: { flex: 1 },
    label: { borderRadius: 9, paddingHorizontal: 7, paddingVertical: 2, overflow: 'hidden' },
});
