import { useEffect, useState } from 'react';
import { Caption } from '../components/Caption';
import { CardFrame } from '../components/CardFrame';
import { FactRows } from '../components/FactRows';
import { NoteLines } from '../components/NoteLines';
import { Pill } from '../components/Pill';
import { RowGroup } from '../components/RowGroup';
import { SwitchRow } from '../components/SwitchRow';
import { exceptionLines, planWarnings } from '../content/purgeWording';
import { caseSetting } from '../content/searchWording';
import type { PreparedPurge } from '../services/purging/purgeOutline';
import { confirmPurge, planCurrentPurge } from '../store/actions/purging';
import { useSearchState } from '../store/session';
import type { PageProps } from '../types/routes';
import { withCommas } from '../utils/wording';

export const PurgeConfirmPage = ({ navigation }: PageProps<'PurgeConfirm'>) => {
    const [trash, setTrash] = useState(false);
    const [planned, setPlanned] = useState<{ plan: PreparedPurge | null; trash: boolean } | null>(null);
    const groupCount = useSearchState((state) => state.search?.groupCount);

    useEffect(() => {
        let current = true;
        void planCurrentPurge(trash).then((plan) => current && setPlanned({ plan, trash }));
        return () => {
            current = false;
        };
    }, [trash]);

    const plan = planned?.plan;
    const { removeLocal = 0, trash: toTrash = 0, queue = 0, removeDead = 0 } = plan?.fates ?? {};
    const ready = planned?.trash === trash && removeLocal + toTrash + queue + removeDead > 0;
    return (
        <CardFrame
            destructive
            icon="trash-outline"
            title="Purge duplicates?"
            onDismiss={navigation.goBack}
            buttons={[
                <Pill key="no" label="Cancel" onPress={navigation.goBack} />,
                <Pill
                    key="yes"
                    tone="destructive"
                    label="Confirm"
                    disabled={!ready}
                    onPress={() => plan && confirmPurge(plan)}
                />,
            ]}
        >
            {plan && (
                <>
                    <Caption large style={{ textAlign: 'center' }}>
                        Covers all groups ({withCommas(groupCount ?? 0)}), found{' '}
                        {caseSetting(plan.search.caseSensitive)}.
                    </Caption>
                    <FactRows
                        facts={[
                            ['Local, to remove', withCommas(removeLocal + toTrash)],
                            ['Cloud, to a new playlist', withCommas(queue)],
                            ['Dead, to remove', withCommas(removeDead)],
                        ]}
                    />
                    <NoteLines warning lines={planWarnings(plan, plan.search.criteria.includes('title'))} />
                    <NoteLines lines={exceptionLines(plan.skipped, plan.fates)} />
                    <RowGroup>
                        <SwitchRow
                            title="Also move local files to trash"
                            detail={trash ? 'Restorable from Settings for 30 days' : 'Off: no file is touched'}
                            value={trash}
                            onChange={setTrash}
                        />
                    </RowGroup>
                </>
            )}
        </CardFrame>
    );
};
