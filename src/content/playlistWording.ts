import { shownTitle } from '../dedupe/trackKinds';
import type { Playlist } from '../types/records';
import type { Track } from '../types/track';
import { pluralize } from '../utils/wording';
import { NEVER_CHANGED } from './purgeWording';

export const NAMING_TITLES = { create: 'New playlist', rename: 'Rename playlist' };

export const addedLine = (count: number): string => `${pluralize(count, 'track')} added to the new playlist`;

export const removedLine = (track: Track): string => `Removed "${shownTitle(track)}"`;

export const deletePlaylistQuestion = ({ name, kind, trackIds }: Playlist) => ({
    title: `Delete "${name}"?`,
    message:
        kind === 'user'
            ? 'Its tracks stay in the library.'
            : `This also removes its ${pluralize(trackIds.length, 'cloud track')} from this app. ${NEVER_CHANGED}`,
    action: 'Delete',
});

export const cloudRemovedLine = (count: number): string => `${pluralize(count, 'cloud track')} removed`;

export const sparedLine = (count: number): string =>
    `${pluralize(count, 'track stays', 'tracks stay')}: the keeper's file is missing or damaged.`;
