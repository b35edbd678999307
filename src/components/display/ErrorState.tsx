import { PillButton } from '../controls/PillButton';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
    title: string;
    detail: string;
    /** The first is the main one. */
    actions: [label: string, onPress: () => unknown][];
}

export const ErrorState = ({ title, detail, actions }: ErrorStateProps) => (
    <EmptyState icon="alert-circle-outline" title={title} detail={detail}>
        {actions.map(([label, onPress], index) => (
            <PillButton key={label} tone={index === 0 ? 'main' : 'plain'} label={label} onPress={onPress} />
        ))}
    </EmptyState>
);
