import { EmptyNote } from './EmptyNote';
import { Pill } from './Pill';

interface FailureNoteProps {
    title: string;
    detail: string;
    action: string;
    onPress: () => unknown;
}

export const FailureNote = ({ title, detail, action, onPress }: FailureNoteProps) => (
    <EmptyNote icon="alert-circle-outline" title={title} detail={detail}>
        <Pill tone="main" label={action} onPress={onPress} />
    </EmptyNote>
);
