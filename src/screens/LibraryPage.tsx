import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { ButtonRow } from '../components/controls/ButtonRow';
import { IconButton } from '../components/controls/IconButton';
import { PillButton } from '../components/controls/PillButton';
import { EmptyState } from '../components/display/EmptyState';
import { PageFrame } from '../components/display/PageFrame';
import { LibraryAlerts } from '../components/library/LibraryAlerts';
import { TrackList } from '../components/library/TrackList';
import { IMPORT_ORDER, sortTracks } from '../dedupe/views/trackOrder';
import { useBackButton } from '../hooks/useBackButton';
import { useInSteps } from '../hooks/useInSteps';
import { useTracks } from '../hooks/useTracks';
import { chooseImport, IMPORT_KINDS } from '../store/actions/importing';
import { addToNewPlaylist } from '../store/actions/playlists';
import { openGetDuplicates } from '../store/actions/searching';
import { changeSettings } from '../store/actions/settings';
import { chooseOrder } from '../store/actions/sorting';
import { deleteRecords } from '../store/actions/tracks';
import { useBrowsing } from '../store/browsing';
import { useCatalog } from '../store/session';
import { useSettings } from '../store/settings';
import type { Track, TrackOrder } from '../types/track';
import { toggled } from '../utils/collections';
import { idOf } from '../utils/ids';
import type { Steps } from '../utils/steps';
import { pluralize, formatCount } from '../utils/wording';

const NONE: readonly string[] = [];

/** The key changes with the order, once the list is in that order, so that a new sort starts at the top. */
function* sortedList(tracks: readonly Track[], order: TrackOrder): Steps<{ key: string; tracks: readonly Track[] }> {
    return { key: keyOf(order), tracks: yield* sortTracks(tracks, order) };
}

const keyOf = ({ field, descending }: TrackOrder): string => `${field} ${descending}`;

export const LibraryPage = () => {
    const tracks = useCatalog((state) => state.tracks);
    const reveal = useBrowsing((state) => state.reveal);
    const order = useSettings((settings) => settings.libraryOrder);
    const sorting = useCallback(() => sortedList(tracks, order), [tracks, order]);
    // The library is in import order already, so those rows need not wait.
    const sorted = useInSteps(sorting) ?? (keyOf(order) === keyOf(IMPORT_ORDER) ? { key: keyOf(order), tracks } : null);

    // A track that leaves the library leaves the selection.
    const [tickedIds, setTickedIds] = useState(NONE);
    const checked = useTracks(tickedIds);
    const checkedIds = useMemo(() => new Set(checked.map(idOf)), [checked]);
    const toggle = useCallback(({ id }: Track) => setTickedIds((ids) => toggled(ids, id)), []);
    const endSelection = useCallback(() => setTickedIds(NONE), []);
    const selecting = checkedIds.size > 0;
    useBackButton(useIsFocused() && selecting ? endSelection : null);

    if (tracks.length === 0) {
        return (
            <PageFrame title="Library">
                <LibraryAlerts />
                <EmptyState
                    icon="musical-notes-outline"
                    title="Your library is empty"
                    detail="Bring in your music to find its duplicates."
                >
                    {IMPORT_KINDS.map(({ label, icon, start }, index) => (
                        <PillButton
                            key={label}
                            tone={index === 0 ? 'main' : 'plain'}
                            icon={icon}
                            label={label}
                            onPress={start}
                        />
                    ))}
                </EmptyState>
            </PageFrame>
        );
    }

    return (
        <PageFrame
            title={selecting ? `${formatCount(checkedIds.size)} selected` : 'Library'}
            subtitle={pluralize(tracks.length, 'track')}
            actions={
                selecting ? (
                    <IconButton icon="close" label="End selection" onPress={endSelection} />
                ) : (
                    <>
                        <IconButton
                            icon="swap-vertical"
                            label="Sort"
                            onPress={() =>
                                chooseOrder('Sort by', order, (libraryOrder) => changeSettings({ libraryOrder }))
                            }
                        />
                        <IconButton icon="add" label="Import" onPress={chooseImport} />
                    </>
                )
            }
            footer={
                selecting ? (
                    <ButtonRow>
                        <PillButton
                            label="Add to new playlist"
                            onPress={() => addToNewPlaylist([...checkedIds], endSelection)}
                        />
                        <PillButton tone="destructive" label="Delete" onPress={() => deleteRecords([...checkedIds])} />
                    </ButtonRow>
                ) : (
                    <PillButton tone="main" icon="search-outline" label="Get duplicates" onPress={openGetDuplicates} />
                )
            }
        >
            {sorted ? (
                <TrackList
                    key={sorted.key}
                    tracks={sorted.tracks}
                    header={<LibraryAlerts />}
                    checkedIds={checkedIds}
                    onToggle={toggle}
                    reveal={reveal}
                />
            ) : (
                <EmptyState icon="swap-vertical" title="Sorting" />
            )}
        </PageFrame>
    );
};
