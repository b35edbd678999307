import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { OPTION_LIST, OptionRow } from '../components/controls/OptionRow';
import { PageFrame } from '../components/display/PageFrame';
import { useCatalog } from '../store/session';
import type { ImportFailure } from '../types/errors';
import { idOf } from '../utils/ids';
import { pluralize } from '../utils/wording';

const renderFailure: ListRenderItem<ImportFailure> = ({ item }) => <OptionRow title={item.name} detail={item.cause} />;

export const ImportFailuresPage = () => {
    const failures = useCatalog((state) => state.importFailures);
    return (
        <PageFrame
            stacked
            title="Not imported"
            subtitle={pluralize(failures.length, 'file or entry', 'files and entries')}
        >
            <FlashList
                data={failures}
                renderItem={renderFailure}
                keyExtractor={idOf}
                contentContainerStyle={OPTION_LIST}
            />
        </PageFrame>
    );
};
