import { Platform, StyleSheet, Text } from 'react-native';
import { switchEffect } from '../../content/caseWording';
import { caseSetting } from '../../content/searchWording';
import { underSetting } from '../../dedupe/matching/findMatches';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { switchCase } from '../../store/actions/searching';
import type { Matches } from '../../types/search';
import { pluralize } from '../../utils/wording';
import { SwitchRow } from '../controls/SwitchRow';

interface CaseSwitchProps {
    caseSensitive: boolean;
    /** Null while the search runs. */
    matches: Matches | null;
}

/** Changes the current search at once, and tells a screen reader the new setting and count. */
export const CaseSwitch = ({ caseSensitive, matches }: CaseSwitchProps) => {
    const count = matches ? `: ${pluralize(underSetting(matches, caseSensitive).groups.length, 'group')}` : '';
    const spoken = `Now ${caseSetting(caseSensitive)}${count}`;
    const announced = useAnnouncement(spoken, caseSensitive);

    return (
        <>
            <SwitchRow
                title="Case-sensitive"
                detail={matches ? switchEffect(matches) : 'Changes this search at once'}
                value={caseSensitive}
                onChange={switchCase}
            />
            {Platform.OS === 'web' && (
                <Text {...announced} style={styles.spokenOnly}>
                    {spoken}
                </Text>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
