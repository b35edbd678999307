import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { PillButton } from '../components/controls/PillButton';
import { SwitchRow } from '../components/controls/SwitchRow';
import { Caption } from '../components/display/Caption';
import { FactRows } from '../components/display/FactRows';
import { NoteLines } from '../components/display/NoteLines';
import { RowGroup } from '../components/display/RowGroup';
import { TopicRows } from '../components/duplicates/TopicRows';
import { CardFrame } from '../components/overlays/CardFrame';
import {
    criteriaWarnings,
    musicNote,
    originalsNote,
    planFacts,
    topicLines,
    trashChoiceDetail,
} from '../content/purgeWording';
import { caseSetting, coverage } from '../content/searchWording';
import type { PreparedPurge } from '../services/purging/purgeSummary';
import { confirmPurge, planShownPurge, showTopic } from '../store/actions/purging';
import { showFailure } from '../store/actions/running';
import { openFilter } from '../store/actions/searching';
import { useGroupView } from '../store/groupView';
import { useSearchState } from '../store/session';

interface PurgeConfirmCardProps {
    onClose: () => void;
}

export const PurgeConfirmCard = ({ onClose }: PurgeConfirmCardProps) => {
    const search = useSearchState((state) => state.search);
    const [wantsTrash, setWantsTrash] = useState(useGroupView((view) => view.trashingUnder === search?.caseSensitive));
    const [plan, setPlan] = useState<PreparedPurge | null>(null);

    useEffect(() => {
        let current = true;
        planShownPurge().then(
            (planned) => current && setPlan(planned),
            (error: unknown) => {
                onClose();
                showFailure(error);
            },
        );
        return () => {
            current = false;
        };
    }, [search, onClose]);

    const ready = plan?.search === search && plan.groups.length > 0;
    const filesGo = !!plan?.going.kinds.local;
    const trashFiles = wantsTrash && filesGo;
    const trashSwitch = plan && (
        <RowGroup>
            <SwitchRow
                title="Also move local files to trash"
                detail={trashChoiceDetail(plan.going, trashFiles)}
                value={trashFiles}
                disabled={!filesGo}
                onChange={setWantsTrash}
            />
        </RowGroup>
    );
    return (
        <CardFrame
            destructive
            icon="trash-outline"
            title="Purge duplicates?"
            onDismiss={onClose}
            buttons={[
                <PillButton key="no" label="Cancel" onPress={onClose} />,
                <PillButton
                    key="yes"
                    tone="destructive"
                    label="Confirm"
                    disabled={!ready}
                    onPress={() => ready && confirmPurge(plan, trashFiles)}
                />,
            ]}
        >
            <Caption large style={styles.centred}>
                {plan
                    ? `Covers ${coverage(plan.shownCount, plan.search.groupCount)}, found ${caseSetting(plan.search.caseSensitive)}.`
                    : 'Working out what would go'}
            </Caption>
            {plan && (
                <>
                    <FactRows facts={planFacts(plan.going)} />
                    <NoteLines warning lines={criteriaWarnings(plan.search)} />
                    {filesGo && trashSwitch}
                    <TopicRows
                        lines={topicLines(plan)}
                        onOpen={(line) => {
                            showTopic(line, plan.search.caseSensitive);
                            onClose();
                        }}
                    />
                    {plan.counted.noKeeper && plan.search.rules.length === 0 && (
                        <PillButton
                            tone="main"
                            icon="funnel-outline"
                            label="Choose keepers with Filter"
                            onPress={openFilter}
                        />
                    )}
                    <NoteLines lines={[...musicNote(plan.going), ...originalsNote(plan.going)]} />
                    {!filesGo && trashSwitch}
                </>
            )}
        </CardFrame>
    );
};

const styles = StyleSheet.create({
    centred: { textAlign: 'center' },
});
