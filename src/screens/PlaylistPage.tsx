import { useMemo } from 'react';
import { ButtonRow } from '../components/controls/ButtonRow';
import { IconButton } from '../components/controls/IconButton';
import { PillButton } from '../components/controls/PillButton';
import { EmptyState } from '../components/display/EmptyState';
import { NoteLines } from '../components/display/NoteLines';
import { PageFrame } from '../components/display/PageFrame';
import { TrackList, type RowAction } from '../components/library/TrackList';
import { CLOUD_STEPS, NOT_TRIED_IN_MUSIC } from '../content/musicWording';
import { useShortcuts } from '../hooks/useShortcuts';
import { useTracks } from '../hooks/useTracks';
import { exportPlaylist } from '../store/actions/exporting';
import { deleteOnePlaylist, removeTrackFrom, renameOnePlaylist } from '../store/actions/playlists';
import { useCatalog } from '../store/session';
import type { PageProps } from '../types/routes';
import { pluralize } from '../utils/wording';

export const PlaylistPage = ({ route }: PageProps<'Playlist'>) => {
    const { id } = route.params;
    const playlist = useCatalog(({ playlists }) => playlists.find((other) => other.id === id));
    const tracks = useTracks(playlist?.trackIds);
    const remove = useMemo<RowAction>(
        () => ({
            icon: 'remove-circle-outline',
            verb: 'Remove',
            run: (track, position) => playlist && removeTrackFrom(playlist, position, track),
        }),
        [playlist],
    );
    useShortcuts(playlist && tracks.length > 0 ? { export: () => exportPlaylist(playlist, 'text') } : {});
    if (!playlist) return null;

    return (
        <PageFrame
            stacked
            title={playlist.name}
            subtitle={pluralize(tracks.length, 'track')}
            actions={<IconButton icon="create-outline" label="Rename" onPress={() => renameOnePlaylist(playlist)} />}
            footer={
                <ButtonRow>
                    <PillButton
                        icon="share-outline"
                        label="Export"
                        disabled={tracks.length === 0}
                        onPress={() => exportPlaylist(playlist, 'text')}
                    />
                    {playlist.kind === 'cloudPurge' && (
                        <PillButton
                            label="Detailed list"
                            disabled={tracks.length === 0}
                            onPress={() => exportPlaylist(playlist, 'details')}
                        />
                    )}
                    <PillButton
                        tone="destructive"
                        label="Delete playlist"
                        onPress={() => deleteOnePlaylist(playlist)}
                    />
                </ButtonRow>
            }
        >
            {tracks.length === 0 ? (
                <EmptyState icon="list-outline" title="This playlist is empty" />
            ) : (
                <TrackList
                    repeats
                    tracks={tracks}
                    rowAction={remove}
                    header={
                        playlist.kind === 'cloudPurge' ? (
                            <NoteLines overList lines={[...CLOUD_STEPS, NOT_TRIED_IN_MUSIC]} />
                        ) : undefined
                    }
                />
            )}
        </PageFrame>
    );
};
