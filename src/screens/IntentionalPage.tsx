import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { EmptyState } from '../components/display/EmptyState';
import { PageFrame } from '../components/display/PageFrame';
import { IntentionalRow } from '../components/library/IntentionalRow';
import { useCatalog } from '../store/session';
import type { IntentionalSet } from '../types/records';
import { idOf } from '../utils/ids';

const renderSet: ListRenderItem<IntentionalSet> = ({ item }) => <IntentionalRow set={item} />;

export const IntentionalPage = () => {
    const sets = useCatalog((state) => state.intentionalSets);
    return (
        <PageFrame
            title="Intentional Duplicates"
            subtitle={sets.length > 0 ? 'Tap to see a set, swipe left to unmark' : undefined}
        >
            {sets.length === 0 ? (
                <EmptyState
                    icon="shield-checkmark-outline"
                    title="Nothing is marked"
                    detail="In Duplicates, tap a group's heading and then Mark intentional."
                />
            ) : (
                <FlashList data={sets} renderItem={renderSet} keyExtractor={idOf} />
            )}
        </PageFrame>
    );
};
