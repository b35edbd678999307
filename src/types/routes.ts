import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type DrawerRoutes = Record<
    'Library' | 'Duplicates' | 'DeadTracks' | 'Playlists' | 'Intentional' | 'Settings' | 'Help',
    undefined
>;

export type StackRoutes = {
    Home: NavigatorScreenParams<DrawerRoutes> | undefined;
    GetDuplicates: undefined;
    TrackInfo: { position: number };
    Playlist: { id: string };
    Trash: undefined;
    HelpTopic: { position: number };
    Progress: undefined;
    Filter: undefined;
    Player: { trackId: string };
    PurgeConfirm: undefined;
    PurgeSummary: undefined;
};

export type PageProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
