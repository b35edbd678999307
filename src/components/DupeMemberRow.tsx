import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { fateControl, fateReason } from '../content/fateWording';
import { copyFactsOf, lengthOf, shortLocationOf, accessibilityLabelOf, statusOf } from '../content/trackWording';
import { aroundDifferences, caseRuns } from '../dedupe/caseDifferences';
import type { DupeRow } from '../dedupe/dupeRows';
import { isBlank } from '../dedupe/matchText';
import { isWhole, shownTitle } from '../dedupe/trackKinds';
import type { Verdict } from '../dedupe/verdicts';
import { toggleFate, togglePick } from '../store/actions/searching';
import { useCatalog } from '../store/session';
import { FONTS, GUTTER, useAppTheme } from '../theme/theme';
import { TEXT_FIELDS, type Criterion } from '../types/search';
import { Caption } from './Caption';
import { IconButton } from './IconButton';
import { HighlightedText } from './HighlightedText';
import { RowHighlight } from './RowHighlight';
import { Touchable } from './Touchable';

/** How many other members a row's location is told apart from. */
const MAX_COMPARED = 8;

interface DupeMemberRowProps {
    row: DupeRow;
    position: number;
    criteria: readonly Criterion[];
    /** Null for a group that is only previewed. */
    verdict: Verdict | null;
    /** Starred by hand, which a track can be without being the keeper when two picks meet. */
    picked: boolean;
    highlighted: boolean;
    onOpen: (row: DupeRow) => void;
    onSelect: (position: number) => void;
}

/** The texts to show: the title, and an artist or album unless the heading already gives it exactly. */
const textsOf = ({ group, track }: DupeRow, criteria: readonly Criterion[]) =>
    TEXT_FIELDS.filter((field) => !isBlank(track[field])).flatMap((field) => {
        const matched = criteria.includes(field) && !group.identicalFiles;
        const runs = matched && group.dependsOnCase ? caseRuns(group, field, track[field]) : [];
        const differs = runs.some((run) => run.differs);
        if (matched && !differs && field !== 'title') return [];
        return { field, differs, runs: differs ? aroundDifferences(runs) : [{ text: track[field], differs }] };
    });

/** Lets a line break only between two facts. */
const keepPartsWhole = (facts: string): string => facts.replace(/(?<!•) /g, '\u00a0');

export const DupeMemberRow = memo(function DupeMemberRow(props: DupeMemberRowProps) {
    const { row, position, criteria, verdict, picked, highlighted, onOpen, onSelect } = props;
    const { group, track } = row;
    const { colors } = useAppTheme();
    const folders = useCatalog((state) => state.folders);
    const libraries = useCatalog((state) => state.musicLibraries);

    const texts = textsOf(row, criteria);
    const title = texts.find(({ field }) => field === 'title');
    const byline = texts.filter((text) => text !== title);
    const differing = texts.filter(({ differs }) => differs).map(({ field }) => field);
    const location = shortLocationOf(track, group.members.slice(0, MAX_COMPARED), folders);
    const facts = copyFactsOf(track);

    const keeper = verdict?.keeper.track ?? null;
    const fate = verdict?.fateOf(track);
    const isKeeper = fate?.outcome === 'keeper';
    const isPlainGo = fate?.outcome === 'goes' && fate.despite.length === 0 && fate.keeper === keeper;
    const isUndecided = fate?.outcome === 'stays' && fate.reason === 'noKeeper';
    const reason = fate && !isUndecided ? fateReason(fate, { track, keeper, libraries }) : '';
    const control = fate && fateControl(fate);
    const spoken = [
        accessibilityLabelOf(track, facts),
        location,
        reason,
        differing.length > 0 && `case differs in ${differing.join(' and ')}`,
    ];

    return (
        <RowHighlight highlighted={highlighted}>
            <View style={styles.star}>
                {verdict && (
                    <IconButton
                        icon={isKeeper ? 'star' : picked ? 'star-half' : 'star-outline'}
                        label={`${isKeeper ? 'Keeper:' : picked ? 'Picked:' : 'Keep'} ${shownTitle(track)}`}
                        onPress={() => togglePick(group, track)}
                    />
                )}
            </View>
            <Touchable
                aria-selected={highlighted}
                aria-label={spoken.filter(Boolean).join(', ')}
                onPress={() => onOpen(row)}
                onLongPress={() => onSelect(position)}
                style={[styles.main, !control && styles.toGutter]}
            >
                <Text variant="titleMedium" numberOfLines={title && !title.differs ? 1 : undefined}>
                    {title ? <HighlightedText runs={title.runs} /> : shownTitle(track)}
                </Text>
                {byline.length > 0 && (
                    <Caption numberOfLines={byline.some(({ differs }) => differs) ? undefined : 1}>
                        {byline.map(({ field, runs }, index) => (
                            <Fragment key={field}>
                                {index > 0 && ' • '}
                                <HighlightedText runs={runs} />
                            </Fragment>
                        ))}
                    </Caption>
                )}
                <Caption style={styles.small}>
                    {keepPartsWhole([lengthOf(track), facts].filter(Boolean).join(' • '))}
                </Caption>
                <Caption style={styles.small}>
                    {isPlainGo && <Text style={[styles.verdict, { color: colors.error }]}>{reason} • </Text>}
                    <Caption warning={!isWhole(track)} style={styles.small}>
                        {statusOf(track)}
                    </Caption>
                    {!!location && location !== shownTitle(track) && ` • ${location}`}
                </Caption>
                {!!reason && !isKeeper && !isPlainGo && (
                    <Text variant="labelMedium" style={fate?.outcome === 'goes' && { color: colors.error }}>
                        {reason}
                    </Text>
                )}
            </Touchable>
            {!!control && (
                <Touchable
                    aria-label={`${control}: ${shownTitle(track)}`}
                    onPress={() => toggleFate(group, track)}
                    style={[styles.control, { backgroundColor: colors.tint }]}
                >
                    <Text variant="labelSmall" maxFontSizeMultiplier={1.3} style={styles.controlLabel}>
                        {control}
                    </Text>
                </Touchable>
            )}
        </RowHighlight>
    );
});

const styles = StyleSheet.create({
    star: { minWidth: GUTTER, paddingLeft: 9, paddingRight: 2 },
    main: { flex: 1, justifyContent: 'center', paddingVertical: 9 },
    toGutter: { paddingRight: GUTTER },
    small: { fontSize: 11, lineHeight: 16 },
    verdict: { fontFamily: FONTS.bold, fontSize: 12 },
    control: { width: 66, justifyContent: 'center', marginLeft: 6, marginRight: 12, borderRadius: 16 },
    controlLabel: { textAlign: 'center' },
});
