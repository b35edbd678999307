import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { topicText } from '../../content/purgeWording';
import type { SearchResults } from '../../dedupe/judging/verdicts';
import { offersPreference } from '../../dedupe/purging/preferences';
import { planPurge } from '../../dedupe/purging/purgePlan';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useInSteps } from '../../hooks/useInSteps';
import { keepTheseInstead, removeAllAnyway } from '../../store/actions/reviewing';
import { narrowGroups } from '../../store/groupView';
import { useCatalog } from '../../store/session';
import { GUTTER } from '../../theme/theme';
import type { TopicScope } from '../../types/groupView';
import { RISKS } from '../../types/reasons';
import { IconButton } from '../controls/IconButton';
import { PillButton } from '../controls/PillButton';
import { RowGroup } from '../display/RowGroup';

interface DupeTopicCardProps extends Omit<SearchResults, 'library'> {
    scope: TopicScope;
}

/** Heads the groups that a line of the confirm opened, and keeps that line's count up to date. */
export const DupeTopicCard = ({ scope: { topic, within }, search, groups, judge }: DupeTopicCardProps) => {
    const library = useCatalog((state) => state);
    const plan = useInSteps(
        useCallback(() => planPurge({ search, groups, judge, library }), [search, groups, judge, library]),
    );
    const count = plan?.counted[topic]?.length ?? 0;
    const text = plan && (count > 0 ? topicText(topic, count) : 'Nothing is left to review here.');
    const announced = useAnnouncement(text);
    const risk = RISKS.find((one) => one === topic);
    const canPrefer = offersPreference(topic);
    return (
        <View style={styles.card}>
            <RowGroup>
                <View style={styles.row}>
                    <Text variant="bodyMedium" {...announced} style={styles.text}>
                        {text ?? 'Counting'}
                    </Text>
                    <IconButton icon="close" label="Close the review" onPress={() => narrowGroups(within)} />
                </View>
                {/* They stay when nothing is left, since a change in the card's height would move the list under it. */}
                {(risk || canPrefer) && (
                    <View style={styles.buttons}>
                        {canPrefer && (
                            <PillButton
                                tone="main"
                                label="Keep these instead"
                                disabled={count === 0}
                                onPress={() => keepTheseInstead(topic)}
                            />
                        )}
                        {risk && (
                            <PillButton
                                label="Remove all anyway"
                                disabled={count === 0}
                                onPress={() => removeAllAnyway(risk)}
                            />
                        )}
                    </View>
                )}
            </RowGroup>
        </View>
    );
};

const styles = StyleSheet.create({
    card: { paddingHorizontal: GUTTER - 8, paddingBottom: 8 },
    row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 4, paddingVertical: 4 },
    text: { flex: 1 },
    buttons: { gap: 8, paddingHorizontal: 10, paddingBottom: 8 },
});
