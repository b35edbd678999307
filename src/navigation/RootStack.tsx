import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { FilterSheet } from '../screens/FilterSheet';
import { GetDuplicatesPage } from '../screens/GetDuplicatesPage';
import { HelpTopicPage } from '../screens/HelpTopicPage';
import { PlayerSheet } from '../screens/PlayerSheet';
import { PlaylistPage } from '../screens/PlaylistPage';
import { ProgressPage } from '../screens/ProgressPage';
import { PurgeConfirmPage } from '../screens/PurgeConfirmPage';
import { PurgeSummaryPage } from '../screens/PurgeSummaryPage';
import { TrackInfoPage } from '../screens/TrackInfoPage';
import { TrashPage } from '../screens/TrashPage';
import { router } from '../store/router';
import { useLook } from '../theme/look';
import type { StackRoutes } from '../types/routes';
import './coveredPages.css';
import { MainDrawer } from './MainDrawer';

const Stack = createNativeStackNavigator<StackRoutes>();

const PAGE_TITLE = { formatter: () => 'Itunes Duplicate Remover' };

export const RootStack = () => {
    const { dark, colors } = useLook();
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
                {/* Contained, so that on iOS dialogs and toasts still lie above them. */}
                <Stack.Group
                    screenOptions={{
                        presentation: 'containedTransparentModal',
                        animation: 'fade',
                        gestureEnabled: false,
                    }}
                >
                    <Stack.Screen name="Progress" component={ProgressPage} />
                    <Stack.Screen name="Filter" component={FilterSheet} />
                    <Stack.Screen name="Player" component={PlayerSheet} />
                    <Stack.Screen name="PurgeConfirm" component={PurgeConfirmPage} />
                    <Stack.Screen name="PurgeSummary" component={PurgeSummaryPage} />
                </Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
};
