import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { EmptyNote } from '../components/EmptyNote';
import { IconAction } from '../components/IconAction';
import { OPTION_LIST, OptionRow } from '../components/OptionRow';
import { PageFrame } from '../components/PageFrame';
import { deleteOnePlaylist } from '../store/actions/playlists';
import { router } from '../store/router';
import { useShelf } from '../store/session';
import type { Playlist } from '../types/records';
import { counted } from '../utils/wording';

const renderPlaylist: ListRenderItem<Playlist> = ({ item }) => (
    <OptionRow
        icon={item.kind === 'user' ? 'list-outline' : 'cloud-offline-outline'}
        title={item.name}
        detail={counted(item.trackIds.length, 'track') + (item.kind === 'user' ? '' : ' waiting to be removed')}
        onPress={() => router.navigate('Playlist', { id: item.id })}
    >
        <IconAction icon="trash-outline" label={`Delete ${item.name}`} onPress={() => deleteOnePlaylist(item)} />
    </OptionRow>
);

export const PlaylistsPage = () => {
    const playlists = useShelf((shelves) => shelves.playlists);
    return (
        <PageFrame title="Playlists">
            {playlists.length === 0 ? (
                <EmptyNote
                    icon="list-outline"
                    title="No playlists"
                    detail="Long-press a track in Library to start one."
                />
            ) : (
                <FlashList data={playlists} renderItem={renderPlaylist} contentContainerStyle={OPTION_LIST} />
            )}
        </PageFrame>
    );
};
