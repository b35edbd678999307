import { useMemo } from 'react';
import { OptionRow } from '../components/controls/OptionRow';
import { PillButton } from '../components/controls/PillButton';
import { FactRows } from '../components/display/FactRows';
import { NoteLines } from '../components/display/NoteLines';
import { RowGroup } from '../components/display/RowGroup';
import { CardFrame } from '../components/overlays/CardFrame';
import { endingOf } from '../content/operationWording';
import {
    stayLines,
    originalsNote,
    skipLines,
    spaceLines,
    summaryFacts,
    trashOutlook,
    unfinishedLines,
} from '../content/purgeWording';
import { queuedIds } from '../dedupe/marks';
import { exportPurged } from '../store/actions/exporting';
import { openMusicLists } from '../store/actions/purging';
import type { FinishedPurge } from '../store/overlays';
import { router } from '../store/router';
import { useCatalog } from '../store/session';
import { idOf } from '../utils/ids';
import { formatCount, pluralize } from '../utils/wording';

interface PurgeSummaryCardProps {
    purge: FinishedPurge;
    onClose: () => void;
}

/** How many of the purged tracks wait to be deleted in Music. */
const useListedCount = (purgedIds: ReadonlySet<string>): number => {
    const musicDeletions = useCatalog((state) => state.musicDeletions);
    const queued = useCatalog((state) => queuedIds(state.playlists));
    return useMemo(
        () => [...musicDeletions.map(idOf), ...queued].filter((id) => purgedIds.has(id)).length,
        [musicDeletions, queued, purgedIds],
    );
};

export const PurgeSummaryCard = ({ purge, onClose }: PurgeSummaryCardProps) => {
    const { plan, trashFiles, result } = purge;
    const { removed, trashed, trashedBytes, failed, sharedFiles, cloudPlaylist, skipped, purgedIds } = result.tally;
    const listedCount = useListedCount(purgedIds);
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
    const isDone = result.state === 'done';
    const hasSteps = listedCount > 0;
    const exportText = () => exportPurged(purge, 'text');
    return (
        <CardFrame
            sticky
            icon={
                !isDone || problems.length > 0
                    ? 'alert-circle-outline'
                    : hasSteps
                      ? 'laptop-outline'
                      : 'checkmark-done-outline'
            }
            title={isDone && hasSteps ? `${formatCount(listedCount)} to delete in Music` : endingOf(result)}
            onDismiss={onClose}
            buttons={
                hasSteps
                    ? [
                          <PillButton key="done" label="Done" onPress={onClose} />,
                          <PillButton key="steps" tone="main" label="Show steps" onPress={openMusicLists} />,
                      ]
                    : [
                          <PillButton
                              key="export"
                              label="Export"
                              disabled={purgedIds.size === 0}
                              onPress={exportText}
                          />,
                          <PillButton key="done" tone="main" label="Done" onPress={onClose} />,
                      ]
            }
        >
            <FactRows facts={summaryFacts(removed, trashed, failed)} />
            <NoteLines warning lines={problems} />
            <NoteLines lines={[...originalsNote(removed), ...(trashFiles ? shared : spaceLines(removed))]} />
            {purgedIds.size > 0 && (
                <RowGroup>
                    {trashed > 0 && (
                        <OptionRow
                            icon="trash-outline"
                            title="Open the trash"
                            detail={trashOutlook(trashedBytes)}
                            onPress={openTrash}
                        />
                    )}
                    {playlist && (
                        <OptionRow
                            icon="cloud-offline-outline"
                            title={playlist.name}
                            onPress={() => openPlaylist(playlist.id)}
                        />
                    )}
                    {hasSteps && <OptionRow icon="share-outline" title="Export" onPress={exportText} />}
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
