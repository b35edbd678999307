import { useEffect, useState } from 'react';
import { TextInput } from 'react-native-paper';
import type { NameRequest } from '../../store/overlays';
import { restartKeyListening } from '../../store/shortcuts';
import { PillButton } from '../controls/PillButton';
import { FieldError } from '../display/FieldError';
import { CardFrame } from './CardFrame';

interface NameCardProps {
    request: NameRequest;
    onSave: (name: string) => void;
    onDismiss: () => void;
}

export const NameCard = ({ request, onSave, onDismiss }: NameCardProps) => {
    const [name, setName] = useState(request.initial);
    const [tried, setTried] = useState(false);
    const problem = request.problemWith(name);
    const save = () => (problem ? setTried(true) : onSave(name));
    useEffect(() => restartKeyListening, []);
    return (
        <CardFrame
            sticky
            title={request.title}
            onDismiss={onDismiss}
            buttons={[
                <PillButton key="no" label="Cancel" onPress={onDismiss} />,
                <PillButton key="yes" tone="main" label="Save" onPress={save} />,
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
            {tried && problem && <FieldError>{problem}</FieldError>}
        </CardFrame>
    );
};
