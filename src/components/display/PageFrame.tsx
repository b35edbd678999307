import { DrawerActions, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useShortcuts } from '../../hooks/useShortcuts';
import { openGetDuplicates } from '../../store/actions/searching';
import { GUTTER, useAppTheme } from '../../theme/theme';
import { IconButton } from '../controls/IconButton';
import { Caption } from './Caption';

const MAX_TEXT_SCALE = 1.4;

const titleVariant = ({ length }: string, stacked?: boolean) => {
    if (length > 24) return 'titleMedium';
    return stacked || length > 12 ? 'titleLarge' : 'headlineMedium';
};

interface PageFrameProps {
    title: string;
    subtitle?: string;
    /** The page lies over the drawer, so it has Back in place of the menu button. */
    stacked?: boolean;
    /** The page is a column of cards rather than a list of its own. */
    scrolls?: boolean;
    /** What the shortcut for Get does here. */
    onGet?: () => void;
    actions?: ReactNode;
    footer?: ReactNode;
    children: ReactNode;
}

export const PageFrame = ({ title, subtitle, stacked, scrolls, onGet, actions, footer, children }: PageFrameProps) => {
    const { colors } = useAppTheme();
    const navigation = useNavigation();
    useShortcuts({ get: onGet ?? openGetDuplicates });
    return (
        <LinearGradient colors={[colors.background, colors.backgroundEnd]} style={styles.fill}>
            <SafeAreaView style={styles.fill}>
                <View style={styles.header}>
                    {stacked ? (
                        <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />
                    ) : (
                        <IconButton
                            icon="menu"
                            label="Open menu"
                            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
                        />
                    )}
                    <View style={styles.titles}>
                        <Text
                            variant={titleVariant(title, stacked)}
                            role="heading"
                            numberOfLines={2}
                            maxFontSizeMultiplier={MAX_TEXT_SCALE}
                        >
                            {title}
                        </Text>
                        {!!subtitle && <Caption maxFontSizeMultiplier={MAX_TEXT_SCALE}>{subtitle}</Caption>}
                    </View>
                    {actions}
                </View>
                {scrolls ? (
                    <ScrollView contentContainerStyle={styles.column}>{children}</ScrollView>
                ) : (
                    <View style={styles.fill}>{children}</View>
                )}
                {footer && <View style={styles.footer}>{footer}</View>}
            </SafeAreaView>
        </LinearGradient>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: { flexDirection: 'row', alignItems: 'center', minHeight: 64, paddingHorizontal: 9, paddingVertical: 6 },
    titles: { flex: 1, marginLeft: 4 },
    column: { padding: GUTTER, paddingTop: 4, gap: 18 },
    footer: { paddingHorizontal: GUTTER, paddingVertical: 12 },
});
