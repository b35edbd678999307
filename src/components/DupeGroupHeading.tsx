import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { keeperNote, matchKeyOf } from '../content/searchWording';
import { GUTTER, useAppTheme } from '../theme/theme';
import type { DupeGroup, Keeper, SearchOptions } from '../types/search';
import { pluralize } from '../utils/wording';
import { Badge } from './Badge';
import { Caption } from './Caption';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface DupeGroupHeadingProps extends Pick<SearchOptions, 'criteria'> {
    group: DupeGroup;
    position: number;
    /** Null for a group that is only previewed. */
    chosenBy: Keeper['chosenBy'] | null;
    intentional: boolean;
    chosen: boolean;
    onChoose: (position: number) => void;
}

export const DupeGroupHeading = memo(function DupeGroupHeading(props: DupeGroupHeadingProps) {
    const { group, criteria, position, chosenBy, intentional, chosen, onChoose } = props;
    const { colors } = useAppTheme();
    return (
        <Touchable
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
                    {pluralize(group.members.length, 'track')} •{' '}
                    {chosenBy ? keeperNote(chosenBy) : 'only ignoring case'}
                    {intentional && ' • intentional'}
                </Caption>
            </View>
            {group.dependsOnCase && <Badge tone="case">Depends on case</Badge>}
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
});
