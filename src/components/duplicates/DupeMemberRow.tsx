import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { differingFacts } from '../../content/copyFacts';
import { mismatchText } from '../../content/differenceWording';
import { fateNote, fateReason } from '../../content/fateWording';
import { accessibilityLabelOf, copyFactsOf, dayOf, dotted, shortLocationOf } from '../../content/trackWording';
import { purgedBy, waivableRisk } from '../../dedupe/judging/fates';
import type { Verdict } from '../../dedupe/judging/verdicts';
import { textFieldsOf } from '../../dedupe/matching/candidates';
import { aroundDifferences, caseRuns } from '../../dedupe/matching/caseDifferences';
import { isWhole, shownTitle } from '../../dedupe/trackKinds';
import type { DupeRow } from '../../dedupe/views/dupeRows';
import { useCatalog } from '../../store/session';
import { useAppTheme } from '../../theme/theme';
import type { Criterion } from '../../types/search';
import type { Track } from '../../types/track';
import { capitalised } from '../../utils/wording';
import { Touchable } from '../controls/Touchable';
import { Caption } from '../display/Caption';
import { RowHighlight } from '../display/RowHighlight';
import { DupeFateControl } from './DupeFateControl';
import { DupeStar } from './DupeStar';
import { HighlightedText } from './HighlightedText';

/** How many members a row is told apart from, besides the keeper. A group can be huge. */
const MAX_COMPARED = 8;

interface DupeMemberRowProps {
    row: DupeRow;
    position: number;
    criteria: readonly Criterion[];
    /** Null for a group that the case switch leaves out. */
    verdict: Verdict | null;
    /** Starred by hand, which a track can be without being the keeper when two picks meet. */
    picked: boolean;
    /** A copy that goes without being a sure match says what differs. */
    showsMismatch: boolean;
    highlighted: boolean;
    onOpen: (row: DupeRow) => void;
    onSelect: (position: number) => void;
}

/** The member's texts that some other member writes in another case. */
const caseDifferencesOf = ({ group, track }: DupeRow, criteria: readonly Criterion[]) =>
    (group.dependsOnCase ? textFieldsOf(criteria) : []).flatMap((field) => {
        const runs = caseRuns(group, field, track[field]);
        return runs.some((run) => run.differs) ? { field, runs: aroundDifferences(runs) } : [];
    });

export const DupeMemberRow = memo(function DupeMemberRow(props: DupeMemberRowProps) {
    const { row, position, criteria, verdict, picked, showsMismatch, highlighted, onOpen, onSelect } = props;
    const { group, track } = row;
    const { colors } = useAppTheme();
    const folders = useCatalog((state) => state.folders);
    const libraries = useCatalog((state) => state.musicLibraries);

    const inOtherCase = caseDifferencesOf(row, criteria);
    const title = inOtherCase.find(({ field }) => field === 'title');
    const byline = inOtherCase.filter((text) => text !== title);

    const keeper = verdict?.keeper.track ?? null;
    const judged = verdict?.fateOf(track);
    // The heading says that there is no keeper yet.
    const fate = judged?.outcome === 'stays' && judged.reason === 'noKeeper' ? undefined : judged;
    const others = group.members.slice(0, MAX_COMPARED).concat(keeper ?? []);
    const location = shortLocationOf(track, others, folders);
    const nameOf = (copy: Track) => shortLocationOf(copy, others, folders) || `the copy added ${dayOf(copy.dateAdded)}`;
    const member = { track, keeper, libraries, nameOf };
    const mismatch =
        showsMismatch && fate?.outcome === 'goes' && fate.despite.length === 0 && mismatchText(purgedBy(track, fate));
    const note = fate && dotted([fateNote(fate, member), mismatch && capitalised(mismatch)]);
    const mayBeNamed = group.members.length > 2 && !!fate && !!waivableRisk(fate);
    const spoken = [
        accessibilityLabelOf(track, copyFactsOf(track)),
        location,
        fate && fateReason(fate, member),
        mismatch,
        inOtherCase.length > 0 && `case differs in ${inOtherCase.map(({ field }) => field).join(' and ')}`,
    ];

    return (
        <RowHighlight highlighted={highlighted}>
            <DupeStar row={row} outcome={fate?.outcome} picked={picked} leftOut={!verdict} />
            <View style={styles.body}>
                <Touchable
                    aria-selected={highlighted}
                    aria-label={spoken.filter(Boolean).join(', ')}
                    onPress={() => onOpen(row)}
                    onLongPress={() => onSelect(position)}
                    style={styles.main}
                >
                    <Text variant="titleMedium" numberOfLines={title ? undefined : 1}>
                        {title ? <HighlightedText runs={title.runs} /> : shownTitle(track)}
                    </Text>
                    <Caption testID="facts" warning={!isWhole(track)}>
                        {differingFacts(track, { others, keeper: verdict?.keeper, location, mayBeNamed })}
                    </Caption>
                    {byline.length > 0 && (
                        <Caption>
                            {byline.map(({ field, runs }, index) => (
                                <Fragment key={field}>
                                    {index > 0 && ' • '}
                                    <HighlightedText runs={runs} />
                                </Fragment>
                            ))}
                        </Caption>
                    )}
                </Touchable>
                {fate && <DupeFateControl row={row} fate={fate} />}
                {!!note && (
                    <Text variant="bodySmall" style={[styles.note, fate.outcome === 'goes' && { color: colors.error }]}>
                        {note}
                    </Text>
                )}
            </View>
        </RowHighlight>
    );
});

const styles = StyleSheet.create({
    // Where large text leaves the title too little room, the control moves under it.
    body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, paddingRight: 12 },
    main: { flexGrow: 1, flexBasis: 112, minHeight: 52, justifyContent: 'center', paddingVertical: 5 },
    note: { width: '100%', marginTop: -5, paddingBottom: 5, pointerEvents: 'none' },
});
