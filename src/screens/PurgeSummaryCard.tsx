import { CardFrame } from '../components/overlays/CardFrame';
import { FactRows } from '../components/display/FactRows';
import { NoteLines } from '../components/display/NoteLines';
import { OptionRow } from '../components/controls/OptionRow';
import { PillButton } from '../components/controls/PillButton';
import { RowGroup } from '../components/display/RowGroup';
import {
    stayLines,
    reachLines,
    skipLines,
    spaceLines,
    summaryFacts,
    trashOutlook,
    unfinishedLines,
} from '../content/purgeWording';
import { useMusicLists } from '../hooks/useMusicLists';
import { exportPurged } from '../store/actions/exporting';
import { openMusicLists } from '../store/actions/purging';
import { endingOf } from '../store/actions/running';
import type { FinishedPurge } from '../store/overlays';
import { router } from '../store/router';
import { useCatalog } from '../store/session';
import { pluralize } from '../utils/wording';

interface PurgeSummaryCardProps {
    purge: FinishedPurge;
    onClose: () => void;
}

export const PurgeSummaryCard = ({ purge, onClose }: PurgeSummaryCardProps) => {
    const { plan, trashFiles, result } = purge;
    const { removed, trashed, trashedBytes, failed, sharedFiles, cloudPlaylist, skipped, purgedIds } = result.tally;
    const { cloud: queued = 0, computer = 0 } = removed.kinds;
    const hasMusicLists = !!useMusicLists()?.length && computer + queued > 0;
    const playlist = useCatalog((state) => state.playlists.find(({ name }) => name === cloudPlaylist));
    const dealtWith = skipped.reduce((count, { group }) => count + group.going.length, purgedIds.size);
    const problems = [
        ...(result.failure ? [`${result.failure.title}. ${result.failure.message}`] : []),
        ...(result.state === 'done' ? [] : unfinishedLines(plan, dealtWith)),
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
    const openPlaylist = (id: string): void => {
        onClose();
        router.navigate('Playlist', { id });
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
            <FactRows facts={summaryFacts(removed, trashed, failed)} />
            <NoteLines warning lines={problems} />
            <NoteLines lines={[...reachLines(removed), ...(trashFiles ? shared : spaceLines(removed))]} />
            {purgedIds.size > 0 && (
                <RowGroup>
                    {trashed > 0 && (
                        <OptionRow
                            icon="trash-outline"
                            title="Open the trash"
                            detail={trashOutlook(plan, trashedBytes)}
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
                    {playlist && (
                        <OptionRow
                            icon="cloud-offline-outline"
                            title={playlist.name}
                            detail={`Holds ${pluralize(queued, 'cloud track')}. Deleting the playlist removes ${queued === 1 ? 'it' : 'them'} here.`}
                            onPress={() => openPlaylist(playlist.id)}
                        />
                    )}
                    <OptionRow
                        icon="document-text-outline"
                        title="Detailed list"
                        onPress={() => exportPurged(purge, 'details')}
                    />
                </RowGroup>
            )}
            <NoteLines lines={stayLines(plan)} />
        </CardFrame>
    );
};
