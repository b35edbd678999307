import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { FATE_LABELS } from '../../content/fateWording';
import type { Fate } from '../../dedupe/judging/fates';
import { shownTitle } from '../../dedupe/trackKinds';
import type { DupeRow } from '../../dedupe/views/dupeRows';
import { togglePick } from '../../store/actions/searching';
import { useAppTheme } from '../../theme/theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';

/** Room for the longest word at the usual size of text. */
const WORD_WIDTH = 48;
const MAX_TEXT_SCALE = 1.3;

interface DupeStarProps {
    row: DupeRow;
    /** Missing while the group has no keeper. */
    outcome?: Fate['outcome'];
    picked: boolean;
    /** The case switch leaves the group out, so there is no keeper to pick. */
    leftOut: boolean;
}

/** The column at the left of a member: the star that picks it, over one word for its fate. */
export const DupeStar = ({ row: { group, track }, outcome, picked, leftOut }: DupeStarProps) => {
    const { colors } = useAppTheme();
    const minWidth = 18 + WORD_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
    const isKeeper = outcome === 'keeper';
    const word = (text: string, color: string) => (
        <Text variant="labelMedium" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={{ color }}>
            {text}
        </Text>
    );
    if (leftOut) return <View style={[styles.column, { minWidth }]}>{word('Left out', colors.secondaryText)}</View>;
    return (
        <Touchable
            aria-label={`${isKeeper ? 'Keeper:' : picked ? 'Picked:' : 'Keep'} ${shownTitle(track)}`}
            onPress={() => togglePick(group, track)}
            style={[styles.column, { minWidth }]}
        >
            <Icon
                name={isKeeper ? 'star' : picked ? 'star-half' : 'star-outline'}
                color={isKeeper || picked ? colors.text : colors.secondaryText}
            />
            {outcome && word(FATE_LABELS[outcome], isKeeper || outcome === 'stays' ? colors.text : colors.error)}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    column: {
        alignSelf: 'flex-start',
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: 52,
        paddingHorizontal: 3,
        borderRadius: 16,
    },
});
