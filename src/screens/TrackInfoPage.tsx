import { ButtonRow } from '../components/controls/ButtonRow';
import { IconButton } from '../components/controls/IconButton';
import { PillButton } from '../components/controls/PillButton';
import { FactRows } from '../components/display/FactRows';
import { PageFrame } from '../components/display/PageFrame';
import {
    dayOf,
    editionOf,
    formatOf,
    lengthOf,
    locationOf,
    momentOf,
    OWNERSHIP_LABELS,
    playlistNamesOf,
    ratingOf,
    statusOf,
} from '../content/trackWording';
import { useShortcuts } from '../hooks/useShortcuts';
import { useTrack } from '../hooks/useTracks';
import { showFile } from '../store/actions/exporting';
import { audition, showInLibrary } from '../store/actions/tracks';
import { useBrowsing } from '../store/browsing';
import { useCatalog } from '../store/session';
import type { MusicLibrary } from '../types/records';
import type { PageProps } from '../types/routes';
import type { Track } from '../types/track';
import { pluralize, formatBytes, formatCount } from '../utils/wording';

const NOT_SET = '–';

const statusLine = (track: Track): string =>
    track.onComputer || track.damaged ? `${track.status}, ${statusOf(track)}` : track.status;

const playlistsOf = (track: Track, libraries: readonly MusicLibrary[]): string => {
    const { musicPlaylistIds: ids } = track;
    return (
        playlistNamesOf(track, ids, libraries).join(', ') ||
        (ids.length > 0 ? pluralize(ids.length, 'playlist') : NOT_SET)
    );
};

const notesOn = (track: Track): string =>
    [...editionOf(track), OWNERSHIP_LABELS[track.ownership]].filter(Boolean).join(', ');

export const TrackInfoPage = ({ route, navigation }: PageProps<'TrackInfo'>) => {
    const { position } = route.params;
    const tracks = useBrowsing((state) => state.tracks);
    const folders = useCatalog((state) => state.folders);
    const libraries = useCatalog((state) => state.musicLibraries);
    // The list is as it was when this page opened; a check may have changed the track since.
    const track = useTrack(tracks[position].id) ?? tracks[position];
    const stepper = (by: number) =>
        tracks[position + by] ? () => navigation.setParams({ position: position + by }) : undefined;
    const [previous, next] = [stepper(-1), stepper(1)];
    useShortcuts({ up: previous, down: next, audition: () => audition(track) });

    return (
        <PageFrame
            stacked
            scrolls
            title="Track Info"
            subtitle={`${formatCount(position + 1)} of ${formatCount(tracks.length)}`}
            actions={
                <>
                    <IconButton
                        icon="chevron-up"
                        repeatable
                        label="Previous"
                        disabled={!previous}
                        onPress={() => previous?.()}
                    />
                    <IconButton icon="chevron-down" repeatable label="Next" disabled={!next} onPress={() => next?.()} />
                </>
            }
            footer={<PillButton tone="main" icon="play" label="Audition" onPress={() => audition(track)} />}
        >
            <FactRows
                facts={[
                    ['Title', track.title || NOT_SET],
                    ['Artist', track.artist || NOT_SET],
                    ['Album', track.album || NOT_SET],
                    ['Disc', String(track.discNumber ?? NOT_SET)],
                    ['Track', String(track.trackNumber ?? NOT_SET)],
                    ['Duration', lengthOf(track)],
                    ['Plays', formatCount(track.playCount)],
                    ['Rating', ratingOf(track) || NOT_SET],
                    ['Added', dayOf(track.dateAdded)],
                ]}
            />
            <ButtonRow>
                <PillButton label="Show file" disabled={track.status !== 'local'} onPress={() => showFile(track)} />
                <PillButton label="Show in library" onPress={() => showInLibrary(track)} />
            </ButtonRow>
            <FactRows
                facts={[
                    ['Status', statusLine(track)],
                    ['Location', locationOf(track, folders) || NOT_SET],
                    ['Format', formatOf(track) || NOT_SET],
                    ['Bit rate', track.bitRateKbps === null ? NOT_SET : `${track.bitRateKbps} kbps`],
                    [
                        'Size',
                        track.sizeBytes === null
                            ? NOT_SET
                            : `${formatBytes(track.sizeBytes)} (${formatCount(track.sizeBytes)} bytes)`,
                    ],
                    ['Notes', notesOn(track) || NOT_SET],
                    ['Playlists in Music', playlistsOf(track, libraries)],
                    ['Source', track.source === 'file' ? 'Audio file' : 'Library export'],
                    ['Import order', formatCount(track.importOrder)],
                    ['Last checked', track.lastCheckedAt ? momentOf(track.lastCheckedAt) : NOT_SET],
                    ['Cloud ID', track.cloudId ?? NOT_SET],
                    ['Library ID', track.libraryId || NOT_SET],
                    ['ID', track.id],
                ]}
            />
        </PageFrame>
    );
};
