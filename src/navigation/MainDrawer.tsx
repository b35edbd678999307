import { createDrawerNavigator } from '@react-navigation/drawer';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ComponentType, type PropsWithChildren } from 'react';
import { Icon } from '../components/display/Icon';
import { InFront } from '../hooks/useAnnouncement';
import { DeadTracksPage } from '../screens/DeadTracksPage';
import { DuplicatesPage } from '../screens/DuplicatesPage';
import { HelpPage } from '../screens/HelpPage';
import { IntentionalPage } from '../screens/IntentionalPage';
import { LibraryPage } from '../screens/LibraryPage';
import { PlaylistsPage } from '../screens/PlaylistsPage';
import { SettingsPage } from '../screens/SettingsPage';
import { FONTS, useAppTheme } from '../theme/theme';
import type { IconName } from '../types/icons';
import type { DrawerRoutes } from '../types/routes';

const Drawer = createDrawerNavigator<DrawerRoutes>();

const PAGES: [name: keyof DrawerRoutes, title: string, icon: IconName, page: ComponentType][] = [
    ['Library', 'Library', 'musical-notes-outline', LibraryPage],
    ['Duplicates', 'Duplicates', 'copy-outline', DuplicatesPage],
    ['DeadTracks', 'Dead Tracks', 'unlink-outline', DeadTracksPage],
    ['Playlists', 'Playlists', 'list-outline', PlaylistsPage],
    ['Intentional', 'Intentional Duplicates', 'shield-checkmark-outline', IntentionalPage],
    ['Settings', 'Settings', 'settings-outline', SettingsPage],
    ['Help', 'Help', 'help-circle-outline', HelpPage],
];

/** A page stays mounted once it has been opened, also behind another. */
const DrawerPage = ({ children }: PropsWithChildren) => {
    const isFocused = useIsFocused();
    return <InFront value={useContext(InFront) && isFocused}>{children}</InFront>;
};

export const MainDrawer = () => {
    const { colors } = useAppTheme();
    return (
        <Drawer.Navigator
            screenLayout={({ children }) => <DrawerPage>{children}</DrawerPage>}
            screenOptions={{
                headerShown: false,
                drawerType: 'front',
                overlayColor: colors.backdrop,
                drawerStyle: { width: 296, backgroundColor: colors.sheet },
                drawerActiveTintColor: colors.text,
                drawerInactiveTintColor: colors.secondaryText,
                drawerLabelStyle: { fontFamily: FONTS.semibold, fontWeight: '400', fontSize: 15 },
            }}
        >
            {PAGES.map(([name, title, icon, page]) => (
                <Drawer.Screen
                    key={name}
                    name={name}
                    component={page}
                    options={{ title, drawerIcon: ({ color }) => <Icon name={icon} size={22} color={color} /> }}
                />
            ))}
        </Drawer.Navigator>
    );
};
