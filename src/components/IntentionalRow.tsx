import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Text } from 'react-native-paper';
import { bylineOf } from '../content/trackWording';
import { unmarkSet } from '../store/actions/searching';
import { openedEngine } from '../store/session';
import { GUTTER, useLook } from '../theme/look';
import type { IntentionalSet } from '../types/records';
import { counted, shownTitle } from '../utils/wording';
import { IconAction } from './IconAction';
import { OPTION_LIST, OptionRow } from './OptionRow';

const ACTIONS = [{ name: 'unmark', label: 'Unmark' }];

interface IntentionalRowProps {
    set: IntentionalSet;
}

export const IntentionalRow = ({ set }: IntentionalRowProps) => {
    const { colors } = useLook();
    const first = openedEngine().catalog.get('tracks', set.trackIds[0]);
    if (!first) return null;
    const unmark = () => unmarkSet(set.id);
    const [title, detail] = [shownTitle(first), `${counted(set.trackIds.length, 'track')} • ${bylineOf(first)}`];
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
            renderRightActions={behind}
            rightThreshold={80}
            onSwipeableOpen={unmark}
        >
            <View
                accessible
                aria-label={`${title}, ${detail}`}
                accessibilityActions={ACTIONS}
                onAccessibilityAction={unmark}
                style={[styles.row, { backgroundColor: colors.background }]}
            >
                <OptionRow icon="shield-checkmark-outline" title={title} detail={detail}>
                    <IconAction icon="close" label={`Unmark ${title}`} onPress={unmark} />
                </OptionRow>
            </View>
        </Swipeable>
    );
};

const styles = StyleSheet.create({
    row: { ...OPTION_LIST, paddingVertical: 6 },
    behind: { justifyContent: 'center', paddingHorizontal: GUTTER + 8 },
});
