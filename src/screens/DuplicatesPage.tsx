import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/controls/IconButton';
import { PillButton } from '../components/controls/PillButton';
import { EmptyState } from '../components/display/EmptyState';
import { NoteLines } from '../components/display/NoteLines';
import { PageFrame } from '../components/display/PageFrame';
import { RowGroup } from '../components/display/RowGroup';
import { CaseSwitch } from '../components/duplicates/CaseSwitch';
import { DupeControls } from '../components/duplicates/DupeControls';
import { DupeList } from '../components/duplicates/DupeList';
import { DupeListFoot } from '../components/duplicates/DupeListFoot';
import { DupeToolbar } from '../components/duplicates/DupeToolbar';
import { DupeTopicCard } from '../components/duplicates/DupeTopicCard';
import { groupCountLine } from '../content/searchWording';
import { DETAILED_LIST, SORT_WITHIN_GROUPS } from '../content/toolbarWording';
import { markedIds } from '../dedupe/marks';
import { underSetting } from '../dedupe/matching/findMatches';
import { layOutMatches } from '../dedupe/views/dupeRows';
import { groupsInView } from '../dedupe/views/groupView';
import { useInSteps } from '../hooks/useInSteps';
import { useJudge } from '../hooks/useJudge';
import { useShortcuts } from '../hooks/useShortcuts';
import { exportDuplicates } from '../store/actions/exporting';
import { openPurgeConfirm } from '../store/actions/purging';
import { markGroup, openFilter, openGetDuplicates } from '../store/actions/searching';
import { chooseOrder } from '../store/actions/sorting';
import { choose } from '../store/dialogs';
import { sortWithinGroups, useGroupView } from '../store/groupView';
import { useCatalog, useSearchState } from '../store/session';
import { GUTTER } from '../theme/theme';
import type { Matches, Search } from '../types/search';
import type { TrackOrder } from '../types/track';

const ON_GROUPS = { filter: openFilter, purge: openPurgeConfirm, export: () => exportDuplicates('text') };

const offerMore = async (order: TrackOrder): Promise<void> => {
    const chosen = await choose('More', [SORT_WITHIN_GROUPS, DETAILED_LIST]);
    if (chosen === DETAILED_LIST) exportDuplicates('details');
    else if (chosen) await chooseOrder(chosen.label, order, sortWithinGroups);
};

interface ResultsProps {
    search: Search;
    matches: Matches;
}

const Results = ({ search, matches }: ResultsProps) => {
    const { caseSensitive, criteria, toleranceSec, skipIntentional } = search;
    const { scope, text, order } = useGroupView();
    const view = useMemo(() => ({ scope, text }), [scope, text]);
    const judge = useJudge(search);
    const sets = useCatalog((state) => state.intentionalSets);
    const intentionalIds = useMemo(() => markedIds(sets), [sets]);
    const layout = useInSteps(useCallback(() => layOutMatches(matches, order), [matches, order]));
    const shown = useMemo(() => {
        if (!layout) return null;
        const groups = groupsInView(layout.matches, caseSensitive, view);
        return { ...groups, rows: layout.rowsOf(groups.listed) };
    }, [layout, caseSensitive, view]);

    const { length: groupCount } = underSetting(matches, caseSensitive).groups;
    const counts = { covered: shown?.covered.length ?? 0, listed: shown?.listed.length ?? 0 };
    const narrowed = scope !== 'all' || text.trim() !== '';
    const canAct = counts.covered > 0;
    const get = () => openGetDuplicates({ criteria, caseSensitive, toleranceSec, skipIntentional });
    useShortcuts(canAct ? ON_GROUPS : {});

    return (
        <PageFrame
            title="Duplicates"
            subtitle={groupCountLine(groupCount, caseSensitive, narrowed ? counts : undefined)}
            onGet={get}
            actions={
                <IconButton icon="ellipsis-vertical" label="More" disabled={!canAct} onPress={() => offerMore(order)} />
            }
        >
            <View style={styles.caseSwitch}>
                <RowGroup>
                    <CaseSwitch caseSensitive={caseSensitive} matches={matches} />
                </RowGroup>
            </View>
            {layout && shown && (
                <DupeList
                    rows={shown.rows}
                    search={search}
                    judge={judge}
                    intentionalIds={intentionalIds}
                    view={view}
                    header={
                        <>
                            <DupeControls matches={matches} caseSensitive={caseSensitive} {...view} />
                            {typeof scope === 'object' && (
                                <DupeTopicCard
                                    key={scope.topic}
                                    scope={scope}
                                    search={search}
                                    groups={shown.covered}
                                    judge={judge}
                                />
                            )}
                            {typeof scope === 'string' && counts.listed > 0 && search.rules.length === 0 && (
                                <NoteLines
                                    overList
                                    lines={[
                                        canAct
                                            ? 'Use Filter to choose keepers, or tap a star.'
                                            : 'Turn the switch off to choose keepers.',
                                    ]}
                                />
                            )}
                        </>
                    }
                    footer={
                        <DupeListFoot
                            search={search}
                            matches={layout.matches}
                            narrowed={narrowed}
                            isEmpty={counts.listed === 0}
                        />
                    }
                    renderToolbar={(chosen) => (
                        <DupeToolbar
                            handlers={{
                                get,
                                ...(canAct && { ...ON_GROUPS, markIntentional: () => markGroup(chosen, criteria) }),
                            }}
                        />
                    )}
                />
            )}
        </PageFrame>
    );
};

export const DuplicatesPage = () => {
    const search = useSearchState((state) => state.search);
    const matches = useSearchState((state) => state.matches);
    const failure = useSearchState((state) => state.failure);
    // The key starts each search at the top, with none of the last one's rows.
    if (search && matches) return <Results key={search.id} search={search} matches={matches} />;
    return (
        <PageFrame title="Duplicates">
            <EmptyState
                icon="copy-outline"
                title={failure?.title ?? (search ? 'Restoring your search' : 'No search yet')}
                detail={failure?.message}
            >
                <PillButton tone="main" icon="search-outline" label="Get duplicates" onPress={openGetDuplicates} />
            </EmptyState>
        </PageFrame>
    );
};

const styles = StyleSheet.create({
    caseSwitch: { paddingHorizontal: GUTTER - 8, paddingTop: 2, paddingBottom: 6 },
});
