import { StyleSheet, Text } from 'react-native';
import type { TextRun } from '../dedupe/caseMarks';
import { FONTS, useLook } from '../theme/look';

interface MarkedTextProps {
    runs: TextRun[];
}

/** Letters that differ in case are underlined, bold and tinted, so the mark doesn't rest on colour. */
export const MarkedText = ({ runs }: MarkedTextProps) => {
    const { colors } = useLook();
    return runs.map(({ text, differs }, index) =>
        differs ? (
            <Text
                key={index}
                testID="case-mark"
                style={[styles.mark, { color: colors.onMark, backgroundColor: colors.mark }]}
            >
                {text}
            </Text>
        ) : (
            text
        ),
    );
};

const styles = StyleSheet.create({
    mark: { fontFamily: FONTS.bold, textDecorationLine: 'underline' },
});
