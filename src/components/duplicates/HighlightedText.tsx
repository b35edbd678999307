import { StyleSheet, Text } from 'react-native';
import type { TextRun } from '../../dedupe/matching/caseDifferences';
import { FONTS, useAppTheme } from '../../theme/theme';

interface HighlightedTextProps {
    runs: TextRun[];
}

/** Letters that differ in case are underlined, bold and tinted, so the highlight doesn't rest on colour. */
export const HighlightedText = ({ runs }: HighlightedTextProps) => {
    const { colors } = useAppTheme();
    return runs.map(({ text, differs }, index) =>
        differs ? (
            <Text
                key={index}
                testID="case-highlight"
                style={[styles.highlight, { color: colors.onHighlight, backgroundColor: colors.highlight }]}
            >
                {text}
            </Text>
        ) : (
            text
        ),
    );
};

const styles = StyleSheet.create({
    highlight: { fontFamily: FONTS.bold, textDecorationLine: 'underline' },
});
