import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './src/components/CrashGuard';
import { DialogHost } from './src/components/DialogHost';
import { FailureNote } from './src/components/FailureNote';
import { paperIcons } from './src/components/Glyph';
import { KeyListener } from './src/components/KeyListener';
import { ToastHost } from './src/components/ToastHost';
import { RootStack } from './src/navigation/RootStack';
import { closeLibrary, openLibrary } from './src/store/actions/launch';
import { useSession } from './src/store/session';
import { blackLook, lightLook } from './src/theme/look';

void SplashScreen.preventAutoHideAsync();

export const App = () => {
    const look = useColorScheme() === 'light' ? lightLook : blackLook;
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
        <GestureHandlerRootView style={[styles.root, { backgroundColor: look.colors.background }]}>
            <SafeAreaProvider>
                <PaperProvider theme={look} settings={paperIcons}>
                    <StatusBar style={look.dark ? 'light' : 'dark'} />
                    {ready && failure && (
                        <FailureNote
                            title="The library couldn't be opened"
                            detail={failure}
                            action="Try again"
                            onPress={openLibrary}
                        />
                    )}
                    {ready && engine && (
                        <CrashGuard>
                            <DialogHost>
                                <RootStack />
                            </DialogHost>
                            <ToastHost />
                            <KeyListener />
                        </CrashGuard>
                    )}
                </PaperProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({
    root: { flex: 1 },
});
