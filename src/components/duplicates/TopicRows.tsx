import { StyleSheet } from 'react-native';
import type { TopicLine } from '../../content/purgeWording';
import { Touchable } from '../controls/Touchable';
import { Caption } from '../display/Caption';
import { Icon } from '../display/Icon';
import { RowGroup } from '../display/RowGroup';

interface TopicRowsProps {
    lines: TopicLine[];
    onOpen: (line: TopicLine) => void;
}

/** The lines that the confirm counts. Each opens its groups. */
export const TopicRows = ({ lines, onOpen }: TopicRowsProps) =>
    lines.length > 0 && (
        <RowGroup>
            {lines.map((line) => (
                <Touchable
                    key={line.topic}
                    accessibilityHint="Shows these groups"
                    onPress={() => onOpen(line)}
                    style={styles.row}
                >
                    <Caption warning={line.warning} style={styles.text}>
                        {line.text}
                    </Caption>
                    <Icon name="chevron-forward" size={16} />
                </Touchable>
            ))}
        </RowGroup>
    );

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 16, paddingRight: 10, paddingVertical: 5 },
    text: { flex: 1 },
});
