import { shownTitle } from '../dedupe/trackKinds';
import type { Folder } from '../types/records';
import type { Track } from '../types/track';
import { copies, pluralize } from '../utils/wording';

export const lostTracks = (count: number): string => pluralize(count, 'lost track');

const DELETIONS = {
    any: {
        counted: (count: number) => pluralize(count, 'track'),
        effect: 'Only the records leave this library and its playlists. No file is deleted.',
    },
    lost: {
        counted: lostTracks,
        effect: 'Files are checked again first, and a track whose file is back stays. Plays and playlist places go with a record.',
    },
    computer: {
        counted: (count: number) => pluralize(count, 'entry', 'entries'),
        effect: 'Only the records leave this app. Nothing changes on your computer, and nothing is listed to delete in Music.',
    },
};

export type DeletedKind = keyof typeof DELETIONS;

/** `what` is the one track, or the number of several. `leaving` counts the copies that would leave a list to delete. */
export const deleteTracksQuestion = (kind: DeletedKind, what: Track | number, leaving: number) => ({
    title: `Delete ${typeof what === 'number' ? DELETIONS[kind].counted(what) : `"${shownTitle(what)}"`}?`,
    message:
        DELETIONS[kind].effect +
        (leaving > 0 ? `\n\n${copies(leaving)} will leave "To delete in Music" or a cloud purge playlist.` : ''),
    action: 'Delete',
});

export const tracksDeletedLine = (count: number): string => `${pluralize(count, 'track')} deleted`;

export const forgetQuestion = ({ name }: Folder) => ({
    title: `Forget "${name}"?`,
    message: 'Its tracks become lost. No file is deleted.',
    action: 'Forget',
});

export const NO_SHARING = "Sharing isn't available on this device.";

export const FILE_MISSING = 'File missing';
