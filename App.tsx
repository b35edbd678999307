import Ionicons from '@expo/vector-icons/Ionicons';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorState } from './src/components/display/ErrorState';
import { DoubleTapGuard } from './src/components/root/DoubleTapGuard';
import { ErrorBoundary } from './src/components/root/ErrorBoundary';
import { KeyListener } from './src/components/root/KeyListener';
import { OverlayHost } from './src/navigation/OverlayHost';
import { RootStack } from './src/navigation/RootStack';
import { closeLibrary, openLibrary, startAfresh } from './src/store/actions/launch';
import { useSession } from './src/store/session';
import { blackTheme, lightTheme } from './src/theme/theme';
import { LibraryDamaged } from './src/types/errors';

const TRY_AGAIN: [string, () => unknown] = ['Try again', openLibrary];

void SplashScreen.preventAutoHideAsync();

export const App = () => {
    const theme = useColorScheme() === 'light' ? lightTheme : blackTheme;
    const { engine, failure } = useSession();
    const [fontsLoaded, fontFailure] = useFonts({
        PlusJakartaSans_400Regular,
        PlusJakartaSans_500Medium,
        PlusJakartaSans_600SemiBold,
        PlusJakartaSans_700Bold,
        ...Ionicons.font,
    });
    const ready = (fontsLoaded || !!fontFailure) && (!!engine || !!failure);

    useEffect(() => {
        void openLibrary();
        return () => void closeLibrary();
    }, []);

    useEffect(() => {
        if (ready) SplashScreen.hide();
    }, [ready]);

    return (
        <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
            <SafeAreaProvider>
                <PaperProvider theme={theme}>
                    <StatusBar style={theme.dark ? 'light' : 'dark'} />
                    <DoubleTapGuard>
                        {ready && failure && (
                            <ErrorState
                                title={failure.title}
                                detail={failure.message}
                                actions={
                                    failure instanceof LibraryDamaged
                                        ? [['Start afresh', startAfresh], TRY_AGAIN]
                                        : [TRY_AGAIN]
                                }
                            />
                        )}
                        {ready && engine && (
                            <ErrorBoundary>
                                <OverlayHost>
                                    <RootStack />
                                </OverlayHost>
                                <KeyListener />
                            </ErrorBoundary>
                        )}
                    </DoubleTapGuard>
                </PaperProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({
    root: { flex: 1 },
});
