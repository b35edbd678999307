import { Platform } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

/** For a script that the font lacks, a phone falls back to its own font, but a browser would take a serif. */
const family = (name: string): string => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const FONTS = {
    regular: family('PlusJakartaSans_400Regular'),
    medium: family('PlusJakartaSans_500Medium'),
    semibold: family('PlusJakartaSans_600SemiBold'),
    bold: family('PlusJakartaSans_700Bold'),
};

export const GUTTER = 20;
export const TAP_SIZE = 44;
export const CARD_RADIUS = 20;

const BLACK = {
    background: '#000000',
    backgroundEnd: '#000000',
    card: '#121212',
    sheet: '#121212',
    hairline: '#262626',
    text: '#ffffff',
    secondaryText: '#a3a3a3',
    onPrimary: '#000000',
    tint: 'rgba(255, 255, 255, 0.12)',
    errorText: '#f87171',
};

const LIGHT: typeof BLACK = {
    background: '#ffffff',
    backgroundEnd: '#f3f4f6',
    card: '#f3f4f6',
    sheet: '#ffffff',
    hairline: '#e5e7eb',
    text: '#000000',
    secondaryText: '#4b5563',
    onPrimary: '#ffffff',
    tint: 'rgba(0, 0, 0, 0.08)',
    errorText: '#b91c1c',
};

const face = (fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0) => ({
    fontFamily,
    fontSize,
    lineHeight,
    letterSpacing,
    // Each weight is a font of its own; asking for another would make the platform fake it.
    fontWeight: '400' as const,
});

const fonts: MD3Theme['fonts'] = {
    ...MD3LightTheme.fonts,
    default: { fontFamily: FONTS.regular, fontWeight: '400', letterSpacing: 0 },
    headlineMedium: face(FONTS.bold, 26, 34, -0.8),
    titleLarge: face(FONTS.bold, 22, 28, -0.5),
    titleMedium: face(FONTS.semibold, 15, 21),
    titleSmall: face(FONTS.bold, 13, 18),
    bodyLarge: face(FONTS.regular, 16, 24),
    bodyMedium: face(FONTS.medium, 14, 21),
    bodySmall: face(FONTS.medium, 12, 17),
    labelLarge: face(FONTS.bold, 14, 20),
    labelMedium: face(FONTS.semibold, 12, 16),
    labelSmall: face(FONTS.semibold, 11, 14),
};

const themeFrom = (base: MD3Theme, palette: typeof BLACK) => ({
    ...base,
    fonts,
    colors: {
        ...base.colors,
        ...palette,
        primary: palette.text,
        secondaryContainer: palette.tint,
        onSecondaryContainer: palette.text,
        surface: palette.card,
        onSurface: palette.text,
        surfaceVariant: palette.hairline,
        onSurfaceVariant: palette.secondaryText,
        outline: palette.secondaryText,
        inverseSurface: palette.text,
        inverseOnSurface: palette.background,
        inversePrimary: palette.background,
        backdrop: 'rgba(0, 0, 0, 0.7)',
        error: palette.errorText,
        highlight: '#fde047',
        onHighlight: '#000000',
        destructive: '#ef4444',
        // White on this red is under the 4.5 contrast that text needs.
        onDestructive: '#000000',
    },
});

export const blackTheme = themeFrom(MD3DarkTheme, BLACK);
export const lightTheme = themeFrom(MD3LightTheme, LIGHT);

export const useAppTheme = () => useTheme<typeof blackTheme>();
