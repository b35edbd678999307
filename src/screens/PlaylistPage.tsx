import { useMemo } from 'react';
import { EmptyNote } from '../components/EmptyNote';
import { IconAction } from '../components/IconAction';
import { PageFrame } from '../components/PageFrame';
import { Pill } from '../components/Pill';
import { PillRow } from '../components/PillRow';
import { TrackList, type RowAction } from '../components/TrackList';
import { useShortcuts } from '../hooks/useShortcuts';
import { exportPlaylist } from '../store/actions/exporting';
import { deleteOnePlaylist, removeTrackFrom, renameOnePlaylist } from '../store/actions/playlists';
import { openedEngine, useShelf } from '../store/session';
import type { PageProps } from '../types/routes';
import { counted } from '../utils/wording';

export const PlaylistPage = ({ route }: PageProps<'Playlist'>) => {
    const { id } = route.params;
    const playlist = useShelf(({ playlists }) => playlists.find((other) => other.id === id));
    const tracks = useMemo(() => openedEngine().catalog.tracksOf(playlist?.trackIds ?? []), [playlist]);
    const remove = useMemo<RowAction>(
        () => ({
            icon: 'remove-circle-outline',
            verb: 'Remove',
            run: (track, position) => removeTrackFrom(id, position, track.id),
        }),
        [id],
    );
    useShortcuts(playlist && tracks.length > 0 ? { export: () => exportPlaylist(playlist) } : {});
    if (!playlist) return null;

    return (
        <PageFrame
            stacked
            title={playlist.name}
            subtitle={counted(tracks.length, 'track')}
            actions={<IconAction icon="create-outline" label="Rename" onPress={() => renameOnePlaylist(playlist)} />}
            footer={
                <PillRow>
                    <Pill
                        icon="share-outline"
                        label="Export"
                        disabled={tracks.length === 0}
                        onPress={() => exportPlaylist(playlist)}
                    />
                    <Pill tone="destructive" label="Delete playlist" onPress={() => deleteOnePlaylist(playlist)} />
                </PillRow>
            }
        >
            {tracks.length === 0 ? (
                <EmptyNote icon="list-outline" title="This playlist is empty" />
            ) : (
                <TrackList tracks={tracks} rowAction={remove} />
            )}
        </PageFrame>
    );
};
