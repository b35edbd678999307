import { format } from 'date-fns/format';
import { fileNameOf, shownTitle } from '../dedupe/trackKinds';
import { computerPathOf } from '../formats/m3u';
import { MUSIC_ROOT } from '../types/files';
import { RECORDING_TAGS, type RecordingTagName, type RecordingValue } from '../types/recordingTags';
import type { Folder, MusicLibrary, TrashEntry } from '../types/records';
import type { AudioFormat, Ownership, SortField, Track } from '../types/track';
import { formatClockTime, pluralize, formatBytes } from '../utils/wording';

export const SORT_LABELS: Record<SortField, string> = {
    importOrder: 'Import order',
    title: 'Title',
    artist: 'Artist',
    album: 'Album',
    durationMs: 'Duration',
    playCount: 'Plays',
    dateAdded: 'Date added',
    bitRateKbps: 'Bit rate',
    status: 'Status',
};

export const directionNote = (descending: boolean): string =>
    `${descending ? 'Descending' : 'Ascending'}. Tap to reverse.`;

const FORMAT_LABELS: Partial<Record<AudioFormat, string>> = { vorbis: 'Vorbis', opus: 'Opus', other: '' };

export const OWNERSHIP_LABELS: Record<Ownership, string> = {
    owned: '',
    protected: 'protected',
    appleMusic: 'from Apple Music',
    notInLibrary: 'only a playlist item or a stream',
};

const RECORDING_LABELS: Record<RecordingTagName, (value: RecordingValue) => string> = {
    discNumber: (disc) => `disc ${disc}`,
    trackNumber: (number) => `track ${number}`,
    advisory: String,
    video: () => 'video',
    textMayBeCut: () => 'title or album may be cut short',
    version: String,
    subtitle: String,
    speech: () => 'speech',
    isrc: (code) => `ISRC ${code}`,
    surround: () => 'surround',
};

/** Empty if the track lacks the tag. */
export const recordingLabel = (track: Track, name: RecordingTagName): string =>
    track[name] ? RECORDING_LABELS[name](track[name]) : '';

/** What the tags say of which recording it is, its place on the album aside. */
export const editionOf = (track: Track): string[] =>
    RECORDING_TAGS.flatMap(({ name, when }) => (when !== 'differsOnAlbum' && recordingLabel(track, name)) || []);

/** Leaves out the playlists whose names no import has stored yet. */
export const playlistNamesOf = (
    track: Track,
    playlistIds: readonly string[],
    libraries: readonly MusicLibrary[],
): string[] => {
    const names = libraries.find(({ id }) => id === track.libraryId)?.playlistNames ?? {};
    return playlistIds.flatMap((id) => (Object.hasOwn(names, id) && names[id]) || []);
};

export const dayOf = (instant: string | number): string => format(instant, 'd MMM yyyy');

export const momentOf = (instant: string): string => format(instant, 'd MMM yyyy, HH:mm');

export const lengthOf = ({ durationMs }: Track): string => (durationMs > 0 ? formatClockTime(durationMs) : '–:––');

export const formatOf = ({ format: name }: Track): string => (name ? (FORMAT_LABELS[name] ?? name.toUpperCase()) : '');

/** The text of a row's badge. */
export const statusOf = ({ status, onComputer, damaged }: Track): string => {
    if (onComputer) return 'on your computer';
    return damaged && status === 'local' ? 'damaged' : status;
};

export const bylineOf = ({ artist, album }: Track): string =>
    [artist, album].filter((text) => text.trim()).join(' • ') || 'No artist or album';

export const dotted = (parts: (string | number | boolean | null)[]): string => parts.filter(Boolean).join(' • ');

export const bitRateOf = ({ bitRateKbps }: Track): string => (bitRateKbps ? `${bitRateKbps} kbps` : '');

/** Empty for a track with neither stars nor love. */
export const ratingOf = ({ stars, loved }: Track): string =>
    [stars > 0 && pluralize(stars, 'star'), loved === null ? 'rated or loved' : loved && 'loved']
        .filter(Boolean)
        .join(', ');

export const factsOf = (track: Track): string =>
    dotted([pluralize(track.playCount, 'play'), bitRateOf(track), dayOf(track.dateAdded)]);

/** What tells one copy of a song from another. An audio file has no plays or date of its own. */
export const copyFactsOf = (track: Track): string => {
    const { discNumber, sizeBytes } = track;
    return dotted([
        formatOf(track),
        bitRateOf(track),
        sizeBytes && formatBytes(sizeBytes),
        recordingLabel(track, 'trackNumber'),
        discNumber !== 1 && recordingLabel(track, 'discNumber'),
        ...editionOf(track),
        OWNERSHIP_LABELS[track.ownership],
        ratingOf(track),
        track.source === 'export' && pluralize(track.playCount, 'play'),
        track.source === 'export' && !track.filePath && dayOf(track.dateAdded),
    ]);
};

const IN_APP = 'In this app';

/** Empty for a track without a file. */
export const locationOf = (track: Track, folders: readonly Folder[]): string => {
    if (track.rootId === MUSIC_ROOT) return `${IN_APP}: ${fileNameOf(track)}`;
    const folder = folders.find(({ id }) => id === track.rootId);
    return folder ? `${folder.name}/${track.filePath}` : computerPathOf(track);
};

/** The names of copies differ at their ends, as in "01 Song" and "Song 2", so a long one loses its middle. */
const shortName = (name: string): string => name.replace(/^(.{6}).{4,}(.{10})$/su, '$1…$2');

/** The file's name, after as much of its folder as sets it apart from the others. */
export const shortLocationOf = (track: Track, others: readonly Track[], folders: readonly Folder[]): string => {
    const namesOf = (one: Track) =>
        one.rootId === MUSIC_ROOT ? [fileNameOf(one), IN_APP] : locationOf(one, folders).split(/[/\\]/).reverse();
    const names = namesOf(track);
    const sharedDepths = others.map((other) => namesOf(other).findIndex((name, depth) => name !== names[depth]));
    const depth = Math.min(Math.max(0, ...sharedDepths), names.length - 1);
    return [depth > 0 && names[depth], depth > 1 && '…', shortName(names[0])].filter(Boolean).join('/');
};

export const accessibilityLabelOf = (track: Track, facts: string): string =>
    [shownTitle(track), bylineOf(track), lengthOf(track), facts, statusOf(track)].filter(Boolean).join(', ');

export const sizeOfEntries = (entries: readonly TrashEntry[]): string =>
    `${pluralize(entries.length, 'file')}, ${formatBytes(entries.reduce((sum, { track }) => sum + (track.sizeBytes ?? 0), 0))}`;
