import { OptionRow } from '../components/controls/OptionRow';
import { PageFrame } from '../components/display/PageFrame';
import { RowGroup } from '../components/display/RowGroup';
import { HELP_TOPICS } from '../content/helpTopics';
import { router } from '../store/router';

export const HelpPage = () => (
    <PageFrame scrolls title="Help">
        <RowGroup heading="Contents">
            {HELP_TOPICS.map(({ title, icon }, position) => (
                <OptionRow
                    key={title}
                    icon={icon}
                    title={title}
                    onPress={() => router.navigate('HelpTopic', { position })}
                />
            ))}
        </RowGroup>
    </PageFrame>
);
