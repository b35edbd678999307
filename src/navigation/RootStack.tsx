import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { GetDuplicatesPage } from '../screens/GetDuplicatesPage';
import { HelpTopicPage } from '../screens/HelpTopicPage';
import { ImportFailuresPage } from '../screens/ImportFailuresPage';
import { PlaylistPage } from '../screens/PlaylistPage';
import { TrackInfoPage } from '../screens/TrackInfoPage';
import { TrashPage } from '../screens/TrashPage';
import { router } from '../store/router';
import { useAppTheme } from '../theme/theme';
import type { StackRoutes } from '../types/routes';
import './coveredPages.css';
import { MainDrawer } from './MainDrawer';

const Stack = createNativeStackNavigator<StackRoutes>();

const PAGE_TITLE = { formatter: () => 'Itunes Duplicate Remover' };

export const RootStack = () => {
    const { dark, colors } = useAppTheme();
    const theme = useMemo(
        () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, ...colors, border: colors.hairline } }),
        [dark, colors],
    );
    return (
        <NavigationContainer ref={router} theme={theme} documentTitle={PAGE_TITLE}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Home" component={MainDrawer} />
                <Stack.Screen name="GetDuplicates" component={GetDuplicatesPage} />
                <Stack.Screen name="TrackInfo" component={TrackInfoPage} />
                <Stack.Screen name="Playlist" component={PlaylistPage} />
                <Stack.Screen name="Trash" component={TrashPage} />
                <Stack.Screen name="HelpTopic" component={HelpTopicPage} />
                <Stack.Screen name="ImportFailures" component={ImportFailuresPage} />
            </Stack.Navigator>
        </NavigationContainer>
    );
};
