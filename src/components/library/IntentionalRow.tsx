import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Text } from 'react-native-paper';
import { bylineOf } from '../../content/trackWording';
import { shownTitle } from '../../dedupe/trackKinds';
import { useTracks } from '../../hooks/useTracks';
import { unmarkSet } from '../../store/actions/searching';
import { openTrackInfo } from '../../store/actions/tracks';
import { CARD_RADIUS, GUTTER, useAppTheme } from '../../theme/theme';
import type { IntentionalSet } from '../../types/records';
import { pluralize } from '../../utils/wording';
import { IconButton } from '../controls/IconButton';
import { OptionRow } from '../controls/OptionRow';
import { RowGroup } from '../display/RowGroup';

interface IntentionalRowProps {
    set: IntentionalSet;
}

export const IntentionalRow = ({ set }: IntentionalRowProps) => {
    const { colors } = useAppTheme();
    const members = useTracks(set.trackIds);
    // In a browser, a swipe that ends on the row also clicks it.
    const swiping = useRef(false);
    if (members.length === 0) return null;
    const unmark = () => unmarkSet(set);
    const title = shownTitle(members[0]);
    const behind = () => (
        <View aria-hidden style={[styles.behind, { backgroundColor: colors.destructive }]}>
            <Text variant="labelLarge" style={{ color: colors.onDestructive }}>
                Unmark
            </Text>
        </View>
    );
    return (
        // The key stops a recycled row from inheriting another's swipe.
        <Swipeable
            key={set.id}
            testID="intentional-set"
            containerStyle={styles.row}
            renderRightActions={behind}
            rightThreshold={80}
            onSwipeableOpenStartDrag={() => (swiping.current = true)}
            onSwipeableClose={() => (swiping.current = false)}
            onSwipeableOpen={() => {
                swiping.current = false;
                unmark();
            }}
        >
            <RowGroup>
                <OptionRow
                    icon="shield-checkmark-outline"
                    title={title}
                    detail={`${pluralize(members.length, 'track')} • ${bylineOf(members[0])}`}
                    onPress={() => swiping.current || openTrackInfo(members, 0)}
                >
                    <IconButton icon="close" label={`Unmark ${title}`} onPress={unmark} />
                </OptionRow>
            </RowGroup>
        </Swipeable>
    );
};

const styles = StyleSheet.create({
    row: { marginHorizontal: GUTTER, marginBottom: 10, borderRadius: CARD_RADIUS },
    behind: { justifyContent: 'center', paddingHorizontal: GUTTER + 8, borderRadius: CARD_RADIUS },
});
