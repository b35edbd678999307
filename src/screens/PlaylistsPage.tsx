import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { View } from 'react-native';
import { IconButton } from '../components/controls/IconButton';
import { OPTION_LIST, OptionRow } from '../components/controls/OptionRow';
import { EmptyState } from '../components/display/EmptyState';
import { PageFrame } from '../components/display/PageFrame';
import { useMusicLists } from '../hooks/useMusicLists';
import { deleteOnePlaylist } from '../store/actions/playlists';
import { openMusicLists } from '../store/actions/purging';
import { router } from '../store/router';
import { useCatalog } from '../store/session';
import type { Playlist } from '../types/records';
import { idOf } from '../utils/ids';
import { copies, pluralize } from '../utils/wording';

const renderPlaylist: ListRenderItem<Playlist> = ({ item }) => (
    <OptionRow
        icon={item.kind === 'user' ? 'list-outline' : 'cloud-offline-outline'}
        title={item.name}
        detail={pluralize(item.trackIds.length, 'track') + (item.kind === 'user' ? '' : ' waiting to be removed')}
        onPress={() => router.navigate('Playlist', { id: item.id })}
    >
        <IconButton icon="trash-outline" label={`Delete ${item.name}`} onPress={() => deleteOnePlaylist(item)} />
    </OptionRow>
);

export const PlaylistsPage = () => {
    const playlists = useCatalog((state) => state.playlists);
    const musicLists = useMusicLists();
    const toDelete = musicLists?.reduce((count, list) => count + list.toDelete.length, 0);
    return (
        <PageFrame title="Playlists">
            {!!musicLists?.length && (
                <View style={OPTION_LIST}>
                    <OptionRow
                        icon="laptop-outline"
                        title="To delete in Music"
                        detail={
                            toDelete
                                ? `${copies(toDelete)} on your computer, and the keepers to check`
                                : 'The keepers to check before you delete cloud tracks'
                        }
                        onPress={openMusicLists}
                    />
                </View>
            )}
            {playlists.length === 0 && musicLists?.length === 0 ? (
                <EmptyState
                    icon="list-outline"
                    title="No playlists"
                    detail="Long-press a track in Library to start one."
                />
            ) : (
                <FlashList
                    data={playlists}
                    renderItem={renderPlaylist}
                    keyExtractor={idOf}
                    contentContainerStyle={OPTION_LIST}
                />
            )}
        </PageFrame>
    );
};
