import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { View } from 'react-native';
import { EmptyNote } from '../components/EmptyNote';
import { IconAction } from '../components/IconAction';
import { OPTION_LIST, OptionRow } from '../components/OptionRow';
import { PageFrame } from '../components/PageFrame';
import { useMusicLists } from '../hooks/useMusicLists';
import { deleteOnePlaylist } from '../store/actions/playlists';
import { openMusicLists } from '../store/actions/purging';
import { router } from '../store/router';
import { useShelf } from '../store/session';
import type { Playlist } from '../types/records';
import { idOf } from '../utils/ids';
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
    const musicLists = useMusicLists() ?? [];
    const toDelete = musicLists.reduce((count, list) => count + list.toDelete.length, 0);
    return (
        <PageFrame title="Playlists">
            {musicLists.length > 0 && (
                <View style={OPTION_LIST}>
                    <OptionRow
                        icon="laptop-outline"
                        title="To delete in Music"
                        detail={`${counted(toDelete, 'copy', 'copies')} on your computer, and the keepers to check`}
                        onPress={openMusicLists}
                    />
                </View>
            )}
            {playlists.length === 0 ? (
                <EmptyNote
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
