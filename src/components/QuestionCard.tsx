import { StyleSheet } from 'react-native';
import type { Question } from '../store/overlays';
import { Caption } from './Caption';
import { CardFrame } from './CardFrame';
import { PillButton } from './PillButton';

interface QuestionCardProps {
    question: Question;
    onYes: () => void;
    onDismiss: () => void;
}

export const QuestionCard = ({ question, onYes, onDismiss }: QuestionCardProps) => {
    const { icon, title, message, action, harmless, refusal = 'Cancel' } = question;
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
        </CardFrame>
    );
};

const styles = StyleSheet.create({
    message: { textAlign: 'center' },
});
