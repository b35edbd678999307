import { StyleSheet, View } from 'react-native';
import { moreCopies, searchNotes } from '../../content/searchWording';
import { underSetting } from '../../dedupe/matching/findMatches';
import { useLookAhead } from '../../hooks/useLookAhead';
import { runSearch } from '../../store/actions/searching';
import { narrowGroups, showAllGroups } from '../../store/groupView';
import { goHome } from '../../store/router';
import { useCatalog } from '../../store/session';
import { GUTTER } from '../../theme/theme';
import type { Matches, Search } from '../../types/search';
import { OptionRow } from '../controls/OptionRow';
import { PillButton } from '../controls/PillButton';
import { Caption } from '../display/Caption';
import { EmptyState } from '../display/EmptyState';
import { RowGroup } from '../display/RowGroup';

interface DupeListFootProps {
    search: Search;
    matches: Matches;
    narrowed: boolean;
    /** The view shows no group. */
    isEmpty: boolean;
}

/** Says why the list is empty, and leads on from there. */
const NoGroups = ({ search, matches, narrowed }: DupeListFootProps) => {
    if (narrowed && underSetting(matches, search.caseSensitive).groups.length > 0) {
        return (
            <EmptyState icon="search-outline" title="No group in this view">
                <PillButton label="Show all groups" onPress={showAllGroups} />
            </EmptyState>
        );
    }
    return (
        <EmptyState icon="checkmark-done-outline" title="No duplicates found">
            {matches.ignoringCase.groups.length > 0 && (
                <PillButton
                    label="Show what case hides"
                    onPress={() => narrowGroups({ scope: 'dependent', text: '' })}
                />
            )}
        </EmptyState>
    );
};

/** What follows the last group: a search that would find more, what was compared, and what was left out. */
export const DupeListFoot = (props: DupeListFootProps) => {
    const { search, matches, narrowed, isEmpty } = props;
    const hasTracks = useCatalog((state) => state.tracks.length > 0);
    const wider = useLookAhead(search, matches);
    if (!hasTracks) {
        return (
            <EmptyState
                icon="musical-notes-outline"
                title="Your library is empty"
                detail="Import some music, and its duplicates will show here."
            >
                <PillButton tone="main" label="Go to Library" onPress={() => goHome('Library')} />
            </EmptyState>
        );
    }
    const coverage = narrowed && !isEmpty ? ['Purge and Export cover only the groups shown.'] : [];
    return (
        <View style={styles.foot}>
            {isEmpty && <NoGroups {...props} />}
            {wider && (
                <RowGroup>
                    <OptionRow
                        icon="albums-outline"
                        title="Search without Album"
                        detail={`Finds ${moreCopies(wider.gain)}`}
                        onPress={() => runSearch(wider.options)}
                    />
                </RowGroup>
            )}
            <View>
                {[...coverage, ...searchNotes(search, matches)].map((line) => (
                    <Caption key={line} style={styles.note}>
                        {line}
                    </Caption>
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    foot: { gap: 12, paddingHorizontal: GUTTER - 8, paddingVertical: 16 },
    note: { textAlign: 'center' },
});
