import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { bylineOf, factsOf, lengthOf, accessibilityLabelOf, statusOf } from '../../content/trackWording';
import { isBlank } from '../../dedupe/matching/matchText';
import { isWhole, kindOf, shownTitle, type TrackKind } from '../../dedupe/trackKinds';
import { GUTTER, useAppTheme } from '../../theme/theme';
import type { IconName } from '../../types/icons';
import type { Track } from '../../types/track';
import { Touchable } from '../controls/Touchable';
import { Badge } from '../display/Badge';
import { Caption } from '../display/Caption';
import { Icon } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { RowHighlight } from '../display/RowHighlight';

const KIND_ICONS: Record<TrackKind, IconName> = {
    local: 'musical-note',
    cloud: 'cloud-outline',
    computer: 'laptop-outline',
    lost: 'unlink-outline',
};

interface TrackRowProps {
    track: Track;
    onPress: () => void;
    onLongPress: () => void;
    highlighted: boolean;
    /** Given during multi-select. */
    checked?: boolean;
    note?: string;
    trailing?: ReactNode;
}

export const TrackRow = ({ track, onPress, onLongPress, highlighted, checked, note, trailing }: TrackRowProps) => {
    const { colors } = useAppTheme();
    const facts = factsOf(track);
    return (
        <RowHighlight highlighted={highlighted} checked={checked}>
            <Touchable
                role={checked === undefined ? 'button' : 'checkbox'}
                aria-checked={checked}
                aria-selected={highlighted}
                aria-label={accessibilityLabelOf(track, facts) + (note ? `, ${note}` : '')}
                onPress={onPress}
                onLongPress={onLongPress}
                style={[styles.main, !trailing && styles.rightGutter]}
            >
                {checked === undefined ? (
                    <IconTile icon={KIND_ICONS[kindOf(track)]} size={48} color={colors.secondaryText} />
                ) : (
                    <View style={styles.check}>
                        <Icon name={checked ? 'checkmark-circle' : 'ellipse-outline'} size={26} />
                    </View>
                )}
                <View style={styles.texts}>
                    <View style={styles.line}>
                        {/* A file's name is all that tells untagged files apart, so it is shown whole. */}
                        <Text
                            variant="titleMedium"
                            numberOfLines={isBlank(track.title) ? undefined : 1}
                            style={styles.texts}
                        >
                            {shownTitle(track)}
                        </Text>
                        <Caption>{lengthOf(track)}</Caption>
                    </View>
                    <View style={[styles.line, styles.wrapping]}>
                        <Caption numberOfLines={1} style={styles.byline}>
                            {bylineOf(track)}
                        </Caption>
                        <Badge tone={isWhole(track) ? 'plain' : 'warning'}>{statusOf(track)}</Badge>
                    </View>
                    <Caption>{facts}</Caption>
                    {!!note && <Text variant="labelMedium">{note}</Text>}
                </View>
            </Touchable>
            {trailing && <View style={styles.trailing}>{trailing}</View>}
        </RowHighlight>
    );
};

const styles = StyleSheet.create({
    main: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: 72,
        paddingVertical: 8,
        paddingLeft: GUTTER,
    },
    rightGutter: { paddingRight: GUTTER },
    trailing: { paddingRight: 9, paddingLeft: 2 },
    check: { width: 48, alignItems: 'center' },
    texts: { flex: 1 },
    line: { flexDirection: 'row', alignItems: 'center', columnGap: 8 },
    // A badge that would leave the byline less than its basis moves under it.
    wrapping: { flexWrap: 'wrap' },
    byline: { flexGrow: 1, flexBasis: 104 },
});
