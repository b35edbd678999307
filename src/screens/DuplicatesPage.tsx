import { useCallback, useMemo } from 'react';
import { DupeControls } from '../components/DupeControls';
import { DupeList } from '../components/DupeList';
import { DupeToolbar } from '../components/DupeToolbar';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { NoteLines } from '../components/NoteLines';
import { PageFrame } from '../components/PageFrame';
import { PillButton } from '../components/PillButton';
import { caseSetting, emptyResultLines, listNotes } from '../content/searchWording';
import { layOutMatches, rowsOfGroups } from '../dedupe/dupeRows';
import { underSetting } from '../dedupe/findMatches';
import { prepareTextSearch, scopeUnder, shownGroups } from '../dedupe/groupView';
import { useInSteps } from '../hooks/useInSteps';
import { useShortcuts } from '../hooks/useShortcuts';
import { exportDuplicates } from '../store/actions/exporting';
import { openPurgeConfirm } from '../store/actions/purging';
import { markGroup, openFilter, openGetDuplicates } from '../store/actions/searching';
import { chooseOrder } from '../store/actions/sorting';
import { changeGroupView, useGroupView } from '../store/groupView';
import { useSearchState } from '../store/session';
import type { Matches, Search } from '../types/search';
import { pluralize, formatCount } from '../utils/wording';

const ON_GROUPS = { filter: openFilter, purge: openPurgeConfirm, export: () => exportDuplicates('text') };

interface ResultsProps {
    search: Search;
    matches: Matches;
}

const Results = ({ search, matches }: ResultsProps) => {
    const { caseSensitive, criteria, toleranceSec, skipIntentional } = search;
    const { scope: wantedScope, text, order } = useGroupView();
    const scope = scopeUnder(wantedScope, caseSensitive);
    const layout = useInSteps(useCallback(() => layOutMatches(matches, order), [matches, order]));
    useInSteps(useCallback(() => prepareTextSearch(layout?.matches), [layout?.matches]));
    const list = useMemo(
        () => layout && rowsOfGroups(layout, shownGroups(layout.matches, caseSensitive, { scope, text })),
        [layout, caseSensitive, scope, text],
    );

    const { length: groupCount } = underSetting(matches, caseSensitive).groups;
    const shownCount = list?.headerIndices.length ?? 0;
    const preview = scope === 'leftOut';
    const narrowed = scope !== 'all' || text.trim() !== '';
    const canAct = shownCount > 0 && !preview;
    const get = () => openGetDuplicates({ criteria, caseSensitive, toleranceSec, skipIntentional });
    useShortcuts(canAct ? ON_GROUPS : {});

    return (
        <PageFrame
            title="Duplicates"
            subtitle={`${narrowed && !preview ? `${formatCount(shownCount)} of ` : ''}${pluralize(groupCount, 'group')}, ${caseSetting(caseSensitive)}`}
            onGet={get}
            actions={
                <>
                    <IconButton
                        icon="grid-outline"
                        label="Detailed list"
                        disabled={!canAct}
                        onPress={() => exportDuplicates('details')}
                    />
                    <IconButton
                        icon="swap-vertical"
                        label="Sort"
                        onPress={() =>
                            chooseOrder('Sort within groups', order, (chosen) => changeGroupView({ order: chosen }))
                        }
                    />
                </>
            }
        >
            <DupeControls matches={matches} caseSensitive={caseSensitive} scope={scope} text={text} />
            {list && (
                <DupeList
                    {...list}
                    search={search}
                    preview={preview}
                    viewKey={`${scope} ${text}`}
                    header={<NoteLines overList lines={listNotes(search, matches, { preview, narrowed })} />}
                    empty={
                        narrowed && (groupCount > 0 || preview) ? (
                            <EmptyState icon="search-outline" title="No group in this view">
                                <PillButton
                                    label="Show all groups"
                                    onPress={() => changeGroupView({ scope: 'all', text: '' })}
                                />
                            </EmptyState>
                        ) : (
                            <EmptyState
                                icon="checkmark-done-outline"
                                title="No duplicates found"
                                detail={emptyResultLines(search, matches).join('\n')}
                            />
                        )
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
