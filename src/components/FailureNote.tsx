import { EmptyNote } from './EmptyNote';
import { Pill } from './Pill';

interface FailureNoteProps {
    title: string;
    detail: string;
    /** The first is the main one. */
    actions: [label: string, onPress: () => unknown][];
}

export const FailureNote = ({ title, detail, actions }: FailureNoteProps) => (
    <EmptyNote icon="alert-circle-outline" title={title} detail={detail}>
        {actions.map(([label, onPress], index) => (
            <Pill key={label} tone={index === 0 ? 'main' : 'plain'} label={label} onPress={onPress} />
        ))}
    </EmptyNote>
);
