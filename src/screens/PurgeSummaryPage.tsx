import { CardFrame } from '../components/CardFrame';
import { FactRows } from '../components/FactRows';
import { NoteLines } from '../components/NoteLines';
import { OptionRow } from '../components/OptionRow';
import { Pill } from '../components/Pill';
import { RowGroup } from '../components/RowGroup';
import { exceptionLines } from '../content/purgeWording';
import { exportPurged } from '../store/actions/exporting';
import { endingOf } from '../store/actions/running';
import { useLastPurge } from '../store/lastPurge';
import type { PageProps } from '../types/routes';
import { counted, withCommas } from '../utils/wording';

export const PurgeSummaryPage = ({ navigation }: PageProps<'PurgeSummary'>) => {
    const { purge } = useLastPurge();
    if (!purge) return null;
    const { outcome, summary } = purge;
    const { removed, trashed, failed, sharedFiles, queued, cloudPlaylist } = summary;
    const problems = [outcome.error ?? '', failed > 0 ? 'A track whose file could not be moved keeps its record.' : ''];
    const shared =
        sharedFiles > 0 ? [`${counted(sharedFiles, 'file')} left in place: a remaining track uses the same file.`] : [];
    return (
        <CardFrame
            sticky
            icon={outcome.state === 'done' && failed === 0 ? 'checkmark-done-outline' : 'alert-circle-outline'}
            title={endingOf('Purge', outcome)}
            onDismiss={navigation.goBack}
            buttons={[
                <Pill key="export" label="Export" disabled={summary.purgedIds.size === 0} onPress={exportPurged} />,
                <Pill key="done" tone="main" label="Done" onPress={navigation.goBack} />,
            ]}
        >
            <FactRows
                facts={[
                    ['Removed', withCommas(removed)],
                    ['Files trashed', withCommas(trashed)],
                    ['Failed', withCommas(failed)],
                ]}
            />
            {cloudPlaylist && (
                <RowGroup>
                    <OptionRow
                        title={cloudPlaylist}
                        detail={`Holds ${counted(queued, 'cloud track')}. Delete it in Playlists to remove them.`}
                    />
                </RowGroup>
            )}
            <NoteLines warning lines={problems.filter(Boolean)} />
            <NoteLines lines={[...exceptionLines(summary.skipped, summary.spared), ...shared]} />
        </CardFrame>
    );
};
