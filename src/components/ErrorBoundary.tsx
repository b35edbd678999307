import { Component, type PropsWithChildren } from 'react';
import { messageOf } from '../utils/wording';
import { ErrorState } from './ErrorState';

interface ErrorBoundaryState {
    failure: string | null;
}

/** Shows a render error. The way back mounts the screens afresh, which starts at Library. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
    state: ErrorBoundaryState = { failure: null };

    static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
        return { failure: messageOf(error) };
    }

    render() {
        if (this.state.failure === null) return this.props.children;
        return (
            <ErrorState
                title="This screen couldn't be shown"
                detail={`Your library is safe. (${this.state.failure})`}
                actions={[['Back to Library', () => this.setState({ failure: null })]]}
            />
        );
    }
}
