import { useState } from 'react';
import { TextInput } from 'react-native-paper';
import type { NameRequest } from '../store/dialogs';
import { Caption } from './Caption';
import { CardFrame } from './CardFrame';
import { Pill } from './Pill';

interface NameCardProps {
    request: NameRequest;
    onAnswer: (name: string | null) => void;
}

export const NameCard = ({ request, onAnswer }: NameCardProps) => {
    const [name, setName] = useState(request.initial);
    const [tried, setTried] = useState(false);
    const problem = request.problemWith(name);
    const save = () => (problem ? setTried(true) : onAnswer(name));
    const cancel = () => onAnswer(null);
    return (
        <CardFrame
            sticky
            title={request.title}
            onDismiss={cancel}
            buttons={[
                <Pill key="no" label="Cancel" onPress={cancel} />,
                <Pill key="yes" tone="main" label="Save" onPress={save} />,
            ]}
        >
            <TextInput
                autoFocus
                mode="outlined"
                label="Name"
                aria-label="Name"
                value={name}
                error={tried && !!problem}
                returnKeyType="done"
                onChangeText={setName}
                onSubmitEditing={save}
            />
            {tried && problem && (
                <Caption warning role="alert">
                    {problem}
                </Caption>
            )}
        </CardFrame>
    );
};
