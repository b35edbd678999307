import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import type { Question } from '../../store/overlays';
import { Caption } from '../display/Caption';
import { CardFrame } from './CardFrame';
import { OptionRow } from '../controls/OptionRow';
import { PillButton } from '../controls/PillButton';
import { RowGroup } from '../display/RowGroup';

const ITEM_HEIGHT = 96;
const MAX_LIST_HEIGHT = 260;

interface QuestionCardProps {
    question: Question;
    onYes: () => void;
    onDismiss: () => void;
}

export const QuestionCard = ({ question, onYes, onDismiss }: QuestionCardProps) => {
    const { icon, title, message, items, action, harmless, refusal = 'Cancel' } = question;
    const buttons = action
        ? [
              <PillButton key="no" label={refusal} onPress={onDismiss} />,
              <PillButton key="yes" tone={harmless ? 'main' : 'destructive'} label={action} onPress={onYes} />,
          ]
        : [<PillButton key="ok" tone="main" label="OK" onPress={onDismiss} />];
    return (
        <CardFrame
            icon={icon}
            title={title}
            destructive={!!action && !harmless}
            onDismiss={onDismiss}
            buttons={buttons}
        >
            <Caption large style={styles.message}>
                {message}
            </Caption>
            {items && (
                <RowGroup>
                    <View style={{ height: Math.min(MAX_LIST_HEIGHT, items.length * ITEM_HEIGHT) }}>
                        <FlashList
                            nestedScrollEnabled
                            data={items}
                            renderItem={({ item }) => <OptionRow {...item} />}
                        />
                    </View>
                </RowGroup>
            )}
        </CardFrame>
    );
};

const styles = StyleSheet.create({
    message: { textAlign: 'center' },
});
