import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { OPTION_LIST, OptionRow } from '../components/OptionRow';
import { PageFrame } from '../components/PageFrame';
import { useShelf } from '../store/session';
import type { ImportFailure } from '../types/errors';
import { idOf } from '../utils/ids';
import { withCommas } from '../utils/wording';

const renderFailure: ListRenderItem<ImportFailure> = ({ item }) => <OptionRow title={item.name} detail={item.cause} />;

export const ImportFailuresPage = () => {
    const failures = useShelf((shelves) => shelves.importFailures);
    return (
        <PageFrame stacked title="Not imported" subtitle={`${withCommas(failures.length)} in the last import`}>
            <FlashList
                data={failures}
                renderItem={renderFailure}
                keyExtractor={idOf}
                contentContainerStyle={OPTION_LIST}
            />
        </PageFrame>
    );
};
