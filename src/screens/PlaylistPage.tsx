import { useMemo } from 'react';
import { EmptyNote } from '../components/EmptyNote';
import { IconAction } from '../components/IconAction';
import { PageFrame } from '../components/PageFrame';
import { Pill } from '../components/Pill';
import { PillRow } from '../components/PillRow';
import { TrackList, type RowAction } from '../components/TrackList';
import { useShortcuts } from '../hooks/useShortcuts';
import { useTracks } from '../hooks/useTracks';
import { exportPlaylist } from '../store/actions/exporting';
import { deleteOnePlaylist, removeTrackFrom, renameOnePlaylist } from '../store/actions/playlists';
import { useShelf } from '../store/session';
import type { PageProps } from '../types/routes';
import { counted } from '../utils/wording';

export const PlaylistPage = ({ route }: PageProps<'Playlist'>) => {
    const { id } = route.params;
    const playlist = useShelf(({ playlists }) => playlists.find((other) => other.id === id));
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
            subtitle={counted(tracks.length, 'track')}
            actions={
                <>
                    {playlist.kind === 'cloudPurge' && (
                        <IconAction
                            icon="grid-outline"
                            label="Detailed list"
                            disabled={tracks.length === 0}
                            onPress={() => exportPlaylist(playlist, 'details')}
                        />
                    )}
                    <IconAction icon="create-outline" label="Rename" onPress={() => renameOnePlaylist(playlist)} />
                </>
            }
            footer={
                <PillRow>
                    <Pill
                        icon="share-outline"
                        label="Export"
                        disabled={tracks.length === 0}
                        onPress={() => exportPlaylist(playlist, 'text')}
                    />
                    <Pill tone="destructive" label="Delete playlist" onPress={() => deleteOnePlaylist(playlist)} />
                </PillRow>
            }
        >
            {tracks.length === 0 ? (
                <EmptyNote icon="list-outline" title="This playlist is empty" />
            ) : (
                <TrackList repeats tracks={tracks} rowAction={remove} />
            )}
        </PageFrame>
    );
};
