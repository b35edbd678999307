import { CardFrame } from '../components/CardFrame';
import { FactRows } from '../components/FactRows';
import { NoteLines } from '../components/NoteLines';
import { OptionRow } from '../components/OptionRow';
import { PillButton } from '../components/PillButton';
import { RowGroup } from '../components/RowGroup';
import { stayLines, reachLines, skipLines, spaceLines } from '../content/purgeWording';
import { useMusicLists } from '../hooks/useMusicLists';
import { exportPurged } from '../store/actions/exporting';
import { openMusicLists } from '../store/actions/purging';
import { endingOf } from '../store/actions/running';
import type { FinishedPurge } from '../store/overlays';
import { router } from '../store/router';
import { pluralize, formatBytes, formatCount } from '../utils/wording';

interface PurgeSummaryCardProps {
    purge: FinishedPurge;
    onClose: () => void;
}

export const PurgeSummaryCard = ({ purge, onClose }: PurgeSummaryCardProps) => {
    const { plan, trashFiles, result } = purge;
    const { removed, trashed, trashedBytes, failed, sharedFiles, cloudPlaylist, skipped, purgedIds } = result.tally;
    const { cloud: queued = 0, computer = 0 } = removed.kinds;
    const hasMusicLists = !!useMusicLists()?.length && computer + queued > 0;
    const problems = [
        ...(result.failure ? [`${result.failure.title}. ${result.failure.message}`] : []),
        ...(failed > 0 ? ['A track whose file could not be moved keeps its record.'] : []),
        ...skipLines(skipped),
    ];
    const shared =
        sharedFiles > 0
            ? [`${pluralize(sharedFiles, 'file')} left in place: a remaining track uses the same file.`]
            : [];
    const openTrash = (): void => {
        onClose();
        router.navigate('Trash');
    };
    return (
        <CardFrame
            sticky
            icon={result.state === 'done' && problems.length === 0 ? 'checkmark-done-outline' : 'alert-circle-outline'}
            title={endingOf(result)}
            onDismiss={onClose}
            buttons={[
                <PillButton
                    key="export"
                    label="Export"
                    disabled={purgedIds.size === 0}
                    onPress={() => exportPurged(purge, 'text')}
                />,
                <PillButton key="done" tone="main" label="Done" onPress={onClose} />,
            ]}
        >
            <FactRows
                facts={[
                    ['Removed', formatCount(purgedIds.size - queued)],
                    ['Files trashed', formatCount(trashed)],
                    ['Failed', formatCount(failed)],
                ]}
            />
            <NoteLines warning lines={problems} />
            <NoteLines lines={[...reachLines(removed), ...(trashFiles ? shared : spaceLines(removed))]} />
            {purgedIds.size > 0 && (
                <RowGroup>
                    {trashed > 0 && (
                        <OptionRow
                            icon="trash-outline"
                            title="Open the trash"
                            detail={`${formatBytes(trashedBytes)} comes back when you empty it, or after 30 days`}
                            onPress={openTrash}
                        />
                    )}
                    {hasMusicLists && (
                        <OptionRow
                            icon="laptop-outline"
                            title="To delete in Music"
                            detail="Playlists for your computer"
                            onPress={openMusicLists}
                        />
                    )}
                    {cloudPlaylist && (
                        <OptionRow
                            icon="cloud-offline-outline"
                            title={cloudPlaylist}
                            detail={`Holds ${pluralize(queued, 'cloud track')}. Delete it in Playlists to remove them here.`}
                        />
                    )}
                    <OptionRow
                        icon="grid-outline"
                        title="Detailed list"
                        onPress={() => exportPurged(purge, 'details')}
                    />
                </RowGroup>
            )}
            <NoteLines lines={stayLines(plan)} />
        </CardFrame>
    );
};
