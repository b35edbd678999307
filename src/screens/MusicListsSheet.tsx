import { OptionRow } from '../components/controls/OptionRow';
import { Caption } from '../components/display/Caption';
import { NoteLines } from '../components/display/NoteLines';
import { RowGroup } from '../components/display/RowGroup';
import { SheetFrame } from '../components/overlays/SheetFrame';
import { CLOUD_STEPS, MUSIC_STEPS, NOT_TRIED_IN_MUSIC } from '../content/musicWording';
import { useMusicLists } from '../hooks/useMusicLists';
import { exportMusicPlaylist, exportPlaylist } from '../store/actions/exporting';
import { useCatalog } from '../store/session';
import { copies, pluralize } from '../utils/wording';

interface MusicListsSheetProps {
    onClose: () => void;
}

export const MusicListsSheet = ({ onClose }: MusicListsSheetProps) => {
    const lists = useMusicLists();
    const hasFiles = !!lists?.some(({ toDelete }) => toDelete.length > 0);
    const cloudPurges = useCatalog((state) => state.playlists).filter(
        ({ kind, trackIds }) => kind === 'cloudPurge' && trackIds.length > 0,
    );
    const hasCloud = cloudPurges.length > 0;
    return (
        <SheetFrame title="To delete in Music" onClose={onClose}>
            {lists && !hasFiles && !hasCloud && <Caption large>Nothing is waiting to be deleted in Music.</Caption>}
            {lists?.map(({ libraryId, toDelete, keepers }) => (
                <RowGroup
                    key={libraryId}
                    heading={lists.length > 1 ? `Library ${libraryId || 'without an ID'}` : undefined}
                >
                    {keepers.length > 0 && (
                        <OptionRow
                            icon="star-outline"
                            title='Share "Keepers"'
                            detail={`In Music it must show ${pluralize(keepers.length, 'song')}. If one is missing, delete nothing.`}
                            onPress={() => exportMusicPlaylist(libraryId, 'keepers')}
                        />
                    )}
                    {toDelete.length > 0 && (
                        <OptionRow
                            icon="trash-outline"
                            title='Share "To delete"'
                            detail={`${copies(toDelete.length)} that you purged here`}
                            onPress={() => exportMusicPlaylist(libraryId, 'toDelete')}
                        />
                    )}
                </RowGroup>
            ))}
            {hasCloud && (
                <RowGroup>
                    {cloudPurges.map((playlist) => (
                        <OptionRow
                            key={playlist.id}
                            icon="cloud-offline-outline"
                            title={`Share "${playlist.name}"`}
                            detail={`A detailed list of ${pluralize(playlist.trackIds.length, 'cloud copy', 'cloud copies')}`}
                            onPress={() => exportPlaylist(playlist, 'details')}
                        />
                    ))}
                </RowGroup>
            )}
            {(hasFiles || hasCloud) && <NoteLines lines={[NOT_TRIED_IN_MUSIC]} />}
            {hasFiles && <NoteLines lines={['For files on your computer:', ...MUSIC_STEPS]} />}
            {hasCloud && <NoteLines lines={['For cloud tracks:', ...CLOUD_STEPS]} />}
        </SheetFrame>
    );
};
