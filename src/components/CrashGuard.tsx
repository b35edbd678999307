import { Component, type PropsWithChildren } from 'react';
import { messageOf } from '../utils/wording';
import { FailureNote } from './FailureNote';

interface CrashGuardState {
    failure: string | null;
}

/** Shows a render error. The way back mounts the screens afresh, which starts at Library. */
export class CrashGuard extends Component<PropsWithChildren, CrashGuardState> {
    state: CrashGuardState = { failure: null };

    static getDerivedStateFromError(error: unknown): CrashGuardState {
        return { failure: messageOf(error) };
    }

    render() {
        if (this.state.failure === null) return this.props.children;
        return (
            <FailureNote
                title="This screen couldn't be shown"
                detail={`Your library is safe. (${this.state.failure})`}
                actions={[['Back to Library', () => this.setState({ failure: null })]]}
            />
        );
    }
}
