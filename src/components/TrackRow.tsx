import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { bylineOf, factsOf, lengthOf, spokenTrack } from '../content/trackWording';
import { GUTTER, useLook } from '../theme/look';
import type { IconName } from '../types/icons';
import type { Track, TrackStatus } from '../types/track';
import { shownTitle } from '../utils/wording';
import { Caption } from './Caption';
import { Glyph } from './Glyph';
import { IconTile } from './IconTile';
import { Tap } from './Tap';

const STATUS_ICONS: Record<TrackStatus, IconName> = {
    local: 'musical-note',
    cloud: 'cloud-outline',
    dead: 'unlink-outline',
};

interface TrackRowProps {
    track: Track;
    onPress: () => void;
    onLongPress?: () => void;
    highlighted: boolean;
    /** Given during multi-select. */
    checked?: boolean;
    /** In place of the tile, as a control of its own. */
    leading?: ReactNode;
    trailing?: ReactNode;
    /** The title and the "artist • album" line with letters marked, and what a screen reader says of them. */
    marked?: { title: ReactNode; byline: ReactNode; spoken: string };
}

export const TrackRow = ({
    track,
    onPress,
    onLongPress,
    highlighted,
    checked,
    leading,
    trailing,
    marked,
}: TrackRowProps) => {
    const { colors } = useLook();
    const statusColor = track.status === 'dead' ? colors.error : colors.quietText;
    const lines = marked ? 3 : 1;
    return (
        <View style={[styles.row, (highlighted || checked) && { backgroundColor: colors.tint }]}>
            {highlighted && <View testID="cursor" style={[styles.cursor, { backgroundColor: colors.primary }]} />}
            {leading && <View style={styles.leading}>{leading}</View>}
            <Tap
                role={checked === undefined ? 'button' : 'checkbox'}
                aria-checked={checked}
                aria-selected={highlighted}
                aria-label={spokenTrack(track) + (marked?.spoken ?? '')}
                onPress={onPress}
                onLongPress={onLongPress}
                style={[styles.main, !leading && styles.leftGutter, !trailing && styles.rightGutter]}
            >
                {checked !== undefined ? (
                    <View style={styles.check}>
                        <Glyph name={checked ? 'checkmark-circle' : 'ellipse-outline'} size={26} />
                    </View>
                ) : (
                    !leading && <IconTile icon={STATUS_ICONS[track.status]} size={48} color={colors.quietText} />
                )}
                <View style={styles.texts}>
                    <Text variant="titleMedium" numberOfLines={lines}>
                        {marked?.title ?? shownTitle(track)}
                    </Text>
                    <Caption numberOfLines={lines}>{marked?.byline ?? bylineOf(track)}</Caption>
                    <Caption style={styles.facts}>{factsOf(track)}</Caption>
                </View>
                <View style={styles.side}>
                    <Caption>{lengthOf(track)}</Caption>
                    <Text variant="labelSmall" style={[styles.badge, { color: statusColor, borderColor: statusColor }]}>
                        {track.status}
                    </Text>
                </View>
            </Tap>
            {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    cursor: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 4 },
    main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 72, paddingVertical: 8 },
    leftGutter: { paddingLeft: GUTTER },
    rightGutter: { paddingRight: GUTTER },
    leading: { paddingLeft: 9, paddingRight: 4 },
    trailing: { paddingRight: 9, paddingLeft: 2 },
    check: { width: 48, alignItems: 'center' },
    texts: { flex: 1 },
    facts: { fontSize: 11 },
    side: { alignItems: 'flex-end', gap: 4 },
    badge: { borderWidth: 1, borderRadius: 8, paddingHorizontal: 5, paddingBottom: 1 },
});
