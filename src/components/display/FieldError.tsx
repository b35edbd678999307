import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Caption } from './Caption';

interface FieldErrorProps {
    children: string;
}

/** What is wrong with the input above it. A screen reader says it as it appears. */
export const FieldError = ({ children }: FieldErrorProps) => (
    <Caption warning role="alert" {...useAnnouncement(children)}>
        {children}
    </Caption>
);
