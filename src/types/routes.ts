import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SearchOptions } from './search';

export type DrawerRoutes = Record<
    'Library' | 'Duplicates' | 'DeadTracks' | 'Playlists' | 'Intentional' | 'Settings' | 'Help',
    undefined
>;

export type StackRoutes = {
    Home: NavigatorScreenParams<DrawerRoutes> | undefined;
    GetDuplicates: { options: SearchOptions } | undefined;
    TrackInfo: { position: number };
    Playlist: { id: string };
    Trash: undefined;
    ImportFailures: undefined;
    HelpTopic: { position: number };
};

export type PageProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
