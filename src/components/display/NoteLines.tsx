import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../theme/theme';
import { Caption } from './Caption';

interface NoteLinesProps {
    lines: string[];
    warning?: boolean;
    /** The lines head a list, which has no gutters of its own. */
    overList?: boolean;
}

export const NoteLines = ({ lines, warning, overList }: NoteLinesProps) =>
    lines.length > 0 && (
        <View style={[styles.lines, overList && styles.overList]}>
            {lines.map((line) => (
                <Caption key={line} warning={warning}>
                    {line}
                </Caption>
            ))}
        </View>
    );

const styles = StyleSheet.create({
    lines: { gap: 4 },
    overList: { gap: 0, paddingHorizontal: GUTTER, paddingBottom: 6 },
});
