import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Question } from '../../store/overlays';
import { PillButton } from '../controls/PillButton';
import { Caption } from '../display/Caption';
import { RowGroup } from '../display/RowGroup';
import { CardFrame } from './CardFrame';

const ITEM_HEIGHT = 64;
const MAX_LIST_HEIGHT = 340;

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
            icon={items ? undefined : icon}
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
                            renderItem={({ item }) => (
                                <View accessible style={styles.item}>
                                    <Text variant="titleSmall" numberOfLines={1}>
                                        {item.title} <Caption>{item.note}</Caption>
                                    </Text>
                                    <Text variant="bodySmall">{item.detail}</Text>
                                </View>
                            )}
                        />
                    </View>
                </RowGroup>
            )}
        </CardFrame>
    );
};

const styles = StyleSheet.create({
    message: { textAlign: 'center' },
    item: { paddingHorizontal: 16, paddingVertical: 6 },
});
