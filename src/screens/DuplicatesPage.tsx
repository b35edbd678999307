import { useCallback, useState } from 'react';
import { CaseCard } from '../components/CaseCard';
import { DupeList } from '../components/DupeList';
import { DupeToolbar } from '../components/DupeToolbar';
import { EmptyNote } from '../components/EmptyNote';
import { IconAction } from '../components/IconAction';
import { NoteLines } from '../components/NoteLines';
import { PageFrame } from '../components/PageFrame';
import { Pill } from '../components/Pill';
import { caseSetting, searchNotes } from '../content/searchWording';
import { layOutMatches } from '../dedupe/dupeRows';
import { underSetting } from '../dedupe/findMatches';
import { useInSteps } from '../hooks/useInSteps';
import { useShortcuts } from '../hooks/useShortcuts';
import { useTrackOrder } from '../hooks/useTrackOrder';
import { exportDuplicates } from '../store/actions/exporting';
import { markGroup, openGetDuplicates } from '../store/actions/searching';
import { router } from '../store/router';
import { useSearchState } from '../store/session';
import type { Matches, Search } from '../types/search';
import { counted } from '../utils/wording';

const ON_GROUPS = {
    filter: () => router.navigate('Filter'),
    purge: () => router.navigate('PurgeConfirm'),
    export: exportDuplicates,
};

interface ResultsProps {
    search: Search;
    matches: Matches;
}

const Results = ({ search, matches }: ResultsProps) => {
    const [order, openSortMenu] = useTrackOrder('Sort within groups');
    const [wantsOnlyDependent, setOnlyDependent] = useState(false);
    const lists = useInSteps(useCallback(() => layOutMatches(matches, order), [matches, order]));

    const { caseSensitive } = search;
    const { length: groupCount } = underSetting(matches, caseSensitive).groups;
    const { length: countIgnoring } = matches.ignoringCase.groups;
    const onlyDependent = wantsOnlyDependent && !caseSensitive && !!lists?.caseOnlyCount;
    const notes = searchNotes(matches, caseSensitive);
    const wouldFind = caseSensitive ? [`Ignoring case would find ${counted(countIgnoring, 'group')}.`] : [];
    const hint = search.rules.length === 0 ? ['Use Filter to choose keepers, or tap a star.'] : [];
    useShortcuts(groupCount > 0 ? ON_GROUPS : {});

    return (
        <PageFrame
            title="Duplicates"
            subtitle={`${counted(groupCount, 'group')}, ${caseSetting(caseSensitive)}`}
            actions={<IconAction icon="swap-vertical" label="Sort" onPress={openSortMenu} />}
        >
            <CaseCard
                matches={matches}
                caseSensitive={caseSensitive}
                dependentCount={lists?.caseOnlyCount ?? 0}
                onlyDependent={onlyDependent}
                onOnlyDependent={setOnlyDependent}
            />
            {lists && (
                <DupeList
                    rows={onlyDependent ? lists.caseOnly : underSetting(lists, caseSensitive)}
                    search={search}
                    header={<NoteLines overList lines={[...hint, ...notes]} />}
                    empty={
                        <EmptyNote
                            icon="checkmark-done-outline"
                            title="No duplicates found"
                            detail={[...wouldFind, ...notes].join('\n')}
                        />
                    }
                    renderToolbar={(chosen) => (
                        <DupeToolbar
                            handlers={{
                                get: openGetDuplicates,
                                ...(groupCount > 0 && { ...ON_GROUPS, markIntentional: () => markGroup(chosen) }),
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
    // The key starts each search at the top, with none of the last one's rows.
    if (search && matches) return <Results key={search.id} search={search} matches={matches} />;
    return (
        <PageFrame title="Duplicates">
            <EmptyNote icon="copy-outline" title={search ? 'Restoring your search' : 'No search yet'}>
                <Pill tone="main" icon="search-outline" label="Get duplicates" onPress={openGetDuplicates} />
            </EmptyNote>
        </PageFrame>
    );
};
