import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { EmptyNote } from '../components/EmptyNote';
import { IconAction } from '../components/IconAction';
import { LibraryAlerts } from '../components/LibraryAlerts';
import { PageFrame } from '../components/PageFrame';
import { Pill } from '../components/Pill';
import { PillRow } from '../components/PillRow';
import { TrackList } from '../components/TrackList';
import { sortTracks } from '../dedupe/trackOrder';
import { useBackButton } from '../hooks/useBackButton';
import { useInSteps } from '../hooks/useInSteps';
import { useTrackOrder } from '../hooks/useTrackOrder';
import { chooseImport, IMPORT_KINDS } from '../store/actions/importing';
import { addToNewPlaylist } from '../store/actions/playlists';
import { openGetDuplicates } from '../store/actions/searching';
import { deleteRecords } from '../store/actions/tracks';
import { useBrowsing } from '../store/browsing';
import { useShelf } from '../store/session';
import type { Track } from '../types/track';
import { toggled } from '../utils/collections';
import { counted, withCommas } from '../utils/wording';

const NONE: ReadonlySet<string> = new Set();

export const LibraryPage = () => {
    const tracks = useShelf((shelves) => shelves.tracks);
    const reveal = useBrowsing((state) => state.reveal);
    const [order, openSortMenu] = useTrackOrder('Sort by');
    const sorting = useCallback(() => sortTracks(tracks, order), [tracks, order]);
    const sorted = useInSteps(sorting) ?? tracks;

    const [checkedIds, setCheckedIds] = useState(NONE);
    const toggle = useCallback(({ id }: Track) => setCheckedIds((ids) => new Set(toggled([...ids], id))), []);
    const endSelection = useCallback(() => setCheckedIds(NONE), []);
    const selecting = checkedIds.size > 0;
    useBackButton(useIsFocused() && selecting ? endSelection : null);

    if (tracks.length === 0) {
        return (
            <PageFrame title="Library">
                <LibraryAlerts />
                <EmptyNote
                    icon="musical-notes-outline"
                    title="Your library is empty"
                    detail="Bring in your music to find its duplicates."
                >
                    {IMPORT_KINDS.map(({ label, icon, start }, index) => (
                        <Pill
                            key={label}
                            tone={index === 0 ? 'main' : 'plain'}
                            icon={icon}
                            label={label}
                            onPress={start}
                        />
                    ))}
                </EmptyNote>
            </PageFrame>
        );
    }

    return (
        <PageFrame
            title={selecting ? `${withCommas(checkedIds.size)} selected` : 'Library'}
            subtitle={counted(tracks.length, 'track')}
            actions={
                selecting ? (
                    <IconAction icon="close" label="End selection" onPress={endSelection} />
                ) : (
                    <>
                        <IconAction icon="swap-vertical" label="Sort" onPress={openSortMenu} />
                        <IconAction icon="add" label="Import" onPress={chooseImport} />
                    </>
                )
            }
            footer={
                selecting ? (
                    <PillRow>
                        <Pill
                            label="Add to new playlist"
                            onPress={() => addToNewPlaylist([...checkedIds], endSelection)}
                        />
                        <Pill
                            tone="destructive"
                            label="Delete"
                            onPress={() => deleteRecords([...checkedIds], endSelection)}
                        />
                    </PillRow>
                ) : (
                    <Pill tone="main" icon="search-outline" label="Get duplicates" onPress={openGetDuplicates} />
                )
            }
        >
            <TrackList
                tracks={sorted}
                header={<LibraryAlerts />}
                checkedIds={checkedIds}
                onToggle={toggle}
                reveal={reveal}
            />
        </PageFrame>
    );
};
