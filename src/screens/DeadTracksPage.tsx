import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../components/controls/ButtonRow';
import { PillButton } from '../components/controls/PillButton';
import { EmptyState } from '../components/display/EmptyState';
import { NoteLines } from '../components/display/NoteLines';
import { PageFrame } from '../components/display/PageFrame';
import { TrackList, type RowAction } from '../components/library/TrackList';
import { COMPUTER_EXPLAINED, LOST_EXPLAINED } from '../content/purgeWording';
import { trashedCopyFinder } from '../dedupe/purging/trashedCopies';
import { isLost } from '../dedupe/trackKinds';
import { deleteDead, recheckFiles } from '../store/actions/tracks';
import { useCatalog } from '../store/session';
import { GUTTER } from '../theme/theme';
import type { Track } from '../types/track';
import { pluralize, formatCount } from '../utils/wording';

const DELETE_ONE: RowAction = { icon: 'trash-outline', verb: 'Delete', run: (track) => deleteDead([track]) };

/** Lost tracks and computer entries are listed apart, and Delete all covers only the list that is shown. */
export const DeadTracksPage = () => {
    const tracks = useCatalog((state) => state.tracks);
    const trash = useCatalog((state) => state.trash);
    const lost = useMemo(() => tracks.filter(isLost), [tracks]);
    const onComputer = useMemo(() => tracks.filter((track) => track.onComputer), [tracks]);
    const noteOf = useMemo(() => {
        const hasTrashedCopy = trashedCopyFinder(trash);
        return (track: Track) => (hasTrashedCopy(track) ? 'A good copy is in Settings > Trash' : undefined);
    }, [trash]);

    // The choice never follows the counts, or a second Delete all could reach the other list.
    const [showsLost, setShowsLost] = useState(true);
    const hasTabs = onComputer.length > 0 || !showsLost;
    const shown = showsLost ? lost : onComputer;
    return (
        <PageFrame
            title="Dead Tracks"
            subtitle={pluralize(lost.length, 'lost track')}
            footer={
                <ButtonRow>
                    <PillButton icon="refresh" label="Recheck" onPress={recheckFiles} />
                    {shown.length > 0 && (
                        <PillButton tone="destructive" label="Delete all" onPress={() => deleteDead(shown)} />
                    )}
                </ButtonRow>
            }
        >
            {hasTabs && (
                <View style={styles.lists}>
                    <ButtonRow>
                        <PillButton
                            tone={showsLost ? 'main' : 'plain'}
                            label={`Lost (${formatCount(lost.length)})`}
                            onPress={() => setShowsLost(true)}
                        />
                        <PillButton
                            tone={showsLost ? 'plain' : 'main'}
                            label={`On your computer (${formatCount(onComputer.length)})`}
                            onPress={() => setShowsLost(false)}
                        />
                    </ButtonRow>
                </View>
            )}
            {shown.length === 0 ? (
                <EmptyState
                    icon="unlink-outline"
                    title={hasTabs ? `No ${showsLost ? 'lost tracks' : 'entries from a computer'}` : 'No dead tracks'}
                />
            ) : (
                <TrackList
                    key={String(showsLost)}
                    tracks={shown}
                    rowAction={DELETE_ONE}
                    noteOf={showsLost ? noteOf : undefined}
                    header={<NoteLines overList lines={[showsLost ? LOST_EXPLAINED : COMPUTER_EXPLAINED]} />}
                />
            )}
        </PageFrame>
    );
};

const styles = StyleSheet.create({
    lists: { paddingHorizontal: GUTTER, paddingBottom: 12 },
});
