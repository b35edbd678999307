import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceSheet } from '../components/overlays/ChoiceSheet';
import { NameCard } from '../components/overlays/NameCard';
import { OverlayLayer } from '../components/overlays/OverlayLayer';
import { QuestionCard } from '../components/overlays/QuestionCard';
import { ToastHost } from '../components/overlays/ToastHost';
import { InFront } from '../hooks/useAnnouncement';
import { useBackButton } from '../hooks/useBackButton';
import { FilterSheet } from '../screens/FilterSheet';
import { MusicListsSheet } from '../screens/MusicListsSheet';
import { PlayerSheet } from '../screens/PlayerSheet';
import { ProgressCard } from '../screens/ProgressCard';
import { PurgeConfirmCard } from '../screens/PurgeConfirmCard';
import { PurgeSummaryCard } from '../screens/PurgeSummaryCard';
import { useOverlays, type OpenOverlay } from '../store/overlays';

const render = (overlay: OpenOverlay) => {
    const { dismiss } = overlay;
    switch (overlay.kind) {
        case 'question':
            return <QuestionCard question={overlay.question} onYes={() => overlay.answer(true)} onDismiss={dismiss} />;
        case 'choice':
            return (
                <ChoiceSheet
                    title={overlay.title}
                    choices={overlay.choices}
                    onChoose={overlay.answer}
                    onDismiss={dismiss}
                />
            );
        case 'name':
            return <NameCard request={overlay.request} onSave={overlay.answer} onDismiss={dismiss} />;
        case 'progress':
            return <ProgressCard onCancel={dismiss} />;
        case 'filter':
            return <FilterSheet onClose={dismiss} />;
        case 'player':
            return <PlayerSheet track={overlay.track} onClose={dismiss} />;
        case 'purgeConfirm':
            return <PurgeConfirmCard onClose={dismiss} />;
        case 'purgeSummary':
            return <PurgeSummaryCard purge={overlay.purge} onClose={dismiss} />;
        case 'musicLists':
            return <MusicListsSheet onClose={dismiss} />;
    }
};

/** Lays the open sheets and cards over the pages, and the toast over those. A screen reader gets only the top one. */
export const OverlayHost = ({ children }: PropsWithChildren) => {
    const { stack, closing } = useOverlays();
    const top = stack.at(-1);
    useBackButton(top?.dismiss ?? null);
    return (
        <View style={styles.host}>
            {/* A plain view is flattened away until it is hidden, which would detach the native navigator each time. */}
            <View testID="pages" collapsable={false} style={styles.pages} aria-hidden={!!top}>
                <InFront value={!top}>{children}</InFront>
            </View>
            {[...stack, ...closing]
                .sort((a, b) => a.id - b.id)
                .map((overlay) => (
                    <OverlayLayer
                        key={overlay.id}
                        id={overlay.id}
                        onTop={overlay === top}
                        closing={closing.includes(overlay)}
                    >
                        {render(overlay)}
                    </OverlayLayer>
                ))}
            <ToastHost />
        </View>
    );
};

const styles = StyleSheet.create({
    host: { flex: 1, overflow: 'hidden' },
    pages: { flex: 1 },
});
