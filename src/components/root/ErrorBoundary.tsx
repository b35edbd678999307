import { Component, type PropsWithChildren } from 'react';
import { clearOverlays } from '../../store/overlays';
import { messageOf } from '../../utils/wording';
import { ErrorState } from '../display/ErrorState';

interface ErrorBoundaryState {
    failure: string | null;
}

/** Shows a render error. The way back mounts the screens afresh, which starts at Library with nothing over it. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
    state: ErrorBoundaryState = { failure: null };

    static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
        return { failure: messageOf(error) };
    }

    private readonly reset = (): void => {
        clearOverlays();
        this.setState({ failure: null });
    };

    render() {
        if (this.state.failure === null) return this.props.children;
        return (
            <ErrorState
                title="This screen couldn't be shown"
                detail={`Your library is safe. (${this.state.failure})`}
                actions={[['Back to Library', this.reset]]}
            />
        );
    }
}
